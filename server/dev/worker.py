"""Development entry point of Celery: `celery -A dev.worker worker` and `beat`."""

from dev.app import create_app

celery = create_app().extensions["celery"]
