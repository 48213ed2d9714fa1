from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import User
from cueline.clubs.models import Club
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.matches.models import Match
from cueline.rules.game_types import GameType

INVITE_LIFETIME = timedelta(days=7)


class InviteStatus(StrEnum):
    OPEN = "open"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    COUNTERED = "countered"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class Invite(Base):
    """A proposed match. With `league_season_id` it is a league challenge."""

    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "uq_invites_open_pair",
            text("LEAST(from_id, to_id)"),
            text("GREATEST(from_id, to_id)"),
            "game_type",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index("ix_invites_open", "expires_at", postgresql_where=text("status = 'open'")),
        Index(None, "from_id", "status"),
        Index(None, "to_id", "status"),
        CheckConstraint("from_id <> to_id", name="distinct_users"),
        CheckConstraint("(status = 'accepted') = (match_id IS NOT NULL)", name="match_if_accepted"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    from_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    to_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    game_type: Mapped[GameType]
    proposed_at: Mapped[datetime]
    club_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clubs.id", ondelete="SET NULL"), index=True
    )
    league_season_id: Mapped[UUID | None] = mapped_column(ForeignKey("seasons.id"), index=True)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.OPEN)
    countered_invite_id: Mapped[UUID | None] = mapped_column(ForeignKey("invites.id"), unique=True)
    """The invite to which this one is the counter-offer."""
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"), unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(
        default=lambda: get_current_time() + INVITE_LIFETIME
    )

    sender: Mapped[User] = relationship(foreign_keys=[from_id])
    recipient: Mapped[User] = relationship(foreign_keys=[to_id])
    club: Mapped[Club | None] = relationship()
    match: Mapped[Match | None] = relationship()
    countered_invite: Mapped["Invite | None"] = relationship(
        remote_side="Invite.id", back_populates="counter_offer"
    )
    counter_offer: Mapped["Invite | None"] = relationship(back_populates="countered_invite")

    @property
    def player_ids(self) -> tuple[UUID, UUID]:
        return self.from_id, self.to_id

    @property
    def current_status(self) -> InviteStatus:
        """`status`, but expired from `expires_at` on, even before the periodic task stores that."""
        is_overdue = self.status is InviteStatus.OPEN and self.expires_at <= get_current_time()
        return InviteStatus.EXPIRED if is_overdue else self.status

    @property
    def is_time_passed(self) -> bool:
        return self.proposed_at <= get_current_time()
