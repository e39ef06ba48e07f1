from ciranda import ledger
from ciranda.ledger.models import TransactionType
from ciranda.modules.registration.models import ReviewStatus
from ciranda.modules.users.models import UserStatus
from tests.support.client import build_headers
from tests.support.registration import create_registration, post_registration, post_sign_in
from tests.support.users import PIN, WRONG_PIN, create_approved_user, create_user, get_main_account, list_transactions


def post_closure(client, user, pin=PIN):
    return client.post("/me/closure", json={"pin": pin}, headers=build_headers(user))


def list_blockers(client, user):
    return client.get("/me/closure", headers=build_headers(user)).json["blockers"]


def build_withdrawal(user, amount_cents):
    return ledger.TransferInstruction(
        source_account_id=get_main_account(user).id,
        destination_account_id=ledger.SystemAccount.CASH_SETTLEMENT.id,
        amount_cents=amount_cents,
        debit_entry=ledger.StatementEntry(TransactionType.WITHDRAWAL, "Mercado Jatobá"),
    )


def test_closure_revokes_every_session(client):
    user = create_approved_user()
    other_headers = build_headers(user)

    post_closure(client, user)

    assert client.get("/me", headers=other_headers).status_code == 401


def test_closure_needs_the_pin(client):
    assert post_closure(client, create_approved_user(), WRONG_PIN).json["code"] == "wrong_pin"


def test_balance_prevents_closure(client):
    user = create_approved_user(balance_cents=1)

    response = post_closure(client, user)

    assert (response.status_code, response.json["details"]) == (409, {"blockerCodes": ["balance_left"]})


def test_blocker_states_its_amount(client):
    blockers = list_blockers(client, create_approved_user(balance_cents=1_250))

    assert "R$\u00a012,50" in blockers[0]["message"]


def test_held_funds_prevent_closure(client):
    user = create_approved_user(balance_cents=4_000)
    ledger.create_hold(build_withdrawal(user, 4_000))

    assert [blocker["code"] for blocker in list_blockers(client, user)] == ["funds_held"]


def test_blocked_user_cannot_close(client):
    assert post_closure(client, create_user(UserStatus.BLOCKED)).json["details"] == {"blockerCodes": ["user_blocked"]}


def test_closure_keeps_the_ledger_records(client):
    user = create_approved_user(balance_cents=4_000)
    ledger.post_transfer(build_withdrawal(user, 4_000))

    post_closure(client, user)

    assert (user.status, len(list_transactions(user))) == (UserStatus.CLOSED, 2)


def test_closed_account_cannot_sign_in(client):
    user = create_approved_user()
    post_closure(client, user)

    assert post_sign_in(user.phone).status_code == 401


def test_number_of_a_closed_account_can_register(client):
    user = create_approved_user()
    post_closure(client, user)

    assert post_registration(user.phone, cpf=user.cpf).status_code == 200


def test_closure_withdraws_a_pending_registration(client):
    registration = create_registration()

    post_closure(client, registration.user)

    assert registration.status is ReviewStatus.WITHDRAWN
