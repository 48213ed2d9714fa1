from marshmallow import fields, validate

from cueline.accounts.schemas import PlayerSummarySchema
from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import RequestSchema, ResponseSchema
from cueline.leagues.models import SeasonStatus
from cueline.rules.game_types import GameType
from cueline.rules.leagues import Movement


class LeagueListQuerySchema(PageQuerySchema):
    game_type = fields.Enum(GameType, by_value=True, load_default=None, allow_none=False)


class LeagueQuerySchema(RequestSchema):
    season_number = fields.Integer(
        load_default=None, allow_none=False, validate=validate.Range(1, 100_000)
    )


class LeagueGroupSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    description = fields.String()
    city_name = fields.String(attribute="city.name")
    game_type = fields.Enum(GameType, by_value=True)
    organizer_id = fields.UUID()
    division_count = fields.Integer()
    is_cancelled = fields.Boolean()


class DivisionSchema(ResponseSchema):
    league_id = fields.UUID(attribute="id")
    division = fields.Integer()


class SeasonSchema(ResponseSchema):
    id = fields.UUID()
    league_id = fields.UUID()
    division = fields.Integer(attribute="league.division")
    number = fields.Integer()
    status = fields.Enum(SeasonStatus, by_value=True)
    start_date = fields.Date()
    end_date = fields.Date()
    promote_count = fields.Integer()
    relegate_count = fields.Integer()
    ends_at = fields.DateTime()
    auto_closes_at = fields.DateTime()
    accepts_challenges = fields.Boolean()


class TableRowSchema(ResponseSchema):
    player = fields.Nested(PlayerSummarySchema, attribute="user")
    position = fields.Integer()
    rating = fields.Integer()
    points = fields.Integer()
    played_count = fields.Integer()
    won_count = fields.Integer()
    movement = fields.Enum(Movement, by_value=True)


class LeagueSummarySchema(ResponseSchema):
    id = fields.UUID(attribute="league.id")
    group = fields.Nested(LeagueGroupSchema)
    season = fields.Nested(SeasonSchema, allow_none=True)
    player_count = fields.Integer()
    own_row = fields.Nested(TableRowSchema, allow_none=True)


class LeagueSchema(ResponseSchema):
    """One division, with the table of one of its seasons."""

    id = fields.UUID(attribute="league.id")
    group = fields.Nested(LeagueGroupSchema, attribute="league.group")
    organizer = fields.Nested(PlayerSummarySchema, attribute="league.group.organizer")
    divisions = fields.List(fields.Nested(DivisionSchema))
    season = fields.Nested(SeasonSchema, attribute="table.season")
    rows = fields.List(fields.Nested(TableRowSchema), attribute="table.rows")
    challengeable_player_ids = fields.List(fields.UUID())
    own_season = fields.Nested(SeasonSchema, allow_none=True)
    join_season = fields.Nested(SeasonSchema, allow_none=True)


class FinalPositionSchema(ResponseSchema):
    position = fields.Integer()
    movement = fields.Enum(Movement, by_value=True)


class PastSeasonSchema(ResponseSchema):
    season = fields.Nested(SeasonSchema)
    winner = fields.Nested(PlayerSummarySchema, allow_none=True)
    own_entry = fields.Nested(FinalPositionSchema, allow_none=True)


class LeagueOpponentSchema(ResponseSchema):
    player = fields.Nested(PlayerSummarySchema)
    is_in_range = fields.Boolean()


class OwnLeagueSeasonSchema(ResponseSchema):
    season_id = fields.UUID(attribute="season.id")
    league_id = fields.UUID(attribute="season.league_id")
    name = fields.String(attribute="season.group.name")
    division = fields.Integer(attribute="season.league.division")
    game_type = fields.Enum(GameType, by_value=True, attribute="season.group.game_type")
    opponents = fields.List(fields.Nested(LeagueOpponentSchema))
