from ciranda.database import db
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.notifications.tasks import delete_old_notifications
from tests.support.client import build_headers
from tests.support.users import create_approved_user


def create_notification(user, sender_name="Carla Souza"):
    notification = notify_user(
        user.id, "transfer_received", SubjectType.TRANSACTION, sender_name=sender_name, amount_cents=3_000
    )
    db.session.commit()
    return notification


def get_summary(client, user):
    return client.get("/notifications/summary", headers=build_headers(user)).json


def test_notification_is_translated_when_read(client):
    user = create_approved_user()
    create_notification(user)

    response = client.get("/notifications", headers=build_headers(user) | {"Accept-Language": "en"})

    assert response.json["items"][0]["title"] == "You received R$\u00a030,00"


def test_list_is_paginated_newest_first(client):
    user = create_approved_user()
    oldest_notification = create_notification(user)
    create_notification(user)
    cursor = client.get("/notifications?limit=1", headers=build_headers(user)).json["nextCursor"]

    page = client.get("/notifications", query_string={"cursor": cursor}, headers=build_headers(user)).json

    assert [item["id"] for item in page["items"]] == [str(oldest_notification.id)]


def test_summary_gives_unread_count_and_latest_notification(client):
    user = create_approved_user()
    create_notification(user)
    latest_notification = create_notification(user)

    summary = get_summary(client, user)

    assert (summary["unreadCount"], summary["latest"]["id"]) == (2, str(latest_notification.id))


def test_summary_of_empty_inbox(client):
    assert get_summary(client, create_approved_user()) == {"unreadCount": 0, "latest": None}


def test_reading_one_notification_leaves_others_unread(client):
    user = create_approved_user()
    create_notification(user)
    notification = create_notification(user)

    client.post(f"/notifications/{notification.id}/read", headers=build_headers(user))

    assert get_summary(client, user)["unreadCount"] == 1


def test_reading_all_affects_only_own_notifications(client):
    user, other_user = create_approved_user(), create_approved_user()
    create_notification(user)
    create_notification(other_user)

    client.post("/notifications/read", headers=build_headers(user))

    assert (get_summary(client, user)["unreadCount"], get_summary(client, other_user)["unreadCount"]) == (0, 1)


def test_notification_is_deleted_after_a_year(client, clock):
    user = create_approved_user()
    create_notification(user)
    clock.advance(days=2)
    recent_notification = create_notification(user)
    clock.advance(days=364)

    delete_old_notifications()

    items = client.get("/notifications", headers=build_headers(user)).json["items"]
    assert [item["id"] for item in items] == [str(recent_notification.id)]
