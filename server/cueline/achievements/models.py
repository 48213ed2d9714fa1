from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cueline.achievements.definitions import ACHIEVEMENT_BY_CODE, AchievementCode
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.core.localization import LocalizedText


class UserAchievement(Base):
    __tablename__ = "user_achievements"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code: Mapped[AchievementCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_revealed: Mapped[bool] = mapped_column(default=False)
    source_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    """The tournaments or seasons that granted it. It is revoked with the last of them."""

    @property
    def title(self) -> LocalizedText:
        return ACHIEVEMENT_BY_CODE[self.code].title

    @property
    def condition(self) -> LocalizedText:
        return ACHIEVEMENT_BY_CODE[self.code].condition
