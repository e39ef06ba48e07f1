import secrets
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Entity
from ciranda.formats import crockford

# Twelve characters of base 32 are 60 bits.
RECEIPT_CODE_LENGTH = 12

# Queries repeat this literal: a prepared statement with a bound status cannot use the partial index.
IS_PENDING = text("status = 'pending'")


class AccountKind(StrEnum):
    MAIN = "main"
    SALARY = "salary"
    PERSONAL = "personal"
    GOAL = "goal"
    FAMILY = "family"
    ESCROW = "escrow"
    MERCHANT = "merchant"
    SYSTEM = "system"


class Account(Entity):
    """Merchant and system accounts store no balance, so that payments never update or lock their rows."""

    __tablename__ = "accounts"
    __table_args__ = (
        CheckConstraint("0 <= held_cents AND held_cents <= balance_cents", name="held_within_balance"),
        Index(None, "owner_id", "kind", unique=True, postgresql_where=text("kind IN ('main', 'salary')")),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    parent_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"))
    kind: Mapped[AccountKind]
    name: Mapped[str] = mapped_column(default="")
    balance_cents: Mapped[int] = mapped_column(default=0)
    held_cents: Mapped[int] = mapped_column(default=0)
    goal_cents: Mapped[int | None]
    goal_date: Mapped[date | None]
    closed_at: Mapped[datetime | None]

    @property
    def available_cents(self) -> int:
        return self.balance_cents - self.held_cents


KINDS_WITHOUT_STORED_BALANCE = (AccountKind.MERCHANT, AccountKind.SYSTEM)


class TransferStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class LedgerTransfer(Entity):
    """One movement between two accounts. A pending transfer is a hold on its source."""

    __tablename__ = "ledger_transfers"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        CheckConstraint("source_account_id <> destination_account_id", name="distinct_accounts"),
        Index(None, "original_transfer_id", postgresql_where=text("original_transfer_id IS NOT NULL")),
    )

    source_account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    destination_account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    amount_cents: Mapped[int]
    status: Mapped[TransferStatus]
    # The transfer that this one refunds or reverses.
    original_transfer_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_transfers.id"))
    # The closed account that the credit was addressed to, when it went to a parent or the suspense account instead.
    closed_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"))
    resolved_at: Mapped[datetime | None]


class TransactionType(StrEnum):
    PIX_IN = "pix_in"
    PIX_OUT = "pix_out"
    P2P_IN = "p2p_in"
    P2P_OUT = "p2p_out"
    BILL = "bill"
    WITHDRAWAL = "withdrawal"
    CARD = "card"
    MERCHANT = "merchant"
    SUPPORT_OUT = "support_out"
    SUPPORT_IN = "support_in"
    REPAYMENT = "repayment"
    INTERNAL = "internal"
    SALARY_IN = "salary_in"
    REFUND = "refund"


class TransactionStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    REVERSED = "reversed"


class Direction(StrEnum):
    IN = "in"
    OUT = "out"


def generate_receipt_code() -> str:
    # The alphabet's size divides 256, so every character is equally likely.
    random_bytes = secrets.token_bytes(RECEIPT_CODE_LENGTH)
    return "".join(crockford.ALPHABET[byte % len(crockford.ALPHABET)] for byte in random_bytes)


class Transaction(Entity):
    """A row of a user's statement: one for each user account that a transfer touches."""

    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "account_id", "created_at", "id"),
        Index("ix_transactions_pending", "owner_id", postgresql_where=IS_PENDING),
    )

    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"), index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[TransactionType]
    direction: Mapped[Direction]
    # Always positive; `direction` gives the sign.
    amount_cents: Mapped[int]
    fee_cents: Mapped[int] = mapped_column(default=0)
    status: Mapped[TransactionStatus]
    counterparty: Mapped[str]
    # As shown on a receipt: a masked CPF or a formatted CNPJ.
    counterparty_tax_id: Mapped[str | None]
    counterparty_institution: Mapped[str | None]
    note: Mapped[str | None]
    external_ref: Mapped[str | None]
    details: Mapped[dict[str, Any]]
    receipt_code: Mapped[str] = mapped_column(unique=True, default=generate_receipt_code)

    transfer: Mapped[LedgerTransfer] = relationship()
