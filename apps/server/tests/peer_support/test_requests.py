from datetime import date

import pytest

from ciranda.database import db
from ciranda.modules.peer_support.requests import cancel_own_request
from ciranda.modules.peer_support.tasks import expire_unfunded_requests
from ciranda.use_cases.block_user import block_user
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.database import capture_statements
from tests.support.peer_support import add_share, create_active_request, create_request, pay_off, run_collection
from tests.support.users import (
    PIN,
    WRONG_PIN,
    create_approved_user,
    create_pending_user,
    credit_account,
    get_main_account,
    list_notification_kinds,
)

REQUEST_BODY = {"amountCents": 100_000, "installmentCount": 12, "purpose": "Freezer", "monthlyRate": "0.02", "pin": PIN}


@pytest.fixture
def requester():
    return create_approved_user()


@pytest.fixture
def get_quote(client, requester):
    def request_quote(amount_cents=100_000):
        query = {"amountCents": amount_cents, "installmentCount": 12}
        return client.get("/support/quote", query_string=query, headers=build_headers(requester)).json

    return request_quote


def repay_request_on_time(requester):
    request, _supporters = create_active_request(requester)
    pay_off(request)


def repay_request_late(requester):
    request, _supporters = create_active_request(requester, installment_count=1)
    run_collection(date(2027, 2, 12))
    credit_account(get_main_account(requester), 2_000)
    pay_off(request)


@pytest.mark.parametrize(("amount_cents", "expected_rate"), [(50_000, "0"), (50_001, "0.02")])
def test_first_request_is_interest_free_up_to_500_reais(get_quote, amount_cents, expected_rate):
    assert get_quote(amount_cents)["monthlyRate"] == expected_rate


@pytest.mark.parametrize(("repaid_count", "expected_rate"), [(1, "0.01"), (2, "0")])
def test_each_request_repaid_on_time_lowers_the_rate(get_quote, requester, repaid_count, expected_rate):
    for _ in range(repaid_count):
        repay_request_on_time(requester)

    assert get_quote()["monthlyRate"] == expected_rate


def test_cancelled_request_does_not_use_up_the_first_request(get_quote, requester):
    cancel_own_request(requester.id, create_request(requester).id)

    assert get_quote(50_000)["rateReason"] == "first_small_request"


@pytest.mark.parametrize(("elapsed_days", "expected_rate"), [(364, "0.02"), (365, "0.01")])
def test_late_installment_raises_the_rate_for_12_months(get_quote, requester, clock, elapsed_days, expected_rate):
    repay_request_on_time(requester)
    repay_request_late(requester)
    clock.advance(days=elapsed_days)

    assert get_quote()["monthlyRate"] == expected_rate


def test_quote_discloses_the_cost(get_quote):
    quote = get_quote()

    assert (quote["installmentCents"], quote["totalCents"], quote["annualRate"]) == (9_456, 113_470, "0.2682")


@pytest.mark.parametrize("amount_cents", [9_999, 500_001])
def test_amount_outside_the_limits_is_refused(get_quote, amount_cents):
    assert get_quote(amount_cents)["code"] == "support_amount_out_of_range"


def test_accepting_a_quote_opens_a_request_for_15_days(client, requester):
    request = client.post("/support/requests", json=REQUEST_BODY, headers=build_headers(requester)).json["request"]

    assert (request["status"], request["expiresAt"]) == ("open", "2027-01-26T15:00:00Z")


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        pytest.param({"pin": WRONG_PIN}, "wrong_pin", id="wrong PIN"),
        pytest.param({"monthlyRate": "0"}, "support_rate_changed", id="another rate"),
        pytest.param({"installmentCount": 25}, "invalid_input", id="too many installments"),
        pytest.param({"purpose": "   "}, "invalid_input", id="blank purpose"),
    ],
)
def test_invalid_acceptance_is_refused(client, requester, change, expected_code):
    response = client.post("/support/requests", json=REQUEST_BODY | change, headers=build_headers(requester))

    assert response.json["code"] == expected_code


def test_pending_user_cannot_ask(client):
    response = client.post("/support/requests", json=REQUEST_BODY, headers=build_headers(create_pending_user()))

    assert response.status_code == 403


def test_parallel_acceptances_open_one_request(requester):
    responses = post_in_parallel([("/support/requests", REQUEST_BODY, build_headers(requester)) for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_parallel_cancellations_refund_each_share_once(requester):
    request = create_request(requester)
    supporter = add_share(request, 20_000)

    post_in_parallel([(f"/support/requests/{request.id}/cancel", None, build_headers(requester)) for _ in range(4)])

    assert get_main_account(supporter).balance_cents == 20_000


def test_cancellation_statement_count_does_not_grow_with_the_shares():
    def count_statements(share_count):
        request = create_request()
        for _ in range(share_count):
            add_share(request, 1_000)
        with capture_statements() as statements:
            cancel_own_request(request.requester_id, request.id)
            db.session.commit()
        return len(statements)

    assert count_statements(2) == count_statements(5)


def test_active_request_cannot_be_cancelled(client, requester):
    request, _supporters = create_active_request(requester)

    response = client.post(f"/support/requests/{request.id}/cancel", headers=build_headers(requester))

    assert response.json["code"] == "support_request_not_open"


def test_only_the_requester_cancels(client):
    request = create_request()

    response = client.post(f"/support/requests/{request.id}/cancel", headers=build_headers(add_share(request, 1_000)))

    assert response.status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_balance_cents"), [(14, 0), (15, 20_000)])
def test_unfunded_request_is_refunded_after_15_days(clock, elapsed_days, expected_balance_cents):
    supporter = add_share(create_request(), 20_000)
    clock.advance(days=elapsed_days)

    expire_unfunded_requests.delay()

    assert get_main_account(supporter).balance_cents == expected_balance_cents


def test_expiry_notifies_both_sides(requester, clock):
    supporter = add_share(create_request(requester), 20_000)
    clock.advance(days=15)

    expire_unfunded_requests.delay()

    assert list_notification_kinds(requester)[-1] == "support_expired"
    assert list_notification_kinds(supporter) == ["support_share_refunded"]


def test_blocking_the_requester_cancels_the_open_request(requester):
    request = create_request(requester)

    block_user(requester.id, "Em análise")
    db.session.commit()

    assert request.status == "cancelled"


def test_running_request_prevents_both_sides_from_closing_their_accounts(client, requester):
    _request, supporters = create_active_request(requester)

    def list_blocker_codes(user):
        return [blocker["code"] for blocker in client.get("/me/closure", headers=build_headers(user)).json["blockers"]]

    assert "support_owed" in list_blocker_codes(requester)
    assert list_blocker_codes(supporters[0]) == ["support_lent"]


def test_shared_link_opens_the_app(client):
    request = create_request()

    assert f'href="ciranda://support/requests/{request.id}"' in client.get(f"/s/{request.id}").text
