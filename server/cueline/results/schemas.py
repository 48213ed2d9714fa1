from marshmallow import fields

from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import BoundedInteger, RequestSchema, ResponseSchema, Text, Timestamp
from cueline.matches.models import MatchStatus
from cueline.matches.schemas import HeadToHeadSchema, MatchSchema
from cueline.results.details import MatchDetail
from cueline.rules.eligibility import UnratedReason
from cueline.rules.game_types import GameType
from cueline.rules.scores import MAX_FRAMES
from cueline.tournaments.schemas import TournamentSummarySchema


class MatchReportRequestSchema(RequestSchema):
    id = fields.UUID(required=True)
    game_type = fields.Enum(GameType, by_value=True, required=True)
    opponent_id = fields.UUID(required=True)
    frames_won = BoundedInteger(0, MAX_FRAMES, required=True)
    frames_lost = BoundedInteger(0, MAX_FRAMES, required=True)
    played_at = Timestamp(allow_none=True)
    club_id = fields.UUID(allow_none=True)
    scheduled_match_id = fields.UUID(allow_none=True)
    league_season_id = fields.UUID(allow_none=True)
    tournament_match_id = fields.UUID(allow_none=True)
    is_separate_match = fields.Boolean()


class DisputeRequestSchema(RequestSchema):
    reason = Text(min_length=10, max_length=500, multiline=True, required=True)


class MatchQuerySchema(PageQuerySchema):
    game_type = fields.Enum(GameType, by_value=True, load_default=None, allow_none=False)
    status = fields.Enum(MatchStatus, by_value=True, load_default=None, allow_none=False)


class StakesQuerySchema(RequestSchema):
    opponent_id = fields.UUID(required=True)
    game_type = fields.Enum(GameType, by_value=True, required=True)
    played_at = Timestamp(load_default=None, allow_none=False)


class RatingProjectionSchema(ResponseSchema):
    unrated_reason = fields.Enum(UnratedReason, by_value=True, allow_none=True)
    rating_delta_a = fields.Integer(allow_none=True)
    rating_delta_b = fields.Integer(allow_none=True)


class MatchLeagueSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String(attribute="group.name")


class MatchDetailSchema(MatchSchema):
    """Dumps a `MatchDetail` as the fields of its match followed by its own."""

    dispute_reason = fields.String(allow_none=True)
    void_reason = fields.String(allow_none=True)
    projection = fields.Nested(RatingProjectionSchema, allow_none=True)
    tournament = fields.Nested(TournamentSummarySchema, allow_none=True)
    league = fields.Nested(MatchLeagueSchema, allow_none=True)

    def get_attribute_path(self, attribute: str) -> str:
        return attribute if attribute in MatchDetail.__annotations__ else f"match.{attribute}"


class PlayerStakesSchema(ResponseSchema):
    rating = fields.Integer()
    win_delta = fields.Integer(allow_none=True)
    loss_delta = fields.Integer(allow_none=True)


class MatchStakesSchema(ResponseSchema):
    player = fields.Nested(PlayerStakesSchema)
    opponent = fields.Nested(PlayerStakesSchema)
    win_probability = fields.Float()
    unrated_reason = fields.Enum(UnratedReason, by_value=True, allow_none=True)
    head_to_head = fields.Nested(HeadToHeadSchema)
