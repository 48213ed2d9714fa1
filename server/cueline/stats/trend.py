"""Ratings over time."""

from bisect import bisect_left
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, union_all

from cueline.core.clock import get_current_time
from cueline.core.database import db, inline_constant
from cueline.matches.models import Match
from cueline.matches.queries import select_player_matches
from cueline.rules.downsampling import select_sample_indexes
from cueline.rules.game_types import GameType
from cueline.rules.history import GameSummary, convert_to_microseconds, convert_to_time

MAX_POINT_COUNT = 60
RECENT_MATCH_COUNT = 20
DURATION_BY_RANGE = {"quarter": timedelta(days=91), "year": timedelta(days=365), "all": None}


@dataclass(frozen=True)
class TrendPoint:
    time: datetime
    rating: int


@dataclass(frozen=True)
class Trend:
    """The first point is the rating before the first match of the range."""

    points: list[TrendPoint]

    @property
    def change(self) -> int:
        return self.points[-1].rating - self.points[0].rating if self.points else 0


def build_trends(summary: GameSummary) -> dict[str, Trend]:
    """Return the downsampled trend of each range. A range without rated matches has no points."""
    times, ratings = summary.rating_times, summary.ratings
    trends = {}
    for range_name, duration in DURATION_BY_RANGE.items():
        start_time = convert_to_microseconds(get_current_time() - duration) if duration else 0
        start_index = bisect_left(times, start_time)
        trends[range_name] = build_trend(times[start_index:], ratings[start_index:])
    return trends


def build_trend(match_times: list[int], ratings: list[int]) -> Trend:
    """`ratings` holds the rating before the first match, then the one after each match."""
    if not match_times:
        return Trend([])
    times = [match_times[0], *match_times]
    indexes = select_sample_indexes(ratings, MAX_POINT_COUNT)
    return Trend([TrendPoint(convert_to_time(times[index]), ratings[index]) for index in indexes])


def select_recent_ratings(game_type: GameType) -> Select[*tuple[Any, ...]]:
    match = select_player_matches(
        bindparam("user_id"),
        Match.rated.expression,
        Match.game_type == inline_constant(game_type),
        newest_count=RECENT_MATCH_COUNT,
        sort_keys=[Match.confirmation_sequence],
    ).c
    return (
        select(
            match.game_type, match.rating_before, match.rating_delta, match.confirmation_sequence
        )
        .order_by(match.confirmation_sequence.desc())
        .limit(RECENT_MATCH_COUNT)
    )


@cache
def select_all_recent_ratings() -> Select[GameType, int, int]:
    match = union_all(*map(select_recent_ratings, GameType)).subquery().c
    return select(match.game_type, match.rating_before, match.rating_delta).order_by(
        match.confirmation_sequence
    )


def fetch_recent_trends(user_id: UUID) -> dict[GameType, list[int]]:
    """Return the ratings before and after the latest rated matches, oldest first.

    A game type without any is omitted.
    """
    trends: dict[GameType, list[int]] = {}
    rows = db.session.execute(select_all_recent_ratings(), {"user_id": user_id})
    for game_type, rating_before, rating_delta in rows:
        trends.setdefault(game_type, [rating_before]).append(rating_before + rating_delta)
    return trends


@cache
def select_rating_changes() -> Select[GameType, int]:
    is_recent = Match.played_at >= bindparam("since")
    match = select_player_matches(bindparam("user_id"), Match.rated.expression, is_recent).c
    return select(match.game_type, func.sum(match.rating_delta)).group_by(match.game_type)


def fetch_rating_changes(user_id: UUID, since: datetime) -> dict[GameType, int]:
    """Sum the deltas of matches played from `since` on. A game type without any is omitted."""
    rows = db.session.execute(select_rating_changes(), {"user_id": user_id, "since": since})
    return dict(rows.all())
