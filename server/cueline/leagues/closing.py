"""Closing a season and filling the next ones. The caller holds the group lock."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from cueline.achievements.definitions import AchievementCode
from cueline.achievements.service import grant_achievement
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues.changes import publish_group_change
from cueline.leagues.entries import continue_entry
from cueline.leagues.errors import SEASON_NOT_RUNNING
from cueline.leagues.models import Season, SeasonEntry, SeasonStatus
from cueline.leagues.notifications import SEASON_RESULT_BY_MOVEMENT, notify_about_season
from cueline.leagues.seasons import get_or_create_season
from cueline.leagues.standings import SeasonTable, TableRow, build_table
from cueline.matches.models import Match
from cueline.matches.scheduling import cancel_match, lock_scheduled_matches
from cueline.rules.leagues import Movement, get_next_division


def close_season(transaction: Transaction, season: Season) -> None:
    """Freeze the table and enter every player in the next season. A repeat changes nothing."""
    if season.is_closed:
        return
    if not season.is_running:
        raise RefusalError(SEASON_NOT_RUNNING)
    table = build_table(season)
    entry_by_user = freeze_table(transaction, table)
    # A division that nobody stays in continues too.
    get_or_create_season(season.league, season.number + 1)
    # Granting an achievement locks the user's row, and users are locked in the order of their ids.
    for row in sorted(table.rows, key=lambda row: row.user.id):
        enter_next_season(transaction, season, row, entry_by_user[row.user.id])
    publish_group_change(transaction, season.group, [user.id for user in table.users])


def close_final_season(transaction: Transaction, table: SeasonTable) -> None:
    """Close a season that has no successor, so nobody moves."""
    rows = [replace(row, movement=Movement.STAYED) for row in table.rows]
    freeze_table(transaction, replace(table, rows=rows))


def freeze_table(transaction: Transaction, table: SeasonTable) -> dict[UUID, SeasonEntry]:
    """Store the final values of `table`, close its season and return its entries by user id."""
    entries = db.session.scalars(select(SeasonEntry).filter_by(season_id=table.season.id))
    entry_by_user = {entry.user_id: entry for entry in entries}
    for row in table.rows:
        entry = entry_by_user[row.user.id]
        entry.position = row.position
        entry.final_rating = row.rating
        entry.movement = row.movement
    table.season.status = SeasonStatus.CLOSED
    table.season.closed_at = get_current_time()
    cancel_future_matches(transaction, table.season)
    return entry_by_user


def cancel_future_matches(transaction: Transaction, season: Season) -> None:
    """Cancel accepted challenges that are still ahead. Earlier ones may yet get a result."""
    is_ahead = Match.played_at > get_current_time()
    for match in lock_scheduled_matches(Match.league_season_id == season.id, is_ahead):
        cancel_match(transaction, match)


def enter_next_season(
    transaction: Transaction, season: Season, row: TableRow, entry: SeasonEntry
) -> None:
    next_division = get_next_division(season.league.division, row.movement)
    next_season = get_or_create_season(season.group.leagues[next_division - 1], season.number + 1)
    continue_entry(entry, next_season)
    notify_about_season(
        transaction,
        [row.user],
        SEASON_RESULT_BY_MOVEMENT[row.movement],
        season,
        position=row.position,
        next_division=next_division,
    )
    if row.movement is Movement.PROMOTED:
        grant_achievement(transaction, row.user, AchievementCode.PROMOTED, season.id)
