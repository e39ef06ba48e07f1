from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.context import get_current_time
from ciranda.database import Base
from ciranda.ledger.models import LedgerTransfer


class PaymentStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class IdempotencyRecord(Base):
    """The outcome of a request: what it created, or the refusal that it met."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    transaction_id: Mapped[UUID | None]
    resource_id: Mapped[UUID | None]
    partner_transfer_id: Mapped[UUID | None]
    refusal: Mapped[dict[str, Any] | None]


class PartnerPayment(Base):
    """A hold that a partner must decide. It is resent, with the transfer id as its key, until the partner answers."""

    __tablename__ = "partner_payments"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),)

    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"), primary_key=True)
    # The payer's statement row. A merchant's payout has none.
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    channel: Mapped[str]
    order: Mapped[dict[str, Any]]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    failure_reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime]

    transfer: Mapped[LedgerTransfer] = relationship()
