from marshmallow import fields

from cueline.core.schemas import ResponseSchema


class ClubSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
