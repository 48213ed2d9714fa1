"""Splits an elimination bracket into panels that each fit on a TV."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from cueline.public_pages.content import BracketPanel, MatchList, split_evenly
from cueline.public_pages.labels import Labels
from cueline.public_pages.match_cards import build_match_card
from cueline.rules.brackets.layout import BracketSection, TournamentFormat
from cueline.tournaments.bracket_queries import Bracket

MAX_ROW_COUNT = 8
MAX_COLUMN_COUNT = 6
# A subtree with `MAX_ROW_COUNT` first-round matches spans this many rounds.
SUBTREE_ROUND_COUNT = 4
MAX_UNSKIPPED_PANEL_COUNT = 3

CLOSING_ROUND_KEYS = ("final", "semi_finals", "quarter_finals")
GRAND_FINAL_KEYS = ("grand_final", "bracket_reset")


def build_bracket_panels(bracket: Bracket, labels: Labels) -> list[BracketPanel]:
    upper_rounds = [
        *build_rounds(bracket, BracketSection.WINNERS, labels),
        *build_rounds(bracket, BracketSection.FINAL, labels),
    ]
    lower_rounds = build_rounds(bracket, BracketSection.LOSERS, labels)
    panels = [
        *build_panels(labels["winners" if lower_rounds else "bracket"], upper_rounds, labels),
        *build_panels(labels["losers"], lower_rounds, labels),
    ]
    if len(panels) <= MAX_UNSKIPPED_PANEL_COUNT or not any(map(has_ready_match, panels)):
        return panels
    return [replace(panel, is_idle=not has_ready_match(panel)) for panel in panels]


def build_rounds(bracket: Bracket, section: BracketSection, labels: Labels) -> list[MatchList]:
    cards_by_round = defaultdict(list)
    for row in bracket.matches:
        if row.bracket is section:
            cards_by_round[row.round].append(build_match_card(row, labels))
    return [
        MatchList(
            labels.render(
                get_round_key(bracket.tournament.format, section, number, len(cards_by_round)),
                number=number,
            ),
            cards,
        )
        for number, cards in cards_by_round.items()
    ]


def get_round_key(
    tournament_format: TournamentFormat, section: BracketSection, number: int, round_count: int
) -> str:
    later_round_count = round_count - number
    if section is BracketSection.FINAL:
        return GRAND_FINAL_KEYS[number - 1]
    if tournament_format is TournamentFormat.DOUBLE_ELIM:
        return "round" if later_round_count else f"{section}_final"
    is_closing_round = later_round_count < len(CLOSING_ROUND_KEYS)
    return CLOSING_ROUND_KEYS[later_round_count] if is_closing_round else "round"


def build_panels(title: str, rounds: Sequence[MatchList], labels: Labels) -> list[BracketPanel]:
    parts = split_rounds(rounds)
    if len(parts) == 1:
        return [BracketPanel(title, parts[0])]
    return [
        BracketPanel(labels.render("part", title=title, number=number, count=len(parts)), part)
        for number, part in enumerate(parts, start=1)
    ]


def split_rounds(rounds: Sequence[MatchList]) -> list[Sequence[MatchList]]:
    """Cut the earliest rounds into subtrees until the remaining rounds fit in one panel."""
    if not rounds:
        return []
    if len(rounds[0].matches) <= MAX_ROW_COUNT and len(rounds) <= MAX_COLUMN_COUNT:
        return [rounds]
    subtree_count = max(1, len(rounds[0].matches) // MAX_ROW_COUNT)
    parts_by_round = [
        [
            MatchList(early_round.title, part)
            for part in split_evenly(early_round.matches, len(early_round.matches) // subtree_count)
        ]
        for early_round in rounds[:SUBTREE_ROUND_COUNT]
    ]
    return [*zip(*parts_by_round, strict=True), *split_rounds(rounds[SUBTREE_ROUND_COUNT:])]


def has_ready_match(panel: BracketPanel) -> bool:
    return any(
        match.state in ("playing", "open") for column in panel.rounds for match in column.matches
    )
