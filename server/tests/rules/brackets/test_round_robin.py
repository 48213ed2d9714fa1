from itertools import permutations

from cueline.rules.brackets.resolution import Outcome
from cueline.rules.brackets.round_robin import Standing, TieBreak, compute_standings


def build_outcomes(*results):
    return [Outcome.from_frames(*result) for result in results]


def list_order(entrant_count, outcomes):
    return [(row.seed, row.tie_break) for row in compute_standings(entrant_count, outcomes)]


def test_circular_tie_is_decided_by_frame_difference_for_every_seeding():
    for a, b, c, d in permutations(range(1, 5)):
        outcomes = build_outcomes(
            (a, b, 5, 0), (b, c, 5, 3), (c, a, 5, 4), (a, d, 5, 0), (b, d, 5, 0), (c, d, 5, 0)
        )

        expected_order = [*((seed, TieBreak.FRAME_DIFFERENCE) for seed in (a, c, b)), (d, None)]
        assert list_order(4, outcomes) == expected_order


def test_head_to_head_outranks_frame_difference():
    outcomes = build_outcomes((2, 1, 5, 4), (1, 3, 5, 0))

    assert list_order(3, outcomes)[:2] == [(2, TieBreak.HEAD_TO_HEAD), (1, TieBreak.HEAD_TO_HEAD)]


def test_head_to_head_is_reapplied_to_smaller_tie():
    # Seeds 1 to 3 have one win each; among them 3 beat 2 and 2 beat 1, who beat only seed 4.
    outcomes = build_outcomes((3, 2, 5, 4), (2, 1, 5, 0), (1, 4, 5, 0))

    assert [seed for seed, _ in list_order(4, outcomes)] == [3, 2, 1, 4]


def test_complete_tie_is_decided_by_seed():
    outcomes = build_outcomes((3, 2, 5, 3), (2, 1, 5, 3), (1, 3, 5, 3))

    assert list_order(3, outcomes) == [(seed, TieBreak.SEED) for seed in (1, 2, 3)]


def test_walkover_is_a_win_without_frames():
    standings = compute_standings(2, [Outcome(1, 2, winner_seed=2)])

    assert standings == [Standing(2, wins=1), Standing(1, losses=1)]


def test_double_absence_is_a_loss_for_both():
    standings = compute_standings(2, [Outcome(1, 2, winner_seed=None)])

    assert [(standing.wins, standing.losses) for standing in standings] == [(0, 1), (0, 1)]
