"""Socket.IO events that tell a user's open app what to refetch. They carry no data, and they can be lost."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from flask_socketio import SocketIO

from ciranda.database import get_after_commit_callbacks, run_after_commit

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


@dataclass(frozen=True)
class RefetchEvent:
    user_id: UUID
    topics: set[Topic]

    def __call__(self) -> None:
        socketio.emit("refetch", {"topics": sorted(self.topics)}, to=get_user_room(self.user_id))


def publish_refetch(user_id: UUID, *topics: Topic) -> None:
    """Send the topics after the current transaction commits, in one event for each user."""
    for callback in get_after_commit_callbacks():
        if isinstance(callback, RefetchEvent) and callback.user_id == user_id:
            callback.topics.update(topics)
            return
    run_after_commit(RefetchEvent(user_id, set(topics)))
