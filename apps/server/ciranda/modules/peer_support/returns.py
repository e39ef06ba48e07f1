"""The return that a supporter is shown, beside what savings would yield on the same outstanding balances."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from ciranda.context import get_current_date
from ciranda.modules.peer_support.models import Installment, SupportRequest
from ciranda.modules.peer_support.schedule import ScheduledInstallment, build_schedule, round_to_cents

SAVINGS_MULTIPLE_CAP = 4


@dataclass(frozen=True)
class MonthlyReturn:
    """Fractions of a centavo are kept until the months are summed."""

    due_date: date
    expected_cents: Decimal
    savings_cents: Decimal


@dataclass(frozen=True)
class ReturnEstimate:
    expected_return_cents: int
    savings_return_cents: int


def cap_target_rate(monthly_rate: Decimal, savings_rate: Decimal) -> Decimal:
    return min(monthly_rate, SAVINGS_MULTIPLE_CAP * savings_rate)


def project_schedule(request: SupportRequest) -> Sequence[Installment | ScheduledInstallment]:
    """Return the request's installments, or those that it would have if it were funded today."""
    return request.installments or build_schedule(
        request.amount_cents, request.monthly_rate, request.installment_count, get_current_date()
    )


def list_monthly_returns(request: SupportRequest, share_cents: int, savings_rate: Decimal) -> list[MonthlyReturn]:
    share_fraction = Decimal(share_cents) / request.amount_cents
    monthly_returns = []
    for installment in project_schedule(request):
        interest_cents = (installment.amount_cents - installment.principal_cents) * share_fraction
        # A payoff lowers an installment's interest, and the savings yield of that month is lowered in proportion.
        if request.monthly_rate > 0:
            savings_cents = interest_cents * savings_rate / request.monthly_rate
        else:
            savings_cents = installment.opening_balance_cents * savings_rate * share_fraction
        expected_cents = min(interest_cents, SAVINGS_MULTIPLE_CAP * savings_cents)
        monthly_returns.append(MonthlyReturn(installment.due_date, expected_cents, savings_cents))
    return monthly_returns


def sum_returns(monthly_returns: Iterable[MonthlyReturn]) -> ReturnEstimate:
    expected_cents = savings_cents = Decimal(0)
    for monthly_return in monthly_returns:
        expected_cents += monthly_return.expected_cents
        savings_cents += monthly_return.savings_cents
    savings_return_cents = round_to_cents(savings_cents)
    # Rounding must not lift the displayed return above the cap.
    expected_return_cents = min(round_to_cents(expected_cents), SAVINGS_MULTIPLE_CAP * savings_return_cents)
    return ReturnEstimate(expected_return_cents, savings_return_cents)


def estimate_return(request: SupportRequest, share_cents: int, savings_rate: Decimal) -> ReturnEstimate:
    return sum_returns(list_monthly_returns(request, share_cents, savings_rate))
