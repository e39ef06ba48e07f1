from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.language import get_request_language
from ciranda.api.schemas import PageQuery
from ciranda.modules.notifications import inbox
from ciranda.modules.notifications.schemas import (
    NotificationPage,
    NotificationSummaryResponse,
    build_notification_response,
)
from ciranda.pagination import PageRequest

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@endpoint()
def list_notifications(query: PageQuery) -> NotificationPage:
    """List the user's notifications, newest first, in the language of the request."""
    page = inbox.list_notifications(get_current_user().id, query.page_request)
    language = get_request_language()
    items = [build_notification_response(notification, language) for notification in page.items]
    return NotificationPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/notifications/summary")
@endpoint()
def summarize_notifications() -> NotificationSummaryResponse:
    """Return the unread count and the newest notification."""
    user_id = get_current_user().id
    latest = next(iter(inbox.list_notifications(user_id, PageRequest(limit=1)).items), None)
    return NotificationSummaryResponse(
        unread_count=inbox.count_unread_notifications(user_id),
        latest=build_notification_response(latest, get_request_language()) if latest else None,
    )


@blueprint.post("/notifications/<uuid:notification_id>/read")
@endpoint()
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one notification as read."""
    inbox.mark_notification_read(get_current_user().id, notification_id)


@blueprint.post("/notifications/read")
@endpoint()
def mark_all_notifications_read() -> None:
    """Mark every notification as read."""
    inbox.mark_all_notifications_read(get_current_user().id)
