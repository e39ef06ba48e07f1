"""A disposable database on the server of DATABASE_URL, for tests, checks and benchmarks.

`python -m dev.scratch_database create NAME` replaces the database NAME and prints its URL; `drop NAME` removes it.
"""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from dev.database import drop_database, prepare_database, replace_database_name
from dev.prerequisites import check_postgresql
from dev.settings import DevelopmentSettings


def build_database_url(database_name: str) -> str:
    return replace_database_name(DevelopmentSettings().database_url, database_name)


def create_scratch_database(database_name: str) -> str:
    database_url = build_database_url(database_name)
    check_postgresql(database_url)
    drop_database(database_url)
    prepare_database(database_url)
    return database_url


@contextmanager
def open_scratch_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new migrated database, and drop it afterwards."""
    database_url = create_scratch_database(f"{name_prefix}_{uuid4().hex[:12]}")
    try:
        yield database_url
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["create", name]:
            print(create_scratch_database(name))
        case ["drop", name]:
            drop_database(build_database_url(name))
        case _:
            sys.exit(__doc__)
