from datetime import date, timedelta

import pytest

from ciranda import ledger
from ciranda.clock import get_start_of_day
from ciranda.database import db
from ciranda.ledger.models import AccountKind
from ciranda.modules.accounts.service import open_account
from ciranda.modules.peer_support.repayment import calculate_payoff_cents
from ciranda.modules.peer_support.tasks import collect_installments, send_installment_reminders
from ciranda.use_cases.block_user import block_user
from tests.support.client import build_headers
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import SETTLEMENT_ACCOUNT_ID, build_instruction
from tests.support.peer_support import (
    add_share,
    build_share_body,
    create_active_request,
    create_request,
    pay_off,
    run_collection,
)
from tests.support.users import PIN, create_approved_user, credit_account, get_main_account, list_notification_kinds

# Of R$ 1,000 over 12 months at 2%, funded on 2027-01-11.
INSTALLMENT_CENTS = 9_456
FIRST_DUE_DATE = date(2027, 2, 11)
ONE_DAY = timedelta(days=1)


def reduce_balance_to(user, remaining_cents):
    account = get_main_account(user)
    ledger.post_transfer(build_instruction(account.id, SETTLEMENT_ACCOUNT_ID, account.balance_cents - remaining_cents))
    db.session.commit()


def list_balances(users):
    return [get_main_account(user).balance_cents for user in users]


def post_installment(client, request, number):
    path = f"/support/requests/{request.id}/installment-payments"
    return client.post(path, json={"number": number, "pin": PIN}, headers=build_headers(request.requester))


def post_payoff(client, request, amount_cents):
    path = f"/support/requests/{request.id}/payoff"
    return client.post(path, json={"amountCents": amount_cents, "pin": PIN}, headers=build_headers(request.requester))


@pytest.mark.parametrize(
    ("collection_date", "expected_cents"), [(FIRST_DUE_DATE - ONE_DAY, 100_000), (FIRST_DUE_DATE, 90_544)]
)
def test_installment_is_debited_on_its_due_date(collection_date, expected_cents):
    request, _supporters = create_active_request()

    run_collection(collection_date)

    assert get_main_account(request.requester).balance_cents == expected_cents


def test_installment_is_split_among_the_supporters_to_the_centavo():
    _request, supporters = create_active_request()

    run_collection(FIRST_DUE_DATE)

    assert list_balances(supporters) == [2_837, 2_837, 2_837, 945]


def test_share_paid_from_the_salary_account_returns_to_the_main_account(client):
    request, supporter = create_request(), create_approved_user()
    salary_account = open_account(AccountKind.SALARY, owner_id=supporter.id)
    credit_account(salary_account, 10_000)
    body = build_share_body(request, 10_000) | {"accountId": str(salary_account.id)}
    client.post("/support/shares", json=body, headers=build_headers(supporter))
    for _ in range(3):
        add_share(request, 30_000)

    pay_off(request)

    assert (salary_account.balance_cents, get_main_account(supporter).balance_cents) == (0, 10_000)


def test_payment_notifies_both_sides():
    request, supporters = create_active_request()

    run_collection(FIRST_DUE_DATE)

    assert list_notification_kinds(request.requester)[-1] == "support_installment_paid"
    assert list_notification_kinds(supporters[0])[-1] == "support_repayment_received"


def test_parallel_collections_debit_once(clock):
    request, _supporters = create_active_request()
    clock.advance(days=31)

    run_in_parallel([collect_installments.run] * 4)

    assert get_main_account(request.requester).balance_cents == 100_000 - INSTALLMENT_CENTS


@pytest.mark.parametrize(("allows_salary_debit", "expected_salary_cents"), [(True, 14_544), (False, 20_000)])
def test_salary_account_covers_the_rest_only_with_consent(allows_salary_debit, expected_salary_cents):
    request, _supporters = create_active_request(allows_salary_debit=allows_salary_debit)
    salary_account = open_account(AccountKind.SALARY, owner_id=request.requester_id)
    credit_account(salary_account, 20_000)
    reduce_balance_to(request.requester, 4_000)

    run_collection(FIRST_DUE_DATE)

    assert salary_account.balance_cents == expected_salary_cents


@pytest.mark.parametrize(
    ("collection_date", "expected_status"), [(FIRST_DUE_DATE, "active"), (FIRST_DUE_DATE + ONE_DAY, "late")]
)
def test_request_becomes_late_the_day_after_a_missed_due_date(collection_date, expected_status):
    request, _supporters = create_active_request()
    reduce_balance_to(request.requester, INSTALLMENT_CENTS - 1)

    run_collection(collection_date)

    assert request.status == expected_status


