"""The transaction PIN and its lock, which is shared by all routes and devices."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.hashing import check_secret
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.users.errors import PinLockedError, WrongPinError
from ciranda.modules.users.models import PinCredential, User
from ciranda.modules.users.service import LOCK_USER

MAXIMUM_PIN_ATTEMPTS = 5
PIN_LOCK_DURATION = timedelta(minutes=30)

LOCK_CREDENTIAL = lock_rows(select(PinCredential).where(PinCredential.user_id == bindparam("user_id")))
LOCK_USER_AND_READ_PIN_LOCK = LOCK_USER.add_columns(
    select(PinCredential.locked_until).where(PinCredential.user_id == User.id).scalar_subquery()
)


def set_pin_hash(user_id: UUID, pin_hash: str) -> None:
    """Store a result of `hash_secret` and clear any lock."""
    db.session.merge(PinCredential(user_id=user_id, pin_hash=pin_hash, failure_count=0, locked_until=None))


def find_pin_lock_end(user_id: UUID) -> datetime | None:
    locked_until = db.session.scalar(select(PinCredential.locked_until).where(PinCredential.user_id == user_id))
    return locked_until if locked_until is not None and locked_until > get_current_time() else None


def require_pin_unlocked(user_id: UUID) -> None:
    locked_until = find_pin_lock_end(user_id)
    if locked_until is not None:
        raise PinLockedError(locked_until)


def lock_user_unless_pin_locked(user_id: UUID) -> User:
    """Do the work of `lock_user` and `require_pin_unlocked` in one statement."""
    row = db.session.execute(LOCK_USER_AND_READ_PIN_LOCK, {"user_id": user_id}).one()
    user: User = row[0]
    locked_until: datetime | None = row[1]
    if locked_until is not None and locked_until > get_current_time():
        raise PinLockedError(locked_until)
    return user


def verify_pin(user_id: UUID, pin: str) -> None:
    """Raise unless `pin` is right. It commits the attempt, so call it before any other write or lock.

    The row lock makes parallel guesses take turns, so that no more than `MAXIMUM_PIN_ATTEMPTS` are evaluated.
    """
    credential = db.session.scalars(LOCK_CREDENTIAL, {"user_id": user_id}).one()
    current_time = get_current_time()
    if credential.locked_until is not None and credential.locked_until > current_time:
        raise PinLockedError(credential.locked_until)

    if check_secret(pin, credential.pin_hash):
        # Assigning an unchanged value would still make the commit flush.
        if credential.failure_count > 0:
            credential.failure_count = 0
        db.session.commit()
        return

    credential.failure_count += 1
    if credential.failure_count < MAXIMUM_PIN_ATTEMPTS:
        db.session.commit()
        raise WrongPinError(MAXIMUM_PIN_ATTEMPTS - credential.failure_count)

    credential.failure_count = 0
    credential.locked_until = current_time + PIN_LOCK_DURATION
    publish_refetch(user_id, Topic.ME)
    db.session.commit()
    raise PinLockedError(credential.locked_until)
