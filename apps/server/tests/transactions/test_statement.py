from datetime import UTC, datetime

import pytest

from ciranda.modules.users.models import UserStatus
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.statements import create_credit, create_debit, fund_new_sub_account
from tests.support.users import create_approved_user, create_user


def get_statement(client, user, **query):
    return client.get("/transactions", query_string=query, headers=build_headers(user))


def list_amounts(client, user, **query):
    return [item["amountCents"] for item in get_statement(client, user, **query).json["items"]]


def test_statement_lists_newest_first(client, clock):
    user = create_approved_user()
    create_credit(user, 100)
    clock.advance(minutes=1)
    create_credit(user, 200)

    assert list_amounts(client, user) == [200, 100]


def test_new_transaction_does_not_shift_next_page(client):
    user = create_approved_user()
    for amount_cents in (100, 200, 300):
        create_credit(user, amount_cents)
    cursor = get_statement(client, user, limit=2).json["nextCursor"]
    create_credit(user, 400)

    assert list_amounts(client, user, cursor=cursor) == [100]


@pytest.mark.parametrize(
    ("search", "expected_amounts"),
    [
        pytest.param("joao", [100], id="without_accent"),
        pytest.param("  PEREIRA  joão ", [100], id="words_in_any_order"),
        pytest.param("almoco", [200], id="note"),
        pytest.param("%", [], id="wildcard_is_text"),
    ],
)
def test_search_matches_counterparty_and_note(client, search, expected_amounts):
    user = create_approved_user()
    create_credit(user, 100, "João Pereira")
    create_credit(user, 200, "Carla Souza", note="Almoço de sábado")

    assert list_amounts(client, user, search=search) == expected_amounts


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        pytest.param({"direction": "out"}, [500], id="direction"),
        pytest.param({"types": ["pix_in"]}, [1_000], id="one_type"),
        pytest.param({"types": ["pix_in", "pix_out"]}, [500, 1_000], id="several_types"),
    ],
)
def test_filter_selects_matching_transactions(client, query, expected_amounts):
    user = create_approved_user(balance_cents=1_000)
    create_debit(user, 500)

    assert list_amounts(client, user, **query) == expected_amounts


def test_period_follows_sao_paulo_dates(client, clock):
    user = create_approved_user()
    clock.set_time(datetime(2027, 1, 12, 2, 59, tzinfo=UTC))
    create_credit(user, 100)
    clock.advance(minutes=1)
    create_credit(user, 200)

    assert list_amounts(client, user, startDate="2027-01-11", endDate="2027-01-11") == [100]


def test_account_filter_selects_one_account(client):
    user = create_approved_user(balance_cents=1_000)
    sub_account, _debit = fund_new_sub_account(user, 300)

    assert list_amounts(client, user, accountId=sub_account.id) == [300]


def test_date_outside_supported_range_is_refused(client):
    assert get_statement(client, create_approved_user(), endDate="9999-12-31").status_code == 422


def test_blocked_user_keeps_statement(client):
    assert list_amounts(client, create_user(UserStatus.BLOCKED, balance_cents=700)) == [700]


def test_statement_count_does_not_grow_with_page_length(client):
    user = create_approved_user()
    for _ in range(10):
        create_credit(user)
    headers = build_headers(user)

    with capture_statements() as short_page_statements:
        client.get("/transactions?limit=1", headers=headers)
    with capture_statements() as long_page_statements:
        client.get("/transactions?limit=10", headers=headers)

    assert len(long_page_statements) == len(short_page_statements)
