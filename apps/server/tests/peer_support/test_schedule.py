from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ciranda.modules.peer_support.apportionment import apportion_cents, split_installments
from ciranda.modules.peer_support.schedule import build_schedule, calculate_annual_rate, calculate_installment_cents

CREDIT_DATE = date(2027, 1, 11)

rates = st.decimals(Decimal(0), Decimal("0.02"), places=4)
installment_counts = st.integers(1, 24)
share_lists = st.lists(st.integers(1_000, 150_000), min_size=4, max_size=40)
seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)


@pytest.mark.parametrize(
    ("principal_cents", "monthly_rate", "installment_count", "expected_cents"),
    [
        pytest.param(60_000, "0", 6, 10_000, id="no interest"),
        pytest.param(30_001, "0", 2, 15_001, id="half a centavo rounds up"),
        pytest.param(200_000, "0.02", 10, 22_265, id="with interest"),
        pytest.param(10_050, "0.01", 1, 10_151, id="tie with interest rounds up"),
    ],
)
def test_installment_follows_the_annuity_formula(principal_cents, monthly_rate, installment_count, expected_cents):
    assert calculate_installment_cents(principal_cents, Decimal(monthly_rate), installment_count) == expected_cents


def test_last_installment_absorbs_the_rounding():
    schedule = build_schedule(40_000, Decimal(0), 3, CREDIT_DATE)

    assert [installment.amount_cents for installment in schedule] == [13_333, 13_333, 13_334]


def test_due_dates_are_clamped_to_the_end_of_each_month():
    schedule = build_schedule(30_000, Decimal(0), 3, date(2027, 1, 31))

    assert [item.due_date for item in schedule] == [date(2027, 2, 28), date(2027, 3, 31), date(2027, 4, 30)]


def test_annual_rate_compounds_the_monthly_rate():
    assert calculate_annual_rate(Decimal("0.02")) == Decimal("0.2682")


def test_apportionment_gives_spare_centavos_to_the_largest_remainders():
    assert apportion_cents(100, [3, 3, 1]) == [43, 43, 14]


@seeded
@given(st.integers(10_000, 500_000), rates, installment_counts)
def test_schedule_repays_the_principal_exactly(principal_cents, monthly_rate, installment_count):
    schedule = build_schedule(principal_cents, monthly_rate, installment_count, CREDIT_DATE)

    assert sum(installment.principal_cents for installment in schedule) == principal_cents


@seeded
@given(share_lists, rates, installment_counts, st.integers(0, 24))
def test_no_centavo_is_created_or_lost(share_cents, monthly_rate, installment_count, paid_count):
    """The first `paid_count` installments are paid in full, and the others are paid off without interest."""
    schedule = build_schedule(sum(share_cents), monthly_rate, installment_count, CREDIT_DATE)
    paid_cents = [installment.amount_cents for installment in schedule[:paid_count]]
    payoff_cents = [installment.principal_cents for installment in schedule[paid_count:]]
    initial_returned_cents = [0] * len(share_cents)

    splits = split_installments([item.amount_cents for item in schedule], share_cents, initial_returned_cents)[
        :paid_count
    ]
    splits += split_installments(
        payoff_cents, share_cents, list(map(sum, zip(initial_returned_cents, *splits, strict=True)))
    )

    assert [sum(parts) for parts in splits] == paid_cents + payoff_cents
    assert list(map(sum, zip(*splits, strict=True))) == apportion_cents(sum(paid_cents + payoff_cents), share_cents)
    assert min(map(min, splits)) > 0
