"""Production entry point of the API: `gunicorn cueline.wsgi:app`."""

from cueline.accounts.sockets import start_session_checks
from cueline.production import create_production_app

app = create_production_app()
start_session_checks(app)
