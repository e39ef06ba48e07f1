from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.context import get_current_time
from ciranda.database import Entity
from ciranda.modules.users.models import User


class DeviceSession(Entity):
    """A signed-in device. Its id is the subject of its access and refresh tokens."""

    __tablename__ = "device_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class OneTimeCode(Entity):
    __tablename__ = "one_time_codes"
    __table_args__ = (
        Index(None, "subject", "created_at"),
        Index(None, "ip_address", "created_at"),
        Index(None, "created_at"),
    )

    # What the resend interval and the hourly limit apply to: a phone number, or the user who adds an email address.
    subject: Mapped[str]
    destination: Mapped[str]
    ip_address: Mapped[str]
    code_digest: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)


class VerificationUse(StrEnum):
    SIGN_IN = "sign_in"
    REGISTRATION = "registration"
    RECOVERY = "recovery"


class PhoneVerification(Entity):
    __tablename__ = "phone_verifications"
    __table_args__ = (Index(None, "created_at"),)

    phone: Mapped[str]
    token_digest: Mapped[str] = mapped_column(unique=True)
    used_for: Mapped[VerificationUse | None]
    registered_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
