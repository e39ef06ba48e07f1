from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.context import get_current_time
from ciranda.database import Entity
from ciranda.modules.users.models import User


class RecipientKind(StrEnum):
    # Paid by POST /p2p. The other two are paid by POST /pix/transfers.
    USER = "user"
    PIX_KEY = "pix_key"
    BANK_ACCOUNT = "bank_account"


class Recipient(Entity):
    """The result of one lookup. A payment is bound to it, so the money goes to the person whom the review showed.

    A paid row is kept as the history behind recent and first-time recipients.
    """

    __tablename__ = "recipients"
    __table_args__ = (
        Index(None, "owner_id", "created_at"),
        Index(None, "owner_id", "tax_id_digest"),
        Index(None, "created_at", postgresql_where=text("transaction_id IS NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[RecipientKind]
    name: Mapped[str]
    # A masked CPF or a formatted CNPJ.
    tax_id: Mapped[str]
    # Identifies the same person behind different keys and accounts.
    tax_id_digest: Mapped[str]
    institution: Mapped[str]

    # Set for one of our users, whether found as a user or by a Pix key.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    key: Mapped[str | None]
    bank_account: Mapped[dict[str, Any] | None]

    # From a BR Code.
    txid: Mapped[str | None]
    amount_cents: Mapped[int | None]
    description: Mapped[str | None]

    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))


class MoneyRequestStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class MoneyRequest(Entity):
    __tablename__ = "money_requests"
    __table_args__ = (Index(None, "requester_id", "created_at", "id"), Index(None, "payer_id", "created_at", "id"))

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # As the requester's contact list names the payer.
    payer_name: Mapped[str]
    amount_cents: Mapped[int]
    note: Mapped[str | None]
    expires_at: Mapped[datetime]
    # Paid, declined or cancelled. Expiry is never stored.
    resolution: Mapped[MoneyRequestStatus | None]
    payer_transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    requester_transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))

    requester: Mapped[User] = relationship(foreign_keys=[requester_id])

    @property
    def status(self) -> MoneyRequestStatus:
        if self.resolution is not None:
            return self.resolution
        return MoneyRequestStatus.EXPIRED if self.expires_at <= get_current_time() else MoneyRequestStatus.OPEN
