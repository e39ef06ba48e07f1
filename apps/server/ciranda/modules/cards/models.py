"""The owner's row lock guards every row here, so a user's card operations and purchases run one at a time."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Base, Entity
from ciranda.modules.users.models import User

# Queries repeat this literal: a prepared statement with a bound zero cannot use the partial index.
HAS_SHORTFALL = text("shortfall_cents > 0")


class CardKind(StrEnum):
    VIRTUAL = "virtual"
    PHYSICAL = "physical"


class CardStatus(StrEnum):
    # A virtual card has this status only until the issuer answers.
    REQUESTED = "requested"
    SHIPPED = "shipped"
    ACTIVE = "active"
    FROZEN = "frozen"
    CANCELLED = "cancelled"


class Card(Entity):
    """The number, expiry, CVC and chip PIN stay with the issuer."""

    __tablename__ = "cards"
    __table_args__ = (Index("ix_cards_unsynced", "id", postgresql_where=text("needs_issuer_sync")),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    kind: Mapped[CardKind]
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.REQUESTED)
    holder_name: Mapped[str]
    monthly_limit_cents: Mapped[int | None]
    issuer_reference: Mapped[str | None] = mapped_column(unique=True)
    last4: Mapped[str | None]
    # True until the issuer has confirmed the order or the cancellation.
    needs_issuer_sync: Mapped[bool] = mapped_column(default=True)
    delivery_address: Mapped[dict[str, Any] | None]
    tracking_code: Mapped[str | None]
    shipped_at: Mapped[datetime | None]
    activated_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()

    @property
    def visible_last4(self) -> str | None:
        """Typing these digits proves possession of a physical card, so they are withheld until it is activated."""
        return self.last4 if self.activated_at is not None else None


class PurchaseStatus(StrEnum):
    AUTHORIZED = "authorized"
    DECLINED = "declined"
    SETTLED = "settled"
    REVERSED = "reversed"
    EXPIRED = "expired"
    # Known only from a refund that arrived before the purchase's other events.
    UNANNOUNCED = "unannounced"


class DeclineReason(StrEnum):
    CARD_FROZEN = "card_frozen"
    CARD_INACTIVE = "card_inactive"
    USER_BLOCKED = "user_blocked"
    LIMIT_EXCEEDED = "limit_exceeded"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    ALREADY_REVERSED = "already_reversed"


class CardPurchase(Entity):
    __tablename__ = "card_purchases"
    __table_args__ = (
        UniqueConstraint("card_id", "issuer_purchase_id"),
        CheckConstraint("shortfall_cents >= 0", name="nonnegative_shortfall"),
        Index(None, "card_id", "created_at", "id"),
        Index("ix_card_purchases_authorized", "created_at", postgresql_where=text("status = 'authorized'")),
        Index("ix_card_purchases_shortfall", "card_id", postgresql_where=HAS_SHORTFALL),
    )

    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"))
    issuer_purchase_id: Mapped[str]
    status: Mapped[PurchaseStatus]
    decline_reason: Mapped[DeclineReason | None]
    merchant_name: Mapped[str]
    merchant_category_code: Mapped[str]
    # Includes `iof_cents`. It is an estimate until the purchase settles.
    amount_cents: Mapped[int]
    iof_cents: Mapped[int]
    # These three are set for a foreign purchase only.
    iof_rate: Mapped[Decimal | None]
    original_currency: Mapped[str | None]
    original_amount: Mapped[Decimal | None]
    refunded_cents: Mapped[int] = mapped_column(default=0)
    # What the shortfall account paid for this purchase and has yet to get back.
    shortfall_cents: Mapped[int] = mapped_column(default=0)
    # The hold or the debit on the card's account, and its statement row.
    transfer_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_transfers.id"))
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))

    card: Mapped[Card] = relationship()


class CardPurchaseTransfer(Base):
    """Links a purchase to each transfer into or out of the card settlement account. Spending is their sum."""

    __tablename__ = "card_purchase_transfers"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("card_purchases.id"), primary_key=True)
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"), primary_key=True)


class CardRefund(Base):
    """A refund that was applied, kept to recognise its repeats."""

    __tablename__ = "card_refunds"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("card_purchases.id"), primary_key=True)
    issuer_refund_id: Mapped[str] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
