"""Installment arithmetic. Amounts are centavos, rounded half up."""

from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal, localcontext

from dateutil.relativedelta import relativedelta

MAXIMUM_INSTALLMENT_COUNT = 24
MAXIMUM_MONTHLY_RATE = Decimal("0.02")
# Enough digits to hold (1 + rate) ** 24 exactly, so that a tie at half a centavo is rounded as a tie.
DECIMAL_PRECISION = 200


@dataclass(frozen=True)
class ScheduledInstallment:
    number: int
    due_date: date
    amount_cents: int
    principal_cents: int
    # The principal still owed during the month that this installment closes.
    opening_balance_cents: int


def round_to_cents(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def calculate_installment_cents(principal_cents: int, monthly_rate: Decimal, installment_count: int) -> int:
    if principal_cents <= 0:
        raise ValueError(f"principal_cents={principal_cents} is not positive")
    if not 0 <= monthly_rate <= MAXIMUM_MONTHLY_RATE:
        raise ValueError(f"monthly_rate={monthly_rate} is outside 0..{MAXIMUM_MONTHLY_RATE}")
    if not 1 <= installment_count <= MAXIMUM_INSTALLMENT_COUNT:
        raise ValueError(f"installment_count={installment_count} is outside 1..{MAXIMUM_INSTALLMENT_COUNT}")

    with localcontext(prec=DECIMAL_PRECISION):
        if monthly_rate == 0:
            return round_to_cents(Decimal(principal_cents) / installment_count)
        growth = (1 + monthly_rate) ** installment_count
        return round_to_cents(principal_cents * monthly_rate * growth / (growth - 1))


def build_schedule(
    principal_cents: int, monthly_rate: Decimal, installment_count: int, credit_date: date
) -> list[ScheduledInstallment]:
    """The last installment absorbs the rounding, so that the principal is repaid exactly."""
    installment_cents = calculate_installment_cents(principal_cents, monthly_rate, installment_count)
    schedule = []
    balance_cents = principal_cents
    for number in range(1, installment_count + 1):
        interest_cents = round_to_cents(balance_cents * monthly_rate)
        repaid_cents = balance_cents if number == installment_count else installment_cents - interest_cents
        schedule.append(
            ScheduledInstallment(
                number=number,
                due_date=credit_date + relativedelta(months=number),
                amount_cents=repaid_cents + interest_cents,
                principal_cents=repaid_cents,
                opening_balance_cents=balance_cents,
            )
        )
        balance_cents -= repaid_cents
    return schedule


def calculate_annual_rate(monthly_rate: Decimal) -> Decimal:
    """Return the effective annual cost. There are no fees, so it is the compounded monthly rate."""
    return ((1 + monthly_rate) ** 12 - 1).quantize(Decimal("0.0001"), ROUND_HALF_UP)
