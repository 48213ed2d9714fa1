from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from cueline.rules.leagues import (
    Movement,
    build_position_key,
    calculate_movement_zones,
    find_blocking_divisions,
    get_auto_close_time,
    is_within_challenge_range,
    is_within_season,
)

JOIN_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def build_key(points=0, rating=1200, joined_at=JOIN_TIME):
    return build_position_key(points=points, rating=rating, joined_at=joined_at, user_id=uuid4())


def list_movements(entrant_count, division, division_count):
    zones = calculate_movement_zones(
        entrant_count=entrant_count,
        division=division,
        division_count=division_count,
        promote_count=2,
        relegate_count=2,
    )
    return [zones.get_movement(position) for position in range(1, entrant_count + 1)]


def test_points_rank_before_rating():
    assert build_key(points=3, rating=1000) < build_key(points=0, rating=2000)


def test_rating_ranks_before_join_time():
    assert build_key(rating=1201, joined_at=JOIN_TIME + timedelta(days=1)) < build_key()


def test_earlier_join_time_breaks_equal_points_and_rating():
    assert build_key() < build_key(joined_at=JOIN_TIME + timedelta(seconds=1))


@pytest.mark.parametrize(
    ("opponent_position", "expected"),
    [(4, False), (5, True), (15, False), (25, True), (26, False)],
)
def test_challenge_range_from_position_15(opponent_position, expected):
    assert is_within_challenge_range(15, opponent_position) is expected


def test_middle_division_of_three_entrants_promotes_two_and_relegates_one():
    assert list_movements(3, division=2, division_count=3) == [
        Movement.PROMOTED,
        Movement.PROMOTED,
        Movement.RELEGATED,
    ]


def test_top_division_does_not_promote():
    assert Movement.PROMOTED not in list_movements(6, division=1, division_count=2)


def test_bottom_division_does_not_relegate():
    assert Movement.RELEGATED not in list_movements(6, division=2, division_count=2)


def test_only_adjacent_divisions_with_an_earlier_season_block_a_start():
    unclosed_seasons = [(1, 2), (2, 1), (2, 2), (3, 1)]

    assert find_blocking_divisions(1, 2, unclosed_seasons) == [2]


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-02-28T22:59:59Z", False),
        ("2027-02-28T23:00:00Z", True),
        ("2027-03-28T21:30:00Z", True),
        ("2027-03-28T22:00:00Z", False),
    ],
)
def test_season_bounds_follow_the_time_zone_across_a_clock_change(instant, expected):
    actual = is_within_season(
        datetime.fromisoformat(instant), date(2027, 3, 1), date(2027, 3, 28), "Europe/Berlin"
    )

    assert actual is expected


def test_auto_close_is_72_elapsed_hours_after_the_end_across_a_clock_change():
    close_time = get_auto_close_time(date(2027, 3, 26), "Europe/Berlin")

    assert close_time == datetime(2027, 3, 29, 23, tzinfo=UTC)
