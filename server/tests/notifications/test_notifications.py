import pytest

from cueline.accounts.models import UserStatus
from cueline.core.localization import Language, LocalizedText
from cueline.core.transaction import open_transaction
from cueline.notifications.models import NotificationCategory
from cueline.notifications.service import NotificationTemplate, notify_user
from tests.database import count_request_queries
from tests.factories import create_users

TEMPLATE = NotificationTemplate(
    NotificationCategory.INVITES,
    title=LocalizedText(en="{actor} invited you", ru="{actor} приглашает вас"),
    body=LocalizedText(en="At {club}", ru="В клубе {club}"),
)


@pytest.fixture
def send_notification(user, opponent):
    def send_notification_from(actor=opponent, club="Northern Cue"):
        with open_transaction() as transaction:
            notify_user(transaction, user, TEMPLATE, "invites/1", actor, club=club)

    return send_notification_from


def get_inbox(client, user, query=""):
    return client.get(f"/notifications{query}", user=user).json


def test_push_is_in_the_language_of_the_recipient(services, user, send_notification):
    user.language = Language.RU

    send_notification()

    assert services.push_sender.messages[0].title == "Tom Reyes приглашает вас"


def test_muted_category_sends_no_push(client, services, user, send_notification):
    client.patch("/me/notification-settings", json={"invites": False}, user=user)

    send_notification()

    assert services.push_sender.messages == []


def test_muted_category_is_still_stored_in_the_inbox(client, user, send_notification):
    client.patch("/me/notification-settings", json={"invites": False}, user=user)

    send_notification()

    assert get_inbox(client, user)["items"][0]["link"] == "cueline://invites/1"


def test_inbox_hides_the_name_of_a_deleted_actor(client, user, opponent, send_notification):
    send_notification()
    opponent.status = UserStatus.DELETION_REQUESTED

    assert get_inbox(client, user)["items"][0]["title"] == "Deleted player invited you"


def test_braces_in_a_value_stay_text(client, user, send_notification):
    send_notification(club="{0} {club}")

    assert get_inbox(client, user)["items"][0]["body"] == "At {0} {club}"


def test_inbox_pages_newest_first(client, user, send_notification):
    for club in "ABC":
        send_notification(club=club)

    first_page = get_inbox(client, user, "?limit=2")
    second_page = get_inbox(client, user, f"?limit=2&cursor={first_page['nextCursor']}")

    bodies = [item["body"] for item in first_page["items"] + second_page["items"]]
    assert (bodies, second_page["nextCursor"]) == (["At C", "At B", "At A"], None)


def test_forged_cursor_is_refused(client, user):
    assert get_inbox(client, user, "?cursor=abc")["error"] == "invalid_cursor"


def test_marking_one_notification_read_leaves_the_others_unread(client, user, send_notification):
    send_notification()
    send_notification()
    notification_id = get_inbox(client, user)["items"][0]["id"]

    response = client.post("/notifications/read", json={"ids": [notification_id]}, user=user)

    assert response.json == {"unreadCount": 1}


def test_inbox_of_another_user_cannot_be_marked_read(client, user, opponent, send_notification):
    send_notification()
    notification_id = get_inbox(client, user)["items"][0]["id"]

    client.post("/notifications/read", json={"ids": [notification_id]}, user=opponent)

    assert get_inbox(client, user)["items"][0]["readAt"] is None


def test_inbox_uses_a_constant_number_of_queries(client, user, send_notification):
    send_notification()
    expected_count = count_request_queries(client, "/notifications", user)

    for actor in create_users(3):
        send_notification(actor)

    assert count_request_queries(client, "/notifications", user) == expected_count
