from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import Select, select

from cueline.accounts.cities import CityChoice, resolve_city
from cueline.accounts.errors import EMAIL_SUSPENDED, UNDERAGE
from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import build_id_condition, db, get_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.hashing import compute_keyed_hash
from cueline.core.localization import Language
from cueline.core.text import normalize_search_text
from cueline.rules.age import MINIMUM_AGE_YEARS, calculate_age

PURGE_DELAY = timedelta(days=14)


@dataclass(frozen=True)
class Profile:
    display_name: str
    birth_date: date
    city: UUID | CityChoice


def normalize_email(email: str) -> str:
    return email.strip().lower()


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def get_visible_user(user_id: UUID) -> User:
    """Return the user, or refuse with 404 if there is none or the account is deleted."""
    user = get_row(User, user_id)
    if user.is_deleted:
        raise RefusalError(NOT_FOUND)
    return user


@cache
def select_users() -> Select[User]:
    return select(User).where(build_id_condition(User.id, "user_ids"))


def load_users(user_ids: Collection[UUID]) -> dict[UUID, User]:
    users = db.session.scalars(select_users(), {"user_ids": list(user_ids)})
    return {user.id: user for user in users}


def set_display_name(user: User, display_name: str) -> None:
    user.display_name = display_name
    user.search_name = normalize_search_text(display_name)


def create_user(email: str, profile: Profile, language: Language = Language.EN) -> User:
    """Create an account. The age limit uses today's date in the time zone of the chosen city."""
    if db.session.scalar(select(User.id).where(User.suspended_email_hash == hash_email(email))):
        raise RefusalError(EMAIL_SUSPENDED, contact=current_app.config["OPERATOR_CONTACT"])
    city = resolve_city(profile.city)
    local_date = get_current_time().astimezone(ZoneInfo(city.time_zone)).date()
    if calculate_age(profile.birth_date, local_date) < MINIMUM_AGE_YEARS:
        raise RefusalError(UNDERAGE)
    user = User(email=email, birth_date=profile.birth_date, city=city, language=language)
    set_display_name(user, profile.display_name)
    db.session.add(user)
    db.session.flush()
    return user


@cache
def select_locked_users() -> Select[User]:
    statement = select_users().order_by(User.id).with_for_update(key_share=True)
    return statement.execution_options(populate_existing=True)


def lock_users(user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock and reload, in id order, the users that exist among `user_ids`."""
    users = db.session.scalars(select_locked_users(), {"user_ids": list(user_ids)})
    return {user.id: user for user in users}
