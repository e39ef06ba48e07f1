"""Keyset pagination. A cursor encodes the sort values of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from ciranda.database import db
from ciranda.errors import CodedError

RowT = TypeVar("RowT")
SortColumns = Sequence[InstrumentedAttribute[Any]]

DEFAULT_PAGE_SIZE = 30
MAXIMUM_PAGE_SIZE = 100


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class Page(Generic[RowT]):
    items: list[RowT]
    next_cursor: str | None


def fetch_page(
    statement: Select[RowT], sort_columns: SortColumns, page_request: PageRequest, *, is_descending: bool = True
) -> Page[RowT]:
    """Return one page of `statement`. `sort_columns` belong to the selected model and end with a unique column."""
    if page_request.cursor is not None:
        sort_key = tuple_(*sort_columns)
        cursor_values = decode_cursor(page_request.cursor, sort_columns)
        cursor_key = tuple_(*map(literal, cursor_values, (column.type for column in sort_columns)))
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)

    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = list(db.session.scalars(statement.order_by(*ordering).limit(page_request.limit + 1)))
    items = rows[: page_request.limit]
    has_next_page = len(rows) > page_request.limit
    return Page(items, encode_cursor(items[-1], sort_columns) if has_next_page else None)


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    return urlsafe_b64encode(to_json([getattr(row, column.key) for column in sort_columns])).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise CodedError("cursor does not encode one value per sort column") from error
