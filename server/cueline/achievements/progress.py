"""A player's own view of their achievements."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update

from cueline.accounts.models import User
from cueline.achievements.definitions import ACHIEVEMENTS, Achievement, AchievementCode
from cueline.achievements.metrics import measure_player
from cueline.achievements.models import UserAchievement
from cueline.achievements.service import list_earned_achievements
from cueline.core.database import db


@dataclass(frozen=True)
class AchievementProgress:
    achievement: Achievement
    progress: int
    earned_at: datetime | None = None
    is_new: bool = False


def list_achievement_progress(user: User) -> list[AchievementProgress]:
    value_by_metric = measure_player(user.id)
    earned_by_code = {earned.code: earned for earned in list_earned_achievements(user.id)}
    items = []
    for achievement in ACHIEVEMENTS:
        if earned := earned_by_code.get(achievement.code):
            is_new = not earned.is_revealed
            item = AchievementProgress(achievement, achievement.target, earned.earned_at, is_new)
        else:
            value = value_by_metric[achievement.metric] if achievement.metric else 0
            item = AchievementProgress(achievement, min(value, achievement.target))
        items.append(item)
    return items


def mark_achievements_revealed(user: User, codes: Sequence[AchievementCode]) -> None:
    db.session.execute(
        update(UserAchievement)
        .where(UserAchievement.user_id == user.id, UserAchievement.code.in_(codes))
        .values(is_revealed=True)
    )
