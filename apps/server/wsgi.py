"""The production entry point: settings from the environment, and the real partners."""

from ciranda.app import create_app
from ciranda.clock import SystemClock
from ciranda.partners.production import create_production_partners
from ciranda.settings import Settings

app = create_app(Settings(), create_production_partners(), SystemClock())
celery_app = app.extensions["celery"]
