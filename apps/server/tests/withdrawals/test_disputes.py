import json
from uuid import UUID

import httpx
import pytest

from ciranda.database import db
from ciranda.modules.withdrawals import disputes
from ciranda.modules.withdrawals.errors import WithdrawalNotDisputableError
from ciranda.modules.withdrawals.tasks import resend_disputes
from ciranda.partners.cash_network import DisputeClaim, HttpCashNetwork
from dev.fakes.base import Fault
from tests.support.partner_client import create_recording_client
from tests.support.users import create_approved_user, list_notification_kinds
from tests.support.withdrawals import CONFIRMATION_REFERENCE, create_completed_withdrawal, create_withdrawal_code

CLAIM = DisputeClaim(confirmation_reference=CONFIRMATION_REFERENCE, cash_point_id="P1", amount_cents=4_000)


@pytest.fixture
def user():
    return create_approved_user(balance_cents=10_000)


def open_dispute(withdrawal_code):
    dispute = disputes.open_dispute(withdrawal_code.transaction_id)
    db.session.commit()
    db.session.expire_all()
    return dispute


def test_dispute_is_sent_to_the_cash_network(user, partners):
    dispute = open_dispute(create_completed_withdrawal(user))

    assert (dispute.status, partners.cash_network.disputes.find(dispute.id)) == ("open", CLAIM)


def test_dispute_notifies_the_user(user):
    open_dispute(create_completed_withdrawal(user))

    assert list_notification_kinds(user)[-1] == "withdrawal_dispute_opened"


def test_withdrawal_has_one_dispute(user):
    withdrawal_code = create_completed_withdrawal(user)

    assert open_dispute(withdrawal_code).id == open_dispute(withdrawal_code).id


def test_unused_code_cannot_be_disputed(user):
    with pytest.raises(WithdrawalNotDisputableError):
        open_dispute(create_withdrawal_code(user))


def test_fully_reversed_withdrawal_cannot_be_disputed(user, partners):
    withdrawal_code = create_completed_withdrawal(user)
    partners.cash_network.reverse_withdrawal(CONFIRMATION_REFERENCE)

    with pytest.raises(WithdrawalNotDisputableError):
        open_dispute(withdrawal_code)


def test_unanswered_dispute_is_sent_by_the_periodic_task(user, partners):
    partners.cash_network.set_fault(Fault.TIMEOUT)
    open_dispute(create_completed_withdrawal(user))
    partners.cash_network.set_fault(Fault.NONE)

    resend_disputes.delay()

    assert partners.cash_network.disputes.list_all() == [CLAIM]


def test_reversal_closes_the_dispute(user, partners):
    dispute = open_dispute(create_completed_withdrawal(user))

    partners.cash_network.reverse_withdrawal(CONFIRMATION_REFERENCE, 2_000)

    db.session.refresh(dispute)
    assert dispute.status == "refunded"


def test_refused_claim_closes_the_dispute_as_rejected(user, partners):
    partners.cash_network.set_fault(Fault.REJECT)

    assert open_dispute(create_completed_withdrawal(user)).status == "rejected"


def test_later_rejection_is_notified_once(user, partners):
    dispute = open_dispute(create_completed_withdrawal(user))

    partners.cash_network.reject_dispute(dispute.id)
    partners.cash_network.reject_dispute(dispute.id)

    db.session.refresh(dispute)
    assert (dispute.status, list_notification_kinds(user).count("withdrawal_dispute_rejected")) == ("rejected", 1)


def test_http_adapter_puts_the_claim_under_the_dispute_id():
    client, requests = create_recording_client(httpx.Response(204))

    HttpCashNetwork(client).open_dispute(UUID(int=7), CLAIM)

    assert (requests[0].method, requests[0].url.path) == ("PUT", f"/disputes/{UUID(int=7)}")
    assert json.loads(requests[0].content) == {
        "confirmationReference": "NSU-1001",
        "cashPointId": "P1",
        "amountCents": 4_000,
    }
