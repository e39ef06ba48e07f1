from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.database import Base, Entity, build_search_index
from ciranda.translations import Language


class UserStatus(StrEnum):
    PENDING_REVIEW = "pending_review"
    APPROVED = "approved"
    REJECTED = "rejected"
    BLOCKED = "blocked"
    CLOSED = "closed"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "phone", unique=True, postgresql_where=text("is_phone_attached")),
        # An application holds no claim on its CPF, so a false one cannot block the real owner.
        Index(None, "cpf", unique=True, postgresql_where=text("status IN ('approved', 'blocked')")),
        Index(None, "created_at", "id"),
        build_search_index("folded_name", "cpf", "phone"),
    )

    name: Mapped[str]
    folded_name: Mapped[str] = mapped_column(Computed("fold_text(name)", persisted=True), deferred=True)
    cpf: Mapped[str]
    birth_date: Mapped[date]
    phone: Mapped[str]
    # False while the number belongs to another account, and after this account lost it or was closed.
    is_phone_attached: Mapped[bool] = mapped_column(default=True)
    address: Mapped[dict[str, Any]]
    # Set only after verification.
    email: Mapped[str | None]
    # The language of SMS and mail.
    language: Mapped[Language] = mapped_column(default=Language.PORTUGUESE)
    status: Mapped[UserStatus]
    reject_reason: Mapped[str | None]
    block_reason: Mapped[str | None]

    @property
    def first_name(self) -> str:
        return self.name.split()[0]


class PinCredential(Base):
    """Separate from `users`, so that the lock held while bcrypt runs delays nothing but another PIN check."""

    __tablename__ = "pin_credentials"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    pin_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
