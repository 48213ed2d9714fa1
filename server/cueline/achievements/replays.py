"""Which players' achievements a rating replay may have changed."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from cueline.achievements.definitions import ACHIEVEMENTS, Metric
from cueline.rules.notable_wins import is_giant_kill
from cueline.rules.replay import RatedMatch, ReplayResult


def find_user_ids_to_measure(result: ReplayResult) -> set[UUID]:
    """Return the users whose corrected matches reach other targets than the stored ones did.

    A replay shifts hundreds of players by a point or two, and measuring them all would cost more
    than the replay itself.
    """
    stored_targets = find_reached_targets(result.stored_matches)
    corrected_targets = find_reached_targets(result.changed_matches)
    return {user_id for user_id, _, _ in stored_targets ^ corrected_targets}


def find_reached_targets(matches: Sequence[RatedMatch]) -> set[tuple[UUID, Metric, int]]:
    """Return the rating-based targets that each player reaches in `matches` alone.

    The player's other matches can be ignored only because a single match reaches each target.
    """
    peak_ratings: dict[UUID, int] = {}
    giant_kill_counts: Counter[UUID] = Counter()
    for _, id_a, id_b, is_won_by_a, (rating_a, _), (rating_b, _), delta_a, delta_b in matches:
        peak_ratings[id_a] = max(peak_ratings.get(id_a, 0), rating_a + delta_a)
        peak_ratings[id_b] = max(peak_ratings.get(id_b, 0), rating_b + delta_b)
        if is_won_by_a and is_giant_kill(rating_a, rating_b):
            giant_kill_counts[id_a] += 1
        elif not is_won_by_a and is_giant_kill(rating_b, rating_a):
            giant_kill_counts[id_b] += 1
    values_by_metric = {
        Metric.PEAK_RATING: peak_ratings,
        Metric.GIANT_KILL_COUNT: giant_kill_counts,
    }
    return {
        (user_id, metric, achievement.target)
        for metric, value_by_user_id in values_by_metric.items()
        for achievement in ACHIEVEMENTS
        if achievement.metric is metric
        for user_id, value in value_by_user_id.items()
        if value >= achievement.target
    }
