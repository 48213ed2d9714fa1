from datetime import date
from typing import Any

from marshmallow import fields, post_load, validate

from cueline.accounts.schemas import validate_name
from cueline.core.schemas import BoundedInteger, RequestSchema, ResponseSchema, Text, Timestamp
from cueline.leagues.schemas import LeagueGroupSchema, SeasonSchema, TableRowSchema
from cueline.leagues.seasons import SeasonSettings
from cueline.matches.schemas import MatchSchema
from cueline.rules.game_types import GameType
from cueline.rules.leagues import DEFAULT_MOVEMENT_COUNT
from cueline.rules.scores import MAX_FRAMES

MAX_DIVISION_COUNT = 10
MAX_MOVEMENT_COUNT = 20
SEASON_DATE_RANGE = validate.Range(date(2000, 1, 1), date(2099, 12, 31))


class SeasonSettingsSchema(RequestSchema):
    start_date = fields.Date(required=True, validate=SEASON_DATE_RANGE)
    end_date = fields.Date(required=True, validate=SEASON_DATE_RANGE)
    promote_count = BoundedInteger(0, MAX_MOVEMENT_COUNT, load_default=DEFAULT_MOVEMENT_COUNT)
    relegate_count = BoundedInteger(0, MAX_MOVEMENT_COUNT, load_default=DEFAULT_MOVEMENT_COUNT)

    @post_load
    def group_settings(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        settings = SeasonSettings(
            data.pop("start_date"),
            data.pop("end_date"),
            data.pop("promote_count"),
            data.pop("relegate_count"),
        )
        return {**data, "settings": settings}


class SeasonUpdateSchema(SeasonSettingsSchema):
    applies_to_all_divisions = fields.Boolean(load_default=False)


class LeagueFieldsSchema(RequestSchema):
    name = Text(required=True, min_length=3, max_length=50, validate=validate_name)
    description = Text(min_length=0, max_length=500, multiline=True, load_default="")
    division_count = BoundedInteger(1, MAX_DIVISION_COUNT, required=True)


class LeagueUpdateSchema(LeagueFieldsSchema):
    game_type = fields.Enum(GameType, by_value=True)


class LeagueCreationSchema(LeagueFieldsSchema, SeasonSettingsSchema):
    group_id = fields.UUID(data_key="id")
    game_type = fields.Enum(GameType, by_value=True, required=True)


class EntrantAssignmentSchema(RequestSchema):
    division = BoundedInteger(1, MAX_DIVISION_COUNT, required=True)


class LeagueResultSchema(RequestSchema):
    id = fields.UUID(required=True)
    player_a_id = fields.UUID(required=True)
    player_b_id = fields.UUID(required=True)
    frames_a = BoundedInteger(0, MAX_FRAMES, required=True)
    frames_b = BoundedInteger(0, MAX_FRAMES, required=True)
    played_at = Timestamp()
    is_separate_match = fields.Boolean()


class UnresolvedLeagueResultSchema(ResponseSchema):
    match = fields.Nested(MatchSchema)
    is_approvable = fields.Boolean()


class ConsoleSeasonSchema(ResponseSchema):
    season = fields.Nested(SeasonSchema, attribute="table.season")
    rows = fields.List(fields.Nested(TableRowSchema), attribute="table.rows")
    blocking_divisions = fields.List(fields.Integer())
    unresolved_results = fields.List(fields.Nested(UnresolvedLeagueResultSchema))


class LeagueConsoleSchema(ResponseSchema):
    group = fields.Nested(LeagueGroupSchema)
    seasons = fields.List(fields.Nested(ConsoleSeasonSchema))
