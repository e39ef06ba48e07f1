from datetime import datetime
from uuid import UUID

from ciranda.api.schemas import PageResponse, ResponseModel
from ciranda.modules.notifications.models import Notification, SubjectType
from ciranda.modules.notifications.service import translate_notification
from ciranda.translations import Language


class NotificationResponse(ResponseModel):
    id: UUID
    title: str
    body: str
    subject_type: SubjectType
    subject_id: UUID | None
    is_read: bool
    created_at: datetime


class NotificationPage(PageResponse[NotificationResponse]):
    pass


class NotificationSummaryResponse(ResponseModel):
    unread_count: int
    latest: NotificationResponse | None


def build_notification_response(notification: Notification, language: Language) -> NotificationResponse:
    title, body = translate_notification(notification, language)
    return NotificationResponse(
        id=notification.id,
        title=title,
        body=body,
        subject_type=notification.subject_type,
        subject_id=notification.subject_id,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )
