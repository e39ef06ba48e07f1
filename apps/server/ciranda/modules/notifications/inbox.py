"""Reading a user's notifications."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.models import Notification
from ciranda.pagination import Page, PageRequest, fetch_page


def match_unread(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


def list_notifications(user_id: UUID, page_request: PageRequest) -> Page[Notification]:
    statement = select(Notification).where(Notification.user_id == user_id)
    return fetch_page(statement, (Notification.created_at, Notification.id), page_request)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.execute(select(func.count()).where(match_unread(user_id))).scalar_one()


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no notification_id={notification_id}")
    notification.read_at = notification.read_at or get_current_time()
    publish_refetch(user_id, Topic.NOTIFICATIONS)


def mark_subject_notifications_read(user_id: UUID, subject_id: UUID) -> None:
    statement = update(Notification).where(match_unread(user_id), Notification.subject_id == subject_id)
    db.session.execute(statement.values(read_at=get_current_time()))
    publish_refetch(user_id, Topic.NOTIFICATIONS)


def mark_all_notifications_read(user_id: UUID) -> None:
    db.session.execute(update(Notification).where(match_unread(user_id)).values(read_at=get_current_time()))
    publish_refetch(user_id, Topic.NOTIFICATIONS)
