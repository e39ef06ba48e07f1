"""Replaces or removes a user's verified email address."""

from uuid import UUID

from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.auth.credentials import set_email
from ciranda.modules.pix.errors import EmailIsPixKeyError
from ciranda.modules.pix.keys import list_keys
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user


def require_no_email_key(user_id: UUID) -> None:
    """A key must not outlive its address, and deleting a key needs the PIN, which changing the email does not."""
    if any(key.type is PixKeyType.EMAIL for key in list_keys(user_id)):
        raise EmailIsPixKeyError(f"the email of user_id={user_id} is a Pix key")


def change_email(user_id: UUID, email: str | None) -> User:
    user = lock_user(user_id)
    if user.email != email:
        require_no_email_key(user_id)
        set_email(user, email)
    return user
