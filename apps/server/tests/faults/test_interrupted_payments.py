"""Every test also ends with `verify_ledger`, which runs after each test."""

import signal
import sys
from contextlib import suppress

import httpx
import pytest

from ciranda.modules.payments.tasks import resend_pending_payments
from dev.fakes.base import Fault
from tests.conftest import START_TIME
from tests.faults.entry import FAULTS, STEPS
from tests.support.bills import build_bill_payment_body, issue_bill, look_up_bill
from tests.support.client import build_headers
from tests.support.processes import START_TIMEOUT_SECONDS, build_environment, run_gunicorn, run_process
from tests.support.transfers import EXTERNAL_KEY, build_lookup_payment
from tests.support.users import create_approved_user, get_main_account

PAID_ONCE = {"balance_cents": 7_000, "held_cents": 0, "partner_order_count": 1}
NOT_PAID = {"balance_cents": 10_000, "held_cents": 0, "partner_order_count": 0}
STEPS_BEFORE_COMMIT = ("pin_verified", "hold_written")


@pytest.fixture(scope="module")
def server(settings):
    environment = build_environment(settings, CURRENT_TIME=START_TIME.isoformat())
    with run_gunicorn("tests.faults.entry:create_instrumented_app()", environment) as http_client:
        yield http_client


@pytest.fixture
def payer():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture(params=["pix", "bill"])
def payment(request, payer):
    """The path, body and headers of a payment of R$ 30."""
    if request.param == "pix":
        path, body = "/pix/transfers", build_lookup_payment(payer, 3_000, text=EXTERNAL_KEY)
    else:
        path, body = "/bills/pay", build_bill_payment_body(look_up_bill(payer, issue_bill(3_000)).json)
    return path, body, build_headers(payer)


@pytest.fixture
def settle_and_read_outcome(payer, partners, clock):
    def read_outcome():
        clock.advance(minutes=11)
        resend_pending_payments.delay()
        account = get_main_account(payer)
        return {
            "balance_cents": account.balance_cents,
            "held_cents": account.held_cents,
            "partner_order_count": len(partners.pix.orders.list_all() + partners.bill_service.orders.list_all()),
        }

    return read_outcome


def send_interrupted(server, payment, fault, step):
    path, body, headers = payment
    # A pool that an earlier test emptied of live connections replaces them after its first failure.
    server.get("/health/ready")
    with suppress(httpx.TransportError):
        return server.post(path, json=body, headers=headers | {"Fault": fault, "Step": step}).status_code
    return None


@pytest.mark.parametrize("step", STEPS)
@pytest.mark.parametrize("fault", FAULTS)
def test_retried_payment_is_paid_once(server, client, payment, settle_and_read_outcome, fault, step):
    path, body, headers = payment
    assert send_interrupted(server, payment, fault, step) in (None, 503)

    client.post(path, json=body, headers=headers)

    assert settle_and_read_outcome() == PAID_ONCE


@pytest.mark.parametrize("step", STEPS)
def test_abandoned_payment_is_paid_only_if_its_hold_was_committed(server, payment, settle_and_read_outcome, step):
    send_interrupted(server, payment, "kill_process", step)

    assert settle_and_read_outcome() == (NOT_PAID if step in STEPS_BEFORE_COMMIT else PAID_ONCE)


@pytest.mark.filterwarnings("ignore:task_always_eager has no effect")
@pytest.mark.parametrize("step", ["partner_answered", "decision_written"])
def test_payment_survives_a_worker_killed_mid_task(
    app, settings, payer, partners, clock, settle_and_read_outcome, step
):
    body = build_lookup_payment(payer, 3_000, text=EXTERNAL_KEY)
    partners.pix.set_fault(Fault.TIMEOUT)
    app.test_client().post("/pix/transfers", json=body, headers=build_headers(payer))
    partners.pix.set_fault(Fault.NONE)
    clock.advance(seconds=15)
    current_time = clock.get_current_time().isoformat()
    environment = build_environment(settings, CURRENT_TIME=current_time, FAULT="kill_process", STEP=step)

    app.extensions["celery"].send_task(resend_pending_payments.name)
    with run_process([sys.executable, "-m", "tests.faults.entry"], env=environment) as worker:
        assert worker.wait(START_TIMEOUT_SECONDS) == -signal.SIGKILL

    assert settle_and_read_outcome() == PAID_ONCE
