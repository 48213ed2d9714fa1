"""The matches of a bracket and the links between them, before any result."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

MIN_ENTRANT_COUNT = 2
MAX_ENTRANT_COUNT = 128

# The loser of match index i in winners round 2, 3, ... enters the losers round at index
# i XOR mask, which minimizes rematches. Keyed by bracket size; later rounds use mask 0.
DROP_MASKS: dict[int, tuple[int, ...]] = {
    8: (1,),
    16: (3, 0),
    32: (3, 3, 0),
    64: (7, 7, 2, 0),
    128: (25, 2, 3, 2, 0),
}


class TournamentFormat(StrEnum):
    SINGLE_ELIM = "single_elim"
    DOUBLE_ELIM = "double_elim"
    ROUND_ROBIN = "round_robin"


class BracketSection(StrEnum):
    WINNERS = "winners"
    LOSERS = "losers"
    FINAL = "final"
    ROUND_ROBIN = "rr"


class SourceType(StrEnum):
    SEED = "seed"
    BYE = "bye"
    WINNER = "winner"
    LOSER = "loser"


@dataclass(frozen=True, slots=True)
class Source:
    """Origin of one side. `number` is a match number for WINNER and LOSER, else a seed."""

    type: SourceType
    number: int


@dataclass(frozen=True, slots=True)
class BracketNode:
    """One match. `number` is its 1-based order of play and exceeds that of both sources."""

    number: int
    section: BracketSection
    round: int
    slot: int
    source_a: Source
    source_b: Source

    @property
    def is_bracket_reset(self) -> bool:
        return self.section is BracketSection.FINAL and self.round == 2


Pairing = tuple[Source, Source]


@lru_cache(maxsize=64)
def build_layout(tournament_format: TournamentFormat, entrant_count: int) -> Sequence[BracketNode]:
    """Return every match that `tournament_format` can need, ordered by number."""
    if not MIN_ENTRANT_COUNT <= entrant_count <= MAX_ENTRANT_COUNT:
        raise ValueError(
            f"entrant_count must be in [{MIN_ENTRANT_COUNT}, {MAX_ENTRANT_COUNT}], "
            f"got {entrant_count}"
        )
    match tournament_format:
        case TournamentFormat.SINGLE_ELIM:
            return _build_single_elimination(entrant_count)
        case TournamentFormat.DOUBLE_ELIM:
            return _build_double_elimination(entrant_count)
        case TournamentFormat.ROUND_ROBIN:
            return _build_round_robin(entrant_count)


def get_bracket_size(entrant_count: int) -> int:
    """Return `entrant_count` rounded up to a power of two."""
    return 1 << (entrant_count - 1).bit_length()


def _build_single_elimination(entrant_count: int) -> list[BracketNode]:
    nodes: list[BracketNode] = []
    sources = _build_seed_sources(entrant_count)
    while len(sources) > 1:
        sources, _ = _append_round(nodes, BracketSection.WINNERS, _pair_adjacent(sources))
    return nodes


def _build_double_elimination(entrant_count: int) -> list[BracketNode]:
    nodes: list[BracketNode] = []
    masks = iter(DROP_MASKS.get(get_bracket_size(entrant_count), ()))
    first_round = _pair_adjacent(_build_seed_sources(entrant_count))
    upper, lower = _append_round(nodes, BracketSection.WINNERS, first_round)
    while len(upper) > 1:
        lower, _ = _append_round(nodes, BracketSection.LOSERS, _pair_adjacent(lower))
        upper, dropped = _append_round(nodes, BracketSection.WINNERS, _pair_adjacent(upper))
        mask = next(masks, 0)
        pairings = [(dropped[index ^ mask], source) for index, source in enumerate(lower)]
        lower, _ = _append_round(nodes, BracketSection.LOSERS, pairings)
    winners, losers = _append_round(nodes, BracketSection.FINAL, [(upper[0], lower[0])])
    _append_round(nodes, BracketSection.FINAL, [(losers[0], winners[0])])
    return nodes


def _build_round_robin(entrant_count: int) -> list[BracketNode]:
    """Use the circle method, in which seeds 1 and 2 meet in the last round."""
    nodes: list[BracketNode] = []
    circle_size = entrant_count + entrant_count % 2
    sources = {seed: Source(SourceType.SEED, seed) for seed in range(1, entrant_count + 1)}
    circle = list(range(1, circle_size + 1))
    for _ in range(circle_size - 1):
        seed_pairs = (sorted((circle[i], circle[-1 - i])) for i in range(circle_size // 2))
        pairings = [(sources[a], sources[b]) for a, b in seed_pairs if b <= entrant_count]
        _append_round(nodes, BracketSection.ROUND_ROBIN, pairings)
        circle.insert(1, circle.pop())
    return nodes


def _build_seed_sources(entrant_count: int) -> list[Source]:
    """Return first-round sides from top to bottom: seed s meets seed size + 1 - s."""
    seeds = [1]
    while len(seeds) < entrant_count:
        seed_sum = 2 * len(seeds) + 1
        seeds = [paired_seed for seed in seeds for paired_seed in (seed, seed_sum - seed)]
    return [
        Source(SourceType.SEED if seed <= entrant_count else SourceType.BYE, seed) for seed in seeds
    ]


def _pair_adjacent(sources: list[Source]) -> list[Pairing]:
    return list(zip(sources[::2], sources[1::2], strict=True))


def _append_round(
    nodes: list[BracketNode], section: BracketSection, pairings: list[Pairing]
) -> tuple[list[Source], list[Source]]:
    """Append the next round of `section` to `nodes`; return its winner and loser sources."""
    previous_round = next((node.round for node in reversed(nodes) if node.section is section), 0)
    numbers = range(len(nodes) + 1, len(nodes) + 1 + len(pairings))
    nodes.extend(
        BracketNode(numbers[slot], section, previous_round + 1, slot, source_a, source_b)
        for slot, (source_a, source_b) in enumerate(pairings)
    )
    return (
        [Source(SourceType.WINNER, number) for number in numbers],
        [Source(SourceType.LOSER, number) for number in numbers],
    )
