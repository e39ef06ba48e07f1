from dataclasses import replace
from functools import partial
from random import Random
from unittest.mock import Mock

import pytest

from ciranda import ledger
from ciranda.database import db
from ciranda.formats.br_code import build_static_br_code
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix import keys, receiving, tasks
from ciranda.modules.pix.models import ChargeStatus
from ciranda.modules.users.models import UserStatus
from ciranda.partners.errors import PartnerUnavailableError
from dev.fakes.base import Fault
from dev.fakes.pix.network import find_reusable_code, pay_pix, post_callback, settle_pix
from tests.support.concurrency import run_in_parallel
from tests.support.pix import (
    create_charge,
    create_key,
    create_pix_user,
    get_default_key,
    receive_pix,
)
from tests.support.users import get_main_account, list_notification_kinds, list_transactions


def list_returned_amounts(partners):
    return [order.amount_cents for order in partners.pix.orders.list_all()]


def post_callbacks(payments):
    return [post_callback([pix]) for pix in payments]


def test_callback_credits_main_account_and_names_payer():
    user = create_pix_user()

    pix = pay_pix(find_reusable_code(user), 4_800, payer_name="João Pereira", message="Almoço")

    [row] = list_transactions(user)
    assert (row.type, row.amount_cents, row.counterparty, row.note) == ("pix_in", 4_800, "João Pereira", "Almoço")
    assert (row.external_ref, row.counterparty_tax_id[:4]) == (pix.end_to_end_id, "***.")


def test_credit_publishes_refetch_topics(live_events):
    user = create_pix_user()

    pay_pix(find_reusable_code(user), 4_800)

    assert live_events.get_topics(user) == {"pix", "accounts", "transactions", "notifications"}


def test_credit_notifies_recipient():
    user = create_pix_user()

    pay_pix(find_reusable_code(user), 4_800)

    assert list_notification_kinds(user) == ["pix_received"]


def test_callback_for_payment_unknown_to_partner_credits_nothing(partners):
    user = create_pix_user()
    pix = settle_pix(find_reusable_code(user), 4_800)
    partners.pix.received_payments.delete(pix.end_to_end_id)

    assert post_callback([pix]) == 200
    assert list_transactions(user) == []


def test_amount_comes_from_partner_and_not_from_callback():
    user = create_pix_user()
    pix = settle_pix(find_reusable_code(user), 100)

    post_callback([replace(pix, amount_cents=900_000)])

    assert get_main_account(user).balance_cents == 100


@pytest.mark.parametrize("refunds", [{"id": "A1"}, [{"id": "A1"}]], ids=["object", "list"])
def test_callback_accepts_either_shape_of_refunds(client, refunds):
    user = create_pix_user()
    pix = settle_pix(find_reusable_code(user), 100)

    client.post("/partners/pix/callback/pix", json={"pix": [{"endToEndId": pix.end_to_end_id, "devolucoes": refunds}]})

    assert get_main_account(user).balance_cents == 100


def test_callback_refuses_malformed_end_to_end_id(client):
    assert client.post("/partners/pix/callback/pix", json={"pix": [{"endToEndId": "E1/2"}]}).status_code == 422


def test_callback_asks_for_retry_while_partner_is_unavailable(partners):
    pix = settle_pix(find_reusable_code(create_pix_user()), 100)
    partners.pix.set_fault(Fault.TIMEOUT)

    assert post_callback([pix]) == 503


def test_200_duplicated_shuffled_parallel_callbacks_credit_each_payment_once():
    user = create_pix_user()
    payments = [settle_pix(find_reusable_code(user), amount_cents) for amount_cents in range(1, 21)]
    callbacks = Random(5).sample(payments * 10, k=200)

    status_codes = run_in_parallel([partial(post_callbacks, callbacks[index::10]) for index in range(10)])

    assert status_codes == [[200] * 20] * 10
    assert sorted(row.amount_cents for row in list_transactions(user)) == list(range(1, 21))
    assert get_main_account(user).balance_cents == 210


def test_callback_racing_reconciliation_credits_once():
    user = create_pix_user()
    payments = [settle_pix(find_reusable_code(user), 100) for _ in range(10)]

    run_in_parallel([partial(post_callback, payments), tasks.reconcile_recent_payments.run])

    assert get_main_account(user).balance_cents == 1_000


def test_reconciliation_credits_every_page_of_payments_to_typed_key():
    user = create_pix_user()
    for _ in range(51):
        pay_pix(get_default_key(user).value, 100)

    tasks.reconcile_recent_payments.delay()

    assert get_main_account(user).balance_cents == 5_100


