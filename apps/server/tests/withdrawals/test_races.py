from collections import Counter
from functools import partial

import pytest

from ciranda.modules.withdrawals.tasks import expire_withdrawal_codes
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel, run_in_parallel
from tests.support.users import PIN, create_approved_user, get_main_account
from tests.support.withdrawals import (
    CONFIRMATION_REFERENCE,
    build_confirmation,
    create_completed_withdrawal,
    create_withdrawal_code,
)

REPETITIONS = range(5)


@pytest.fixture
def user():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def build_confirmer(partners, user):
    def build_call(withdrawal_code, **overrides):
        confirmation = build_confirmation(user, withdrawal_code, **overrides)
        return partial(partners.cash_network.confirm_withdrawal, **confirmation)

    return build_call


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_parallel_requests_create_one_code(user):
    requests = [("/withdrawals", {"amountCents": 2_000, "pin": PIN}, build_headers(user)) for _ in range(4)]

    responses = post_in_parallel(requests)

    assert (count_status_codes(responses), get_main_account(user).held_cents) == ({200: 1, 409: 3}, 2_000)


def test_parallel_cash_points_pay_out_once(user, build_confirmer):
    withdrawal_code = create_withdrawal_code(user)

    responses = run_in_parallel([build_confirmer(withdrawal_code, cash_point_id=f"P{index}") for index in range(4)])

    assert (count_status_codes(responses), get_main_account(user).balance_cents) == ({200: 1, 422: 3}, 6_000)


def test_parallel_repeats_of_one_reference_debit_once(user, build_confirmer):
    responses = run_in_parallel([build_confirmer(create_withdrawal_code(user), reference="NSU-7")] * 4)

    assert (count_status_codes(responses), get_main_account(user).balance_cents) == ({200: 4}, 6_000)


def test_parallel_mismatches_cannot_exceed_the_attempt_limit(user, build_confirmer):
    responses = run_in_parallel([build_confirmer(create_withdrawal_code(user), amount_cents=5_000)] * 8)

    assert count_status_codes(responses) == {422: 5, 429: 3}


@pytest.mark.parametrize("repetition", REPETITIONS)
def test_confirmation_racing_cancellation_has_one_outcome(app, user, build_confirmer, repetition):
    withdrawal_code = create_withdrawal_code(user)
    cancel = partial(app.test_client().post, f"/withdrawals/{withdrawal_code.id}/cancel", headers=build_headers(user))

    confirmation, cancellation = run_in_parallel([build_confirmer(withdrawal_code), cancel])

    outcome = (confirmation.status_code, cancellation.status_code, withdrawal_code.status)
    assert (*outcome, get_main_account(user).balance_cents) in {
        (200, 409, "used", 6_000),
        (422, 200, "cancelled", 10_000),
    }


@pytest.mark.parametrize("repetition", REPETITIONS)
def test_confirmation_racing_expiry_has_one_outcome(user, clock, build_confirmer, repetition):
    withdrawal_code = create_withdrawal_code(user)
    clock.advance(minutes=29, seconds=59)

    def pass_deadline_and_expire():
        # Each read gives the confirmation more time, so the repetitions meet it at different steps.
        for _ in range(repetition * 4):
            expire_withdrawal_codes.run()
        clock.advance(seconds=1)
        expire_withdrawal_codes.run()

    confirmation, _ = run_in_parallel([build_confirmer(withdrawal_code), pass_deadline_and_expire])

    outcome = (confirmation.status_code, withdrawal_code.status, get_main_account(user).balance_cents)
    assert outcome in {(200, "used", 6_000), (422, "expired", 10_000)}


def test_parallel_reversals_stay_within_the_withdrawal(user, partners):
    create_completed_withdrawal(user, amount_cents=4_000)

    responses = run_in_parallel([partial(partners.cash_network.reverse_withdrawal, CONFIRMATION_REFERENCE, 2_000)] * 4)

    assert (count_status_codes(responses), get_main_account(user).balance_cents) == ({200: 2, 422: 2}, 10_000)
