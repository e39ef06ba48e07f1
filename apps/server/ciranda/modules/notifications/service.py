from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python

from ciranda.database import db
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.models import Notification, SubjectType
from ciranda.translations import Language, translate_message


def notify_user(
    user_id: UUID, kind: str, subject_type: SubjectType, subject_id: UUID | None = None, **message_values: Any
) -> Notification:
    notification = Notification(
        user_id=user_id,
        kind=kind,
        message_values=to_jsonable_python(message_values),
        subject_type=subject_type,
        subject_id=subject_id,
    )
    # A missing message or value must fail here, and not whenever the user opens the list.
    translate_notification(notification, Language.PORTUGUESE)
    db.session.add(notification)
    publish_refetch(user_id, Topic.NOTIFICATIONS)
    return notification


def translate_notification(notification: Notification, language: Language) -> tuple[str, str]:
    """Return the title and the body."""
    key = f"notifications.{notification.kind}"
    return (
        translate_message(f"{key}.title", language, notification.message_values),
        translate_message(f"{key}.body", language, notification.message_values),
    )
