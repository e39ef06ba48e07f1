from datetime import timedelta

from sqlalchemy import delete

from ciranda.background import periodic_task
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.transfers.models import Recipient

UNPAID_LOOKUP_RETENTION = timedelta(days=1)


@periodic_task(timedelta(hours=1))
def delete_unpaid_lookups() -> None:
    cutoff_time = get_current_time() - UNPAID_LOOKUP_RETENTION
    db.session.execute(delete(Recipient).where(Recipient.transaction_id.is_(None), Recipient.created_at < cutoff_time))
