from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select

from ciranda.database import db
from ciranda.modules.bills.models import BillQuote
from ciranda.modules.bills.tasks import delete_expired_quotes
from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.partners.bill_service import BillOutcome
from dev.fakes.base import Fault
from tests.support.bills import build_bill_payment_body, issue_bill, look_up_bill, pay_quote
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.users import (
    create_approved_user,
    get_balance_and_hold,
    list_notification_kinds,
    list_transactions,
)


@pytest.fixture
def user():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def quote(user):
    return look_up_bill(user, issue_bill(amount_cents=5_000)).json


def test_payment_debits_the_quoted_total_and_records_the_bill(user):
    line = issue_bill(3_000, date(2027, 1, 1))

    response = pay_quote(user, look_up_bill(user, line).json)

    row = list_transactions(user)[-1]
    assert (response.json["status"], get_balance_and_hold(user)) == ("completed", (6_930, 0))
    assert (row.type, row.counterparty) == ("bill", "Escola Girassol")
    assert row.details == {"bill_line": line, "due_date": "2027-01-01", "charges_cents": 70, "discount_cents": None}


def test_insufficient_funds_leave_the_balance_unchanged():
    user = create_approved_user(balance_cents=2_000)

    response = pay_quote(user, look_up_bill(user, issue_bill(amount_cents=5_000)).json)

    assert (response.json["code"], get_balance_and_hold(user)) == ("insufficient_funds", (2_000, 0))


def test_bill_without_an_amount_is_paid_with_the_chosen_amount(user):
    pay_quote(user, look_up_bill(user, issue_bill(None, None)).json, amountCents=1_234)

    assert get_balance_and_hold(user) == (8_766, 0)


def test_amount_other_than_the_quoted_total_is_refused(user, quote):
    assert pay_quote(user, quote, amountCents=100).json["code"] == "bill_amount_mismatch"


def test_quote_expires_after_15_minutes(user, quote, clock):
    clock.advance(minutes=15)

    assert pay_quote(user, quote).json["code"] == "bill_quote_expired"


def test_quote_expires_when_the_charges_change_at_midnight(user, clock):
    clock.advance(hours=11, minutes=59)
    quote = look_up_bill(user, issue_bill(due_date=date(2027, 1, 11))).json
    clock.advance(minutes=1)

    assert pay_quote(user, quote).json["code"] == "bill_quote_expired"


def test_another_users_quote_cannot_be_paid(quote):
    assert pay_quote(create_approved_user(balance_cents=10_000), quote).json["code"] == "bill_quote_expired"


def test_paid_bill_cannot_be_paid_under_a_new_key(user, quote):
    payment = pay_quote(user, quote).json

    refusal = pay_quote(user, quote).json

    assert (refusal["code"], refusal["details"]) == ("bill_already_paid", {"transactionId": payment["transactionId"]})
    assert get_balance_and_hold(user) == (5_000, 0)


def test_processing_bill_cannot_be_paid_under_a_new_key(user, quote, partners):
    partners.bill_service.set_fault(Fault.TIMEOUT)
    pay_quote(user, quote)

    assert (pay_quote(user, quote).json["code"], get_balance_and_hold(user)) == ("bill_processing", (10_000, 5_000))


def test_refusal_does_not_reveal_another_users_transaction(user, quote):
    pay_quote(user, quote)

    refusal = look_up_bill(create_approved_user(), quote["line"]).json

    assert (refusal["code"], refusal["details"]) == ("bill_already_paid", {})


def test_users_paying_one_bill_in_parallel_pay_it_once():
    line = issue_bill(amount_cents=5_000)
    users = [create_approved_user(balance_cents=5_000) for _ in range(4)]
    requests = [
        ("/bills/pay", build_bill_payment_body(look_up_bill(user, line).json), build_headers(user)) for user in users
    ]

    responses = post_in_parallel(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.parametrize("fault", [Fault.TIMEOUT, Fault.LOST_REPLY])
def test_unanswered_payment_that_succeeds_later_debits_once(user, quote, partners, clock, fault):
    partners.bill_service.set_fault(fault)
    response = pay_quote(user, quote)
    partners.bill_service.set_fault(Fault.NONE)
    clock.advance(minutes=1)

    resend_pending_payments.delay()

    assert (response.status_code, get_balance_and_hold(user)) == (202, (5_000, 0))
    assert len(partners.bill_service.orders.list_all()) == 1


def test_unanswered_payment_that_is_rejected_later_debits_nothing(user, quote, partners, clock):
    partners.bill_service.set_fault(Fault.TIMEOUT)
    pay_quote(user, quote)
    partners.bill_service.set_fault(Fault.REJECT)
    clock.advance(minutes=1)

    resend_pending_payments.delay()

    assert (get_balance_and_hold(user), list_notification_kinds(user)) == ((10_000, 0), ["payment_failed"])


def test_rejected_bill_can_be_paid_again(user, quote, partners):
    partners.bill_service.set_fault(Fault.REJECT)
    pay_quote(user, quote)
    partners.bill_service.set_fault(Fault.NONE)

    assert pay_quote(user, quote).json["status"] == "completed"


def test_repeated_callback_completes_a_pending_payment_once(user, quote, partners):
    partners.bill_service.set_fault(Fault.TIMEOUT)
    pay_quote(user, quote)
    transfer_id = list_transactions(user)[-1].transfer_id

    for _ in range(2):
        partners.bill_service.report_outcome(transfer_id, BillOutcome(status="completed", authentication_code="A1B2"))

    assert (get_balance_and_hold(user), list_transactions(user)[-1].external_ref) == ((5_000, 0), "A1B2")


def test_callback_for_an_unknown_payment_is_not_found(partners):
    assert partners.bill_service.report_outcome(uuid4(), BillOutcome(status="completed")).status_code == 404


def test_callback_refuses_an_unsigned_request(client):
    assert client.post(f"/partners/bill-service/payments/{uuid4()}", json={"status": "failed"}).status_code == 401


def test_task_deletes_only_expired_quotes(user, quote, clock):
    clock.advance(minutes=15)
    new_quote = look_up_bill(user, quote["line"]).json

    delete_expired_quotes.delay()

    assert [str(quote_id) for quote_id in db.session.scalars(select(BillQuote.id))] == [new_quote["id"]]
