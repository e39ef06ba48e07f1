from uuid import UUID

from sqlalchemy import select

from ciranda.database import db, lock_rows
from ciranda.modules.users.errors import UserBlockedError, UserNotApprovedError
from ciranda.modules.users.models import User, UserStatus


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row, which guards the status and every per-user limit."""
    return db.session.scalars(lock_rows(select(User).where(User.id == user_id))).one()


def find_user_by_phone(phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == phone, User.is_phone_attached))


def require_approved(user: User) -> None:
    if user.status is UserStatus.BLOCKED:
        raise UserBlockedError(user.id, user.status)
    if user.status is not UserStatus.APPROVED:
        raise UserNotApprovedError(user.id, user.status)
