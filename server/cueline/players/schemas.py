from marshmallow import fields

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.achievements.schemas import EarnedAchievementSchema
from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import RequestSchema, ResponseSchema, Text
from cueline.matches.schemas import HeadToHeadSchema, MatchSchema
from cueline.players.rankings import RankingScope
from cueline.ratings.schemas import RatingSchema
from cueline.rules.game_types import GameType


class GameTypeQuerySchema(RequestSchema):
    game_type = fields.Enum(GameType, by_value=True, required=True)


class PlayerSearchQuerySchema(PageQuerySchema):
    query = Text(min_length=0, max_length=60, load_default="")
    similar_rating_in = fields.Enum(GameType, by_value=True, load_default=None, allow_none=False)
    followed_only = fields.Boolean(load_default=False)


class RankingQuerySchema(GameTypeQuerySchema):
    scope = fields.Enum(RankingScope, by_value=True, load_default=RankingScope.CITY)


class RankingPageQuerySchema(RankingQuerySchema, PageQuerySchema):
    pass


class PlayerCardSchema(PlayerSummarySchema):
    city_name = fields.String()
    reputation = fields.Integer()
    ratings = fields.List(fields.Nested(RatingSchema))
    is_followed = fields.Boolean()


class MatchupSchema(ResponseSchema):
    viewer_rating = fields.Integer()
    win_probability = fields.Float()
    head_to_head = fields.Nested(HeadToHeadSchema)


class GameProfileSchema(ResponseSchema):
    game_type = fields.Enum(GameType, by_value=True)
    rating = fields.Integer()
    rated_matches = fields.Integer()
    city_position = fields.Integer(allow_none=True)
    trend = fields.List(fields.Integer())
    matchup = fields.Nested(MatchupSchema, allow_none=True)


class PlayerProfileSchema(PlayerCardSchema):
    created_at = fields.DateTime()
    is_active = fields.Boolean()
    follower_count = fields.Integer()
    games = fields.List(fields.Nested(GameProfileSchema))
    achievements = fields.List(fields.Nested(EarnedAchievementSchema))
    recent_matches = fields.List(fields.Nested(MatchSchema))


class FollowedResultSchema(ResponseSchema):
    player = fields.Nested(PlayerSummarySchema)
    match = fields.Nested(MatchSchema)


class RankingEntrySchema(ResponseSchema):
    position = fields.Integer()
    player = fields.Nested(PlayerCardSchema)


class RankingStandingSchema(ResponseSchema):
    area_name = fields.String()
    ranked_player_count = fields.Integer()
    position = fields.Integer(allow_none=True)
    rating = fields.Integer(attribute="rating.value")
    rated_match_count = fields.Integer(attribute="rating.rated_matches")
    rated_opponent_count = fields.Integer(attribute="rating.rated_opponent_count")
    required_match_count = fields.Integer()
    required_opponent_count = fields.Integer()
