"""Which pushes a user receives, and on which phones."""

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from cueline.accounts.models import AuthSession, User
from cueline.core.database import db
from cueline.notifications.models import MutedCategory, NotificationCategory

MUTABLE_CATEGORIES = [
    category for category in NotificationCategory if category is not NotificationCategory.ACCOUNT
]


def get_enabled_by_category(user: User) -> dict[str, bool]:
    muted_categories = set(
        db.session.scalars(select(MutedCategory.category).where(MutedCategory.user_id == user.id))
    )
    return {category: category not in muted_categories for category in MUTABLE_CATEGORIES}


def set_category_enabled(user: User, category: NotificationCategory, is_enabled: bool) -> None:
    key = {"user_id": user.id, "category": category}
    if is_enabled:
        db.session.execute(delete(MutedCategory).filter_by(**key))
    else:
        db.session.execute(insert(MutedCategory).values(key).on_conflict_do_nothing())


def register_push_token(auth_session: AuthSession, push_token: str) -> None:
    """Attach `push_token` to the session, taking it from any earlier account on that phone."""
    db.session.execute(
        update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
    )
    auth_session.push_token = push_token
