from datetime import timedelta

from cueline.core.clock import get_current_time
from cueline.rules.game_types import GameType
from tests.clubs.factories import create_club
from tests.database import count_request_queries
from tests.factories import create_user, create_users
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_pending_match,
    void_matches,
)


def list_match_ids(client, user, **query):
    items = client.get("/matches", user=user, query_string=query).json["items"]
    return [item["id"] for item in items]


def get_stakes(client, user, opponent):
    query = {"opponentId": opponent.id, "gameType": "pool"}
    return client.get("/matches/stakes", user=user, query_string=query).json


def test_history_pages_cover_both_sides_newest_first(client, user, opponent):
    current_time = get_current_time()
    sides = [(user, opponent)] * 3 + [(opponent, user)] * 3 + [(user, opponent)]
    matches = [
        create_pending_match(*players, played_at=current_time - timedelta(hours=index))
        for index, players in enumerate(sides)
    ]
    match_ids, query = [], {"limit": 2}

    for _ in range(4):
        page = client.get("/matches", user=user, query_string=query).json
        match_ids += [item["id"] for item in page["items"]]
        query["cursor"] = page["nextCursor"]

    assert (match_ids, query["cursor"]) == ([str(match.id) for match in matches], None)


def test_history_applies_both_filters(client, user, opponent):
    create_confirmed_match(user, opponent)
    create_pending_match(user, opponent, game_type=GameType.SNOOKER)
    match = create_confirmed_match(user, opponent, game_type=GameType.SNOOKER)

    assert list_match_ids(client, user, gameType="snooker", status="confirmed") == [str(match.id)]


def test_history_lists_cancelled_matches_only_on_request(client, user, opponent):
    match = create_pending_match(user, opponent)
    client.post(f"/matches/{match.id}/withdraw", user=user)

    assert list_match_ids(client, user) == []
    assert list_match_ids(client, user, status="cancelled") == [str(match.id)]


def test_history_uses_a_constant_number_of_queries(client, user, opponent):
    create_pending_match(user, opponent)
    expected_count = count_request_queries(client, "/matches", user)
    for player in create_users(3):
        create_pending_match(player, user, club_id=create_club(player.display_name).id)

    assert count_request_queries(client, "/matches", user) == expected_count


def test_pending_match_projects_its_rating_change(client, user, opponent):
    match = create_pending_match(user, opponent)

    projection = client.get(f"/matches/{match.id}", user=opponent).json["projection"]

    assert projection == {"ratingDeltaA": 20, "ratingDeltaB": -20, "unratedReason": None}


def test_pending_match_is_hidden_from_unrelated_players(client, user, opponent):
    match = create_pending_match(user, opponent)

    assert client.get(f"/matches/{match.id}", user=create_user()).status_code == 404


def test_void_reason_is_shown_to_the_players_only(client, user, opponent):
    match = create_confirmed_match(user, opponent)
    void_matches(match)

    assert client.get(f"/matches/{match.id}", user=opponent).json["voidReason"] is not None
    assert client.get(f"/matches/{match.id}", user=create_user()).json["voidReason"] is None


def test_stakes_give_the_deltas_of_both_outcomes(client, user, opponent):
    create_confirmed_match(user, opponent)

    stakes = get_stakes(client, user, opponent)

    assert stakes["player"] == {"rating": 1220, "winDelta": 18, "lossDelta": -22}
    assert stakes["opponent"] == {"rating": 1180, "winDelta": 22, "lossDelta": -18}


def test_stakes_explain_an_unrated_match(client, user, opponent):
    create_confirmed_matches(user, opponent, 3)

    stakes = get_stakes(client, user, opponent)

    assert (stakes["unratedReason"], stakes["player"]["winDelta"]) == ("pair_limit", None)


def test_head_to_head_counts_confirmed_matches_of_the_game_type(client, user, opponent):
    create_confirmed_match(user, opponent)
    create_confirmed_match(opponent, user, frames_won=1)
    create_confirmed_match(opponent, user)
    create_confirmed_match(user, opponent, game_type=GameType.SNOOKER)
    create_pending_match(user, opponent)

    assert get_stakes(client, user, opponent)["headToHead"] == {"wins": 2, "losses": 1}
