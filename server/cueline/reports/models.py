from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cueline.core.clock import get_current_time
from cueline.core.database import Base


class ReportTargetType(StrEnum):
    USER = "user"
    MATCH = "match"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ReportTrigger(StrEnum):
    """The pattern for which the system opened a report."""

    DISMISSED_DISPUTES = "dismissed_disputes"
    ONE_SIDED_PAIR = "one_sided_pair"
    ORGANIZER_OWN_WIN = "organizer_own_win"
    ORGANIZER_DISCARDED_LOSS = "organizer_discarded_loss"


class Report(Base):
    """A request for a moderator's review, from a player or from the system."""

    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "created_at", postgresql_where=text("status = 'open'")),
        Index(
            "ix_reports_one_open_per_reporter",
            "reporter_id",
            "target_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        CheckConstraint("reporter_id IS NULL OR trigger IS NULL", name="one_source"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """No response contains it, so that reporters stay anonymous."""
    reason: Mapped[str | None]
    trigger: Mapped[ReportTrigger | None]
    counterpart_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The losing player of a one-sided pair."""
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    closed_at: Mapped[datetime | None]
