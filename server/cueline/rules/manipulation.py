"""Thresholds at which the system asks a moderator to review a pattern of results."""

from datetime import timedelta

REVIEW_WINDOW = timedelta(days=30)
DISMISSED_DISPUTE_THRESHOLD = 3
ONE_SIDED_MIN_MATCH_COUNT = 9
ONE_SIDED_MIN_WIN_PERCENT = 90


def is_one_sided(win_count: int, loss_count: int) -> bool:
    """Return whether a pair's rated results within `REVIEW_WINDOW` suggest rating transfer."""
    match_count = win_count + loss_count
    return (
        match_count >= ONE_SIDED_MIN_MATCH_COUNT
        and 100 * max(win_count, loss_count) >= ONE_SIDED_MIN_WIN_PERCENT * match_count
    )
