from cueline.accounts.cities import CityChoice
from cueline.leagues.positions import load_positions
from cueline.leagues.standings import build_table
from tests.database import count_request_queries
from tests.factories import create_user
from tests.leagues.factories import (
    close_season,
    create_league,
    create_league_win,
    create_running_league,
    enter_players,
    get_season,
    list_entrants,
    start_season,
)
from tests.results.factories import create_confirmed_match, create_pending_match


def list_names(response):
    return [item["group"]["name"] for item in response.json["items"]]


def test_table_shows_position_rating_points_played_and_won(client, season, players):
    create_league_win(season, players[2], players[0])

    row = client.get(f"/leagues/{season.league_id}", user=players[0]).json["rows"][0]

    assert row.pop("player")["id"] == str(players[2].id)
    assert row == {
        "position": 1,
        "rating": 1220,
        "points": 3,
        "playedCount": 1,
        "wonCount": 1,
        "movement": "stayed",
    }


def test_current_rating_breaks_a_tie_on_points(season, players, opponent):
    create_confirmed_match(players[2], opponent)

    assert list_entrants(season) == [players[2], players[0], players[1]]


def test_closed_table_ignores_later_ratings(season, players, opponent):
    close_season(season)

    create_confirmed_match(players[2], opponent)

    assert list_entrants(season) == players


def test_table_query_count_is_independent_of_its_size(client, season, user):
    large_season = get_season(create_running_league(12))

    assert count_request_queries(
        client, f"/leagues/{large_season.league_id}", user
    ) == count_request_queries(client, f"/leagues/{season.league_id}", user)


def test_list_has_own_leagues_first_across_pages(client, user):
    create_league(name="Aire Valley")
    enter_players(get_season(create_league(name="Zetland Arms")), [user])

    first_page = client.get("/leagues?limit=1", user=user)
    second_page = client.get(f"/leagues?limit=1&cursor={first_page.json['nextCursor']}", user=user)

    assert list_names(first_page) + list_names(second_page) == ["Zetland Arms", "Aire Valley"]


def test_list_has_another_citys_league_only_if_entered(client, user):
    organizer = create_user(city=CityChoice("York"))
    create_league(organizer, name="Not entered")
    enter_players(get_season(create_league(organizer, name="Entered")), [user])

    assert list_names(client.get("/leagues", user=user)) == ["Entered"]


def test_list_filters_by_game_type(client, group, user):
    assert list_names(client.get("/leagues?gameType=snooker", user=user)) == []


def test_list_query_count_is_independent_of_the_league_count(client, season, user):
    enter_players(season, [user])
    expected_count = count_request_queries(client, "/leagues", user)
    for _ in range(2):
        enter_players(get_season(create_league(division_count=2), division=2), [user])

    assert count_request_queries(client, "/leagues", user) == expected_count


def test_own_seasons_list_fellow_entrants_of_running_seasons(client, season, players):
    enter_players(get_season(create_league(name="Not started")), players)

    (item,) = client.get("/leagues/mine", user=players[0]).json["items"]

    assert item["seasonId"] == str(season.id)
    assert [entry["player"]["id"] for entry in item["opponents"]] == [
        str(player.id) for player in players[1:]
    ]


def test_season_matches_hide_undecided_results_of_other_players(client, season, players):
    confirmed_match = create_league_win(season, players[0], players[1])
    create_pending_match(players[0], players[1], league_season_id=season.id)

    items = client.get(f"/seasons/{season.id}/matches", user=players[2]).json["items"]

    assert [item["id"] for item in items] == [str(confirmed_match.id)]


def test_past_seasons_show_the_winner_and_the_own_position(client, group, season, players):
    close_season(season)
    start_season(get_season(group))

    (item,) = client.get(f"/leagues/{season.league_id}/past-seasons", user=players[1]).json["items"]

    assert (item["winner"]["id"], item["ownEntry"]["position"]) == (str(players[0].id), 2)


def test_confirmation_publishes_to_the_league_room(client, services, season, players):
    match = create_pending_match(players[0], players[1], league_season_id=season.id)
    events = services.event_publisher.events
    events.clear()

    client.post(f"/matches/{match.id}/confirm", user=players[1])

    assert any(f"league:{season.league_id}" in event.rooms for event in events)


def test_positions_of_checks_equal_those_of_the_table(season, players):
    create_league_win(season, players[-1], players[0])

    expected_positions = {row.user.id: row.position for row in build_table(season).rows}

    assert load_positions(season).position_by_user_id == expected_positions
