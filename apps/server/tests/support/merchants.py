"""Factories of merchants and their payments. Each one commits."""

from ciranda import ledger
from ciranda.database import db
from ciranda.modules.merchants import payments, service
from dev.merchants import register_merchant
from tests.support.client import build_headers
from tests.support.users import PIN, create_approved_user


def create_pending_merchant(name="Padaria Aurora", **details):
    merchant = register_merchant(name, **details)
    db.session.commit()
    return merchant


def create_merchant(name="Padaria Aurora", **details):
    merchant = service.accredit_merchant(register_merchant(name, **details).id)
    db.session.commit()
    return merchant


def suspend_merchant(merchant):
    service.suspend_merchant(merchant.id, "Reclamações de clientes.")
    db.session.commit()
    return merchant


def create_merchant_payment(merchant, amount_cents, payer=None, order_reference=None):
    payer = payer or create_approved_user(amount_cents)
    purchase = payments.Purchase(
        merchant_code=merchant.code,
        amount_cents=amount_cents,
        order_reference=order_reference,
        is_repeat_confirmed=True,
    )
    outcome = payments.pay_merchant(payer.id, purchase)
    db.session.commit()
    return payments.get_payment(outcome.resource_id)


def refund_merchant_payment(payment, amount_cents):
    payments.refund_payment(payment.id, amount_cents, "Troca.", expected_refunded_cents=payment.refunded_cents)
    db.session.commit()


def build_payment_request(payer, code, amount_cents, **fields):
    """Return `(path, json, headers)`."""
    return f"/merchants/{code}/pay", {"amountCents": amount_cents, "pin": PIN, **fields}, build_headers(payer)


def post_payment(client, payer, code, amount_cents, **fields):
    path, body, headers = build_payment_request(payer, code, amount_cents, **fields)
    return client.post(path, json=body, headers=headers)


def get_merchant_balance_cents(merchant):
    return ledger.compute_available_cents(merchant.account_id)
