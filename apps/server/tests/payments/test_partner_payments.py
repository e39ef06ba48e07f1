from dataclasses import dataclass, field

import pytest

from ciranda.database import db
from ciranda.modules.payments import partner_payments
from ciranda.modules.payments.idempotency import IdempotentRequest, find_outcome
from ciranda.modules.payments.models import PaymentStatus
from ciranda.modules.payments.partner_payments import (
    PartnerChannel,
    PartnerDecision,
    resend_due_payment,
    resolve_partner_payment,
    start_partner_payment,
)
from ciranda.modules.payments.service import execute_payment
from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from tests.support.ledger import SETTLEMENT_ACCOUNT_ID, build_instruction
from tests.support.users import PIN, create_approved_user, get_main_account, list_notification_kinds

COMPLETED = PartnerDecision(PaymentStatus.COMPLETED)
TIMEOUT = PartnerUnavailableError("timeout")


@dataclass
class ScriptedPartner:
    """Returns or raises its replies in order."""

    replies: list = field(default_factory=list)
    received_keys: list = field(default_factory=list)
    had_open_transaction: bool = False

    def send_order(self, transfer_id, _order):
        self.received_keys.append(transfer_id)
        self.had_open_transaction |= db.session().in_transaction()
        reply = self.replies.pop(0)
        if isinstance(reply, Exception):
            raise reply
        return reply


@pytest.fixture
def partner():
    return ScriptedPartner()


@pytest.fixture
def payment_request():
    return IdempotentRequest(create_approved_user(balance_cents=10_000), "payment-key", "request-hash")


@pytest.fixture
def send_payment(partner, payment_request, monkeypatch):
    channel = PartnerChannel("scripted", dict, partner.send_order)
    monkeypatch.setitem(partner_payments.channels_by_name, channel.name, channel)
    instruction = build_instruction(get_main_account(payment_request.user).id, SETTLEMENT_ACCOUNT_ID, 3_000)
    return lambda: execute_payment(payment_request, PIN, lambda _user: start_partner_payment(channel, instruction, {}))


def get_funds(payment_request):
    account = get_main_account(payment_request.user)
    return {"balance": account.balance_cents, "held": account.held_cents}


@pytest.mark.parametrize(
    ("reply", "expected_status", "expected_funds"),
    [
        pytest.param(COMPLETED, "completed", {"balance": 7_000, "held": 0}, id="accepted"),
        pytest.param(PartnerRejectedError("refused"), "failed", {"balance": 10_000, "held": 0}, id="rejected"),
        pytest.param(TIMEOUT, "pending", {"balance": 10_000, "held": 3_000}, id="unknown outcome"),
    ],
)
def test_partner_reply_decides_the_hold(partner, send_payment, payment_request, reply, expected_status, expected_funds):
    partner.replies = [reply]

    result = send_payment()

    assert (result.status, get_funds(payment_request)) == (expected_status, expected_funds)


def test_partner_is_called_outside_a_database_transaction(partner, send_payment):
    partner.replies = [COMPLETED]

    send_payment()

    assert not partner.had_open_transaction


def test_task_resends_a_pending_payment_with_the_same_key(partner, send_payment, clock):
    partner.replies = [TIMEOUT, COMPLETED]
    send_payment()
    clock.advance(seconds=15)

    resend_pending_payments.delay()

    first_key, second_key = partner.received_keys
    assert second_key == first_key


def test_task_waits_for_the_retry_delay(partner, send_payment, clock):
    partner.replies = [TIMEOUT]
    send_payment()
    clock.advance(seconds=14)

    resend_pending_payments.delay()

    assert len(partner.received_keys) == 1


def test_overlapping_task_runs_resend_a_payment_once(partner, send_payment, payment_request, clock):
    partner.replies = [TIMEOUT] * 3
    send_payment()
    clock.advance(seconds=15)
    transfer_id = find_outcome(payment_request).partner_transfer_id

    resend_due_payment(transfer_id)
    resend_due_payment(transfer_id)

    assert len(partner.received_keys) == 2


def test_replay_reports_the_current_status(partner, send_payment, clock):
    partner.replies = [TIMEOUT, COMPLETED]
    send_payment()
    clock.advance(seconds=15)
    resend_pending_payments.delay()

    assert send_payment().status == "completed"


def test_late_decision_notifies_the_payer(partner, send_payment, payment_request, clock):
    partner.replies = [TIMEOUT, PartnerRejectedError("refused")]
    send_payment()
    clock.advance(seconds=15)

    resend_pending_payments.delay()

    assert list_notification_kinds(payment_request.user) == ["payment_failed"]


def test_second_decision_changes_nothing(partner, send_payment, payment_request):
    partner.replies = [COMPLETED]
    send_payment()

    resolve_partner_payment(find_outcome(payment_request).partner_transfer_id, PartnerDecision(PaymentStatus.FAILED))

    assert get_funds(payment_request) == {"balance": 7_000, "held": 0}


@pytest.mark.parametrize(
    ("status", "expected_levels"), [(PaymentStatus.COMPLETED, ["ERROR"]), (PaymentStatus.FAILED, [])]
)
def test_only_a_contradicting_decision_is_logged(
    partner, send_payment, payment_request, caplog, status, expected_levels
):
    partner.replies = [PartnerRejectedError("refused")]
    send_payment()

    resolve_partner_payment(find_outcome(payment_request).partner_transfer_id, PartnerDecision(status))

    assert [record.levelname for record in caplog.records] == expected_levels
