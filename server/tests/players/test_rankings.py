import pytest

from cueline.accounts.cities import CityChoice
from cueline.players.rankings import get_city_positions
from cueline.rules.game_types import GameType
from tests.database import count_request_queries
from tests.factories import create_suspended_user, create_user
from tests.players.factories import (
    BERLIN,
    BRADFORD,
    create_block,
    create_follow,
    create_rated_user,
    mark_deleted,
    store_rating,
)


def fetch_page(client, user, **parameters):
    return client.get("/rankings", query_string={"gameType": "pool", **parameters}, user=user).json


def list_rows(client, user, **parameters):
    entries = fetch_page(client, user, **parameters)["items"]
    return [(entry["position"], entry["player"]["displayName"]) for entry in entries]


def get_standing(client, user, scope="city"):
    return client.get(f"/rankings/standing?gameType=pool&scope={scope}", user=user).json


def test_equal_ratings_share_a_position(client, user):
    for rating in (1300, 1400, 1300, 1250):
        create_rated_user(f"Player {rating}", rating)

    assert list_rows(client, user) == [
        (1, "Player 1400"),
        (2, "Player 1300"),
        (2, "Player 1300"),
        (4, "Player 1250"),
    ]


@pytest.mark.parametrize(
    ("match_count", "opponent_count", "expected_row_count"), [(5, 3, 1), (4, 3, 0), (9, 2, 0)]
)
def test_listing_needs_five_matches_against_three_opponents(
    client, user, match_count, opponent_count, expected_row_count
):
    store_rating(user, 1300, match_count=match_count, opponent_count=opponent_count)

    assert len(list_rows(client, user)) == expected_row_count


def test_other_game_types_are_not_listed(client, user):
    store_rating(user, 1300, game_type=GameType.SNOOKER)

    assert list_rows(client, user) == []


def test_inactive_players_hold_no_position(client, user, opponent):
    store_rating(user, 1300)
    store_rating(create_suspended_user(), 1500)
    store_rating(opponent, 1400)
    mark_deleted(opponent)

    assert list_rows(client, user) == [(1, "Mira Holt")]


@pytest.mark.parametrize(
    ("scope", "expected_rows"),
    [("city", [(1, "Mira Holt")]), ("region", [(1, "Noah Barker"), (2, "Mira Holt")])],
)
def test_scope_selects_the_cities(client, user, scope, expected_rows):
    store_rating(user, 1300)
    create_rated_user("Noah Barker", 1400, city=BRADFORD)
    create_rated_user("Jonas Berg", 1500, city=BERLIN)

    assert list_rows(client, user, scope=scope) == expected_rows


def test_city_without_a_region_is_its_own_region(client):
    player = create_rated_user("Rui Costa", 1300, city=CityChoice("Porto"))
    create_rated_user("Ana Petrov", 1400, city=CityChoice("Varna"))

    standing = get_standing(client, player, "region")

    assert (standing["areaName"], standing["rankedPlayerCount"]) == ("Porto", 1)


def test_block_hides_the_row_and_keeps_the_positions(client, user, opponent):
    store_rating(user, 1300)
    store_rating(opponent, 1400)
    create_block(opponent, user)

    assert list_rows(client, user) == [(2, "Mira Holt")]


def test_shared_position_continues_on_the_next_page(client, user):
    for rating in (1400, 1300, 1300):
        create_rated_user(f"Player {rating}", rating)

    cursor = fetch_page(client, user, limit=2)["nextCursor"]

    assert list_rows(client, user, cursor=cursor) == [(2, "Player 1300")]


def test_row_tells_whether_the_player_is_followed(client, user, opponent):
    store_rating(opponent, 1400)
    create_follow(user, opponent)

    assert fetch_page(client, user)["items"][0]["player"]["isFollowed"] is True


def test_standing_has_the_own_position(client, user):
    store_rating(user, 1300)
    create_rated_user("Noah Barker", 1400, city=BRADFORD)

    standing = get_standing(client, user, "region")

    assert (standing["position"], standing["areaName"]) == (2, "West Yorkshire")


def test_standing_of_an_unranked_player_has_their_progress(client, user):
    store_rating(user, 1240, match_count=3, opponent_count=2)

    assert get_standing(client, user) == {
        "areaName": "Leeds",
        "rankedPlayerCount": 0,
        "position": None,
        "rating": 1240,
        "ratedMatchCount": 3,
        "ratedOpponentCount": 2,
        "requiredMatchCount": 5,
        "requiredOpponentCount": 3,
    }


def test_city_positions_cover_ranked_game_types_only(user):
    store_rating(user, 1300)
    store_rating(user, 1250, game_type=GameType.SNOOKER)
    store_rating(create_user(), 1400)

    assert get_city_positions(user) == {GameType.POOL: 2, GameType.SNOOKER: 1}


def test_query_count_is_independent_of_the_row_count(client, user):
    path = "/rankings?gameType=pool&scope=region"
    store_rating(user, 1300)
    expected_count = count_request_queries(client, path, user)
    create_rated_user("Noah Barker", 1400, city=BRADFORD)
    create_rated_user("Ivan Orlov", 1500)

    assert count_request_queries(client, path, user) == expected_count
