from marshmallow import fields

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.clubs.schemas import ClubSummarySchema
from cueline.core.schemas import ResponseSchema
from cueline.matches.models import ConfirmationMethod, MatchStatus
from cueline.rules.eligibility import UnratedReason
from cueline.rules.game_types import GameType
from cueline.rules.leagues import FriendlyReason


class MatchSchema(ResponseSchema):
    """A match without the free text that only its players and moderators may read."""

    id = fields.UUID()
    game_type = fields.Enum(GameType, by_value=True)
    status = fields.Enum(MatchStatus, by_value=True)
    player_a_id = fields.UUID()
    player_b_id = fields.UUID()
    player_a = fields.Nested(PlayerSummarySchema)
    player_b = fields.Nested(PlayerSummarySchema)
    frames_a = fields.Integer(allow_none=True)
    frames_b = fields.Integer(allow_none=True)
    winner_id = fields.UUID(allow_none=True)
    played_at = fields.DateTime()
    club_id = fields.UUID(allow_none=True)
    club = fields.Nested(ClubSummarySchema, allow_none=True)
    league_season_id = fields.UUID(allow_none=True)
    friendly_reason = fields.Enum(FriendlyReason, by_value=True, allow_none=True)
    tournament_match_id = fields.UUID(allow_none=True)

    reporter_id = fields.UUID(allow_none=True)
    confirmer_id = fields.UUID(allow_none=True)
    client_request_id = fields.UUID(allow_none=True)
    confirmation_method = fields.Enum(ConfirmationMethod, by_value=True, allow_none=True)
    is_under_review = fields.Boolean()

    rated = fields.Boolean()
    unrated_reason = fields.Enum(UnratedReason, by_value=True, allow_none=True)
    rating_before_a = fields.Integer(allow_none=True)
    rating_before_b = fields.Integer(allow_none=True)
    rating_after_a = fields.Integer(allow_none=True)
    rating_after_b = fields.Integer(allow_none=True)
    rating_delta_a = fields.Integer(allow_none=True)
    rating_delta_b = fields.Integer(allow_none=True)

    scheduled_at = fields.DateTime(allow_none=True)
    reported_at = fields.DateTime(allow_none=True)
    auto_confirms_at = fields.DateTime(allow_none=True)
    disputed_at = fields.DateTime(allow_none=True)
    confirmed_at = fields.DateTime(allow_none=True)
    voided_at = fields.DateTime(allow_none=True)
    restored_at = fields.DateTime(allow_none=True)
    cancelled_at = fields.DateTime(allow_none=True)


class HeadToHeadSchema(ResponseSchema):
    wins = fields.Integer()
    losses = fields.Integer()
