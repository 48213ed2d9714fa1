from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.accounts.models import City, User
from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.rules.game_types import GameType
from cueline.rules.leagues import Movement, get_auto_close_time, get_season_end


class SeasonStatus(StrEnum):
    OPEN = "open"
    RUNNING = "running"
    CLOSED = "closed"


class LeagueGroup(Base):
    """Divisions linked by promotion and relegation. Players call the whole group a league."""

    __tablename__ = "league_groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)
    game_type: Mapped[GameType]
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    division_count: Mapped[int]
    """A `League` with a greater division number was removed and only keeps its past seasons."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    cancelled_at: Mapped[datetime | None]

    city: Mapped[City] = relationship()
    organizer: Mapped[User] = relationship()
    leagues: Mapped[list["League"]] = relationship(
        back_populates="group", order_by="League.division"
    )

    @property
    def is_cancelled(self) -> bool:
        return self.cancelled_at is not None

    @property
    def active_leagues(self) -> list["League"]:
        return self.leagues[: self.division_count]

    def get_local_date(self) -> date:
        """Return today's date in the time zone of the group's city."""
        return get_current_time().astimezone(ZoneInfo(self.city.time_zone)).date()


class League(Base):
    """One division of a group. Division 1 is the top."""

    __tablename__ = "leagues"
    __table_args__ = (UniqueConstraint("group_id", "division"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("league_groups.id"))
    division: Mapped[int]

    group: Mapped[LeagueGroup] = relationship(back_populates="leagues")


class Season(Base):
    __tablename__ = "seasons"
    __table_args__ = (
        UniqueConstraint("league_id", "number"),
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index("ix_seasons_running", "end_date", postgresql_where=text("status = 'running'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"))
    number: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date]
    status: Mapped[SeasonStatus] = mapped_column(default=SeasonStatus.OPEN)
    promote_count: Mapped[int]
    relegate_count: Mapped[int]
    started_at: Mapped[datetime | None]
    """Null in a closed season if the group was cancelled before the season started."""
    closed_at: Mapped[datetime | None]

    league: Mapped[League] = relationship()

    @property
    def group(self) -> LeagueGroup:
        return self.league.group

    @property
    def is_running(self) -> bool:
        return self.status is SeasonStatus.RUNNING

    @property
    def is_closed(self) -> bool:
        return self.status is SeasonStatus.CLOSED

    @property
    def ends_at(self) -> datetime:
        return get_season_end(self.end_date, self.group.city.time_zone)

    @property
    def auto_closes_at(self) -> datetime:
        return get_auto_close_time(self.end_date, self.group.city.time_zone)

    @property
    def accepts_challenges(self) -> bool:
        return self.is_running and get_current_time() < self.ends_at


class SeasonEntry(Base):
    """A player's row in a season table.

    A player has at most one entry with a null `left_at` among the unclosed seasons of a group.
    """

    __tablename__ = "season_entries"

    season_id: Mapped[UUID] = mapped_column(ForeignKey("seasons.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    points: Mapped[int] = mapped_column(default=0)
    played_count: Mapped[int] = mapped_column(default=0)
    won_count: Mapped[int] = mapped_column(default=0)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    """When the player joined the group. Later seasons inherit it."""
    left_at: Mapped[datetime | None]
    is_removed: Mapped[bool] = mapped_column(default=False)
    """True if the organizer removed the player, who then cannot rejoin during this season."""
    has_participated: Mapped[bool] = mapped_column(default=True)
    """False while a player whom the organizer added has neither reported nor confirmed a result."""
    position: Mapped[int | None]
    """Stored when the season closes, with `final_rating` and `movement`."""
    final_rating: Mapped[int | None]
    movement: Mapped[Movement | None]

    season: Mapped[Season] = relationship()
    user: Mapped[User] = relationship()
