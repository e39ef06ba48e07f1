from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.context import get_current_time
from ciranda.database import Entity


class MessageChannel(StrEnum):
    SMS = "sms"
    MAIL = "mail"


class MessageStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class OutboxMessage(Entity):
    """An SMS or mail that commits with the event it reports. Its content is erased once it is sent or has failed."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
        Index(None, "recipient", "kind", "created_at"),
        Index(None, "created_at"),
    )

    channel: Mapped[MessageChannel]
    kind: Mapped[str]
    recipient: Mapped[str]
    subject: Mapped[str] = mapped_column(default="")
    body: Mapped[str]
    attachment_filename: Mapped[str] = mapped_column(default="")
    attachment_content_type: Mapped[str] = mapped_column(default="")
    attachment_content: Mapped[bytes | None]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
