"""Reading of the inbox."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update
from sqlalchemy.orm import joinedload

from cueline.accounts.models import User
from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.pagination import Page, fetch_page
from cueline.notifications.models import Notification


def fetch_notifications(user: User, cursor: str | None, limit: int) -> Page[Notification]:
    statement = (
        select(Notification)
        .where(Notification.user_id == user.id)
        .options(joinedload(Notification.actor))
    )
    return fetch_page(statement, [Notification.sequence], cursor, limit, descending=True)


@cache
def select_unread_count() -> Select[int]:
    return select(func.count()).where(
        Notification.user_id == bindparam("user_id"), Notification.read_at.is_(None)
    )


def count_unread_notifications(user: User) -> int:
    return db.session.execute(select_unread_count(), {"user_id": user.id}).scalar_one()


def mark_notifications_read(user: User, notification_ids: list[UUID] | None) -> None:
    """Mark `notification_ids` as read, or the whole inbox if it is None."""
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(Notification.id.in_(notification_ids))
    db.session.execute(statement.values(read_at=get_current_time()))
