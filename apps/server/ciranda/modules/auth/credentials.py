"""Changes that a signed-in user makes to the PIN and the email address."""

from ciranda.hashing import hash_secret
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.auth.errors import CodeExpiredError, EmailCodeExpiredError, WrongCodeError, WrongEmailCodeError
from ciranda.modules.auth.one_time_codes import consume_code, issue_code
from ciranda.modules.notifications.alerts import send_mail, send_notification_by_mail
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.users.models import User
from ciranda.modules.users.pin import set_pin_hash, verify_pin
from ciranda.modules.users.pin_policy import validate_new_pin


def change_pin(user: User, pin: str, new_pin: str) -> None:
    validate_new_pin(new_pin, user.birth_date, field="newPin")
    verify_pin(user.id, pin)
    set_pin_hash(user.id, hash_secret(new_pin))
    send_notification_by_mail(notify_user(user.id, "pin_changed", SubjectType.DEVICES))


def send_email_code(user: User, email: str, ip_address: str) -> None:
    _one_time_code, code = issue_code(get_email_code_subject(user), email, ip_address)
    send_mail(user, email, "email_code", code=code)


def consume_email_code(user: User, code: str) -> str:
    """Return the address that `code` was sent to."""
    try:
        return consume_code(get_email_code_subject(user), code).destination
    except WrongCodeError as error:
        raise WrongEmailCodeError(str(error), **error.details) from error
    except CodeExpiredError as error:
        raise EmailCodeExpiredError(str(error)) from error


def set_email(user: User, email: str | None) -> None:
    """Notify the previous address, which stops receiving security alerts."""
    if user.email is not None:
        send_mail(user, user.email, "email_removed")
    user.email = email
    publish_refetch(user.id, Topic.ME)


def get_email_code_subject(user: User) -> str:
    return f"email:{user.id}"
