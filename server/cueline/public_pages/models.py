import secrets
from uuid import UUID

from flask import current_app
from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.core.database import Base
from cueline.leagues.models import LeagueGroup
from cueline.tournaments.models import Tournament

# A link may be typed with a TV remote: no capitals and no look-alike characters. 99 bits in all.
TOKEN_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"
TOKEN_LENGTH = 20

Event = Tournament | LeagueGroup


def generate_token() -> str:
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH))


class PublicPage(Base):
    """The link to an event's page. Deleting the row revokes the link for good."""

    __tablename__ = "public_pages"
    __table_args__ = (
        CheckConstraint("num_nonnulls(tournament_id, league_group_id) = 1", name="one_event"),
    )

    token: Mapped[str] = mapped_column(primary_key=True, default=generate_token)
    tournament_id: Mapped[UUID | None] = mapped_column(ForeignKey("tournaments.id"), unique=True)
    league_group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("league_groups.id"), unique=True
    )

    tournament: Mapped[Tournament | None] = relationship()
    league_group: Mapped[LeagueGroup] = relationship()
    """Null exactly when `tournament` is set."""

    @property
    def event(self) -> Event:
        return self.tournament or self.league_group

    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/p/{self.token}"
