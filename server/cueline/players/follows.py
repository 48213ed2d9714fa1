from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, select, union

from cueline.accounts.blocks import select_hidden_user_ids
from cueline.accounts.models import User, UserStatus
from cueline.accounts.users import lock_users
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.matches.models import Match, MatchStatus
from cueline.matches.queries import MATCH_LOAD_OPTIONS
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


def select_followee_ids(follower_id: UUID) -> Select[UUID]:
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


def list_followed_results(viewer: User, limit: int) -> list[FollowedResult]:
    """Return the followed players' newest confirmed matches, except those against `viewer`."""
    followee_ids = set(db.session.scalars(select_followee_ids(viewer.id)))
    if not followee_ids:
        return []
    candidates = union(
        *(
            select(Match.id)
            .where(
                followee_column.in_(followee_ids),
                opponent_column != viewer.id,
                opponent_column.not_in(select_hidden_user_ids(viewer.id)),
                Match.status == MatchStatus.CONFIRMED,
                Match.played_at >= get_current_time() - FOLLOWED_RESULT_WINDOW,
            )
            .order_by(Match.played_at.desc(), Match.id.desc())
            .limit(limit)
            for followee_column, opponent_column in (
                (Match.player_a_id, Match.player_b_id),
                (Match.player_b_id, Match.player_a_id),
            )
        )
    ).subquery()
    matches = db.session.scalars(
        select(Match)
        .join(candidates, candidates.c.id == Match.id)
        .options(*MATCH_LOAD_OPTIONS)
        .order_by(Match.played_at.desc(), Match.id.desc())
        .limit(limit)
    )
    return [FollowedResult(get_followed_player(match, followee_ids), match) for match in matches]


def get_followed_player(match: Match, followee_ids: set[UUID]) -> User:
    winner, loser = match.players if match.is_won_by_a else match.players[::-1]
    return winner if winner.id in followee_ids else loser
