from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Base, Entity, build_search_index
from ciranda.formats.merchant_code import format_merchant_code
from ciranda.formats.tax_id import format_tax_id
from ciranda.modules.payments.models import PartnerPayment
from ciranda.modules.users.models import User


class MerchantCategory(StrEnum):
    RESTAURANT = "restaurant"
    GROCERY = "grocery"
    HEALTH = "health"
    BEAUTY = "beauty"
    SERVICES = "services"
    TRANSPORT = "transport"
    RETAIL = "retail"
    EDUCATION = "education"
    PETS = "pets"
    LEISURE = "leisure"


class MerchantStatus(StrEnum):
    PENDING = "pending"
    ACCREDITED = "accredited"
    SUSPENDED = "suspended"


class Merchant(Entity):
    __tablename__ = "merchants"
    __table_args__ = (
        Index(None, "sort_name", "id"),
        Index(None, "category", "sort_name", "id"),
        build_search_index("folded_description"),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # `name` in lower case and without accents, so that the order does not depend on the database's collation.
    sort_name: Mapped[str]
    cnpj: Mapped[str] = mapped_column(unique=True)
    category: Mapped[MerchantCategory]
    address: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    folded_description: Mapped[str] = mapped_column(
        Computed("fold_text(name || ' ' || address || ' ' || city)", persisted=True), deferred=True
    )
    pix_key: Mapped[str]
    status: Mapped[MerchantStatus] = mapped_column(default=MerchantStatus.PENDING, index=True)
    suspension_reason: Mapped[str | None]
    next_payout_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def is_accredited(self) -> bool:
        return self.status is MerchantStatus.ACCREDITED

    @property
    def formatted_code(self) -> str:
        return format_merchant_code(self.code)

    @property
    def formatted_cnpj(self) -> str:
        return format_tax_id(self.cnpj)

    @property
    def formatted_pix_key(self) -> str:
        """Only a tax id has no punctuation, and without it a CPF can be read as a phone number."""
        return format_tax_id(self.pix_key) if self.pix_key.isalnum() else self.pix_key


class MerchantPayment(Entity):
    __tablename__ = "merchant_payments"
    __table_args__ = (
        CheckConstraint("0 <= refunded_cents AND refunded_cents <= amount_cents", name="refunded_within_amount"),
        UniqueConstraint("merchant_id", "order_reference"),
        Index(None, "merchant_id", "created_at", "id"),
        Index(None, "payer_id", "created_at"),
        Index(None, "payer_id", "merchant_id", "created_at", "id"),
    )

    merchant_id: Mapped[UUID] = mapped_column(ForeignKey("merchants.id"))
    payer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"))
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"))
    amount_cents: Mapped[int]
    refunded_cents: Mapped[int] = mapped_column(default=0)
    order_reference: Mapped[str | None]

    merchant: Mapped[Merchant] = relationship()
    payer: Mapped[User] = relationship()
    refunds: Mapped[list["MerchantRefund"]] = relationship(order_by="MerchantRefund.id")

    @property
    def refundable_cents(self) -> int:
        return self.amount_cents - self.refunded_cents


class MerchantRefund(Entity):
    __tablename__ = "merchant_refunds"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("merchant_payments.id"), index=True)
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"))
    amount_cents: Mapped[int]
    reason: Mapped[str]


class MerchantPayout(Entity):
    __tablename__ = "merchant_payouts"
    __table_args__ = (Index(None, "merchant_id", "created_at", "id"),)

    merchant_id: Mapped[UUID] = mapped_column(ForeignKey("merchants.id"))
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("partner_payments.transfer_id"), unique=True)
    amount_cents: Mapped[int]
    pix_key: Mapped[str]

    merchant: Mapped[Merchant] = relationship()
    partner_payment: Mapped[PartnerPayment] = relationship()


class FavoriteMerchant(Base):
    __tablename__ = "favorite_merchants"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    merchant_id: Mapped[UUID] = mapped_column(ForeignKey("merchants.id"), primary_key=True)
