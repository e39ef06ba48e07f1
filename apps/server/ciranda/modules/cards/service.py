"""A card's life cycle and controls."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import get_owned_account
from ciranda.modules.cards.errors import (
    CardCountLimitError,
    CardStatusError,
    PhysicalCardExistsError,
    WrongLastDigitsError,
)
from ciranda.modules.cards.issuer_sync import sync_card_in_background
from ciranda.modules.cards.lookup import get_owned_card, lock_card, require_status
from ciranda.modules.cards.models import Card, CardKind, CardStatus
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved

MAXIMUM_CARD_COUNT = 25


def list_cards(user_id: UUID) -> list[Card]:
    """Return the cards that are not cancelled, oldest first."""
    statement = select(Card).where(Card.owner_id == user_id, Card.status != CardStatus.CANCELLED)
    return list(db.session.scalars(statement.order_by(Card.created_at, Card.id)))


def request_card(
    user: User, account_id: UUID, holder_name: str, delivery_address: dict[str, Any] | None = None
) -> Card:
    """Add a card for the locked `user`: physical with a `delivery_address`, else virtual. The caller syncs it."""
    require_approved(user)
    account = get_owned_account(user.id, account_id)
    kind = CardKind.VIRTUAL if delivery_address is None else CardKind.PHYSICAL
    cards = list_cards(user.id)
    if len(cards) >= MAXIMUM_CARD_COUNT:
        raise CardCountLimitError(MAXIMUM_CARD_COUNT)
    if kind is CardKind.PHYSICAL and any(card.kind is kind and card.account_id == account.id for card in cards):
        raise PhysicalCardExistsError(account.id)

    card = Card(
        owner_id=user.id, account_id=account.id, kind=kind, holder_name=holder_name, delivery_address=delivery_address
    )
    db.session.add(card)
    db.session.flush()
    publish_refetch(user.id, Topic.CARDS)
    return card


def replace_card(user: User, card_id: UUID, delivery_address: dict[str, Any] | None) -> Card:
    """Cancel the locked user's card and add one with the same account, name and limit. The caller syncs it."""
    card = get_owned_card(user.id, card_id)
    if card.status is CardStatus.CANCELLED:
        raise CardStatusError(card)

    mark_cancelled(card)
    address = (delivery_address or card.delivery_address) if card.kind is CardKind.PHYSICAL else None
    replacement = request_card(user, card.account_id, card.holder_name, address)
    replacement.monthly_limit_cents = card.monthly_limit_cents
    return replacement


def freeze_card(user_id: UUID, card_id: UUID) -> Card:
    """Freezing only protects the user, so it works while they are blocked or their PIN is locked."""
    card = get_owned_card(user_id, card_id)
    lock_card(card)
    require_status(card, CardStatus.ACTIVE, CardStatus.FROZEN)
    return set_status(card, CardStatus.FROZEN)


def unfreeze_card(user_id: UUID, card_id: UUID) -> Card:
    card = get_owned_card(user_id, card_id)
    require_approved(lock_card(card))
    require_status(card, CardStatus.ACTIVE, CardStatus.FROZEN)
    return set_status(card, CardStatus.ACTIVE)


def set_monthly_limit(user_id: UUID, card_id: UUID, monthly_limit_cents: int | None) -> Card:
    card = get_owned_card(user_id, card_id)
    require_approved(lock_card(card))
    if card.status is CardStatus.CANCELLED:
        raise CardStatusError(card)

    card.monthly_limit_cents = monthly_limit_cents
    publish_refetch(user_id, Topic.CARDS)
    return card


def record_shipment(card: Card, tracking_code: str | None) -> None:
    lock_card(card)
    if card.kind is not CardKind.PHYSICAL:
        raise NotFoundError(f"card_id={card.id} is not a physical card")
    if card.status is not CardStatus.REQUESTED:
        return

    card.tracking_code = tracking_code
    card.shipped_at = get_current_time()
    set_status(card, CardStatus.SHIPPED)
    notify_user(card.owner_id, "card_shipped", SubjectType.CARD, card.id)


def activate_card(user_id: UUID, card_id: UUID, last4: str) -> Card:
    card = get_owned_card(user_id, card_id)
    require_approved(lock_card(card))
    require_status(card, CardStatus.SHIPPED, CardStatus.ACTIVE)
    if last4 != card.last4:
        raise WrongLastDigitsError(card.id)

    card.activated_at = card.activated_at or get_current_time()
    return set_status(card, CardStatus.ACTIVE)


def cancel_card(user_id: UUID, card_id: UUID) -> None:
    card = get_owned_card(user_id, card_id)
    lock_card(card)
    if card.status is not CardStatus.CANCELLED:
        mark_cancelled(card)


def cancel_cards(user_id: UUID, *, account_id: UUID | None = None) -> None:
    """Cancel the locked user's cards: those of `account_id`, or else all."""
    for card in list_cards(user_id):
        if account_id in (None, card.account_id):
            mark_cancelled(card)


def mark_cancelled(card: Card) -> None:
    card.needs_issuer_sync = True
    set_status(card, CardStatus.CANCELLED)
    sync_card_in_background(card)


def set_status(card: Card, status: CardStatus) -> Card:
    card.status = status
    publish_refetch(card.owner_id, Topic.CARDS)
    return card
