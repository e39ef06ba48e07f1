"""An operator's decision on a registration."""

from uuid import UUID

from ciranda.database import acquire_named_lock
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.alerts import send_notification_by_mail
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.pix.onboarding import open_pix_services
from ciranda.modules.registration.errors import CpfInUseError
from ciranda.modules.registration.models import Registration, ReviewStatus
from ciranda.modules.registration.reviews import get_review, record_decision
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import find_user_by_cpf, lock_user
from ciranda.use_cases.assign_phone import assign_phone


def approve_registration(registration_id: UUID, detach_phone: bool = False) -> User:
    registration = get_review(Registration, registration_id)
    user = lock_user(registration.user_id)
    record_decision(registration, ReviewStatus.APPROVED)
    require_unclaimed_cpf(user.cpf)
    assign_phone(user, user.phone, detach_phone=detach_phone)

    user.status = UserStatus.APPROVED
    send_notification_by_mail(notify_user(user.id, "registration_approved", SubjectType.PROFILE))
    publish_refetch(user.id, Topic.ME, Topic.ACCOUNTS, Topic.PIX)
    open_pix_services(user)
    return user


def reject_registration(registration_id: UUID, reason: str) -> User:
    registration = get_review(Registration, registration_id)
    user = lock_user(registration.user_id)
    record_decision(registration, ReviewStatus.REJECTED, reason)

    user.status = UserStatus.REJECTED
    user.reject_reason = reason
    send_notification_by_mail(notify_user(user.id, "registration_rejected", SubjectType.PROFILE, reason=reason))
    publish_refetch(user.id, Topic.ME)
    return user


def require_unclaimed_cpf(cpf: str) -> None:
    acquire_named_lock(f"cpf:{cpf}")
    holder = find_user_by_cpf(cpf)
    if holder is not None:
        raise CpfInUseError(holder.id)
