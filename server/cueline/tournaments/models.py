from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from cueline.accounts.models import City, PublicIdentity, User
from cueline.clubs.models import Club
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.rules.brackets.layout import (
    BracketNode,
    TournamentFormat,
    build_layout,
)
from cueline.rules.game_types import GameType

DEFAULT_RACE_TO = 5


class TournamentScope(StrEnum):
    LOCAL = "local"
    REGIONAL = "regional"


class TournamentStatus(StrEnum):
    REGISTRATION = "registration"
    LIVE = "live"
    FINISHED = "finished"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (TournamentStatus.REGISTRATION, TournamentStatus.LIVE)


def get_entrant_name(user: PublicIdentity | None, guest_name: str | None) -> str:
    return user.public_name if user else str(guest_name)


class Tournament(Base):
    __tablename__ = "tournaments"
    __table_args__ = (Index(None, "city_id", "status", "starts_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    club_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clubs.id", ondelete="SET NULL"), index=True
    )
    scope: Mapped[TournamentScope]
    game_type: Mapped[GameType]
    format: Mapped[TournamentFormat]
    race_to: Mapped[int] = mapped_column(default=DEFAULT_RACE_TO)
    max_entrants: Mapped[int]
    entrant_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[TournamentStatus] = mapped_column(
        default=TournamentStatus.REGISTRATION, index=True
    )
    starts_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    is_check_in_open: Mapped[bool] = mapped_column(default=False)
    is_seeded_manually: Mapped[bool] = mapped_column(default=False)
    has_bracket: Mapped[bool] = mapped_column(default=False)
    bracket_version: Mapped[int] = mapped_column(default=0)
    """Grows by one with each change of the bracket's rows."""
    table_count: Mapped[int] = mapped_column(default=0)
    auto_assign_tables: Mapped[bool] = mapped_column(default=False)
    is_entered: Mapped[bool] = query_expression()
    """Whether the viewer is an entrant. Only list queries load it."""

    organizer: Mapped[User] = relationship()
    city: Mapped[City] = relationship()
    club: Mapped[Club | None] = relationship()
    entries: Mapped[list["TournamentEntry"]] = relationship(
        back_populates="tournament", order_by="TournamentEntry.seed", cascade="all, delete-orphan"
    )
    prizes: Mapped[list["Prize"]] = relationship(
        back_populates="tournament", order_by="Prize.place", cascade="all, delete-orphan"
    )
    champion: Mapped["TournamentEntry | None"] = relationship(
        primaryjoin="and_(TournamentEntry.tournament_id == Tournament.id, "
        "TournamentEntry.final_place == 1)",
        viewonly=True,
    )

    @property
    def is_round_robin(self) -> bool:
        return self.format is TournamentFormat.ROUND_ROBIN

    @property
    def is_draft(self) -> bool:
        """Whether the bracket, if there is one, is visible to the organizer alone."""
        return self.started_at is None

    @property
    def layout(self) -> Sequence[BracketNode]:
        return build_layout(self.format, self.entrant_count)

    @property
    def path(self) -> str:
        """The deep link of this tournament, without the scheme."""
        return f"tournaments/{self.id}"

    def find_entry(self, user_id: UUID) -> "TournamentEntry | None":
        return next((entry for entry in self.entries if entry.user_id == user_id), None)


class TournamentEntry(Base):
    """A registered player, or a guest who has a name and no account."""

    __tablename__ = "tournament_entries"
    __table_args__ = (
        UniqueConstraint("tournament_id", "user_id"),
        CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="user_or_guest"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    guest_name: Mapped[str | None]
    seed: Mapped[int]
    seeding_rating: Mapped[int | None]
    """The player's rating when the entries were last seeded."""
    registered_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_checked_in: Mapped[bool] = mapped_column(default=False)
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    final_place: Mapped[int | None]

    tournament: Mapped[Tournament] = relationship(back_populates="entries")
    user: Mapped[User | None] = relationship(lazy="joined")

    @property
    def display_name(self) -> str:
        return get_entrant_name(self.user, self.guest_name)

    @property
    def public_rating(self) -> int | None:
        return None if self.user and self.user.is_deleted else self.seeding_rating

    @property
    def prizes(self) -> list["Prize"]:
        return [prize for prize in self.tournament.prizes if prize.is_won_by(self)]


class Prize(Base):
    __tablename__ = "prizes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"), index=True)
    place: Mapped[int]
    description: Mapped[str]
    winning_place: Mapped[int | None]
    """The final place that takes this prize: 3 for a fourth prize when two players share third."""

    tournament: Mapped[Tournament] = relationship(back_populates="prizes")

    @property
    def winners(self) -> list[TournamentEntry]:
        if self.winning_place is None:
            return []
        return [entry for entry in self.tournament.entries if self.is_won_by(entry)]

    @property
    def winner_id(self) -> UUID | None:
        winners = self.winners
        return winners[0].user_id if len(winners) == 1 else None

    def is_won_by(self, entry: TournamentEntry) -> bool:
        return entry.final_place is not None and entry.final_place == self.winning_place
