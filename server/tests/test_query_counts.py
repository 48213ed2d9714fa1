"""Query counts of the list routes that have no such test beside their feature."""

import pytest

from cueline.accounts.cities import CityChoice
from tests.clubs.factories import create_club
from tests.database import count_request_queries, record_queries
from tests.factories import create_moderator, create_user, create_users
from tests.leagues import factories as leagues
from tests.moderation.factories import create_user_report
from tests.players.factories import create_block, create_follow
from tests.results.factories import create_confirmed_match, create_pending_match
from tests.tournaments.factories import (
    create_live_tournament,
    create_tournament,
    get_match_path,
    record_result,
)


@pytest.fixture
def assert_constant_query_counts(client):
    """Assert that each path takes as many queries after three calls of `add_item` as after one."""

    def assert_counts(paths, user, add_item):
        add_item(0)
        expected_counts = {path: count_request_queries(client, path, user) for path in paths}
        add_item(1)
        add_item(2)
        actual_counts = {path: count_request_queries(client, path, user) for path in paths}
        assert actual_counts == expected_counts

    return assert_counts


def test_lists_of_players(assert_constant_query_counts, user, opponent):
    def add_players(index):
        create_confirmed_match(user, create_user(), club_id=create_club(f"Club {index}").id)
        create_follow(user, create_user())
        create_block(user, create_user())

    paths = [
        "/me/achievements",
        "/me/reputation",
        "/players/blocked",
        "/players/opponents",
        "/players/suggested?gameType=pool",
        f"/players/{user.id}",
    ]
    assert_constant_query_counts(paths, user, add_players)


def test_lists_of_a_moderator(assert_constant_query_counts, user, opponent):
    report = create_user_report(opponent, user)

    def add_opponent(index):
        player = create_user(city=CityChoice(f"City {index}"))
        create_confirmed_match(player, user)
        create_user_report(player, user)

    paths = [
        "/cities",
        "/moderation/cities",
        f"/moderation/cases/{report.id}?kind=report",
        f"/moderation/players/{user.id}",
    ]
    assert_constant_query_counts(paths, create_moderator(), add_opponent)


def test_lists_of_a_running_season(assert_constant_query_counts, user):
    season = leagues.get_season(leagues.create_running_league(0, organizer=user))

    def add_results(index):
        players = leagues.enter_players(season, leagues.create_players(2))
        leagues.create_league_win(season, *players)
        create_pending_match(*players, league_season_id=season.id)

    paths = [f"/seasons/{season.id}/matches", f"/leagues/{season.league_id}/console"]
    assert_constant_query_counts(paths, user, add_results)


def test_list_of_past_seasons(assert_constant_query_counts, user):
    group = leagues.create_league()

    def add_season(index):
        season = leagues.get_season(group)
        leagues.enter_players(season, leagues.create_players(1))
        leagues.start_season(season)
        leagues.close_season(season)

    assert_constant_query_counts([f"/leagues/{group.leagues[0].id}/past-seasons"], user, add_season)


def test_lists_of_own_events(assert_constant_query_counts, user):
    club = create_club()

    def add_events(index):
        group = leagues.create_running_league(1, organizer=user, name=f"League {index}")
        leagues.enter_players(leagues.get_season(group), [user])
        create_tournament(user)
        create_tournament(create_user(), club_id=club.id)

    paths = [
        "/leagues/mine",
        "/leagues/organized",
        "/tournaments/organized",
        f"/clubs/{club.id}/tournaments",
    ]
    assert_constant_query_counts(paths, user, add_events)


def test_list_of_dependent_matches(assert_constant_query_counts, user):
    tournament = create_live_tournament(user, create_users(8))
    for number in range(1, 5):
        record_result(tournament, number)

    def add_result(index):
        record_result(tournament, 5 + index)

    assert_constant_query_counts([f"{get_match_path(tournament, 1)}/dependents"], user, add_result)


def test_list_of_nearby_clubs(client, user):
    headers = client.create_headers(user)

    def count_queries_with_new_club(city_name):
        create_club(city=CityChoice(city_name), lat=53.8, lng=-1.5)
        with record_queries() as statements:
            client.post("/clubs/nearby", json={"lat": 53.8, "lng": -1.5}, headers=headers)
        return len(statements)

    assert count_queries_with_new_club("York") == count_queries_with_new_club("Otley")
