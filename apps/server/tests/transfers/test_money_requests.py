import pytest

from ciranda.use_cases.block_user import block_user
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.transfers import create_contact
from tests.support.users import PIN, create_approved_user, get_main_account, list_notification_kinds


@pytest.fixture
def requester():
    return create_approved_user(name="Marina Alves")


@pytest.fixture
def payer():
    return create_approved_user(balance_cents=10_000, name="João Pereira")


@pytest.fixture
def post_request(client, requester, payer):
    body = {"contactId": create_contact(requester, payer, "Jô"), "amountCents": 3_000, "note": "Pizza"}
    return lambda headers=None: client.post("/money-requests", json=body, headers=headers or build_headers(requester))


@pytest.fixture
def path(post_request):
    return f"/money-requests/{post_request().json['id']}"


def post_action(client, user, path, action):
    return client.post(f"{path}/{action}", json={"pin": PIN}, headers=build_headers(user))


def list_awaiting_requests(client, user):
    return client.get("/money-requests?awaiting=true", headers=build_headers(user)).json["items"]


def test_payer_is_notified(payer, path):
    assert list_notification_kinds(payer) == ["money_requested"]


def test_each_party_sees_the_other(client, requester, payer, path):
    views = [client.get(path, headers=build_headers(user)).json for user in (requester, payer)]

    assert [(view["isIncoming"], view["counterparty"], view["isFirstTime"]) for view in views] == [
        (False, "Jô", False),
        (True, "Marina Alves", True),
    ]


def test_request_awaits_only_its_payer(client, requester, payer, path):
    assert [len(list_awaiting_requests(client, user)) for user in (requester, payer)] == [0, 1]


def test_repeated_key_creates_one_request(client, requester, payer, post_request):
    headers = build_headers(requester)

    post_request(headers)
    post_request(headers)

    assert len(list_awaiting_requests(client, payer)) == 1


def test_payment_moves_the_requested_amount(client, requester, payer, path):
    post_action(client, payer, path, "pay")

    assert get_main_account(requester).balance_cents == 3_000


def test_payment_notifies_the_requester(client, requester, payer, path):
    post_action(client, payer, path, "pay")

    assert list_notification_kinds(requester) == ["money_request_paid"]


def test_parallel_payments_pay_once(requester, payer, path):
    post_in_parallel([(f"{path}/pay", {"pin": PIN}, build_headers(payer)) for _ in range(3)])

    assert get_main_account(requester).balance_cents == 3_000


def test_refused_payment_leaves_the_request_open(client, payer, path):
    client.patch("/limits", json={"period": "day", "limitCents": 100}, headers=build_headers(payer))

    refusal = post_action(client, payer, path, "pay")

    assert (refusal.json["code"], len(list_awaiting_requests(client, payer))) == ("day_limit_exceeded", 1)


def test_declined_request_notifies_the_requester(client, requester, payer, path):
    post_action(client, payer, path, "decline")

    assert list_notification_kinds(requester) == ["money_request_declined"]


def test_cancelled_request_cannot_be_paid(client, requester, payer, path):
    post_action(client, requester, path, "cancel")

    assert post_action(client, payer, path, "pay").json["code"] == "money_request_cancelled"


def test_request_expires_after_seven_days(client, clock, payer, path):
    clock.advance(days=7)

    assert post_action(client, payer, path, "pay").json["code"] == "money_request_expired"
    assert list_awaiting_requests(client, payer) == []


@pytest.mark.parametrize("action", ["pay", "decline"])
def test_requester_cannot_answer_for_the_payer(client, requester, path, action):
    assert post_action(client, requester, path, action).status_code == 404


def test_third_party_cannot_read_the_request(client, path):
    assert client.get(path, headers=build_headers(create_approved_user())).status_code == 404


def test_amount_above_the_highest_limit_is_refused(client, requester, payer):
    body = {"contactId": create_contact(requester, payer), "amountCents": 5_000_001}

    response = client.post("/money-requests", json=body, headers=build_headers(requester))

    assert response.json["code"] == "money_request_too_high"


def test_fourth_unpaid_request_in_a_day_is_refused(post_request):
    assert [post_request().status_code for _ in range(4)] == [200, 200, 200, 429]


def test_blocking_the_requester_cancels_the_request(client, requester, payer, path):
    block_user(requester.id, "Fraude")

    assert client.get(path, headers=build_headers(payer)).json["status"] == "cancelled"
