from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from cueline.core.clock import get_current_time
from cueline.core.realtime import get_user_room
from cueline.rules.game_types import GameType
from tests.clubs.factories import create_club
from tests.concurrency import send_concurrently
from tests.database import count_request_queries
from tests.factories import create_suspended_user, create_user, create_users
from tests.invites.factories import create_invite
from tests.players.factories import BERLIN, create_block


def post_invite(client, sender, recipient, lead_time=timedelta(days=1), **fields):
    body = {
        "toId": str(recipient.id),
        "gameType": "pool",
        "proposedAt": (get_current_time() + lead_time).isoformat(),
    }
    return client.post("/invites", json=body | fields, user=sender)


def test_new_invite_is_open(client, user, opponent):
    response = post_invite(client, user, opponent)

    assert (response.status_code, response.json["status"]) == (201, "open")


def test_recipient_receives_the_socket_event(client, services, user, opponent):
    invite_id = post_invite(client, user, opponent).json["id"]

    payloads = services.event_publisher.get_payloads("invite:new", get_user_room(opponent.id))
    assert [payload["id"] for payload in payloads] == [invite_id]


def test_push_links_to_the_invite(client, services, user, opponent):
    invite_id = post_invite(client, user, opponent).json["id"]

    (message,) = services.push_sender.messages
    assert (message.user_id, message.link) == (opponent.id, f"cueline://invites/{invite_id}")


@time_machine.travel(datetime(2027, 7, 1, 18, 0, tzinfo=UTC), tick=False)
def test_push_gives_the_time_in_the_zone_of_the_recipient(services, user):
    create_invite(user, create_user(city=BERLIN))

    assert services.push_sender.messages[0].body == "Pool · Fri 2 Jul, 20:00"


def test_second_open_invite_of_the_pair_names_the_first(client, user, opponent):
    first_invite = create_invite(opponent, user)

    response = post_invite(client, user, opponent)

    assert response.json["error"] == "invite_already_open"
    assert response.json["details"] == {"inviteId": str(first_invite.id)}


def test_pair_may_have_an_open_invite_per_game_type(client, user, opponent):
    create_invite(user, opponent, game_type=GameType.SNOOKER)

    assert post_invite(client, user, opponent).status_code == 201


def test_accepted_invite_allows_a_new_one(client, user, opponent):
    client.post(f"/invites/{create_invite(user, opponent).id}/accept", user=opponent)

    assert post_invite(client, user, opponent).status_code == 201


@pytest.mark.parametrize(
    ("lead_time", "expected_error"),
    [
        (timedelta(minutes=-1), "proposed_time_passed"),
        (timedelta(days=91), "proposed_time_too_late"),
    ],
)
def test_time_outside_the_range_is_refused(client, user, opponent, lead_time, expected_error):
    assert post_invite(client, user, opponent, lead_time).json["error"] == expected_error


def test_inviting_oneself_is_refused(client, user):
    assert post_invite(client, user, user).json["error"] == "self_invite"


def test_suspended_player_cannot_be_invited(client, user):
    assert post_invite(client, user, create_suspended_user()).json["error"] == "player_unavailable"


def test_block_stops_invites_in_both_directions(client, user, opponent):
    create_block(user, opponent)

    assert post_invite(client, user, opponent).json["error"] == "player_unavailable"
    assert post_invite(client, opponent, user).json["error"] == "player_unavailable"


@pytest.mark.parametrize("field_name", ["toId", "clubId", "leagueSeasonId"])
def test_unknown_reference_is_not_found(client, user, opponent, field_name):
    assert post_invite(client, user, opponent, **{field_name: str(uuid4())}).status_code == 404


def test_only_the_two_players_can_read_an_invite(client, user, opponent):
    invite = create_invite(user, opponent)

    assert client.get(f"/invites/{invite.id}", user=create_user()).status_code == 404


def test_list_has_received_invites_before_sent_ones(client, user, opponent):
    sent_invite = create_invite(user, opponent)
    received_invite = create_invite(create_user(), user, lead_time=timedelta(days=2))

    invites = client.get("/invites", user=user).json["items"]

    assert [invite["id"] for invite in invites] == [str(received_invite.id), str(sent_invite.id)]


def test_query_count_is_independent_of_the_invite_count(client, user, opponent):
    create_invite(opponent, user)
    expected_count = count_request_queries(client, "/invites", user)
    for sender in create_users(3):
        create_invite(sender, user)

    assert count_request_queries(client, "/invites", user) == expected_count


def test_concurrent_opposite_invites_open_one(client, user, opponent):
    fields = {
        "gameType": "pool",
        "proposedAt": (get_current_time() + timedelta(days=1)).isoformat(),
    }
    requests = [
        {"path": "/invites", "user": sender, "json": {"toId": str(recipient.id), **fields}}
        for sender, recipient in ((user, opponent), (opponent, user))
    ]

    responses = send_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_invite_at_an_unapproved_club_is_refused(client, user, opponent):
    club = create_club(suggested_by=user)

    assert (
        post_invite(client, user, opponent, clubId=str(club.id)).json["error"] == "club_not_found"
    )
