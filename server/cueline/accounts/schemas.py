from datetime import date
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, post_load, validate

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import Role, UserStatus
from cueline.accounts.users import Profile, normalize_email
from cueline.core.localization import Language, LocalizedText, localize_text
from cueline.core.schemas import RequestSchema, ResponseSchema, Text
from cueline.core.text import build_name_key

INVALID_EMAIL = LocalizedText(
    en="That doesn’t look like an e-mail address.", ru="Это не похоже на адрес электронной почты."
)
NAME_WITHOUT_LETTERS = LocalizedText(
    en="Use at least one letter or digit.", ru="Нужна хотя бы одна буква или цифра."
)
UNKNOWN_TIME_ZONE = LocalizedText(en="Unknown time zone.", ru="Неизвестный часовой пояс.")

get_time_zone_names = cache(available_timezones)


def validate_name(name: str) -> None:
    if not build_name_key(name):
        raise ValidationError(localize_text(NAME_WITHOUT_LETTERS))


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in get_time_zone_names():
        raise ValidationError(localize_text(UNKNOWN_TIME_ZONE))


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        email = normalize_email(super()._deserialize(value, attr, data, **kwargs))
        return validate.Email(error=localize_text(INVALID_EMAIL))(email)


class DisplayName(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=2, max_length=30, validate=validate_name, **kwargs)


class CityChoiceSchema(RequestSchema):
    """Either `cityId` of a suggested city, or `city` with the details of a possibly new one."""

    city_id = fields.UUID()
    city = Text(min_length=2, max_length=60, validate=validate_name)
    region = Text(min_length=0, max_length=60, allow_none=True)
    country = fields.String(allow_none=True, validate=validate.Regexp(r"^[A-Z]{2}$"))
    time_zone = fields.String(validate=validate_time_zone)


def parse_city_choice(data: dict[str, Any]) -> UUID | CityChoice | None:
    """Build the choice from the loaded fields of `CityChoiceSchema`."""
    if "city_id" in data:
        city_id: UUID = data["city_id"]
        return city_id
    if "city" not in data:
        return None
    details = {name: data[name] for name in ("region", "country", "time_zone") if name in data}
    return CityChoice(data["city"], **details)


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class CodeDeliverySchema(ResponseSchema):
    expires_in_seconds = fields.Integer()


class VerifyRequestSchema(CodeRequestSchema, CityChoiceSchema):
    code = Text(required=True, max_length=20)
    display_name = DisplayName()
    birth_date = fields.Date(validate=validate.Range(min=date(1900, 1, 1)))

    @post_load
    def group_profile_fields(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        city = parse_city_choice(data)
        profile = None
        if city is not None and "display_name" in data and "birth_date" in data:
            profile = Profile(data["display_name"], data["birth_date"], city)
        code = data["code"].replace(" ", "").replace("-", "")
        return {"email": data["email"], "code": code, "profile": profile}


class RefreshRequestSchema(RequestSchema):
    refresh_token = fields.String(load_default=None)


class LanguageRequestSchema(RequestSchema):
    language = fields.Enum(Language, by_value=True, required=True)


class CityQuerySchema(RequestSchema):
    query = Text(min_length=0, max_length=60, load_default="")


class CitySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    region = fields.String(allow_none=True)
    country = fields.String(allow_none=True)
    time_zone = fields.String()


class PlayerSummarySchema(ResponseSchema):
    """A user as other players see them."""

    id = fields.UUID()
    display_name = fields.String(attribute="public_name")
    photo_url = fields.String(allow_none=True)
    is_deleted = fields.Boolean()


class AccountSchema(ResponseSchema):
    """A user as only they themselves see it."""

    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    birth_date = fields.Date()
    city = fields.Nested(CitySchema)
    photo_url = fields.String(allow_none=True)
    role = fields.Enum(Role, by_value=True)
    status = fields.Enum(UserStatus, by_value=True)
    suspension_reason = fields.String(allow_none=True)
    reputation = fields.Integer()
    language = fields.Enum(Language, by_value=True)
    created_at = fields.DateTime()


class TokensSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()


class SignInSchema(TokensSchema):
    account = fields.Nested(AccountSchema)
