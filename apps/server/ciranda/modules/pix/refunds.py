"""Refunds of a received Pix. The ledger keeps their sum within the original amount."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from ciranda import ledger
from ciranda.context import get_current_time, get_partners
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import LedgerTransfer, Transaction, TransactionType, TransferStatus
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.entries import build_user_entry
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.partner_payments import (
    PartnerChannel,
    PartnerDecision,
    register_channel,
    send_partner_payment,
    start_partner_payment,
)
from ciranda.modules.pix.credits import build_payer_entry
from ciranda.modules.pix.errors import RefundPeriodEndedError
from ciranda.modules.pix.identifiers import generate_end_to_end_id
from ciranda.modules.pix.models import ReceivedPayment
from ciranda.modules.pix.sending import convert_to_decision
from ciranda.modules.users.models import User

REFUND_PERIOD = timedelta(days=90)


@dataclass(frozen=True)
class RefundOrder:
    end_to_end_id: str
    amount_cents: int


@dataclass(frozen=True)
class RefundTerms:
    payment: ReceivedPayment
    refundable_cents: int
    refund_deadline: datetime
    is_period_ended: bool


def get_refund_terms(user_id: UUID, transaction_id: UUID) -> RefundTerms:
    payment = db.session.scalar(select(ReceivedPayment).filter_by(user_id=user_id, transaction_id=transaction_id))
    if payment is None:
        raise NotFoundError(f"user_id={user_id} received no Pix with transaction_id={transaction_id}")
    refundable_cents = ledger.get_refundable_cents(db.session.get_one(Transaction, transaction_id).transfer_id)
    refund_deadline = payment.settled_at + REFUND_PERIOD
    return RefundTerms(payment, refundable_cents, refund_deadline, get_current_time() > refund_deadline)


def refund_payment(user: User, transaction_id: UUID, amount_cents: int) -> Outcome:
    terms = get_refund_terms(user.id, transaction_id)
    if terms.is_period_ended:
        raise RefundPeriodEndedError(terms.refund_deadline)

    payment = terms.payment
    transaction = db.session.get_one(Transaction, transaction_id)
    if payment.payer_user_id is not None:
        return refund_internal_payment(user, payment.payer_user_id, payment, transaction.transfer_id, amount_cents)

    instruction = ledger.TransferInstruction(
        source_account_id=transaction.account_id,
        destination_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
        amount_cents=amount_cents,
        debit_entry=build_payer_entry(TransactionType.REFUND, payment, external_ref=None),
        original_transfer_id=transaction.transfer_id,
    )
    return start_partner_payment(REFUND_CHANNEL, instruction, RefundOrder(payment.end_to_end_id, amount_cents))


def refund_internal_payment(
    user: User, payer_id: UUID, payment: ReceivedPayment, transfer_id: UUID, amount_cents: int
) -> Outcome:
    return_id = generate_end_to_end_id(get_partners().pix.ispb, get_current_time(), is_return=True)
    posted_transfer = ledger.reverse_transfer(
        transfer_id,
        amount_cents,
        debit_entry=build_payer_entry(TransactionType.REFUND, payment, return_id),
        credit_entry=build_user_entry(TransactionType.REFUND, user, external_ref=return_id),
    )
    notify_refunded_payer(payer_id, posted_transfer, amount_cents, user.name)
    return Outcome(transaction_id=posted_transfer.debit_transaction_id)


def notify_refunded_payer(
    payer_id: UUID, refund: ledger.PostedTransfer, amount_cents: int, recipient_name: str
) -> None:
    # A payer whose account has closed gets no statement row: the money goes to the suspense account.
    if refund.credit_transaction_id is not None:
        notify_user(
            payer_id,
            "pix_refund_received",
            SubjectType.TRANSACTION,
            refund.credit_transaction_id,
            amount_cents=amount_cents,
            recipient_name=recipient_name,
        )


def resend_pending_refunds(payment: ReceivedPayment) -> None:
    """Ask the partner for the state of each refund of `payment` that it has yet to decide. It commits."""
    statement = (
        select(LedgerTransfer.id)
        .join(Transaction, Transaction.transfer_id == LedgerTransfer.original_transfer_id)
        .where(Transaction.id == payment.transaction_id, LedgerTransfer.status == TransferStatus.PENDING)
    )
    for transfer_id in db.session.scalars(statement).all():
        send_partner_payment(transfer_id)


def send_refund(transfer_id: UUID, order: RefundOrder) -> PartnerDecision:
    return convert_to_decision(get_partners().pix.refund_pix(order.end_to_end_id, transfer_id, order.amount_cents))


REFUND_CHANNEL = register_channel(PartnerChannel("pix_refund", RefundOrder, send_refund))
