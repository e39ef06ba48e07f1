"""The application factory."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from ciranda.api.setup import init_api
from ciranda.background import init_celery
from ciranda.clock import Clock
from ciranda.console.setup import init_console
from ciranda.context import EXTENSION_NAME, Dependencies
from ciranda.database import db
from ciranda.discovery import import_modules
from ciranda.hashing import bcrypt
from ciranda.logs import init_request_logs
from ciranda.partners.registry import Partners
from ciranda.settings import Settings

MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, partners: Partners, clock: Clock) -> Flask:
    app = Flask("ciranda")
    app.extensions[EXTENSION_NAME] = Dependencies(settings, partners, clock)
    app.config.update(
        SECRET_KEY=settings.session_secret.get_secret_value(),
        BCRYPT_LOG_ROUNDS=settings.bcrypt_rounds,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_size": settings.database_pool_size, "hide_parameters": True},
    )

    init_request_logs(app)
    import_modules("models")
    import_modules("tasks")
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    bcrypt.init_app(app)
    init_celery(app, settings)
    init_api(app, settings)
    init_console(app, settings)
    for module in [*import_modules("routes"), *import_modules("commands")]:
        app.register_blueprint(module.blueprint)
    return app
