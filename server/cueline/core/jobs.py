"""Celery integration."""

import logging
from collections.abc import Callable, Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from sqlalchemy import Select

from cueline.core.database import db
from cueline.core.transaction import Transaction, open_transaction

logger = logging.getLogger(__name__)


def create_celery(app: Flask, interval_by_task: Mapping[Any, timedelta]) -> Celery:
    """Create the Celery app, whose tasks run in the context of `app`, and its beat schedule."""

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic in the stubs only.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask)
    celery.config_from_object(app.config["CELERY"])
    celery.set_default()
    celery.conf.beat_schedule = {
        # An expired run is dropped, because the next one finds the same rows.
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for task, interval in interval_by_task.items()
    }
    return celery


def process_rows(
    id_statement: Select[UUID], process_row: Callable[[Transaction, UUID], object]
) -> None:
    """Call `process_row` for each selected id in a transaction of its own, past any failure.

    `process_row` locks its row and rechecks the condition, so concurrent runs are safe.
    """
    for row_id in db.session.scalars(id_statement).all():
        try:
            with open_transaction() as transaction:
                process_row(transaction, row_id)
        except Exception:
            logger.exception("%s failed for row_id=%s", process_row, row_id)
        db.session.expire_all()
