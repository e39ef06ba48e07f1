"""How much of each limit a user has used. Only `p2p_out` and `pix_out` count."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from ciranda.context import get_current_time, get_settings
from ciranda.database import db
from ciranda.ledger.models import Transaction, TransactionStatus, TransactionType
from ciranda.modules.limits.errors import LimitExceededError
from ciranda.modules.limits.models import TransferLimit
from ciranda.modules.limits.periods import LimitPeriod, TimeWindow, get_window

SELECT_CHOSEN_LIMITS = select(TransferLimit).where(TransferLimit.user_id == bindparam("user_id"))
# One sum for each period, in the order of LimitPeriod. A pending transfer counts until it fails.
SELECT_USED_CENTS = select(
    *(
        func.coalesce(func.sum(Transaction.amount_cents).filter(Transaction.created_at >= bindparam(period)), 0)
        for period in LimitPeriod
    )
).where(
    Transaction.owner_id == bindparam("user_id"),
    Transaction.created_at >= bindparam("earliest_start_time"),
    (Transaction.type == TransactionType.P2P_OUT) | (Transaction.type == TransactionType.PIX_OUT),
    Transaction.status != TransactionStatus.FAILED,
)


@dataclass(frozen=True)
class LimitUsage:
    period: LimitPeriod
    limit_cents: int
    used_cents: int
    is_active: bool
    resets_at: datetime
    pending_limit_cents: int | None = None
    pending_effective_at: datetime | None = None

    @property
    def remaining_cents(self) -> int:
        return max(self.limit_cents - self.used_cents, 0)


def require_within_limits(user_id: UUID, amount_cents: int) -> None:
    """The caller holds the user's lock until its transfer commits, which makes the check atomic."""
    active_usages = [usage for usage in list_limit_usages(user_id) if usage.is_active]
    lowest = min(active_usages, key=lambda usage: (usage.remaining_cents, -usage.resets_at.timestamp()))
    if amount_cents > lowest.remaining_cents:
        raise LimitExceededError(lowest.period, amount_cents, lowest.remaining_cents, lowest.resets_at)


def list_limit_usages(user_id: UUID) -> list[LimitUsage]:
    current_time = get_current_time()
    windows = {period: get_window(period, current_time) for period in LimitPeriod}
    start_times = {period.value: window.start_time for period, window in windows.items()}
    parameters = {"user_id": user_id, "earliest_start_time": min(start_times.values()), **start_times}
    used_amounts = db.session.execute(SELECT_USED_CENTS, parameters).one()
    limits = get_limits(user_id)
    return [
        build_usage(limits[period], windows[period], int(used_cents), current_time)
        for period, used_cents in zip(LimitPeriod, used_amounts, strict=True)
    ]


def get_limits(user_id: UUID) -> dict[LimitPeriod, TransferLimit]:
    """Return the user's rows, and an unsaved row with the default for each period that has none."""
    settings = get_settings()
    default_amounts = {
        LimitPeriod.DAY: settings.transfer_daily_limit_cents,
        LimitPeriod.NIGHT: settings.transfer_night_limit_cents,
    }
    chosen_limits = {limit.period: limit for limit in db.session.scalars(SELECT_CHOSEN_LIMITS, {"user_id": user_id})}
    return {
        period: chosen_limits.get(period) or TransferLimit(user_id=user_id, period=period, limit_cents=default_cents)
        for period, default_cents in default_amounts.items()
    }


def build_usage(limit: TransferLimit, window: TimeWindow, used_cents: int, current_time: datetime) -> LimitUsage:
    # A due increase applies even before its task has stored it.
    increased_cents = limit.find_due_increase_cents(current_time)
    return LimitUsage(
        period=limit.period,
        limit_cents=increased_cents or limit.limit_cents,
        used_cents=used_cents,
        is_active=window.start_time <= current_time,
        resets_at=window.end_time,
        pending_limit_cents=None if increased_cents else limit.pending_limit_cents,
        pending_effective_at=None if increased_cents else limit.pending_effective_at,
    )
