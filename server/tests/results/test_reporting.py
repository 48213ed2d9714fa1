from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from cueline.accounts.models import UserStatus
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.matches.models import Match
from cueline.results.tasks import auto_confirm_matches
from cueline.rules.game_types import GameType
from tests.clubs.factories import create_club
from tests.concurrency import send_concurrently
from tests.factories import create_suspended_user, create_user
from tests.players.factories import create_block
from tests.ratings.queries import get_pool_ratings
from tests.results.factories import (
    build_report_body,
    create_confirmed_match,
    create_disputed_match,
    create_pending_match,
)


@pytest.fixture
def post_report(client, user, opponent):
    def send_report(**overrides):
        return client.post("/matches", user=user, json=build_report_body(opponent, **overrides))

    return send_report


def format_time(offset):
    return (get_current_time() + offset).isoformat()


def count_matches():
    return db.session.scalar(select(func.count(Match.id)))


def test_report_is_pending_under_the_client_id(post_report):
    match_id = str(uuid4())

    match = post_report(id=match_id).json

    assert (match["id"], match["status"]) == (match_id, "pending_confirmation")


def test_report_changes_no_rating(post_report, user, opponent):
    post_report()

    assert get_pool_ratings(user, opponent) == [1200, 1200]


def test_opponent_is_asked_to_confirm_the_score_from_their_side(post_report, services, opponent):
    match = post_report().json

    (push,) = services.push_sender.messages
    assert (push.user_id, push.link) == (opponent.id, f"cueline://matches/{match['id']}/confirm")
    assert push.body.startswith("Pool: you lost 3–5 to Mira Holt.")


def test_report_stores_the_club(post_report):
    club = create_club("The Baize Room")

    assert post_report(clubId=str(club.id)).json["club"]["name"] == "The Baize Room"


@pytest.mark.parametrize(
    ("frames_won", "frames_lost"), [(3, 3), (0, 0), (-1, 5), (51, 2), (2.5, 1), ("5", 3), (None, 3)]
)
def test_invalid_score_is_refused(post_report, frames_won, frames_lost):
    assert post_report(framesWon=frames_won, framesLost=frames_lost).status_code == 422


def test_extreme_valid_score_is_accepted(post_report):
    assert post_report(framesWon=0, framesLost=50).status_code == 201


def test_player_cannot_be_their_own_opponent(post_report, user):
    assert post_report(opponentId=str(user.id)).json["error"] == "own_opponent"


def test_unknown_opponent_is_refused(post_report):
    assert post_report(opponentId=str(uuid4())).json["error"] == "opponent_unavailable"


def test_deleted_opponent_is_refused(post_report, opponent):
    opponent.status = UserStatus.DELETION_REQUESTED

    assert post_report().json["error"] == "opponent_unavailable"


def test_suspended_opponent_is_refused(post_report):
    response = post_report(opponentId=str(create_suspended_user().id))

    assert response.json["error"] == "player_suspended"


def test_friendly_between_blocked_players_is_refused(post_report, user, opponent):
    create_block(opponent, user)

    assert post_report().json["error"] == "opponent_unavailable"


@pytest.mark.parametrize(
    "field", ["clubId", "scheduledMatchId", "leagueSeasonId", "tournamentMatchId"]
)
def test_unknown_reference_is_refused(post_report, field):
    assert post_report(**{field: str(uuid4())}).status_code == 404


def test_time_up_to_five_minutes_ahead_is_clamped(post_report):
    match_id = post_report(playedAt=format_time(timedelta(minutes=4))).json["id"]

    assert db.session.get(Match, match_id).played_at <= get_current_time()


def test_time_further_ahead_is_refused(post_report):
    response = post_report(playedAt=format_time(timedelta(minutes=6)))

    assert response.json["error"] == "played_in_future"


def test_resend_returns_the_stored_match(post_report):
    first_match = post_report().json

    assert post_report(id=first_match["id"], framesLost=0).json == first_match


def test_concurrent_resends_store_one_match(client, user, opponent):
    request = {"path": "/matches", "user": user, "json": build_report_body(opponent)}

    responses = send_concurrently(client, [request] * 6)

    assert ({response.status_code for response in responses}, count_matches()) == ({201}, 1)


def test_id_of_another_reporter_is_a_conflict(post_report, opponent):
    other_match = create_pending_match(opponent, create_user())

    assert post_report(id=str(other_match.id)).json["error"] == "match_id_conflict"


def test_eleventh_pending_report_against_one_opponent_is_refused(post_report, user, opponent):
    for _ in range(10):
        create_pending_match(user, opponent)

    assert post_report().json["error"] == "too_many_pending"


@pytest.mark.parametrize("create_match", [create_pending_match, create_disputed_match])
def test_unconfirmed_report_of_the_opponent_is_a_possible_duplicate(
    post_report, user, opponent, create_match
):
    match = create_match(opponent, user)

    response = post_report()

    assert (response.status_code, response.json["error"]) == (409, "possible_duplicate")
    assert response.json["details"] == {"matchId": str(match.id)}


def test_auto_confirmed_match_is_a_possible_duplicate(post_report, user, opponent, time_machine):
    match = create_pending_match(opponent, user)
    time_machine.move_to(get_current_time() + timedelta(hours=73))
    auto_confirm_matches()

    assert post_report(playedAt=match.played_at.isoformat()).json["error"] == "possible_duplicate"


def test_match_that_the_player_confirmed_is_no_duplicate(post_report, user, opponent):
    create_confirmed_match(opponent, user)

    assert post_report().status_code == 201


def test_own_earlier_report_is_no_duplicate(post_report):
    post_report()

    assert post_report().status_code == 201


def test_match_more_than_three_hours_away_is_no_duplicate(post_report, user, opponent):
    create_pending_match(opponent, user)

    assert post_report(playedAt=format_time(timedelta(hours=-3, minutes=-1))).status_code == 201


def test_match_of_another_game_type_is_no_duplicate(post_report, user, opponent):
    create_pending_match(opponent, user, game_type=GameType.SNOOKER)

    assert post_report().status_code == 201


def test_separate_match_is_stored_despite_a_possible_duplicate(post_report, user, opponent):
    create_pending_match(opponent, user)

    assert post_report(isSeparateMatch=True).status_code == 201


def test_players_who_report_one_match_at_once_store_it_once(client, user, opponent):
    requests = [
        {"path": "/matches", "user": user, "json": build_report_body(opponent)},
        {"path": "/matches", "user": opponent, "json": build_report_body(user)},
    ]

    responses = send_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [201, 409]
