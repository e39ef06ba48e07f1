"""What a request would cost."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from ciranda.context import get_current_date, get_current_time, get_settings
from ciranda.modules.peer_support.errors import RequestAmountOutOfRangeError
from ciranda.modules.peer_support.rates import MONTHLY_RATES, RateReason, choose_rate_reason, load_repayment_records
from ciranda.modules.peer_support.schedule import ScheduledInstallment, build_schedule, calculate_annual_rate


@dataclass(frozen=True)
class Quote:
    monthly_rate: Decimal
    annual_rate: Decimal
    rate_reason: RateReason
    late_penalty_ends_at: datetime | None
    installment_cents: int
    total_cents: int
    schedule: list[ScheduledInstallment]


def build_quote(user_id: UUID, amount_cents: int, installment_count: int) -> Quote:
    settings = get_settings()
    minimum_cents, maximum_cents = settings.support_minimum_request_cents, settings.support_maximum_request_cents
    if not minimum_cents <= amount_cents <= maximum_cents:
        raise RequestAmountOutOfRangeError(amount_cents, minimum_cents, maximum_cents)

    record = load_repayment_records([user_id])[user_id]
    rate_reason = choose_rate_reason(record, amount_cents, get_current_time())
    monthly_rate = MONTHLY_RATES[rate_reason]
    schedule = build_schedule(amount_cents, monthly_rate, installment_count, get_current_date())
    return Quote(
        monthly_rate=monthly_rate,
        annual_rate=calculate_annual_rate(monthly_rate),
        rate_reason=rate_reason,
        late_penalty_ends_at=record.late_penalty_ends_at,
        installment_cents=schedule[0].amount_cents,
        total_cents=sum(installment.amount_cents for installment in schedule),
        schedule=schedule,
    )
