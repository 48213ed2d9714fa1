"""Translation between stored rows, which name entries, and the pure engine, which names seeds."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cueline.core.database import db
from cueline.rules.brackets.resolution import MatchState, Outcome, ResolvedMatch, Side, Vacancy
from cueline.tournaments.bracket_models import DECIDED_STATES, TournamentMatch
from cueline.tournaments.entrants import IS_TOURNAMENT_ENTRY
from cueline.tournaments.models import Tournament, TournamentEntry
from cueline.tournaments.rows import IS_DECIDED, select_in_play_order


class RowValues(NamedTuple):
    """The columns of a `TournamentMatch` that the engine decides."""

    state: MatchState
    entry_a_id: UUID | None
    entry_b_id: UUID | None
    is_bye_a: bool
    is_bye_b: bool
    winner_entry_id: UUID | None
    frames_a: int | None
    frames_b: int | None


@dataclass(frozen=True)
class Seeding:
    seed_by_entry_id: Mapping[UUID | None, int]
    entry_id_by_seed: Mapping[Side, UUID]
    withdrawn_seeds: set[int]


def load_seeding(tournament: Tournament) -> Seeding:
    entries = db.session.execute(_select_seeds(), {"tournament_id": tournament.id}).all()
    return Seeding(
        seed_by_entry_id={entry_id: seed for entry_id, seed, _ in entries},
        entry_id_by_seed={seed: entry_id for entry_id, seed, _ in entries},
        withdrawn_seeds={seed for _, seed, is_withdrawn in entries if is_withdrawn},
    )


def load_row_values(
    tournament: Tournament, *conditions: ColumnElement[bool], **parameters: object
) -> dict[int, RowValues]:
    """Return the values by row number.

    `conditions` bind `parameters`. They are cache keys, so pass only module constants.
    """
    records = db.session.execute(
        _select_row_values(*conditions), {"tournament_id": tournament.id, **parameters}
    )
    return {number: RowValues(*values) for number, *values in records.all()}


def load_outcomes(tournament: Tournament) -> dict[int, Outcome]:
    return build_outcomes(load_row_values(tournament, IS_DECIDED), load_seeding(tournament))


def build_outcomes(
    values_by_number: Mapping[int, RowValues], seeding: Seeding
) -> dict[int, Outcome]:
    """Return the outcomes of the decided rows by row number."""
    seeds = seeding.seed_by_entry_id
    return {
        number: Outcome(
            seeds[row.entry_a_id],
            seeds[row.entry_b_id],
            seeds.get(row.winner_entry_id),
            None if row.frames_a is None or row.frames_b is None else (row.frames_a, row.frames_b),
        )
        for number, row in values_by_number.items()
        if row.state in DECIDED_STATES
    }


def build_row_values(match: ResolvedMatch, seeding: Seeding) -> RowValues:
    entry_ids = seeding.entry_id_by_seed
    frames_a, frames_b = (match.outcome and match.outcome.frames) or (None, None)
    return RowValues(
        state=match.state,
        entry_a_id=entry_ids.get(match.side_a),
        entry_b_id=entry_ids.get(match.side_b),
        is_bye_a=match.side_a is Vacancy.BYE,
        is_bye_b=match.side_b is Vacancy.BYE,
        winner_entry_id=entry_ids.get(match.winner),
        frames_a=frames_a,
        frames_b=frames_b,
    )


@cache
def _select_seeds() -> Select[UUID, int, bool]:
    columns = (TournamentEntry.id, TournamentEntry.seed, TournamentEntry.is_withdrawn)
    return select(*columns).where(IS_TOURNAMENT_ENTRY)


@cache
def _select_row_values(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    columns = [getattr(TournamentMatch, name) for name in RowValues._fields]
    return select_in_play_order(TournamentMatch.number, *columns).where(*conditions)
