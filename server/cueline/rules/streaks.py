"""Streaks in a sequence of outcomes, oldest first, where True is a win."""

from collections.abc import Sequence
from itertools import takewhile


def calculate_best_win_streak(outcomes: Sequence[bool]) -> int:
    # As bytes, the winning streaks are the pieces between the zeros.
    return max(map(len, bytes(outcomes).split(b"\0")))


def calculate_current_streak(outcomes: Sequence[bool]) -> int:
    """Return the length of the latest run: positive for wins, negative for losses."""
    if not outcomes:
        return 0
    is_winning = outcomes[-1]
    run_length = len(list(takewhile(lambda is_win: is_win == is_winning, reversed(outcomes))))
    return run_length if is_winning else -run_length
