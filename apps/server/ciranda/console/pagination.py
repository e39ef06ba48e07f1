"""Reads a list's cursor and filters from the query string."""

from urllib.parse import urlencode

from flask import request
from sqlalchemy import Select

from ciranda.pagination import Page, PageRequest, RowT, SortColumns, fetch_page

PAGE_SIZE = 25
MAXIMUM_SEARCH_LENGTH = 100


def get_page_request() -> PageRequest:
    return PageRequest(request.args.get("cursor"), PAGE_SIZE)


def paginate(statement: Select[RowT], sort_columns: SortColumns, *, is_descending: bool = True) -> Page[RowT]:
    return fetch_page(statement, sort_columns, get_page_request(), is_descending=is_descending)


def get_search_text() -> str:
    return " ".join(request.values.get("q", "").replace("\x00", "")[:MAXIMUM_SEARCH_LENGTH].split())


def build_current_url(**changes: str | None) -> str:
    """Return the current URL with `changes` applied to its query string. An empty value removes the parameter."""
    query = urlencode({name: value for name, value in {**request.args.to_dict(), **changes}.items() if value})
    return f"{request.script_root}{request.path}?{query}".removesuffix("?")
