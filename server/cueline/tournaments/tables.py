"""Tables, match times and running scores. The caller holds the tournament's lock."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from cueline.accounts.models import User
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.tournaments import errors, notifications
from cueline.tournaments.access import require_playable, require_status
from cueline.tournaments.bracket_models import OPEN_STATES, TournamentMatch
from cueline.tournaments.changes import (
    publish_bracket_update,
    publish_row_changes,
    publish_tournament_change,
)
from cueline.tournaments.models import ACTIVE_STATUSES, Tournament, TournamentStatus
from cueline.tournaments.rows import load_rows, load_rows_with_entries
from cueline.tournaments.schedule import list_next_numbers, list_started_rows, propose_tables


def configure_tables(
    transaction: Transaction, tournament: Tournament, table_count: int, auto_assign_tables: bool
) -> None:
    require_status(tournament, *ACTIVE_STATUSES)
    displaced_rows = load_rows(tournament, TournamentMatch.table_number > table_count)
    if displaced_rows:
        raise RefusalError(errors.TABLE_IN_USE, table_number=displaced_rows[0].table_number)
    tournament.table_count = table_count
    tournament.auto_assign_tables = auto_assign_tables
    fill_tables_and_publish(transaction, tournament, [])
    publish_tournament_change(transaction, tournament)


def assign_table(transaction: Transaction, row: TournamentMatch, table_number: int) -> None:
    """Put `row` on a free table, or move it there."""
    tournament = row.tournament
    require_playable(row)
    if table_number > tournament.table_count:
        raise RefusalError(errors.UNKNOWN_TABLE, table_number=table_number)
    if row.table_number == table_number:
        return
    for other_row in load_rows_with_entries(
        tournament, TournamentMatch.table_number.is_not(None), TournamentMatch.id != row.id
    ):
        if other_row.table_number == table_number:
            raise RefusalError(errors.TABLE_IN_USE, table_number=table_number)
        if set(other_row.entries) & set(row.entries):
            raise RefusalError(errors.PLAYER_ON_TABLE, table_number=other_row.table_number)
    _call_to_table(transaction, row, table_number)
    fill_tables_and_publish(transaction, tournament, [row])


def release_table(transaction: Transaction, row: TournamentMatch) -> None:
    """Take `row` off its table and discard its running score."""
    require_playable(row)
    row.clear_table_and_score()
    fill_tables_and_publish(transaction, row.tournament, [row], excluded_number=row.number)


def assign_proposed_tables(transaction: Transaction, tournament: Tournament) -> None:
    require_status(tournament, TournamentStatus.LIVE)
    publish_row_changes(transaction, tournament, _call_proposed_rows(transaction, tournament))


def fill_tables_and_publish(
    transaction: Transaction,
    tournament: Tournament,
    changed_rows: Sequence[TournamentMatch],
    excluded_number: int | None = None,
) -> None:
    """End a change of the bracket: fill free tables if that is automatic, and emit one update."""
    called_rows = []
    if tournament.auto_assign_tables and tournament.status is TournamentStatus.LIVE:
        called_rows = _call_proposed_rows(transaction, tournament, excluded_number)
    publish_row_changes(transaction, tournament, [*changed_rows, *called_rows])


def schedule_rows(
    transaction: Transaction,
    tournament: Tournament,
    rows: Sequence[TournamentMatch],
    scheduled_at: datetime | None,
) -> None:
    """Set or clear the time of the open matches among `rows`."""
    require_status(tournament, *ACTIVE_STATUSES)
    open_rows = [row for row in rows if row.state in OPEN_STATES]
    if not open_rows:
        raise RefusalError(errors.MATCH_NOT_OPEN)
    changed_rows = [row for row in open_rows if row.scheduled_at != scheduled_at]
    for row in changed_rows:
        row.scheduled_at = scheduled_at
    if scheduled_at is not None and not tournament.is_draft:
        entries = [entry for row in changed_rows for entry in row.entries]
        local_time = scheduled_at.astimezone(ZoneInfo(tournament.city.time_zone))
        notifications.notify_entrants(
            transaction, tournament, entries, notifications.MATCH_SCHEDULED, time=local_time
        )
    fill_tables_and_publish(transaction, tournament, changed_rows)


def set_running_score(
    transaction: Transaction,
    row: TournamentMatch,
    scorer: User,
    frames_a: int | None,
    frames_b: int | None,
) -> None:
    """Show a score in the bracket, or clear it with None. It never advances anyone."""
    if scorer.id not in (row.player_a_id, row.player_b_id, row.tournament.organizer_id):
        raise RefusalError(errors.NOT_IN_MATCH)
    require_playable(row)
    if (row.provisional_frames_a, row.provisional_frames_b) != (frames_a, frames_b):
        row.provisional_frames_a, row.provisional_frames_b = frames_a, frames_b
        publish_bracket_update(transaction, row.tournament, [row])


def _call_proposed_rows(
    transaction: Transaction, tournament: Tournament, excluded_number: int | None = None
) -> list[TournamentMatch]:
    started_rows = list_started_rows(tournament)
    next_numbers = list_next_numbers(tournament, started_rows, excluded_number)
    number_by_table = propose_tables(tournament, started_rows, next_numbers)
    if not number_by_table:
        return []
    rows = load_rows_with_entries(tournament, TournamentMatch.number.in_(number_by_table.values()))
    for table_number, row in zip(number_by_table, rows, strict=True):
        _call_to_table(transaction, row, table_number)
    return rows


def _call_to_table(transaction: Transaction, row: TournamentMatch, table_number: int) -> None:
    row.table_number = table_number
    for entry, opponent in zip(row.entries, reversed(row.entries), strict=True):
        notifications.notify_entrants(
            transaction,
            row.tournament,
            [entry],
            notifications.CALLED_AGAINST_PLAYER
            if opponent.user
            else notifications.CALLED_AGAINST_GUEST,
            opponent.user,
            table_number=table_number,
            guest=opponent.guest_name,
        )
