"""What is being played, what can start next and on which table."""

from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.rules.brackets.resolution import MatchState
from cueline.rules.brackets.tables import select_concurrent_matches
from cueline.tournaments.bracket_models import OPEN_STATES, TournamentMatch
from cueline.tournaments.bracket_queries import count_open_rows, load_display_rows
from cueline.tournaments.models import Tournament, TournamentStatus
from cueline.tournaments.rows import select_rows

# A scheduled match may be called this long before its time.
CALL_LEAD_TIME = timedelta(minutes=10)
WAITING_ROW_LIMIT = 30
# How far ahead proposals look: every match of a round-robin of 32, or 8 rounds of one of 128.
CANDIDATE_LIMIT = 512

IS_PLAYABLE = and_(TournamentMatch.state == MatchState.READY, TournamentMatch.match_id.is_(None))
IS_UNDER_WAY = and_(
    IS_PLAYABLE,
    or_(
        TournamentMatch.table_number.is_not(None), TournamentMatch.provisional_frames_a.is_not(None)
    ),
)
IS_REPORTED = and_(TournamentMatch.state == MatchState.READY, TournamentMatch.match_id.is_not(None))


@dataclass(frozen=True)
class Table:
    number: int
    match: TournamentMatch | None
    proposed_match: TournamentMatch | None


@dataclass(frozen=True)
class Schedule:
    tournament: Tournament
    tables: list[Table] = field(default_factory=list)
    playing: list[TournamentMatch] = field(default_factory=list)
    reported: list[TournamentMatch] = field(default_factory=list)
    next: list[TournamentMatch] = field(default_factory=list)
    waiting: list[TournamentMatch] = field(default_factory=list)
    """The first `WAITING_ROW_LIMIT` of `waiting_count` rows."""
    waiting_count: int = 0


def load_schedule(tournament: Tournament) -> Schedule:
    if tournament.status is not TournamentStatus.LIVE:
        return Schedule(tournament)
    playing_rows = load_display_rows(tournament, IS_UNDER_WAY)
    reported_rows = load_display_rows(tournament, IS_REPORTED)
    next_rows = list_next_rows(tournament, playing_rows)
    listed_ids = [row.id for row in (*playing_rows, *reported_rows, *next_rows)]
    waiting_rows = load_display_rows(
        tournament,
        TournamentMatch.state.in_(OPEN_STATES),
        TournamentMatch.id.not_in(listed_ids),
        limit=WAITING_ROW_LIMIT,
    )
    return Schedule(
        tournament=tournament,
        tables=build_tables(tournament, playing_rows, next_rows),
        playing=playing_rows,
        reported=reported_rows,
        next=next_rows,
        waiting=waiting_rows,
        waiting_count=count_open_rows(tournament) - len(listed_ids),
    )


def build_tables(
    tournament: Tournament, playing_rows: list[TournamentMatch], next_rows: list[TournamentMatch]
) -> list[Table]:
    """Return every table with its match, or else with the first of `next_rows` that is left."""
    row_by_table = {row.table_number: row for row in playing_rows}
    proposals = iter(next_rows)
    return [
        Table(number, row_by_table.get(number), None)
        if number in row_by_table
        else Table(number, None, next(proposals, None))
        for number in range(1, tournament.table_count + 1)
    ]


def list_next_rows(
    tournament: Tournament,
    playing_rows: list[TournamentMatch],
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[TournamentMatch]:
    """Return, in order of play, due matches that can all start beside `playing_rows`."""
    busy_entry_ids = [entry.id for row in playing_rows for entry in row.entries]
    statement = select_rows(
        tournament,
        IS_PLAYABLE,
        or_(TournamentMatch.scheduled_at.is_(None), build_due_condition()),
        TournamentMatch.entry_a_id.not_in(busy_entry_ids),
        TournamentMatch.entry_b_id.not_in(busy_entry_ids),
        *conditions,
    )
    candidates = db.session.execute(
        statement.with_only_columns(
            TournamentMatch.number, TournamentMatch.entry_a_id, TournamentMatch.entry_b_id
        ).limit(CANDIDATE_LIMIT)
    )
    numbers = select_concurrent_matches(
        {number: (entry_a_id, entry_b_id) for number, entry_a_id, entry_b_id in candidates}
    )
    return load_display_rows(tournament, TournamentMatch.number.in_(numbers[:limit]))


def build_due_condition() -> ColumnElement[bool]:
    return TournamentMatch.scheduled_at <= get_current_time() + CALL_LEAD_TIME
