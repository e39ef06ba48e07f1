from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.outbox.delivery import FIRST_RETRY_DELAY, deliver_message
from ciranda.modules.outbox.models import MessageStatus, OutboxMessage

RETENTION = timedelta(days=30)


@shared_task
def deliver_new_message(message_id: UUID) -> None:
    deliver_message(message_id)


@periodic_task(FIRST_RETRY_DELAY)
def deliver_due_messages() -> None:
    due_message_ids = select(OutboxMessage.id).where(
        OutboxMessage.status == MessageStatus.PENDING, OutboxMessage.next_attempt_at <= get_current_time()
    )
    process_each(due_message_ids, deliver_message)


@periodic_task(timedelta(hours=1))
def delete_old_messages() -> None:
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.created_at < get_current_time() - RETENTION))
