"""Checks an operator's password and TOTP code. Attempts are counted in PostgreSQL, so the limit outlasts Redis."""

from datetime import UTC, datetime, timedelta

from pyotp.utils import strings_equal
from sqlalchemy import ColumnElement, delete, func, select

from ciranda.console.models import Operator, SignInAttempt
from ciranda.console.operators import build_totp, find_operator, lock_operator, normalize_email
from ciranda.context import get_current_time
from ciranda.database import acquire_named_lock, db
from ciranda.errors import RateLimitError, UnauthenticatedError
from ciranda.hashing import check_secret, compute_keyed_digest, hash_secret

ATTEMPT_WINDOW = timedelta(minutes=15)
MAXIMUM_ATTEMPTS_PER_EMAIL = 5
MAXIMUM_ATTEMPTS_PER_IP_ADDRESS = 30
TOTP_DRIFT_STEPS = 1


def authenticate_operator(email: str, password: str, totp_code: str, ip_address: str) -> Operator:
    """Return the operator, or raise the same error whichever credential is wrong."""
    email_digest = compute_keyed_digest(normalize_email(email))
    record_attempt(email_digest, ip_address)

    if not check_password(find_operator(email), password):
        raise UnauthenticatedError("email or password is wrong")
    operator = lock_operator(email)
    consume_totp_code(operator, totp_code)

    db.session.execute(delete(SignInAttempt).where(SignInAttempt.email_digest == email_digest))
    return operator


def record_attempt(email_digest: str, ip_address: str) -> None:
    """Commit the attempt before it is evaluated, so that parallel guesses cannot exceed the limits."""
    acquire_named_lock(f"console_email:{email_digest}")
    acquire_named_lock(f"console_ip_address:{ip_address}")

    if count_recent_attempts(SignInAttempt.email_digest == email_digest) >= MAXIMUM_ATTEMPTS_PER_EMAIL:
        raise RateLimitError(f"email reached {MAXIMUM_ATTEMPTS_PER_EMAIL} sign-in attempts")
    if count_recent_attempts(SignInAttempt.ip_address == ip_address) >= MAXIMUM_ATTEMPTS_PER_IP_ADDRESS:
        raise RateLimitError(f"ip_address={ip_address} reached {MAXIMUM_ATTEMPTS_PER_IP_ADDRESS} sign-in attempts")

    db.session.add(SignInAttempt(email_digest=email_digest, ip_address=ip_address))
    db.session.commit()


def count_recent_attempts(condition: ColumnElement[bool]) -> int:
    is_recent = SignInAttempt.created_at > get_current_time() - ATTEMPT_WINDOW
    return db.session.execute(select(func.count()).where(condition, is_recent)).scalar_one()


def check_password(operator: Operator | None, password: str) -> bool:
    if operator is None or not operator.is_active:
        # Takes as long as a real check, so that the response time does not reveal which emails exist.
        hash_secret(password)
        return False
    return check_secret(password, operator.password_hash)


def consume_totp_code(operator: Operator, totp_code: str) -> None:
    totp = build_totp(operator)
    # An authenticator follows the wall clock, not business time.
    current_step = totp.timecode(datetime.now(UTC))
    first_step = max(current_step - TOTP_DRIFT_STEPS, operator.last_totp_step + 1)
    for step in range(first_step, current_step + TOTP_DRIFT_STEPS + 1):
        if strings_equal(totp.generate_otp(step), totp_code):
            operator.last_totp_step = step
            return
    raise UnauthenticatedError(f"TOTP code is wrong or already used for operator_id={operator.id}")
