"""The Elo formula."""

from typing import NamedTuple

INITIAL_RATING = 1200
PROVISIONAL_MATCH_COUNT = 30
PROVISIONAL_K_FACTOR = 40
ESTABLISHED_K_FACTOR = 20


class RatingState(NamedTuple):
    """Everything about one player that determines their next rating delta.

    `rated_count` is capped at `PROVISIONAL_MATCH_COUNT`, because a higher count has no effect on
    the K factor. The cap lets two histories of different length reach an equal state.
    """

    rating: int
    rated_count: int


INITIAL_STATE = RatingState(INITIAL_RATING, 0)


def create_state(rating: int, rated_match_count: int) -> RatingState:
    return RatingState(rating, min(rated_match_count, PROVISIONAL_MATCH_COUNT))


def advance_state(state: RatingState, delta: int) -> RatingState:
    """Return the state after one rated match that changed the rating by `delta`."""
    return create_state(state.rating + delta, state.rated_count + 1)


def get_k_factor(rated_count: int) -> int:
    return PROVISIONAL_K_FACTOR if rated_count < PROVISIONAL_MATCH_COUNT else ESTABLISHED_K_FACTOR


def calculate_expected_score(rating: int, opponent_rating: int) -> float:
    """Return the probability that a player with `rating` beats one with `opponent_rating`."""
    return 1 / (1 + 10 ** ((opponent_rating - rating) / 400))


def calculate_delta(state: RatingState, opponent_rating: int, *, is_winner: bool) -> int:
    expected_score = calculate_expected_score(state.rating, opponent_rating)
    return round(get_k_factor(state.rated_count) * (int(is_winner) - expected_score))


def calculate_deltas(
    state_a: RatingState, state_b: RatingState, *, is_won_by_a: bool
) -> tuple[int, int]:
    """Return both players' deltas. Each uses their own K factor, so the sum need not be 0."""
    return (
        calculate_delta(state_a, state_b.rating, is_winner=is_won_by_a),
        calculate_delta(state_b, state_a.rating, is_winner=not is_won_by_a),
    )
