"""Keeps the refunds of a transfer within its amount."""

from uuid import UUID

from sqlalchemy import func, select

from ciranda.database import db
from ciranda.ledger.errors import RefundExceedsOriginalError
from ciranda.ledger.locks import lock_transfer
from ciranda.ledger.models import LedgerTransfer, TransactionStatus, TransferStatus
from ciranda.ledger.statement_rows import update_statement_rows


def sum_refunds(transfer_id: UUID, *statuses: TransferStatus) -> int:
    statement = select(func.sum(LedgerTransfer.amount_cents)).where(
        LedgerTransfer.original_transfer_id == transfer_id, LedgerTransfer.status.in_(statuses)
    )
    return int(db.session.scalar(statement) or 0)


def get_refundable_cents(transfer_id: UUID) -> int:
    """Return the transfer's amount, less its completed and pending refunds."""
    amount_cents = db.session.get_one(LedgerTransfer, transfer_id).amount_cents
    return amount_cents - sum_refunds(transfer_id, TransferStatus.COMPLETED, TransferStatus.PENDING)


def require_refundable(transfer_id: UUID, amount_cents: int) -> None:
    lock_transfer(transfer_id, TransferStatus.COMPLETED)
    refundable_cents = get_refundable_cents(transfer_id)
    if amount_cents > refundable_cents:
        raise RefundExceedsOriginalError(amount_cents, refundable_cents)


def mark_if_fully_refunded(transfer_id: UUID) -> None:
    transfer = db.session.get_one(LedgerTransfer, transfer_id)
    if sum_refunds(transfer_id, TransferStatus.COMPLETED) == transfer.amount_cents:
        update_statement_rows(transfer, TransactionStatus.REVERSED)
