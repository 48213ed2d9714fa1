from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import Base


class NotificationCategory(StrEnum):
    INVITES = "invites"
    RESULTS = "results"
    LEAGUES = "leagues"
    TOURNAMENTS = "tournaments"
    ACHIEVEMENTS = "achievements"
    FOLLOWERS = "followers"
    ACCOUNT = "account"
    """Moderators' decisions, which cannot be muted."""


class Notification(Base):
    """An inbox row. Its text holds no player's name, so a rename or deletion shows at once."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    category: Mapped[NotificationCategory]
    titles: Mapped[dict[str, Any]]
    """The title by language, with `{actor}` in place of the actor's name."""
    bodies: Mapped[dict[str, Any]]
    link: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    read_at: Mapped[datetime | None]

    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])


class MutedCategory(Base):
    """A category for which the user wants no push. Its inbox rows are still stored."""

    __tablename__ = "muted_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
