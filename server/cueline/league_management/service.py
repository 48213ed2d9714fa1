"""Changes that end entries or seasons, together with the challenges that depended on them."""

from uuid import UUID

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import get_row, lock_row
from cueline.core.errors import RefusalError
from cueline.core.transaction import Transaction
from cueline.invites.challenges import cancel_unplayable_challenges
from cueline.leagues import closing, entries, errors, groups
from cueline.leagues.locks import lock_active_group, lock_group
from cueline.leagues.models import LeagueGroup, Season
from cueline.leagues.notifications import SEASON_AUTO_CLOSED, notify_about_season


def leave_league(transaction: Transaction, group: LeagueGroup, user: User) -> None:
    entries.leave_group(transaction, group, user)
    cancel_unplayable_challenges(transaction, group)


def assign_entrant(transaction: Transaction, group: LeagueGroup, user: User, division: int) -> None:
    entries.assign_entrant(transaction, group, user, division)
    cancel_unplayable_challenges(transaction, group)


def remove_entrant(transaction: Transaction, group: LeagueGroup, user: User) -> None:
    entries.remove_entrant(transaction, group, user)
    cancel_unplayable_challenges(transaction, group)


def close_season(transaction: Transaction, season: Season) -> None:
    closing.close_season(transaction, season)
    cancel_unplayable_challenges(transaction, season.group)


def close_season_if_due(transaction: Transaction, season_id: UUID) -> None:
    group = lock_group(get_row(Season, season_id).league.group_id)
    season = lock_row(Season, season_id)
    if season.is_running and season.auto_closes_at <= get_current_time():
        close_season(transaction, season)
        notify_about_season(transaction, [group.organizer], SEASON_AUTO_CLOSED, season)


def cancel_league(transaction: Transaction, group_id: UUID) -> None:
    """Lock the group and end it. The caller has checked that the user may do so."""
    group = lock_active_group(group_id)
    groups.cancel_group(transaction, group)
    cancel_unplayable_challenges(transaction, group)


def reassign_league(transaction: Transaction, group_id: UUID, organizer: User) -> None:
    """Lock the group and hand it to `organizer`. The caller has checked that the user may."""
    if not organizer.is_active:
        raise RefusalError(errors.ORGANIZER_UNAVAILABLE)
    groups.reassign_group(transaction, lock_active_group(group_id), organizer)
