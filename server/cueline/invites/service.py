"""The life cycle of an invite. A player's action locks any season, both users, then the invite."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from cueline.accounts.blocks import is_pair_blocked
from cueline.accounts.models import User
from cueline.accounts.users import get_visible_user, lock_users
from cueline.clubs.service import get_approved_club
from cueline.core.clock import get_current_time
from cueline.core.database import db, get_row, lock_row
from cueline.core.errors import FORBIDDEN, RefusalError
from cueline.core.realtime import get_user_room, publish_change, publish_event
from cueline.core.transaction import Transaction
from cueline.invites import errors, notifications
from cueline.invites.models import Invite, InviteStatus
from cueline.invites.queries import (
    build_pair_condition,
    build_party_condition,
    get_own_invite,
    lock_open_invites,
)
from cueline.invites.schemas import InviteSchema
from cueline.leagues.challenges import (
    check_challenge_range,
    check_challenge_terms,
    lock_challenge_positions,
)
from cueline.leagues.models import Season
from cueline.matches.scheduling import schedule_match
from cueline.notifications.service import NotificationTemplate
from cueline.rules.game_types import GameType

MAX_PROPOSAL_LEAD_TIME = timedelta(days=90)


@dataclass(frozen=True)
class Proposal:
    proposed_at: datetime
    club_id: UUID | None = None


def create_invite(
    transaction: Transaction,
    sender: User,
    recipient_id: UUID,
    game_type: GameType,
    proposal: Proposal,
    league_season_id: UUID | None = None,
) -> Invite:
    if recipient_id == sender.id:
        raise RefusalError(errors.SELF_INVITE)
    if league_season_id is not None:
        positions = lock_challenge_positions(league_season_id, sender.id, recipient_id)
        check_challenge_range(positions, sender.id, recipient_id)
        check_challenge_terms(positions.season, game_type, proposal.proposed_at)
    lock_users([sender.id, recipient_id])
    recipient = get_visible_user(recipient_id)
    check_players(sender, recipient, league_season_id)
    check_proposed_time(proposal.proposed_at)
    check_no_open_invite(transaction, sender.id, recipient.id, game_type)
    invite = Invite(
        sender=sender,
        recipient=recipient,
        game_type=game_type,
        proposed_at=proposal.proposed_at,
        club=None if proposal.club_id is None else get_approved_club(proposal.club_id),
        league_season_id=league_season_id,
    )
    template = notifications.INVITED if league_season_id is None else notifications.CHALLENGED
    send_invite(transaction, invite, template)
    return invite


def check_players(sender: User, recipient: User, league_season_id: UUID | None) -> None:
    """Refuse unless both players are active. A block stops friendlies only."""
    is_blocked = league_season_id is None and is_pair_blocked(sender.id, recipient.id)
    if is_blocked or not (sender.is_active and recipient.is_active):
        raise RefusalError(errors.PLAYER_UNAVAILABLE)


def check_proposed_time(proposed_at: datetime) -> None:
    lead_time = proposed_at - get_current_time()
    if lead_time <= timedelta(0):
        raise RefusalError(errors.PROPOSED_TIME_PASSED)
    if lead_time > MAX_PROPOSAL_LEAD_TIME:
        raise RefusalError(errors.PROPOSED_TIME_TOO_LATE, day_count=MAX_PROPOSAL_LEAD_TIME.days)


def check_league_terms(invite: Invite, proposed_at: datetime) -> None:
    """Refuse a time outside a challenge's season. The range applied only when it was sent."""
    if invite.league_season_id is not None:
        season = get_row(Season, invite.league_season_id)
        check_challenge_terms(season, invite.game_type, proposed_at)


def check_no_open_invite(
    transaction: Transaction, user_id: UUID, other_id: UUID, game_type: GameType
) -> None:
    """Refuse if the pair has an open invite for `game_type`. An overdue one is expired instead."""
    pair_condition = build_pair_condition(user_id, other_id)
    for invite in lock_open_invites(pair_condition, Invite.game_type == game_type):
        if invite.current_status is InviteStatus.OPEN:
            raise RefusalError(errors.INVITE_ALREADY_OPEN, {"inviteId": str(invite.id)})
        close_invite(transaction, invite, InviteStatus.EXPIRED)


def send_invite(transaction: Transaction, invite: Invite, template: NotificationTemplate) -> None:
    db.session.add(invite)
    db.session.flush()
    notifications.notify_player(transaction, invite, invite.recipient, template)
    payload = InviteSchema().dump(invite)
    publish_event(transaction, "invite:new", payload, get_user_room(invite.to_id))
    publish_invite_change(transaction, invite)


