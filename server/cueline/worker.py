"""Production entry point of Celery: `celery --quiet -A cueline.worker worker` and `beat`."""

from cueline.core.database_timeouts import enable_database_timeouts
from cueline.core.log_context import enable_task_logging
from cueline.production import create_production_app
from cueline.settings import load_settings_or_exit

# No client waits for a task, and some tasks delete many rows or send mail inside a transaction.
TASK_TIMEOUT_FACTOR = 6

settings = load_settings_or_exit()
# Celery would mistake a variable named `app` for its own application.
flask_app = create_production_app(settings)
enable_database_timeouts(flask_app, settings.database_timeout_seconds * TASK_TIMEOUT_FACTOR)
enable_task_logging()
celery = flask_app.extensions["celery"]
