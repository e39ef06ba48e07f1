"""Replaces or removes a user's verified email address."""

from uuid import UUID

from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.auth.credentials import set_email
from ciranda.modules.pix.keys import remove_keys
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user


def change_email(user_id: UUID, email: str | None) -> User:
    user = lock_user(user_id)
    if user.email != email:
        remove_keys(user_id, PixKeyType.EMAIL)
        set_email(user, email)
    return user
