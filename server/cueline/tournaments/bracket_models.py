from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import User
from cueline.core.database import Base
from cueline.matches.models import Match
from cueline.rules.brackets.layout import BracketSection
from cueline.rules.brackets.resolution import MatchState
from cueline.tournaments.models import Tournament, TournamentEntry

OPEN_STATES = (MatchState.WAITING, MatchState.READY)
DECIDED_STATES = (MatchState.PLAYED, MatchState.WALKOVER)


class TournamentMatch(Base):
    """One row of a bracket: the stored form of a `ResolvedMatch`, plus its table and time."""

    __tablename__ = "tournament_matches"
    __table_args__ = (
        UniqueConstraint("tournament_id", "number"),
        Index(None, "tournament_id", "round"),
        Index(None, "tournament_id", "state", "number"),
        Index(
            "ix_tournament_matches_started",
            "tournament_id",
            "state",
            postgresql_where=text(
                "table_number IS NOT NULL OR provisional_frames_a IS NOT NULL"
                " OR match_id IS NOT NULL"
            ),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    tournament_id: Mapped[UUID] = mapped_column(ForeignKey("tournaments.id"))
    number: Mapped[int]
    bracket: Mapped[BracketSection]
    round: Mapped[int]
    slot: Mapped[int]
    next_match_id: Mapped[UUID | None]
    loser_next_match_id: Mapped[UUID | None]
    state: Mapped[MatchState]
    entry_a_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_entries.id"), index=True)
    entry_b_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournament_entries.id"), index=True)
    is_bye_a: Mapped[bool]
    is_bye_b: Mapped[bool]
    winner_entry_id: Mapped[UUID | None]
    frames_a: Mapped[int | None]
    frames_b: Mapped[int | None]
    provisional_frames_a: Mapped[int | None]
    """The running score, or the score of a report that is not confirmed yet."""
    provisional_frames_b: Mapped[int | None]
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"))
    """The report or result of this row. Walkovers and matches of guests have none."""
    scheduled_at: Mapped[datetime | None]
    table_number: Mapped[int | None]

    tournament: Mapped[Tournament] = relationship()
    entry_a: Mapped[TournamentEntry | None] = relationship(foreign_keys=[entry_a_id], viewonly=True)
    entry_b: Mapped[TournamentEntry | None] = relationship(foreign_keys=[entry_b_id], viewonly=True)
    match: Mapped[Match | None] = relationship()

    @property
    def entries(self) -> list[TournamentEntry]:
        return [entry for entry in (self.entry_a, self.entry_b) if entry is not None]

    @property
    def users(self) -> list[User]:
        """The account holders among the two sides, side A first."""
        return [entry.user for entry in self.entries if entry.user is not None]

    @property
    def player_a_id(self) -> UUID | None:
        return self.entry_a.user_id if self.entry_a else None

    @property
    def player_b_id(self) -> UUID | None:
        return self.entry_b.user_id if self.entry_b else None

    @property
    def is_playable(self) -> bool:
        """Whether both sides are known and nobody has reported a result."""
        return self.state is MatchState.READY and self.match is None

    def detach_match(self) -> None:
        """Unlink the report or result, which was really played and so remains as a friendly."""
        if self.match is not None:
            self.match.tournament_match_id = None
            self.match = None

    def clear_table_and_score(self) -> None:
        self.table_number = self.provisional_frames_a = self.provisional_frames_b = None
