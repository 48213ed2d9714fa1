import pytest
from flask import Flask
from psycopg.errors import QueryCanceled
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError

from cueline.core.database import db
from cueline.core.database_timeouts import enable_database_timeouts
from cueline.core.results_lock import lock_results
from dev.settings import build_development_config


@pytest.fixture
def bounded_session(database_url):
    """A session whose statements time out after one second."""
    app = Flask(__name__)
    app.config.from_mapping(build_development_config(database_url))
    db.init_app(app)
    enable_database_timeouts(app, 1)
    with app.app_context():
        yield db.session
        db.session.remove()
        db.engine.dispose()


def test_long_statement_is_cancelled(bounded_session):
    with pytest.raises(OperationalError):
        bounded_session.execute(select(func.pg_sleep(30)))


def test_replay_may_run_a_long_statement(bounded_session):
    lock_results(is_replay=True)

    assert bounded_session.scalar(text("SELECT true FROM pg_sleep(2.2)"))


def test_timeouts_return_after_a_replay(bounded_session):
    lock_results(is_replay=True)
    bounded_session.commit()

    connection = bounded_session.connection().connection.driver_connection

    assert connection.statement_timeout_seconds == 1
    assert bounded_session.scalar(text("SHOW statement_timeout")) == "1s"


def test_abandoned_transaction_cannot_hold_its_locks(bounded_session):
    assert bounded_session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "3s"


def test_commands_and_migrations_have_no_timeout(services):
    assert db.session.scalar(text("SHOW statement_timeout")) == "0"


def test_cancelled_batch_reports_the_servers_error(bounded_session):
    # The batch is long enough to be still in progress when its first statement fails.
    durations = [{"seconds": 30}] * 50_000

    with pytest.raises(OperationalError) as raised:
        bounded_session.execute(text("SELECT pg_sleep(:seconds)"), durations)

    assert isinstance(raised.value.orig, QueryCanceled)
