"""Who plays in each match, given the outcomes so far."""

from collections.abc import Iterable, Mapping, Sequence, Set
from dataclasses import dataclass
from enum import Enum, StrEnum, auto

from cueline.rules.brackets.layout import BracketNode, Source, SourceType


class Vacancy(Enum):
    UNDECIDED = auto()
    BYE = auto()


Side = int | Vacancy


class MatchState(StrEnum):
    WAITING = "waiting"
    READY = "ready"
    PLAYED = "played"
    WALKOVER = "walkover"
    BYE = "bye"
    SKIPPED = "skipped"
    """A bracket reset that the first final has not made necessary."""


@dataclass(frozen=True, slots=True)
class Outcome:
    """The result between two seeds. It applies only while the match has exactly those sides.

    `frames` is None for a walkover, and `winner_seed` is None if both players were absent.
    """

    seed_a: int
    seed_b: int
    winner_seed: int | None
    frames: tuple[int, int] | None = None

    @classmethod
    def from_frames(cls, seed_a: int, seed_b: int, frames_a: int, frames_b: int) -> "Outcome":
        return cls(seed_a, seed_b, seed_a if frames_a > frames_b else seed_b, (frames_a, frames_b))


@dataclass(frozen=True, slots=True)
class ResolvedMatch:
    node: BracketNode
    side_a: Side
    side_b: Side
    state: MatchState
    outcome: Outcome | None = None

    @property
    def seeds(self) -> list[int]:
        return [side for side in (self.side_a, self.side_b) if isinstance(side, int)]

    @property
    def winner(self) -> Side:
        if self.outcome is not None:
            return self.outcome.winner_seed or Vacancy.BYE
        if self.state is MatchState.BYE:
            return self.side_b if self.side_a is Vacancy.BYE else self.side_a
        return Vacancy.UNDECIDED

    @property
    def loser(self) -> Side:
        if self.outcome is None:
            return Vacancy.BYE if self.state is MatchState.BYE else Vacancy.UNDECIDED
        if self.outcome.winner_seed is None:
            return Vacancy.BYE
        return self.side_b if self.outcome.winner_seed == self.side_a else self.side_a


def resolve_bracket(
    nodes: Iterable[BracketNode], outcomes: Mapping[int, Outcome | None], withdrawn_seeds: Set[int]
) -> list[ResolvedMatch]:
    """Resolve `nodes`, which are ordered by number and include every node that they refer to.

    `outcomes` is keyed by match number; an outcome recorded for other sides is ignored. An open
    match of a withdrawn seed becomes a walkover. The caller stores that walkover like any other
    outcome, so that the opponent's own later withdrawal cannot change it.
    """
    matches: dict[int, ResolvedMatch] = {}
    for node in nodes:
        if node.is_bracket_reset and not _is_reset_required(matches[node.source_a.number]):
            match = ResolvedMatch(node, Vacancy.UNDECIDED, Vacancy.UNDECIDED, MatchState.SKIPPED)
        else:
            side_a = _resolve_side(node.source_a, matches)
            side_b = _resolve_side(node.source_b, matches)
            match = _resolve_match(node, side_a, side_b, outcomes.get(node.number), withdrawn_seeds)
        matches[node.number] = match
    return list(matches.values())


def find_dependent_numbers(
    nodes: Sequence[BracketNode],
    outcomes: Mapping[int, Outcome | None],
    withdrawn_seeds: Set[int],
    number: int,
    new_outcome: Outcome | None,
) -> list[int]:
    """Return the matches whose sides change if match `number` gets `new_outcome`."""
    new_outcomes = {**outcomes, number: new_outcome}
    return [
        before.node.number
        for before, after in zip(
            resolve_bracket(nodes, outcomes, withdrawn_seeds),
            resolve_bracket(nodes, new_outcomes, withdrawn_seeds),
            strict=True,
        )
        if (before.side_a, before.side_b) != (after.side_a, after.side_b)
    ]


def _is_reset_required(first_final: ResolvedMatch) -> bool:
    return first_final.outcome is not None and first_final.winner == first_final.side_b


def _resolve_side(source: Source, matches: Mapping[int, ResolvedMatch]) -> Side:
    match source.type:
        case SourceType.SEED:
            return source.number
        case SourceType.BYE:
            return Vacancy.BYE
        case SourceType.WINNER:
            return matches[source.number].winner
        case SourceType.LOSER:
            return matches[source.number].loser


def _resolve_match(
    node: BracketNode,
    side_a: Side,
    side_b: Side,
    outcome: Outcome | None,
    withdrawn_seeds: Set[int],
) -> ResolvedMatch:
    if isinstance(side_a, Vacancy) or isinstance(side_b, Vacancy):
        state = MatchState.BYE if Vacancy.BYE in (side_a, side_b) else MatchState.WAITING
        return ResolvedMatch(node, side_a, side_b, state)
    if outcome is None or (outcome.seed_a, outcome.seed_b) != (side_a, side_b):
        present_seeds = [seed for seed in (side_a, side_b) if seed not in withdrawn_seeds]
        if len(present_seeds) == 2:
            return ResolvedMatch(node, side_a, side_b, MatchState.READY)
        outcome = Outcome(side_a, side_b, winner_seed=next(iter(present_seeds), None))
    state = MatchState.WALKOVER if outcome.frames is None else MatchState.PLAYED
    return ResolvedMatch(node, side_a, side_b, state, outcome)
