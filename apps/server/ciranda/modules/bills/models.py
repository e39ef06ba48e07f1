from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.clock import convert_to_business_date
from ciranda.database import Entity
from ciranda.formats.boleto import format_boleto_line
from ciranda.modules.payments.models import PaymentStatus

IS_PAID_OR_PROCESSING = text("status <> 'failed'")


class BillQuote(Entity):
    """What the bill service answered, and the user saw. A payment is bound to it."""

    __tablename__ = "bill_quotes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    bill_id: Mapped[str]
    barcode: Mapped[str]
    payee_name: Mapped[str]
    # As shown on a receipt: a masked CPF or a formatted CNPJ.
    payee_tax_id: Mapped[str | None]
    due_date: Mapped[date | None]
    # None when the payer chooses the amount.
    amount_cents: Mapped[int | None]
    fine_cents: Mapped[int]
    interest_cents: Mapped[int]
    discount_cents: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def line(self) -> str:
        return format_boleto_line(self.barcode)

    @property
    def is_overdue(self) -> bool:
        return self.due_date is not None and self.due_date < convert_to_business_date(self.created_at)

    @property
    def total_cents(self) -> int | None:
        if self.amount_cents is None:
            return None
        return self.amount_cents + self.fine_cents + self.interest_cents - self.discount_cents


class BillPayment(Entity):
    __tablename__ = "bill_payments"
    __table_args__ = (Index(None, "bill_id", unique=True, postgresql_where=IS_PAID_OR_PROCESSING),)

    bill_id: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_transfers.id"), unique=True)
    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"))
    status: Mapped[PaymentStatus]