def accept_invite(transaction: Transaction, user: User, invite_id: UUID) -> Invite:
    """Accept the invite, which creates the scheduled match."""
    invite = lock_received_invite(user, invite_id)
    if invite.is_time_passed:
        raise RefusalError(errors.PROPOSED_TIME_PASSED)
    check_players(invite.sender, user, invite.league_season_id)
    check_league_terms(invite, invite.proposed_at)
    invite.match = schedule_match(
        transaction,
        game_type=invite.game_type,
        player_a_id=invite.from_id,
        player_b_id=invite.to_id,
        scheduled_at=invite.proposed_at,
        club_id=invite.club_id,
        league_season_id=invite.league_season_id,
    )
    close_invite(transaction, invite, InviteStatus.ACCEPTED)
    notifications.notify_player(transaction, invite, invite.sender, notifications.ACCEPTED)
    return invite


def decline_invite(transaction: Transaction, user: User, invite_id: UUID) -> Invite:
    invite = lock_received_invite(user, invite_id)
    close_invite(transaction, invite, InviteStatus.DECLINED)
    notifications.notify_player(transaction, invite, invite.sender, notifications.DECLINED)
    return invite


def counter_invite(
    transaction: Transaction, user: User, invite_id: UUID, proposal: Proposal
) -> Invite:
    """Mark the invite as countered and return a linked invite in the other direction."""
    invite = lock_received_invite(user, invite_id)
    check_players(user, invite.sender, invite.league_season_id)
    check_proposed_time(proposal.proposed_at)
    check_league_terms(invite, proposal.proposed_at)
    if proposal.club_id is not None:
        get_approved_club(proposal.club_id)
    close_invite(transaction, invite, InviteStatus.COUNTERED)
    counter_offer = Invite(
        sender=user,
        recipient=invite.sender,
        game_type=invite.game_type,
        proposed_at=proposal.proposed_at,
        club_id=proposal.club_id,
        league_season_id=invite.league_season_id,
        countered_invite=invite,
    )
    send_invite(transaction, counter_offer, notifications.COUNTERED)
    return counter_offer


def cancel_invite(transaction: Transaction, user: User, invite_id: UUID) -> Invite:
    invite = lock_open_invite(user, invite_id)
    if user.id != invite.from_id:
        raise RefusalError(FORBIDDEN)
    close_invite(transaction, invite, InviteStatus.CANCELLED)
    notifications.notify_player(transaction, invite, invite.recipient, notifications.CANCELLED)
    return invite


def expire_invite(transaction: Transaction, invite_id: UUID) -> None:
    for invite in lock_open_invites(Invite.id == invite_id):
        close_invite(transaction, invite, InviteStatus.EXPIRED)
        notifications.notify_player(transaction, invite, invite.sender, notifications.EXPIRED)


def cancel_user_invites(transaction: Transaction, user: User) -> None:
    """Cancel every open invite that `user` sent or received."""
    for invite in lock_open_invites(build_party_condition(user.id)):
        close_invite(transaction, invite, InviteStatus.CANCELLED)


def cancel_friendly_invites(transaction: Transaction, user_id: UUID, other_id: UUID) -> None:
    """Cancel the pair's open invites, except league challenges."""
    is_friendly = Invite.league_season_id.is_(None)
    for invite in lock_open_invites(build_pair_condition(user_id, other_id), is_friendly):
        close_invite(transaction, invite, InviteStatus.CANCELLED)


def lock_open_invite(user: User, invite_id: UUID) -> Invite:
    invite = get_own_invite(user, invite_id)
    if invite.league_season_id is not None:
        lock_row(Season, invite.league_season_id)
    lock_users(invite.player_ids)
    invite = lock_row(Invite, invite_id)
    if invite.current_status is not InviteStatus.OPEN:
        raise RefusalError(errors.INVITE_CLOSED)
    return invite


def lock_received_invite(user: User, invite_id: UUID) -> Invite:
    invite = lock_open_invite(user, invite_id)
    if user.id != invite.to_id:
        raise RefusalError(FORBIDDEN)
    return invite


def close_invite(transaction: Transaction, invite: Invite, status: InviteStatus) -> None:
    invite.status = status
    db.session.flush()
    publish_invite_change(transaction, invite)


def publish_invite_change(transaction: Transaction, invite: Invite) -> None:
    publish_change(transaction, invite.player_ids, "invites", "home")
