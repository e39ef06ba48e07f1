import pytest

from ciranda.database import db
from ciranda.modules.users.errors import UserStatusChangedError
from ciranda.modules.users.models import UserStatus
from ciranda.use_cases.block_user import block_user, unblock_user
from tests.support.client import build_headers
from tests.support.users import PIN, create_approved_user, create_pending_user


def post_transfer(client, sender):
    body = {"phone": create_approved_user().phone, "amountCents": 1_000, "pin": PIN}
    return client.post("/p2p", json=body, headers=build_headers(sender))


def test_blocked_user_cannot_send_money(client):
    user = create_approved_user(balance_cents=5_000)
    block_user(user.id, "Suspeita de fraude")

    response = post_transfer(client, user)

    assert (response.status_code, response.json["code"]) == (403, "user_blocked")


def test_blocked_user_keeps_the_statement(client):
    user = create_approved_user(balance_cents=5_000)
    block_user(user.id, "Suspeita de fraude")

    assert len(client.get("/transactions", headers=build_headers(user)).json["items"]) == 1


def test_blocked_user_sees_the_reason_at_once(client, live_events):
    user = create_approved_user()

    block_user(user.id, "Suspeita de fraude")

    assert "me" in live_events.get_topics(user)
    assert client.get("/me", headers=build_headers(user)).json["blockReason"] == "Suspeita de fraude"


def test_block_survives_a_rollback_of_the_clean_up():
    user = create_approved_user()

    block_user(user.id, "Suspeita de fraude")
    db.session.rollback()

    assert user.status is UserStatus.BLOCKED


def test_unblocked_user_can_send_money(client):
    user = create_approved_user(balance_cents=5_000)
    block_user(user.id, "Suspeita de fraude")

    unblock_user(user.id)

    assert post_transfer(client, user).status_code == 200


@pytest.mark.parametrize(
    "decide", [unblock_user, lambda user_id: block_user(user_id, "Fraude")], ids=["unblock", "block"]
)
def test_pending_user_cannot_reach_approval_through_blocking(decide):
    user = create_pending_user()

    with pytest.raises(UserStatusChangedError):
        decide(user.id)
