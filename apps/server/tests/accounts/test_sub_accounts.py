from datetime import date

import pytest

from ciranda.ledger.models import AccountKind
from ciranda.modules.accounts.service import open_account
from dev.fakes.card_issuer import build_refund, send_issuer_event
from tests.support.cards import authorize_purchase, create_card, create_sub_account, list_cards, settle_purchase
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.users import create_approved_user, create_pending_user, get_main_account, list_transactions

TRIP = {"name": "Trip", "kind": "goal", "goalCents": 100_000, "goalDate": "2027-12-20"}


def list_account_names(client, user):
    return [account["name"] for account in client.get("/accounts", headers=build_headers(user)).json["items"]]


def test_create_sub_account_returns_its_fields_and_no_balance(client):
    response = client.post("/accounts", json=TRIP, headers=build_headers(create_approved_user()))

    assert {name: response.json[name] for name in [*TRIP, "balanceCents"]} == TRIP | {"balanceCents": 0}


def test_create_sub_account_links_a_card_with_the_given_name(client):
    user = create_approved_user()
    body = {"name": "Lucas", "kind": "family", "cardHolderName": "Lucas Alves"}

    account = client.post("/accounts", json=body, headers=build_headers(user)).json

    [card] = list_cards(client, user)
    assert (card["accountId"], card["holderName"], card["status"]) == (account["id"], "Lucas Alves", "active")


def test_repeated_key_creates_one_sub_account(client):
    user = create_approved_user()
    headers = build_headers(user)

    client.post("/accounts", json=TRIP, headers=headers)
    client.post("/accounts", json=TRIP, headers=headers)

    assert list_account_names(client, user) == ["", "Trip"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        pytest.param({"name": "  "}, "invalid_input", id="blank name"),
        pytest.param({"kind": "salary"}, "invalid_input", id="not a sub-account kind"),
        pytest.param({"goalCents": None}, "invalid_input", id="date without amount"),
        pytest.param({"goalDate": "2027-01-10"}, "goal_date_out_of_range", id="yesterday"),
        pytest.param({"goalDate": "2207-01-10"}, "goal_date_out_of_range", id="mistyped century"),
    ],
)
def test_create_sub_account_refuses_invalid_fields(client, overrides, expected_code):
    response = client.post("/accounts", json=TRIP | overrides, headers=build_headers(create_approved_user()))

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_pending_user_cannot_create_a_sub_account(client):
    response = client.post("/accounts", json=TRIP, headers=build_headers(create_pending_user()))

    assert response.status_code == 403


def test_parallel_requests_create_ten_sub_accounts_besides_the_salary_account():
    user = create_approved_user()
    open_account(AccountKind.SALARY, owner_id=user.id)

    responses = post_in_parallel([("/accounts", TRIP, build_headers(user)) for _ in range(12)])

    assert sorted(response.status_code for response in responses) == [200] * 10 + [409] * 2


def test_deleted_sub_account_does_not_count_towards_the_limit(client):
    user = create_approved_user()
    accounts = [create_sub_account(user) for _ in range(10)]
    client.delete(f"/accounts/{accounts[0].id}", headers=build_headers(user))

    response = client.post("/accounts", json=TRIP, headers=build_headers(user))

    assert response.status_code == 200


def test_update_replaces_the_name_and_removes_the_goal(client):
    user = create_approved_user()
    account = create_sub_account(user, goal_cents=100_000)

    client.put(f"/accounts/{account.id}", json={"name": "Rent", "kind": "personal"}, headers=build_headers(user))

    assert (account.name, account.kind, account.goal_cents) == ("Rent", "personal", None)


def test_update_accepts_an_unchanged_goal_date_that_has_passed(client, clock):
    user = create_approved_user()
    account = create_sub_account(user, goal_cents=100_000, goal_date=date(2027, 1, 12))
    clock.advance(days=5)

    response = client.put(
        f"/accounts/{account.id}", json=TRIP | {"goalDate": "2027-01-12"}, headers=build_headers(user)
    )

    assert response.status_code == 200


def test_main_account_cannot_be_deleted(client):
    user = create_approved_user()

    response = client.delete(f"/accounts/{get_main_account(user).id}", headers=build_headers(user))

    assert response.status_code == 404


def test_delete_refuses_a_sub_account_with_a_balance(client):
    user = create_approved_user()
    account = create_sub_account(user, balance_cents=20_000)

    response = client.delete(f"/accounts/{account.id}", headers=build_headers(user))

    assert (response.json["code"], response.json["details"]) == ("sub_account_not_empty", {"balanceCents": 20_000})


def test_delete_refuses_a_sub_account_with_a_hold(client):
    user = create_approved_user()
    account = create_sub_account(user, balance_cents=5_000)
    authorize_purchase(create_card(user, account), 5_000)

    response = client.delete(f"/accounts/{account.id}", headers=build_headers(user))

    assert (response.status_code, response.json["code"]) == (409, "sub_account_has_holds")


def test_delete_cancels_only_the_cards_of_that_sub_account(client):
    user = create_approved_user()
    account = create_sub_account(user)
    linked_card, main_card = create_card(user, account), create_card(user)

    client.delete(f"/accounts/{account.id}", headers=build_headers(user))

    assert (linked_card.status, main_card.status) == ("cancelled", "active")


def test_delete_keeps_the_history(client):
    user = create_approved_user()
    account = create_sub_account(user, balance_cents=5_000)
    settle_purchase(create_card(user, account), 5_000)

    client.delete(f"/accounts/{account.id}", headers=build_headers(user))

    assert list_account_names(client, user) == [""]
    assert [row.type for row in list_transactions(user)] == ["pix_in", "card"]


def test_refund_after_deletion_goes_to_the_main_account(client):
    user = create_approved_user()
    account = create_sub_account(user, balance_cents=5_000)
    purchase = settle_purchase(create_card(user, account), 5_000)
    client.delete(f"/accounts/{account.id}", headers=build_headers(user))

    send_issuer_event("refunds", build_refund(purchase, 5_000))

    assert get_main_account(user).balance_cents == 5_000
