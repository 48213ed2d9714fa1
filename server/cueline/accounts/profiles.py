"""Changes that users make to their own profile."""

import secrets
from functools import partial
from uuid import UUID

from sqlalchemy import exists, select

from cueline.accounts.cities import CityChoice, resolve_city
from cueline.accounts.errors import UNAUTHORIZED
from cueline.accounts.models import User
from cueline.accounts.users import set_display_name
from cueline.core.database import db, lock_row
from cueline.core.errors import NOT_FOUND, RefusalError
from cueline.core.realtime import publish_change
from cueline.core.results_lock import lock_results
from cueline.core.services import get_services
from cueline.core.transaction import Transaction

PROFILE_TAGS = ("account", "home", "players", "rankings", "matches")
CITY_TAGS = ("clubs", "leagues", "tournaments")


def update_profile(
    transaction: Transaction, user: User, display_name: str | None, city: UUID | CityChoice | None
) -> None:
    """Change the fields that are not None."""
    if city is not None:
        # A trigger moves the user's ratings too, which a replay locks in any order.
        lock_results()
        user.city = resolve_city(city)
    if display_name is not None:
        set_display_name(user, display_name)
    publish_change(transaction, [user.id], *PROFILE_TAGS, *CITY_TAGS)


def set_photo(transaction: Transaction, user: User, content: bytes) -> None:
    """Store the processed `content` under a new, unguessable key and remove the old photo."""
    remove_photo(transaction, user)
    if user.is_deleted:
        raise RefusalError(UNAUTHORIZED)
    user.photo_key = f"{secrets.token_hex(16)}.jpg"
    db.session.flush()
    get_services().photo_storage.save(user.photo_key, content)


def remove_photo(transaction: Transaction, user: User) -> None:
    lock_row(User, user.id)
    if user.photo_key is not None:
        transaction.run_after_commit(partial(get_services().photo_storage.delete, user.photo_key))
    user.photo_key = None
    publish_change(transaction, [user.id], *PROFILE_TAGS)


def load_photo(key: str) -> bytes:
    """Return the current photo of an account that is not deleted, or refuse with 404."""
    is_visible = db.session.scalar(
        select(exists().where(User.photo_key == key, User.purge_at.is_(None)))
    )
    content = get_services().photo_storage.load(key) if is_visible else None
    if content is None:
        raise RefusalError(NOT_FOUND)
    return content
