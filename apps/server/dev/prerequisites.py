"""Exits with one line when PostgreSQL or Redis is not usable: `python -m dev.prerequisites`."""

import sys

from redis import Redis, RedisError
from sqlalchemy import make_url, text
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.database import create_maintenance_engine
from dev.settings import DevelopmentSettings

SAMPLE_DATABASE_URL = "postgresql://user:password@localhost/ciranda_dev"
CAN_USE_DATABASE = text(
    "SELECT rolsuper OR rolcreatedb OR EXISTS (SELECT FROM pg_database WHERE datname = :name) "
    "FROM pg_roles WHERE rolname = current_user"
)


def check_postgresql(database_url: str) -> None:
    try:
        with create_maintenance_engine(database_url).connect() as connection:
            can_use_database = connection.scalar(CAN_USE_DATABASE, {"name": make_url(database_url).database})
    except ArgumentError:
        sys.exit(f"DATABASE_URL is not a PostgreSQL address such as {SAMPLE_DATABASE_URL}.")
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(f"Cannot connect to PostgreSQL ({cause}). Start it, or set DATABASE_URL={SAMPLE_DATABASE_URL}.")
    if not can_use_database:
        sys.exit("The PostgreSQL role may not create databases. Grant it CREATEDB, or set DATABASE_URL.")


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=5, socket_timeout=5).ping()
    except (RedisError, ValueError):
        sys.exit("Cannot connect to Redis. Start it, or set REDIS_URL=redis://localhost:6379/0.")


if __name__ == "__main__":
    settings = DevelopmentSettings()
    check_postgresql(settings.database_url)
    check_redis(settings.redis_url)
