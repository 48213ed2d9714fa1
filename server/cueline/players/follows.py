from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, delete, exists, func, select

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User, UserStatus
from cueline.accounts.users import lock_users
from cueline.core.clock import get_current_time
from cueline.core.database import IdOrParameter, db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import NEWEST_FIRST, select_loaded_matches
from cueline.notifications.models import Notification, NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user
from cueline.players.models import Follow
from cueline.players.visibility import get_visible_player

MAX_FOLLOW_COUNT = 200
FOLLOWED_RESULT_WINDOW = timedelta(days=30)
FOLLOW_TAGS = ("players", "rankings", "home")

SELF_FOLLOW = Refusal(
    "self_follow",
    422,
    LocalizedText(en="You can't follow yourself.", ru="Нельзя подписаться на себя."),
)
FOLLOW_LIMIT_REACHED = Refusal(
    "follow_limit_reached",
    409,
    LocalizedText(
        en="You can follow up to {limit} players. Unfollow someone first.",
        ru="Можно подписаться не более чем на {limit} игроков. Сначала отпишитесь от кого-нибудь.",
    ),
)
NEW_FOLLOWER = NotificationTemplate(
    NotificationCategory.FOLLOWERS,
    LocalizedText(en="New follower", ru="Новый подписчик"),
    LocalizedText(
        en="{actor} is following your results.", ru="{actor} следит за вашими результатами."
    ),
)


@dataclass(frozen=True)
class FollowedResult:
    player: User
    """The followed player; the winner if the viewer follows both."""
    match: Match


def select_followee_ids(follower_id: IdOrParameter) -> Select[UUID]:
    """Select the ids of the followed players whose accounts are not deleted."""
    return (
        select(Follow.followee_id)
        .join(User, User.id == Follow.followee_id)
        .where(Follow.follower_id == follower_id, User.status != UserStatus.DELETION_REQUESTED)
        .correlate(None)
    )


def follow_player(transaction: Transaction, follower: User, player_id: UUID) -> None:
    """Follow `player_id`. Repeating the call changes nothing."""
    if player_id == follower.id:
        raise RefusalError(SELF_FOLLOW)
    lock_users([follower.id, player_id])
    player = get_visible_player(follower, player_id)
    followee_ids = db.session.scalars(select_followee_ids(follower.id)).all()
    if player.id in followee_ids:
        return
    if len(followee_ids) >= MAX_FOLLOW_COUNT:
        raise RefusalError(FOLLOW_LIMIT_REACHED, limit=MAX_FOLLOW_COUNT)
    db.session.add(Follow(follower_id=follower.id, followee_id=player.id))
    if not has_follower_notification(player, follower):
        notify_user(transaction, player, NEW_FOLLOWER, f"players/{follower.id}", follower)
    publish_change(transaction, [follower.id], *FOLLOW_TAGS)


def has_follower_notification(player: User, follower: User) -> bool:
    """Whether the inbox already names `follower`, so that following again sends no second push."""
    is_notified = exists().where(
        Notification.user_id == player.id,
        Notification.actor_id == follower.id,
        Notification.category == NotificationCategory.FOLLOWERS,
    )
    return bool(db.session.scalar(select(is_notified)))


def unfollow_player(transaction: Transaction, follower_id: UUID, player_id: UUID) -> None:
    db.session.execute(delete(Follow).filter_by(follower_id=follower_id, followee_id=player_id))
    publish_change(transaction, [follower_id], *FOLLOW_TAGS)


def count_followers(player_id: UUID) -> int:
    return db.session.execute(
        select(func.count())
        .select_from(Follow)
        .join(User, User.id == Follow.follower_id)
        .where(Follow.followee_id == player_id, User.status != UserStatus.DELETION_REQUESTED)
    ).scalar_one()


@cache
def select_followed_results() -> Select[*tuple[Any, ...]]:
    """Select matches, and whether the viewer follows player A and player B."""
    viewer_id = bindparam("viewer_id", type_=Uuid)
    followee_ids = select_followee_ids(viewer_id)
    sides = (Match.player_a_id, Match.player_b_id)
    id_statements = (
        select(Match.id)
        .where(
            followee_column.in_(followee_ids),
            opponent_column != viewer_id,
            opponent_column.not_in(select_hidden_user_ids(viewer_id)),
            Match.status == MatchStatus.CONFIRMED,
            Match.played_at >= bindparam("since"),
        )
        .order_by(*NEWEST_FIRST)
        .limit(bindparam("limit"))
        for followee_column, opponent_column in (sides, sides[::-1])
    )
    return (
        select_loaded_matches(*id_statements)
        .add_columns(Match.player_a_id.in_(followee_ids), Match.player_b_id.in_(followee_ids))
        .order_by(*NEWEST_FIRST)
        .limit(bindparam("limit"))
    )


def list_followed_results(viewer: User, limit: int) -> list[FollowedResult]:
    """Return the followed players' newest confirmed matches, except those against `viewer`."""
    since = get_current_time() - FOLLOWED_RESULT_WINDOW
    parameters = {"viewer_id": viewer.id, "since": since, "limit": limit}
    results = []
    for match, is_a_followed, is_b_followed in db.session.execute(
        select_followed_results(), parameters
    ):
        is_a_shown = is_a_followed and (match.is_won_by_a or not is_b_followed)
        results.append(FollowedResult(match.player_a if is_a_shown else match.player_b, match))
    return results
