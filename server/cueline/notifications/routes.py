from uuid import UUID

from cueline.accounts.authentication import get_current_session, get_current_user
from cueline.core.blueprint import Blueprint
from cueline.core.pagination import Page, PageQuerySchema, build_page_schema
from cueline.core.realtime import publish_change
from cueline.core.transaction import open_transaction
from cueline.notifications import inbox, preferences, schemas
from cueline.notifications.models import Notification, NotificationCategory

inbox_blueprint = Blueprint("notifications", __name__, url_prefix="/notifications")
push_blueprint = Blueprint("push", __name__, url_prefix="/me")


@inbox_blueprint.get("")
@inbox_blueprint.query(PageQuerySchema)
@inbox_blueprint.response(200, build_page_schema(schemas.NotificationSchema))
def list_notifications(cursor: str | None, limit: int) -> Page[Notification]:
    """List the caller's inbox, newest first."""
    return inbox.fetch_notifications(get_current_user(), cursor, limit)


@inbox_blueprint.post("/read")
@inbox_blueprint.body(schemas.ReadRequestSchema)
@inbox_blueprint.response(200, schemas.UnreadCountSchema)
def mark_notifications_read(ids: list[UUID] | None) -> dict[str, int]:
    """Mark the notifications with `ids` as read, or all of them without `ids`."""
    user = get_current_user()
    with open_transaction() as transaction:
        inbox.mark_notifications_read(user, ids)
        publish_change(transaction, [user.id], "home")
        return {"unread_count": inbox.count_unread_notifications(user)}


@push_blueprint.get("/notification-settings")
@push_blueprint.response(200, schemas.NotificationSettingsSchema)
def get_notification_settings() -> dict[str, bool]:
    """Return for each category whether the caller receives its pushes."""
    return preferences.get_enabled_by_category(get_current_user())


@push_blueprint.patch("/notification-settings")
@push_blueprint.body(schemas.NotificationSettingsRequestSchema)
@push_blueprint.response(200, schemas.NotificationSettingsSchema)
def update_notification_settings(**enabled_by_category: bool) -> dict[str, bool]:
    """Turn the pushes of the given categories on or off."""
    user = get_current_user()
    with open_transaction():
        for category, is_enabled in enabled_by_category.items():
            preferences.set_category_enabled(user, NotificationCategory(category), is_enabled)
        return preferences.get_enabled_by_category(user)


@push_blueprint.put("/push-token")
@push_blueprint.body(schemas.PushTokenRequestSchema)
@push_blueprint.response(204)
def register_push_token(token: str) -> None:
    """Store the push token of the caller's phone."""
    with open_transaction():
        preferences.register_push_token(get_current_session(), token)
