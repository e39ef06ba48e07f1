from uuid import uuid4

import pytest

from ciranda import ledger
from ciranda.ledger.models import TransactionType
from ciranda.modules.payments.partner_payments import send_partner_payment, start_partner_payment
from ciranda.modules.pix.sending import PIX_TRANSFER_CHANNEL
from ciranda.partners.pix.contract import OutgoingPix, PixStatus
from dev.fakes.partner_calls import post_as_partner
from dev.fakes.pix.network import decide_pending_orders
from tests.support.users import create_approved_user, get_balance_and_hold, get_main_account

OUTCOME_PATH = "/partners/pix/transfer-outcomes"


def send_deferred_pix(partners, user, amount_cents):
    partners.pix.set_settlement_deferred(True)
    instruction = ledger.TransferInstruction(
        source_account_id=get_main_account(user).id,
        destination_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
        amount_cents=amount_cents,
        debit_entry=ledger.StatementEntry(TransactionType.PIX_OUT, "Ana Lima"),
    )
    order = OutgoingPix(amount_cents=amount_cents, key="ana@example.com")
    transfer_id = start_partner_payment(PIX_TRANSFER_CHANNEL, instruction, order).partner_transfer_id
    send_partner_payment(transfer_id)
    return transfer_id


@pytest.mark.parametrize(("status", "expected_cents"), [(PixStatus.COMPLETED, 4_000), (PixStatus.REJECTED, 5_000)])
def test_outcome_event_resolves_transfer(partners, status, expected_cents):
    user = create_approved_user(5_000)
    send_deferred_pix(partners, user, 1_000)

    decide_pending_orders(status)

    assert get_balance_and_hold(user) == (expected_cents, 0)


def test_second_outcome_event_changes_nothing(partners):
    user = create_approved_user(5_000)
    transfer_id = send_deferred_pix(partners, user, 1_000)
    decide_pending_orders(PixStatus.COMPLETED)

    response = post_as_partner("pix", OUTCOME_PATH, {"transferId": transfer_id, "status": "rejected"})

    assert (response.status_code, get_main_account(user).balance_cents) == (204, 4_000)


def test_outcome_event_for_unknown_transfer_is_not_found():
    assert post_as_partner("pix", OUTCOME_PATH, {"transferId": uuid4(), "status": "completed"}).status_code == 404


def test_outcome_event_requires_signature(client):
    assert client.post(OUTCOME_PATH, json={"transferId": str(uuid4()), "status": "completed"}).status_code == 401
