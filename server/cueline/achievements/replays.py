"""Which players' achievements a rating replay may have changed."""

from uuid import UUID

from cueline.achievements.definitions import ACHIEVEMENTS, GIANT_KILLER_RATING_GAP, Metric
from cueline.rules.replay import RatedMatch, ReplayResult

PEAK_RATING_TARGETS = [
    achievement.target for achievement in ACHIEVEMENTS if achievement.metric is Metric.PEAK_RATING
]


def find_crossing_user_ids(result: ReplayResult) -> set[UUID]:
    """Return the users for whom a corrected match crossed the threshold of an achievement.

    A replay shifts hundreds of players by a point or two, and measuring them all would cost more
    than the replay itself.
    """
    return {
        user_id
        for stored, changed in zip(result.stored_matches, result.changed_matches, strict=True)
        for user_id, _ in find_reached_thresholds(stored) ^ find_reached_thresholds(changed)
    }


def find_reached_thresholds(match: RatedMatch) -> set[tuple[UUID, int]]:
    """Return each rating or rating gap that a player reached in `match`, with that player."""
    thresholds = {
        (user_id, target)
        for user_id, state in match.get_states_after().items()
        for target in PEAK_RATING_TARGETS
        if state.rating >= target
    }
    gap = match.state_b.rating - match.state_a.rating
    winner_id, gap = (match.player_a_id, gap) if match.is_won_by_a else (match.player_b_id, -gap)
    if gap >= GIANT_KILLER_RATING_GAP:
        thresholds.add((winner_id, GIANT_KILLER_RATING_GAP))
    return thresholds
