import flask_migrate
import pytest
from flask import Flask

from cueline.app import MIGRATIONS_DIRECTORY
from cueline.core.database import db
from dev.databases import create_database, derive_database_url, drop_database
from dev.settings import build_development_config
from tests.migrations.rows import dump_rows, insert_rows


@pytest.fixture
def upgrade_from(database_url, services):
    """Return a function that upgrades a copy of the test's rows and returns the copy's rows.

    The copy starts with the tables and columns of `revision`, as that release stored them.
    """
    copy_url = derive_database_url(database_url, "upgrade")
    create_database(copy_url)
    copy_app = Flask("upgrade")
    copy_app.config.from_mapping(build_development_config(copy_url))
    db.init_app(copy_app)
    flask_migrate.Migrate(copy_app, db, directory=str(MIGRATIONS_DIRECTORY))

    def upgrade_copy(revision):
        rows_by_table = dump_rows()
        with copy_app.app_context():
            flask_migrate.upgrade(revision=revision)
            insert_rows(rows_by_table)
            flask_migrate.upgrade()
            return dump_rows()

    yield upgrade_copy
    with copy_app.app_context():
        db.engine.dispose()
    drop_database(copy_url)
