from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.context import get_current_time
from ciranda.database import Base, Entity
from ciranda.formats.pix_key import PixKeyType


class PixKeyStatus(StrEnum):
    REGISTERING = "registering"
    ACTIVE = "active"
    REJECTED = "rejected"
    DELETING = "deleting"
    DELETED = "deleted"


class RegisteredKey(Entity):
    """A user's Pix key. A deleted key keeps its row, for payments made before the deletion and seen after it."""

    __tablename__ = "pix_keys"
    __table_args__ = (
        Index("ix_pix_keys_active_value", "value", unique=True, postgresql_where=text("status = 'active'")),
        Index("ix_pix_keys_unsynchronized", "id", postgresql_where=text("status IN ('registering', 'deleting')")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[PixKeyType]
    # A random key has no value until the partner has registered it.
    value: Mapped[str | None] = mapped_column(index=True)
    status: Mapped[PixKeyStatus] = mapped_column(default=PixKeyStatus.REGISTERING)
    # Written into the key's reusable code: the partner announces only payments that carry a txid.
    txid: Mapped[str] = mapped_column(unique=True)
    is_chosen_as_default: Mapped[bool] = mapped_column(default=False)
    rejection_reason: Mapped[str | None]
    deleted_at: Mapped[datetime | None]


class ChargeStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class PixCharge(Entity):
    """With an amount, a single-use charge that the partner hosts. Without one, a reusable static code."""

    __tablename__ = "pix_charges"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_pix_charges_unsettled", "user_id", postgresql_where=text("paid_at IS NULL AND cancelled_at IS NULL")),
        Index("ix_pix_charges_removal_due", "id", postgresql_where=text("is_removal_due")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    key_id: Mapped[UUID] = mapped_column(ForeignKey("pix_keys.id"))
    txid: Mapped[str] = mapped_column(unique=True)
    amount_cents: Mapped[int | None]
    description: Mapped[str | None]
    br_code: Mapped[str]
    # The URL inside a dynamic code.
    location: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    payment_count: Mapped[int] = mapped_column(default=0)
    received_cents: Mapped[int] = mapped_column(default=0)
    # True while the partner still accepts payment for a charge that was cancelled, or paid inside Ciranda.
    is_removal_due: Mapped[bool] = mapped_column(default=False)

    key: Mapped[RegisteredKey] = relationship()

    @property
    def status(self) -> ChargeStatus:
        if self.paid_at is not None:
            return ChargeStatus.PAID
        if self.cancelled_at is not None:
            return ChargeStatus.CANCELLED
        is_expired = self.expires_at is not None and self.expires_at <= get_current_time()
        return ChargeStatus.EXPIRED if is_expired else ChargeStatus.OPEN


class ReceivedPaymentStatus(StrEnum):
    CREDITED = "credited"
    RETURNING = "returning"
    RETURNED = "returned"
    # The partner refused the return, so the money is in the suspense account.
    SUSPENDED = "suspended"


class ReceivedPayment(Entity):
    """One row for each endToEndId. Whichever path inserts it decides, once, between crediting and returning."""

    __tablename__ = "pix_received_payments"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "user_id", "settled_at"),
        Index("ix_pix_received_payments_returning", "id", postgresql_where=text("status = 'returning'")),
        Index("ix_pix_received_payments_payer_due", "id", postgresql_where=text("is_payer_lookup_due")),
    )

    end_to_end_id: Mapped[str] = mapped_column(unique=True)
    status: Mapped[ReceivedPaymentStatus]
    amount_cents: Mapped[int]
    settled_at: Mapped[datetime]
    message: Mapped[str | None]
    payer_name: Mapped[str | None]
    # As shown to the recipient: a masked CPF or a formatted CNPJ.
    payer_tax_id: Mapped[str | None]
    payer_institution: Mapped[str | None]
    is_payer_lookup_due: Mapped[bool] = mapped_column(default=False)
    # Set when the payer is one of our users, whose payment never reached the partner.
    payer_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    # Set when the payment is credited.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("pix_charges.id"), index=True)
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"), unique=True)

    charge: Mapped[PixCharge | None] = relationship()


class ReceivedRefund(Entity):
    """One row for each refund that another institution made of a Pix that we sent."""

    __tablename__ = "pix_received_refunds"

    return_id: Mapped[str] = mapped_column(unique=True)
    original_transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"))


class ReconciliationCheckpoint(Base):
    """The single row that records up to when the partner's payments have been listed."""

    __tablename__ = "pix_reconciliation_checkpoints"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    listed_until: Mapped[datetime]


class SalaryAccount(Entity):
    """The bank details that an employer pays to. The ledger account is opened by the first deposit."""

    __tablename__ = "salary_accounts"
    __table_args__ = (Index("ix_salary_accounts_unopened", "id", postgresql_where=text("number IS NULL")),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"))
    is_automatic_transfer_enabled: Mapped[bool] = mapped_column(default=False)

    # Set when the partner has opened the account.
    bank_name: Mapped[str | None]
    bank_code: Mapped[str | None]
    branch: Mapped[str | None]
    number: Mapped[str | None]


class SalaryDeposit(Entity):
    __tablename__ = "salary_deposits"

    event_id: Mapped[str] = mapped_column(unique=True)
    salary_account_id: Mapped[UUID] = mapped_column(ForeignKey("salary_accounts.id"))
    amount_cents: Mapped[int]
