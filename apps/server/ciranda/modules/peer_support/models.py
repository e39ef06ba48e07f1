from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Base, Entity
from ciranda.modules.users.models import User

IS_OPEN = text("status = 'open'")


class SupportRequestStatus(StrEnum):
    OPEN = "open"
    # Lasts only within the transaction of the last share, which credits the requester.
    FUNDED = "funded"
    ACTIVE = "active"
    LATE = "late"
    REPAID = "repaid"
    CANCELLED = "cancelled"


REPAYING_STATUSES = (SupportRequestStatus.ACTIVE, SupportRequestStatus.LATE)
RUNNING_STATUSES = (SupportRequestStatus.OPEN, SupportRequestStatus.FUNDED, *REPAYING_STATUSES)


class SupportRequest(Entity):
    __tablename__ = "support_requests"
    __table_args__ = (
        CheckConstraint("0 <= funded_cents AND funded_cents <= amount_cents", name="funded_within_amount"),
        Index(
            "ix_support_requests_running",
            "requester_id",
            unique=True,
            postgresql_where=text("status NOT IN ('repaid', 'cancelled')"),
        ),
        Index(None, "expires_at", "id", postgresql_where=IS_OPEN),
        Index(None, "remaining_cents", "id", postgresql_where=IS_OPEN),
        Index(None, "monthly_rate", "id", postgresql_where=IS_OPEN),
    )

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Holds the shares while the request is open. Repayments also pass through it.
    escrow_account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    amount_cents: Mapped[int]
    funded_cents: Mapped[int] = mapped_column(default=0)
    remaining_cents: Mapped[int] = mapped_column(Computed("amount_cents - funded_cents", persisted=True))
    installment_count: Mapped[int]
    monthly_rate: Mapped[Decimal]
    purpose: Mapped[str]
    allows_salary_debit: Mapped[bool]
    status: Mapped[SupportRequestStatus]
    expires_at: Mapped[datetime]
    # When an installment of this request last became late.
    last_late_at: Mapped[datetime | None]

    requester: Mapped[User] = relationship()
    shares: Mapped[list["SupportShare"]] = relationship(back_populates="request", order_by="SupportShare.id")
    installments: Mapped[list["Installment"]] = relationship(order_by="Installment.number")

    @property
    def unpaid_installments(self) -> list["Installment"]:
        return [installment for installment in self.installments if installment.paid_at is None]

    @property
    def supporter_ids(self) -> set[UUID]:
        return {share.supporter_id for share in self.shares}


class SupportShare(Entity):
    __tablename__ = "support_shares"
    __table_args__ = (Index(None, "supporter_id", "created_at", "id"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("support_requests.id"), index=True)
    supporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Receives the share's refund or repayments.
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"))
    amount_cents: Mapped[int]
    returned_cents: Mapped[int] = mapped_column(default=0)

    request: Mapped[SupportRequest] = relationship(back_populates="shares")


class Installment(Entity):
    __tablename__ = "installments"
    __table_args__ = (
        UniqueConstraint("request_id", "number"),
        Index(None, "due_date", postgresql_where=text("paid_at IS NULL")),
        Index("ix_installments_late", "id", postgresql_where=text("late_at IS NOT NULL AND paid_at IS NULL")),
    )

    request_id: Mapped[UUID] = mapped_column(ForeignKey("support_requests.id"))
    number: Mapped[int]
    due_date: Mapped[date]
    amount_cents: Mapped[int]
    principal_cents: Mapped[int]
    opening_balance_cents: Mapped[int]
    reminded_at: Mapped[datetime | None]
    debit_failed_at: Mapped[datetime | None]
    late_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]


class InstallmentPart(Base):
    """What one share receives from one installment."""

    __tablename__ = "installment_parts"

    installment_id: Mapped[UUID] = mapped_column(ForeignKey("installments.id"), primary_key=True)
    share_id: Mapped[UUID] = mapped_column(ForeignKey("support_shares.id"), primary_key=True, index=True)
    amount_cents: Mapped[int]


class SavingsYield(Entity):
    """The reference yield that an operator set. The newest row applies."""

    __tablename__ = "savings_yields"

    monthly_rate: Mapped[Decimal]
