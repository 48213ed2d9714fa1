"""Granting and revoking of achievements."""

from collections.abc import Iterable, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, select

from cueline.accounts.models import User
from cueline.achievements.definitions import ACHIEVEMENT_BY_CODE, ACHIEVEMENTS, AchievementCode
from cueline.achievements.metrics import measure_player
from cueline.achievements.models import UserAchievement
from cueline.core.database import db, lock_row
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.transaction import Transaction
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user

ACHIEVEMENT_EARNED = NotificationTemplate(
    NotificationCategory.ACHIEVEMENTS,
    title=LocalizedText(en="New badge: {badge}", ru="Новый значок: {badge}"),
    body=LocalizedText(en="{condition}: done!", ru="Задание «{condition}» выполнено!"),
)


@cache
def select_earned_achievements() -> Select[UserAchievement]:
    return (
        select(UserAchievement)
        .where(UserAchievement.user_id == bindparam("user_id"))
        .order_by(UserAchievement.earned_at.desc(), UserAchievement.code)
    )


def list_earned_achievements(user_id: UUID) -> Sequence[UserAchievement]:
    """Return the user's achievements, newest first."""
    return db.session.scalars(select_earned_achievements(), {"user_id": user_id}).all()


def update_achievements(transaction: Transaction, users: Iterable[User]) -> None:
    """Make the match-based achievements of `users` agree with their confirmed matches.

    The caller holds the result locks.
    """
    for user in users:
        if user.is_deleted:
            continue
        value_by_metric = measure_player(user.id)
        earned_codes = {earned.code for earned in list_earned_achievements(user.id)}
        for achievement in ACHIEVEMENTS:
            if achievement.metric is None:
                continue
            is_met = value_by_metric[achievement.metric] >= achievement.target
            if is_met and achievement.code not in earned_codes:
                add_achievement(transaction, user, achievement.code)
            elif not is_met and achievement.code in earned_codes:
                delete_achievement(user, achievement.code)


def grant_achievement(
    transaction: Transaction, user: User, code: AchievementCode, source_id: UUID
) -> None:
    """Grant `code` for the tournament or season `source_id`. Repeating it changes nothing."""
    if lock_row(User, user.id).is_deleted:
        return
    earned = find_achievement(user, code) or add_achievement(transaction, user, code)
    if source_id not in earned.source_ids:
        earned.source_ids = [*earned.source_ids, source_id]


def revoke_achievement(user: User, code: AchievementCode, source_id: UUID) -> None:
    """Undo `grant_achievement`. The user keeps `code` if another event also granted it."""
    lock_row(User, user.id)
    earned = find_achievement(user, code)
    if earned is None:
        return
    earned.source_ids = [other_id for other_id in earned.source_ids if other_id != source_id]
    if not earned.source_ids:
        db.session.delete(earned)


def find_achievement(user: User, code: AchievementCode) -> UserAchievement | None:
    return db.session.get(UserAchievement, (user.id, code), populate_existing=True)


def add_achievement(transaction: Transaction, user: User, code: AchievementCode) -> UserAchievement:
    earned = UserAchievement(user_id=user.id, code=code, source_ids=[])
    db.session.add(earned)
    achievement = ACHIEVEMENT_BY_CODE[code]
    notify_user(
        transaction,
        user,
        ACHIEVEMENT_EARNED,
        "achievements",
        badge=achievement.title,
        condition=achievement.condition,
    )
    publish_change(transaction, [user.id], "achievements")
    return earned


def delete_achievement(user: User, code: AchievementCode) -> None:
    db.session.execute(delete(UserAchievement).filter_by(user_id=user.id, code=code))
