from marshmallow import fields

from cueline.core.schemas import ResponseSchema
from cueline.rules.game_types import GameType


class RatingSchema(ResponseSchema):
    game_type = fields.Enum(GameType, by_value=True)
    value = fields.Integer()
    rated_matches = fields.Integer()
