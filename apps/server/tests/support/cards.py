"""Factories of sub-accounts, cards and purchases. Each one commits."""

from ciranda.database import db
from ciranda.ledger import SystemAccount, compute_available_cents
from ciranda.ledger.models import AccountKind
from ciranda.modules.accounts.sub_accounts import SubAccountFields, open_sub_account
from ciranda.modules.cards import service
from ciranda.modules.cards.issuer_sync import sync_card
from dev.fakes.card_issuer import build_purchase, send_issuer_event
from tests.support.client import build_headers
from tests.support.users import ADDRESS, credit_account, get_main_account

DELIVERY_ADDRESS = {
    "postalCode": "50030230",
    "street": "Cais do Apolo",
    "number": "77",
    "complement": None,
    "neighborhood": "Recife",
    "city": "Recife",
    "state": "PE",
}
TEN_DOLLARS = {"currency": "USD", "value": "10.00"}


def create_sub_account(user, balance_cents=0, name="Trip", kind=AccountKind.GOAL, **goal):
    account = open_sub_account(user, SubAccountFields(name, kind, **goal))
    db.session.commit()
    if balance_cents:
        credit_account(account, balance_cents)
    return account


def create_card(user, account=None, delivery_address=None, **overrides):
    card = service.request_card(user, (account or get_main_account(user)).id, "Marina Alves", delivery_address)
    sync_card(card.id)
    for name, value in overrides.items():
        setattr(card, name, value)
    db.session.commit()
    return card


def create_physical_card(user, **overrides):
    return create_card(user, delivery_address=ADDRESS, **overrides)


def authorize_purchase(card, amount_cents, **overrides):
    """Return the purchase's body, for its later events."""
    purchase = build_purchase(card.issuer_reference, amount_cents, **overrides)
    assert send_issuer_event("authorizations", purchase).json["isApproved"]
    return purchase


def settle_purchase(card, amount_cents, **overrides):
    """Settle a purchase that had no authorisation, and return its body."""
    purchase = build_purchase(card.issuer_reference, amount_cents, **overrides)
    assert send_issuer_event("settlements", purchase).status_code == 204
    return purchase


def request_authorization(card, amount_cents, **overrides):
    """Return the decline reason, or None for an approval."""
    purchase = build_purchase(card.issuer_reference, amount_cents, **overrides)
    return send_issuer_event("authorizations", purchase).json["declineReason"]


def list_cards(client, user):
    return client.get("/cards", headers=build_headers(user)).json["items"]


def list_purchases(client, user, card):
    return client.get(f"/cards/{card.id}/purchases", headers=build_headers(user)).json["items"]


def get_total_shortfall_cents():
    return -compute_available_cents(SystemAccount.CARD_SHORTFALL.id)
