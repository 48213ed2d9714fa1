"""An account that has used every feature, and has `MARKER` in all text by it or about it."""

from tests.clubs.factories import create_club
from tests.factories import create_moderator, create_user
from tests.invites.factories import create_invite
from tests.photos import upload_photo
from tests.players.factories import create_block, create_follow
from tests.public_pages.events import (
    create_league,
    create_tournament,
    enable_page,
    start_tournament,
)
from tests.results.factories import (
    create_confirmed_match,
    create_disputed_match,
    create_pending_match,
)

MARKER = "quillfeather"
TEXT = f"Something about {MARKER}"


def create_active_user(client, opponent):
    user = create_user(f"Ada {MARKER.title()}", email=f"{MARKER}@cueline.test")
    moderator = create_moderator()

    def send_request(method, path, body, sender=user):
        response = client.open(path, method=method, json=body, user=sender)
        assert response.status_code < 300, response.json

    send_request("POST", "/auth/code", {"email": user.email})
    send_request("PUT", "/me/push-token", {"token": MARKER})
    send_request("PATCH", "/me/notification-settings", {"followers": False})
    send_request("POST", "/clubs", {"name": TEXT, "address": TEXT})
    rejected_club = create_club(f"{MARKER} hall", suggested_by=user)
    upload_photo(client, user)
    create_follow(user, opponent)
    create_follow(opponent, user)
    create_block(user, create_user("Blocked Player"))
    create_invite(user, opponent)

    confirmed_match = create_confirmed_match(opponent, user)
    voided_match = create_confirmed_match(user, opponent)
    disputed_match = create_pending_match(opponent, user)
    send_request("POST", f"/matches/{disputed_match.id}/dispute", {"reason": TEXT})
    send_request("POST", f"/matches/{voided_match.id}/void", {"reason": TEXT}, moderator)
    dismissed_match = create_disputed_match(user, opponent)
    for path, body in [
        (f"cases/{dismissed_match.id}/decision", {"kind": "dispute", "action": "dismiss_dispute"}),
        (f"cases/{rejected_club.id}/decision", {"kind": "club", "action": "reject_club"}),
        (f"players/{user.id}/actions", {"action": "warn"}),
    ]:
        send_request("POST", f"/moderation/{path}", {**body, "reason": TEXT}, moderator)
    for reporter, target_type, target in [
        (user, "user", opponent),
        (opponent, "user", user),
        (opponent, "match", confirmed_match),
    ]:
        body = {"targetType": target_type, "targetId": str(target.id), "reason": TEXT}
        send_request("POST", "/reports", body, reporter)

    create_league(client, user, [user, opponent], name=TEXT, description=TEXT)
    tournament_id = create_tournament(
        client, user, entrants=[user, opponent], name=TEXT, description=TEXT
    )
    prizes = [{"place": 1, "description": TEXT}]
    send_request("PUT", f"/tournaments/{tournament_id}/prizes", {"prizes": prizes})
    start_tournament(client, user, tournament_id)
    enable_page(client, user, tournament_id)
    return user
