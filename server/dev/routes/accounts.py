from datetime import timedelta
from typing import Any

from marshmallow import fields, validate

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import Role, User
from cueline.accounts.schemas import DisplayName, EmailAddress
from cueline.accounts.sessions import create_session
from cueline.accounts.users import find_user_by_email
from cueline.core.access import allow_anonymous
from cueline.core.blueprint import Blueprint
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.schemas import RequestSchema, Text
from cueline.core.transaction import open_transaction
from dev.seed.players import TEST_LOGINS
from dev.users import DEFAULT_CITY, create_sample_user

blueprint = Blueprint("dev_accounts", __name__)


class UserRequestSchema(RequestSchema):
    display_name = DisplayName(required=True)
    account_age_hours = fields.Float(load_default=0, validate=validate.Range(0, 100_000))
    role = fields.Enum(Role, by_value=True, load_default=Role.PLAYER)
    city = Text(max_length=60, load_default=None)


class SessionRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


@blueprint.post("/users")
@blueprint.body(UserRequestSchema)
@allow_anonymous
def create_user(
    display_name: str, account_age_hours: float, role: Role, city: str | None
) -> dict[str, Any]:
    with open_transaction():
        user = create_sample_user(
            display_name,
            city=CityChoice(city) if city else DEFAULT_CITY,
            role=role,
            account_age=timedelta(hours=account_age_hours),
        )
        return create_session_body(user)


@blueprint.post("/sessions")
@blueprint.body(SessionRequestSchema)
@allow_anonymous
def sign_in_without_code(email: str) -> dict[str, Any]:
    with open_transaction():
        user = find_user_by_email(email)
        if user is None:
            raise RefusalError(NOT_FOUND)
        return create_session_body(user)


@blueprint.get("/logins")
@allow_anonymous
def list_test_logins() -> dict[str, Any]:
    return {
        "items": [
            {"email": login.email, "displayName": login.name, "description": login.description}
            for login in TEST_LOGINS
        ]
    }


def create_session_body(user: User) -> dict[str, Any]:
    tokens = create_session(user)
    return {
        "userId": user.id,
        "email": user.email,
        "accessToken": tokens.access_token,
        "refreshToken": tokens.refresh_token,
    }
