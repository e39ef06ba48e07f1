"""Changes to a limit. An increase waits, so that a PIN obtained by coercion cannot raise a limit at once."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from ciranda.context import get_current_time, get_settings
from ciranda.database import db
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.limits.errors import IncreaseNeedsPinError, LimitTooHighError
from ciranda.modules.limits.models import TransferLimit
from ciranda.modules.limits.periods import LimitPeriod
from ciranda.modules.limits.usage import get_default_limit_cents
from ciranda.modules.notifications.alerts import send_notification_by_mail
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.users.pin import verify_pin
from ciranda.modules.users.service import lock_user, require_approved

INCREASE_DELAY = timedelta(hours=24)


def change_limit(user_id: UUID, period: LimitPeriod, limit_cents: int, pin: str | None) -> None:
    """Every change replaces a pending increase, so setting the current value cancels one."""
    maximum_cents = get_settings().transfer_maximum_limit_cents
    if limit_cents > maximum_cents:
        raise LimitTooHighError(limit_cents, maximum_cents)
    if pin is not None:
        verify_pin(user_id, pin)

    require_approved(lock_user(user_id))
    limit = get_limit(user_id, period)
    apply_due_increase(limit)
    if limit_cents <= limit.limit_cents:
        set_limit(limit, limit_cents)
    elif pin is None:
        raise IncreaseNeedsPinError(limit_cents, limit.limit_cents)
    else:
        schedule_increase(limit, limit_cents)
    db.session.add(limit)


def get_limit(user_id: UUID, period: LimitPeriod) -> TransferLimit:
    """Return the user's row, or else an unsaved one with the default."""
    limit = db.session.scalar(select(TransferLimit).filter_by(user_id=user_id, period=period))
    return limit or TransferLimit(user_id=user_id, period=period, limit_cents=get_default_limit_cents(period))


def lock_and_apply_increase(limit_id: UUID) -> None:
    limit = db.session.get_one(TransferLimit, limit_id)
    lock_user(limit.user_id)
    db.session.refresh(limit)
    apply_due_increase(limit)


def apply_due_increase(limit: TransferLimit) -> None:
    increased_cents = limit.find_due_increase_cents(get_current_time())
    if increased_cents is not None:
        set_limit(limit, increased_cents)
        notify_user(limit.user_id, f"{limit.period}_limit_increased", SubjectType.LIMITS, limit_cents=increased_cents)


def set_limit(limit: TransferLimit, limit_cents: int) -> None:
    limit.limit_cents = limit_cents
    limit.pending_limit_cents = None
    limit.pending_effective_at = None
    publish_refetch(limit.user_id, Topic.LIMITS)


def schedule_increase(limit: TransferLimit, limit_cents: int) -> None:
    limit.pending_limit_cents = limit_cents
    limit.pending_effective_at = get_current_time() + INCREASE_DELAY
    notification = notify_user(
        limit.user_id,
        "limit_increase_requested",
        SubjectType.LIMITS,
        limit_cents=limit_cents,
        effective_at=limit.pending_effective_at,
    )
    send_notification_by_mail(notification)
    publish_refetch(limit.user_id, Topic.LIMITS)
