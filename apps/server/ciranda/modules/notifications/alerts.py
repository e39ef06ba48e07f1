"""Reaches a user outside the app, in the user's stored language."""

from datetime import timedelta
from typing import Any

from ciranda.modules.notifications.models import Notification
from ciranda.modules.notifications.service import translate_notification
from ciranda.modules.outbox.service import count_recent_messages, queue_mail, queue_sms
from ciranda.modules.users.models import User
from ciranda.modules.users.service import get_user
from ciranda.partners.mail import MailAttachment, MailMessage
from ciranda.translations import translate_message

SMS_LIMIT_PERIOD = timedelta(hours=24)
# Counted for each kind, so that a run of refused purchases cannot suppress a sign-in alert.
MAXIMUM_SMS_PER_KIND = 3


def send_notification_by_sms(notification: Notification) -> None:
    """Repeat an urgent notification by SMS, unless its kind has reached the limit."""
    user = get_user(notification.user_id)
    if not user.is_phone_attached:
        return
    if count_recent_messages(notification.kind, user.phone, SMS_LIMIT_PERIOD) >= MAXIMUM_SMS_PER_KIND:
        return
    title, body = translate_notification(notification, user.language)
    text = translate_message("sms.notification", user.language, {"title": title, "body": body})
    queue_sms(notification.kind, user.phone, text)


def send_notification_by_mail(notification: Notification) -> None:
    """Repeat a notification by mail, if the user has a verified address."""
    user = get_user(notification.user_id)
    if user.email is not None:
        title, body = translate_notification(notification, user.language)
        queue_mail(notification.kind, build_mail(user, user.email, title, body))


def send_mail(
    user: User, recipient: str, kind: str, *, attachment: MailAttachment | None = None, **message_values: Any
) -> None:
    """Queue the translations `mail.<kind>.subject` and `.body`."""
    subject = translate_message(f"mail.{kind}.subject", user.language, message_values)
    body = translate_message(f"mail.{kind}.body", user.language, message_values)
    queue_mail(kind, build_mail(user, recipient, subject, body, attachment))


def build_mail(
    user: User, recipient: str, subject: str, body: str, attachment: MailAttachment | None = None
) -> MailMessage:
    full_body = translate_message("mail.layout", user.language, {"first_name": user.first_name, "body": body})
    return MailMessage(recipient, subject, full_body, attachment)
