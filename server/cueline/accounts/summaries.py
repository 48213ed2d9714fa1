from dataclasses import dataclass
from uuid import UUID

from cueline.accounts.models import PublicIdentity, User, UserStatus
from cueline.core.records import RecordBundle


@dataclass(slots=True)
class PlayerSummary(PublicIdentity):
    """The columns of a user that `PlayerSummarySchema` reads."""

    id: UUID
    display_name: str
    photo_key: str | None
    status: UserStatus


PLAYER_SUMMARY = RecordBundle(PlayerSummary, User)
