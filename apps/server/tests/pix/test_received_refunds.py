from functools import partial
from uuid import uuid4

import pytest

from dev.fakes.pix.network import refund_sent_pix
from tests.support.concurrency import run_in_parallel
from tests.support.transfers import post_pix
from tests.support.users import create_approved_user, get_main_account, list_notification_kinds, list_transactions

RETURN_ID = "D90000003202701111500ABCDEFGHIJK"


@pytest.fixture
def payer():
    return create_approved_user(5_000)


def send_pix(payer, amount_cents):
    """Return the statement row."""
    post_pix(payer, amount_cents)
    return list_transactions(payer)[-1]


def test_refund_appears_in_the_statement_under_the_recipient(payer):
    debit = send_pix(payer, 1_000)

    refund_sent_pix(debit.transfer_id, 400, return_id=RETURN_ID)

    credit = list_transactions(payer)[-1]
    assert (credit.type, credit.direction, credit.amount_cents) == ("refund", "in", 400)
    assert (credit.counterparty, credit.external_ref) == (debit.counterparty, RETURN_ID)


def test_refund_notifies_the_payer(payer):
    refund_sent_pix(send_pix(payer, 1_000).transfer_id, 400)

    assert list_notification_kinds(payer) == ["pix_refund_received"]


def test_repeated_event_credits_once(payer):
    post_event = partial(refund_sent_pix, send_pix(payer, 1_000).transfer_id, 400, return_id=RETURN_ID)

    assert run_in_parallel([post_event] * 4) == [204] * 4
    assert get_main_account(payer).balance_cents == 4_400


def test_refunds_cannot_exceed_the_sent_amount(payer):
    transfer_id = send_pix(payer, 1_000).transfer_id
    refund_sent_pix(transfer_id, 400)

    assert refund_sent_pix(transfer_id, 601) == 422


def test_refund_of_a_pending_transfer_is_refused(partners, payer):
    partners.pix.set_settlement_deferred(True)

    assert refund_sent_pix(send_pix(payer, 1_000).transfer_id, 400) == 409


def test_refund_of_an_unknown_transfer_is_not_found():
    assert refund_sent_pix(uuid4(), 400) == 404
