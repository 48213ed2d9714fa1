"""Conditions on the rows of a bracket, and their loading as ORM objects."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    or_,
    select,
)
from sqlalchemy.orm import joinedload

from cueline.core.database import db
from cueline.tournaments.bracket_models import DECIDED_STATES, OPEN_STATES, TournamentMatch
from cueline.tournaments.models import Tournament


def build_entry_condition(entry_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(TournamentMatch.entry_a_id == entry_id, TournamentMatch.entry_b_id == entry_id)


IS_TOURNAMENT_ROW = TournamentMatch.tournament_id == bindparam("tournament_id")
HAS_NUMBER = TournamentMatch.number == any_(bindparam("numbers", type_=ARRAY(Integer)))
HAS_ENTRY = build_entry_condition(bindparam("entry_id", type_=Uuid))
IS_OPEN = TournamentMatch.state.in_(OPEN_STATES)
IS_DECIDED = TournamentMatch.state.in_(DECIDED_STATES)


def select_rows(
    tournament: Tournament, *conditions: ColumnElement[bool]
) -> Select[TournamentMatch]:
    return (
        select(TournamentMatch)
        .where(TournamentMatch.tournament_id == tournament.id, *conditions)
        .order_by(TournamentMatch.number)
    )


def select_in_play_order(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the rows of the bound `tournament_id`."""
    return select(*columns).where(IS_TOURNAMENT_ROW).order_by(TournamentMatch.number)


def load_rows(tournament: Tournament, *conditions: ColumnElement[bool]) -> list[TournamentMatch]:
    return list(db.session.scalars(select_rows(tournament, *conditions)))


def load_rows_with_entries(
    tournament: Tournament, *conditions: ColumnElement[bool]
) -> list[TournamentMatch]:
    options = joinedload(TournamentMatch.entry_a), joinedload(TournamentMatch.entry_b)
    return list(db.session.scalars(select_rows(tournament, *conditions).options(*options)))


def load_rows_by_number(tournament: Tournament, numbers: Collection[int]) -> list[TournamentMatch]:
    parameters = {"tournament_id": tournament.id, "numbers": list(numbers)}
    return list(db.session.scalars(_select_rows_by_number(), parameters))


def get_seeds(row: TournamentMatch) -> tuple[int, int]:
    """Return the seeds of a row that has two entrants."""
    entry_a, entry_b = row.entries
    return entry_a.seed, entry_b.seed


@cache
def _select_rows_by_number() -> Select[*tuple[Any, ...]]:
    return select_in_play_order(TournamentMatch).where(HAS_NUMBER)
