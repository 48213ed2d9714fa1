"""Alembic environment. Flask-Migrate runs it inside the application context."""

from alembic import context
from click import ClickException

from cueline.core.database import Base, db
from cueline.core.database_locale import DatabaseLocaleError, check_database_locale

with db.engine.begin() as connection:
    try:
        check_database_locale(connection)
    except DatabaseLocaleError as error:
        raise ClickException(str(error)) from error
    context.configure(connection=connection, target_metadata=Base.metadata, compare_type=True)
    with context.begin_transaction():
        context.run_migrations()
