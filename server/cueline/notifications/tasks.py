from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from cueline.core.clock import get_current_time
from cueline.core.database import db
from cueline.core.transaction import open_transaction
from cueline.notifications.models import Notification

NOTIFICATION_RETENTION = timedelta(days=90)


@shared_task
def delete_old_notifications() -> None:
    oldest_kept_time = get_current_time() - NOTIFICATION_RETENTION
    with open_transaction():
        db.session.execute(delete(Notification).where(Notification.created_at < oldest_kept_time))