def test_reconciliation_covers_outage_of_any_length(clock):
    user = create_pix_user()
    tasks.reconcile_recent_payments.delay()
    clock.advance(hours=1)
    settle_pix(find_reusable_code(user), 100)
    clock.advance(days=3)

    tasks.reconcile_recent_payments.delay()

    assert get_main_account(user).balance_cents == 100


def test_reconciliation_returns_to_payment_that_failed(clock, monkeypatch):
    user = create_pix_user()
    settle_pix(find_reusable_code(user), 100)
    clock.advance(hours=1)
    with monkeypatch.context() as patch:
        patch.setattr(receiving, "credit_payment", Mock(side_effect=RuntimeError))
        tasks.reconcile_recent_payments.delay()

    tasks.reconcile_recent_payments.delay()

    assert get_main_account(user).balance_cents == 100


def test_payment_without_key_is_matched_by_txid(partners):
    user = create_pix_user()
    pix = settle_pix(find_reusable_code(user), 100)
    partners.pix.received_payments.put(pix.end_to_end_id, replace(pix, key=None))

    post_callback([pix])

    assert get_main_account(user).balance_cents == 100


def test_txid_of_another_users_charge_does_not_pay_it():
    charge, recipient = create_charge(create_pix_user()), create_pix_user()
    key = get_default_key(recipient).value

    pay_pix(build_static_br_code(key=key, merchant_name="A", merchant_city="B", txid=charge.txid), 100)

    db.session.refresh(charge)
    assert (charge.payment_count, get_main_account(recipient).balance_cents) == (0, 100)


def test_smaller_amount_is_credited_without_paying_charge(partners):
    user = create_pix_user()
    charge = create_charge(user, 5_000)
    pix = settle_pix(charge.br_code)
    partners.pix.received_payments.put(pix.end_to_end_id, replace(pix, amount_cents=1))

    post_callback([pix])

    db.session.refresh(charge)
    assert (charge.status, get_main_account(user).balance_cents) == (ChargeStatus.OPEN, 1)


def test_payment_to_unknown_key_is_returned_once(partners):
    pix = settle_pix("nobody@example.com", 700)

    run_in_parallel([partial(post_callback, [pix])] * 4)

    assert list_returned_amounts(partners) == [700]


@pytest.mark.parametrize("status", [UserStatus.BLOCKED, UserStatus.CLOSED])
def test_payment_to_inactive_user_is_returned(partners, status):
    user = create_pix_user()
    user.status = status
    db.session.commit()

    pay_pix(find_reusable_code(user), 700)

    assert (list_returned_amounts(partners), list_transactions(user)) == ([700], [])


def test_returned_payment_is_not_credited_after_unblocking():
    user = create_pix_user()
    user.status = UserStatus.BLOCKED
    db.session.commit()
    pix = pay_pix(find_reusable_code(user), 700)
    user.status = UserStatus.APPROVED
    db.session.commit()

    post_callback([pix])

    assert list_transactions(user) == []


def test_task_completes_unanswered_return(partners, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(partners.pix, "refund_pix", Mock(side_effect=PartnerUnavailableError))
        post_callback([settle_pix("nobody@example.com", 700)])

    tasks.retry_returns.delay()

    assert list_returned_amounts(partners) == [700]


def test_refused_return_goes_to_suspense_account(partners):
    partners.pix.set_fault(Fault.REJECT)

    post_callback([settle_pix("nobody@example.com", 700)])

    assert ledger.compute_available_cents(ledger.SystemAccount.SUSPENSE.id) == 700


def test_recycled_phone_key_credits_its_holder_at_settlement(clock):
    former_holder = create_pix_user()
    phone = create_key(former_holder, PixKeyType.PHONE).value
    settle_pix(phone, 100)
    clock.advance(seconds=1)
    keys.remove_keys(former_holder.id, PixKeyType.PHONE)
    former_holder.is_phone_attached = False
    db.session.commit()
    new_holder = create_pix_user(phone=phone)
    create_key(new_holder, PixKeyType.PHONE)
    settle_pix(phone, 200)

    tasks.reconcile_recent_payments.delay()

    assert [get_main_account(user).balance_cents for user in (former_holder, new_holder)] == [100, 200]


def test_unavailable_payer_lookup_delays_only_name(partners, monkeypatch):
    user = create_pix_user()
    with monkeypatch.context() as patch:
        patch.setattr(partners.pix, "find_payer", Mock(side_effect=PartnerUnavailableError))
        counterparty_at_credit = receive_pix(user, 100, payer_name="João Pereira").counterparty

    tasks.retry_payer_lookups.delay()

    assert (counterparty_at_credit, list_transactions(user)[0].counterparty) == ("", "João Pereira")
