from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from ciranda.database import db, lock_rows
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.users.errors import UserBlockedError, UserNotApprovedError
from ciranda.modules.users.models import User, UserStatus
from ciranda.translations import Language

LOCK_USER = lock_rows(select(User).where(User.id == bindparam("user_id")))
SELECT_USER_BY_PHONE = select(User).where(User.phone == bindparam("phone"), User.is_phone_attached)


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row, which guards the status and every per-user limit."""
    return db.session.scalars(LOCK_USER, {"user_id": user_id}).one()


def find_user_by_phone(phone: str) -> User | None:
    return db.session.scalar(SELECT_USER_BY_PHONE, {"phone": phone})


def find_user_by_cpf(cpf: str) -> User | None:
    """Return the one user whose claim on `cpf` an operator has approved."""
    return db.session.scalar(
        select(User).where(User.cpf == cpf, User.status.in_([UserStatus.APPROVED, UserStatus.BLOCKED]))
    )


def update_profile(user: User, *, address: dict[str, Any] | None, language: Language | None) -> None:
    """None leaves a value as it is."""
    user.address = address or user.address
    user.language = language or user.language
    publish_refetch(user.id, Topic.ME)


def require_approved(user: User) -> None:
    if user.status is UserStatus.BLOCKED:
        raise UserBlockedError(user.id, user.status)
    if user.status is not UserStatus.APPROVED:
        raise UserNotApprovedError(user.id, user.status)
