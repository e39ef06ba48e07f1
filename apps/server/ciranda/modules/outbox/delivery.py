"""Hands queued messages to the SMS gateway and the mail server."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ciranda.context import get_current_time, get_partners
from ciranda.database import db, lock_rows
from ciranda.modules.outbox.models import MessageChannel, MessageStatus, OutboxMessage
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from ciranda.partners.mail import MailAttachment, MailMessage

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
# With a delay that doubles, the last attempt is about 8.5 hours after the first.
MAXIMUM_ATTEMPT_COUNT = 10


def deliver_message(message_id: UUID) -> None:
    """Make one attempt, if one is due. It commits before calling the partner."""
    message = claim_attempt(message_id)
    db.session.commit()
    if message is None:
        return

    try:
        send_message(message)
    except PartnerRejectedError as error:
        logger.warning("message_id=%s failed: %s", message_id, error)
        finalize_message(message, MessageStatus.FAILED)
    except PartnerUnavailableError as error:
        logger.warning("message_id=%s was not sent at attempt_count=%s: %s", message_id, message.attempt_count, error)
        if message.attempt_count >= MAXIMUM_ATTEMPT_COUNT:
            finalize_message(message, MessageStatus.FAILED)
    else:
        finalize_message(message, MessageStatus.SENT)


def claim_attempt(message_id: UUID) -> OutboxMessage | None:
    """Schedule the next attempt first, so that a parallel task finds nothing due."""
    current_time = get_current_time()
    statement = select(OutboxMessage).where(
        OutboxMessage.id == message_id,
        OutboxMessage.status == MessageStatus.PENDING,
        OutboxMessage.next_attempt_at <= current_time,
    )
    message = db.session.scalar(lock_rows(statement))
    if message is not None:
        message.next_attempt_at = current_time + FIRST_RETRY_DELAY * 2**message.attempt_count
        message.attempt_count += 1
    return message


def send_message(message: OutboxMessage) -> None:
    if message.channel is MessageChannel.SMS:
        get_partners().sms.send_sms(message.id, message.recipient, message.body)
        return

    attachment = None
    if message.attachment_content is not None:
        attachment = MailAttachment(
            message.attachment_filename, message.attachment_content_type, message.attachment_content
        )
    get_partners().mail.send_mail(message.id, MailMessage(message.recipient, message.subject, message.body, attachment))


def finalize_message(message: OutboxMessage, status: MessageStatus) -> None:
    message.status = status
    message.subject = message.body = ""
    message.attachment_content = None
