"""Six-digit codes that prove control of a phone number or an email address.

Requests and guesses are counted in PostgreSQL, so the limits hold while Redis is down.
"""

import hmac
import math
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select

from ciranda.context import get_current_time, get_settings
from ciranda.database import acquire_named_lock, db, lock_rows
from ciranda.hashing import compute_keyed_digest
from ciranda.modules.auth.errors import CodeExpiredError, CodeLimitReachedError, ResendTooSoonError, WrongCodeError
from ciranda.modules.auth.models import OneTimeCode
from ciranda.random_digits import generate_digits

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)
LIMIT_PERIOD = timedelta(hours=1)
MAXIMUM_GUESS_COUNT = 5


def issue_code(subject: str, destination: str, ip_address: str) -> tuple[OneTimeCode, str]:
    """Return the stored row and the code itself. A new code replaces the earlier ones of `subject`."""
    acquire_named_lock(f"one_time_code:{subject}")
    acquire_named_lock(f"one_time_code_ip:{ip_address}")
    require_within_limits(subject, ip_address)

    code = generate_digits(CODE_DIGIT_COUNT)
    one_time_code = OneTimeCode(
        subject=subject, destination=destination, ip_address=ip_address, code_digest=compute_code_digest(subject, code)
    )
    db.session.add(one_time_code)
    db.session.flush()
    return one_time_code, code


def consume_code(subject: str, code: str) -> OneTimeCode:
    """Mark the latest code of `subject` as used. A wrong guess is committed before the error is raised."""
    statement = select(OneTimeCode).where(OneTimeCode.subject == subject)
    one_time_code = db.session.scalar(lock_rows(statement.order_by(OneTimeCode.created_at.desc()).limit(1)))
    if one_time_code is None or not is_usable(one_time_code):
        raise CodeExpiredError

    if not hmac.compare_digest(one_time_code.code_digest, compute_code_digest(subject, code)):
        one_time_code.failure_count += 1
        db.session.commit()
        raise WrongCodeError(MAXIMUM_GUESS_COUNT - one_time_code.failure_count)
    one_time_code.is_used = True
    return one_time_code


def is_usable(one_time_code: OneTimeCode) -> bool:
    return (
        not one_time_code.is_used
        and one_time_code.failure_count < MAXIMUM_GUESS_COUNT
        and get_current_time() < one_time_code.created_at + CODE_LIFETIME
    )


def compute_code_digest(subject: str, code: str) -> str:
    return compute_keyed_digest(f"{subject}:{code}")


def require_within_limits(subject: str, ip_address: str) -> None:
    settings = get_settings()
    hourly_wait_seconds = max(
        compute_wait_seconds(OneTimeCode.subject == subject, settings.code_hourly_limit_per_phone, LIMIT_PERIOD),
        compute_wait_seconds(OneTimeCode.ip_address == ip_address, settings.code_hourly_limit_per_ip, LIMIT_PERIOD),
    )
    if hourly_wait_seconds > 0:
        raise CodeLimitReachedError(hourly_wait_seconds)
    resend_wait_seconds = compute_wait_seconds(OneTimeCode.subject == subject, 1, RESEND_INTERVAL)
    if resend_wait_seconds > 0:
        raise ResendTooSoonError(resend_wait_seconds)


def compute_wait_seconds(condition: ColumnElement[bool], maximum_count: int, period: timedelta) -> int:
    """Return the time until fewer than `maximum_count` matching codes lie within the last `period`."""
    period_start = get_current_time() - period
    statement = select(OneTimeCode.created_at).where(condition, OneTimeCode.created_at > period_start)
    oldest_counted_time: datetime | None = db.session.scalar(
        statement.order_by(OneTimeCode.created_at.desc()).offset(maximum_count - 1).limit(1)
    )
    return 0 if oldest_counted_time is None else math.ceil((oldest_counted_time - period_start).total_seconds())
