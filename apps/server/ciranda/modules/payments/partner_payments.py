"""Payments that a partner carries out: hold the funds, send, and resolve exactly once."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import select

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.ledger.models import Transaction
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.models import PartnerPayment, PaymentStatus
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError

logger = logging.getLogger(__name__)

OrderT = TypeVar("OrderT")

MINIMUM_RETRY_DELAY = timedelta(seconds=15)
MAXIMUM_RETRY_DELAY = timedelta(minutes=10)


@dataclass(frozen=True)
class PartnerDecision:
    status: PaymentStatus
    external_ref: str | None = None
    failure_reason: str | None = None


@dataclass(frozen=True)
class PartnerChannel(Generic[OrderT]):
    """One kind of partner payment. `order_type` is a dataclass or pydantic model, and is stored as JSON."""

    name: str
    order_type: type[OrderT]
    # Called outside any database transaction, with the transfer id as the partner's idempotency key.
    send_order: Callable[[UUID, OrderT], PartnerDecision]
    # Updates the feature's own rows. Called once, in the transaction that resolves the hold.
    record_decision: Callable[[UUID, PartnerDecision], None] | None = None


channels_by_name: dict[str, PartnerChannel[Any]] = {}


def register_channel(channel: PartnerChannel[OrderT]) -> PartnerChannel[OrderT]:
    channels_by_name[channel.name] = channel
    return channel


def start_partner_payment(
    channel: PartnerChannel[OrderT], instruction: ledger.TransferInstruction, order: OrderT
) -> Outcome:
    """Hold the funds and store `order`. `execute_payment`, or else the periodic task, sends it after the commit."""
    hold = ledger.create_hold(instruction)
    db.session.add(
        PartnerPayment(
            transfer_id=hold.transfer_id,
            transaction_id=hold.debit_transaction_id,
            channel=channel.name,
            order=to_jsonable_python(order),
            next_attempt_at=get_current_time() + MINIMUM_RETRY_DELAY,
        )
    )
    return Outcome(transaction_id=hold.debit_transaction_id, partner_transfer_id=hold.transfer_id)


def send_partner_payment(transfer_id: UUID, *, is_payer_waiting: bool = False) -> None:
    """Ask the partner and apply its decision. It commits. An unknown outcome leaves the payment pending."""
    payment = lock_partner_payment(transfer_id)
    schedule_next_attempt(payment)
    db.session.commit()
    if payment.status is not PaymentStatus.PENDING:
        return

    channel = channels_by_name[payment.channel]
    try:
        decision = channel.send_order(transfer_id, TypeAdapter(channel.order_type).validate_python(payment.order))
    except PartnerRejectedError as error:
        decision = PartnerDecision(PaymentStatus.FAILED, failure_reason=error.reason)
    except PartnerUnavailableError as error:
        logger.warning("transfer_id=%s stays pending: %s", transfer_id, error)
        return
    resolve_partner_payment(transfer_id, decision, is_payer_waiting=is_payer_waiting)
    db.session.commit()


def resend_due_payment(transfer_id: UUID) -> None:
    """Send the payment, unless an overlapping run of the periodic task has sent it since it was selected."""
    if lock_partner_payment(transfer_id).next_attempt_at <= get_current_time():
        send_partner_payment(transfer_id)


def resolve_partner_payment(transfer_id: UUID, decision: PartnerDecision, *, is_payer_waiting: bool = False) -> bool:
    """Apply a decision from the request, a webhook, the task or an operator. Return False if it changed nothing."""
    payment = lock_partner_payment(transfer_id)
    if decision.status in (PaymentStatus.PENDING, payment.status):
        return False
    if payment.status is not PaymentStatus.PENDING:
        # The ledger and the partner may now disagree about this money, which an operator must reconcile.
        logger.error("transfer_id=%s has status=%s, but got decision=%s", transfer_id, payment.status, decision.status)
        return False

    payment.status = decision.status
    payment.failure_reason = decision.failure_reason
    record_decision = channels_by_name[payment.channel].record_decision
    if record_decision is not None:
        record_decision(transfer_id, decision)

    if decision.status is PaymentStatus.COMPLETED:
        ledger.complete_hold(transfer_id, external_ref=decision.external_ref)
    else:
        ledger.release_hold(transfer_id, details={"failure_reason": decision.failure_reason})
    if payment.transaction_id is not None and not is_payer_waiting:
        notify_payer(payment.transaction_id, decision.status)
    return True


def lock_partner_payment(transfer_id: UUID) -> PartnerPayment:
    payment = db.session.scalar(lock_rows(select(PartnerPayment).where(PartnerPayment.transfer_id == transfer_id)))
    if payment is None:
        raise NotFoundError(f"no partner payment has transfer_id={transfer_id}")
    return payment


def schedule_next_attempt(payment: PartnerPayment) -> None:
    """Wait as long as the payment has been pending, which doubles the delay at each attempt."""
    current_time = get_current_time()
    delay = min(max(current_time - payment.created_at, MINIMUM_RETRY_DELAY), MAXIMUM_RETRY_DELAY)
    payment.next_attempt_at = current_time + delay


def notify_payer(transaction_id: UUID, status: PaymentStatus) -> None:
    transaction = db.session.get_one(Transaction, transaction_id)
    notify_user(
        transaction.owner_id,
        "payment_completed" if status is PaymentStatus.COMPLETED else "payment_failed",
        SubjectType.TRANSACTION,
        transaction.id,
        amount_cents=transaction.amount_cents,
        counterparty=transaction.counterparty,
    )
