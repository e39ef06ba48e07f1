"""An operator's decision on a recovery request. The requester has no session, so the result goes by SMS."""

from uuid import UUID

from ciranda.modules.auth.device_sessions import revoke_all_device_sessions
from ciranda.modules.notifications.alerts import send_notification_by_mail, send_notification_by_sms
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.outbox.service import queue_sms
from ciranda.modules.registration.errors import NoAccountToRecoverError
from ciranda.modules.registration.models import RecoveryRequest, ReviewStatus
from ciranda.modules.registration.reviews import get_review, record_decision
from ciranda.modules.users.models import UserStatus
from ciranda.modules.users.pin import set_pin_hash
from ciranda.modules.users.service import lock_user
from ciranda.translations import translate_message
from ciranda.use_cases.assign_phone import assign_phone


def approve_recovery(recovery_id: UUID, detach_phone: bool = False) -> RecoveryRequest:
    recovery = get_review(RecoveryRequest, recovery_id)
    user = None if recovery.user_id is None else lock_user(recovery.user_id)
    record_decision(recovery, ReviewStatus.APPROVED)
    if user is None or user.status is UserStatus.CLOSED:
        raise NoAccountToRecoverError(recovery.id)

    # Queued before the number changes, so that it goes to the old contact details.
    notification = notify_user(user.id, "account_recovered", SubjectType.DEVICES)
    send_notification_by_mail(notification)
    if user.phone != recovery.phone:
        send_notification_by_sms(notification)

    assign_phone(user, recovery.phone, detach_phone=detach_phone)
    set_pin_hash(user.id, recovery.pin_hash)
    revoke_all_device_sessions(user.id)
    send_result(recovery, "recovery_approved")
    return recovery


def reject_recovery(recovery_id: UUID, reason: str) -> RecoveryRequest:
    """`reason` is for operators. The requester is not told it, since it could reveal whether the CPF has an account."""
    recovery = get_review(RecoveryRequest, recovery_id)
    record_decision(recovery, ReviewStatus.REJECTED, reason)
    send_result(recovery, "recovery_rejected")
    return recovery


def send_result(recovery: RecoveryRequest, kind: str) -> None:
    queue_sms(kind, recovery.phone, translate_message(f"sms.{kind}", recovery.language))
