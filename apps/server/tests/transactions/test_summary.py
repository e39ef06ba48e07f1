from datetime import UTC, datetime

import pytest

from tests.support.client import build_headers
from tests.support.statements import (
    create_credit,
    create_debit,
    create_failed_debit,
    create_refund,
    fund_new_sub_account,
)
from tests.support.users import create_approved_user


def get_summary(client, user, **query):
    return client.get("/transactions/summary", query_string=query, headers=build_headers(user)).json


def test_short_period_has_one_bucket_per_sao_paulo_day(client, clock):
    user = create_approved_user()
    clock.set_time(datetime(2027, 1, 12, 2, 59, tzinfo=UTC))
    create_credit(user, 1_000)
    create_debit(user, 300)

    summary = get_summary(client, user, startDate="2027-01-10")

    assert summary["buckets"] == [
        {"startDate": "2027-01-10", "inCents": 0, "outCents": 0},
        {"startDate": "2027-01-11", "inCents": 1_000, "outCents": 300},
    ]


def test_long_period_has_one_bucket_per_month(client):
    summary = get_summary(client, create_approved_user(balance_cents=1_000), startDate="2026-11-20")

    assert [(bucket["startDate"], bucket["inCents"]) for bucket in summary["buckets"]] == [
        ("2026-11-01", 0),
        ("2026-12-01", 0),
        ("2027-01-01", 1_000),
    ]


def test_pending_and_failed_transactions_are_not_counted(client):
    user = create_approved_user(balance_cents=1_000)
    create_debit(user, is_pending=True)
    create_failed_debit(user)

    assert get_summary(client, user)["outCents"] == 0


def test_refunded_payment_counts_in_both_directions(client):
    user = create_approved_user(balance_cents=1_000)
    create_refund(create_debit(user, 400), 400)

    summary = get_summary(client, user)

    assert (summary["inCents"], summary["outCents"]) == (1_400, 400)


def test_internal_move_counts_only_for_one_account(client):
    user = create_approved_user(balance_cents=1_000)
    sub_account, _debit = fund_new_sub_account(user, 300)

    assert get_summary(client, user)["inCents"] == 1_000
    assert get_summary(client, user, accountId=sub_account.id)["inCents"] == 300


@pytest.mark.parametrize(
    "start_date", [pytest.param("2027-01-12", id="after_end"), pytest.param("2026-01-10", id="367_days")]
)
def test_invalid_period_is_refused(client, start_date):
    assert get_summary(client, create_approved_user(), startDate=start_date)["code"] == "invalid_statement_period"
