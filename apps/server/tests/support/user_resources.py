"""A user who owns one resource of every kind that a route can name."""

from uuid import uuid4

from flask import current_app

from ciranda.database import db
from ciranda.modules.cards.models import CardPurchase
from tests.support import bills, cards, chat, merchants, peer_support, pix, transfers, withdrawals
from tests.support.client import build_headers
from tests.support.users import PIN, create_approved_user

# Every payable resource has this amount, so that one request body fits all of them.
PAYMENT_CENTS = 10_000


def send_request(user, method, path, body=None, idempotency_key=None):
    headers = build_headers(user, idempotency_key)
    response = current_app.test_client().open(path, method=method, json=body, headers=headers)
    assert response.status_code == 200, response.text
    return response.json


def get_first_id(user, path):
    return send_request(user, "GET", path)["items"][0]["id"]


def create_account_resources(user):
    sub_account = cards.create_sub_account(user, balance_cents=50_000)
    card = cards.create_card(user, sub_account)
    cards.authorize_purchase(card, 1_000)
    purchase_id = get_first_id(user, f"/cards/{card.id}/purchases")
    db.session.get_one(CardPurchase, purchase_id).shortfall_cents = PAYMENT_CENTS
    return {
        "account_id": sub_account.id,
        "source_account_id": sub_account.id,
        "destination_account_id": cards.create_sub_account(user, name="Reserve").id,
        "card_id": card.id,
        "purchase_id": purchase_id,
        "physical_card_id": cards.create_physical_card(user).id,
        "device_id": get_first_id(user, "/me/devices"),
        "thread_id": chat.create_thread(user).id,
    }


def create_payment_resources(user, merchant):
    merchants.create_merchant_payment(merchant, 1_000, payer=user)
    return {
        "transaction_id": pix.receive_pix(user, PAYMENT_CENTS).id,
        "notification_id": get_first_id(user, "/notifications"),
        "key_id": pix.get_default_key(user).id,
        "charge_id": pix.create_charge(user, 1_000).id,
        "quote_id": bills.look_up_bill(user, bills.issue_bill(PAYMENT_CENTS)).json["id"],
        "withdrawal_code_id": withdrawals.create_withdrawal_code(user).id,
    }


def create_transfer_resources(user):
    friend = create_approved_user(name="Carla Souza")
    idempotency_key = str(uuid4())
    send_request(user, "POST", "/p2p", {"phone": friend.phone, "amountCents": 1_000, "pin": PIN}, idempotency_key)
    request_body = {"contactId": transfers.create_contact(friend, user), "amountCents": 1_000}
    contact_id = transfers.create_contact(user, friend)
    sent_request = send_request(user, "POST", "/money-requests", request_body | {"contactId": contact_id})
    return {
        "idempotency_key": idempotency_key,
        "contact_id": contact_id,
        "recipient_id": transfers.post_lookup(user, contactId=contact_id).json["id"],
        "external_recipient_id": transfers.post_lookup(user, text=transfers.EXTERNAL_KEY).json["id"],
        "recent_recipient_id": get_first_id(user, "/recipients/recent"),
        "money_request_id": send_request(friend, "POST", "/money-requests", request_body)["id"],
        "sent_money_request_id": sent_request["id"],
    }


def create_support_resources(user, open_request):
    peer_support.add_share(open_request, 1_000, user)
    own_request, _supporters = peer_support.create_active_request(user, amount_cents=PAYMENT_CENTS)
    return {"request_id": own_request.id, "share_id": get_first_id(user, "/support/shares")}


def create_user_with_resources(name, merchant, open_request):
    """Return the user, and the ids of their resources by parameter name."""
    user = pix.create_pix_user(balance_cents=500_000, name=name, email=f"{uuid4().hex}@example.com")
    resource_ids = (
        create_support_resources(user, open_request)
        | create_payment_resources(user, merchant)
        | create_transfer_resources(user)
        | create_account_resources(user)
    )
    return user, {parameter_name: str(resource_id) for parameter_name, resource_id in resource_ids.items()}
