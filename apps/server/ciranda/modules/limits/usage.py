"""How much of each limit a user has used. Only `p2p_out` and `pix_out` count."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from ciranda.context import get_current_time, get_settings
from ciranda.database import db
from ciranda.ledger.models import Transaction, TransactionStatus, TransactionType
from ciranda.modules.limits.errors import LimitExceededError
from ciranda.modules.limits.models import TransferLimit
from ciranda.modules.limits.periods import LimitPeriod, get_window

# One sum for each period, labelled with it. A pending transfer counts until it fails.
USED_CENTS = (
    select(
        *(
            func.sum(Transaction.amount_cents).filter(Transaction.created_at >= bindparam(period)).label(period)
            for period in LimitPeriod
        )
    )
    .where(
        Transaction.owner_id == bindparam("user_id"),
        Transaction.created_at >= bindparam("earliest_start_time"),
        (Transaction.type == TransactionType.P2P_OUT) | (Transaction.type == TransactionType.PIX_OUT),
        Transaction.status != TransactionStatus.FAILED,
    )
    .subquery()
)
# Repeats the sums beside each limit that the user chose, or beside None when there is none.
SELECT_USAGE = select(USED_CENTS, TransferLimit).outerjoin_from(
    USED_CENTS, TransferLimit, TransferLimit.user_id == bindparam("user_id")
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
    rows = db.session.execute(SELECT_USAGE, parameters).all()
    chosen_limits = {row.TransferLimit.period: row.TransferLimit for row in rows if row.TransferLimit}

    usages = []
    for period, window in windows.items():
        usage = LimitUsage(
            period=period,
            limit_cents=get_default_limit_cents(period),
            used_cents=int(getattr(rows[0], period) or 0),
            is_active=window.start_time <= current_time,
            resets_at=window.end_time,
        )
        usages.append(apply_chosen_limit(usage, chosen_limits[period]) if period in chosen_limits else usage)
    return usages


def get_default_limit_cents(period: LimitPeriod) -> int:
    settings = get_settings()
    return settings.transfer_daily_limit_cents if period is LimitPeriod.DAY else settings.transfer_night_limit_cents


def apply_chosen_limit(usage: LimitUsage, limit: TransferLimit) -> LimitUsage:
    # A due increase applies even before its task has stored it.
    increased_cents = limit.find_due_increase_cents(get_current_time())
    if increased_cents is not None:
        return replace(usage, limit_cents=increased_cents)
    return replace(
        usage,
        limit_cents=limit.limit_cents,
        pending_limit_cents=limit.pending_limit_cents,
        pending_effective_at=limit.pending_effective_at,
    )
