"""League rules: table order, challenge range, movement between divisions and season dates."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

POINTS_PER_WIN = 3
CHALLENGE_RANGE = 10
TOP_DIVISION = 1
DEFAULT_MOVEMENT_COUNT = 2
AUTO_CLOSE_DELAY = timedelta(hours=72)


class Movement(StrEnum):
    PROMOTED = "promoted"
    STAYED = "stayed"
    RELEGATED = "relegated"


class FriendlyReason(StrEnum):
    """Why a result reported for a league season was stored as a friendly."""

    SEASON_NOT_RUNNING = "season_not_running"
    OUTSIDE_SEASON = "outside_season"
    NOT_ENTRANTS = "not_entrants"
    OUT_OF_RANGE = "out_of_range"
    POINTS_LIMIT = "points_limit"


@dataclass(frozen=True)
class MovementZones:
    """The number of positions that move at each end of a table of `entrant_count` rows."""

    entrant_count: int
    promoted_count: int
    relegated_count: int

    def get_movement(self, position: int) -> Movement:
        if position <= self.promoted_count:
            return Movement.PROMOTED
        if position > self.entrant_count - self.relegated_count:
            return Movement.RELEGATED
        return Movement.STAYED


def calculate_movement_zones(
    *,
    entrant_count: int,
    division: int,
    division_count: int,
    promote_count: int,
    relegate_count: int,
) -> MovementZones:
    """Take promotion first and relegation from the remainder, so the zones never overlap."""
    promoted_count = min(promote_count, entrant_count) if division > TOP_DIVISION else 0
    remaining_count = entrant_count - promoted_count
    relegated_count = min(relegate_count, remaining_count) if division < division_count else 0
    return MovementZones(entrant_count, promoted_count, relegated_count)


def get_next_division(division: int, movement: Movement) -> int:
    offsets = {Movement.PROMOTED: -1, Movement.STAYED: 0, Movement.RELEGATED: 1}
    return division + offsets[movement]


def build_position_key(
    *, points: int, rating: int, joined_at: datetime, user_id: UUID
) -> tuple[int, int, datetime, UUID]:
    """Return the ascending sort key of a table row. `user_id` makes the order total."""
    return -points, -rating, joined_at, user_id


def is_within_challenge_range(position: int, opponent_position: int) -> bool:
    return 0 < abs(position - opponent_position) <= CHALLENGE_RANGE


def find_blocking_divisions(
    division: int, season_number: int, unclosed_seasons: Iterable[tuple[int, int]]
) -> list[int]:
    """Return the divisions that must close an earlier season before `season_number` can start.

    `unclosed_seasons` holds the (division, season number) pairs of the league group.
    """
    return sorted(
        {
            other_division
            for other_division, other_number in unclosed_seasons
            if abs(other_division - division) <= 1 and other_number < season_number
        }
    )


def get_day_start(day: date, time_zone: str) -> datetime:
    """Return the first instant of `day` in `time_zone`, in UTC."""
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_season_end(end_date: date, time_zone: str) -> datetime:
    """Return the first instant after `end_date` in `time_zone`, in UTC."""
    return get_day_start(end_date + timedelta(days=1), time_zone)


def get_auto_close_time(end_date: date, time_zone: str) -> datetime:
    return get_season_end(end_date, time_zone) + AUTO_CLOSE_DELAY


def is_within_season(instant: datetime, start_date: date, end_date: date, time_zone: str) -> bool:
    return get_day_start(start_date, time_zone) <= instant < get_season_end(end_date, time_zone)
