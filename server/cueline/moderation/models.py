from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.matches.models import Match


class CaseKind(StrEnum):
    DISPUTE = "dispute"
    REPORT = "report"
    SYSTEM_REPORT = "system_report"
    HELD_MATCH = "held_match"
    """A pending match of a suspended player."""
    CLUB = "club"
    LEAGUE = "league"
    TOURNAMENT = "tournament"


class ModerationAction(StrEnum):
    UPHOLD_DISPUTE = "uphold_dispute"
    DISMISS_DISPUTE = "dismiss_dispute"
    DISMISS_REPORT = "dismiss_report"
    CONFIRM_MATCH = "confirm_match"
    VOID_MATCH = "void_match"
    RESTORE_MATCH = "restore_match"
    WARN = "warn"
    SUSPEND = "suspend"
    UNSUSPEND = "unsuspend"
    REMOVE_PHOTO = "remove_photo"
    REMOVE_NAME = "remove_name"
    REVERSE_PENALTY = "reverse_penalty"
    APPROVE_CLUB = "approve_club"
    REJECT_CLUB = "reject_club"
    REASSIGN_EVENT = "reassign_event"
    CANCEL_EVENT = "cancel_event"
    EDIT_CITY = "edit_city"
    MERGE_CITY = "merge_city"


class AuditEntry(Base):
    """One action of a moderator. Only a purge changes the row, by erasing its text."""

    __tablename__ = "audit_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[ModerationAction]
    reason: Mapped[str | None]
    player_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """The user at whom the action was aimed, or whose club or event it concerned."""
    new_organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"), index=True)
    club_id: Mapped[UUID | None] = mapped_column(index=True)
    """Not a foreign key, because a rejection deletes the club."""
    subject_name: Mapped[str | None]
    """The name of the club, event or city, which may no longer exist."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    moderator: Mapped[User] = relationship(foreign_keys=[moderator_id])
    player: Mapped[User | None] = relationship(foreign_keys=[player_id])
    new_organizer: Mapped[User | None] = relationship(foreign_keys=[new_organizer_id])
    match: Mapped[Match | None] = relationship()
