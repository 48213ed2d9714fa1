"""Results by calendar month."""

from bisect import bisect_left
from dataclasses import dataclass
from datetime import date, datetime
from itertools import pairwise
from zoneinfo import ZoneInfo

from cueline.core.clock import get_current_time
from cueline.rules.history import OutcomeSeries, convert_to_microseconds

MONTH_COUNT = 12


@dataclass(frozen=True)
class MonthResult:
    month: date
    wins: int
    losses: int


def get_month_start(time_zone: str, month_offset: int = 0) -> datetime:
    """Return the start of the month that is `month_offset` months after the current one."""
    local_time = get_current_time().astimezone(ZoneInfo(time_zone))
    year, month_index = divmod(local_time.year * 12 + local_time.month - 1 + month_offset, 12)
    return datetime(year, month_index + 1, 1, tzinfo=local_time.tzinfo)


def build_month_results(series: OutcomeSeries, time_zone: str) -> list[MonthResult]:
    """Count the results in each of the last 12 months, oldest first."""
    boundaries = [get_month_start(time_zone, offset) for offset in range(1 - MONTH_COUNT, 2)]
    boundary_times = map(convert_to_microseconds, boundaries)
    indexes = [bisect_left(series.played_times, time) for time in boundary_times]
    months = []
    for month_start, (start, stop) in zip(boundaries, pairwise(indexes), strict=False):
        win_count = sum(series.outcomes[start:stop])
        months.append(MonthResult(month_start.date(), win_count, stop - start - win_count))
    return months
