"""Production entry point of the API: `gunicorn`, which reads gunicorn.conf.py."""

import gc

from cueline.accounts.sockets import start_session_checks
from cueline.core.database_timeouts import enable_database_timeouts
from cueline.production import create_production_app
from cueline.settings import load_settings_or_exit

settings = load_settings_or_exit()
app = create_production_app(settings)
enable_database_timeouts(app, settings.database_timeout_seconds)
start_session_checks(app)
# Full garbage collections would otherwise traverse every imported module.
gc.freeze()
# At the default of 700, a large response triggers dozens of collections that free nothing.
gc.set_threshold(10_000)
