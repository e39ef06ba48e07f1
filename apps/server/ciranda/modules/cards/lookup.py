"""Finds and locks cards."""

from uuid import UUID

from sqlalchemy import select

from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.modules.cards.errors import CardStatusError
from ciranda.modules.cards.models import Card, CardStatus
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user


def get_owned_card(user_id: UUID, card_id: UUID) -> Card:
    card = db.session.get(Card, card_id)
    if card is None or card.owner_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no card_id={card_id}")
    return card


def get_card_by_reference(issuer_reference: str) -> Card:
    card = db.session.scalar(select(Card).where(Card.issuer_reference == issuer_reference))
    if card is None:
        raise NotFoundError("no card has the given issuer_reference")
    return card


def lock_card(card: Card) -> User:
    """Lock and return the card's owner, and reload `card`, which may have changed during the wait."""
    owner = lock_user(card.owner_id)
    db.session.refresh(card)
    return owner


def require_status(card: Card, *allowed_statuses: CardStatus) -> None:
    if card.status not in allowed_statuses:
        raise CardStatusError(card)
