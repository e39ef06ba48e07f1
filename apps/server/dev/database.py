"""Creates and migrates a database: `python -m dev.database` prepares the one in DATABASE_URL."""

from flask import Flask
from flask_migrate import Migrate, upgrade
from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from ciranda.app import MIGRATION_DIRECTORY
from ciranda.database import db
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_maintenance_engine(database_url: str) -> Engine:
    maintenance_url = replace_database_name(database_url, "postgres")
    return create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


def create_database(database_url: str) -> None:
    database_name = make_url(database_url).database
    with create_maintenance_engine(database_url).connect() as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": database_name}):
            connection.execute(text(f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(database_url: str) -> None:
    with create_maintenance_engine(database_url).connect() as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)'))


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, migrate it, and add the fake partners' schema."""
    create_database(database_url)
    app = Flask(__name__)
    app.config.update(SQLALCHEMY_DATABASE_URI=database_url, SQLALCHEMY_ENGINE_OPTIONS={"poolclass": NullPool})
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATION_DIRECTORY))
    with app.app_context():
        upgrade()
    FakeStore(database_url).create_schema()


if __name__ == "__main__":
    prepare_database(DevelopmentSettings().database_url)
