import pytest

from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.partners.pix.contract import PixStatus
from dev.fakes.base import Fault
from dev.fakes.pix.network import decide_pending_orders
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.pix import create_pix_user, receive_pix
from tests.support.users import PIN, WRONG_PIN, get_balance_and_hold, get_main_account, list_transactions


def post_refund(client, user, transaction, amount_cents, pin=PIN):
    body = {"amountCents": amount_cents, "pin": pin}
    return client.post(f"/pix/payments/{transaction.id}/refunds", json=body, headers=build_headers(user))


def get_terms(client, user, transaction):
    return client.get(f"/pix/payments/{transaction.id}/refund-terms", headers=build_headers(user)).json


def test_whole_refund_debits_account_and_reverses_payment(client):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)

    response = post_refund(client, user, transaction, 4_800)

    original, refund = list_transactions(user)
    assert (response.json["status"], get_main_account(user).balance_cents) == ("completed", 0)
    assert (original.status, refund.type, refund.external_ref[0]) == ("reversed", "refund", "D")


def test_partial_refunds_reduce_refundable_amount(client):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)

    post_refund(client, user, transaction, 1_000)
    post_refund(client, user, transaction, 800)

    assert get_terms(client, user, transaction)["refundableCents"] == 3_000


def test_parallel_refunds_never_exceed_original_amount():
    user = create_pix_user(10_000)
    path = f"/pix/payments/{receive_pix(user, 2_500).id}/refunds"

    responses = post_in_parallel([(path, {"amountCents": 1_000, "pin": PIN}, build_headers(user)) for _ in range(4)])

    assert [response.json.get("code") for response in responses].count("refund_exceeds_original") == 2
    assert get_main_account(user).balance_cents == 10_500


@pytest.mark.parametrize(("extra_seconds", "expected_code"), [(0, None), (1, "pix_refund_period_ended")])
def test_refund_period_is_90_days(client, clock, extra_seconds, expected_code):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)
    clock.advance(days=90, seconds=extra_seconds)

    assert post_refund(client, user, transaction, 100).json.get("code") == expected_code


def test_refund_requires_pin(client):
    user = create_pix_user()

    assert post_refund(client, user, receive_pix(user, 4_800), 100, WRONG_PIN).json["code"] == "wrong_pin"


def test_another_users_payment_is_hidden(client):
    transaction = receive_pix(create_pix_user(), 4_800)

    assert post_refund(client, create_pix_user(10_000), transaction, 100).status_code == 404


def test_undecided_refund_holds_funds(client, partners):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)
    partners.pix.set_settlement_deferred(True)

    response = post_refund(client, user, transaction, 1_000)

    assert (response.status_code, get_main_account(user).held_cents) == (202, 1_000)
    assert get_terms(client, user, transaction)["refundableCents"] == 3_800


@pytest.mark.parametrize(("status", "expected_cents"), [(PixStatus.COMPLETED, 3_800), (PixStatus.REJECTED, 4_800)])
def test_callback_resolves_pending_refund(client, partners, status, expected_cents):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)
    partners.pix.set_settlement_deferred(True)
    post_refund(client, user, transaction, 1_000)

    decide_pending_orders(status)

    assert get_balance_and_hold(user) == (expected_cents, 0)


def test_refund_whose_reply_was_lost_is_sent_once(client, partners, clock):
    user = create_pix_user()
    transaction = receive_pix(user, 4_800)
    partners.pix.set_fault(Fault.LOST_REPLY)
    post_refund(client, user, transaction, 1_000)
    partners.pix.set_fault(Fault.NONE)
    clock.advance(minutes=1)

    resend_pending_payments.delay()

    assert (get_main_account(user).balance_cents, len(partners.pix.orders.list_all())) == (3_800, 1)