def test_hourly_retries_notify_the_requester_once():
    request, _supporters = create_active_request()
    reduce_balance_to(request.requester, 0)

    for _ in range(3):
        run_collection(FIRST_DUE_DATE)

    assert list_notification_kinds(request.requester).count("support_debit_failed") == 1


@pytest.mark.parametrize(("paid_count", "expected_status"), [(1, "late"), (2, "active")])
def test_request_is_active_again_only_when_all_arrears_are_paid(paid_count, expected_status):
    request, _supporters = create_active_request()
    reduce_balance_to(request.requester, 0)
    run_collection(date(2027, 3, 12))
    credit_account(get_main_account(request.requester), paid_count * INSTALLMENT_CENTS)

    run_collection(date(2027, 3, 13))

    assert request.status == expected_status


def test_blocked_requester_is_neither_debited_nor_late():
    request, _supporters = create_active_request()
    block_user(request.requester_id, "Em análise")
    db.session.commit()

    run_collection(FIRST_DUE_DATE + ONE_DAY)

    assert (request.status, get_main_account(request.requester).balance_cents) == ("active", 100_000)


@pytest.mark.parametrize(("elapsed_days", "expected_sms_count"), [(27, 0), (28, 1)])
def test_one_reminder_goes_by_sms_three_days_before(clock, partners, elapsed_days, expected_sms_count):
    request, _supporters = create_active_request()
    clock.advance(days=elapsed_days)

    send_installment_reminders.delay()
    send_installment_reminders.delay()

    assert len(partners.sms.list_messages(request.requester.phone)) == expected_sms_count


def test_installment_paid_in_advance_is_not_debited_again(client):
    request, _supporters = create_active_request()
    post_installment(client, request, 1)

    run_collection(FIRST_DUE_DATE)

    assert get_main_account(request.requester).balance_cents == 100_000 - INSTALLMENT_CENTS


def test_pay_now_is_refused_when_the_installment_was_debited_meanwhile(client):
    request, _supporters = create_active_request()
    run_collection(FIRST_DUE_DATE)

    assert post_installment(client, request, 1).json["code"] == "support_repayment_changed"


def test_payoff_charges_no_future_interest(client):
    request, supporters = create_active_request()
    run_collection(FIRST_DUE_DATE)
    credit_account(get_main_account(request.requester), 2_000)

    post_payoff(client, request, 92_544)

    assert (request.status, list_balances(supporters)) == ("repaid", [30_600, 30_600, 30_600, 10_200])


@pytest.mark.parametrize(
    ("credit_date", "payoff_date", "expected_cents"),
    [
        pytest.param(date(2027, 1, 11), date(2027, 1, 11), 100_000, id="on the day of the credit"),
        pytest.param(date(2027, 1, 11), date(2027, 2, 10), 101_935, id="30 of 31 days"),
        pytest.param(date(2027, 1, 31), date(2027, 2, 14), 101_000, id="14 of a clamped month's 28 days"),
        pytest.param(date(2027, 1, 11), date(2027, 2, 25), 102_926, id="one due installment and 14 of 28 days"),
    ],
)
def test_payoff_includes_the_interest_accrued_so_far(clock, credit_date, payoff_date, expected_cents):
    clock.set_time(get_start_of_day(credit_date))
    request, _supporters = create_active_request()

    clock.set_time(get_start_of_day(payoff_date))

    assert calculate_payoff_cents(request) == expected_cents


def test_payoff_of_another_amount_leaves_the_schedule_unchanged(client):
    request, _supporters = create_active_request()

    response = post_payoff(client, request, 99_999)

    assert (response.json["code"], request.installments[0].amount_cents) == ("support_repayment_changed", 9_456)


def test_request_runs_24_months_with_one_late_payment():
    request, supporters = create_active_request(installment_count=24)
    reduce_balance_to(request.requester, 0)
    statuses = []

    for installment in list(request.installments):
        payment_date = installment.due_date
        if installment.number == 7:
            payment_date += 10 * ONE_DAY
            run_collection(installment.due_date + ONE_DAY)
            statuses.append(request.status)
        credit_account(get_main_account(request.requester), installment.amount_cents)
        run_collection(payment_date)
        statuses.append(request.status)

    assert statuses == ["active"] * 6 + ["late"] + ["active"] * 17 + ["repaid"]
    assert list_balances([request.requester, *supporters]) == [0, 38_067, 38_067, 38_067, 12_689]
