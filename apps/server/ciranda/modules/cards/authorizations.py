"""Approves or declines purchases, and releases the holds of those that will not settle."""

from datetime import timedelta
from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.cards.models import CardPurchase, CardStatus, DeclineReason, PurchaseStatus
from ciranda.modules.cards.notifications import notify_decline, notify_purchase
from ciranda.modules.cards.purchases import (
    PurchaseEvent,
    apply_event,
    build_debit_instruction,
    link_debit,
    lock_purchase,
)
from ciranda.modules.cards.spending import compute_monthly_spending
from ciranda.modules.users.models import UserStatus
from ciranda.modules.users.service import lock_user

HOLD_DURATION = timedelta(days=7)


def authorize_purchase(event: PurchaseEvent) -> DeclineReason | None:
    """Return None to approve. Only a purchase's first authorisation is decided; a repeat gets the stored result."""
    purchase = lock_purchase(event)
    if purchase.status is PurchaseStatus.UNANNOUNCED:
        apply_event(purchase, event)
        decide_purchase(purchase)
    if purchase.status in (PurchaseStatus.REVERSED, PurchaseStatus.EXPIRED):
        return DeclineReason.ALREADY_REVERSED
    return purchase.decline_reason


def decide_purchase(purchase: CardPurchase) -> None:
    purchase.decline_reason = find_decline_reason(purchase)
    if purchase.decline_reason is not None:
        purchase.status = PurchaseStatus.DECLINED
        notify_decline(purchase)
        return

    link_debit(purchase, ledger.create_hold(build_debit_instruction(purchase, purchase.amount_cents)))
    purchase.status = PurchaseStatus.AUTHORIZED
    notify_purchase(purchase, "card_purchase_approved", purchase.amount_cents, purchase.transaction_id)


def find_decline_reason(purchase: CardPurchase) -> DeclineReason | None:
    card = purchase.card
    if card.status not in (CardStatus.ACTIVE, CardStatus.FROZEN):
        return DeclineReason.CARD_INACTIVE
    if card.owner.status is not UserStatus.APPROVED:
        return DeclineReason.USER_BLOCKED
    if card.status is CardStatus.FROZEN:
        return DeclineReason.CARD_FROZEN
    if (
        card.monthly_limit_cents is not None
        and compute_monthly_spending([card.id])[card.id] + purchase.amount_cents > card.monthly_limit_cents
    ):
        return DeclineReason.LIMIT_EXCEEDED
    if purchase.amount_cents > ledger.lock_accounts([card.account_id])[card.account_id].available_cents:
        return DeclineReason.INSUFFICIENT_FUNDS
    return None


def reverse_authorization(event: PurchaseEvent) -> None:
    """Cancel an authorisation, even one that has yet to arrive. A settled purchase needs a refund instead."""
    purchase = lock_purchase(event)
    if purchase.status in (PurchaseStatus.AUTHORIZED, PurchaseStatus.UNANNOUNCED):
        release_authorization(purchase, PurchaseStatus.REVERSED)


def expire_authorization(purchase_id: UUID) -> None:
    purchase = db.session.get_one(CardPurchase, purchase_id)
    lock_user(purchase.card.owner_id)
    db.session.refresh(purchase)
    if purchase.status is PurchaseStatus.AUTHORIZED and purchase.created_at + HOLD_DURATION <= get_current_time():
        release_authorization(purchase, PurchaseStatus.EXPIRED)
        publish_refetch(purchase.card.owner_id, Topic.CARDS)


def release_authorization(purchase: CardPurchase, status: PurchaseStatus) -> None:
    purchase.status = status
    if purchase.transfer_id is not None:
        ledger.release_hold(purchase.transfer_id)
        notify_purchase(purchase, "card_hold_released", purchase.amount_cents)
