from datetime import timedelta

from sqlalchemy import delete

from ciranda.background import periodic_task
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.notifications.models import Notification

RETENTION = timedelta(days=365)


@periodic_task(timedelta(hours=1))
def delete_old_notifications() -> None:
    """The statement is the lasting record of what a notification reports."""
    db.session.execute(delete(Notification).where(Notification.created_at < get_current_time() - RETENTION))
