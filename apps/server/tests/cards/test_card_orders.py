import pytest

from ciranda.database import db
from ciranda.modules.cards import issuer_sync, service
from ciranda.modules.cards.models import Card, CardStatus
from ciranda.modules.cards.tasks import sync_pending_cards
from dev.fakes.base import Fault
from dev.fakes.card_issuer import build_reference, send_issuer_event
from tests.support.cards import DELIVERY_ADDRESS, create_card, create_physical_card, create_sub_account, list_cards
from tests.support.client import build_headers
from tests.support.users import (
    PIN,
    WRONG_PIN,
    create_approved_user,
    create_pending_user,
    get_main_account,
    list_notification_kinds,
)

PHYSICAL = {"kind": "physical", "deliveryAddress": DELIVERY_ADDRESS}


def order_card(client, user, headers=None, **overrides):
    body = {"accountId": get_main_account(user).id, "kind": "virtual", "holderName": "Marina Alves"} | overrides
    return client.post("/cards", json=body, headers=headers or build_headers(user))


def ship_card(card):
    return send_issuer_event("shipments", {"cardReference": card.issuer_reference, "trackingCode": "AB123456789BR"})


def activate_card(client, user, card, **overrides):
    body = {"last4": card.last4, "pin": PIN} | overrides
    return client.post(f"/cards/{card.id}/activation", json=body, headers=build_headers(user))


def test_virtual_card_is_active_with_the_issuers_last_digits(client, partners):
    card = order_card(client, create_approved_user()).json

    [issuer_card] = partners.card_issuer.cards.list_all()
    assert (card["status"], card["last4"]) == ("active", issuer_card.number[-4:])


def test_repeated_key_creates_one_card(client):
    user = create_approved_user()
    headers = build_headers(user)

    order_card(client, user, headers)
    order_card(client, user, headers)

    assert len(list_cards(client, user)) == 1


def test_card_on_another_users_account_is_not_found(client):
    other_account = get_main_account(create_approved_user())

    assert order_card(client, create_approved_user(), accountId=other_account.id).status_code == 404


def test_card_count_is_limited(client):
    user = create_approved_user()
    for _ in range(25):
        create_card(user)

    assert order_card(client, user).json["code"] == "card_count_limit_reached"


@pytest.mark.parametrize("fault", [Fault.TIMEOUT, Fault.LOST_REPLY])
def test_unanswered_order_is_completed_once_by_the_task(client, partners, fault):
    user = create_approved_user()
    partners.card_issuer.set_fault(fault)
    first_status = order_card(client, user).json["status"]
    partners.card_issuer.set_fault(Fault.NONE)

    sync_pending_cards.delay()

    assert (first_status, list_cards(client, user)[0]["status"]) == ("requested", "active")
    assert len(partners.card_issuer.cards.list_all()) == 1


def test_rejected_order_leaves_no_card(client, partners):
    user = create_approved_user()
    partners.card_issuer.set_fault(Fault.REJECT)

    response = order_card(client, user)

    assert (response.json["code"], list_cards(client, user)) == ("card_order_rejected", [])


def test_pending_user_cannot_request_a_physical_card(client):
    assert order_card(client, create_pending_user(), **PHYSICAL).status_code == 403


def test_physical_card_needs_a_delivery_address(client):
    assert order_card(client, create_approved_user(), kind="physical").status_code == 422


def test_physical_card_is_requested_for_the_given_address(client, partners):
    card = order_card(client, create_approved_user(), **PHYSICAL).json

    [issuer_card] = partners.card_issuer.cards.list_all()
    assert (card["status"], issuer_card.order.delivery_address.street) == ("requested", "Cais do Apolo")


def test_account_has_at_most_one_physical_card(client):
    user = create_approved_user()
    create_physical_card(user)

    assert order_card(client, user, **PHYSICAL).json["code"] == "physical_card_exists"


def test_shipped_card_shows_its_tracking_code_but_not_its_last_digits(client):
    user = create_approved_user()

    ship_card(create_physical_card(user))

    [card] = list_cards(client, user)
    assert (card["status"], card["trackingCode"], card["last4"]) == ("shipped", "AB123456789BR", None)


def test_repeated_shipment_neither_deactivates_nor_notifies_again(client):
    user = create_approved_user()
    card = create_physical_card(user)
    ship_card(card)
    activate_card(client, user, card)

    ship_card(card)

    assert (card.status, list_notification_kinds(user)) == ("active", ["card_shipped"])


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"last4": "0000"}, "wrong_last_digits"), ({"pin": WRONG_PIN}, "wrong_pin")],
)
def test_activation_needs_the_last_digits_and_the_pin(client, overrides, expected_code):
    user = create_approved_user()
    card = create_physical_card(user, last4="4821")
    ship_card(card)

    response = activate_card(client, user, card, **overrides)

    assert (response.json["code"], card.status) == (expected_code, "shipped")


def test_card_cannot_be_activated_before_it_ships(client):
    user = create_approved_user()

    assert activate_card(client, user, create_physical_card(user)).status_code == 409


def test_replacement_cancels_the_old_card(client):
    user = create_approved_user()
    old_card = create_card(user)

    client.post(f"/cards/{old_card.id}/replacement", json={}, headers=build_headers(user))

    assert old_card.status == "cancelled"


def test_replacement_keeps_the_account_and_limit(client):
    user = create_approved_user()
    account = create_sub_account(user)
    old_card = create_card(user, account, monthly_limit_cents=10_000)

    client.post(f"/cards/{old_card.id}/replacement", json={}, headers=build_headers(user))

    [card] = list_cards(client, user)
    assert (card["status"], card["accountId"], card["monthlyLimitCents"]) == ("active", str(account.id), 10_000)


def test_physical_replacement_goes_to_the_new_address(client):
    user = create_approved_user()
    path = f"/cards/{create_physical_card(user).id}/replacement"

    card = client.post(path, json={"deliveryAddress": DELIVERY_ADDRESS}, headers=build_headers(user)).json

    assert (card["kind"], card["status"], card["deliveryAddress"]) == ("physical", "requested", DELIVERY_ADDRESS)


def test_cancellation_reaches_the_issuer_after_an_outage(client, partners):
    user = create_approved_user()
    card = create_card(user)
    partners.card_issuer.set_fault(Fault.TIMEOUT)
    client.delete(f"/cards/{card.id}", headers=build_headers(user))
    partners.card_issuer.set_fault(Fault.NONE)

    sync_pending_cards.delay()

    assert partners.card_issuer.get_card(card.issuer_reference).is_cancelled


def test_cancellation_that_arrives_before_its_order_is_resent(app, partners, monkeypatch):
    user = create_approved_user()
    card = service.request_card(user, get_main_account(user).id, "Marina Alves")
    card.status = CardStatus.CANCELLED

    def complete_order_after_cancellation(card_id):
        with app.app_context():
            issuer_sync.send_order(db.session.get_one(Card, card_id))
            db.session.commit()

    with monkeypatch.context() as patch:
        patch.setattr(partners.card_issuer, "cancel_card", complete_order_after_cancellation)
        issuer_sync.sync_card(card.id)
    sync_pending_cards.delay()

    assert partners.card_issuer.get_card(build_reference(card.id)).is_cancelled
