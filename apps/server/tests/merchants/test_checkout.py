import pytest

from tests.support.client import build_headers
from tests.support.merchants import create_merchant, create_merchant_payment, suspend_merchant
from tests.support.users import create_approved_user


def get_checkout(client, payer, merchant, **query):
    return client.get(f"/merchants/{merchant.code}/checkout", query_string=query, headers=build_headers(payer))


def test_checkout_gives_merchant_amount_and_order(client):
    checkout = get_checkout(client, create_approved_user(), create_merchant(), amount="17.90", order="1042").json

    assert (checkout["merchant"]["name"], checkout["merchant"]["isAccredited"]) == ("Padaria Aurora", True)
    assert (checkout["amountCents"], checkout["orderReference"]) == (1_790, "1042")


def test_checkout_lists_only_own_payments_of_last_five_minutes(client, clock):
    payer, merchant = create_approved_user(10_000), create_merchant()
    create_merchant_payment(merchant, 500, payer)
    clock.advance(minutes=6)
    create_merchant_payment(merchant, 1_790, payer)
    create_merchant_payment(merchant, 900)

    recent_payments = get_checkout(client, payer, merchant).json["recentPayments"]

    assert [payment["amountCents"] for payment in recent_payments] == [1_790]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        pytest.param({"amount": "abc"}, "merchant_link_invalid_amount", id="invalid amount"),
        pytest.param({"order": "a b"}, "merchant_link_invalid_order_reference", id="invalid order"),
        pytest.param({"order": "1042"}, "order_already_paid", id="paid order"),
    ],
)
def test_checkout_refuses_unpayable_link(client, query, expected_code):
    merchant = create_merchant()
    create_merchant_payment(merchant, 1_790, order_reference="1042")

    assert get_checkout(client, create_approved_user(), merchant, **query).json["code"] == expected_code


def test_checkout_refuses_suspended_merchant(client):
    response = get_checkout(client, create_approved_user(), suspend_merchant(create_merchant()))

    assert response.json["code"] == "merchant_suspended"
