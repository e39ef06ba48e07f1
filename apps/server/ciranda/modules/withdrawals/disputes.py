"""Disputes about cash that did not come out. An agent opens one; the network reverses the withdrawal or rejects it."""

from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from ciranda.background import enqueue_after_commit
from ciranda.context import get_current_time, get_partners
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.withdrawals.errors import WithdrawalNotDisputableError
from ciranda.modules.withdrawals.models import (
    ConfirmationAttempt,
    DisputeStatus,
    WithdrawalCode,
    WithdrawalCodeStatus,
    WithdrawalDispute,
)
from ciranda.partners.cash_network import DisputeClaim
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError


def find_dispute(transaction_id: UUID) -> WithdrawalDispute | None:
    statement = select(WithdrawalDispute).join(WithdrawalCode).where(WithdrawalCode.transaction_id == transaction_id)
    return db.session.scalar(statement)


def open_dispute(transaction_id: UUID) -> WithdrawalDispute:
    """Open the withdrawal's one dispute, or return it if it exists. It is sent to the network after the commit."""
    withdrawal_code = db.session.scalar(lock_rows(select(WithdrawalCode).filter_by(transaction_id=transaction_id)))
    dispute = find_dispute(transaction_id)
    if dispute is not None:
        return dispute
    if withdrawal_code is None or not is_disputable(withdrawal_code):
        raise WithdrawalNotDisputableError(transaction_id)

    dispute = WithdrawalDispute(withdrawal_code=withdrawal_code)
    db.session.add(dispute)
    db.session.flush()
    notify_dispute_change(dispute, "withdrawal_dispute_opened")
    enqueue_after_commit(send_dispute, dispute.id)
    return dispute


def is_disputable(withdrawal_code: WithdrawalCode) -> bool:
    is_used = withdrawal_code.status is WithdrawalCodeStatus.USED
    return is_used and withdrawal_code.reversed_cents < withdrawal_code.amount_cents


@shared_task
def send_dispute(dispute_id: UUID) -> None:
    """It commits. When the network does not answer, the dispute stays unsent for the periodic task."""
    dispute = db.session.get_one(WithdrawalDispute, dispute_id)
    claim = build_claim(dispute.withdrawal_code)
    db.session.commit()

    try:
        if dispute.status is DisputeStatus.OPEN:
            get_partners().cash_network.open_dispute(dispute_id, claim)
    except PartnerUnavailableError:
        return
    except PartnerRejectedError:
        reject_dispute(dispute_id)
    dispute.sent_at = get_current_time()


def build_claim(withdrawal_code: WithdrawalCode) -> DisputeClaim:
    reference_statement = select(ConfirmationAttempt.reference).filter_by(withdrawal_code_id=withdrawal_code.id)
    return DisputeClaim(
        confirmation_reference=db.session.scalars(reference_statement).one(),
        cash_point_id=withdrawal_code.cash_point_id,
        amount_cents=withdrawal_code.amount_cents - withdrawal_code.reversed_cents,
    )


def reject_dispute(dispute_id: UUID) -> None:
    dispute = db.session.scalar(lock_rows(select(WithdrawalDispute).filter_by(id=dispute_id)))
    if dispute is None:
        raise NotFoundError(f"no dispute has dispute_id={dispute_id}")
    if dispute.status is DisputeStatus.OPEN:
        close_dispute(dispute, DisputeStatus.REJECTED)
        notify_dispute_change(dispute, "withdrawal_dispute_rejected")


def close_dispute_as_refunded(withdrawal_code_id: UUID) -> None:
    """A reversal also overrides an earlier rejection."""
    dispute = db.session.scalar(lock_rows(select(WithdrawalDispute).filter_by(withdrawal_code_id=withdrawal_code_id)))
    if dispute is not None:
        close_dispute(dispute, DisputeStatus.REFUNDED)


def close_dispute(dispute: WithdrawalDispute, status: DisputeStatus) -> None:
    dispute.status = status
    dispute.closed_at = get_current_time()


def notify_dispute_change(dispute: WithdrawalDispute, kind: str) -> None:
    withdrawal_code = dispute.withdrawal_code
    publish_refetch(withdrawal_code.user_id, Topic.TRANSACTIONS)
    notify_user(
        withdrawal_code.user_id,
        kind,
        SubjectType.TRANSACTION,
        withdrawal_code.transaction_id,
        cash_point_name=withdrawal_code.cash_point_name,
    )
