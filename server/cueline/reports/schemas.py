from marshmallow import fields

from cueline.core.schemas import RequestSchema, ResponseSchema, Text
from cueline.reports.models import ReportStatus, ReportTargetType, ReportTrigger


class ReportRequestSchema(RequestSchema):
    target_type = fields.Enum(ReportTargetType, by_value=True, required=True)
    target_id = fields.UUID(required=True)
    reason = Text(min_length=10, max_length=500, multiline=True, required=True)


class ReportSchema(ResponseSchema):
    id = fields.UUID()
    target_type = fields.Enum(ReportTargetType, by_value=True)
    target_id = fields.UUID()
    reason = fields.String(allow_none=True)
    trigger = fields.Enum(ReportTrigger, by_value=True, allow_none=True)
    status = fields.Enum(ReportStatus, by_value=True)
    created_at = fields.DateTime()
