import pytest
from sqlalchemy import select

from ciranda.errors import CodedError
from ciranda.modules.users.models import User
from ciranda.pagination import PageRequest, fetch_page
from tests.support.users import create_approved_user

SORT_COLUMNS = (User.created_at, User.id)


def test_pages_cover_rows_of_the_same_instant_once():
    users = [create_approved_user() for _ in range(3)]

    first_page = fetch_page(select(User), SORT_COLUMNS, PageRequest(limit=2))
    second_page = fetch_page(select(User), SORT_COLUMNS, PageRequest(first_page.next_cursor, limit=2))

    assert first_page.items + second_page.items == users[::-1]


def test_last_page_has_no_cursor():
    create_approved_user()

    assert fetch_page(select(User), SORT_COLUMNS, PageRequest(limit=1)).next_cursor is None


@pytest.mark.parametrize("cursor", ["not base64!", "NQ==", "WyJhIiwiYiJd", "é"])
def test_invalid_cursor_is_refused(cursor):
    with pytest.raises(CodedError, match="cursor"):
        fetch_page(select(User), SORT_COLUMNS, PageRequest(cursor))
