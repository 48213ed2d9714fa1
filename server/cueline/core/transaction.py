import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Response

from cueline.core.database import db

logger = logging.getLogger(__name__)


class Transaction:
    """The side effects that must happen only if the database transaction commits."""

    def __init__(self) -> None:
        self._callbacks: list[Callable[[], object]] = []

    def run_after_commit(self, callback: Callable[[], object]) -> None:
        self._callbacks.append(callback)

    def run_callbacks(self) -> None:
        """Run every callback. A failure is logged only, because the data is already stored."""
        for callback in self._callbacks:
            try:
                callback()
            except Exception:
                logger.exception("After-commit callback failed")


@contextmanager
def open_transaction() -> Iterator[Transaction]:
    """Commit on success and roll back on any exception. Only routes, tasks and commands call it."""
    transaction = Transaction()
    try:
        yield transaction
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    transaction.run_callbacks()


def finish_read_transaction(response: Response) -> Response:
    """Commit what a successful request has read outside `open_transaction`.

    The alternative, a rollback, makes psycopg discard the prepared statements of the connection.
    """
    if response.status_code < 400:
        db.session.expunge_all()
        db.session.commit()
    return response
