from datetime import timedelta

from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.modules.cards.authorizations import HOLD_DURATION, expire_authorization
from ciranda.modules.cards.issuer_sync import sync_card
from ciranda.modules.cards.models import Card, CardPurchase, PurchaseStatus


@periodic_task(timedelta(minutes=1))
def sync_pending_cards() -> None:
    process_each(select(Card.id).where(Card.needs_issuer_sync), sync_card)


@periodic_task(timedelta(minutes=5))
def release_expired_holds() -> None:
    expired_purchase_ids = select(CardPurchase.id).where(
        CardPurchase.status == PurchaseStatus.AUTHORIZED, CardPurchase.created_at <= get_current_time() - HOLD_DURATION
    )
    process_each(expired_purchase_ids, expire_authorization)
