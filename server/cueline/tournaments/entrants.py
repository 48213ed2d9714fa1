"""Entries as brackets and tables show them."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from cueline.accounts.summaries import PLAYER_SUMMARY, PlayerSummary
from cueline.core.database import build_id_condition, db
from cueline.core.records import RecordBundle
from cueline.tournaments.models import Tournament, TournamentEntry, get_entrant_name

HAS_ENTRY_ID = build_id_condition(TournamentEntry.id, "entry_ids")
IS_TOURNAMENT_ENTRY = TournamentEntry.tournament_id == bindparam("tournament_id")


@dataclass(slots=True)
class Entrant:
    id: UUID
    seed: int
    guest_name: str | None
    is_withdrawn: bool
    user: PlayerSummary | None

    @property
    def display_name(self) -> str:
        return get_entrant_name(self.user, self.guest_name)


def list_entrants(tournament: Tournament) -> list[Entrant]:
    """Return every entrant in the order of seeds."""
    statement = _select_entrants(IS_TOURNAMENT_ENTRY)
    return list(db.session.scalars(statement, {"tournament_id": tournament.id}))


def load_entrants(entry_ids: Collection[UUID]) -> dict[UUID | None, Entrant]:
    entrants = db.session.scalars(_select_entrants(HAS_ENTRY_ID), {"entry_ids": list(entry_ids)})
    return {entrant.id: entrant for entrant in entrants}


@cache
def _select_entrants(condition: ColumnElement[bool]) -> Select[Entrant]:
    return (
        select(RecordBundle(Entrant, TournamentEntry, user=PLAYER_SUMMARY))
        .outerjoin(TournamentEntry.user)
        .where(condition)
        .order_by(TournamentEntry.seed)
    )
