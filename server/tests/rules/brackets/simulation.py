"""An in-memory tournament that stores outcomes the way the database does."""

from cueline.rules.brackets.layout import build_layout
from cueline.rules.brackets.places import compute_elimination_places
from cueline.rules.brackets.resolution import (
    MatchState,
    Outcome,
    find_dependent_numbers,
    resolve_bracket,
)


class SimulatedTournament:
    def __init__(self, tournament_format, entrant_count):
        self.format = tournament_format
        self.nodes = build_layout(tournament_format, entrant_count)
        self.outcomes = {}
        self.withdrawn_seeds = set()
        self.resolve_matches()

    def resolve_matches(self):
        self.matches = resolve_bracket(self.nodes, self.outcomes, self.withdrawn_seeds)
        self.outcomes = {
            match.node.number: match.outcome for match in self.matches if match.outcome
        }

    def list_matches(self, *states):
        return [match for match in self.matches if match.state in states]

    def get_match(self, section, round_number, slot=0):
        return next(
            match
            for match in self.matches
            if (match.node.section, match.node.round, match.node.slot)
            == (section, round_number, slot)
        )

    def record_outcomes(self, outcomes):
        self.outcomes.update(outcomes)
        self.resolve_matches()

    def record_win(self, winner_seed, loser_seed):
        """Enter or correct the latest match between the two seeds."""
        match = [match for match in self.matches if {*match.seeds} == {winner_seed, loser_seed}][-1]
        self.record_outcomes({match.node.number: build_win(match, winner_seed)})

    def withdraw_seed(self, seed):
        self.withdrawn_seeds.add(seed)
        self.resolve_matches()

    def play_to_end(self, choose_winner=min):
        while ready_matches := self.list_matches(MatchState.READY):
            self.record_outcomes(
                {m.node.number: build_win(m, choose_winner(m.seeds)) for m in ready_matches}
            )

    def find_dependent_numbers(self, match, new_outcome):
        return find_dependent_numbers(
            self.nodes, self.outcomes, self.withdrawn_seeds, match.node.number, new_outcome
        )

    def compute_places(self):
        return compute_elimination_places(self.format, self.matches)


def build_win(match, winner_seed):
    frames = (5, 3) if winner_seed == match.side_a else (3, 5)
    return Outcome.from_frames(match.side_a, match.side_b, *frames)
