"""Measurement of the numbers on which achievements depend."""

from collections import Counter
from itertools import compress
from uuid import UUID

from cueline.achievements.definitions import Metric
from cueline.matches.history import load_history
from cueline.rules.game_types import GameType
from cueline.rules.streaks import calculate_best_win_streak


def measure_player(user_id: UUID) -> dict[Metric, int]:
    """Measure every metric on the player's confirmed matches."""
    history = load_history(user_id)
    summaries = history.summary_by_game_type.values()
    win_counts = Counter(compress(history.game_types, history.outcomes))
    opponent_ids = set[str]().union(*(summary.record_by_opponent_id for summary in summaries))
    return {
        Metric.MATCH_COUNT: len(history.outcomes),
        Metric.WIN_COUNT: win_counts.total(),
        Metric.BEST_WIN_STREAK: calculate_best_win_streak(history.outcomes),
        Metric.PEAK_RATING: max(max(summary.ratings) for summary in summaries),
        Metric.GIANT_KILL_COUNT: history.giant_kill_count,
        Metric.WHITEWASH_COUNT: history.whitewash_count,
        Metric.DECIDER_WIN_COUNT: history.decider_win_count,
        Metric.OPPONENT_COUNT: len(opponent_ids),
        Metric.WON_GAME_TYPE_COUNT: len(win_counts),
        Metric.POOL_WIN_COUNT: win_counts[GameType.POOL],
        Metric.PYRAMID_WIN_COUNT: win_counts[GameType.PYRAMID],
        Metric.SNOOKER_WIN_COUNT: win_counts[GameType.SNOOKER],
    }
