"""Sends card orders and cancellations to the issuer, until it confirms them."""

import logging
from uuid import UUID

from celery import shared_task

from ciranda.background import enqueue_after_commit
from ciranda.context import get_current_time, get_partners
from ciranda.database import db
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.cards.lookup import lock_card
from ciranda.modules.cards.models import Card, CardKind, CardStatus
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.partners.card_issuer import CardOrder, IssuedCard
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError

logger = logging.getLogger(__name__)


def sync_card(card_id: UUID) -> None:
    """Commit, then call the issuer outside any transaction. An unknown outcome is left to the periodic task."""
    card = db.session.get_one(Card, card_id, populate_existing=True)
    db.session.commit()
    if not card.needs_issuer_sync:
        return

    try:
        if card.status is CardStatus.CANCELLED:
            send_cancellation(card)
        else:
            send_order(card)
    except PartnerUnavailableError as error:
        logger.warning("card_id=%s stays unsynced: %s", card_id, error)
    db.session.commit()


sync_card_task = shared_task(sync_card)


def sync_card_in_background(card: Card) -> None:
    enqueue_after_commit(sync_card_task, card.id)


def send_cancellation(card: Card) -> None:
    previous_reference = card.issuer_reference
    get_partners().card_issuer.cancel_card(card.id)
    lock_card(card)
    # An order that completed during the call may have reached the issuer after this cancellation.
    card.needs_issuer_sync = card.issuer_reference != previous_reference


def send_order(card: Card) -> None:
    order = CardOrder.model_validate(card, from_attributes=True)
    try:
        issued_card = get_partners().card_issuer.issue_card(card.id, order)
    except PartnerRejectedError:
        record_rejection(card)
    else:
        record_issuance(card, issued_card)
    publish_refetch(card.owner_id, Topic.CARDS)


def record_issuance(card: Card, issued_card: IssuedCard) -> None:
    lock_card(card)
    card.issuer_reference = issued_card.reference
    card.last4 = issued_card.last4
    # The cancellation of a card may have reached the issuer before this order did.
    card.needs_issuer_sync = card.status is CardStatus.CANCELLED
    if card.kind is CardKind.VIRTUAL and card.status is CardStatus.REQUESTED:
        card.status = CardStatus.ACTIVE
        card.activated_at = get_current_time()


def record_rejection(card: Card) -> None:
    lock_card(card)
    if card.status is CardStatus.REQUESTED:
        card.status = CardStatus.CANCELLED
        card.needs_issuer_sync = False
        notify_user(card.owner_id, "card_order_rejected", SubjectType.CARD, card.id)
