"""Open league challenges that can no longer be played."""

from sqlalchemy import and_, exists, select

from cueline.core.transaction import Transaction
from cueline.invites.models import Invite, InviteStatus
from cueline.invites.queries import lock_open_invites
from cueline.invites.service import close_invite
from cueline.leagues.models import League, LeagueGroup, Season, SeasonEntry, SeasonStatus


def cancel_unplayable_challenges(transaction: Transaction, group: LeagueGroup) -> None:
    """Cancel the group's open challenges whose season has closed or whose player has left it."""
    season_ids = select(Season.id).join(Season.league).where(League.group_id == group.id)
    closed_season_ids = season_ids.where(Season.status == SeasonStatus.CLOSED)
    has_leaver = exists().where(
        SeasonEntry.season_id == Invite.league_season_id,
        SeasonEntry.user_id.in_([Invite.from_id, Invite.to_id]),
        SeasonEntry.left_at.is_not(None),
    )
    is_unplayable = Invite.league_season_id.in_(closed_season_ids) | and_(
        Invite.league_season_id.in_(season_ids), has_leaver
    )
    for invite in lock_open_invites(is_unplayable):
        close_invite(transaction, invite, InviteStatus.CANCELLED)
