import pytest

from cueline.matches.models import MatchStatus
from tests.factories import create_moderator, create_user
from tests.players.factories import create_block
from tests.results.factories import build_report_body, create_pending_match, create_scheduled_match


@pytest.fixture
def match(user, opponent):
    """The caller of `post_report` is player B."""
    return create_scheduled_match(opponent, user)


@pytest.fixture
def post_report(client, match, user, opponent):
    def send_report(**overrides):
        body = build_report_body(opponent, scheduledMatchId=str(match.id), **overrides)
        return client.post("/matches", user=user, json=body)

    return send_report


def test_report_fills_the_scheduled_row_on_the_right_sides(post_report, match):
    body = post_report().json

    assert (body["id"], body["framesA"], body["framesB"]) == (str(match.id), 3, 5)


def test_resend_returns_the_filled_row(post_report, match):
    client_request_id = post_report().json["clientRequestId"]

    assert post_report(id=client_request_id).json["id"] == str(match.id)


def test_report_of_a_filled_row_is_a_possible_duplicate(post_report, match, user, opponent):
    create_pending_match(opponent, user, scheduled_match_id=match.id)

    assert post_report().json["details"] == {"matchId": str(match.id)}


def test_report_of_another_game_type_is_refused(post_report):
    assert post_report(gameType="snooker").json["error"] == "scheduled_match_mismatch"


def test_report_of_a_cancelled_match_is_stored_as_a_new_one(client, post_report, match, opponent):
    client.post(f"/matches/{match.id}/cancel", user=opponent)

    assert post_report().json["status"] == "pending_confirmation"
    assert match.status is MatchStatus.CANCELLED


def test_id_of_a_scheduled_match_cannot_create_another(client, match, user, opponent):
    body = build_report_body(opponent, id=str(match.id))

    assert client.post("/matches", user=user, json=body).json["error"] == "match_id_conflict"


def test_withdrawal_makes_the_match_scheduled_again(client, post_report, match, user):
    post_report()

    body = client.post(f"/matches/{match.id}/withdraw", user=user).json

    assert (body["status"], body["framesA"]) == ("scheduled", None)
    assert body["playedAt"] == body["scheduledAt"]


def test_cancellation_notifies_the_opponent(client, services, match, user, opponent):
    client.post(f"/matches/{match.id}/cancel", user=user)

    (push,) = services.push_sender.messages
    assert (push.user_id, push.title) == (opponent.id, "Match cancelled")


def test_match_with_a_result_cannot_be_cancelled(client, post_report, match, opponent):
    post_report()

    assert client.post(f"/matches/{match.id}/cancel", user=opponent).status_code == 409


@pytest.mark.parametrize("create_viewer", [create_user, create_moderator])
def test_scheduled_match_is_hidden_from_everyone_else(client, match, create_viewer):
    assert client.get(f"/matches/{match.id}", user=create_viewer()).status_code == 404


def test_withdrawal_after_a_block_cancels_the_match(client, post_report, match, user, opponent):
    post_report()
    create_block(opponent, user)

    client.post(f"/matches/{match.id}/withdraw", user=user)

    assert match.status is MatchStatus.CANCELLED


def test_withdrawal_after_the_opponents_deletion_cancels_the_match(
    client, post_report, match, user, opponent
):
    post_report()
    client.post("/me/deletion", user=opponent)

    client.post(f"/matches/{match.id}/withdraw", user=user)

    assert match.status is MatchStatus.CANCELLED
