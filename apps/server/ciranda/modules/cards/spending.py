"""A card's use of its monthly limit, derived from the ledger."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, func, select

from ciranda.clock import get_start_of_day
from ciranda.context import get_current_date
from ciranda.database import db
from ciranda.ledger import SystemAccount
from ciranda.ledger.models import LedgerTransfer, TransferStatus
from ciranda.modules.cards.models import CardPurchase, CardPurchaseTransfer


def compute_monthly_spending(card_ids: Collection[UUID]) -> dict[UUID, int]:
    """Return, by card id, the holds and debits of this month's purchases, less the refunds of those purchases."""
    month_start = get_start_of_day(get_current_date().replace(day=1))
    is_charge = LedgerTransfer.destination_account_id == SystemAccount.CARD_SETTLEMENT.id
    net_cents = func.sum(case((is_charge, LedgerTransfer.amount_cents), else_=-LedgerTransfer.amount_cents))
    purchase_totals = (
        # A refund above its purchase's amount must not free the limit that other purchases used.
        select(CardPurchase.card_id, func.greatest(net_cents, 0).label("cents"))
        .join_from(CardPurchase, CardPurchaseTransfer)
        .join(LedgerTransfer, LedgerTransfer.id == CardPurchaseTransfer.transfer_id)
        .where(CardPurchase.card_id.in_(card_ids), CardPurchase.created_at >= month_start)
        .where(LedgerTransfer.status != TransferStatus.FAILED)
        .group_by(CardPurchase.id)
        .subquery()
    )
    statement = select(purchase_totals.c.card_id, func.sum(purchase_totals.c.cents)).group_by(purchase_totals.c.card_id)
    return dict.fromkeys(card_ids, 0) | {card_id: int(cents) for card_id, cents in db.session.execute(statement)}
