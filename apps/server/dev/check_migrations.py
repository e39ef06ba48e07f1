"""Fails when the models differ from what the migrations create: `python -m dev.check_migrations`."""

from flask_migrate import check

from ciranda.clock import SystemClock
from dev.factory import create_app_with_fakes
from dev.scratch_database import open_scratch_database
from dev.settings import DevelopmentSettings

if __name__ == "__main__":
    with open_scratch_database("ciranda_check") as database_url:
        app = create_app_with_fakes(DevelopmentSettings(database_url=database_url), SystemClock())
        with app.app_context():
            check()
