from functools import partial

from ciranda import ledger
from ciranda.database import db
from ciranda.modules.pix import tasks
from ciranda.modules.users.models import UserStatus
from dev.fakes.base import Fault
from dev.fakes.pix.network import deposit_salary
from tests.support.client import build_headers
from tests.support.concurrency import run_in_parallel
from tests.support.pix import create_pix_user
from tests.support.users import create_pending_user, list_notification_kinds


def get_balances(client, user):
    accounts = client.get("/accounts", headers=build_headers(user)).json["items"]
    return {account["kind"]: account["balanceCents"] for account in accounts}


def get_salary_account(client, user):
    return client.get("/salary-account", headers=build_headers(user))


def enable_automatic_transfer(client, user):
    client.patch("/salary-account", json={"isAutomaticTransferEnabled": True}, headers=build_headers(user))


def test_salary_account_has_bank_details(client):
    details = get_salary_account(client, create_pix_user()).json

    assert (details["bankName"], details["bankCode"], details["branch"]) == ("Banco Ipê", "901", "0001")


def test_pending_user_has_no_salary_account(client):
    assert get_salary_account(client, create_pending_user()).status_code == 404


def test_task_completes_unanswered_opening(client, partners):
    partners.pix.set_fault(Fault.TIMEOUT)
    user = create_pix_user()
    partners.pix.set_fault(Fault.NONE)

    tasks.open_salary_accounts.delay()

    assert get_salary_account(client, user).json["branch"] == "0001"


def test_salary_account_is_listed_after_first_deposit(client):
    user = create_pix_user()
    balances_before_deposit = get_balances(client, user)

    deposit_salary(user.id, 250_000)

    assert balances_before_deposit == {"main": 0}
    assert get_balances(client, user) == {"main": 0, "salary": 250_000}
    assert list_notification_kinds(user) == ["salary_received"]


def test_parallel_events_credit_once_per_event_id(client):
    user = create_pix_user()
    deposits = [partial(deposit_salary, user.id, 1_000, event_id=event_id) for event_id in ["a", "b"] * 3]

    assert run_in_parallel(deposits) == [204] * 6
    assert get_balances(client, user)["salary"] == 2_000


def test_automatic_transfer_moves_each_deposit_to_main_account(client):
    user = create_pix_user()
    enable_automatic_transfer(client, user)

    deposit_salary(user.id, 250_000)

    assert get_balances(client, user) == {"main": 250_000, "salary": 0}


def test_blocked_users_salary_stays_in_salary_account(client):
    user = create_pix_user()
    enable_automatic_transfer(client, user)
    user.status = UserStatus.BLOCKED
    db.session.commit()

    deposit_salary(user.id, 250_000)

    assert get_balances(client, user) == {"main": 0, "salary": 250_000}


def test_closed_users_salary_goes_to_suspense_account():
    user = create_pix_user()
    user.status = UserStatus.CLOSED
    db.session.commit()

    deposit_salary(user.id, 250_000)

    assert ledger.compute_available_cents(ledger.SystemAccount.SUSPENSE.id) == 250_000


def test_deposit_event_requires_signature(client):
    assert client.post("/partners/pix/salary-deposits", json={}).status_code == 401
