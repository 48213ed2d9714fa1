"""Which players' achievements a rating replay may have changed."""

from bisect import bisect_right
from uuid import UUID

from cueline.achievements.definitions import ACHIEVEMENTS, Metric
from cueline.rules.notable_wins import is_giant_kill
from cueline.rules.replay import RatedMatch, ReplayResult

PEAK_RATING_TARGETS = sorted(
    achievement.target for achievement in ACHIEVEMENTS if achievement.metric is Metric.PEAK_RATING
)


def find_crossing_user_ids(result: ReplayResult) -> set[UUID]:
    """Return the users for whom a corrected match crossed the threshold of an achievement.

    A replay shifts hundreds of players by a point or two, and measuring them all would cost more
    than the replay itself.
    """
    user_ids = set()
    for stored, changed in zip(result.stored_matches, result.changed_matches, strict=True):
        stored_a, stored_b = find_reached_thresholds(stored)
        changed_a, changed_b = find_reached_thresholds(changed)
        if stored_a != changed_a:
            user_ids.add(stored.player_a_id)
        if stored_b != changed_b:
            user_ids.add(stored.player_b_id)
    return user_ids


def find_reached_thresholds(match: RatedMatch) -> tuple[tuple[int, bool], tuple[int, bool]]:
    """Return each player's count of reached rating targets and whether they won by the gap."""
    rating_a, rating_b = match.state_a.rating, match.state_b.rating
    is_giant_kill_of_a = match.is_won_by_a and is_giant_kill(rating_a, rating_b)
    is_giant_kill_of_b = not match.is_won_by_a and is_giant_kill(rating_b, rating_a)
    return (
        (bisect_right(PEAK_RATING_TARGETS, rating_a + match.delta_a), is_giant_kill_of_a),
        (bisect_right(PEAK_RATING_TARGETS, rating_b + match.delta_b), is_giant_kill_of_b),
    )
