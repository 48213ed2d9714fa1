from marshmallow import fields

from cueline.accounts.models import UserStatus
from cueline.accounts.schemas import CitySchema, PlayerSummarySchema
from cueline.clubs.schemas import ClubSchema
from cueline.core.schemas import ResponseSchema
from cueline.matches.schemas import HeadToHeadSchema, MatchSchema
from cueline.moderation.models import CaseKind, ModerationAction
from cueline.ratings.schemas import PenaltySchema, ReputationTotalSchema
from cueline.reports.schemas import ReportSchema
from cueline.rules.game_types import GameType


class ModerationNoticeSchema(ResponseSchema):
    """An audit entry as the player concerned sees it."""

    id = fields.UUID()
    action = fields.Enum(ModerationAction, by_value=True)
    reason = fields.String(allow_none=True)
    match_id = fields.UUID(allow_none=True)
    created_at = fields.DateTime()


class AuditEntrySchema(ModerationNoticeSchema):
    moderator = fields.Nested(PlayerSummarySchema)
    player = fields.Nested(PlayerSummarySchema, allow_none=True)
    new_organizer = fields.Nested(PlayerSummarySchema, allow_none=True)
    match = fields.Nested(MatchSchema, allow_none=True)
    subject_name = fields.String(allow_none=True)


class ReputationSchema(ResponseSchema):
    value = fields.Integer()
    suspension_reason = fields.String(allow_none=True)
    totals = fields.List(fields.Nested(ReputationTotalSchema))
    penalties = fields.List(fields.Nested(PenaltySchema))
    notices = fields.List(fields.Nested(ModerationNoticeSchema))


class CaseEventSchema(ResponseSchema):
    """A league group or a tournament."""

    id = fields.UUID()
    name = fields.String()
    game_type = fields.Enum(GameType, by_value=True)
    city = fields.Nested(CitySchema)


class CaseSummarySchema(ResponseSchema):
    kind = fields.Enum(CaseKind, by_value=True)
    id = fields.UUID()
    opened_at = fields.DateTime()
    is_open = fields.Boolean()
    is_own = fields.Boolean()
    parties = fields.List(fields.Nested(PlayerSummarySchema))
    match = fields.Nested(MatchSchema, allow_none=True)
    dispute_reason = fields.String(allow_none=True)
    reports = fields.List(fields.Nested(ReportSchema), attribute="visible_reports")
    club = fields.Nested(ClubSchema, allow_none=True)
    event = fields.Nested(CaseEventSchema, allow_none=True)


class CaseCountSchema(ResponseSchema):
    kind = fields.Enum(CaseKind, by_value=True)
    count = fields.Integer()


class ModerationQueueSchema(ResponseSchema):
    items = fields.List(fields.Nested(CaseSummarySchema))
    next_cursor = fields.String(allow_none=True)
    counts = fields.List(fields.Nested(CaseCountSchema))


class PlayerRecordSchema(ResponseSchema):
    player = fields.Nested(PlayerSummarySchema)
    status = fields.Enum(UserStatus, by_value=True, attribute="player.status")
    suspension_reason = fields.String(allow_none=True, attribute="player.suspension_reason")
    reputation = fields.Integer(attribute="player.reputation")
    joined_at = fields.DateTime(attribute="player.created_at")
    warning_count = fields.Integer()
    upheld_dispute_count = fields.Integer()
    dismissed_dispute_count = fields.Integer()
    history = fields.List(fields.Nested(AuditEntrySchema))
    penalties = fields.List(fields.Nested(PenaltySchema))
    actions = fields.List(fields.Enum(ModerationAction, by_value=True))


class PlayerReviewSchema(ResponseSchema):
    """A player's record with one page of their results."""

    record = fields.Nested(PlayerRecordSchema)
    items = fields.List(fields.Nested(MatchSchema))
    next_cursor = fields.String(allow_none=True)


class CaseDetailSchema(ResponseSchema):
    """`records` follows `summary.parties`, and `headToHead` is from the first party's side."""

    summary = fields.Nested(CaseSummarySchema)
    actions = fields.List(fields.Enum(ModerationAction, by_value=True))
    records = fields.List(fields.Nested(PlayerRecordSchema))
    matches = fields.List(fields.Nested(MatchSchema))
    head_to_head = fields.Nested(HeadToHeadSchema, allow_none=True)


class PlayerRatingChangeSchema(ResponseSchema):
    player = fields.Nested(PlayerSummarySchema)
    game_type = fields.Enum(GameType, by_value=True)
    rating_before = fields.Integer()
    rating_after = fields.Integer()


class VoidPreviewSchema(ResponseSchema):
    rating_changes = fields.List(fields.Nested(PlayerRatingChangeSchema))
    replayed_match_count = fields.Integer()


class CityUsageSchema(ResponseSchema):
    city = fields.Nested(CitySchema)
    player_count = fields.Integer()
    club_count = fields.Integer()
