from marshmallow import fields

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.clubs.schemas import ClubSummarySchema
from cueline.core.schemas import RequestSchema, ResponseSchema, Timestamp
from cueline.invites.models import InviteStatus
from cueline.matches.schemas import MatchSchema
from cueline.rules.game_types import GameType


class ProposalRequestSchema(RequestSchema):
    proposed_at = Timestamp(required=True)
    club_id = fields.UUID(load_default=None)


class InviteRequestSchema(ProposalRequestSchema):
    to_id = fields.UUID(required=True)
    game_type = fields.Enum(GameType, by_value=True, required=True)
    league_season_id = fields.UUID(load_default=None)


class InviteSchema(ResponseSchema):
    id = fields.UUID()
    from_id = fields.UUID()
    to_id = fields.UUID()
    sender = fields.Nested(PlayerSummarySchema)
    recipient = fields.Nested(PlayerSummarySchema)
    game_type = fields.Enum(GameType, by_value=True)
    proposed_at = fields.DateTime()
    is_time_passed = fields.Boolean()
    club_id = fields.UUID(allow_none=True)
    club = fields.Nested(ClubSummarySchema, allow_none=True)
    league_season_id = fields.UUID(allow_none=True)
    status = fields.Enum(InviteStatus, by_value=True, attribute="current_status")
    countered_invite_id = fields.UUID(allow_none=True)
    match_id = fields.UUID(allow_none=True)
    created_at = fields.DateTime()
    expires_at = fields.DateTime()


class InviteDetailSchema(InviteSchema):
    countered_invite = fields.Nested(InviteSchema, allow_none=True)
    counter_offer = fields.Nested(InviteSchema, allow_none=True)
    match = fields.Nested(MatchSchema, allow_none=True)
