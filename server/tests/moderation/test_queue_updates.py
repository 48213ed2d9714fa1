import pytest

from cueline.accounts.sessions import create_session
from cueline.core.realtime import MODERATOR_ROOM
from tests.moderation.factories import REPORT_REASON, suspend_user
from tests.results.factories import (
    create_confirmed_match,
    create_disputed_match,
    create_pending_match,
)
from tests.tournaments.factories import (
    create_live_tournament,
    create_tournament,
    record_result,
    report_result,
)


@pytest.fixture
def count_updates(services):
    return lambda: len(services.event_publisher.get_payloads("data:changed", MODERATOR_ROOM))


def receive_moderator_events(app, user):
    socketio = app.extensions["socketio"]
    socket = socketio.test_client(app, auth={"token": create_session(user).access_token})
    socket.emit("join", {"room": MODERATOR_ROOM})
    socketio.emit("data:changed", {"tags": ["moderation"]}, to=MODERATOR_ROOM)
    events = socket.get_received()
    socket.disconnect()
    return events


def test_moderator_receives_queue_updates(app, moderator):
    assert len(receive_moderator_events(app, moderator)) == 1


def test_player_receives_no_queue_updates(app, user):
    assert receive_moderator_events(app, user) == []


def test_ordinary_result_does_not_update_the_queue(count_updates, user, opponent):
    create_confirmed_match(user, opponent)

    assert count_updates() == 0


def test_dispute_updates_the_queue(count_updates, user, opponent):
    create_disputed_match(user, opponent)

    assert count_updates() == 1


def test_report_updates_the_queue(client, count_updates, user, opponent):
    body = {"targetType": "user", "targetId": opponent.id, "reason": REPORT_REASON}

    client.post("/reports", json=body, user=user)

    assert count_updates() == 1


def test_system_report_updates_the_queue(count_updates, user, opponent):
    record_result(create_live_tournament(user, [user, opponent]), 1)

    assert count_updates() == 1


def test_club_suggestion_updates_the_queue(client, count_updates, user):
    client.post("/clubs", json={"name": "The Corner Pocket"}, user=user)

    assert count_updates() == 1


def test_deletion_of_an_organizer_updates_the_queue(client, count_updates, user):
    create_tournament(user)

    client.post("/me/deletion", user=user)

    assert count_updates() == 1


def test_decision_updates_the_queue(moderation, count_updates, user):
    moderation.apply_action(user, "warn")

    assert count_updates() == 1


def test_withdrawal_of_a_held_match_updates_the_queue(
    client, count_updates, moderator, user, opponent
):
    match = create_pending_match(user, opponent)
    suspend_user(moderator, opponent)

    client.post(f"/matches/{match.id}/withdraw", user=user)

    assert count_updates() == 1


def test_organizer_entry_over_a_dispute_updates_the_queue(
    client, count_updates, moderator, user, opponent
):
    tournament = create_live_tournament(moderator, [user, opponent])
    match = report_result(tournament, 1)
    client.post(f"/matches/{match.id}/dispute", json={"reason": REPORT_REASON}, user=user)
    previous_count = count_updates()

    record_result(tournament, 1)

    assert count_updates() > previous_count
