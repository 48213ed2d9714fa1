from datetime import UTC, datetime, timedelta

import pytest

from cueline.rules.eligibility import (
    UnratedReason,
    exceeds_pair_limit,
    find_unrated_reason,
)

PLAYED_AT = datetime(2027, 3, 1, 20, tzinfo=UTC)
SECOND = timedelta(seconds=1)


def find_reason(account_age=timedelta(days=365), report_delay=timedelta(0)):
    return find_unrated_reason(
        played_at=PLAYED_AT,
        reported_at=PLAYED_AT + report_delay,
        account_creation_times=[
            PLAYED_AT - timedelta(days=365),
            PLAYED_AT - account_age,
        ],
        pair_rated_times=[],
    )


def test_account_of_exactly_24_hours_is_rated():
    assert find_reason(account_age=timedelta(hours=24)) is None


def test_account_younger_than_24_hours_is_unrated():
    assert find_reason(account_age=timedelta(hours=24) - SECOND) is UnratedReason.NEW_ACCOUNT


def test_report_after_exactly_14_days_is_rated():
    assert find_reason(report_delay=timedelta(days=14)) is None


def test_report_after_more_than_14_days_is_unrated():
    assert find_reason(report_delay=timedelta(days=14) + SECOND) is UnratedReason.REPORTED_LATE


@pytest.mark.parametrize(
    ("hour_offsets", "is_exceeded"),
    [
        pytest.param([-2, -1], False, id="third match"),
        pytest.param([-167, -2, -1], True, id="fourth match"),
        pytest.param([0, 0, 0], True, id="equal times"),
        pytest.param([-168, -2, -1], False, id="oldest match has left the window"),
        pytest.param([1, 2, 3], True, id="backdated before three matches"),
        pytest.param([-80, 40, 80], True, id="backdated between matches"),
        pytest.param([-100, -90, 90, 100], False, id="no single window holds four"),
        pytest.param([-204, -203, -202, -201], False, id="full window excludes the match"),
    ],
)
def test_pair_limit_applies_to_every_window(hour_offsets, is_exceeded):
    other_times = [PLAYED_AT + timedelta(hours=offset) for offset in hour_offsets]

    assert exceeds_pair_limit(PLAYED_AT, other_times) is is_exceeded
