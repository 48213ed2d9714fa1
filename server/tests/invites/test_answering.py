from datetime import timedelta

import pytest

from cueline.core.clock import get_current_time
from cueline.core.transaction import open_transaction
from cueline.invites.models import InviteStatus
from cueline.invites.service import cancel_user_invites
from cueline.invites.tasks import expire_overdue_invites
from cueline.matches.models import MatchStatus
from tests.clubs.factories import create_club
from tests.concurrency import send_concurrently
from tests.factories import create_user
from tests.invites.factories import create_invite


@pytest.fixture
def invite(user, opponent):
    """An invite from `opponent` to `user` for tomorrow."""
    return create_invite(opponent, user)


def post_action(client, user, invite, action, **fields):
    body = {"proposedAt": (get_current_time() + timedelta(days=3)).isoformat(), **fields}
    return client.post(f"/invites/{invite.id}/{action}", json=body, user=user)


def test_acceptance_schedules_the_match_at_the_proposed_time_and_club(client, user, opponent):
    invite = create_invite(opponent, user, club=create_club())

    post_action(client, user, invite, "accept")

    assert invite.match.status is MatchStatus.SCHEDULED
    assert (invite.match.scheduled_at, invite.match.club) == (invite.proposed_at, invite.club)


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("accept", "accepted"), ("decline", "declined"), ("counter", "countered")],
)
def test_answer_closes_the_invite(client, user, invite, action, expected_status):
    post_action(client, user, invite, action)

    assert invite.status == expected_status


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
def test_answer_notifies_the_sender(client, services, user, opponent, invite, action):
    post_action(client, user, invite, action)

    assert services.push_sender.messages[-1].user_id == opponent.id


@pytest.mark.parametrize("action", ["accept", "decline", "counter"])
def test_sender_cannot_answer(client, opponent, invite, action):
    assert post_action(client, opponent, invite, action).status_code == 403


@pytest.mark.parametrize("action", ["accept", "decline", "counter", "cancel"])
def test_unrelated_player_cannot_act(client, invite, action):
    assert post_action(client, create_user(), invite, action).status_code == 404


def test_second_acceptance_is_refused(client, user, invite):
    post_action(client, user, invite, "accept")

    assert post_action(client, user, invite, "accept").json["error"] == "invite_closed"


def test_counter_offer_is_a_linked_invite_in_the_other_direction(client, user, opponent, invite):
    counter_offer = post_action(client, user, invite, "counter").json

    assert (counter_offer["fromId"], counter_offer["toId"]) == (str(user.id), str(opponent.id))
    assert counter_offer["counteredInviteId"] == str(invite.id)


def test_countered_invite_names_its_counter_offer(client, user, opponent, invite):
    counter_offer_id = post_action(client, user, invite, "counter").json["id"]

    countered_invite = client.get(f"/invites/{invite.id}", user=opponent).json

    assert countered_invite["counterOffer"]["id"] == counter_offer_id


def test_counter_offer_at_an_unapproved_club_is_refused(client, user, invite):
    club = create_club(suggested_by=user)

    response = post_action(client, user, invite, "counter", clubId=str(club.id))

    assert response.json["error"] == "club_not_found"


def test_refused_counter_offer_leaves_the_invite_open(client, user, invite):
    post_action(client, user, invite, "counter", proposedAt="2020-01-01T12:00:00Z")

    assert invite.status is InviteStatus.OPEN


@pytest.mark.parametrize(
    ("action", "expected_status_code"), [("accept", 422), ("counter", 201), ("decline", 200)]
)
def test_passed_time_can_only_be_countered_or_declined(
    client, user, invite, time_machine, action, expected_status_code
):
    time_machine.move_to(invite.proposed_at)

    assert post_action(client, user, invite, action).status_code == expected_status_code


def test_sender_can_cancel(client, opponent, invite):
    assert post_action(client, opponent, invite, "cancel").json["status"] == "cancelled"


def test_recipient_cannot_cancel(client, user, invite):
    assert post_action(client, user, invite, "cancel").status_code == 403


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=7, minutes=-1), "open"), (timedelta(days=7, minutes=1), "expired")],
)
def test_task_expires_an_invite_after_seven_days(invite, time_machine, age, expected_status):
    time_machine.move_to(invite.created_at + age)

    expire_overdue_invites.run()

    assert invite.status == expected_status


def test_expiry_notifies_the_sender_once(services, opponent, invite, time_machine):
    time_machine.move_to(invite.expires_at)

    expire_overdue_invites.run()
    expire_overdue_invites.run()

    assert [message.user_id for message in services.push_sender.messages[1:]] == [opponent.id]


def test_overdue_invite_is_closed_before_the_task_runs(client, user, invite, time_machine):
    time_machine.move_to(invite.expires_at)

    assert post_action(client, user, invite, "decline").json["error"] == "invite_closed"
    assert client.get("/invites", user=user).json["items"] == []


def test_overdue_invite_allows_a_new_one(user, opponent, invite, time_machine):
    time_machine.move_to(invite.expires_at)

    assert create_invite(opponent, user).status is InviteStatus.OPEN


def test_cancel_user_invites_closes_sent_and_received_invites(user, invite):
    sent_invite = create_invite(user, create_user())

    with open_transaction() as transaction:
        cancel_user_invites(transaction, user)

    assert invite.status is sent_invite.status is InviteStatus.CANCELLED


def test_only_one_of_a_concurrent_acceptance_and_cancellation_succeeds(
    client, user, opponent, invite
):
    requests = [
        {"path": f"/invites/{invite.id}/accept", "user": user},
        {"path": f"/invites/{invite.id}/cancel", "user": opponent},
    ]

    responses = send_concurrently(client, requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
