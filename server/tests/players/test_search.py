import pytest

from cueline.rules.game_types import GameType
from tests.database import count_request_queries
from tests.factories import create_suspended_user, create_user, create_users
from tests.players.factories import (
    BERLIN,
    BRADFORD,
    create_block,
    create_rated_user,
    list_names,
    mark_deleted,
    store_rating,
)


def search_names(client, user, **parameters):
    return list_names(client.get("/players", query_string=parameters, user=user))


def list_suggested_names(client, user):
    return list_names(client.get("/players/suggested?gameType=pool", user=user))


@pytest.mark.parametrize(
    ("display_name", "query"),
    [
        ("Zoë Hartley", "ZOE"),
        ("Sofia Marquez", "márq"),
        ("Łukasz Nowak", "lukasz"),
        ("Дмитрий Волков", "волк"),
        ("Пётр Семёнов", "ПЕТР"),
        ("Tom Reyes", "  reyes   tom "),
        ("Dara O’Brien", "o'brien"),
    ],
)
def test_name_matches_regardless_of_case_accents_and_word_order(client, user, display_name, query):
    create_user(display_name)
    create_user("Unrelated Name")

    assert search_names(client, user, query=query) == [display_name]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_sql_wildcards_are_literal(client, user, opponent, query):
    assert search_names(client, user, query=query) == []


def test_short_query_matches_word_starts_only(client, user):
    create_user("Hassan Ali")
    create_user("Callum Firth")

    assert search_names(client, user, query="al") == ["Hassan Ali"]


def test_query_matches_the_city(client, user, opponent):
    create_user("Jonas Berg", city=BERLIN)

    assert search_names(client, user, query="BÉRLIN") == ["Jonas Berg"]


def test_empty_query_lists_other_players_of_the_own_city(client, user, opponent):
    create_user("Noah Barker", city=BRADFORD)

    assert search_names(client, user) == ["Tom Reyes"]


def test_word_starts_and_then_the_own_city_sort_first(client, user):
    create_user("Diana Bell")
    create_user("Ana Abel", city=BERLIN)
    create_user("Ana Petrov")

    assert search_names(client, user, query="ana") == ["Ana Petrov", "Ana Abel", "Diana Bell"]


def test_result_has_reputation_and_all_ratings(client, user, opponent):
    store_rating(opponent, 1300)

    (player,) = client.get("/players?query=tom", user=user).json["items"]

    assert player["reputation"] == 0
    assert player["ratings"] == [
        {"gameType": "pool", "value": 1300, "ratedMatches": 5},
        {"gameType": "pyramid", "value": 1200, "ratedMatches": 0},
        {"gameType": "snooker", "value": 1200, "ratedMatches": 0},
    ]


def test_similar_rating_includes_a_difference_of_exactly_100(client, user):
    store_rating(user, 1400)
    for rating in (1299, 1300, 1500, 1501):
        create_rated_user(f"Player {rating}", rating)

    assert search_names(client, user, similarRatingIn="pool") == ["Player 1300", "Player 1500"]


def test_similar_rating_uses_the_initial_rating_of_an_unplayed_game_type(client, user, opponent):
    store_rating(opponent, 1600, game_type=GameType.SNOOKER)

    assert search_names(client, user, similarRatingIn="pool") == ["Tom Reyes"]


def test_suspended_and_deleted_players_are_not_listed(client, user, opponent):
    create_suspended_user()
    mark_deleted(opponent)

    assert search_names(client, user) == []


def test_block_hides_both_players(client, user, opponent):
    create_block(user, opponent)

    assert search_names(client, user) == search_names(client, opponent) == []


def test_pages_list_each_namesake_once(client, user):
    expected_ids = {str(create_user("Alex Smith").id) for _ in range(3)}

    first_page = client.get("/players?query=alex&limit=2", user=user).json
    cursor = first_page["nextCursor"]
    second_page = client.get(f"/players?query=alex&limit=2&cursor={cursor}", user=user).json

    actual_ids = [player["id"] for player in first_page["items"] + second_page["items"]]
    assert sorted(actual_ids) == sorted(expected_ids)


def test_nul_character_is_refused(client, user):
    assert client.get("/players?query=a%00b", user=user).json["error"] == "validation_failed"


def test_query_count_is_independent_of_the_result_count(client, user):
    create_user("Player 0")
    expected_count = count_request_queries(client, "/players?query=player", user)
    create_users(3)
    create_user("Player 4", city=BERLIN)

    assert count_request_queries(client, "/players?query=player", user) == expected_count


def test_suggestions_sort_by_rating_distance(client, user):
    store_rating(user, 1400)
    for rating in (1250, 1390, 1450):
        create_rated_user(f"Player {rating}", rating)

    assert list_suggested_names(client, user) == ["Player 1390", "Player 1450", "Player 1250"]


def test_suggestions_prefer_players_of_the_game_type(client, user, opponent):
    create_rated_user("Ivan Orlov", 1300)

    assert list_suggested_names(client, user) == ["Ivan Orlov", "Tom Reyes"]


def test_suggestions_extend_from_the_city_to_its_region_only(client, user):
    create_rated_user("Jonas Berg", 1200, city=BERLIN)
    create_rated_user("Noah Barker", 1200, city=BRADFORD)
    create_rated_user("Ivan Orlov", 1300)

    assert list_suggested_names(client, user) == ["Ivan Orlov", "Noah Barker"]
