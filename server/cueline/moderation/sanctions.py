"""Actions on a player's account."""

from uuid import UUID

from sqlalchemy import select, update

from cueline.accounts.models import User, UserStatus
from cueline.accounts.profiles import remove_photo, update_profile
from cueline.core.clock import get_current_time
from cueline.core.database import db, get_row, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.results_lock import lock_results
from cueline.invites.service import cancel_user_invites
from cueline.leagues.departures import remove_user_from_leagues
from cueline.matches.changes import MATCH_TAGS
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import select_player_matches
from cueline.matches.scheduling import cancel_scheduled_matches
from cueline.moderation import errors
from cueline.moderation.audit import ActionContext, check_not_involved, record_action
from cueline.moderation.models import ModerationAction
from cueline.moderation.notifications import notify_player
from cueline.ratings.models import ReputationEntry
from cueline.ratings.reputation import PENALTY_REASONS, reverse_reputation
from cueline.tournaments.departures import forfeit_user_tournaments

PLAYER_ACTIONS = (
    ModerationAction.WARN,
    ModerationAction.SUSPEND,
    ModerationAction.UNSUSPEND,
    ModerationAction.REMOVE_PHOTO,
    ModerationAction.REMOVE_NAME,
)
REFUSAL_BY_ACTION = {
    ModerationAction.SUSPEND: errors.ALREADY_SUSPENDED,
    ModerationAction.UNSUSPEND: errors.NOT_SUSPENDED,
    ModerationAction.REMOVE_PHOTO: errors.NO_PHOTO,
}
REPLACEMENT_NAME = LocalizedText(en="Player {number:04d}", ru="Игрок {number:04d}")


def list_player_actions(player: User) -> list[ModerationAction]:
    """Return the actions that apply to `player`. Requesting deletion prevents no suspension."""
    if player.email is None:
        return []
    is_suspended = player.is_under_suspension
    is_available_by_action = {
        ModerationAction.WARN: not player.is_deleted,
        ModerationAction.SUSPEND: not is_suspended,
        ModerationAction.UNSUSPEND: is_suspended,
        ModerationAction.REMOVE_PHOTO: player.photo_url is not None,
        ModerationAction.REMOVE_NAME: not player.is_deleted,
    }
    return [action for action in PLAYER_ACTIONS if is_available_by_action[action]]


def apply_player_action(
    context: ActionContext, action: ModerationAction, player_id: UUID, match_id: UUID | None = None
) -> User:
    """Apply one of `PLAYER_ACTIONS`. `match_id` names the incident in the audit log."""
    # Deletion takes the same lock, so the status read below stays valid without the user's row
    # lock, which has to follow the locks of their leagues and tournaments.
    lock_results(is_replay=True)
    check_not_involved(context.moderator, [player_id], [player_id])
    player = get_row(User, player_id)
    db.session.refresh(player)
    if action not in list_player_actions(player):
        raise RefusalError(
            errors.PLAYER_DELETED if player.is_deleted else REFUSAL_BY_ACTION[action]
        )
    if action is ModerationAction.SUSPEND:
        suspend_player(context, player)
    elif action is ModerationAction.UNSUSPEND:
        set_suspension(context, player, None)
    elif action is ModerationAction.REMOVE_PHOTO:
        remove_photo(context.transaction, player)
    elif action is ModerationAction.REMOVE_NAME:
        name = REPLACEMENT_NAME.render(player.language, number=player.id.int % 10_000)
        update_profile(context.transaction, player, name, None)
    record_action(context, action, player_id=player.id, match_id=match_id)
    notify_player(context, action, player)
    return player


def suspend_player(context: ActionContext, player: User) -> None:
    """Make the account read-only and end everything in which others would wait for it."""
    transaction = context.transaction
    remove_user_from_leagues(transaction, player)
    forfeit_user_tournaments(transaction, player)
    set_suspension(context, player, context.reason)
    cancel_user_invites(transaction, player)
    cancel_scheduled_matches(transaction, player.id)


def set_suspension(context: ActionContext, player: User, reason: str | None) -> None:
    """Set or clear the suspension, which holds or releases the player's pending matches."""
    lock_row(User, player.id)
    player.suspension_reason = reason
    if not player.is_deleted:
        player.status = UserStatus.ACTIVE if reason is None else UserStatus.SUSPENDED
        player.status_changed_at = get_current_time()
    pending = select_player_matches(player.id, Match.status == MatchStatus.PENDING_CONFIRMATION)
    if reason is None:
        is_held = Match.id.in_(select(pending.c.id))
        db.session.execute(update(Match).where(is_held).values(released_at=get_current_time()))
    opponent_ids = db.session.scalars(select(pending.c.opponent_id))
    publish_change(context.transaction, {player.id, *opponent_ids}, *MATCH_TAGS)


def reverse_penalty(context: ActionContext, penalty_id: int) -> None:
    lock_results(is_replay=True)
    penalty = db.session.get(ReputationEntry, penalty_id)
    if penalty is None or penalty.reason not in PENALTY_REASONS:
        raise RefusalError(NOT_FOUND)
    player = get_row(User, penalty.user_id)
    check_not_involved(context.moderator, [player.id], [player.id])
    action = ModerationAction.REVERSE_PENALTY
    record_action(context, action, player_id=player.id, match_id=penalty.disputed_match_id)
    reverse_reputation(ReputationEntry.id == penalty_id)
    notify_player(context, action, player)
