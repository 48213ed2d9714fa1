import pytest

from cueline.rules.elo import (
    INITIAL_STATE,
    RatingState,
    advance_state,
    calculate_deltas,
    calculate_expected_score,
    get_k_factor,
)


def test_first_match_moves_twenty_points():
    assert calculate_deltas(INITIAL_STATE, INITIAL_STATE, is_won_by_a=True) == (20, -20)


def test_lead_of_400_points_gives_odds_of_ten_to_one():
    assert calculate_expected_score(1600, 1200) == pytest.approx(10 / 11)


@pytest.mark.parametrize(("rated_count", "expected_k_factor"), [(0, 40), (29, 40), (30, 20)])
def test_k_factor_halves_after_thirty_rated_matches(rated_count, expected_k_factor):
    assert get_k_factor(rated_count) == expected_k_factor


def test_each_player_uses_their_own_k_factor():
    assert calculate_deltas(RatingState(1200, 30), INITIAL_STATE, is_won_by_a=False) == (-10, 20)


def test_delta_is_rounded_to_nearest_integer():
    assert calculate_deltas(RatingState(1220, 1), INITIAL_STATE, is_won_by_a=True) == (
        19,
        -19,
    )


def test_rated_count_is_capped_at_thirty():
    assert advance_state(RatingState(1300, 30), -8) == RatingState(1292, 30)
