"""Everything that a public page can show. Templates receive these values and never a model."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, TypeVar

from cueline.public_pages.labels import Labels
from cueline.rules.game_types import GameType

# How much of each list fits on a TV at once.
MAX_STANDINGS_ROW_COUNT = 12
MAX_LISTED_MATCH_COUNT = 7

Item = TypeVar("Item")

CardState = Literal["playing", "open", "waiting", "finished", "bye"]
SideState = Literal["undecided", "winner", "loser", "placeholder"]


@dataclass(frozen=True)
class Side:
    name: str
    state: SideState
    score: str = ""
    seed: int | None = None


@dataclass(frozen=True)
class MatchCard:
    caption: str
    state: CardState
    sides: tuple[Side, Side]


@dataclass(frozen=True)
class MatchList:
    title: str
    matches: Sequence[MatchCard]


@dataclass(frozen=True)
class BracketPanel:
    title: str
    rounds: Sequence[MatchList]
    is_idle: bool = False
    """Whether a TV skips the panel when it rotates."""


@dataclass(frozen=True)
class Column:
    title: str
    abbreviation: str


@dataclass(frozen=True)
class StandingsRow:
    position: int
    name: str
    cells: Sequence[int | str] = ()
    zone: Literal["promotion", "relegation"] | None = None


@dataclass(frozen=True)
class StandingsPanel:
    title: str
    columns: Sequence[Column]
    rows: Sequence[StandingsRow]


@dataclass(frozen=True)
class PageContent:
    title: str
    details: Sequence[str]
    status: str
    is_live: bool
    game_type: GameType
    app_link: str
    bracket_panels: Sequence[BracketPanel] = ()
    standings_panels: Sequence[StandingsPanel] = ()
    match_lists: Sequence[MatchList] = ()
    podium: Sequence[StandingsRow] = ()


def split_evenly(items: Sequence[Item], max_size: int) -> list[Sequence[Item]]:
    """Split `items` into the fewest parts of at most `max_size`, as equal in size as possible."""
    part_count = math.ceil(len(items) / max_size)
    return [
        items[len(items) * index // part_count : len(items) * (index + 1) // part_count]
        for index in range(part_count)
    ]


def build_match_lists(title: str, matches: Sequence[MatchCard]) -> list[MatchList]:
    return [MatchList(title, part) for part in split_evenly(matches, MAX_LISTED_MATCH_COUNT)]


def build_standings_panels(
    title: str, column_keys: Sequence[str], rows: Sequence[StandingsRow], labels: Labels
) -> list[StandingsPanel]:
    columns = [Column(labels[key], labels[f"{key}_short"]) for key in column_keys]
    parts = split_evenly(rows, MAX_STANDINGS_ROW_COUNT)
    return [
        StandingsPanel(
            title if len(parts) == 1 else f"{title} · {part[0].position}–{part[-1].position}",
            columns,
            part,
        )
        for part in parts
    ]
