"""Production entry point of Celery: `celery -A cueline.worker worker` and `beat`."""

from cueline.production import create_production_app

celery = create_production_app().extensions["celery"]
