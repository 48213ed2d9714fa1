from typing import Any

from marshmallow import fields, validate

from cueline.accounts.schemas import validate_name, validate_time_zone
from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import RequestSchema, Text
from cueline.moderation.models import CaseKind, ModerationAction
from cueline.moderation.sanctions import PLAYER_ACTIONS

MAX_IDS_PER_REQUEST = 200


class IdList(fields.List[Any]):
    def __init__(self, min_length: int = 1, **kwargs: Any) -> None:
        length = validate.Length(min=min_length, max=MAX_IDS_PER_REQUEST)
        super().__init__(fields.UUID(), validate=length, **kwargs)


class ModerationReasonSchema(RequestSchema):
    """The players concerned can read `reason`."""

    reason = Text(min_length=3, max_length=500, multiline=True, required=True)


class QueueQuerySchema(PageQuerySchema):
    kind = fields.Enum(CaseKind, by_value=True, load_default=None, allow_none=False)


class AuditQuerySchema(PageQuerySchema):
    action = fields.Enum(ModerationAction, by_value=True, load_default=None, allow_none=False)


class CaseQuerySchema(RequestSchema):
    kind = fields.Enum(CaseKind, by_value=True, required=True)


class DecisionRequestSchema(ModerationReasonSchema, CaseQuerySchema):
    action = fields.Enum(ModerationAction, by_value=True, required=True)
    player_id = fields.UUID(allow_none=True)
    match_ids = IdList(min_length=0)
    report_ids = IdList(min_length=0)


class PlayerActionRequestSchema(ModerationReasonSchema):
    action = fields.Enum(
        ModerationAction, by_value=True, required=True, validate=validate.OneOf(PLAYER_ACTIONS)
    )


class VoidPreviewRequestSchema(RequestSchema):
    match_ids = IdList(required=True)


class VoidRequestSchema(ModerationReasonSchema, VoidPreviewRequestSchema):
    """Several matches to void with one replay."""


class CityUsageQuerySchema(PageQuerySchema):
    query = Text(min_length=0, max_length=60, load_default="")


class CityEditRequestSchema(ModerationReasonSchema):
    name = Text(min_length=2, max_length=60, required=True, validate=validate_name)
    region = Text(min_length=0, max_length=60, required=True, allow_none=True)
    country = fields.String(required=True, allow_none=True, validate=validate.Regexp(r"^[A-Z]{2}$"))
    time_zone = fields.String(required=True, validate=validate_time_zone)


class CityMergeRequestSchema(ModerationReasonSchema):
    target_city_id = fields.UUID(required=True)
