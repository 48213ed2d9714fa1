import secrets
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cueline.core.clock import get_current_time
from cueline.core.database import Base
from cueline.core.localization import Language, LocalizedText, get_request_language

DELETED_PLAYER_NAME = LocalizedText(en="Deleted player", ru="Удалённый игрок")


class Role(StrEnum):
    PLAYER = "player"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETION_REQUESTED = "deletion_requested"


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (UniqueConstraint("name_key", "region_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    name_key: Mapped[str]
    region: Mapped[str | None]
    region_key: Mapped[str] = mapped_column(default="", index=True)
    """Empty when the city has no region."""
    country: Mapped[str | None]
    time_zone: Mapped[str]


class CityAlias(Base):
    """The name of a city that was merged into `city_id`, so that no sign-up creates it again."""

    __tablename__ = "city_aliases"

    name_key: Mapped[str] = mapped_column(primary_key=True)
    region_key: Mapped[str] = mapped_column(primary_key=True)
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True)


class PublicIdentity:
    """What other players see of an account. A `User` and a `PlayerSummary` share it."""

    display_name: str
    photo_key: str | None
    status: UserStatus

    @property
    def is_deleted(self) -> bool:
        return self.status is UserStatus.DELETION_REQUESTED

    @property
    def public_name(self) -> str:
        """The name that other players see, in the language of the request."""
        # Parsing `Accept-Language` for every row would slow long lists down.
        return (
            self.get_public_name(get_request_language()) if self.is_deleted else self.display_name
        )

    def get_public_name(self, language: Language) -> str:
        return DELETED_PLAYER_NAME.render(language) if self.is_deleted else self.display_name

    @property
    def photo_url(self) -> str | None:
        return None if self.is_deleted else build_photo_url(self.photo_key)


class User(PublicIdentity, Base):
    """An account. A purge empties the personal columns and keeps the row as an anonymous id."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_search_name",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index("ix_users_inactive", "id", postgresql_where=text("status <> 'active'")),
        Index(
            "ix_users_under_suspension",
            "id",
            postgresql_where=text(
                "suspension_reason IS NOT NULL OR suspended_email_hash IS NOT NULL"
            ),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex(16))
    """The subject of this account's tokens."""
    email: Mapped[str | None] = mapped_column(unique=True)
    suspended_email_hash: Mapped[str | None] = mapped_column(index=True)
    """Set by the purge of a suspended account, so that the address cannot sign up again."""
    display_name: Mapped[str]
    search_name: Mapped[str]
    birth_date: Mapped[date | None]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"), index=True, nullable=True)
    """Null only after a purge."""
    photo_key: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    reputation: Mapped[int] = mapped_column(default=0)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    suspension_reason: Mapped[str | None]
    """Set exactly while the account is suspended; a deletion request keeps it."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    purge_at: Mapped[datetime | None] = mapped_column(index=True)
    """When the personal data of a deleted account is due for removal; null again once removed."""

    city: Mapped[City] = relationship()

    @property
    def is_active(self) -> bool:
        return self.status is UserStatus.ACTIVE

    @hybrid_property
    def is_under_suspension(self) -> bool:
        """Whether a suspension stands. Unlike `status`, this outlasts a deletion and its purge."""
        return self.suspension_reason is not None or self.suspended_email_hash is not None

    @is_under_suspension.inplace.expression
    @classmethod
    def _build_suspension_condition(cls) -> ColumnElement[bool]:
        return cls.suspension_reason.is_not(None) | cls.suspended_email_hash.is_not(None)

    @property
    def is_moderator(self) -> bool:
        return self.role is Role.MODERATOR


def build_photo_url(photo_key: str | None) -> str | None:
    """Return the path of the photo on this server."""
    return None if photo_key is None else f"/photos/{photo_key}"


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    language: Mapped[Language]
    code_hash: Mapped[str | None]
    """Null until the worker has generated the code."""
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its tokens and its push token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    generation: Mapped[int] = mapped_column(default=0)
    """The number of the newest refresh token."""
    push_token: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
