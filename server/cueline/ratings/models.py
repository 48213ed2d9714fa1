from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.rules.game_types import GameType


class Rating(Base):
    """A player's current rating. The first rated match of the game type creates the row."""

    __tablename__ = "ratings"
    __table_args__ = (
        CheckConstraint("rated_opponent_count BETWEEN 0 AND rated_matches", name="valid_counts"),
        Index(
            "ix_ratings_by_city",
            "active_city_id",
            "game_type",
            "value",
            postgresql_include=["user_id", "rated_matches", "rated_opponent_count"],
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    game_type: Mapped[GameType] = mapped_column(primary_key=True)
    value: Mapped[int]
    rated_matches: Mapped[int]
    rated_opponent_count: Mapped[int]
    """The number of distinct opponents in the rated matches."""
    active_city_id: Mapped[UUID | None] = mapped_column(deferred=True)
    """The user's city while their account is active. Only the triggers of the database write it."""
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class ReputationReason(StrEnum):
    MATCH_PLAYED = "match_played"
    DISPUTE_UPHELD = "dispute_upheld"
    REPORT_ACTIONED = "report_actioned"


class ReputationEntry(Base):
    """One term of `User.reputation`. Deleting the row reverses it."""

    __tablename__ = "reputation_entries"
    __table_args__ = (
        UniqueConstraint("incident_id", "reason", "user_id"),
        Index(None, "user_id", "reason", "id", postgresql_include=["points"]),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[ReputationReason]
    points: Mapped[int]
    incident_id: Mapped[UUID]
    """The id of the match concerned, or of the report if it concerns no match."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def disputed_match_id(self) -> UUID | None:
        return self.incident_id if self.reason is ReputationReason.DISPUTE_UPHELD else None
