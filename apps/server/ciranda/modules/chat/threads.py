"""What the user's and the agent's side of the chat share."""

from uuid import UUID

from sqlalchemy import Select, select

from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.chat.models import ChatMessage, ChatSender, ChatThread, ChatThreadStatus


def get_thread(thread_id: UUID) -> ChatThread:
    thread = db.session.get(ChatThread, thread_id)
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return thread


def lock_thread(thread: ChatThread) -> None:
    """Lock the thread's row and refresh `thread` from it."""
    db.session.scalars(lock_rows(select(ChatThread).where(ChatThread.id == thread.id))).one()


def select_messages(thread_id: UUID) -> Select[ChatMessage]:
    return select(ChatMessage).where(ChatMessage.thread_id == thread_id)


def find_message(thread_id: UUID, client_message_id: UUID) -> ChatMessage | None:
    return db.session.scalar(select_messages(thread_id).where(ChatMessage.client_message_id == client_message_id))


def append_message(thread: ChatThread, message: ChatMessage) -> None:
    """Add `message` to a locked or new thread. A message reopens a resolved thread."""
    current_time = get_current_time()
    thread.status = ChatThreadStatus.OPEN
    thread.last_sequence_number += 1
    thread.last_message_at = current_time
    thread.last_message_sender = message.sender
    thread.last_message_text = message.text
    thread.waiting_since = (thread.waiting_since or current_time) if message.sender is ChatSender.USER else None

    message.thread = thread
    message.sequence_number = thread.last_sequence_number
    db.session.add(message)
    db.session.flush()
    publish_refetch(thread.user_id, Topic.CHAT)
