"""The user's side of the support chat. A user of any status may write."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.chat.errors import InvalidAttachmentError, MessageRateLimitError, TooManyOpenThreadsError
from ciranda.modules.chat.models import ChatMessage, ChatSender, ChatSubject, ChatThread, ChatThreadStatus
from ciranda.modules.chat.threads import append_message, find_message, get_thread, lock_thread, select_messages
from ciranda.modules.notifications.inbox import mark_subject_notifications_read
from ciranda.modules.transactions.service import get_owned_transaction
from ciranda.modules.users.service import lock_user
from ciranda.pagination import Page, PageRequest, fetch_page

MAXIMUM_OPEN_THREADS = 10
MAXIMUM_MESSAGES_PER_MINUTE = 30


@dataclass(frozen=True)
class UserMessage:
    thread_id: UUID
    client_message_id: UUID
    text: str
    # These two are read only when `thread_id` is new.
    subject: ChatSubject = ChatSubject.OTHER
    transaction_id: UUID | None = None


def send_message(user_id: UUID, user_message: UserMessage) -> ChatMessage:
    lock_user(user_id)
    thread = db.session.get(ChatThread, user_message.thread_id)
    if thread is None:
        thread = build_thread(user_id, user_message)
    else:
        require_owner(thread, user_id)
        lock_thread(thread)

    stored_message = find_message(thread.id, user_message.client_message_id)
    if stored_message is not None:
        return stored_message

    check_message_rate(user_id)
    message = ChatMessage(
        client_message_id=user_message.client_message_id, sender=ChatSender.USER, text=user_message.text
    )
    append_message(thread, message)
    return message


def build_thread(user_id: UUID, first_message: UserMessage) -> ChatThread:
    check_attachment(user_id, first_message.subject, first_message.transaction_id)
    open_thread_count = db.session.scalars(
        select(func.count()).where(ChatThread.user_id == user_id, ChatThread.status == ChatThreadStatus.OPEN)
    ).one()
    if open_thread_count >= MAXIMUM_OPEN_THREADS:
        raise TooManyOpenThreadsError(f"user_id={user_id} has {open_thread_count} open threads")

    return ChatThread(
        id=first_message.thread_id,
        user_id=user_id,
        subject=first_message.subject,
        transaction_id=first_message.transaction_id,
        last_sequence_number=0,
    )


def check_attachment(user_id: UUID, subject: ChatSubject, transaction_id: UUID | None) -> None:
    transaction = None if transaction_id is None else get_owned_transaction(user_id, transaction_id)
    is_withdrawal = transaction is not None and transaction.type is TransactionType.WITHDRAWAL
    if subject is ChatSubject.CASH_NOT_DISPENSED and not is_withdrawal:
        raise InvalidAttachmentError(f"subject={subject} requires a withdrawal, got transaction_id={transaction_id}")


def check_message_rate(user_id: UUID) -> None:
    window_start = get_current_time() - timedelta(minutes=1)
    message_count = db.session.scalars(
        select(func.count())
        .select_from(ChatMessage)
        .join(ChatThread)
        .where(ChatThread.user_id == user_id, ChatThread.last_message_at > window_start)
        .where(ChatMessage.sender == ChatSender.USER, ChatMessage.created_at > window_start)
    ).one()
    if message_count >= MAXIMUM_MESSAGES_PER_MINUTE:
        raise MessageRateLimitError(f"user_id={user_id} sent {message_count} messages in the last minute")


def require_owner(thread: ChatThread, user_id: UUID) -> None:
    if thread.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no thread_id={thread.id}")


def get_owned_thread(user_id: UUID, thread_id: UUID) -> ChatThread:
    thread = get_thread(thread_id)
    require_owner(thread, user_id)
    return thread


def list_threads(user_id: UUID, page_request: PageRequest) -> Page[ChatThread]:
    statement = select(ChatThread).where(ChatThread.user_id == user_id)
    return fetch_page(statement, [ChatThread.last_message_at, ChatThread.id], page_request)


def list_messages(user_id: UUID, thread_id: UUID, page_request: PageRequest) -> Page[ChatMessage]:
    thread = get_owned_thread(user_id, thread_id)
    return fetch_page(select_messages(thread.id), [ChatMessage.sequence_number], page_request)


def count_unread_messages(user_id: UUID) -> int:
    unread_count = db.session.scalar(select(func.sum(ChatThread.unread_count)).where(ChatThread.user_id == user_id))
    return int(unread_count or 0)


def mark_thread_read(user_id: UUID, thread_id: UUID, sequence_number: int) -> None:
    """Mark the messages up to `sequence_number` as read. A reply that arrived after it stays unread."""
    thread = get_owned_thread(user_id, thread_id)
    lock_thread(thread)
    later_reply_count = db.session.scalars(
        select(func.count())
        .where(ChatMessage.thread_id == thread.id, ChatMessage.sequence_number > sequence_number)
        .where(ChatMessage.sender == ChatSender.AGENT)
    ).one()
    if later_reply_count < thread.unread_count:
        thread.unread_count = later_reply_count
        mark_subject_notifications_read(user_id, thread.id)
        publish_refetch(user_id, Topic.CHAT)
