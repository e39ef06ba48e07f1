"""The amounts that a user may withdraw."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select

from ciranda.clock import get_start_of_day
from ciranda.context import get_current_date, get_current_time, get_settings
from ciranda.database import db
from ciranda.modules.withdrawals.errors import WithdrawalAmountError, WithdrawalLimitError
from ciranda.modules.withdrawals.models import WithdrawalCode, WithdrawalCodeStatus


@dataclass(frozen=True)
class WithdrawalLimits:
    minimum_cents: int
    multiple_cents: int
    daily_limit_cents: int
    remaining_cents: int


def get_withdrawal_limits(user_id: UUID) -> WithdrawalLimits:
    settings = get_settings()
    return WithdrawalLimits(
        minimum_cents=settings.withdrawal_minimum_cents,
        multiple_cents=settings.withdrawal_multiple_cents,
        daily_limit_cents=settings.withdrawal_daily_limit_cents,
        remaining_cents=max(settings.withdrawal_daily_limit_cents - sum_todays_withdrawals(user_id), 0),
    )


def require_withdrawable_amount(user_id: UUID, amount_cents: int) -> None:
    """The caller holds the user's lock."""
    limits = get_withdrawal_limits(user_id)
    if amount_cents < limits.minimum_cents or amount_cents % limits.multiple_cents:
        raise WithdrawalAmountError(amount_cents, limits.minimum_cents, limits.multiple_cents)
    if amount_cents > limits.remaining_cents:
        raise WithdrawalLimitError(amount_cents, limits.remaining_cents)


def sum_todays_withdrawals(user_id: UUID) -> int:
    """Sum the active and used codes of all the user's accounts, without the cash that did not come out."""
    is_usable = (WithdrawalCode.status == WithdrawalCodeStatus.ACTIVE) & (
        WithdrawalCode.expires_at > get_current_time()
    )
    statement = select(func.sum(WithdrawalCode.amount_cents - WithdrawalCode.reversed_cents)).where(
        WithdrawalCode.user_id == user_id,
        WithdrawalCode.created_at >= get_start_of_day(get_current_date()),
        or_(is_usable, WithdrawalCode.status == WithdrawalCodeStatus.USED),
    )
    return int(db.session.scalar(statement) or 0)
