from datetime import timedelta

from sqlalchemy import delete

from ciranda.background import periodic_task
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.bills.models import BillQuote


@periodic_task(timedelta(hours=1))
def delete_expired_quotes() -> None:
    db.session.execute(delete(BillQuote).where(BillQuote.expires_at <= get_current_time()))
