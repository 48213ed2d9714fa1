from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from cueline.core.clock import get_current_time
from cueline.rules.game_types import GameType
from tests.database import count_request_queries
from tests.factories import create_user, create_users
from tests.results.factories import (
    create_confirmed_match,
    create_confirmed_matches,
    create_pending_match,
    void_matches,
)

STATS_PATH = "/me/stats?gameType=pool"


@pytest.fixture
def get_stats(client, user):
    return lambda: client.get(STATS_PATH, user=user).json


def play_outcomes(user, outcomes):
    """Play one 5-3 match against a new opponent for each W or L in `outcomes`."""
    for outcome, opponent in zip(outcomes, create_users(len(outcomes)), strict=True):
        create_confirmed_match(*((user, opponent) if outcome == "W" else (opponent, user)))


def list_ratings(trend):
    return [point["rating"] for point in trend["points"]]


def test_player_without_matches_has_no_win_rate_or_trend(get_stats):
    stats = get_stats()

    assert (stats["rating"], stats["winRate"], stats["trends"]["all"]["points"]) == (1200, None, [])


def test_totals_count_both_sides_of_the_table(user, get_stats):
    play_outcomes(user, "WWLW")

    stats = get_stats()

    assert (stats["wins"], stats["losses"], stats["winRate"]) == (3, 1, 0.75)
    assert stats["frameDifference"] == 4


def test_streaks_are_the_latest_run_and_the_longest_winning_run(user, get_stats):
    play_outcomes(user, "WWWLWLL")

    stats = get_stats()

    assert (stats["currentStreak"], stats["bestStreak"]) == (-2, 3)


def test_form_follows_the_played_order_of_late_reports(user, opponent, get_stats):
    create_confirmed_match(user, opponent)
    create_confirmed_match(opponent, user, played_at=get_current_time() - timedelta(days=1))

    assert get_stats()["form"] == [False, True]


def test_trend_ends_at_the_current_rating_after_a_late_report(client, user, opponent, get_stats):
    create_confirmed_match(user, opponent)
    create_confirmed_match(opponent, user, played_at=get_current_time() - timedelta(days=1))

    expected_rating = client.get("/home", user=user).json["ratings"][0]["value"]

    assert list_ratings(get_stats()["trends"]["all"])[-1] == expected_rating


def test_peak_rating_outlasts_a_loss(user, get_stats):
    play_outcomes(user, "WWL")

    assert get_stats()["peakRating"] == 1239


def test_unrated_match_counts_as_a_win_only(user, opponent, get_stats):
    create_confirmed_matches(user, opponent, match_count=4)

    stats = get_stats()

    assert (stats["wins"], stats["ratedMatches"], stats["matchesUntilSettled"]) == (4, 3, 27)


def test_only_confirmed_matches_of_the_game_type_count(user, opponent, get_stats):
    create_pending_match(user, opponent)
    create_confirmed_match(user, opponent, game_type=GameType.SNOOKER)
    void_matches(create_confirmed_match(user, opponent))

    assert get_stats()["wins"] == 0


def test_quarter_trend_starts_from_the_rating_before_the_range(user, get_stats):
    earlier_opponent, current_opponent = create_users(2)
    with time_machine.travel(get_current_time() - timedelta(days=120)):
        create_confirmed_match(user, earlier_opponent)
    create_confirmed_match(user, current_opponent)

    trend = get_stats()["trends"]["quarter"]

    assert (list_ratings(trend), trend["change"]) == ([1220, 1239], 19)


def test_best_win_is_over_the_highest_rated_opponent(user, opponent, get_stats):
    play_outcomes(opponent, "W")
    best_win = create_confirmed_match(user, opponent)
    play_outcomes(user, "W")

    assert get_stats()["bestWin"]["id"] == str(best_win.id)


def test_rivals_are_ordered_by_match_count(user, opponent, get_stats):
    create_confirmed_match(user, opponent)
    create_confirmed_match(opponent, user)
    play_outcomes(user, "W")

    rival = get_stats()["rivals"][0]

    assert (rival["player"]["id"], rival["wins"], rival["losses"]) == (str(opponent.id), 1, 1)


def test_later_confirmation_decides_a_tie_of_rivals(user, opponent, get_stats):
    create_confirmed_match(user, create_user())
    create_confirmed_match(user, opponent, played_at=get_current_time() - timedelta(days=1))

    assert get_stats()["rivals"][0]["player"]["id"] == str(opponent.id)


@time_machine.travel(datetime(2027, 6, 30, 23, 30, tzinfo=UTC))
def test_months_follow_the_time_zone_of_the_city(client):
    leeds_player = create_user()
    play_outcomes(leeds_player, "W")

    months = client.get(STATS_PATH, user=leeds_player).json["months"]

    assert months[-1] == {"month": "2027-07-01", "wins": 1, "losses": 0}


def test_stats_use_a_constant_number_of_queries(client, user):
    play_outcomes(user, "W")
    expected_count = count_request_queries(client, STATS_PATH, user)

    play_outcomes(user, "WLW")

    assert count_request_queries(client, STATS_PATH, user) == expected_count
