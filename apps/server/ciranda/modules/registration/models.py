from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Entity
from ciranda.modules.users.models import User
from ciranda.translations import Language


class ReviewStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    # The user closed the account before a decision.
    WITHDRAWN = "withdrawn"


class IdentityImage(Entity):
    """A JPEG of a document or a selfie. Only the operator console serves it."""

    __tablename__ = "identity_images"

    content: Mapped[bytes]


class IdentityReview(Entity):
    """What a person submitted, from a verified phone, for an operator to decide."""

    __abstract__ = True

    cpf: Mapped[str]
    phone: Mapped[str]
    document_photo_id: Mapped[UUID] = mapped_column(ForeignKey("identity_images.id"))
    selfie_id: Mapped[UUID] = mapped_column(ForeignKey("identity_images.id"))
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    reject_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]


class Registration(IdentityReview):
    """One application. A resubmission is a new row, so a decision always refers to what the operator saw."""

    __tablename__ = "registrations"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    birth_date: Mapped[date]
    address: Mapped[dict[str, Any]]

    user: Mapped[User] = relationship()


class RecoveryRequest(IdentityReview):
    """A request to give an account this phone and a new PIN."""

    __tablename__ = "recovery_requests"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    # None when the CPF has no account. The request is queued all the same, so that its timing reveals nothing.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    pin_hash: Mapped[str]
    language: Mapped[Language]

    user: Mapped[User | None] = relationship()
