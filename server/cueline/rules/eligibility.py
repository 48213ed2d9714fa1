"""Rules that decide whether a confirmed match is rated."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum

MIN_ACCOUNT_AGE = timedelta(hours=24)
MAX_REPORT_DELAY = timedelta(days=14)
PAIR_WINDOW = timedelta(hours=168)
MAX_RATED_MATCHES_PER_PAIR = 3


class UnratedReason(StrEnum):
    NEW_ACCOUNT = "new_account"
    PAIR_LIMIT = "pair_limit"
    REPORTED_LATE = "reported_late"


def exceeds_pair_limit(played_at: datetime, other_played_times: Iterable[datetime]) -> bool:
    """Return whether a match at `played_at` would overfill any `PAIR_WINDOW` that contains it.

    Windows are half-open: two matches exactly `PAIR_WINDOW` apart never share one. Later matches
    count too, so backdating a report does not avoid the limit.
    """
    times = sorted([*other_played_times, played_at])
    return any(
        first <= played_at <= last and last - first < PAIR_WINDOW
        for first, last in zip(times, times[MAX_RATED_MATCHES_PER_PAIR:], strict=False)
    )


def find_unrated_reason(
    *,
    played_at: datetime,
    reported_at: datetime,
    account_creation_times: Iterable[datetime],
    pair_rated_times: Iterable[datetime],
) -> UnratedReason | None:
    """Return why a match is unrated, or None if it is rated.

    `pair_rated_times` holds `played_at` of the pair's other rated matches in all game types.
    """
    if any(played_at - created_at < MIN_ACCOUNT_AGE for created_at in account_creation_times):
        return UnratedReason.NEW_ACCOUNT
    if exceeds_pair_limit(played_at, pair_rated_times):
        return UnratedReason.PAIR_LIMIT
    if reported_at - played_at > MAX_REPORT_DELAY:
        return UnratedReason.REPORTED_LATE
    return None
