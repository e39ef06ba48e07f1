from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.transfers import build_p2p_body
from tests.support.users import WRONG_PIN, create_approved_user, credit_account, get_main_account


def test_repeated_key_returns_the_same_payment_without_paying_again(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    body, headers = build_p2p_body(recipient, 3_000), build_headers(sender)
    first_response = client.post("/p2p", json=body, headers=headers)

    second_response = client.post("/p2p", json=body, headers=headers)

    assert second_response.json == first_response.json
    assert get_main_account(sender).balance_cents == 7_000


def test_parallel_requests_with_one_key_pay_once():
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    request = ("/p2p", build_p2p_body(recipient, 3_000), build_headers(sender))

    responses = post_in_parallel([request] * 10)

    assert len({response.json["transactionId"] for response in responses}) == 1
    assert get_main_account(sender).balance_cents == 7_000


def test_key_reused_with_another_body_is_a_conflict(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    headers = build_headers(sender)
    client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=headers)

    response = client.post("/p2p", json=build_p2p_body(recipient, 4_000), headers=headers)

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_keys_are_scoped_to_their_user(client):
    first_sender, second_sender = create_approved_user(5_000), create_approved_user(5_000)
    recipient = create_approved_user()

    for sender in (first_sender, second_sender):
        client.post("/p2p", json=build_p2p_body(recipient, 1_000), headers=build_headers(sender, "shared-key"))

    assert get_main_account(recipient).balance_cents == 2_000


def test_stored_refusal_is_replayed_after_its_cause_is_gone(client):
    sender, recipient = create_approved_user(balance_cents=2_000), create_approved_user()
    body, headers = build_p2p_body(recipient, 5_000), build_headers(sender)
    client.post("/p2p", json=body, headers=headers)
    credit_account(get_main_account(sender), 10_000)

    response = client.post("/p2p", json=body, headers=headers)

    assert (response.status_code, response.json["code"]) == (422, "insufficient_funds")


def test_wrong_pin_does_not_use_up_the_key(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    headers = build_headers(sender)
    client.post("/p2p", json=build_p2p_body(recipient, 3_000, WRONG_PIN), headers=headers)

    response = client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=headers)

    assert response.json["status"] == "completed"


def test_payment_without_a_key_is_refused(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    headers = {"Authorization": build_headers(sender)["Authorization"]}

    response = client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=headers)

    assert response.json["details"]["fields"] == [{"path": "Idempotency-Key", "type": "missing"}]


def test_lookup_returns_the_payment_of_a_key(client):
    sender, recipient = create_approved_user(balance_cents=10_000), create_approved_user()
    headers = build_headers(sender, "payment-key")
    payment = client.post("/p2p", json=build_p2p_body(recipient, 3_000), headers=headers).json

    response = client.get("/payments/payment-key", headers=headers)

    assert response.json == {"payment": payment, "refusal": None}


def test_lookup_returns_a_stored_refusal(client):
    sender, recipient = create_approved_user(balance_cents=2_000), create_approved_user()
    headers = build_headers(sender, "payment-key")
    client.post("/p2p", json=build_p2p_body(recipient, 5_000), headers=headers)

    response = client.get("/payments/payment-key", headers=headers)

    assert response.json["refusal"] == {
        "code": "insufficient_funds",
        "message": "Saldo insuficiente. Faltam R$\u00a030,00.",
        "details": {"availableCents": 2_000, "shortfallCents": 3_000},
    }


def test_lookup_of_an_unknown_key_is_not_found(client):
    response = client.get("/payments/unknown-key", headers=build_headers(create_approved_user()))

    assert response.status_code == 404
