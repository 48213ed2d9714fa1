from datetime import datetime, timedelta

from cueline.core.clock import get_current_time
from cueline.invites.models import InviteStatus
from cueline.matches.models import MatchStatus
from tests.invites.factories import create_invite
from tests.photos import upload_photo
from tests.public_pages.events import create_league, create_tournament, enable_page
from tests.results.factories import create_confirmed_match, create_scheduled_match


def request_deletion(client, user):
    return client.post("/me/deletion", user=user)


def test_purge_is_scheduled_in_14_days(client, user):
    purge_at = datetime.fromisoformat(request_deletion(client, user).json["purgeAt"])

    assert abs(purge_at - get_current_time() - timedelta(days=14)) < timedelta(hours=1)


def test_other_sessions_are_revoked(client, user):
    headers = client.create_headers(user)

    request_deletion(client, user)

    assert client.get("/me", headers=headers).status_code == 401


def test_profile_is_hidden(client, user, opponent):
    request_deletion(client, user)

    assert client.get(f"/players/{user.id}", user=opponent).status_code == 404


def test_photo_is_hidden(client, user):
    photo_url = upload_photo(client, user).json["photoUrl"]

    request_deletion(client, user)

    assert client.get(photo_url).status_code == 404


def test_history_and_inbox_drop_the_name(client, user, opponent):
    create_confirmed_match(user, opponent)

    request_deletion(client, user)

    for path in ["/matches", "/notifications", "/home"]:
        assert "Mira" not in client.get(path, user=opponent).text


def test_invites_are_cancelled(client, user, opponent):
    invite = create_invite(opponent, user)

    request_deletion(client, user)

    assert invite.status is InviteStatus.CANCELLED


def test_scheduled_matches_are_cancelled(client, user, opponent):
    match = create_scheduled_match(user, opponent)

    request_deletion(client, user)

    assert match.status is MatchStatus.CANCELLED


def test_league_entries_are_withdrawn(client, user, opponent):
    league_id = create_league(client, opponent, [user])

    request_deletion(client, user)

    assert client.get(f"/leagues/{league_id}", user=opponent).json["rows"] == []


def test_tournament_entries_are_withdrawn(client, user, opponent):
    tournament_id = create_tournament(client, opponent, entrants=[user])

    request_deletion(client, user)

    assert client.get(f"/tournaments/{tournament_id}/entries", user=opponent).json["items"] == []


def test_public_pages_of_own_events_are_revoked(client, user):
    path = enable_page(client, user, create_tournament(client, user))

    request_deletion(client, user)

    assert client.get(path).status_code == 404
