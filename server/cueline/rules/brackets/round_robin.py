"""The order of a round-robin table."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby

from cueline.rules.brackets.resolution import Outcome


class TieBreak(StrEnum):
    HEAD_TO_HEAD = "head_to_head"
    FRAME_DIFFERENCE = "frame_difference"
    SEED = "seed"


@dataclass(slots=True)
class Standing:
    """`tie_break` is the criterion that separated this seed from the others on equal wins."""

    seed: int
    wins: int = 0
    losses: int = 0
    frames_won: int = 0
    frames_lost: int = 0
    tie_break: TieBreak | None = None

    @property
    def frame_difference(self) -> int:
        return self.frames_won - self.frames_lost


def compute_standings(entrant_count: int, outcomes: Sequence[Outcome]) -> list[Standing]:
    """Order by wins, wins among the tied (reapplied to smaller ties), frame difference, seed.

    A walkover is a win and a loss without frames; a double absence is a loss for both.
    """
    standings = {seed: Standing(seed) for seed in range(1, entrant_count + 1)}
    defeated_seeds: dict[int, set[int]] = {seed: set() for seed in standings}
    for outcome in outcomes:
        frames_a, frames_b = outcome.frames or (0, 0)
        for seed, opponent_seed, frames_won, frames_lost in (
            (outcome.seed_a, outcome.seed_b, frames_a, frames_b),
            (outcome.seed_b, outcome.seed_a, frames_b, frames_a),
        ):
            standing = standings[seed]
            standing.frames_won += frames_won
            standing.frames_lost += frames_lost
            if seed == outcome.winner_seed:
                standing.wins += 1
                defeated_seeds[seed].add(opponent_seed)
            else:
                standing.losses += 1

    wins = {seed: standing.wins for seed, standing in standings.items()}
    return [
        standing
        for group in _group_by_score(list(standings.values()), wins)
        for standing in _order_tied_group(group, defeated_seeds)
    ]


def _order_tied_group(
    group: list[Standing], defeated_seeds: Mapping[int, set[int]]
) -> Iterator[Standing]:
    if len(group) == 1:
        yield group[0]
        return
    tied_seeds = {standing.seed for standing in group}
    mutual_wins = {seed: len(defeated_seeds[seed] & tied_seeds) for seed in tied_seeds}
    subgroups = _group_by_score(group, mutual_wins)
    if len(subgroups) == 1:
        yield from _order_by_frame_difference(group)
        return
    for standing in group:
        standing.tie_break = TieBreak.HEAD_TO_HEAD
    for subgroup in subgroups:
        yield from _order_tied_group(subgroup, defeated_seeds)


def _order_by_frame_difference(group: list[Standing]) -> list[Standing]:
    difference_counts = Counter(standing.frame_difference for standing in group)
    for standing in group:
        is_unique = difference_counts[standing.frame_difference] == 1
        standing.tie_break = TieBreak.FRAME_DIFFERENCE if is_unique else TieBreak.SEED
    return sorted(group, key=lambda standing: (-standing.frame_difference, standing.seed))


def _group_by_score(standings: list[Standing], scores: Mapping[int, int]) -> list[list[Standing]]:
    """Split `standings` into groups of equal score, highest first. `scores` is keyed by seed."""
    ordered = sorted(standings, key=lambda standing: -scores[standing.seed])
    return [list(group) for _, group in groupby(ordered, lambda standing: scores[standing.seed])]
