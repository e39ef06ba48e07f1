"""Socket.IO events that tell a user's open app what to refetch. They carry no data, and they can be lost."""

from enum import StrEnum
from uuid import UUID

from flask_socketio import SocketIO

from ciranda.database import run_after_commit

socketio = SocketIO()


class Topic(StrEnum):
    ME = "me"
    ACCOUNTS = "accounts"
    TRANSACTIONS = "transactions"
    NOTIFICATIONS = "notifications"
    PIX = "pix"
    WITHDRAWALS = "withdrawals"
    MERCHANTS = "merchants"
    CONTACTS = "contacts"
    LIMITS = "limits"
    CARDS = "cards"
    SUPPORT = "support"
    CHAT = "chat"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_refetch(user_id: UUID, *topics: Topic) -> None:
    """Send the event after the current transaction commits."""
    run_after_commit(lambda: socketio.emit("refetch", {"topics": list(topics)}, to=get_user_room(user_id)))
