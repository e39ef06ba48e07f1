"""The fakes' state: a document store in its own PostgreSQL schema, on its own connections."""

from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, Column, Engine, Identity, MetaData, Table, Text, create_engine, delete, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.schema import CreateSchema

RecordT = TypeVar("RecordT")

SCHEMA_NAME = "fake_partners"

records = Table(
    "records",
    MetaData(schema=SCHEMA_NAME),
    Column("collection", Text, primary_key=True),
    Column("key", Text, primary_key=True),
    Column("value", JSONB, nullable=False),
    Column("sequence_number", BigInteger, Identity()),
)


class Collection(Generic[RecordT]):
    """Records of one type, which is anything that pydantic can validate, by key."""

    def __init__(self, engine: Engine, name: str, record_type: type[RecordT]) -> None:
        self._engine = engine
        self._name = name
        self._adapter = TypeAdapter(record_type)

    def find(self, key: object) -> RecordT | None:
        values = self._execute(select(records.c.value).filter_by(collection=self._name, key=str(key)))
        return self._adapter.validate_python(values[0]) if values else None

    def list_all(self) -> list[RecordT]:
        """Return the records in the order of their first insertion."""
        statement = select(records.c.value).filter_by(collection=self._name).order_by(records.c.sequence_number)
        return [self._adapter.validate_python(value) for value in self._execute(statement)]

    def put(self, key: object, record: RecordT) -> None:
        self._upsert(key, record, should_replace=True)

    def put_if_absent(self, key: object, record: RecordT) -> RecordT:
        """Return the record that holds `key` afterwards, as a partner that honours idempotency keys would."""
        return self._upsert(key, record, should_replace=False)

    def delete(self, key: object) -> None:
        self._execute(delete(records).filter_by(collection=self._name, key=str(key)).returning(records.c.key))

    def _upsert(self, key: object, record: RecordT, *, should_replace: bool) -> RecordT:
        value = self._adapter.dump_python(record, mode="json")
        statement = insert(records).values(collection=self._name, key=str(key), value=value)
        final_value = statement.excluded.value if should_replace else records.c.value
        upsert = statement.on_conflict_do_update(constraint=records.primary_key, set_={"value": final_value})
        return self._adapter.validate_python(self._execute(upsert.returning(records.c.value))[0])

    def _execute(self, statement: Any) -> Sequence[Any]:
        with self._engine.connect() as connection:
            return connection.scalars(statement).all()


class FakeStore:
    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url, isolation_level="AUTOCOMMIT", pool_size=2)

    def create_schema(self) -> None:
        with self.engine.connect() as connection:
            connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
            records.create(connection, checkfirst=True)
        self.engine.dispose()

    def get_collection(self, name: str, record_type: type[RecordT]) -> Collection[RecordT]:
        return Collection(self.engine, name, record_type)
