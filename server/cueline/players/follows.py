from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, delete, exists, func, select

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User, UserStatus
from cueline.accounts.users import lock_users
from cueline.core.clock import get_current_time
from cueline.core.database import build_id_condition, db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchPlayer, MatchStatus
from cueline.matches.queries import NEWEST_FIRST, select_match_records_by_id
from cueline.matches.records import MatchRecord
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
    LocalizedText(en="You can’t follow yourself.", ru="Нельзя подписаться на себя."),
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
    player: MatchPlayer
    """The followed player; the winner if the viewer follows both."""
    match: MatchRecord


@cache
def select_followee_ids() -> Select[UUID]:
    return (
        select(Follow.followee_id)
        .join(User, User.id == Follow.followee_id)
        .where(
            Follow.follower_id == bindparam("follower_id"),
            User.status != UserStatus.DELETION_REQUESTED,
        )
    )


def list_followee_ids(follower_id: UUID) -> list[UUID]:
    """Return the ids of the followed players whose accounts are not deleted."""
    return list(db.session.scalars(select_followee_ids(), {"follower_id": follower_id}))


def follow_player(transaction: Transaction, follower: User, player_id: UUID) -> None:
    """Follow `player_id`. Repeating the call changes nothing."""
    if player_id == follower.id:
        raise RefusalError(SELF_FOLLOW)
    lock_users([follower.id, player_id])
    player = get_visible_player(follower, player_id)
    followee_ids = list_followee_ids(follower.id)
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


@cache
def select_follower_count() -> Select[int]:
    return (
        select(func.count())
        .select_from(Follow)
        .join(User, User.id == Follow.follower_id)
        .where(
            Follow.followee_id == bindparam("player_id"),
            User.status != UserStatus.DELETION_REQUESTED,
        )
    )


def count_followers(player_id: UUID) -> int:
    return db.session.execute(select_follower_count(), {"player_id": player_id}).scalar_one()


@cache
def select_followed_results() -> Select[MatchRecord]:
    viewer_id = bindparam("viewer_id", type_=Uuid)
    sides = (Match.player_a_id, Match.player_b_id)
    id_statements = (
        select(Match.id)
        .where(
            build_id_condition(followee_column, "followee_ids"),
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
        select_match_records_by_id(*id_statements).order_by(*NEWEST_FIRST).limit(bindparam("limit"))
    )


def list_followed_results(viewer: User, limit: int) -> list[FollowedResult]:
    """Return the followed players' newest confirmed matches, except those against `viewer`."""
    followee_ids = list_followee_ids(viewer.id)
    if not followee_ids:
        return []
    since = get_current_time() - FOLLOWED_RESULT_WINDOW
    parameters = {
        "viewer_id": viewer.id,
        "followee_ids": followee_ids,
        "since": since,
        "limit": limit,
    }
    matches = db.session.scalars(select_followed_results(), parameters)
    return [FollowedResult(get_followed_player(match, followee_ids), match) for match in matches]


def get_followed_player(match: MatchRecord, followee_ids: list[UUID]) -> MatchPlayer:
    winner, loser = match.players if match.is_won_by_a else match.players[::-1]
    return winner if winner.id in followee_ids else loser
