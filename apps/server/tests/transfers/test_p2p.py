from tests.support.cards import create_sub_account
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.transfers import build_p2p_body
from tests.support.users import create_approved_user, create_pending_user, get_main_account, list_transactions


def test_p2p_moves_the_amount_between_main_accounts(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()

    client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=build_headers(sender))

    assert get_main_account(sender).balance_cents == 7_000
    assert get_main_account(recipient).balance_cents == 3_000


def test_p2p_appears_in_both_statements_with_no_fee(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()

    client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=build_headers(sender))

    rows = [list_transactions(sender)[-1], list_transactions(recipient)[-1]]
    assert [(row.type, row.amount_cents, row.fee_cents) for row in rows] == [
        ("p2p_out", 3_000, 0),
        ("p2p_in", 3_000, 0),
    ]


def test_p2p_refuses_a_transfer_to_oneself(client):
    sender = create_approved_user(balance_cents=10_000)

    response = client.post("/p2p", json=build_p2p_body(sender, 3_000), headers=build_headers(sender))

    assert (response.status_code, response.json["code"]) == (422, "self_transfer")


def test_p2p_refuses_a_recipient_who_is_not_approved(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_pending_user()

    response = client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=build_headers(sender))

    assert (response.status_code, response.json["code"]) == (404, "recipient_not_found")


def test_p2p_debits_the_chosen_sub_account(client):
    sender, recipient = create_approved_user(), create_approved_user()
    sub_account = create_sub_account(sender, balance_cents=5_000)
    body = build_p2p_body(recipient, 3_000) | {"accountId": sub_account.id}

    client.post("/p2p", json=body, headers=build_headers(sender))

    assert list_transactions(sender)[-1].account_id == sub_account.id
    assert get_main_account(recipient).balance_cents == 3_000


def test_p2p_refuses_to_pay_from_the_account_of_the_recipient(client):
    sender, recipient = create_approved_user(), create_approved_user(balance_cents=10_000)
    body = build_p2p_body(recipient, 3_000) | {"accountId": get_main_account(recipient).id}

    assert client.post("/p2p", json=body, headers=build_headers(sender)).status_code == 404


def test_p2p_runs_thirteen_statements(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    body, headers = build_p2p_body(recipient, 3_000), build_headers(sender)

    with capture_statements() as statements:
        client.post("/p2p", json=body, headers=headers)

    assert len(statements) == 13
