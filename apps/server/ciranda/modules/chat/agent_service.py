"""The agent's side of the support chat, called by the console."""

from uuid import UUID

from sqlalchemy import Select, select

from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.chat.errors import ThreadAlreadyResolvedError, ThreadHasNewMessagesError
from ciranda.modules.chat.models import ChatMessage, ChatSender, ChatThread, ChatThreadStatus
from ciranda.modules.chat.threads import append_message, find_message, lock_thread
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user


def select_waiting_threads() -> Select[ChatThread]:
    return select(ChatThread).where(ChatThread.waiting_since.is_not(None))


def send_reply(thread: ChatThread, client_message_id: UUID, agent_name: str, text: str) -> None:
    lock_thread(thread)
    if find_message(thread.id, client_message_id) is not None:
        return

    # One notification covers every reply until the user reads the thread.
    if thread.unread_count == 0:
        notify_user(thread.user_id, "chat_reply", SubjectType.CHAT_THREAD, thread.id, agent_name=agent_name)
    thread.unread_count += 1
    append_message(
        thread,
        ChatMessage(client_message_id=client_message_id, sender=ChatSender.AGENT, agent_name=agent_name, text=text),
    )


def resolve_thread(thread: ChatThread, seen_sequence_number: int) -> None:
    """Resolve the thread, unless a message arrived after the last one that the agent saw."""
    lock_thread(thread)
    if thread.status is ChatThreadStatus.RESOLVED:
        raise ThreadAlreadyResolvedError(f"thread_id={thread.id} is already resolved")
    if thread.last_sequence_number > seen_sequence_number:
        raise ThreadHasNewMessagesError(
            f"last_sequence_number={thread.last_sequence_number} exceeds seen_sequence_number={seen_sequence_number}"
        )

    thread.status = ChatThreadStatus.RESOLVED
    thread.waiting_since = None
    publish_refetch(thread.user_id, Topic.CHAT)
