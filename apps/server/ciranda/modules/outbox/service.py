"""Queues SMS and mail. A message is sent after the commit, with retries, so no flow depends on its delivery."""

from datetime import timedelta

from sqlalchemy import func, select

from ciranda.background import enqueue_after_commit
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.outbox.models import MessageChannel, OutboxMessage
from ciranda.modules.outbox.tasks import deliver_new_message
from ciranda.partners.mail import MailMessage


def queue_sms(kind: str, phone: str, text: str) -> None:
    add_message(OutboxMessage(channel=MessageChannel.SMS, kind=kind, recipient=phone, body=text))


def queue_mail(kind: str, mail: MailMessage) -> None:
    message = OutboxMessage(
        channel=MessageChannel.MAIL, kind=kind, recipient=mail.recipient, subject=mail.subject, body=mail.body
    )
    if mail.attachment is not None:
        message.attachment_filename = mail.attachment.filename
        message.attachment_content_type = mail.attachment.content_type
        message.attachment_content = mail.attachment.content
    add_message(message)


def count_recent_messages(kind: str, recipient: str, period: timedelta) -> int:
    statement = select(func.count()).where(
        OutboxMessage.recipient == recipient,
        OutboxMessage.kind == kind,
        OutboxMessage.created_at > get_current_time() - period,
    )
    return db.session.scalars(statement).one()


def add_message(message: OutboxMessage) -> None:
    db.session.add(message)
    db.session.flush()
    enqueue_after_commit(deliver_new_message, message.id)
