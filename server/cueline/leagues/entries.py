"""Joining, leaving and the organizer's changes to entries. The caller holds the group lock."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.leagues import errors
from cueline.leagues.changes import publish_group_change
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry
from cueline.leagues.notifications import ENTRANT_ASSIGNED, ENTRANT_REMOVED, notify_about_season
from cueline.leagues.queries import find_active_entry, find_latest_entry, get_current_season
from cueline.leagues.seasons import get_or_create_season
from cueline.matches.models import Match
from cueline.matches.scheduling import cancel_scheduled_matches


def activate_entries(
    season: Season, joined_at_by_user_id: Mapping[UUID, datetime]
) -> list[SeasonEntry]:
    """Create the users' entries in `season`, or restore earlier ones with their points."""
    statement = select(SeasonEntry).where(
        SeasonEntry.season_id == season.id, SeasonEntry.user_id.in_(joined_at_by_user_id)
    )
    earlier_entry_by_user = {entry.user_id: entry for entry in db.session.scalars(statement)}
    entries = [
        earlier_entry_by_user.get(user_id)
        or SeasonEntry(season=season, user_id=user_id, joined_at=joined_at)
        for user_id, joined_at in joined_at_by_user_id.items()
    ]
    for entry in entries:
        entry.left_at = None
        entry.is_removed = False
    db.session.add_all(entries)
    return entries


def activate_entry(season: Season, user_id: UUID, joined_at: datetime) -> SeasonEntry:
    return activate_entries(season, {user_id: joined_at})[0]


def continue_entries(entries: Sequence[SeasonEntry], season: Season) -> list[SeasonEntry]:
    """Enter the players of `entries` in another season of the group."""
    new_entries = activate_entries(season, {entry.user_id: entry.joined_at for entry in entries})
    for entry, new_entry in zip(entries, new_entries, strict=True):
        new_entry.has_participated = entry.has_participated
    return new_entries


def deactivate_entry(transaction: Transaction, entry: SeasonEntry) -> None:
    """Take `entry` off the table. Its matches stay, so opponents keep their points."""
    entry.left_at = get_current_time()
    cancel_scheduled_matches(transaction, entry.user_id, Match.league_season_id == entry.season_id)


def get_join_season(group: LeagueGroup, latest_entry: SeasonEntry | None) -> Season:
    """Return the season that a player would join: the one they left, or the bottom division's."""
    return latest_entry.season if latest_entry else get_current_season(group.active_leagues[-1])


def join_group(transaction: Transaction, group: LeagueGroup, user: User) -> SeasonEntry:
    latest_entry = find_latest_entry(group, user.id)
    if latest_entry is not None and latest_entry.is_removed:
        raise RefusalError(errors.REMOVED_FROM_LEAGUE)
    entry = activate_entry(get_join_season(group, latest_entry), user.id, get_current_time())
    entry.has_participated = True
    publish_group_change(transaction, group, [user.id])
    return entry


def leave_group(transaction: Transaction, group: LeagueGroup, user: User) -> None:
    if entry := find_active_entry(group, user.id):
        deactivate_entry(transaction, entry)
        publish_group_change(transaction, group, [user.id])


def assign_entrant(transaction: Transaction, group: LeagueGroup, user: User, division: int) -> None:
    """Add `user` to `division`, or move them there. Points do not move between divisions."""
    if division > group.division_count:
        raise RefusalError(errors.UNKNOWN_DIVISION)
    league = group.active_leagues[division - 1]
    if entry := find_active_entry(group, user.id):
        if entry.season.league_id == league.id:
            return
        new_entry = move_entry(transaction, entry, league)
    elif not user.is_active or is_pair_blocked(user.id, group.organizer_id):
        raise RefusalError(errors.PLAYER_UNAVAILABLE)
    else:
        new_entry = activate_entry(get_current_season(league), user.id, get_current_time())
        new_entry.has_participated = user.id == group.organizer_id
    if user.id != group.organizer_id:
        notify_about_season(transaction, [user], ENTRANT_ASSIGNED, new_entry.season)
    publish_group_change(transaction, group, [user.id])


def move_entry(transaction: Transaction, entry: SeasonEntry, league: League) -> SeasonEntry:
    """Move to the same season of `league`, or to its current one if that season has closed."""
    number = max(entry.season.number, get_current_season(league).number)
    deactivate_entry(transaction, entry)
    return continue_entries([entry], get_or_create_season(league, number))[0]


def remove_entrant(transaction: Transaction, group: LeagueGroup, user: User) -> None:
    entry = find_active_entry(group, user.id)
    if entry is None:
        return
    deactivate_entry(transaction, entry)
    if user.id != group.organizer_id:
        entry.is_removed = True
        notify_about_season(transaction, [user], ENTRANT_REMOVED, entry.season)
    publish_group_change(transaction, group, [user.id])
