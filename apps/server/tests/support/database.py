from contextlib import contextmanager

from sqlalchemy import event, make_url, text

from ciranda.database import Base, db
from dev.database import create_maintenance_engine
from dev.fakes.store import records


def disable_synchronous_commit(database_url):
    with create_maintenance_engine(database_url).connect() as connection:
        connection.execute(text(f'ALTER DATABASE "{make_url(database_url).database}" SET synchronous_commit = off'))


def build_reset_script():
    """Return SQL that deletes everything but the system accounts. It is many times faster than TRUNCATE."""
    table_names = [name for name in Base.metadata.tables if name != "accounts"] + [records.fullname]
    deletions = ", ".join(f"deleted_{index} AS (DELETE FROM {name})" for index, name in enumerate(table_names))
    append_only_tables = db.session.scalars(
        text("SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal")
    ).all()
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in append_only_tables),
        f"WITH {deletions} DELETE FROM accounts WHERE kind <> 'system'",
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in append_only_tables),
    ]
    return text(f"DO $$ BEGIN {'; '.join(statements)}; END $$")


@contextmanager
def capture_statements():
    """Yield the list of SQL statements that run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_unused):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
