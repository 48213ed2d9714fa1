from datetime import date, datetime

import pytest
import time_machine

from cueline.accounts.cities import CityChoice
from cueline.rules.leagues import FriendlyReason
from tests.factories import create_user
from tests.leagues.factories import (
    close_season,
    create_league_win,
    create_running_league,
    get_points,
    get_season,
    list_entrants,
)
from tests.players.factories import create_block
from tests.results.factories import (
    build_report_body,
    create_confirmed_match,
    create_pending_match,
    restore_match,
    void_matches,
)

BERLIN = CityChoice("Berlin", None, "DE", "Europe/Berlin")


def report_for_season(client, season, reporter, opponent, **overrides):
    body = build_report_body(opponent, leagueSeasonId=str(season.id), **overrides)
    return client.post("/matches", json=body, user=reporter)


def test_win_earns_three_points_and_loss_none(season, players):
    create_league_win(season, *players[:2])

    assert [get_points(season, player) for player in players[:2]] == [3, 0]


def test_friendly_between_entrants_earns_no_points(season, players):
    create_confirmed_match(*players[:2])

    assert get_points(season, players[0]) == 0


@pytest.mark.parametrize(
    ("played_at", "expected_reason"),
    [("2027-03-28T21:30:00Z", None), ("2027-03-28T22:30:00Z", FriendlyReason.OUTSIDE_SEASON)],
)
def test_berlin_season_ends_at_local_midnight(services, played_at, expected_reason):
    with time_machine.travel("2027-03-20T12:00:00Z"):
        group = create_running_league(
            2, organizer=create_user(city=BERLIN), end_date=date(2027, 3, 28)
        )
    season = get_season(group)

    with time_machine.travel("2027-03-29T08:00:00Z"):
        match = create_league_win(
            season, *list_entrants(season), played_at=datetime.fromisoformat(played_at)
        )

    assert match.friendly_reason is expected_reason


def test_result_out_of_range_is_saved_as_a_friendly(client):
    season = get_season(create_running_league(12))
    players = list_entrants(season)

    match = report_for_season(client, season, players[11], players[0]).json

    assert (match["leagueSeasonId"], match["friendlyReason"]) == (None, "out_of_range")


def test_result_against_a_non_entrant_is_saved_as_a_friendly(season, players, opponent):
    match = create_league_win(season, players[0], opponent)

    assert match.friendly_reason is FriendlyReason.NOT_ENTRANTS


def test_result_received_after_the_close_is_saved_as_a_friendly(season, players):
    close_season(season)

    match = create_league_win(season, *players[:2])

    assert match.friendly_reason is FriendlyReason.SEASON_NOT_RUNNING


def test_fourth_result_of_a_pair_in_seven_days_is_a_friendly(season, players):
    matches = [create_league_win(season, *players[:2]) for _ in range(4)]

    assert matches[3].friendly_reason is FriendlyReason.POINTS_LIMIT
    assert get_points(season, players[0]) == 9


def test_result_of_another_game_type_is_refused(client, season, players):
    response = report_for_season(client, season, *players[:2], gameType="snooker")

    assert response.json["error"] == "game_type_mismatch"


def test_block_does_not_stop_a_league_result(client, season, players):
    create_block(players[1], players[0])

    assert report_for_season(client, season, *players[:2]).json["leagueSeasonId"] == str(season.id)


def test_naming_a_season_does_not_get_a_friendly_past_a_block(client, season, players, opponent):
    create_block(opponent, players[0])

    response = report_for_season(client, season, players[0], opponent)

    assert response.json["error"] == "opponent_unavailable"


def test_void_takes_the_points_back(season, players):
    void_matches(create_league_win(season, *players[:2]))

    assert get_points(season, players[0]) == 0


def test_restore_returns_the_points(season, players):
    match = create_league_win(season, *players[:2])
    void_matches(match)

    restore_match(match)

    assert get_points(season, players[0]) == 3


def test_restore_after_the_points_limit_has_filled_is_a_friendly(season, players):
    match = create_league_win(season, *players[:2])
    void_matches(match)
    for _ in range(3):
        create_league_win(season, *players[:2])

    restore_match(match)

    assert match.friendly_reason is FriendlyReason.POINTS_LIMIT
    assert get_points(season, players[0]) == 9


def test_void_leaves_a_closed_season_as_it_closed(season, players):
    match = create_league_win(season, *players[:2])
    close_season(season)

    void_matches(match)

    assert get_points(season, players[0]) == 3


def test_result_confirmed_after_the_close_changes_ratings_but_not_points(client, season, players):
    match = create_pending_match(*players[:2], league_season_id=season.id)
    close_season(season)

    response = client.post(f"/matches/{match.id}/confirm", user=players[1])

    assert response.json["ratingDeltaA"] == 20
    assert get_points(season, players[0]) == 0


def test_match_detail_names_its_league(client, season, players):
    match = report_for_season(client, season, *players[:2]).json

    assert match["league"] == {"id": str(season.league_id), "name": season.league.group.name}
