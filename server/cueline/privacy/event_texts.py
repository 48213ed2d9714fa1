"""Purge of what an organizer typed into their events. The results stay for the entrants."""

from datetime import datetime

from sqlalchemy import delete, select

from cueline.accounts.models import City, User
from cueline.core.database import db
from cueline.leagues.models import LeagueGroup
from cueline.notifications.models import Notification
from cueline.notifications.service import LINK_PREFIX
from cueline.tournaments.models import Tournament


def erase_event_texts(organizer: User) -> None:
    """Erase names, descriptions and prizes. A reassigned event belongs to its new organizer."""
    event_paths = []
    for tournament in db.session.scalars(select(Tournament).filter_by(organizer_id=organizer.id)):
        tournament.name = build_neutral_name(tournament.city, tournament.starts_at)
        tournament.description = ""
        tournament.prizes = []
        event_paths.append(tournament.path)
    for group in db.session.scalars(select(LeagueGroup).filter_by(organizer_id=organizer.id)):
        group.name = build_neutral_name(group.city, group.created_at)
        group.description = ""
        event_paths.extend(f"leagues/{league.id}" for league in group.leagues)
    # Notifications about an event quote its name.
    for path in event_paths:
        is_about_event = Notification.link.startswith(LINK_PREFIX + path)
        db.session.execute(delete(Notification).where(is_about_event))


def build_neutral_name(city: City, time: datetime) -> str:
    """Return a name that needs no translation, such as "Leeds 2027"."""
    return f"{city.name} {time.year}"
