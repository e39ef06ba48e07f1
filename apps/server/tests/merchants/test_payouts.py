from functools import partial

import pytest

from ciranda.database import db
from ciranda.modules.merchants.payouts import pay_out_merchant
from ciranda.modules.merchants.tasks import pay_out_due_merchants
from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.partners.pix.contract import PixStatus
from dev.fakes.base import Fault
from tests.support.concurrency import run_in_parallel
from tests.support.merchants import (
    create_merchant,
    create_merchant_payment,
    get_merchant_balance_cents,
    refund_merchant_payment,
)


@pytest.fixture
def merchant():
    return create_merchant()


def run_next_day(clock):
    clock.advance(days=1)
    pay_out_due_merchants.delay()
    db.session.expire_all()


def list_sent_amounts(partners):
    orders = partners.pix.orders.list_all()
    return [order.amount_cents for order in orders if order.outcome.status is PixStatus.COMPLETED]


def test_payout_sends_net_balance_to_pix_key(clock, partners, merchant):
    create_merchant_payment(merchant, 3_000)
    refund_merchant_payment(create_merchant_payment(merchant, 2_000), 500)

    run_next_day(clock)

    [order] = partners.pix.orders.list_all()
    assert (order.amount_cents, order.pix.key) == (4_500, merchant.pix_key)
    assert get_merchant_balance_cents(merchant) == 0


def test_merchant_without_balance_gets_no_payout(clock, partners, merchant):
    run_next_day(clock)

    assert partners.pix.orders.list_all() == []


def test_merchant_is_paid_out_once_a_day(clock, partners, merchant):
    create_merchant_payment(merchant, 3_000)
    run_next_day(clock)
    create_merchant_payment(merchant, 1_000)

    clock.advance(hours=17)
    pay_out_due_merchants.delay()

    assert list_sent_amounts(partners) == [3_000]


def test_parallel_runs_pay_out_once(clock, partners, merchant):
    create_merchant_payment(merchant, 3_000)
    clock.advance(days=1)

    run_in_parallel([partial(pay_out_merchant, merchant.id)] * 4)

    assert list_sent_amounts(partners) == [3_000]


@pytest.mark.parametrize("fault", [Fault.TIMEOUT, Fault.LOST_REPLY])
def test_payout_with_unknown_outcome_is_sent_exactly_once(clock, partners, merchant, fault):
    create_merchant_payment(merchant, 3_000)
    partners.pix.set_fault(fault)
    run_next_day(clock)

    partners.pix.set_fault(Fault.NONE)
    run_next_day(clock)
    resend_pending_payments.delay()

    assert list_sent_amounts(partners) == [3_000]


def test_pending_payout_is_excluded_from_next(clock, partners, merchant):
    create_merchant_payment(merchant, 3_000)
    partners.pix.set_fault(Fault.TIMEOUT)
    run_next_day(clock)
    create_merchant_payment(merchant, 1_000)

    partners.pix.set_fault(Fault.NONE)
    run_next_day(clock)

    assert list_sent_amounts(partners) == [1_000]


def test_rejected_payout_is_included_in_next(clock, partners, merchant):
    create_merchant_payment(merchant, 3_000)
    partners.pix.set_fault(Fault.REJECT)
    run_next_day(clock)
    create_merchant_payment(merchant, 1_000)

    partners.pix.set_fault(Fault.NONE)
    run_next_day(clock)

    assert list_sent_amounts(partners) == [4_000]


def test_refund_after_payout_is_deducted_from_later_payouts(clock, partners, merchant):
    payment = create_merchant_payment(merchant, 3_000)
    run_next_day(clock)
    refund_merchant_payment(payment, 3_000)

    create_merchant_payment(merchant, 1_000)
    run_next_day(clock)
    create_merchant_payment(merchant, 2_500)
    run_next_day(clock)

    assert list_sent_amounts(partners) == [3_000, 500]
