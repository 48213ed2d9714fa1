"""Closing a season and filling the next ones. The caller holds the group lock."""

from dataclasses import replace

from sqlalchemy import select

from cueline.accounts.users import load_users
from cueline.achievements.definitions import AchievementCode
from cueline.achievements.service import grant_achievement
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues.changes import publish_group_change
from cueline.leagues.entries import continue_entries
from cueline.leagues.errors import SEASON_NOT_RUNNING
from cueline.leagues.models import Season, SeasonEntry, SeasonStatus
from cueline.leagues.notifications import SEASON_RESULT_BY_MOVEMENT, notify_each_about_season
from cueline.leagues.seasons import get_or_create_season
from cueline.leagues.standings import SeasonTable, build_table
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
    frozen_entries = freeze_table(transaction, table)
    # A division that nobody stays in continues too.
    get_or_create_season(season.league, season.number + 1)
    for movement in Movement:
        if entries := [entry for entry in frozen_entries if entry.movement is movement]:
            enter_next_season(transaction, season, movement, entries)
    publish_group_change(transaction, season.group, table.user_ids)


def close_final_season(transaction: Transaction, table: SeasonTable) -> None:
    """Close a season that has no successor, so nobody moves."""
    rows = [row._replace(movement=Movement.STAYED) for row in table.rows]
    freeze_table(transaction, replace(table, rows=rows))


def freeze_table(transaction: Transaction, table: SeasonTable) -> list[SeasonEntry]:
    """Store the final values of `table`, close its season and return the entries of its rows."""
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
    return [entry_by_user[user_id] for user_id in table.user_ids]


def cancel_future_matches(transaction: Transaction, season: Season) -> None:
    """Cancel accepted challenges that are still ahead. Earlier ones may yet get a result."""
    is_ahead = Match.played_at > get_current_time()
    for match in lock_scheduled_matches(Match.league_season_id == season.id, is_ahead):
        cancel_match(transaction, match)


def enter_next_season(
    transaction: Transaction, season: Season, movement: Movement, entries: list[SeasonEntry]
) -> None:
    """Enter and notify the players of the frozen `entries`, which all have `movement`."""
    next_division = get_next_division(season.league.division, movement)
    next_season = get_or_create_season(season.group.leagues[next_division - 1], season.number + 1)
    continue_entries(entries, next_season)
    user_by_id = load_users([entry.user_id for entry in entries])
    values_by_recipient = {
        user_by_id[entry.user_id]: {"position": entry.position, "next_division": next_division}
        for entry in entries
    }
    notify_each_about_season(
        transaction, values_by_recipient, SEASON_RESULT_BY_MOVEMENT[movement], season
    )
    if movement is Movement.PROMOTED:
        # Granting an achievement locks the user's row, and users are locked in the order of ids.
        for user_id in sorted(user_by_id):
            grant_achievement(transaction, user_by_id[user_id], AchievementCode.PROMOTED, season.id)
