from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ciranda.database import db
from ciranda.modules.cards.models import Card, CardKind, CardPurchase, CardStatus
from ciranda.translations import format_money
from dev.fakes.card_issuer import build_purchase, build_refund, generate_digits, send_issuer_event
from dev.simulator.actions import SimulatorError, SimulatorRequest, action

LISTED_ROW_COUNT = 40


class CardRequest(SimulatorRequest):
    card_id: UUID


class PurchaseRequest(CardRequest):
    amount_cents: int
    merchant_name: str = "Loja Central"
    dollar_amount: Decimal | None = None


class PurchaseEventRequest(SimulatorRequest):
    purchase_id: str
    event: Literal["settlements", "reversals", "refunds"]
    amount_cents: int | None = None


def load_context() -> dict[str, Any]:
    cards = db.session.scalars(
        select(Card)
        .options(joinedload(Card.owner))
        .where(Card.issuer_reference.is_not(None), Card.status != CardStatus.CANCELLED)
        .order_by(Card.created_at.desc())
        .limit(LISTED_ROW_COUNT)
    ).all()
    purchases = db.session.scalars(
        select(CardPurchase).order_by(CardPurchase.created_at.desc()).limit(LISTED_ROW_COUNT)
    )
    return {
        "card_labels": {card.id: describe_card(card) for card in cards},
        "physical_card_labels": {card.id: describe_card(card) for card in cards if card.kind is CardKind.PHYSICAL},
        "purchase_labels": {purchase.issuer_purchase_id: describe_purchase(purchase) for purchase in purchases},
    }


def describe_purchase(purchase: CardPurchase) -> str:
    return f"{purchase.merchant_name}, {format_money(purchase.amount_cents)}, {purchase.status}"


def describe_card(card: Card) -> str:
    return f"{card.owner.first_name}: {card.kind} {card.last4}, {card.status}"


def get_issued_card(card_id: UUID) -> Card:
    card = db.session.get(Card, card_id)
    if card is None or card.issuer_reference is None:
        raise SimulatorError(f"The issuer has no card_id={card_id}.")
    return card


def send_event(resource: str, body: dict[str, Any]) -> Any:
    response = send_issuer_event(resource, body)
    if response.status_code >= 400:
        raise SimulatorError(f"{resource} answered {response.status_code}: {response.text}")
    return response.get_json(silent=True)


@action("/cards/purchases")
def simulate_purchase(body: PurchaseRequest) -> dict[str, Any]:
    purchase = build_purchase(
        get_issued_card(body.card_id).issuer_reference,
        body.amount_cents,
        merchantName=body.merchant_name,
        foreignAmount={"currency": "USD", "value": body.dollar_amount} if body.dollar_amount else None,
    )
    reply = send_event("authorizations", purchase)
    message = "Approved." if reply["isApproved"] else f"Declined: {reply['declineReason']}."
    return {"message": message, "purchaseId": purchase["purchaseId"], **reply}


@action("/cards/purchase-events")
def send_purchase_event(body: PurchaseEventRequest) -> dict[str, Any]:
    purchase = db.session.scalar(select(CardPurchase).filter_by(issuer_purchase_id=body.purchase_id))
    if purchase is None:
        raise SimulatorError(f"No purchase has purchase_id={body.purchase_id}.")

    amount_cents = body.amount_cents or purchase.amount_cents - purchase.iof_cents
    event = build_purchase(
        purchase.card.issuer_reference,
        amount_cents,
        purchaseId=purchase.issuer_purchase_id,
        merchantName=purchase.merchant_name,
        merchantCategoryCode=purchase.merchant_category_code,
    )
    send_event(body.event, build_refund(event, amount_cents) if body.event == "refunds" else event)
    return {"message": f"Sent {format_money(amount_cents)} to {body.event}."}


@action("/cards/shipments")
def ship_card(body: CardRequest) -> dict[str, Any]:
    card = get_issued_card(body.card_id)
    send_event("shipments", {"cardReference": card.issuer_reference, "trackingCode": f"BR{generate_digits(9)}BR"})
    return {"message": f"Shipped. The card's last four digits are {card.last4}.", "last4": card.last4}
