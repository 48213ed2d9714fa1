"""Translation between stored bracket rows and the pure engine."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import Mapped

from cueline.core.database import db
from cueline.rules.brackets.resolution import Outcome, ResolvedMatch, Side, Vacancy
from cueline.tournaments.bracket_models import DECIDED_STATES, TournamentMatch
from cueline.tournaments.models import Tournament


def select_rows(
    tournament: Tournament, *conditions: ColumnElement[bool]
) -> Select[TournamentMatch]:
    return (
        select(TournamentMatch)
        .where(TournamentMatch.tournament_id == tournament.id, *conditions)
        .order_by(TournamentMatch.number)
    )


def load_rows(tournament: Tournament, *conditions: ColumnElement[bool]) -> list[TournamentMatch]:
    return list(db.session.scalars(select_rows(tournament, *conditions)))


def build_entry_condition(entry_id: UUID | Mapped[UUID]) -> ColumnElement[bool]:
    return or_(TournamentMatch.entry_a_id == entry_id, TournamentMatch.entry_b_id == entry_id)


def get_withdrawn_seeds(tournament: Tournament) -> set[int]:
    return {entry.seed for entry in tournament.entries if entry.is_withdrawn}


def get_seeds(row: TournamentMatch) -> tuple[int, int]:
    """Return the seeds of a row that has two entrants."""
    entry_a, entry_b = row.entries
    return entry_a.seed, entry_b.seed


def load_outcomes(tournament: Tournament, *conditions: ColumnElement[bool]) -> dict[int, Outcome]:
    """Return the stored outcomes by match number, without loading the rows as objects."""
    seeds: dict[UUID | None, int] = {entry.id: entry.seed for entry in tournament.entries}
    records = db.session.execute(
        select_rows(
            tournament, TournamentMatch.state.in_(DECIDED_STATES), *conditions
        ).with_only_columns(
            TournamentMatch.number,
            TournamentMatch.entry_a_id,
            TournamentMatch.entry_b_id,
            TournamentMatch.winner_entry_id,
            TournamentMatch.frames_a,
            TournamentMatch.frames_b,
        )
    )
    return {
        number: Outcome(
            seeds[entry_a_id],
            seeds[entry_b_id],
            seeds.get(winner_entry_id),
            None if frames_a is None or frames_b is None else (frames_a, frames_b),
        )
        for number, entry_a_id, entry_b_id, winner_entry_id, frames_a, frames_b in records
    }


def build_row_values(
    tournament: Tournament, matches: Iterable[ResolvedMatch]
) -> Sequence[Mapping[str, Any]]:
    """Return for each of `matches` the values of the columns that the engine decides."""
    entry_ids: dict[Side, UUID] = {entry.seed: entry.id for entry in tournament.entries}

    def build_values(match: ResolvedMatch) -> dict[str, Any]:
        frames_a, frames_b = (match.outcome and match.outcome.frames) or (None, None)
        return {
            "state": match.state,
            "entry_a_id": entry_ids.get(match.side_a),
            "entry_b_id": entry_ids.get(match.side_b),
            "is_bye_a": match.side_a is Vacancy.BYE,
            "is_bye_b": match.side_b is Vacancy.BYE,
            "winner_entry_id": entry_ids.get(match.winner),
            "frames_a": frames_a,
            "frames_b": frames_b,
        }

    return [build_values(match) for match in matches]
