"""What a user's reserved funds are for."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from ciranda.database import db
from ciranda.ledger.models import IS_PENDING, Transaction, TransactionType


@dataclass(frozen=True)
class HoldTotal:
    account_id: UUID
    type: TransactionType
    amount_cents: int


def list_hold_totals(user_id: UUID) -> list[HoldTotal]:
    statement = (
        select(Transaction.account_id, Transaction.type, func.sum(Transaction.amount_cents))
        .where(Transaction.owner_id == user_id, IS_PENDING)
        .group_by(Transaction.account_id, Transaction.type)
        .order_by(Transaction.type)
    )
    return [HoldTotal(*row) for row in db.session.execute(statement)]
