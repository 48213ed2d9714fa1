from marshmallow import fields

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.core.schemas import RequestSchema, ResponseSchema
from cueline.matches.schemas import HeadToHeadSchema, MatchSchema
from cueline.rules.game_types import GameType


class StatsQuerySchema(RequestSchema):
    game_type = fields.Enum(GameType, by_value=True, required=True)


class TrendPointSchema(ResponseSchema):
    time = fields.DateTime()
    rating = fields.Integer()


class TrendSchema(ResponseSchema):
    points = fields.List(fields.Nested(TrendPointSchema))
    change = fields.Integer()


class TrendsSchema(ResponseSchema):
    quarter = fields.Nested(TrendSchema)
    year = fields.Nested(TrendSchema)
    all = fields.Nested(TrendSchema)


class MonthResultSchema(HeadToHeadSchema):
    month = fields.Date(metadata={"description": "The first day of the month."})


class RivalSchema(HeadToHeadSchema):
    player = fields.Nested(PlayerSummarySchema)


class StatsSchema(ResponseSchema):
    game_type = fields.Enum(GameType, by_value=True)
    rating = fields.Integer()
    peak_rating = fields.Integer()
    rated_matches = fields.Integer()
    matches_until_settled = fields.Integer()
    trends = fields.Nested(TrendsSchema)
    wins = fields.Integer()
    losses = fields.Integer()
    win_rate = fields.Float(allow_none=True)
    frame_difference = fields.Integer()
    current_streak = fields.Integer(metadata={"description": "Negative for a run of losses."})
    best_streak = fields.Integer()
    form = fields.List(fields.Boolean(), metadata={"description": "Oldest first; true is a win."})
    best_win = fields.Nested(MatchSchema, allow_none=True)
    months = fields.List(fields.Nested(MonthResultSchema))
    rivals = fields.List(fields.Nested(RivalSchema))
