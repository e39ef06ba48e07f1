from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ciranda.database import Entity
from ciranda.ledger.models import Transaction
from ciranda.modules.users.models import User

MAXIMUM_MESSAGE_LENGTH = 2_000


class ChatSubject(StrEnum):
    TRANSACTION = "transaction"
    CASH_NOT_DISPENSED = "cash_not_dispensed"
    REGISTRATION = "registration"
    BLOCKED_ACCOUNT = "blocked_account"
    PIX = "pix"
    WITHDRAWAL = "withdrawal"
    CARD = "card"
    PEER_SUPPORT = "peer_support"
    SECURITY = "security"
    OTHER = "other"


class ChatThreadStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ChatSender(StrEnum):
    USER = "user"
    AGENT = "agent"


class ChatThread(Entity):
    """The app chooses the id, so that a thread started offline has one before the server knows it."""

    __tablename__ = "chat_threads"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "id"),
        Index(None, "status", "last_message_at", "id"),
        Index(None, "waiting_since", "id", postgresql_where=text("waiting_since IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[ChatSubject]
    status: Mapped[ChatThreadStatus] = mapped_column(default=ChatThreadStatus.OPEN)
    transaction_id: Mapped[UUID | None] = mapped_column(ForeignKey("transactions.id"))
    # The time of the user's oldest message that no agent has answered or resolved.
    waiting_since: Mapped[datetime | None]
    # The agents' messages that the user has not read.
    unread_count: Mapped[int] = mapped_column(default=0)
    # Copied from the newest message, so that a list of threads reads one table.
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime]
    last_message_sender: Mapped[ChatSender]
    last_message_text: Mapped[str]

    user: Mapped[User] = relationship()
    transaction: Mapped[Transaction | None] = relationship()


class ChatMessage(Entity):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "client_message_id"),
        UniqueConstraint("thread_id", "sequence_number"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("chat_threads.id"))
    # Counts from 1 in each thread. Assigned under the thread's lock, it orders messages regardless of clock skew.
    sequence_number: Mapped[int]
    # Chosen by the sender. A message that is sent again is stored once.
    client_message_id: Mapped[UUID]
    sender: Mapped[ChatSender]
    # The agent's first name, which is all that the user learns about the operator.
    agent_name: Mapped[str | None]
    text: Mapped[str]

    thread: Mapped[ChatThread] = relationship()
