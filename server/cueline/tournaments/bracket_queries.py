"""Reads of a bracket. They need no request, so pages and tasks can use them too."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from cueline.accounts.models import User
from cueline.core.database import db
from cueline.matches.models import Match
from cueline.rules.brackets.layout import get_bracket_size
from cueline.rules.brackets.resolution import MatchState
from cueline.rules.brackets.round_robin import Standing, compute_standings
from cueline.tournaments.access import can_view_bracket
from cueline.tournaments.bracket_models import OPEN_STATES, TournamentMatch
from cueline.tournaments.models import Tournament, TournamentEntry
from cueline.tournaments.rows import build_entry_condition, load_outcomes, select_rows

MATCH_STATUS_OPTION = joinedload(TournamentMatch.match).load_only(Match.status)


@dataclass(frozen=True)
class Bracket:
    tournament: Tournament
    matches: list[TournamentMatch]
    slot_count: int = 0
    round_count: int = 0
    idle_entry: TournamentEntry | None = None


@dataclass(frozen=True)
class StandingsRow:
    position: int
    entry: TournamentEntry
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
    conditions = []
    if round_number is not None:
        conditions.append(TournamentMatch.round == round_number)
    if entry_id is not None:
        conditions.append(build_entry_condition(entry_id))
    rows = load_display_rows(tournament, *conditions)
    entrant_count = tournament.entrant_count
    idle_entry = None
    if tournament.is_round_robin and rows and round_number is not None and entry_id is None:
        paired_entries = {entry for row in rows for entry in row.entries}
        idle_entry = next(iter(set(tournament.entries) - paired_entries), None)
    slot_count = entrant_count if tournament.is_round_robin else get_bracket_size(entrant_count)
    return Bracket(tournament, rows, slot_count, count_rounds(tournament), idle_entry)


def load_standings(tournament: Tournament, viewer: User | None) -> Standings:
    """Return the table of a round-robin. It is empty for other formats and for a hidden draft."""
    if not tournament.is_round_robin or not can_view_bracket(tournament, viewer):
        return Standings(tournament, [])
    standings = compute_standings(
        tournament.entrant_count, list(load_outcomes(tournament).values())
    )
    rows = [
        StandingsRow(position, tournament.entries[standing.seed - 1], standing)
        for position, standing in enumerate(standings, start=1)
    ]
    first_open_round = db.session.scalar(
        select_rows(tournament, TournamentMatch.state.in_(OPEN_STATES))
        .with_only_columns(TournamentMatch.round)
        .limit(1)
    )
    round_count = count_rounds(tournament)
    return Standings(tournament, rows, round_count, first_open_round or round_count)


def load_display_rows(
    tournament: Tournament, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[TournamentMatch]:
    """Load visible rows so that serializing them needs no further query."""
    statement = select_rows(tournament, TournamentMatch.state != MatchState.SKIPPED, *conditions)
    rows = list(db.session.scalars(statement.options(MATCH_STATUS_OPTION).limit(limit)))
    entries: dict[UUID | None, TournamentEntry] = {entry.id: entry for entry in tournament.entries}
    # Lazy loading finds the same objects in the session, but at several times the cost.
    for row in rows:
        set_committed_value(row, "tournament", tournament)
        set_committed_value(row, "entry_a", entries.get(row.entry_a_id))
        set_committed_value(row, "entry_b", entries.get(row.entry_b_id))
    return rows


def count_open_rows(tournament: Tournament) -> int:
    statement = select_rows(tournament, TournamentMatch.state.in_(OPEN_STATES))
    return db.session.scalars(statement.with_only_columns(func.count()).order_by(None)).one()


def count_rounds(tournament: Tournament) -> int:
    """Count the rounds of a round-robin, or of the winners bracket."""
    if tournament.is_round_robin:
        return tournament.layout[-1].round
    return get_bracket_size(tournament.entrant_count).bit_length() - 1
