from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.database import Entity


class SubjectType(StrEnum):
    """What the app opens when the user taps a notification."""

    TRANSACTION = "transaction"
    ACCOUNT = "account"
    MONEY_REQUEST = "money_request"
    CARD = "card"
    SUPPORT_REQUEST = "support_request"
    SUPPORT_SHARE = "support_share"
    CHAT_THREAD = "chat_thread"
    WITHDRAWAL_CODE = "withdrawal_code"
    DEVICES = "devices"
    PROFILE = "profile"
    LIMITS = "limits"


class Notification(Entity):
    """Stored as a kind and its values, and translated when read: `notifications.<kind>.title` and `.body`."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    message_values: Mapped[dict[str, Any]]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
