from tests.support.client import build_headers
from tests.support.pix import create_pix_user, receive_pix


def get_activity(client, user, **query):
    return client.get("/pix/activity", query_string=query, headers=build_headers(user)).json


def test_activity_totals_count_only_today_in_sao_paulo(client, clock):
    user = create_pix_user()
    clock.advance(hours=11, minutes=59)
    receive_pix(user, 100)
    clock.advance(minutes=1)
    receive_pix(user, 200)
    receive_pix(user, 300)

    activity = get_activity(client, user)

    assert (activity["todayTotalCents"], activity["todayCount"]) == (500, 2)
    assert [payment["amountCents"] for payment in activity["recentPayments"]] == [300, 200, 100]


def test_activity_omits_payments_of_known_revision(client):
    user = create_pix_user()
    receive_pix(user, 100)
    revision = get_activity(client, user)["revision"]

    assert get_activity(client, user, revision=revision)["recentPayments"] is None


def test_activity_lists_payments_when_revision_is_stale(client):
    user = create_pix_user()
    revision = get_activity(client, user)["revision"]
    receive_pix(user, 100)

    assert len(get_activity(client, user, revision=revision)["recentPayments"]) == 1


def test_activity_excludes_other_users_payments(client):
    receive_pix(create_pix_user(), 100)

    assert get_activity(client, create_pix_user())["recentPayments"] == []
