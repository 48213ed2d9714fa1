from datetime import timedelta

import time_machine

from cueline.core.clock import get_current_time
from tests.database import count_request_queries
from tests.factories import create_users
from tests.results.factories import (
    create_confirmed_match,
    create_pending_match,
    create_scheduled_match,
)


def get_home(client, user):
    return client.get("/home", user=user).json


def list_ids(items):
    return [item["id"] for item in items]


def test_new_account_has_three_initial_ratings(client, user):
    assert [rating["value"] for rating in get_home(client, user)["ratings"]] == [1200] * 3


def test_scheduled_match_does_not_count_as_played(client, user, opponent):
    create_scheduled_match(user, opponent)

    assert get_home(client, user)["hasPlayed"] is False


def test_pending_match_waits_for_the_opponent(client, user, opponent):
    match = create_pending_match(user, opponent)

    assert list_ids(get_home(client, opponent)["matchesToConfirm"]) == [str(match.id)]
    assert list_ids(get_home(client, user)["matchesAwaitingOpponent"]) == [str(match.id)]


def test_reporter_has_nothing_to_confirm(client, user, opponent):
    create_pending_match(user, opponent)

    assert get_home(client, user)["matchesToConfirm"] == []


def test_upcoming_matches_are_earliest_first(client, user, opponent):
    later_match, earlier_match = (
        create_scheduled_match(user, opponent, scheduled_at=get_current_time() + timedelta(days))
        for days in (3, 1)
    )

    upcoming_ids = list_ids(get_home(client, user)["upcomingMatches"])

    assert upcoming_ids == [str(earlier_match.id), str(later_match.id)]


def test_trend_starts_before_the_first_rated_match(client, user):
    for opponent in create_users(2):
        create_confirmed_match(user, opponent)

    assert get_home(client, user)["ratings"][0]["trend"] == [1200, 1220, 1239]


def test_month_change_excludes_earlier_months(client, user):
    earlier_opponent, current_opponent = create_users(2)
    with time_machine.travel(get_current_time() - timedelta(days=40)):
        create_confirmed_match(user, earlier_opponent)
    create_confirmed_match(user, current_opponent)

    assert get_home(client, user)["ratings"][0]["monthChange"] == 19


def test_unread_count_includes_a_reported_result(client, user, opponent):
    create_pending_match(opponent, user)

    assert get_home(client, user)["unreadCount"] == 1


def test_home_uses_a_constant_number_of_queries(client, user):
    def add_matches(opponents):
        for opponent in opponents:
            create_confirmed_match(user, opponent)
            create_pending_match(opponent, user)
            create_scheduled_match(user, opponent)

    add_matches(create_users(1))
    expected_count = count_request_queries(client, "/home", user)

    add_matches(create_users(3))

    assert count_request_queries(client, "/home", user) == expected_count
