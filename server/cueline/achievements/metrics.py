"""Measurement of the numbers on which achievements depend."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from cueline.achievements.definitions import GIANT_KILLER_RATING_GAP, WHITEWASH_MIN_FRAMES, Metric
from cueline.core.database import db
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import select_player_matches
from cueline.rules.elo import INITIAL_RATING
from cueline.rules.game_types import GameType
from cueline.rules.streaks import calculate_best_win_streak

WIN_METRIC_BY_GAME_TYPE = {
    GameType.POOL: Metric.POOL_WIN_COUNT,
    GameType.PYRAMID: Metric.PYRAMID_WIN_COUNT,
    GameType.SNOOKER: Metric.SNOOKER_WIN_COUNT,
}


@cache
def select_metrics() -> tuple[list[Metric], Select[*tuple[Any, ...]]]:
    """Select the outcomes and then the returned metrics of the bound `user_id`.

    Cached because building the statement costs more than executing it.
    """
    match = select_player_matches(bindparam("user_id"), Match.status == MatchStatus.CONFIRMED).c
    is_win = match.frames_won > match.frames_lost
    aggregate_by_metric = {
        Metric.MATCH_COUNT: func.count(),
        Metric.WIN_COUNT: func.count().filter(is_win),
        Metric.PEAK_RATING: func.greatest(
            func.max(match.rating_before + match.rating_delta), INITIAL_RATING
        ),
        Metric.GIANT_KILL_COUNT: func.count().filter(
            is_win, match.opponent_rating_before - match.rating_before >= GIANT_KILLER_RATING_GAP
        ),
        Metric.WHITEWASH_COUNT: func.count().filter(
            match.frames_lost == 0, match.frames_won >= WHITEWASH_MIN_FRAMES
        ),
        Metric.DECIDER_WIN_COUNT: func.count().filter(
            match.frames_lost > 0, match.frames_won == match.frames_lost + 1
        ),
        Metric.OPPONENT_COUNT: func.count(match.opponent_id.distinct()),
        **{
            metric: func.count().filter(is_win, match.game_type == game_type)
            for game_type, metric in WIN_METRIC_BY_GAME_TYPE.items()
        },
    }
    outcome_array = func.array_agg(
        aggregate_order_by(is_win, match.played_at, match.confirmation_sequence)
    )
    return list(aggregate_by_metric), select(outcome_array, *aggregate_by_metric.values())


def measure_player(user_id: UUID) -> dict[Metric, int]:
    """Measure every metric in one pass over the player's confirmed matches."""
    metrics, statement = select_metrics()
    outcomes, *values = db.session.execute(statement, {"user_id": user_id}).one()
    value_by_metric = dict(zip(metrics, values, strict=True))
    value_by_metric[Metric.BEST_WIN_STREAK] = calculate_best_win_streak(outcomes or [])
    value_by_metric[Metric.WON_GAME_TYPE_COUNT] = sum(
        value_by_metric[metric] > 0 for metric in WIN_METRIC_BY_GAME_TYPE.values()
    )
    return value_by_metric
