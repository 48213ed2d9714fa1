"""Accounts for the seed, the /dev routes and tests, created without a sign-in code."""

from datetime import date, timedelta
from uuid import uuid4

from cueline.accounts.cities import CityChoice
from cueline.accounts.models import Role, User
from cueline.accounts.users import Profile, create_user

DEFAULT_CITY = CityChoice("Leeds", "West Yorkshire", "GB", "Europe/London")


def create_sample_user(
    display_name: str,
    *,
    email: str | None = None,
    city: CityChoice = DEFAULT_CITY,
    role: Role = Role.PLAYER,
    account_age: timedelta = timedelta(0),
) -> User:
    profile = Profile(display_name, date(1990, 5, 17), city)
    user = create_user(email or f"{uuid4().hex}@cueline.test", profile)
    user.role = role
    user.created_at -= account_age
    return user
