from collections import Counter
from datetime import date

import pytest

from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.peer_support import add_share, build_share_body, create_active_request, create_request
from tests.support.users import create_approved_user, get_main_account


@pytest.fixture
def supporter():
    return create_approved_user(balance_cents=100_000)


@pytest.fixture
def post_share(client, supporter):
    return lambda request, amount_cents: client.post(
        "/support/shares", json=build_share_body(request, amount_cents), headers=build_headers(supporter)
    )


def create_request_with_remainder(remaining_cents):
    request = create_request(amount_cents=100_000)
    for amount_cents in (30_000, 30_000, 20_000, 20_000 - remaining_cents):
        add_share(request, amount_cents)
    return request


def test_share_waits_in_escrow(post_share, supporter):
    request = create_request()

    post_share(request, 30_000)

    assert (get_main_account(supporter).balance_cents, get_main_account(request.requester).balance_cents) == (70_000, 0)


def test_last_share_credits_the_requester_and_activates_the_request(post_share):
    request = create_request_with_remainder(10_000)

    post_share(request, 10_000)

    assert (request.status, get_main_account(request.requester).balance_cents) == ("active", 100_000)


def test_first_installment_is_due_a_month_after_the_credit(post_share, clock):
    request = create_request_with_remainder(10_000)
    clock.advance(days=5)

    post_share(request, 10_000)

    assert request.installments[0].due_date == date(2027, 2, 16)


def test_requester_follows_funding_live(post_share, live_events):
    request = create_request()

    post_share(request, 1_000)

    assert "support" in live_events.get_topics(request.requester)


@pytest.mark.parametrize(
    ("amount_cents", "expected_code"), [(999, "support_share_too_small"), (30_001, "support_share_above_allowance")]
)
def test_share_outside_its_limits_is_refused(post_share, amount_cents, expected_code):
    assert post_share(create_request(), amount_cents).json["code"] == expected_code


def test_30_percent_cap_sums_a_supporters_shares(post_share):
    request = create_request()
    post_share(request, 25_000)

    assert post_share(request, 5_001).json["details"] == {"maximumCents": 5_000, "validAmountsCents": [5_000]}


def test_share_above_the_cap_is_refused_with_an_amount_that_leaves_a_valid_remainder(post_share):
    request = create_request()
    for amount_cents in (30_000, 30_000, 9_500):
        add_share(request, amount_cents)

    assert post_share(request, 30_500).json["details"]["validAmountsCents"] == [29_500]


def test_supporter_with_under_10_reais_of_allowance_is_offered_no_amount(post_share):
    request = create_request()
    post_share(request, 29_500)

    assert post_share(request, 1_000).json["code"] == "support_allowance_used"


def test_own_request_cannot_be_funded(post_share, supporter):
    assert post_share(create_request(supporter), 1_000).json["code"] == "support_own_request"


def test_share_above_the_remainder_is_refused(post_share):
    assert post_share(create_request_with_remainder(5_000), 5_001).json["code"] == "support_share_above_remainder"


@pytest.mark.parametrize(
    ("remaining_cents", "amount_cents", "expected_amounts_cents"),
    [(5_000, 4_500, [4_000, 5_000]), (1_500, 1_000, [1_500])],
)
def test_share_that_leaves_under_10_reais_is_refused_with_valid_amounts(
    post_share, remaining_cents, amount_cents, expected_amounts_cents
):
    response = post_share(create_request_with_remainder(remaining_cents), amount_cents)

    assert response.json["details"] == {"validAmountsCents": expected_amounts_cents}


def test_share_after_the_deadline_is_refused_before_any_task_runs(post_share, clock):
    request = create_request()
    clock.advance(days=15)

    assert post_share(request, 1_000).json["code"] == "support_request_not_open"


def test_funded_request_takes_no_share(post_share):
    request, _supporters = create_active_request()

    assert post_share(request, 1_000).json["code"] == "support_request_not_open"


def test_parallel_shares_never_overfund():
    request = create_request(amount_cents=100_000)
    body = build_share_body(request, 25_000)

    responses = post_in_parallel(
        [("/support/shares", body, build_headers(create_approved_user(25_000))) for _ in range(8)]
    )

    assert Counter(response.status_code for response in responses) == {200: 4, 409: 4}
    assert get_main_account(request.requester).balance_cents == 100_000
