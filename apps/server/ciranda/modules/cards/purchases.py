"""The purchase record that the issuer's events share."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from ciranda import ledger
from ciranda.context import get_settings
from ciranda.database import db
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.cards.lookup import get_card_by_reference, get_owned_card, lock_card
from ciranda.modules.cards.models import Card, CardPurchase, CardPurchaseTransfer, PurchaseStatus
from ciranda.pagination import Page, PageRequest, fetch_page


@dataclass(frozen=True, kw_only=True)
class PurchaseEvent:
    """Every event describes the whole purchase, so that any of them can arrive first."""

    card_reference: str
    purchase_id: str
    # In reais, without IOF.
    amount_cents: int
    merchant_name: str
    merchant_category_code: str
    original_currency: str | None = None
    original_amount: Decimal | None = None


def list_purchases(user_id: UUID, card_id: UUID, page_request: PageRequest) -> Page[CardPurchase]:
    statement = select(CardPurchase).where(CardPurchase.card_id == get_owned_card(user_id, card_id).id)
    return fetch_page(statement, (CardPurchase.created_at, CardPurchase.id), page_request)


def lock_purchase(event: PurchaseEvent) -> CardPurchase:
    """Lock the card's owner and return the event's purchase, adding it as unannounced if it is new."""
    card = get_card_by_reference(event.card_reference)
    lock_card(card)
    publish_refetch(card.owner_id, Topic.CARDS)
    statement = select(CardPurchase).filter_by(card_id=card.id, issuer_purchase_id=event.purchase_id)
    purchase = db.session.scalar(statement.execution_options(populate_existing=True))
    if purchase is None:
        purchase = CardPurchase(card=card, issuer_purchase_id=event.purchase_id, status=PurchaseStatus.UNANNOUNCED)
        apply_event(purchase, event)
        db.session.add(purchase)
        db.session.flush()
    return purchase


def apply_event(purchase: CardPurchase, event: PurchaseEvent) -> None:
    """Copy the merchant and the amounts, and add IOF to a foreign purchase at the rate of its first event."""
    purchase.merchant_name = event.merchant_name
    purchase.merchant_category_code = event.merchant_category_code
    if event.original_currency is not None:
        purchase.original_currency = event.original_currency
        purchase.original_amount = event.original_amount
        purchase.iof_rate = get_settings().card_iof_rate if purchase.iof_rate is None else purchase.iof_rate
    purchase.iof_cents = int((event.amount_cents * (purchase.iof_rate or Decimal(0))).to_integral_value(ROUND_HALF_UP))
    purchase.amount_cents = event.amount_cents + purchase.iof_cents


def build_card_details(card: Card) -> dict[str, Any]:
    return {"card_id": card.id, "card_last4": card.visible_last4}


def build_receipt_details(purchase: CardPurchase) -> dict[str, Any]:
    details = build_card_details(purchase.card)
    if purchase.original_currency is not None:
        details |= {
            "original_currency": purchase.original_currency,
            "original_amount": purchase.original_amount,
            "iof_cents": purchase.iof_cents,
            "iof_rate": purchase.iof_rate,
        }
    return details


def build_debit_instruction(purchase: CardPurchase, amount_cents: int) -> ledger.TransferInstruction:
    entry = ledger.StatementEntry(
        TransactionType.CARD,
        purchase.merchant_name,
        external_ref=purchase.issuer_purchase_id,
        details=build_receipt_details(purchase),
    )
    return ledger.TransferInstruction(
        source_account_id=purchase.card.account_id,
        destination_account_id=ledger.SystemAccount.CARD_SETTLEMENT.id,
        amount_cents=amount_cents,
        debit_entry=entry,
    )


def link_transfer(purchase: CardPurchase, transfer: ledger.PostedTransfer) -> None:
    db.session.add(CardPurchaseTransfer(purchase_id=purchase.id, transfer_id=transfer.transfer_id))


def link_debit(purchase: CardPurchase, transfer: ledger.PostedTransfer) -> None:
    link_transfer(purchase, transfer)
    purchase.transfer_id = transfer.transfer_id
    purchase.transaction_id = transfer.debit_transaction_id
