from uuid import uuid4

import pytest

from ciranda.modules.users.models import UserStatus
from tests.support.chat import add_user_message, create_thread, resolve_thread
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.users import create_approved_user, create_user, list_transactions


def build_body(**overrides):
    return {"threadId": str(uuid4()), "clientMessageId": str(uuid4()), "text": "Preciso de ajuda"} | overrides


def send_message(client, user, **overrides):
    return client.post("/chat", json=build_body(**overrides), headers=build_headers(user))


def test_first_message_opens_thread(client):
    thread_id = str(uuid4())

    response = send_message(client, create_approved_user(), threadId=thread_id, subject="card", text=" Olá\nCiranda ")

    assert response.json["message"]["text"] == "Olá\nCiranda"
    assert {"id": thread_id, "subject": "card", "status": "open"}.items() <= response.json["thread"].items()


@pytest.mark.parametrize("status", [UserStatus.PENDING_REVIEW, UserStatus.REJECTED, UserStatus.BLOCKED])
def test_user_who_is_not_approved_can_write(client, status):
    assert send_message(client, create_user(status)).status_code == 200


def test_message_publishes_chat_topic(client, live_events):
    user = create_approved_user()

    send_message(client, user)

    assert live_events.get_topics(user) == {"chat"}


def test_parallel_requests_with_same_client_message_id_store_one_message():
    request = ("/chat", build_body(), build_headers(create_approved_user()))

    responses = post_in_parallel([request] * 4)

    assert len({response.json["message"]["id"] for response in responses}) == 1
    assert {response.json["thread"]["lastSequenceNumber"] for response in responses} == {1}


def test_message_reopens_resolved_thread(client):
    thread = create_thread(create_approved_user())
    resolve_thread(thread)

    response = send_message(client, thread.user, threadId=str(thread.id))

    assert response.json["thread"]["status"] == "open"


def test_later_message_keeps_waiting_time(clock):
    first_message_time = clock.get_current_time()
    thread = create_thread(create_approved_user())
    clock.advance(minutes=5)

    add_user_message(thread)

    assert thread.waiting_since == first_message_time


@pytest.mark.parametrize(
    ("text", "expected_status_code"),
    [("😀" * 2_000, 200), ("a" * 2_001, 422), (" \n ", 422)],
    ids=["at_maximum", "above_maximum", "blank"],
)
def test_message_length_is_bounded(client, text, expected_status_code):
    assert send_message(client, create_approved_user(), text=text).status_code == expected_status_code


def test_thread_of_another_user_is_not_found(client):
    thread = create_thread(create_approved_user())

    assert send_message(client, create_approved_user(), threadId=str(thread.id)).status_code == 404


def test_own_transaction_is_attached(client):
    user = create_approved_user(balance_cents=1_000)
    transaction_id = str(list_transactions(user)[0].id)

    response = send_message(client, user, subject="transaction", transactionId=transaction_id)

    assert response.json["thread"]["transactionId"] == transaction_id


def test_transaction_of_another_user_is_not_found(client):
    transaction = list_transactions(create_approved_user(balance_cents=1_000))[0]

    assert send_message(client, create_approved_user(), transactionId=str(transaction.id)).status_code == 404


def test_cash_subject_requires_withdrawal(client):
    user = create_approved_user(balance_cents=1_000)
    pix_id = str(list_transactions(user)[0].id)

    response = send_message(client, user, subject="cash_not_dispensed", transactionId=pix_id)

    assert response.json["code"] == "chat_invalid_attachment"


def test_eleventh_open_thread_is_refused(client):
    user = create_approved_user()
    for _ in range(10):
        create_thread(user)

    assert send_message(client, user).json["code"] == "chat_too_many_open_threads"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status_code"), [(59, 429), (60, 200)])
def test_messages_are_limited_to_30_a_minute(client, clock, elapsed_seconds, expected_status_code):
    thread = create_thread(create_approved_user())
    for _ in range(29):
        add_user_message(thread)
    clock.advance(seconds=elapsed_seconds)

    assert send_message(client, thread.user, threadId=str(thread.id)).status_code == expected_status_code
