from ciranda.database import db
from ciranda.errors import CodedError
from ciranda.modules.pix.internal_payments import InternalPix, pay_internal_pix
from ciranda.modules.pix.models import ChargeStatus
from ciranda.modules.users.models import UserStatus
from ciranda.modules.users.service import lock_user
from tests.support.client import build_headers
from tests.support.concurrency import run_in_parallel
from tests.support.pix import create_charge, create_pix_user, get_default_key
from tests.support.users import PIN, get_main_account, list_notification_kinds, list_transactions


def build_payment(payer, recipient, amount_cents, txid=None):
    """Return a function that pays, and returns the refusal's code or None."""
    payer_id, key = payer.id, get_default_key(recipient).value
    pix = InternalPix(source_account_id=get_main_account(payer).id, key=key, amount_cents=amount_cents, txid=txid)

    def pay_recipient():
        try:
            pay_internal_pix(lock_user(payer_id), pix)
        except CodedError as error:
            db.session.rollback()
            return error.code
        db.session.commit()
        return None

    return pay_recipient


def test_internal_pix_writes_both_statements_with_one_end_to_end_id():
    payer, recipient = create_pix_user(5_000, name="João Pereira"), create_pix_user()

    build_payment(payer, recipient, 1_200)()

    debit, credit = list_transactions(payer)[-1], list_transactions(recipient)[-1]
    assert (debit.type, credit.type, credit.counterparty) == ("pix_out", "pix_in", "João Pereira")
    assert debit.external_ref == credit.external_ref
    assert len(credit.external_ref) == 32


def test_internal_pix_pays_charge():
    payer, recipient = create_pix_user(5_000), create_pix_user()
    charge = create_charge(recipient, 1_200)

    build_payment(payer, recipient, 1_200, charge.txid)()

    assert charge.status is ChargeStatus.PAID


def test_charge_paid_internally_is_removed_at_partner(partners):
    payer, recipient = create_pix_user(5_000), create_pix_user()
    charge = create_charge(recipient, 1_200)

    build_payment(payer, recipient, 1_200, charge.txid)()

    assert partners.pix.charges.find(charge.txid).refusal_reason == "charge_removed"


def test_parallel_payers_pay_single_use_charge_once():
    recipient = create_pix_user()
    charge = create_charge(recipient, 1_200)

    codes = run_in_parallel([build_payment(create_pix_user(5_000), recipient, 1_200, charge.txid) for _ in range(4)])

    assert codes.count("pix_charge_paid") == 3
    assert get_main_account(recipient).balance_cents == 1_200


def test_opposite_internal_payments_do_not_deadlock():
    first_user, second_user = create_pix_user(5_000), create_pix_user(5_000)
    payments = [build_payment(first_user, second_user, 100), build_payment(second_user, first_user, 100)]

    assert run_in_parallel(payments * 4) == [None] * 8


def test_internal_pix_refuses_other_amount_than_charge():
    recipient = create_pix_user()
    txid = create_charge(recipient, 1_200).txid

    assert build_payment(create_pix_user(5_000), recipient, 1_199, txid)() == "pix_charge_amount_mismatch"


def test_internal_pix_refuses_expired_charge(clock):
    recipient = create_pix_user()
    txid = create_charge(recipient, 1_200).txid
    clock.advance(hours=24)

    assert build_payment(create_pix_user(5_000), recipient, 1_200, txid)() == "pix_charge_expired"


def test_internal_pix_refuses_blocked_recipient():
    recipient = create_pix_user()
    recipient.status = UserStatus.BLOCKED

    assert build_payment(create_pix_user(5_000), recipient, 100)() == "pix_recipient_unavailable"


def test_internal_pix_refuses_own_key():
    user = create_pix_user(5_000)

    assert build_payment(user, user, 100)() == "pix_own_key"


def test_refund_of_internal_pix_credits_payer_at_once(client, partners):
    payer, recipient = create_pix_user(5_000), create_pix_user()
    build_payment(payer, recipient, 1_200)()
    path = f"/pix/payments/{list_transactions(recipient)[0].id}/refunds"

    response = client.post(path, json={"amountCents": 200, "pin": PIN}, headers=build_headers(recipient))

    assert (response.json["status"], get_main_account(payer).balance_cents) == ("completed", 4_000)
    assert list_notification_kinds(payer) == ["pix_refund_received"]
    assert partners.pix.orders.list_all() == []
