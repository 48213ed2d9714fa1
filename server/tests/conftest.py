import os

import flask_migrate
import pytest
from hypothesis import HealthCheck, settings

from cueline.app import create_app
from cueline.core.database import db
from cueline.core.rate_limits import limiter
from dev.databases import create_database, derive_database_url, drop_database
from dev.fakes import create_fake_services
from dev.settings import DATABASE_URL, build_development_config
from tests.client import ApiClient
from tests.database import delete_all_rows
from tests.factories import create_user

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """The address of a new database that only this pytest process uses."""
    url = derive_database_url(DATABASE_URL, f"test_{os.getpid()}")
    create_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def app(database_url):
    config = build_development_config(database_url)
    config |= {"SOCKETIO_MESSAGE_QUEUE": None, "SOCKETIO_ASYNC_MODE": "threading"}
    config["CELERY"] |= {"task_always_eager": True, "task_eager_propagates": True}
    config["SQLALCHEMY_ENGINE_OPTIONS"]["connect_args"]["options"] += " -c synchronous_commit=off"
    app = create_app(config, create_fake_services())
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def services(app):
    """New fakes, an empty database and an application context. Database tests depend on it."""
    app.extensions["services"] = services = create_fake_services()
    limiter.reset()
    with app.app_context():
        yield services
        db.session.rollback()
        delete_all_rows()


@pytest.fixture
def client(app, services):
    return app.test_client()


@pytest.fixture
def user(services):
    return create_user("Mira Holt")


@pytest.fixture
def opponent(services):
    return create_user("Tom Reyes")
