"""Reads of a bracket. They need no request, so pages and tasks can use them too."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.rules.brackets.layout import get_bracket_size
from cueline.rules.brackets.round_robin import Standing, compute_standings
from cueline.tournaments.access import can_view_bracket
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.display_rows import DisplayRow, load_display_rows
from cueline.tournaments.entrants import Entrant, list_entrants
from cueline.tournaments.models import Tournament
from cueline.tournaments.row_values import load_outcomes
from cueline.tournaments.rows import HAS_ENTRY, IS_OPEN, IS_TOURNAMENT_ROW, select_in_play_order

IS_IN_ROUND = TournamentMatch.round == bindparam("round_number")


@dataclass(frozen=True)
class Bracket:
    tournament: Tournament
    matches: list[DisplayRow]
    slot_count: int = 0
    round_count: int = 0
    idle_entry: Entrant | None = None


@dataclass(frozen=True)
class StandingsRow:
    position: int
    entry: Entrant
    standing: Standing


@dataclass(frozen=True)
class Standings:
    tournament: Tournament
    items: list[StandingsRow]
    round_count: int = 0
    current_round: int = 0


def load_bracket(
    tournament: Tournament,
    viewer: User | None,
    round_number: int | None = None,
    entry_id: UUID | None = None,
) -> Bracket:
    """Return the bracket, or one round or one entrant's matches. Others see a draft as empty."""
    if not can_view_bracket(tournament, viewer):
        return Bracket(tournament, [])
    conditions: list[ColumnElement[bool]] = []
    if round_number is not None:
        conditions.append(IS_IN_ROUND)
    if entry_id is not None:
        conditions.append(HAS_ENTRY)
    rows = load_display_rows(tournament, *conditions, round_number=round_number, entry_id=entry_id)
    entrant_count = tournament.entrant_count
    idle_entry = None
    if tournament.is_round_robin and rows and round_number is not None and entry_id is None:
        idle_entry = _find_idle_entrant(tournament, rows)
    slot_count = entrant_count if tournament.is_round_robin else get_bracket_size(entrant_count)
    return Bracket(tournament, rows, slot_count, count_rounds(tournament), idle_entry)


def load_standings(tournament: Tournament, viewer: User | None) -> Standings:
    """Return the table of a round-robin. It is empty for other formats and for a hidden draft."""
    if not tournament.is_round_robin or not can_view_bracket(tournament, viewer):
        return Standings(tournament, [])
    standings = compute_standings(
        tournament.entrant_count, list(load_outcomes(tournament).values())
    )
    entrants = list_entrants(tournament)
    rows = [
        StandingsRow(position, entrants[standing.seed - 1], standing)
        for position, standing in enumerate(standings, start=1)
    ]
    round_count = count_rounds(tournament)
    open_numbers = list_open_numbers(tournament, limit=1)
    current_round = tournament.layout[open_numbers[0] - 1].round if open_numbers else round_count
    return Standings(tournament, rows, round_count, current_round)


def list_open_numbers(tournament: Tournament, limit: int) -> list[int]:
    """Return the numbers of the first `limit` open rows."""
    parameters = {"tournament_id": tournament.id, "limit": limit}
    return list(db.session.scalars(_select_open_numbers(), parameters))


def count_open_rows(tournament: Tournament) -> int:
    return db.session.scalars(_select_open_row_count(), {"tournament_id": tournament.id}).one()


def count_rounds(tournament: Tournament) -> int:
    """Count the rounds of a round-robin, or of the winners bracket."""
    if tournament.is_round_robin:
        return tournament.layout[-1].round
    return get_bracket_size(tournament.entrant_count).bit_length() - 1


def _find_idle_entrant(tournament: Tournament, round_rows: list[DisplayRow]) -> Entrant | None:
    if tournament.entrant_count % 2 == 0:
        return None
    paired_ids = {entry.id for row in round_rows for entry in row.entries}
    return next(entrant for entrant in list_entrants(tournament) if entrant.id not in paired_ids)


@cache
def _select_open_numbers() -> Select[*tuple[Any, ...]]:
    return select_in_play_order(TournamentMatch.number).where(IS_OPEN).limit(bindparam("limit"))


@cache
def _select_open_row_count() -> Select[int]:
    return select(func.count()).where(IS_TOURNAMENT_ROW, IS_OPEN)
