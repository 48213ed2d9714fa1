"""Bounds on every wait for PostgreSQL, for the processes that must never hang."""

import time
from typing import Any

import psycopg
from flask import Flask
from sqlalchemy import event, func, select

from cueline.core.database import db

# The server reports its own timeout first, which keeps the connection usable.
RESPONSE_MARGIN_SECONDS = 1
IDLE_TRANSACTION_FACTOR = 3
EXTENDED_TIMEOUT_SECONDS = 300


class BoundedConnection(psycopg.Connection[Any]):
    """Closes itself if the server stops answering, which no server-side timeout can detect."""

    statement_timeout_seconds: int

    def wait(self, *args: Any, **kwargs: Any) -> Any:
        timeout_seconds = self.statement_timeout_seconds + RESPONSE_MARGIN_SECONDS
        deadline = time.monotonic() + timeout_seconds
        try:
            return super().wait(*args, **{**kwargs, "timeout": timeout_seconds})
        except psycopg.OperationalError as error:
            # psycopg has no public exception class for its timeout.
            if time.monotonic() < deadline:
                raise
            self.close()
            raise psycopg.OperationalError(
                f"PostgreSQL sent no response within timeout_seconds={timeout_seconds}"
            ) from error


def enable_database_timeouts(app: Flask, timeout_seconds: int) -> None:
    """Bound each statement of `app` by `timeout_seconds`. Call before its first connection."""
    server_options = (
        f" -c statement_timeout={timeout_seconds}s"
        f" -c lock_timeout={timeout_seconds * 500}ms"
        # Releases the locks of a process that is frozen or unreachable.
        f" -c idle_in_transaction_session_timeout={timeout_seconds * IDLE_TRANSACTION_FACTOR}s"
    )

    def open_connection(
        dialect: object, record: object, arguments: list[Any], parameters: dict[str, Any]
    ) -> BoundedConnection:
        options = parameters["options"] + server_options
        connection = BoundedConnection.connect(*arguments, **{**parameters, "options": options})
        reset_timeout(connection)
        return connection

    def reset_timeout(connection: BoundedConnection | None, *event_arguments: object) -> None:
        if connection is not None:
            connection.statement_timeout_seconds = timeout_seconds

    with app.app_context():
        event.listen(db.engine, "do_connect", open_connection)
        event.listen(db.engine, "checkin", reset_timeout)


def extend_database_timeouts() -> None:
    """Allow long statements and computations until the transaction ends. Lock waits stay short."""
    connection = db.session.connection().connection.driver_connection
    if isinstance(connection, BoundedConnection):
        timeout = f"{EXTENDED_TIMEOUT_SECONDS}s"
        db.session.execute(
            select(
                func.set_config("statement_timeout", timeout, True),
                func.set_config("idle_in_transaction_session_timeout", timeout, True),
            )
        )
        connection.statement_timeout_seconds = EXTENDED_TIMEOUT_SECONDS
