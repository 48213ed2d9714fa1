"""What is being played, what can start next and on which table."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, not_, or_

from cueline.core.clock import get_current_time
from cueline.core.database import build_id_condition, db
from cueline.rules.brackets.resolution import MatchState
from cueline.rules.brackets.tables import select_concurrent_matches
from cueline.tournaments.bracket_models import TournamentMatch
from cueline.tournaments.bracket_queries import count_open_rows, list_open_numbers
from cueline.tournaments.display_rows import DisplayRow, load_numbered_rows
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.rows import select_in_play_order

# A scheduled match may be called this long before its time.
CALL_LEAD_TIME = timedelta(minutes=10)
WAITING_ROW_LIMIT = 30
# How far ahead proposals look: every match of a round-robin of 32, or 8 rounds of one of 128.
CANDIDATE_LIMIT = 512

IS_READY = TournamentMatch.state == MatchState.READY
HAS_MATCH = TournamentMatch.match_id.is_not(None)
HAS_TABLE_OR_SCORE = or_(
    TournamentMatch.table_number.is_not(None), TournamentMatch.provisional_frames_a.is_not(None)
)
IS_PLAYABLE = and_(IS_READY, ~HAS_MATCH)
IS_STARTED = and_(IS_READY, or_(HAS_TABLE_OR_SCORE, HAS_MATCH))
SIDE_COLUMNS = (TournamentMatch.number, TournamentMatch.entry_a_id, TournamentMatch.entry_b_id)


class StartedRow(NamedTuple):
    """A row that is under way, or reported and not yet confirmed."""

    number: int
    entry_a_id: UUID
    entry_b_id: UUID
    table_number: int | None
    is_reported: bool


@dataclass(frozen=True)
class Table:
    number: int
    match: DisplayRow | None
    proposed_match: DisplayRow | None


@dataclass(frozen=True)
class Schedule:
    tournament: Tournament
    tables: list[Table] = field(default_factory=list)
    playing: list[DisplayRow] = field(default_factory=list)
    reported: list[DisplayRow] = field(default_factory=list)
    next: list[DisplayRow] = field(default_factory=list)
    waiting: list[DisplayRow] = field(default_factory=list)
    """The first `WAITING_ROW_LIMIT` of `waiting_count` rows."""
    waiting_count: int = 0


def load_schedule(tournament: Tournament) -> Schedule:
    if tournament.status is not TournamentStatus.LIVE:
        return Schedule(tournament)
    started_rows = list_started_rows(tournament)
    next_numbers = list_next_numbers(tournament, started_rows)
    listed_numbers = {*(row.number for row in started_rows), *next_numbers}
    open_numbers = list_open_numbers(tournament, len(listed_numbers) + WAITING_ROW_LIMIT)
    unlisted_numbers = [number for number in open_numbers if number not in listed_numbers]
    waiting_numbers = unlisted_numbers[:WAITING_ROW_LIMIT]
    rows = load_numbered_rows(tournament, [*listed_numbers, *waiting_numbers])
    row_by_number = {row.number: row for row in rows}
    playing_rows = [row_by_number[row.number] for row in started_rows if not row.is_reported]
    row_by_table = {row.table_number: row for row in playing_rows}
    proposed_row_by_table = {
        table_number: row_by_number[number]
        for table_number, number in propose_tables(tournament, started_rows, next_numbers).items()
    }
    return Schedule(
        tournament=tournament,
        tables=[
            Table(number, row_by_table.get(number), proposed_row_by_table.get(number))
            for number in range(1, tournament.table_count + 1)
        ],
        playing=playing_rows,
        reported=[row_by_number[row.number] for row in started_rows if row.is_reported],
        next=[row_by_number[number] for number in next_numbers],
        waiting=[row_by_number[number] for number in waiting_numbers],
        waiting_count=count_open_rows(tournament) - len(listed_numbers),
    )


def list_started_rows(tournament: Tournament) -> list[StartedRow]:
    records = db.session.execute(_select_started_rows(), {"tournament_id": tournament.id})
    return list(map(StartedRow._make, records))


def list_next_numbers(
    tournament: Tournament, started_rows: Iterable[StartedRow], excluded_number: int | None = None
) -> list[int]:
    """Return, in order of play, due matches that can all start beside those under way."""
    busy_entry_ids = [
        entry_id
        for row in started_rows
        if not row.is_reported
        for entry_id in (row.entry_a_id, row.entry_b_id)
    ]
    parameters = {
        "tournament_id": tournament.id,
        "due_time": get_due_time(),
        "entry_ids": busy_entry_ids,
        "excluded_number": excluded_number,
    }
    candidates = db.session.execute(_select_candidates(), parameters).all()
    return select_concurrent_matches(
        {number: (entry_a_id, entry_b_id) for number, entry_a_id, entry_b_id in candidates}
    )


def propose_tables(
    tournament: Tournament, started_rows: Iterable[StartedRow], next_numbers: Iterable[int]
) -> dict[int, int]:
    """Map the number of each free table to the first of `next_numbers` that is left."""
    busy_tables = {row.table_number for row in started_rows if not row.is_reported}
    free_tables = [
        table for table in range(1, tournament.table_count + 1) if table not in busy_tables
    ]
    return dict(zip(free_tables, next_numbers, strict=False))


def get_due_time() -> datetime:
    """Return the latest `scheduled_at` of a match that may be called now."""
    return get_current_time() + CALL_LEAD_TIME


@cache
def _select_started_rows() -> Select[*tuple[Any, ...]]:
    return select_in_play_order(*SIDE_COLUMNS, TournamentMatch.table_number, HAS_MATCH).where(
        IS_STARTED
    )


@cache
def _select_candidates() -> Select[*tuple[Any, ...]]:
    scheduled_at = TournamentMatch.scheduled_at
    return (
        select_in_play_order(*SIDE_COLUMNS)
        .where(
            IS_PLAYABLE,
            or_(scheduled_at.is_(None), scheduled_at <= bindparam("due_time")),
            not_(
                or_(
                    build_id_condition(TournamentMatch.entry_a_id, "entry_ids"),
                    build_id_condition(TournamentMatch.entry_b_id, "entry_ids"),
                )
            ),
            TournamentMatch.number.is_distinct_from(bindparam("excluded_number")),
        )
        .limit(CANDIDATE_LIMIT)
    )
