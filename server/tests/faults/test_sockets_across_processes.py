from contextlib import closing

import pytest
from websocket import WebSocketBadStatusException, create_connection

from tests.faults.clients import TIMEOUT_SECONDS, send_with_retries
from tests.results.factories import build_report_body
from tests.tournaments.factories import build_guest_names, create_live_tournament, get_match_path
from tests.waiting import wait_until


@pytest.fixture
def wait_for_event(create_socket, other_api):
    """Repeat `send_change` until a socket on `other_api` gets the event.

    The recovery from an earlier Redis outage can drop an event or close the socket.
    """

    def repeat_change(event_name, headers, send_change, room=None):
        def has_received_event():
            socket = create_socket()
            socket.connect_to_api(other_api, headers)
            socket.call("join", {"room": room}, timeout=TIMEOUT_SECONDS)
            send_change()
            try:
                return wait_until(lambda: event_name in socket.event_names, timeout_seconds=3)
            except TimeoutError:
                return False

        return wait_until(has_received_event, TIMEOUT_SECONDS)

    return repeat_change


@pytest.fixture
def report_match(api, user_headers, opponent):
    def send_report():
        body = build_report_body(opponent, isSeparateMatch=True)
        send_with_retries(api, "POST", "/matches", user_headers, json=body)

    return send_report


def test_push_reaches_a_socket_of_another_process(wait_for_event, report_match, opponent_headers):
    assert wait_for_event("notification:new", opponent_headers, report_match)


def test_bracket_update_reaches_a_socket_of_another_process(
    api, wait_for_event, user, user_headers, opponent_headers
):
    tournament = create_live_tournament(user, build_guest_names(32))
    paths = (f"{get_match_path(tournament, number)}/result" for number in range(1, 32))

    def record_result():
        send_with_retries(api, "PUT", next(paths), user_headers, json={"framesA": 5, "framesB": 3})

    room = f"tournament:{tournament.id}"
    assert wait_for_event("bracket:update", opponent_headers, record_result, room)


def test_socket_that_may_have_missed_events_is_closed_and_can_resume(
    other_api, create_socket, redis_proxy, wait_for_event, report_match, opponent_headers
):
    socket = create_socket()
    socket.connect_to_api(other_api, opponent_headers)

    redis_proxy.drop_connections()

    wait_until(lambda: not socket.connected, TIMEOUT_SECONDS)
    assert wait_for_event("notification:new", opponent_headers, report_match)


def open_websocket(api, origin):
    url = api.url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    headers = {"X-Forwarded-Proto": "https"}
    return closing(create_connection(url, TIMEOUT_SECONDS, origin=origin, header=headers))


def test_https_origin_is_accepted_behind_a_proxy(api):
    with open_websocket(api, api.url.replace("http", "https")) as connection:
        assert "sid" in connection.recv()


def test_foreign_origin_is_refused(api):
    with pytest.raises(WebSocketBadStatusException):
        open_websocket(api, "https://example.com")
