from datetime import timedelta

import pytest

from cueline.accounts.models import UserStatus
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.invites.models import InviteStatus
from cueline.matches.models import MatchStatus
from cueline.privacy.tasks import purge_deleted_accounts
from cueline.results.tasks import auto_confirm_matches
from tests.invites.factories import create_invite
from tests.moderation.factories import MODERATOR_REASON, create_user_report, suspend_user
from tests.photos import upload_photo
from tests.results.factories import (
    build_report_body,
    create_confirmed_match,
    create_pending_match,
    create_scheduled_match,
)


@pytest.fixture
def held_match(moderator, user, opponent):
    match = create_pending_match(user, opponent)
    suspend_user(moderator, user)
    return match


def get_reputation(client, user):
    return client.get("/me/reputation", user=user).json


def test_warned_player_reads_the_reason_but_not_the_moderator(client, moderation, moderator, user):
    moderation.apply_action(user, "warn")

    (notice,) = get_reputation(client, user)["notices"]

    assert (notice["action"], notice["reason"]) == ("warn", MODERATOR_REASON)
    assert str(moderator.id) not in str(notice)


def test_breakdown_adds_up_to_the_reputation(client, moderation, user, opponent):
    create_confirmed_match(user, opponent)
    moderation.decide_case("report", create_user_report(opponent, user).id, "warn")

    reputation = get_reputation(client, user)

    assert [total["points"] for total in reputation["totals"]] == [1, 0, -10]
    assert reputation["value"] == -9


def test_reversed_penalty_gives_the_points_back(client, moderation, user, opponent):
    moderation.decide_case("report", create_user_report(opponent, user).id, "warn")
    (penalty,) = get_reputation(client, user)["penalties"]

    moderation.send(f"/moderation/penalties/{penalty['id']}/reversal")

    assert user.reputation == 0


def test_suspension_refuses_the_next_write_of_an_existing_token(client, moderation, user, opponent):
    headers = client.create_headers(user)

    moderation.apply_action(user, "suspend")

    response = client.post("/matches", headers=headers, json=build_report_body(opponent))
    assert (response.status_code, response.json["error"]) == (403, "account_suspended")


def test_suspended_player_reads_the_reason(client, moderator, user):
    suspend_user(moderator, user)

    assert get_reputation(client, user)["suspensionReason"] == MODERATOR_REASON


def test_suspension_makes_the_open_app_refetch_the_account(services, moderator, user):
    suspend_user(moderator, user)

    payloads = services.event_publisher.get_payloads("data:changed", f"user:{user.id}")
    assert any("account" in payload["tags"] for payload in payloads)


def test_suspension_cancels_invites_and_scheduled_matches(moderator, user, opponent):
    invite, match = create_invite(opponent, user), create_scheduled_match(opponent, user)

    suspend_user(moderator, user)

    assert (invite.status, match.status) == (InviteStatus.CANCELLED, MatchStatus.CANCELLED)


def test_second_suspension_is_refused(moderation, moderator, user):
    suspend_user(moderator, user)

    assert moderation.apply_action(user, "suspend").json["error"] == "already_suspended"


def test_unsuspended_player_is_active_again(moderation, moderator, user):
    suspend_user(moderator, user)

    moderation.apply_action(user, "unsuspend")

    assert (user.status, user.suspension_reason) == (UserStatus.ACTIVE, None)


def test_suspension_of_a_deleted_account_leaves_it_deleted(client, moderation, user):
    client.post("/me/deletion", user=user)

    moderation.apply_action(user, "suspend")

    assert (user.is_deleted, user.is_under_suspension) == (True, True)


def test_held_match_cannot_be_confirmed_by_the_opponent(client, held_match, opponent):
    response = client.post(f"/matches/{held_match.id}/confirm", user=opponent)

    assert response.json["error"] == "match_under_review"


def test_held_match_is_not_confirmed_automatically(held_match, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=5))

    auto_confirm_matches()

    db.session.refresh(held_match)
    assert held_match.is_pending


def test_moderator_can_confirm_a_held_match(moderation, held_match):
    moderation.decide_case("held_match", held_match.id, "confirm_match")

    assert held_match.rated


def test_held_match_leaves_the_queue_with_the_suspension(moderation, held_match, user):
    moderation.apply_action(user, "unsuspend")

    assert moderation.list_cases() == []


@pytest.mark.parametrize(("hours_since_release", "is_pending"), [(71, True), (73, False)])
def test_released_match_gets_72_hours_for_an_answer(
    moderation, held_match, user, time_machine, hours_since_release, is_pending
):
    time_machine.move_to(get_current_time() + timedelta(days=5))
    moderation.apply_action(user, "unsuspend")
    time_machine.shift(timedelta(hours=hours_since_release))

    auto_confirm_matches()

    db.session.refresh(held_match)
    assert held_match.is_pending is is_pending


def test_removed_photo_is_deleted_from_storage(client, moderation, services, user):
    upload_photo(client, user)

    moderation.apply_action(user, "remove_photo")

    assert (user.photo_key, services.photo_storage.content_by_key) == (None, {})


def test_removed_name_is_no_longer_found(client, moderation, user, opponent):
    moderation.apply_action(user, "remove_name")

    assert client.get("/players?query=mira", user=opponent).json["items"] == []


def test_notification_of_a_removed_name_opens_the_profile_form(client, moderation, user):
    moderation.apply_action(user, "remove_name")

    (notification,) = client.get("/notifications", user=user).json["items"]

    assert notification["link"] == "cueline://settings/profile"


def test_moderator_cannot_act_on_their_own_account(moderation, moderator):
    assert moderation.apply_action(moderator, "warn").json["error"] == "own_case"


def test_action_that_is_not_about_a_player_is_refused(moderation, user):
    assert moderation.apply_action(user, "merge_city").status_code == 422


def test_purge_erases_the_reason_and_keeps_the_audit_entry(client, moderation, user, time_machine):
    moderation.apply_action(user, "warn")
    client.post("/me/deletion", user=user)
    time_machine.move_to(get_current_time() + timedelta(days=15))

    purge_deleted_accounts()

    (entry,) = moderation.list_audit_entries()
    assert (entry["reason"], entry["player"]["displayName"]) == (None, "Deleted player")
