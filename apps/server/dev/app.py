"""The development entry point: the real application with fake partners and an adjustable clock."""

from flask_cors import CORS

from ciranda.app import create_app
from dev.clock import AdjustableClock
from dev.fakes.registry import create_fake_partners
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings
from dev.simulator.page import register_simulator

settings = DevelopmentSettings()
store = FakeStore(settings.database_url)
clock = AdjustableClock(store)

app = create_app(settings, create_fake_partners(store, clock), clock)
celery_app = app.extensions["celery"]
register_simulator(app)

# The browser preview is served from another origin.
CORS(app, expose_headers=["Content-Disposition", "Date"], max_age=600)
