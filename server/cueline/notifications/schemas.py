from typing import Any

from marshmallow import fields, validate

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.core.localization import get_request_language
from cueline.core.pagination import MAX_PAGE_SIZE
from cueline.core.schemas import RequestSchema, ResponseSchema, Text
from cueline.notifications.models import NotificationCategory
from cueline.notifications.preferences import MUTABLE_CATEGORIES
from cueline.notifications.service import render_text


class NotificationText(fields.String):
    def _serialize(self, value: Any, attr: str | None, obj: Any, **kwargs: Any) -> str:
        return render_text(value, obj.actor, get_request_language())


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    category = fields.Enum(NotificationCategory, by_value=True)
    title = NotificationText(attribute="titles")
    body = NotificationText(attribute="bodies")
    link = fields.String()
    actor = fields.Nested(PlayerSummarySchema, allow_none=True)
    created_at = fields.DateTime()
    read_at = fields.DateTime(allow_none=True)


class UnreadCountSchema(ResponseSchema):
    unread_count = fields.Integer()


class ReadRequestSchema(RequestSchema):
    ids = fields.List(fields.UUID(), load_default=None, validate=validate.Length(max=MAX_PAGE_SIZE))


class PushTokenRequestSchema(RequestSchema):
    token = Text(required=True, max_length=500)


NotificationSettingsSchema = ResponseSchema.from_dict(
    {category.value: fields.Boolean() for category in MUTABLE_CATEGORIES},
    name="NotificationSettingsSchema",
)
NotificationSettingsRequestSchema = RequestSchema.from_dict(
    {category.value: fields.Boolean() for category in MUTABLE_CATEGORIES},
    name="NotificationSettingsRequestSchema",
)
