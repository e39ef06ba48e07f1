from collections import Counter

import pytest

from ciranda.modules.users import pin
from ciranda.modules.users.models import UserStatus
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.transfers import build_p2p_body
from tests.support.users import PIN, WRONG_PIN, create_approved_user, create_user, get_main_account


@pytest.fixture
def sender():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def pay_with_pin(client, sender):
    recipient = create_approved_user()
    return lambda pin: client.post("/p2p", json=build_p2p_body(recipient, 1_000, pin), headers=build_headers(sender))


def test_wrong_pin_reports_the_attempts_remaining(pay_with_pin):
    response = pay_with_pin(WRONG_PIN)

    assert (response.status_code, response.json["details"]) == (422, {"attemptsRemaining": 4})


def test_wrong_pin_moves_no_money(pay_with_pin, sender):
    pay_with_pin(WRONG_PIN)

    assert get_main_account(sender).balance_cents == 10_000


def test_fifth_wrong_pin_locks_for_30_minutes(pay_with_pin):
    responses = [pay_with_pin(WRONG_PIN) for _ in range(5)]

    assert (responses[-1].status_code, responses[-1].json["details"]) == (423, {"lockedUntil": "2027-01-11T15:30:00Z"})


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_status_code"),
    [pytest.param(29, 423, id="still locked"), pytest.param(30, 200, id="lock ended")],
)
def test_right_pin_works_only_after_the_lock(pay_with_pin, clock, elapsed_minutes, expected_status_code):
    for _ in range(5):
        pay_with_pin(WRONG_PIN)
    clock.advance(minutes=elapsed_minutes)

    assert pay_with_pin(PIN).status_code == expected_status_code


def test_right_pin_resets_the_failure_count(pay_with_pin):
    for _ in range(4):
        pay_with_pin(WRONG_PIN)
    pay_with_pin(PIN)

    assert pay_with_pin(WRONG_PIN).json["details"] == {"attemptsRemaining": 4}


def test_twenty_parallel_wrong_pins_evaluate_five(sender, monkeypatch):
    evaluated_pins = []
    check_secret = pin.check_secret

    def record_evaluation(secret, secret_hash):
        evaluated_pins.append(secret)
        return check_secret(secret, secret_hash)

    monkeypatch.setattr(pin, "check_secret", record_evaluation)
    body = build_p2p_body(create_approved_user(), 1_000, WRONG_PIN)

    responses = post_in_parallel([("/p2p", body, build_headers(sender)) for _ in range(20)])

    assert len(evaluated_pins) == 5
    assert Counter(response.status_code for response in responses) == {422: 4, 423: 16}


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (UserStatus.PENDING_REVIEW, "user_not_approved"),
        (UserStatus.REJECTED, "user_not_approved"),
        (UserStatus.BLOCKED, "user_blocked"),
    ],
)
def test_only_approved_users_move_money(client, status, expected_code):
    sender = create_user(status, balance_cents=10_000)

    response = client.post("/p2p", json=build_p2p_body(create_approved_user(), 1_000), headers=build_headers(sender))

    assert (response.status_code, response.json["code"]) == (403, expected_code)
