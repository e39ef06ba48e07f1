"""Replaces or removes a user's verified email address."""

from uuid import UUID

from ciranda.modules.auth.credentials import set_email
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user


def change_email(user_id: UUID, email: str | None) -> User:
    user = lock_user(user_id)
    if user.email != email:
        set_email(user, email)
    return user
