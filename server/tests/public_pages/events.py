"""Events created through the API, with the links of their public pages."""

from datetime import timedelta
from urllib.parse import urlsplit

from cueline.core.clock import get_current_time


def create_tournament(client, organizer, guest_names=(), entrants=(), **overrides):
    body = {
        "name": "Winter Open",
        "gameType": "pool",
        "format": "single_elim",
        "scope": "local",
        "maxEntrants": 128,
        "startsAt": (get_current_time() + timedelta(days=1)).isoformat(),
    }
    tournament_id = client.post("/tournaments", json=body | overrides, user=organizer).json["id"]
    for entrant in entrants:
        client.post(f"/tournaments/{tournament_id}/entries", user=entrant)
    for name in guest_names:
        client.post(f"/tournaments/{tournament_id}/guests", json={"name": name}, user=organizer)
    return tournament_id


def start_tournament(client, organizer, tournament_id):
    """Return the matches of the started bracket."""
    bracket = client.post(f"/tournaments/{tournament_id}/bracket", user=organizer).json
    client.post(f"/tournaments/{tournament_id}/start", user=organizer)
    return bracket["matches"]


def create_league(client, organizer, entrants=(), **overrides):
    today = get_current_time().date()
    body = {
        "name": "Leeds Ladder",
        "gameType": "pool",
        "divisionCount": 1,
        "startDate": today.isoformat(),
        "endDate": (today + timedelta(days=60)).isoformat(),
    }
    league_id = client.post("/leagues", json=body | overrides, user=organizer).json["id"]
    for entrant in entrants:
        client.post(f"/leagues/{league_id}/join", user=entrant)
    return league_id


def build_link_path(event_id, event_type="tournament"):
    return f"/public-link?eventType={event_type}&eventId={event_id}"


def enable_page(client, organizer, event_id, event_type="tournament"):
    """Return the path of the public page."""
    link = client.put(build_link_path(event_id, event_type), user=organizer).json
    return urlsplit(link["url"]).path
