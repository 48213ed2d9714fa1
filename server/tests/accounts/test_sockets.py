from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from cueline.accounts.sessions import create_session, revoke_user_sessions
from cueline.core.clock import get_current_time


@pytest.fixture
def connect_socket(app, services):
    return lambda token: app.extensions["socketio"].test_client(app, auth={"token": token})


@pytest.fixture
def socket(connect_socket, user):
    socket = connect_socket(create_session(user).access_token)
    yield socket
    if socket.is_connected():
        socket.disconnect()


def test_socket_receives_events_of_its_user_room(app, socket, user):
    app.extensions["socketio"].emit("data:changed", {"tags": ["home"]}, to=f"user:{user.id}")

    assert socket.get_received()[0]["args"] == [{"tags": ["home"]}]


def test_handshake_without_a_token_is_refused(connect_socket):
    assert not connect_socket(None).is_connected()


def test_handshake_with_a_refresh_token_is_refused(connect_socket, user):
    assert not connect_socket(create_session(user).refresh_token).is_connected()


def test_socket_can_join_a_tournament_room(socket):
    assert socket.emit("join", {"room": f"tournament:{uuid4()}"}, callback=True) == {"joined": True}


def test_socket_cannot_join_another_user_room(socket, opponent):
    assert socket.emit("join", {"room": f"user:{opponent.id}"}, callback=True) == {"joined": False}


def test_socket_with_a_valid_token_stays_connected(app, socket):
    app.extensions["player_namespace"].disconnect_invalid_sockets()

    assert socket.is_connected()


def test_socket_is_disconnected_when_its_token_expires(app, socket):
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        app.extensions["player_namespace"].disconnect_invalid_sockets()

    assert not socket.is_connected()


def test_socket_is_disconnected_when_its_session_is_revoked(app, socket, user):
    revoke_user_sessions(user)

    app.extensions["player_namespace"].disconnect_invalid_sockets()

    assert not socket.is_connected()
