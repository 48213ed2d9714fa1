"""Blocking ends everything between two players except their league and tournament matches."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import Block, User, UserStatus
from cueline.accounts.users import get_visible_user, lock_users
from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.pagination import Page, fetch_page
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.invites.service import cancel_friendly_invites
from cueline.matches.models import Match
from cueline.matches.queries import build_pair_condition
from cueline.matches.scheduling import cancel_match, lock_scheduled_matches
from cueline.players.follows import FOLLOW_TAGS, unfollow_player

SELF_BLOCK = Refusal(
    "self_block",
    422,
    LocalizedText(en="You can’t block yourself.", ru="Нельзя заблокировать себя."),
)


def block_player(transaction: Transaction, blocker: User, player_id: UUID) -> None:
    """Block `player_id` without notifying them. Repeating the call changes nothing."""
    if player_id == blocker.id:
        raise RefusalError(SELF_BLOCK)
    lock_users([blocker.id, player_id])
    player = get_visible_user(player_id)
    db.session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=player.id).on_conflict_do_nothing()
    )
    unfollow_player(transaction, blocker.id, player.id)
    unfollow_player(transaction, player.id, blocker.id)
    cancel_friendly_invites(transaction, blocker.id, player.id)
    cancel_scheduled_friendlies(transaction, blocker.id, player.id)


def cancel_scheduled_friendlies(transaction: Transaction, user_id: UUID, other_id: UUID) -> None:
    """Cancel the pair's scheduled friendlies, whose results could no longer be reported."""
    is_friendly = Match.league_season_id.is_(None)
    for match in lock_scheduled_matches(build_pair_condition(user_id, other_id), is_friendly):
        cancel_match(transaction, match)


def unblock_player(transaction: Transaction, blocker: User, player_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=player_id))
    publish_change(transaction, [blocker.id], *FOLLOW_TAGS)


def fetch_blocked_players(blocker: User, cursor: str | None, limit: int) -> Page[User]:
    """Fetch the players whom `blocker` has blocked, most recent first."""
    statement = (
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker.id, User.status != UserStatus.DELETION_REQUESTED)
    )
    return fetch_page(statement, (Block.created_at, User.id), cursor, limit, descending=True)
