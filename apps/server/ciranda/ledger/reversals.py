"""Keeps the refunds of a transfer within its amount."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from ciranda.database import db
from ciranda.ledger.errors import RefundExceedsOriginalError
from ciranda.ledger.locks import lock_transfers
from ciranda.ledger.models import LedgerTransfer, Transaction, TransactionStatus, TransferStatus
from ciranda.live_events import Topic, publish_refetch

Refund = aliased(LedgerTransfer)


def select_refund_sum(transfer_id: UUID | SQLColumnExpression[UUID], *statuses: TransferStatus) -> ColumnElement[int]:
    total_cents = func.coalesce(func.sum(Refund.amount_cents), 0)
    statement = select(total_cents).where(Refund.original_transfer_id == transfer_id, Refund.status.in_(statuses))
    return statement.scalar_subquery()


def sum_refunds(transfer_id: UUID, *statuses: TransferStatus) -> int:
    return int(db.session.scalars(select(select_refund_sum(transfer_id, *statuses))).one())


def load_refundable_cents(transfer_ids: Collection[UUID]) -> dict[UUID, int]:
    """Return each transfer's amount, less its completed and pending refunds."""
    refunded_cents = select_refund_sum(LedgerTransfer.id, TransferStatus.COMPLETED, TransferStatus.PENDING)
    statement = select(LedgerTransfer.id, LedgerTransfer.amount_cents - refunded_cents)
    rows = db.session.execute(statement.where(LedgerTransfer.id.in_(transfer_ids)))
    return {transfer_id: int(cents) for transfer_id, cents in rows}


def get_refundable_cents(transfer_id: UUID) -> int:
    return load_refundable_cents([transfer_id])[transfer_id]


def require_refundable(refund_cents_by_transfer_id: Mapping[UUID, int]) -> None:
    lock_transfers(refund_cents_by_transfer_id.keys(), TransferStatus.COMPLETED)
    refundable_cents = load_refundable_cents(refund_cents_by_transfer_id.keys())
    for transfer_id, refund_cents in refund_cents_by_transfer_id.items():
        if refund_cents > refundable_cents[transfer_id]:
            raise RefundExceedsOriginalError(refund_cents, refundable_cents[transfer_id])


def mark_fully_refunded(transfer_ids: Collection[UUID]) -> None:
    """Mark as reversed the statement rows of each transfer whose completed refunds equal its amount."""
    statement = select(Transaction).where(
        Transaction.transfer_id.in_(transfer_ids),
        Transaction.amount_cents == select_refund_sum(Transaction.transfer_id, TransferStatus.COMPLETED),
    )
    for transaction in db.session.scalars(statement):
        transaction.status = TransactionStatus.REVERSED
        publish_refetch(transaction.owner_id, Topic.ACCOUNTS, Topic.TRANSACTIONS)
