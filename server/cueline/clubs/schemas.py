from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from cueline.accounts.schemas import CityChoiceSchema, CitySchema, validate_name
from cueline.core.localization import LocalizedText, localize_text
from cueline.core.pagination import PageQuerySchema
from cueline.core.schemas import BoundedInteger, RequestSchema, ResponseSchema, Text

LATITUDE_RANGE = validate.Range(-90, 90)
LONGITUDE_RANGE = validate.Range(-180, 180)

INCOMPLETE_POSITION = LocalizedText(
    en="Give both latitude and longitude, or neither.",
    ru="Укажите и широту, и долготу или не указывайте ни одной.",
)


class ClubSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class ClubSchema(ClubSummarySchema):
    city = fields.Nested(CitySchema)
    address = fields.String(allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    tables = fields.Integer(allow_none=True)
    approved = fields.Boolean()
    distance_km = fields.Float(allow_none=True)


class ClubQuerySchema(PageQuerySchema):
    query = Text(min_length=0, max_length=60, load_default="")


class NearbyClubsRequestSchema(PageQuerySchema):
    lat = fields.Float(required=True, validate=LATITUDE_RANGE)
    lng = fields.Float(required=True, validate=LONGITUDE_RANGE)


class ClubDetailsSchema(RequestSchema):
    name = Text(required=True, min_length=2, max_length=60, validate=validate_name)
    address = Text(min_length=0, max_length=120, load_default=None)
    lat = fields.Float(load_default=None, validate=LATITUDE_RANGE)
    lng = fields.Float(load_default=None, validate=LONGITUDE_RANGE)
    tables = BoundedInteger(1, 200, load_default=None)

    @validates_schema
    def validate_position(self, data: dict[str, Any], **kwargs: Any) -> None:
        if (data["lat"] is None) != (data["lng"] is None):
            missing_field = "lat" if data["lat"] is None else "lng"
            raise ValidationError(localize_text(INCOMPLETE_POSITION), missing_field)


class ClubRequestSchema(ClubDetailsSchema, CityChoiceSchema):
    """A club. A suggestion that names no city is for the caller's city."""
