"""Seeds the database in DATABASE_URL, unless it has been seeded: `python -m dev.seed`."""

import logging
import sys

from sqlalchemy import make_url

from dev.factory import create_app_with_fakes
from dev.fakes.store import FakeStore
from dev.seed.runner import ReplayClock, replay_history
from dev.settings import DevelopmentSettings

# Seeded PINs protect nothing, and the default cost would double the time of the seed.
SEED_BCRYPT_ROUNDS = 4


def seed_database() -> None:
    settings = DevelopmentSettings(bcrypt_rounds=SEED_BCRYPT_ROUNDS)
    markers = FakeStore(settings.database_url).get_collection("seed", bool)
    if markers.find("is_complete"):
        return
    if markers.find("is_started"):
        sys.exit(f"An earlier seed did not finish. Run `dropdb {make_url(settings.database_url).database}` and retry.")

    print("Seeding three months of history…", flush=True)
    markers.put("is_started", True)
    logging.getLogger("dev.fakes").setLevel(logging.ERROR)
    clock = ReplayClock()
    app = create_app_with_fakes(settings, clock)
    # A worker would run tasks at the present time instead of the replayed one.
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        replay_history(clock)
    markers.put("is_complete", True)


if __name__ == "__main__":
    seed_database()
