from marshmallow import fields

from cueline.core.schemas import ResponseSchema
from cueline.ratings.models import ReputationReason
from cueline.rules.game_types import GameType


class RatingSchema(ResponseSchema):
    game_type = fields.Enum(GameType, by_value=True)
    value = fields.Integer()
    rated_matches = fields.Integer()


class ReputationTotalSchema(ResponseSchema):
    reason = fields.Enum(ReputationReason, by_value=True)
    points_per_entry = fields.Integer()
    entry_count = fields.Integer()
    points = fields.Integer()


class PenaltySchema(ResponseSchema):
    id = fields.Integer()
    reason = fields.Enum(ReputationReason, by_value=True)
    points = fields.Integer()
    disputed_match_id = fields.UUID(allow_none=True)
    created_at = fields.DateTime()
