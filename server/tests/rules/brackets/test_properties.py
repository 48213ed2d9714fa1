"""Random tournaments of every entrant count, seeded by that count."""

from collections import Counter
from functools import cache
from random import Random

import pytest

from cueline.rules.brackets.layout import TournamentFormat
from cueline.rules.brackets.resolution import MatchState, Outcome
from tests.rules.brackets.simulation import SimulatedTournament, build_win

ENTRANT_COUNTS = range(2, 129)
ELIMINATION_FORMATS = [TournamentFormat.SINGLE_ELIM, TournamentFormat.DOUBLE_ELIM]
OPEN_STATES = (MatchState.WAITING, MatchState.READY)
MAX_STEP_COUNT = 200


def build_random_outcome(match, random, allow_double_absence):
    roll = random.random()
    if roll < 0.03 and allow_double_absence:
        return Outcome(match.side_a, match.side_b, winner_seed=None)
    if roll < 0.15:
        return Outcome(match.side_a, match.side_b, winner_seed=random.choice(match.seeds))
    return build_win(match, random.choice(match.seeds))


def run_random_steps(tournament, random, allow_departures):
    """Play `tournament` until no match is ready, and yield after each change."""
    corrections_left = 2
    for _ in range(MAX_STEP_COUNT):
        ready_matches = tournament.list_matches(MatchState.READY)
        if not ready_matches:
            return
        roll = random.random()
        if roll < 0.15 and allow_departures:
            tournament.withdraw_seed(random.choice(random.choice(ready_matches).seeds))
        else:
            matches = random.sample(ready_matches, len(ready_matches) * 7 // 8 + 1)
            if roll > 0.85 and corrections_left and tournament.outcomes:
                corrections_left -= 1
                matches = [tournament.matches[random.choice(list(tournament.outcomes)) - 1]]
            tournament.record_outcomes(
                {m.node.number: build_random_outcome(m, random, allow_departures) for m in matches}
            )
        yield


@cache
def play_random_tournament(tournament_format, entrant_count, allow_departures):
    """Return the finished tournament and the seeds of its open matches after each change."""
    tournament = SimulatedTournament(tournament_format, entrant_count)
    open_seeds_by_step = [
        [seed for match in tournament.list_matches(*OPEN_STATES) for seed in match.seeds]
        for _ in run_random_steps(tournament, Random(entrant_count), allow_departures)
    ]
    return tournament, open_seeds_by_step


@pytest.mark.parametrize("tournament_format", ELIMINATION_FORMATS)
def test_elimination_always_ends_with_a_place_for_everyone(tournament_format):
    for entrant_count in ENTRANT_COUNTS:
        tournament, _ = play_random_tournament(tournament_format, entrant_count, True)

        assert tournament.list_matches(*OPEN_STATES) == [], entrant_count
        assert len(tournament.compute_places()) == entrant_count


def test_round_robin_always_ends():
    for entrant_count in [*range(2, 25), 64]:
        tournament, _ = play_random_tournament(TournamentFormat.ROUND_ROBIN, entrant_count, True)

        assert tournament.list_matches(*OPEN_STATES) == [], entrant_count


@pytest.mark.parametrize("tournament_format", ELIMINATION_FORMATS)
def test_no_seed_is_in_two_open_matches(tournament_format):
    for entrant_count in ENTRANT_COUNTS:
        _, open_seeds_by_step = play_random_tournament(tournament_format, entrant_count, True)

        for seeds in open_seeds_by_step:
            assert len(seeds) == len(set(seeds)), entrant_count


@pytest.mark.parametrize(
    ("tournament_format", "expected_loss_count"),
    [(TournamentFormat.SINGLE_ELIM, 1), (TournamentFormat.DOUBLE_ELIM, 2)],
)
def test_eliminated_seeds_have_exact_loss_count(tournament_format, expected_loss_count):
    for entrant_count in ENTRANT_COUNTS:
        tournament, _ = play_random_tournament(tournament_format, entrant_count, False)

        loss_counts = Counter(match.loser for match in tournament.matches)

        for seed, place in tournament.compute_places().items():
            assert loss_counts[seed] <= expected_loss_count
            assert (loss_counts[seed] == expected_loss_count) == (place > 1), entrant_count


@pytest.mark.parametrize("tournament_format", ELIMINATION_FORMATS)
def test_corrected_bracket_equals_one_entered_correctly(tournament_format):
    for entrant_count in ENTRANT_COUNTS:
        random = Random(entrant_count)
        expected = SimulatedTournament(tournament_format, entrant_count)
        expected.play_to_end(random.choice)
        match = random.choice(expected.list_matches(MatchState.PLAYED))
        corrected = SimulatedTournament(tournament_format, entrant_count)
        corrected.record_outcomes(
            expected.outcomes | {match.node.number: build_win(match, match.loser)}
        )
        corrected.play_to_end(random.choice)

        corrected.record_outcomes({match.node.number: match.outcome})
        missing_numbers = expected.outcomes.keys() - corrected.outcomes.keys()
        corrected.record_outcomes({number: expected.outcomes[number] for number in missing_numbers})

        assert corrected.matches == expected.matches, entrant_count
