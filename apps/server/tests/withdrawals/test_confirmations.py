import pytest

from ciranda.database import db
from ciranda.modules.users.models import UserStatus
from tests.support.client import build_headers
from tests.support.users import (
    build_cpf,
    create_approved_user,
    get_balance_and_hold,
    get_main_account,
    list_transactions,
)
from tests.support.withdrawals import (
    CONFIRMATION_REFERENCE,
    confirm_withdrawal,
    create_completed_withdrawal,
    create_withdrawal_code,
)

MISMATCH = {
    "code": "withdrawal_not_confirmed",
    "message": "Saque não autorizado. Confira o CPF, o valor e o código.",
    "details": {},
}
UNKNOWN_CPF = build_cpf(9_999_999)


@pytest.fixture
def user():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def withdrawal_code(user):
    return create_withdrawal_code(user, amount_cents=4_000)


def get_activity(client, user, cash_point_id):
    query = {"cashPointId": cash_point_id}
    return client.get("/cash-points/activity", query_string=query, headers=build_headers(user)).json


def test_confirmation_debits_the_account(user, withdrawal_code):
    response = confirm_withdrawal(user, withdrawal_code)

    assert (response.status_code, withdrawal_code.status) == (200, "used")
    assert get_balance_and_hold(user) == (6_000, 0)


def test_confirmation_names_the_cash_point_in_the_statement(user, withdrawal_code):
    confirm_withdrawal(user, withdrawal_code, reference="NSU-7")

    row = list_transactions(user)[-1]
    assert (row.status, row.counterparty, row.external_ref) == ("completed", "Mercado Jatobá", "NSU-7")


def test_confirmation_publishes_a_refetch(user, withdrawal_code, live_events):
    confirm_withdrawal(user, withdrawal_code)

    assert live_events.get_topics(user) == {"withdrawals", "accounts", "transactions", "notifications"}


def test_repeated_reference_gives_the_same_answer_after_the_deadline(user, withdrawal_code, clock):
    first = confirm_withdrawal(user, withdrawal_code, reference="NSU-7")
    clock.advance(hours=1)

    second = confirm_withdrawal(user, withdrawal_code, reference="NSU-7")

    assert (second.status_code, second.json) == (200, first.json)
    assert get_main_account(user).balance_cents == 6_000


def test_reference_cannot_be_reused_for_other_values(user, withdrawal_code):
    confirm_withdrawal(user, withdrawal_code, reference="NSU-7")

    assert confirm_withdrawal(user, withdrawal_code, reference="NSU-7", cash_point_id="P2").status_code == 409


def test_used_code_is_refused_under_a_new_reference(user, withdrawal_code):
    confirm_withdrawal(user, withdrawal_code)

    assert confirm_withdrawal(user, withdrawal_code).json == MISMATCH


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"code": "12345"}, id="code"),
        pytest.param({"amount_cents": 5_000}, id="amount"),
        pytest.param({"cpf": UNKNOWN_CPF}, id="cpf"),
    ],
)
def test_every_mismatch_has_the_same_answer(user, withdrawal_code, overrides):
    response = confirm_withdrawal(user, withdrawal_code, **overrides)

    assert (response.status_code, response.json, withdrawal_code.status) == (422, MISMATCH, "active")


def test_code_is_refused_with_another_users_cpf(withdrawal_code):
    assert confirm_withdrawal(create_approved_user(balance_cents=10_000), withdrawal_code).json == MISMATCH


def test_code_is_refused_at_its_deadline_before_any_task_runs(user, withdrawal_code, clock):
    clock.advance(minutes=30)

    assert confirm_withdrawal(user, withdrawal_code).json == MISMATCH


def test_code_of_a_blocked_user_is_refused(user, withdrawal_code):
    user.status = UserStatus.BLOCKED
    db.session.commit()

    assert confirm_withdrawal(user, withdrawal_code).json == MISMATCH


def test_five_mismatches_stop_even_the_right_code(user, withdrawal_code):
    for _ in range(5):
        confirm_withdrawal(user, withdrawal_code, amount_cents=5_000)

    assert confirm_withdrawal(user, withdrawal_code).status_code == 429


def test_attempt_limit_also_applies_to_a_cpf_without_an_account(user, withdrawal_code):
    status_codes = [confirm_withdrawal(user, withdrawal_code, cpf=UNKNOWN_CPF).status_code for _ in range(6)]

    assert status_codes == [422, 422, 422, 422, 422, 429]


def test_attempt_limit_ends_after_30_minutes(user, withdrawal_code, clock):
    for _ in range(5):
        confirm_withdrawal(user, withdrawal_code, amount_cents=5_000)
    clock.advance(minutes=30)

    assert confirm_withdrawal(user, create_withdrawal_code(user)).status_code == 200


def test_retries_of_one_mismatch_count_once(user, withdrawal_code):
    for _ in range(5):
        confirm_withdrawal(user, withdrawal_code, amount_cents=5_000, reference="NSU-7")

    assert confirm_withdrawal(user, withdrawal_code).status_code == 200


@pytest.mark.parametrize(
    "path", ["confirmations", "reversals", f"disputes/{'0' * 8}-0000-0000-0000-{'0' * 12}/rejection"]
)
def test_cash_network_route_refuses_an_unsigned_request(client, user, path):
    assert client.post(f"/partners/cash-network/{path}", json={}, headers=build_headers(user)).status_code == 401


def test_activity_gives_the_day_of_the_last_withdrawal_at_that_point(client, user, clock):
    create_completed_withdrawal(user)
    # 23:00 on the next day in São Paulo, when the UTC date is already the 13th.
    clock.advance(days=1, hours=11)
    create_completed_withdrawal(user, reference="NSU-2")

    assert get_activity(client, user, "P1") == {"lastWithdrawalDate": "2027-01-12"}
    assert get_activity(client, user, "P2") == {"lastWithdrawalDate": None}


def test_activity_ignores_a_withdrawal_whose_cash_did_not_come_out(client, user, partners):
    create_completed_withdrawal(user)
    partners.cash_network.reverse_withdrawal(CONFIRMATION_REFERENCE)

    assert get_activity(client, user, "P1") == {"lastWithdrawalDate": None}
