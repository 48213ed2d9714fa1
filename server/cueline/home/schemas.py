from marshmallow import fields

from cueline.core.schemas import ResponseSchema
from cueline.invites.schemas import InviteSchema
from cueline.matches.schemas import MatchSchema
from cueline.players.schemas import FollowedResultSchema
from cueline.ratings.schemas import RatingSchema
from cueline.tournaments.schemas import PlayableMatchSchema


class HomeRatingSchema(RatingSchema):
    month_change = fields.Integer()
    city_position = fields.Integer(allow_none=True)
    trend = fields.List(fields.Integer())


class HomeSchema(ResponseSchema):
    ratings = fields.List(fields.Nested(HomeRatingSchema))
    has_played = fields.Boolean()
    unread_count = fields.Integer()
    matches_to_confirm = fields.List(fields.Nested(MatchSchema))
    matches_awaiting_opponent = fields.List(fields.Nested(MatchSchema))
    invites = fields.List(fields.Nested(InviteSchema))
    upcoming_matches = fields.List(fields.Nested(MatchSchema))
    tournament_matches = fields.List(fields.Nested(PlayableMatchSchema))
    followed_results = fields.List(fields.Nested(FollowedResultSchema))
