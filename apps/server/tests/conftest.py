"""Each test process has its own migrated database and Redis namespace. Every test runs in an application context."""

import secrets
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from ciranda.api.rate_limits import limiter
from ciranda.app import create_app
from ciranda.context import get_dependencies
from ciranda.database import db
from ciranda.ledger import verify_ledger
from ciranda.live_events import socketio
from dev.database import drop_database, prepare_database, replace_database_name
from dev.fakes.registry import create_fake_partners, get_fake_partners
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings
from tests.support.client import IsolatedClient
from tests.support.clock import FrozenClock
from tests.support.database import build_reset_script, disable_synchronous_commit
from tests.support.live_events import LiveEventRecorder

# Noon on a Monday in São Paulo.
START_TIME = datetime(2027, 1, 11, 15, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings():
    run_name = f"ciranda_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(DevelopmentSettings().database_url, run_name)
    prepare_database(database_url)
    disable_synchronous_commit(database_url)
    yield DevelopmentSettings(
        database_url=database_url,
        database_pool_size=3,
        redis_namespace=run_name,
        public_url="https://ciranda.example",
        bcrypt_rounds=4,
        jwt_secret=secrets.token_hex(),
        hash_secret=secrets.token_hex(),
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings):
    clock = FrozenClock(START_TIME)
    app = create_app(settings, create_fake_partners(FakeStore(settings.database_url), clock), clock)
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    return app


@pytest.fixture(scope="session")
def reset_script(app):
    with app.app_context():
        return build_reset_script()


@pytest.fixture(autouse=True)
def application_context(app, reset_script):
    with app.app_context():
        get_dependencies().clock.set_time(START_TIME)
        try:
            yield
            db.session.rollback()
            verify_ledger()
        finally:
            db.session.rollback()
            db.session.execute(reset_script)
            db.session.commit()
            limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock(application_context):
    return get_dependencies().clock


@pytest.fixture
def partners(application_context):
    return get_fake_partners()


@pytest.fixture
def live_events(monkeypatch):
    recorder = LiveEventRecorder()
    monkeypatch.setattr(socketio, "emit", recorder.record_event)
    return recorder
