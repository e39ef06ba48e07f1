import secrets
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Entity


class OperatorRole(StrEnum):
    AGENT = "agent"
    ADMINISTRATOR = "administrator"


class Operator(Entity):
    __tablename__ = "operators"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[OperatorRole]
    password_hash: Mapped[str]
    # The TOTP secret is derived from this salt and the server's hash key, so a database dump does not reveal it.
    totp_salt: Mapped[str] = mapped_column(default=secrets.token_hex)
    # A code is accepted only for a later time step, which makes it single use.
    last_totp_step: Mapped[int] = mapped_column(default=0)
    # Every session cookie holds this value. Replacing it ends the operator's sessions.
    session_token: Mapped[str] = mapped_column(default=secrets.token_hex, unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)

    @property
    def first_name(self) -> str:
        return self.name.partition(" ")[0]

    def has_role(self, role: OperatorRole) -> bool:
        """An administrator may do everything that an agent may."""
        return self.role in (role, OperatorRole.ADMINISTRATOR)

    # Flask-Login's user interface, with `is_active` above.
    is_authenticated = True

    def get_id(self) -> str:
        return self.session_token


class SignInAttempt(Entity):
    """A console sign-in that has not succeeded."""

    __tablename__ = "operator_sign_in_attempts"

    email_digest: Mapped[str] = mapped_column(index=True)
    ip_address: Mapped[str] = mapped_column(index=True)


class AuditAction(StrEnum):
    OPERATOR_CREATED = "operator_created"
    OPERATOR_CREDENTIALS_RESET = "operator_credentials_reset"
    OPERATOR_DEACTIVATED = "operator_deactivated"
    OPERATOR_SIGNED_IN = "operator_signed_in"
    DOCUMENT_VIEWED = "document_viewed"
    REGISTRATION_APPROVED = "registration_approved"
    REGISTRATION_REJECTED = "registration_rejected"
    RECOVERY_APPROVED = "recovery_approved"
    RECOVERY_REJECTED = "recovery_rejected"
    PHONE_DETACHED = "phone_detached"
    USER_VIEWED = "user_viewed"
    USER_BLOCKED = "user_blocked"
    USER_UNBLOCKED = "user_unblocked"
    CHAT_THREAD_RESOLVED = "chat_thread_resolved"
    CASH_DISPUTE_OPENED = "cash_dispute_opened"
    TRANSFER_QUERIED = "transfer_queried"
    TRANSFER_RESOLVED = "transfer_resolved"
    MERCHANT_CREATED = "merchant_created"
    MERCHANT_UPDATED = "merchant_updated"
    MERCHANT_ACCREDITED = "merchant_accredited"
    MERCHANT_SUSPENDED = "merchant_suspended"
    MERCHANT_PAYMENT_REFUNDED = "merchant_payment_refunded"
    SAVINGS_YIELD_CHANGED = "savings_yield_changed"


class AuditEntry(Entity):
    """Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "action", "created_at", "id"),
        Index(None, "operator_id", "created_at", "id"),
    )

    # Null for an action taken from the command line.
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    action: Mapped[AuditAction]
    subject_id: Mapped[UUID | None] = mapped_column(index=True)
    summary: Mapped[str]

    operator: Mapped[Operator | None] = relationship(lazy="joined")
