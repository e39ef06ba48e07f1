from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Entity

IS_ACTIVE = text("status = 'active'")


class WithdrawalCodeStatus(StrEnum):
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class WithdrawalCode(Entity):
    """While it is active, its transfer is a hold on the account."""

    __tablename__ = "withdrawal_codes"
    __table_args__ = (
        Index(None, "code", unique=True, postgresql_where=IS_ACTIVE),
        Index(None, "account_id", unique=True, postgresql_where=IS_ACTIVE),
        Index(None, "expires_at", postgresql_where=IS_ACTIVE),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "cash_point_id", "resolved_at", postgresql_where=text("status = 'used'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"))
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), unique=True)
    code: Mapped[str]
    amount_cents: Mapped[int]
    # Cash that did not come out, and that the network has given back.
    reversed_cents: Mapped[int] = mapped_column(default=0)
    status: Mapped[WithdrawalCodeStatus]
    expires_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    cash_point_id: Mapped[str | None]
    cash_point_name: Mapped[str | None]


class ConfirmationAttempt(Entity):
    """One request of the cash network to confirm a code, accepted or not."""

    __tablename__ = "withdrawal_confirmation_attempts"
    __table_args__ = (Index(None, "cpf_digest", "created_at"),)

    reference: Mapped[str] = mapped_column(unique=True)
    request_digest: Mapped[str]
    cpf_digest: Mapped[str]
    # None when the request matched no active code.
    withdrawal_code_id: Mapped[UUID | None] = mapped_column(ForeignKey("withdrawal_codes.id"), unique=True)


class WithdrawalReversal(Entity):
    __tablename__ = "withdrawal_reversals"

    reference: Mapped[str] = mapped_column(unique=True)
    withdrawal_code_id: Mapped[UUID] = mapped_column(ForeignKey("withdrawal_codes.id"))
    amount_cents: Mapped[int]


class DisputeStatus(StrEnum):
    OPEN = "open"
    REFUNDED = "refunded"
    REJECTED = "rejected"


class WithdrawalDispute(Entity):
    """A claim to the cash network that a withdrawal's cash did not come out."""

    __tablename__ = "withdrawal_disputes"
    __table_args__ = (Index("ix_withdrawal_disputes_unsent", "id", postgresql_where=text("sent_at IS NULL")),)

    withdrawal_code_id: Mapped[UUID] = mapped_column(ForeignKey("withdrawal_codes.id"), unique=True)
    status: Mapped[DisputeStatus] = mapped_column(default=DisputeStatus.OPEN)
    sent_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    withdrawal_code: Mapped[WithdrawalCode] = relationship()
