"""Turning an event's public page on and off."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import User
from cueline.core.database import db, get_row
from cueline.core.errors import FORBIDDEN, RefusalError
from cueline.core.realtime import publish_event
from cueline.core.transaction import Transaction
from cueline.leagues.changes import get_league_room
from cueline.leagues.models import League, LeagueGroup
from cueline.leagues.queries import find_active_entry
from cueline.public_pages.models import Event, PublicPage
from cueline.tournaments.changes import get_tournament_room
from cueline.tournaments.models import Tournament


class PublicEventType(StrEnum):
    TOURNAMENT = "tournament"
    LEAGUE = "league"


@dataclass(frozen=True)
class PublicLink:
    url: str | None
    """None if the page is off, or if the viewer is neither the organizer nor an entrant."""
    can_manage: bool


def get_event(event_type: PublicEventType, event_id: UUID) -> Event:
    """Return the tournament, or the group of the league: all divisions share one page."""
    if event_type is PublicEventType.TOURNAMENT:
        return get_row(Tournament, event_id)
    return get_row(League, event_id).group


def build_page_key(event: Event) -> dict[str, UUID]:
    return {"tournament_id" if isinstance(event, Tournament) else "league_group_id": event.id}


def find_page(event: Event) -> PublicPage | None:
    return db.session.scalar(select(PublicPage).filter_by(**build_page_key(event)))


def is_entrant(event: Event, user: User) -> bool:
    if isinstance(event, Tournament):
        return event.find_entry(user.id) is not None
    return find_active_entry(event, user.id) is not None


def get_public_link(event: Event, viewer: User) -> PublicLink:
    is_organizer = event.organizer_id == viewer.id
    page = find_page(event)
    if page is None or not (is_organizer or is_entrant(event, viewer)):
        return PublicLink(None, is_organizer)
    return PublicLink(page.url, is_organizer)


def enable_page(transaction: Transaction, event: Event, organizer: User) -> None:
    """Create the event's link, unless it has one."""
    require_organizer(event, organizer)
    db.session.execute(insert(PublicPage).values(build_page_key(event)).on_conflict_do_nothing())
    publish_link_change(transaction, event)


def revoke_page(transaction: Transaction, event: Event, organizer: User) -> None:
    require_organizer(event, organizer)
    db.session.execute(delete(PublicPage).filter_by(**build_page_key(event)))
    publish_link_change(transaction, event)


def revoke_organizer_pages(transaction: Transaction, organizer: User) -> None:
    """Revoke the links of all the organizer's events, which nobody could turn off otherwise."""
    pages = db.session.scalars(
        select(PublicPage)
        .outerjoin(PublicPage.tournament)
        .outerjoin(PublicPage.league_group)
        .where(func.coalesce(Tournament.organizer_id, LeagueGroup.organizer_id) == organizer.id)
    ).all()
    for page in pages:
        revoke_page(transaction, page.event, organizer)


def require_organizer(event: Event, user: User) -> None:
    if event.organizer_id != user.id:
        raise RefusalError(FORBIDDEN)


def publish_link_change(transaction: Transaction, event: Event) -> None:
    if isinstance(event, Tournament):
        rooms = [get_tournament_room(event)]
    else:
        rooms = [get_league_room(league.id) for league in event.leagues]
    publish_event(transaction, "data:changed", {"tags": ["public_links"]}, *rooms)
