"""The second step of signing in. Numbers are recycled and SIMs are swapped, so an SMS code alone opens no account."""

from ciranda.modules.auth.device_sessions import create_device_session, revoke_excess_device_sessions
from ciranda.modules.auth.errors import VerificationExpiredError
from ciranda.modules.auth.models import DeviceSession, VerificationUse
from ciranda.modules.auth.phone_verifications import lock_verification
from ciranda.modules.notifications.alerts import send_notification_by_mail, send_notification_by_sms
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.users.pin import verify_pin
from ciranda.modules.users.service import find_user_by_phone, lock_user


def sign_in_with_pin(verification_token: str, pin: str, device_name: str) -> DeviceSession:
    phone = lock_verification(verification_token).phone
    user = find_user_by_phone(phone)
    if user is None:
        raise VerificationExpiredError
    verify_pin(user.id, pin)

    # verify_pin committed, so both are read again: a recovery may have moved the number meanwhile.
    verification = lock_verification(verification_token)
    user = lock_user(user.id)
    if user.phone != phone or not user.is_phone_attached:
        raise VerificationExpiredError
    verification.used_for = VerificationUse.SIGN_IN

    device_session = create_device_session(user.id, device_name)
    revoke_excess_device_sessions(user.id)
    notification = notify_user(user.id, "new_device", SubjectType.DEVICES, device_name=device_name)
    send_notification_by_sms(notification)
    send_notification_by_mail(notification)
    return device_session
