from marshmallow import fields, validate

from cueline.core.schemas import BoundedInteger, RequestSchema, ResponseSchema, Timestamp
from cueline.rules.brackets.layout import (
    MAX_ENTRANT_COUNT,
    BracketSection,
    SourceType,
    TournamentFormat,
)
from cueline.rules.brackets.round_robin import TieBreak
from cueline.rules.scores import MAX_FRAMES
from cueline.tournaments.display_rows import SideType, TournamentMatchStatus
from cueline.tournaments.entry_schemas import EntrantSchema

MAX_TABLE_COUNT = MAX_ENTRANT_COUNT // 2


class MatchSideSchema(ResponseSchema):
    """`sourceNumber` is the number of the feeding match for `winner` and `loser`, else a seed."""

    type = fields.Enum(SideType, by_value=True)
    entrant = fields.Nested(EntrantSchema, attribute="entry", allow_none=True)
    source_type = fields.Enum(SourceType, by_value=True, attribute="source.type")
    source_number = fields.Integer(attribute="source.number")


class TournamentMatchSchema(ResponseSchema):
    """The player ids and `winnerId` are user ids, and so are null for guests."""

    id = fields.UUID()
    tournament_id = fields.UUID()
    number = fields.Integer()
    bracket = fields.Enum(BracketSection, by_value=True)
    round = fields.Integer()
    slot = fields.Integer()
    status = fields.Enum(TournamentMatchStatus, by_value=True)
    side_a = fields.Nested(MatchSideSchema)
    side_b = fields.Nested(MatchSideSchema)
    player_a_id = fields.UUID(attribute="side_a.player_id", allow_none=True)
    player_b_id = fields.UUID(attribute="side_b.player_id", allow_none=True)
    winner_id = fields.UUID(allow_none=True)
    winner_entry_id = fields.UUID(allow_none=True)
    frames_a = fields.Integer(allow_none=True)
    frames_b = fields.Integer(allow_none=True)
    provisional_frames_a = fields.Integer(allow_none=True)
    provisional_frames_b = fields.Integer(allow_none=True)
    match_id = fields.UUID(allow_none=True)
    scheduled_at = fields.DateTime(allow_none=True)
    table_number = fields.Integer(allow_none=True)
    next_match_id = fields.UUID(allow_none=True)
    loser_next_match_id = fields.UUID(allow_none=True)


class BracketSchema(ResponseSchema):
    tournament_id = fields.UUID(attribute="tournament.id")
    format = fields.Enum(TournamentFormat, by_value=True, attribute="tournament.format")
    version = fields.Integer(attribute="tournament.bracket_version")
    is_draft = fields.Boolean(attribute="tournament.is_draft")
    slot_count = fields.Integer()
    round_count = fields.Integer()
    idle_entrant = fields.Nested(EntrantSchema, attribute="idle_entry", allow_none=True)
    matches = fields.List(fields.Nested(TournamentMatchSchema))


class BracketUpdateSchema(ResponseSchema):
    """The payload of the `bracket:update` event."""

    tournament_id = fields.UUID()
    version = fields.Integer()
    matches = fields.List(fields.Nested(TournamentMatchSchema))
    removed_match_ids = fields.List(fields.UUID())


class RoundRobinRowSchema(ResponseSchema):
    position = fields.Integer()
    entrant = fields.Nested(EntrantSchema, attribute="entry")
    wins = fields.Integer(attribute="standing.wins")
    losses = fields.Integer(attribute="standing.losses")
    frames_won = fields.Integer(attribute="standing.frames_won")
    frames_lost = fields.Integer(attribute="standing.frames_lost")
    frame_difference = fields.Integer(attribute="standing.frame_difference")
    tie_break = fields.Enum(
        TieBreak, by_value=True, attribute="standing.tie_break", allow_none=True
    )


class RoundRobinStandingsSchema(ResponseSchema):
    version = fields.Integer(attribute="tournament.bracket_version")
    round_count = fields.Integer()
    current_round = fields.Integer()
    items = fields.List(fields.Nested(RoundRobinRowSchema))


class TournamentTableSchema(ResponseSchema):
    number = fields.Integer()
    match = fields.Nested(TournamentMatchSchema, allow_none=True)
    proposed_match = fields.Nested(TournamentMatchSchema, allow_none=True)


class TournamentScheduleSchema(ResponseSchema):
    version = fields.Integer(attribute="tournament.bracket_version")
    tables = fields.List(fields.Nested(TournamentTableSchema))
    playing = fields.List(fields.Nested(TournamentMatchSchema))
    reported = fields.List(fields.Nested(TournamentMatchSchema))
    next = fields.List(fields.Nested(TournamentMatchSchema))
    waiting = fields.List(fields.Nested(TournamentMatchSchema))
    waiting_count = fields.Integer()


class BracketQuerySchema(RequestSchema):
    round_number = fields.Integer(data_key="round", validate=validate.Range(1, MAX_ENTRANT_COUNT))
    entry_id = fields.UUID()


class TablesRequestSchema(RequestSchema):
    table_count = BoundedInteger(0, MAX_TABLE_COUNT, required=True)
    auto_assign_tables = fields.Boolean(required=True)


class TableRequestSchema(RequestSchema):
    table_number = BoundedInteger(1, MAX_TABLE_COUNT, required=True)


class MatchTimeRequestSchema(RequestSchema):
    scheduled_at = Timestamp(required=True, allow_none=True)


class RoundTimeRequestSchema(MatchTimeRequestSchema):
    bracket = fields.Enum(BracketSection, by_value=True, required=True)
    round_number = BoundedInteger(1, MAX_ENTRANT_COUNT, data_key="round", required=True)


class FramesRequestSchema(RequestSchema):
    frames_a = BoundedInteger(0, MAX_FRAMES, required=True)
    frames_b = BoundedInteger(0, MAX_FRAMES, required=True)
