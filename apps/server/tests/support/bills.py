from datetime import date

from flask import current_app

from dev.fakes.registry import get_fake_partners
from tests.support.client import build_headers
from tests.support.users import PIN


def issue_bill(amount_cents=5_000, due_date=date(2027, 1, 20)):
    return get_fake_partners().bill_service.issue_bank_bill("Escola Girassol", amount_cents, due_date)


def look_up_bill(user, line):
    return current_app.test_client().post("/bills/lookup", json={"line": line}, headers=build_headers(user))


def build_bill_payment_body(quote, **overrides):
    return {"quoteId": quote["id"], "amountCents": quote["totalCents"], "pin": PIN} | overrides


def pay_quote(user, quote, **overrides):
    body = build_bill_payment_body(quote, **overrides)
    return current_app.test_client().post("/bills/pay", json=body, headers=build_headers(user))
