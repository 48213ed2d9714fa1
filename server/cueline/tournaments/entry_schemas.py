from marshmallow import fields, validate

from cueline.accounts.schemas import DisplayName, PlayerSummarySchema
from cueline.core.schemas import RequestSchema, ResponseSchema
from cueline.rules.brackets.layout import MAX_ENTRANT_COUNT


class EntrantSchema(ResponseSchema):
    """An entry as brackets and tables show it. `id` is the entry's; a guest has no `player`."""

    id = fields.UUID()
    seed = fields.Integer()
    display_name = fields.String()
    player = fields.Nested(PlayerSummarySchema, attribute="user", allow_none=True)
    is_withdrawn = fields.Boolean()


class TournamentEntrySchema(EntrantSchema):
    tournament_id = fields.UUID()
    user_id = fields.UUID(allow_none=True)
    rating = fields.Integer(attribute="public_rating", allow_none=True)
    is_checked_in = fields.Boolean()
    final_place = fields.Integer(allow_none=True)
    registered_at = fields.DateTime()


class GuestRequestSchema(RequestSchema):
    name = DisplayName(required=True)


class SeedsRequestSchema(RequestSchema):
    entry_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_ENTRANT_COUNT)
    )


class CheckInWindowRequestSchema(RequestSchema):
    is_open = fields.Boolean(required=True)


class CheckInRequestSchema(RequestSchema):
    is_checked_in = fields.Boolean(required=True)
