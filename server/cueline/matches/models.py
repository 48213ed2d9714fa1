from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import (
    JSON,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Sequence,
    SmallInteger,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import User
from cueline.accounts.summaries import PlayerSummary
from cueline.clubs.models import Club
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.rules.eligibility import UnratedReason
from cueline.rules.game_types import GameType
from cueline.rules.leagues import FriendlyReason
from cueline.rules.scores import MAX_FRAMES

AUTO_CONFIRMATION_DELAY = timedelta(hours=72)
CONFIRMATION_SEQUENCE = Sequence("match_confirmation_sequence", metadata=Base.metadata)


class MatchStatus(StrEnum):
    SCHEDULED = "scheduled"
    PENDING_CONFIRMATION = "pending_confirmation"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    VOIDED = "voided"
    CANCELLED = "cancelled"


UNRESOLVED_STATUSES = (MatchStatus.PENDING_CONFIRMATION, MatchStatus.DISPUTED)


class ConfirmationMethod(StrEnum):
    OPPONENT = "opponent"
    AUTOMATIC = "automatic"
    ORGANIZER_ENTRY = "organizer_entry"
    ORGANIZER_APPROVAL = "organizer_approval"
    MODERATOR = "moderator"


def create_partial_index(name: str, condition: str, *columns: str) -> Index:
    return Index(f"ix_matches_{name}", *columns, postgresql_where=text(condition))


@dataclass(slots=True)
class MatchPlayer(PlayerSummary):
    """A player of a `MatchRecord`."""

    is_under_suspension: bool


Player = TypeVar("Player", bound=User | MatchPlayer)


class MatchProperties(Generic[Player]):
    """The values derived from a match's columns. A `Match` and a `MatchRecord` share them."""

    status: MatchStatus
    player_a_id: UUID
    player_b_id: UUID
    player_a: Player
    player_b: Player
    frames_a: int | None
    frames_b: int | None
    rating_before_a: int | None
    rating_before_b: int | None
    rating_delta_a: int | None
    rating_delta_b: int | None
    reported_at: datetime | None
    released_at: datetime | None

    @property
    def player_ids(self) -> tuple[UUID, UUID]:
        return self.player_a_id, self.player_b_id

    @property
    def players(self) -> tuple[Player, Player]:
        return self.player_a, self.player_b

    @property
    def winner_id(self) -> UUID | None:
        if self.frames_a is None or self.frames_b is None:
            return None
        return self.player_a_id if self.frames_a > self.frames_b else self.player_b_id

    @property
    def loser_id(self) -> UUID | None:
        return None if self.winner_id is None else self.get_opponent_id(self.winner_id)

    @property
    def is_won_by_a(self) -> bool:
        return self.winner_id == self.player_a_id

    @property
    def rating_after_a(self) -> int | None:
        return add_delta(self.rating_before_a, self.rating_delta_a)

    @property
    def rating_after_b(self) -> int | None:
        return add_delta(self.rating_before_b, self.rating_delta_b)

    @property
    def is_pending(self) -> bool:
        return self.status is MatchStatus.PENDING_CONFIRMATION

    @property
    def is_under_review(self) -> bool:
        """Whether a moderator has to decide this pending match, because a player is suspended."""
        return self.is_pending and any(player.is_under_suspension for player in self.players)

    @property
    def auto_confirms_at(self) -> datetime | None:
        if not self.is_pending or self.is_under_review or self.reported_at is None:
            return None
        return max(self.reported_at, self.released_at or self.reported_at) + AUTO_CONFIRMATION_DELAY

    def get_opponent_id(self, player_id: UUID) -> UUID:
        return self.player_b_id if player_id == self.player_a_id else self.player_a_id

    def get_opponent(self, player_id: UUID) -> Player:
        return self.player_b if player_id == self.player_a_id else self.player_a


class Match(MatchProperties[User], Base):
    __tablename__ = "matches"
    # No index holds a rating column and pages keep free space, so a replay updates rows in place.
    __table_args__ = (
        Index("ix_matches_history_a", "player_a_id", "played_at", "id", "game_type", "status"),
        Index("ix_matches_history_b", "player_b_id", "played_at", "id", "game_type", "status"),
        Index("ix_matches_pair", "player_a_id", "player_b_id", "played_at"),
        Index("ix_matches_sequence_a", "player_a_id", "game_type", "confirmation_sequence"),
        Index("ix_matches_sequence_b", "player_b_id", "game_type", "confirmation_sequence"),
        create_partial_index("scheduled", "status = 'scheduled'", "played_at"),
        create_partial_index("pending", "status = 'pending_confirmation'", "confirmer_id"),
        create_partial_index("disputed", "status = 'disputed'", "disputed_at"),
        create_partial_index("club_id", "club_id IS NOT NULL", "club_id"),
        create_partial_index(
            "league_season_id", "league_season_id IS NOT NULL", "league_season_id", "played_at"
        ),
        create_partial_index(
            "tournament_match_id", "tournament_match_id IS NOT NULL", "tournament_match_id"
        ),
        CheckConstraint("player_a_id <> player_b_id", name="distinct_players"),
        CheckConstraint(
            f"frames_a BETWEEN 0 AND {MAX_FRAMES} AND frames_b BETWEEN 0 AND {MAX_FRAMES}"
            " AND frames_a <> frames_b",
            name="valid_score",
        ),
        CheckConstraint(
            "status IN ('scheduled', 'cancelled')"
            " OR num_nulls(frames_a, frames_b, reporter_id, reported_at) = 0",
            name="result_is_complete",
        ),
        CheckConstraint(
            "status <> 'confirmed' OR (confirmation_sequence IS NOT NULL"
            " AND rated = (unrated_reason IS NULL))",
            name="confirmation_is_complete",
        ),
        CheckConstraint("status = 'confirmed' OR NOT rated", name="rated_is_confirmed"),
        CheckConstraint(
            "num_nonnulls(rating_before_a, rating_before_b, rated_count_before_a,"
            " rated_count_before_b, rating_delta_a, rating_delta_b) = 6 * rated::int",
            name="rating_values_if_rated",
        ),
        CheckConstraint(
            "league_season_id IS NULL OR tournament_match_id IS NULL", name="one_event"
        ),
        {"postgresql_with": {"fillfactor": 85}},
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    game_type: Mapped[GameType]
    status: Mapped[MatchStatus]
    player_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    player_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    frames_a: Mapped[int | None] = mapped_column(SmallInteger)
    frames_b: Mapped[int | None] = mapped_column(SmallInteger)
    played_at: Mapped[datetime]
    """Equal to `scheduled_at` until a result is reported."""
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id", ondelete="SET NULL"))
    league_season_id: Mapped[UUID | None] = mapped_column(ForeignKey("seasons.id"))
    friendly_reason: Mapped[FriendlyReason | None]
    """Set if the result was reported for a league season and failed its rules."""
    tournament_match_id: Mapped[UUID | None]

    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    confirmer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The player who may confirm or dispute the report."""
    client_request_id: Mapped[UUID | None] = mapped_column(unique=True)
    confirmation_method: Mapped[ConfirmationMethod | None]
    confirmation_sequence: Mapped[int | None] = mapped_column(BigInteger, unique=True)
    """The order in which ratings are applied. A void keeps it, so that a restore can reuse it."""

    rated: Mapped[bool] = mapped_column(default=False)
    """Whether the match counts for ratings now. A void clears it and keeps `unrated_reason`."""
    unrated_reason: Mapped[UnratedReason | None]
    rating_before_a: Mapped[int | None]
    rating_before_b: Mapped[int | None]
    rated_count_before_a: Mapped[int | None] = mapped_column(SmallInteger)
    rated_count_before_b: Mapped[int | None] = mapped_column(SmallInteger)
    rating_delta_a: Mapped[int | None] = mapped_column(SmallInteger)
    rating_delta_b: Mapped[int | None] = mapped_column(SmallInteger)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    scheduled_at: Mapped[datetime | None]
    reported_at: Mapped[datetime | None]
    opened_at: Mapped[datetime | None]
    """When the confirmer first opened the report."""
    reminded_at: Mapped[datetime | None]
    released_at: Mapped[datetime | None]
    """When a suspension that held the pending match ended. Nobody could confirm it until then."""
    disputed_at: Mapped[datetime | None]
    dispute_reason: Mapped[str | None]
    confirmed_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    restored_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    player_a: Mapped[User] = relationship(foreign_keys=[player_a_id])
    player_b: Mapped[User] = relationship(foreign_keys=[player_b_id])
    club: Mapped[Club | None] = relationship()


class HistorySnapshot(Base):
    """A player's `History` as of some confirmation; see `matches.history`."""

    __tablename__ = "history_snapshots"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    match_count: Mapped[int]
    """0 marks an invalid snapshot, because deleting hundreds would slow a replay down."""
    history: Mapped[dict[str, Any]] = mapped_column(JSON)
    """JSON, because PostgreSQL returns that as stored but converts JSONB value by value."""


def add_delta(rating: int | None, delta: int | None) -> int | None:
    return None if rating is None or delta is None else rating + delta
