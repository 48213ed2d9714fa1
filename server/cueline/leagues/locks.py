"""Locks for changes to a league. A result locks only its season; anything else locks the group."""

from uuid import UUID

from sqlalchemy import select

from cueline.accounts.models import User
from cueline.core.database import db, get_row, lock_row
from cueline.core.errors import RefusalError
from cueline.leagues.errors import LEAGUE_CANCELLED, NOT_LEAGUE_ORGANIZER
from cueline.leagues.models import League, LeagueGroup, Season
from cueline.leagues.queries import IS_UNCLOSED


def lock_group(group_id: UUID) -> LeagueGroup:
    """Lock the group and then its unclosed seasons, and reload them."""
    group = lock_row(LeagueGroup, group_id)
    db.session.scalars(
        select(Season)
        .join(Season.league)
        .where(League.group_id == group_id, IS_UNCLOSED)
        .order_by(Season.id)
        .with_for_update(of=Season, key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    return group


def lock_active_group(group_id: UUID) -> LeagueGroup:
    """Lock the group, or refuse if it is cancelled."""
    group = lock_group(group_id)
    if group.is_cancelled:
        raise RefusalError(LEAGUE_CANCELLED)
    return group


def check_organizer(group: LeagueGroup, user: User) -> None:
    if group.organizer_id != user.id:
        raise RefusalError(NOT_LEAGUE_ORGANIZER)


def lock_organized_group(league_id: UUID, organizer: User) -> LeagueGroup:
    group = lock_active_group(get_row(League, league_id).group_id)
    check_organizer(group, organizer)
    return group


def lock_organized_season(season_id: UUID, organizer: User) -> Season:
    """Lock the season's whole group. The season is reloaded even if it has closed meanwhile."""
    lock_organized_group(get_row(Season, season_id).league_id, organizer)
    return lock_row(Season, season_id)
