"""Production entry point of commands, which have no database timeouts: `flask -A cueline.cli`."""

from cueline.production import create_production_app
from cueline.settings import load_settings_or_exit

app = create_production_app(load_settings_or_exit())
