"""The development entry point: the real application with fake partners and an adjustable clock."""

import logging

from flask_cors import CORS

from ciranda.app import create_app
from ciranda.logs import configure_logging
from dev.clock import AdjustableClock
from dev.fakes.registry import create_fake_partners
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings
from dev.simulator.page import register_simulator

settings = DevelopmentSettings()
if settings.log_file is not None:
    configure_logging(logging.FileHandler(settings.log_file, encoding="utf-8"))

store = FakeStore(settings.database_url)
clock = AdjustableClock(store)

app = create_app(settings, create_fake_partners(store, clock), clock)
celery_app = app.extensions["celery"]
register_simulator(app)

# The browser preview is served from another origin.
CORS(app, expose_headers=["Content-Disposition", "Date"], max_age=600)
