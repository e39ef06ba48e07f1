from datetime import timedelta

from sqlalchemy import delete

from ciranda.background import periodic_task
from ciranda.console.models import SignInAttempt
from ciranda.console.sign_in import ATTEMPT_WINDOW
from ciranda.context import get_current_time
from ciranda.database import db


@periodic_task(timedelta(hours=1))
def delete_expired_sign_in_attempts() -> None:
    db.session.execute(delete(SignInAttempt).where(SignInAttempt.created_at < get_current_time() - ATTEMPT_WINDOW))
