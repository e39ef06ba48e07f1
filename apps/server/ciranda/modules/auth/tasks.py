from datetime import timedelta

from sqlalchemy import delete

from ciranda.background import periodic_task
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.auth.models import OneTimeCode, PhoneVerification

RETENTION = timedelta(days=1)


@periodic_task(timedelta(hours=1))
def delete_old_codes() -> None:
    """These rows hold the phone numbers and IP addresses of people who may never have registered."""
    cutoff_time = get_current_time() - RETENTION
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.created_at < cutoff_time))
    db.session.execute(delete(PhoneVerification).where(PhoneVerification.created_at < cutoff_time))
