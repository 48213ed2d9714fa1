from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from cueline.accounts.models import City, User
from cueline.clubs.models import Club
from cueline.core.database import db, lock_row
from cueline.core.errors import Refusal, RefusalError
from cueline.core.localization import LocalizedText
from cueline.core.realtime import publish_change
from cueline.core.text import build_name_key
from cueline.core.transaction import Transaction

MAX_PENDING_SUGGESTIONS = 5

CLUB_NOT_FOUND = Refusal(
    "club_not_found",
    404,
    LocalizedText(en="That club isn’t listed any more.", ru="Этого клуба больше нет в списке."),
)
CLUB_EXISTS = Refusal(
    "club_exists",
    409,
    LocalizedText(
        en="That club is already listed, or is waiting for approval.",
        ru="Этот клуб уже есть в списке или ждёт одобрения.",
    ),
)
CLUB_ALREADY_APPROVED = Refusal(
    "club_already_approved",
    409,
    LocalizedText(en="That club has already been approved.", ru="Этот клуб уже одобрен."),
)
TOO_MANY_SUGGESTIONS = Refusal(
    "too_many_suggestions",
    409,
    LocalizedText(
        en="You have {count} clubs waiting for approval. Suggest more once they are reviewed.",
        ru="{count} ваших клубов ждут одобрения. Предложите новые, когда их проверят.",
    ),
)


@dataclass(frozen=True)
class ClubDetails:
    name: str
    address: str | None = None
    lat: float | None = None
    lng: float | None = None
    tables: int | None = None

    @classmethod
    def from_fields(cls, data: dict[str, Any]) -> "ClubDetails":
        """Build the details from the loaded fields of `ClubDetailsSchema`."""
        return cls(data["name"], data["address"] or None, data["lat"], data["lng"], data["tables"])


def get_approved_club(club_id: UUID) -> Club:
    """Return a club that may be chosen for a match or an event, or refuse with 404."""
    club = db.session.get(Club, club_id)
    if club is None or not club.approved:
        raise RefusalError(CLUB_NOT_FOUND)
    return club


def get_visible_club(user: User, club_id: UUID) -> Club:
    """Return the club. Only its author and moderators see an unapproved suggestion."""
    club = db.session.get(Club, club_id)
    if club is None or not (club.approved or user.is_moderator or club.suggested_by_id == user.id):
        raise RefusalError(CLUB_NOT_FOUND)
    return club


def find_duplicate_club(city: City, details: ClubDetails) -> Club | None:
    """Return the namesake in `city`. Only two different addresses tell branches apart."""
    address_key = build_name_key(details.address or "")
    namesakes = db.session.scalars(
        select(Club).where(Club.city_id == city.id, Club.name_key == build_name_key(details.name))
    )
    for club in namesakes:
        if not address_key or build_name_key(club.address or "") in ("", address_key):
            return club
    return None


def create_club(city: City, details: ClubDetails, suggested_by: User | None = None) -> Club:
    """Create a club, which is approved at once unless a player suggested it."""
    club = Club(
        **asdict(details),
        name_key=build_name_key(details.name),
        city=city,
        suggested_by=suggested_by,
        approved=suggested_by is None,
    )
    db.session.add(club)
    db.session.flush()
    return club


def suggest_club(user: User, city: City, details: ClubDetails) -> Club:
    lock_row(City, city.id)
    if find_duplicate_club(city, details) is not None:
        raise RefusalError(CLUB_EXISTS)
    pending_count = db.session.scalars(
        select(func.count()).where(Club.suggested_by_id == user.id, ~Club.approved)
    ).one()
    if pending_count >= MAX_PENDING_SUGGESTIONS:
        raise RefusalError(TOO_MANY_SUGGESTIONS, count=MAX_PENDING_SUGGESTIONS)
    return create_club(city, details, suggested_by=user)


def approve_club(transaction: Transaction, club: Club) -> None:
    lock_suggestion(transaction, club).approved = True


def reject_club(transaction: Transaction, club: Club) -> None:
    """Delete the suggestion. No match or event can refer to an unapproved club."""
    db.session.delete(lock_suggestion(transaction, club))


def lock_suggestion(transaction: Transaction, club: Club) -> Club:
    """Lock the unapproved `club` for a decision, and refresh its author's list afterwards."""
    club = lock_row(Club, club.id)
    if club.approved:
        raise RefusalError(CLUB_ALREADY_APPROVED)
    if club.suggested_by_id is not None:
        publish_change(transaction, [club.suggested_by_id], "clubs")
    return club
