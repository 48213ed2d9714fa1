"""Serializes a user's entry into an event with their suspension or deletion.

The user's row cannot serve, because it is locked after the event, and a departure would not see an
entry that is not committed yet. Take this lock before that of any event.
"""

from uuid import UUID

from sqlalchemy import func, select

from cueline.accounts.errors import ACCOUNT_SUSPENDED, UNAUTHORIZED
from cueline.accounts.models import User
from cueline.core.database import db
from cueline.core.errors import RefusalError

STATUS_LOCK_KEY = 3


def lock_user_status(user_id: UUID) -> None:
    db.session.execute(
        select(func.pg_advisory_xact_lock(STATUS_LOCK_KEY, func.hashtext(str(user_id))))
    )


def lock_active_status(user: User) -> None:
    """Lock the status of the caller `user`, or refuse if it changed since their authentication."""
    lock_user_status(user.id)
    db.session.refresh(user, ["status"])
    if not user.is_active:
        raise RefusalError(UNAUTHORIZED if user.is_deleted else ACCOUNT_SUSPENDED)
