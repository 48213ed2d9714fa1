from marshmallow import fields, validate

from cueline.core.schemas import RequestSchema
from cueline.rules.brackets.layout import MAX_ENTRANT_COUNT
from cueline.tournaments.bracket_schemas import FramesRequestSchema


class CorrectionRequestSchema(RequestSchema):
    """`resetMatchIds` are the dependent matches that the organizer has seen and agreed to reset."""

    reset_match_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=2 * MAX_ENTRANT_COUNT)
    )


class TournamentResultRequestSchema(FramesRequestSchema, CorrectionRequestSchema):
    pass


class WalkoverRequestSchema(CorrectionRequestSchema):
    winner_entry_id = fields.UUID(required=True, allow_none=True)


class CorrectionQuerySchema(RequestSchema):
    winner_entry_id = fields.UUID()
