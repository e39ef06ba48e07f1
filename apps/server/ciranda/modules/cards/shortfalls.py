"""What users owe for purchases that settled above their available balance."""

from uuid import UUID

from sqlalchemy import Select, func, select

from ciranda import ledger
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import get_paying_account
from ciranda.modules.cards.errors import ShortfallChangedError
from ciranda.modules.cards.models import HAS_SHORTFALL, Card, CardPurchase
from ciranda.modules.cards.purchases import build_card_details
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.users.models import User


def select_shortfalls() -> Select[CardPurchase]:
    return select(CardPurchase).join(CardPurchase.card).where(HAS_SHORTFALL)


def find_oldest_shortfall(user_id: UUID) -> CardPurchase | None:
    statement = select_shortfalls().where(Card.owner_id == user_id)
    return db.session.scalar(statement.order_by(CardPurchase.created_at, CardPurchase.id).limit(1))


def sum_shortfalls(user_id: UUID | None = None) -> int:
    """Return what `user_id` owes, or what all users owe."""
    statement = select_shortfalls().with_only_columns(func.sum(CardPurchase.shortfall_cents))
    if user_id is not None:
        statement = statement.where(Card.owner_id == user_id)
    return int(db.session.scalar(statement) or 0)


def repay_shortfall(user: User, *, purchase_id: UUID, amount_cents: int, account_id: UUID | None) -> Outcome:
    purchase = db.session.get(CardPurchase, purchase_id)
    if purchase is None or purchase.card.owner_id != user.id:
        raise NotFoundError(f"user_id={user.id} has no purchase_id={purchase_id}")
    if amount_cents > purchase.shortfall_cents:
        raise ShortfallChangedError(amount_cents, purchase.shortfall_cents)

    details = build_card_details(purchase.card)
    transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=get_paying_account(user.id, account_id).id,
            destination_account_id=ledger.SystemAccount.CARD_SHORTFALL.id,
            amount_cents=amount_cents,
            debit_entry=ledger.StatementEntry(TransactionType.CARD, purchase.merchant_name, details=details),
        )
    )
    purchase.shortfall_cents -= amount_cents
    publish_refetch(user.id, Topic.CARDS)
    return Outcome(transaction_id=transfer.debit_transaction_id)
