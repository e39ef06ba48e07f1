"""The production entry point: settings from the environment, and the real partners."""

from ciranda.production import create_production_app

app = create_production_app()
celery_app = app.extensions["celery"]
