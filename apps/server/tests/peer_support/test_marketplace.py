from datetime import date
from decimal import Decimal

import pytest

from ciranda.database import db
from ciranda.modules.contacts.models import Contact
from ciranda.modules.peer_support.savings import set_savings_rate
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.peer_support import add_share, create_active_request, create_request, pay_off, run_collection
from tests.support.users import create_approved_user, credit_account, get_main_account


@pytest.fixture
def viewer():
    return create_approved_user(balance_cents=100_000)


@pytest.fixture
def get_json(client, viewer):
    return lambda path, user=viewer, **query: client.get(path, query_string=query, headers=build_headers(user)).json


def list_amounts(page):
    return [request["amountCents"] for request in page["items"]]


def test_supporter_sees_only_first_name_state_and_record(get_json):
    create_request(create_approved_user(name="Rosa Oliveira"))

    requester = get_json("/support/requests")["items"][0]["requester"]

    assert requester == {"firstName": "Rosa", "state": "SP", "repaidCount": 0, "lateCount": 0, "isContact": False}


def test_list_omits_own_and_funded_requests(get_json, viewer):
    create_request(viewer)
    create_active_request()

    assert get_json("/support/requests")["items"] == []


def test_list_omits_expired_requests(get_json, clock):
    create_request()
    clock.advance(days=15)

    assert get_json("/support/requests")["items"] == []


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        ({"sort": "ending_soon"}, [90_000, 40_000]),
        ({"sort": "newest"}, [40_000, 90_000]),
        ({"sort": "almost_funded"}, [40_000, 90_000]),
        ({"sort": "highest_rate"}, [90_000, 40_000]),
        ({"rateKind": "solidarity"}, [40_000]),
        ({"rateKind": "with_return"}, [90_000]),
        ({"maximumInstallmentCount": 6}, [40_000]),
    ],
    ids=str,
)
def test_pages_follow_the_sort_and_filters(get_json, clock, query, expected_amounts):
    create_request(amount_cents=90_000, installment_count=12)
    clock.advance(hours=1)
    create_request(amount_cents=40_000, installment_count=6)

    pages = [get_json("/support/requests", limit=1, **query)]
    while pages[-1]["nextCursor"]:
        pages.append(get_json("/support/requests", limit=1, cursor=pages[-1]["nextCursor"], **query))

    assert [amount for page in pages for amount in list_amounts(page)] == expected_amounts


def test_contacts_filter_returns_only_marked_requests(get_json, viewer):
    create_request()
    db.session.add(Contact(owner_id=viewer.id, contact_user_id=create_request().requester_id, paid_name="Rosa"))

    page = get_json("/support/requests", isFromContacts="true")

    assert [request["requester"]["isContact"] for request in page["items"]] == [True]


def test_funded_request_is_hidden_from_outsiders(get_json):
    request, _supporters = create_active_request()

    assert get_json(f"/support/requests/{request.id}")["code"] == "support_request_unavailable"


def test_supporter_does_not_see_the_requesters_repayment(get_json):
    request, supporters = create_active_request()

    assert get_json(f"/support/requests/{request.id}", supporters[0])["repayment"] is None


@pytest.mark.parametrize(
    ("savings_rate", "expected_quote"),
    [
        pytest.param("0.006", {"expectedReturnCents": 1_347, "savingsReturnCents": 404}, id="below the cap"),
        pytest.param("0.004", {"expectedReturnCents": 1_076, "savingsReturnCents": 269}, id="capped at 4 times"),
    ],
)
def test_share_quote_compares_the_return_with_savings(get_json, savings_rate, expected_quote):
    request = create_request()
    set_savings_rate(Decimal(savings_rate))

    assert get_json(f"/support/requests/{request.id}/share-quote", amountCents=10_000) == expected_quote


def test_target_rate_is_capped_at_four_times_the_savings_yield(get_json):
    create_request()
    set_savings_rate(Decimal("0.004"))

    assert get_json("/support/requests")["items"][0]["targetMonthlyRate"] == "0.016"


def test_portfolio_sums_given_returned_and_late(get_json):
    _request, supporters = create_active_request(installment_count=2)
    run_collection(date(2027, 2, 11))
    run_collection(date(2027, 3, 12))

    portfolio = get_json("/support/portfolio", supporters[0])

    assert (portfolio["givenCents"], portfolio["returnedCents"], portfolio["lateCents"]) == (30_000, 15_452, 15_451)


def test_portfolio_charts_the_coming_months(get_json):
    _request, supporters = create_active_request(installment_count=2)

    months = get_json("/support/portfolio", supporters[0])["months"]

    assert [(month["expectedReturnCents"], month["savingsReturnCents"]) for month in months[:4]] == [
        (0, 0),
        (600, 150),
        (303, 76),
        (0, 0),
    ]


def test_share_shows_its_part_of_each_installment(get_json):
    request, supporters = create_active_request(amount_cents=40_000, installment_count=2)

    schedule = get_json(f"/support/shares/{request.shares[0].id}", supporters[0])["schedule"]

    assert [installment["amountCents"] for installment in schedule] == [6_000, 6_000]


def test_paid_off_share_is_compared_with_savings_only_until_the_payoff(get_json):
    request, supporters = create_active_request()
    run_collection(date(2027, 2, 11))
    credit_account(get_main_account(request.requester), 2_000)
    pay_off(request)

    estimate = get_json(f"/support/shares/{request.shares[0].id}", supporters[0])["estimate"]

    assert estimate == {"expectedReturnCents": 600, "savingsReturnCents": 150}


@pytest.mark.parametrize("path", ["/support/requests", "/support/shares", "/support/portfolio"])
def test_statement_count_does_not_grow_with_the_list(client, viewer, path):
    def count_statements_after_adding(request_count):
        for _ in range(request_count):
            add_share(create_request(), 1_000, viewer)
        headers = build_headers(viewer)
        with capture_statements() as statements:
            client.get(path, headers=headers)
        return len(statements)

    assert count_statements_after_adding(1) == count_statements_after_adding(4)
