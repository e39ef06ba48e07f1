import pytest

from tests.support.chat import add_agent_reply, add_user_message, create_thread
from tests.support.client import build_headers
from tests.support.users import create_approved_user, list_notification_kinds


def get_json(client, user, path):
    return client.get(path, headers=build_headers(user)).json


def mark_read(client, thread, sequence_number):
    body = {"sequenceNumber": sequence_number}
    client.post(f"/chat/threads/{thread.id}/read", json=body, headers=build_headers(thread.user))


def test_threads_are_listed_by_latest_message(client, clock):
    user = create_approved_user()
    older_thread = create_thread(user)
    create_thread(user, "Segunda conversa")
    create_thread(create_approved_user(), "De outra pessoa")
    clock.advance(minutes=1)
    add_agent_reply(older_thread, "Resposta")

    threads = get_json(client, user, "/chat/threads")["items"]

    assert [thread["lastMessageText"] for thread in threads] == ["Resposta", "Segunda conversa"]


def test_messages_are_paginated_newest_first(client):
    thread = create_thread(create_approved_user(), "1")
    add_agent_reply(thread, "2")
    add_user_message(thread, "3")
    path = f"/chat/threads/{thread.id}/messages?limit=2"

    first_page = get_json(client, thread.user, path)
    second_page = get_json(client, thread.user, f"{path}&cursor={first_page['nextCursor']}")

    assert [message["text"] for message in first_page["items"] + second_page["items"]] == ["3", "2", "1"]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("path_suffix", ["", "/messages"])
def test_thread_of_another_user_is_not_found(client, path_suffix):
    thread = create_thread(create_approved_user())

    assert get_json(client, create_approved_user(), f"/chat/threads/{thread.id}{path_suffix}")["code"] == "not_found"


def test_unread_count_sums_replies_of_all_threads(client):
    user = create_approved_user()
    add_agent_reply(create_thread(user))
    add_agent_reply(create_thread(user))

    assert get_json(client, user, "/chat/unread") == {"unreadCount": 2}


def test_reply_after_read_position_stays_unread(client):
    thread = create_thread(create_approved_user())
    add_agent_reply(thread)
    add_agent_reply(thread)

    mark_read(client, thread, sequence_number=2)

    assert thread.unread_count == 1


def test_late_read_request_does_not_increase_unread_count(client):
    thread = create_thread(create_approved_user())
    add_agent_reply(thread)
    mark_read(client, thread, sequence_number=2)

    mark_read(client, thread, sequence_number=1)

    assert thread.unread_count == 0


def test_consecutive_replies_notify_once():
    thread = create_thread(create_approved_user())

    add_agent_reply(thread)
    add_agent_reply(thread)

    assert list_notification_kinds(thread.user) == ["chat_reply"]


def test_reading_thread_marks_its_notification_read(client):
    thread = create_thread(create_approved_user())
    add_agent_reply(thread)

    mark_read(client, thread, sequence_number=2)

    assert get_json(client, thread.user, "/notifications")["items"][0]["isRead"]
