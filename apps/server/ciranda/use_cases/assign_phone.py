"""Gives a phone number to a user, on an operator's decision."""

from ciranda.database import acquire_named_lock, db
from ciranda.formats.pix_key import PixKeyType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.alerts import send_notification_by_mail
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.pix.keys import remove_keys
from ciranda.modules.registration.errors import PhoneInUseError
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone, lock_user


def assign_phone(user: User, phone: str, *, detach_phone: bool) -> None:
    """`user` is locked. `detach_phone` allows taking a recycled number from the account that holds it."""
    acquire_named_lock(f"phone:{phone}")
    holder = find_user_by_phone(phone)
    if holder is user:
        return
    if holder is not None:
        if not detach_phone:
            raise PhoneInUseError(holder.id)
        release_phone(lock_user(holder.id))
        send_notification_by_mail(notify_user(holder.id, "phone_detached", SubjectType.PROFILE))

    release_phone(user)
    user.phone = phone
    user.is_phone_attached = True


def release_phone(user: User) -> None:
    user.is_phone_attached = False
    # The unique index on attached numbers is checked row by row, so the release is written first.
    db.session.flush()
    remove_keys(user.id, PixKeyType.PHONE)
    publish_refetch(user.id, Topic.ME)
