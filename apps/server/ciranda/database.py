"""The database session and the base class of models.

Services do not commit. The endpoint, console page or task that called them commits once.
"""

from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID

import flask_sqlalchemy.session
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    DateTime,
    Enum,
    Index,
    MetaData,
    Numeric,
    Select,
    SQLColumnExpression,
    Text,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

from ciranda.context import get_current_time

SelectT = TypeVar("SelectT", bound=Select[Any])

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONSTRAINT_NAMES = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def generate_id() -> UUID:
    """Return a time-ordered id, which keeps indexes compact and orders rows of the same instant."""
    return uuid7()


class Base(DeclarativeBase):
    metadata = MetaData(naming_convention=CONSTRAINT_NAMES)
    type_annotation_map: ClassVar = {
        int: BigInteger,
        str: Text,
        Decimal: Numeric,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


class Entity(Base):
    """A table with a generated id and a creation time from the injected clock. Both are set on flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=-1)


class Session(flask_sqlalchemy.session.Session):
    def commit(self) -> None:
        callbacks = self.info.pop(AFTER_COMMIT_KEY, [])
        super().commit()
        for callback in callbacks:
            callback()

    def rollback(self) -> None:
        self.info.pop(AFTER_COMMIT_KEY, None)
        super().rollback()


# Objects keep their values after a commit: reloading one would open a transaction during a partner call.
db = SQLAlchemy(metadata=Base.metadata, session_options={"class_": Session, "expire_on_commit": False})


def get_after_commit_callbacks() -> list[Callable[[], None]]:
    callbacks: list[Callable[[], None]] = db.session.info.setdefault(AFTER_COMMIT_KEY, [])
    return callbacks


def run_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` after the current transaction commits. A rollback discards it."""
    get_after_commit_callbacks().append(callback)


def lock_rows(statement: SelectT) -> SelectT:
    """Make `statement` lock its rows `FOR NO KEY UPDATE` and refresh objects that are already loaded."""
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


def acquire_named_lock(name: str) -> None:
    """Hold an advisory lock until the transaction ends. It guards a rule that has no row to lock yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def match_search_text(column: SQLColumnExpression[Any], search_text: str) -> ColumnElement[bool]:
    """Test whether `column` contains `search_text`, ignoring case and accents. No character is a wildcard."""
    return match_folded_text(func.lower(func.unaccent(column)), search_text)


def match_folded_text(column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Do as `match_search_text` on a column that SQL's `fold_text` generates. It can use `build_search_index`."""
    # Folding comes first, because it turns full-width characters into wildcards.
    return column.contains(func.regexp_replace(func.fold_text(search_text), r"[\\%_]", r"\\\&", "g"))


def build_search_index(*column_names: str) -> Index:
    """Return a trigram index, which serves substring searches in any of the columns."""
    operator_classes = dict.fromkeys(column_names, "gin_trgm_ops")
    return Index(None, *column_names, postgresql_using="gin", postgresql_ops=operator_classes)
