"""Which players' achievements a rating replay may have changed."""

from collections.abc import Sequence
from uuid import UUID

from cueline.achievements.definitions import ACHIEVEMENTS, Metric
from cueline.rules.notable_wins import is_giant_kill
from cueline.rules.replay import RatedMatch, ReplayResult

GIANT_KILL_TARGET = 1
PEAK_RATING_TARGETS = [
    achievement.target for achievement in ACHIEVEMENTS if achievement.metric is Metric.PEAK_RATING
]


def find_user_ids_to_measure(result: ReplayResult) -> set[UUID]:
    """Return the users whose corrected matches reach other targets than the stored ones did.

    A replay shifts hundreds of players by a point or two, and measuring them all would cost more
    than the replay itself.
    """
    stored_targets = find_reached_targets(result.stored_matches)
    corrected_targets = find_reached_targets(result.changed_matches)
    return {user_id for user_id, _ in stored_targets ^ corrected_targets}


def find_reached_targets(matches: Sequence[RatedMatch]) -> set[tuple[UUID, int]]:
    """Return the rating-based targets that each player reaches in `matches` alone.

    The player's other matches can be ignored only because a single match reaches each target.
    """
    targets = set()
    for _, id_a, id_b, is_won_by_a, (rating_a, _), (rating_b, _), delta_a, delta_b in matches:
        for target in PEAK_RATING_TARGETS:
            if rating_a + delta_a >= target:
                targets.add((id_a, target))
            if rating_b + delta_b >= target:
                targets.add((id_b, target))
        if is_won_by_a and is_giant_kill(rating_a, rating_b):
            targets.add((id_a, GIANT_KILL_TARGET))
        elif not is_won_by_a and is_giant_kill(rating_b, rating_a):
            targets.add((id_b, GIANT_KILL_TARGET))
    return targets
