from marshmallow import fields, validate

from cueline.accounts.schemas import PlayerSummarySchema, validate_name
from cueline.clubs.schemas import ClubSummarySchema
from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import BoundedInteger, RequestSchema, ResponseSchema, Text, Timestamp
from cueline.rules.brackets.layout import MAX_ENTRANT_COUNT, TournamentFormat
from cueline.rules.game_types import GameType
from cueline.rules.scores import MAX_FRAMES
from cueline.tournaments.bracket_schemas import TournamentMatchSchema
from cueline.tournaments.entry_schemas import EntrantSchema, TournamentEntrySchema
from cueline.tournaments.models import TournamentScope, TournamentStatus
from cueline.tournaments.queries import TournamentDetail

MIN_ENTRANT_LIMIT = 4
MAX_PRIZE_COUNT = 32


class TournamentSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    game_type = fields.Enum(GameType, by_value=True)
    format = fields.Enum(TournamentFormat, by_value=True)
    race_to = fields.Integer()
    entrant_count = fields.Integer()
    starts_at = fields.DateTime()
    club = fields.Nested(ClubSummarySchema, allow_none=True)


class TournamentBaseSchema(TournamentSummarySchema):
    city = fields.String(attribute="city.name")
    region = fields.String(attribute="city.region", allow_none=True)
    scope = fields.Enum(TournamentScope, by_value=True)
    status = fields.Enum(TournamentStatus, by_value=True)
    max_entrants = fields.Integer()
    organizer_id = fields.UUID()
    organizer = fields.Nested(PlayerSummarySchema)


class TournamentListItemSchema(TournamentBaseSchema):
    champion = fields.Nested(EntrantSchema, allow_none=True)
    is_entered = fields.Boolean()


class PrizeSummarySchema(ResponseSchema):
    id = fields.UUID()
    place = fields.Integer()
    description = fields.String()


class PrizeSchema(PrizeSummarySchema):
    """`winnerId` is the user id of a sole winner; `winners` also covers shared places."""

    tournament_id = fields.UUID()
    winner_id = fields.UUID(allow_none=True)
    winners = fields.List(fields.Nested(EntrantSchema))


class TournamentSchema(TournamentBaseSchema):
    """Dumps a `TournamentDetail`."""

    description = fields.String()
    started_at = fields.DateTime(allow_none=True)
    finished_at = fields.DateTime(allow_none=True)
    is_check_in_open = fields.Boolean()
    checked_in_count = fields.Integer()
    is_seeded_manually = fields.Boolean()
    has_bracket = fields.Boolean()
    table_count = fields.Integer()
    auto_assign_tables = fields.Boolean()
    open_match_count = fields.Integer()
    prizes = fields.List(fields.Nested(PrizeSchema))
    podium = fields.List(fields.Nested(TournamentEntrySchema))
    my_entry = fields.Nested(TournamentEntrySchema, allow_none=True)
    my_next_match = fields.Nested(TournamentMatchSchema, allow_none=True)

    def get_attribute_path(self, attribute: str) -> str:
        return (
            attribute
            if attribute in TournamentDetail.__annotations__
            else f"tournament.{attribute}"
        )


class PastTournamentSchema(ResponseSchema):
    """Dumps a `TournamentEntry`. `finalPlace` is null after the title was revoked."""

    tournament = fields.Nested(TournamentSummarySchema)
    final_place = fields.Integer(allow_none=True)
    prizes = fields.List(fields.Nested(PrizeSummarySchema))


class PlayableMatchSchema(ResponseSchema):
    tournament = fields.Nested(TournamentSummarySchema)
    match = fields.Nested(TournamentMatchSchema)
    opponent = fields.Nested(EntrantSchema)


class TournamentQuerySchema(PageQuerySchema):
    status = fields.Enum(TournamentStatus, by_value=True)
    scope = fields.Enum(TournamentScope, by_value=True)
    game_type = fields.Enum(GameType, by_value=True)


class TournamentRequestSchema(RequestSchema):
    name = Text(required=True, min_length=2, max_length=60, validate=validate_name)
    description = Text(min_length=0, max_length=1000, multiline=True)
    game_type = fields.Enum(GameType, by_value=True, required=True)
    format = fields.Enum(TournamentFormat, by_value=True, required=True)
    scope = fields.Enum(TournamentScope, by_value=True, required=True)
    max_entrants = BoundedInteger(MIN_ENTRANT_LIMIT, MAX_ENTRANT_COUNT, required=True)
    race_to = BoundedInteger(1, MAX_FRAMES)
    starts_at = Timestamp(required=True)
    club_id = fields.UUID(allow_none=True)


class TournamentCreationSchema(TournamentRequestSchema):
    id = fields.UUID()


class StartRequestSchema(RequestSchema):
    bracket_version = fields.Integer(strict=True)


class PrizeRequestSchema(RequestSchema):
    place = BoundedInteger(1, MAX_ENTRANT_COUNT, required=True)
    description = Text(required=True, max_length=100)


class PrizesRequestSchema(RequestSchema):
    prizes = fields.List(
        fields.Nested(PrizeRequestSchema),
        required=True,
        validate=validate.Length(max=MAX_PRIZE_COUNT),
    )
