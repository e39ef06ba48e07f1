"""Balances derived from transfers, and the check that stored balances agree with them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select

from ciranda.database import db
from ciranda.ledger.models import KINDS_WITHOUT_STORED_BALANCE, Account, LedgerTransfer, TransferStatus

MAXIMUM_REPORTED_MISMATCHES = 100


@dataclass(frozen=True)
class BalanceMismatch:
    account_id: UUID
    balance_cents: int
    expected_balance_cents: int
    held_cents: int
    expected_held_cents: int


class LedgerMismatchError(Exception):
    def __init__(self, mismatches: list[BalanceMismatch]) -> None:
        super().__init__(f"stored balances disagree with transfers: {mismatches}")


def select_transfer_sum(condition: ColumnElement[bool], status: TransferStatus) -> ColumnElement[int]:
    total_cents = func.coalesce(func.sum(LedgerTransfer.amount_cents), 0)
    return select(total_cents).where(condition, LedgerTransfer.status == status).scalar_subquery()


def select_balance(account_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    credit_cents = select_transfer_sum(LedgerTransfer.destination_account_id == account_id, TransferStatus.COMPLETED)
    debit_cents = select_transfer_sum(LedgerTransfer.source_account_id == account_id, TransferStatus.COMPLETED)
    return credit_cents - debit_cents


def select_held(account_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[int]:
    return select_transfer_sum(LedgerTransfer.source_account_id == account_id, TransferStatus.PENDING)


def compute_available_cents(account_id: UUID) -> int:
    """Return completed credits minus completed and pending debits. It can be negative where no balance is stored."""
    return int(db.session.scalars(select(select_balance(account_id) - select_held(account_id))).one())


def verify_ledger() -> None:
    """Raise unless every stored balance equals its completed transfers, and every held amount its pending debits."""
    expected_balance, expected_held = select_balance(Account.id), select_held(Account.id)
    statement = (
        select(Account.id, Account.balance_cents, expected_balance, Account.held_cents, expected_held)
        .where(Account.kind.not_in(KINDS_WITHOUT_STORED_BALANCE))
        .where(or_(Account.balance_cents != expected_balance, Account.held_cents != expected_held))
        .limit(MAXIMUM_REPORTED_MISMATCHES)
    )
    mismatches = [BalanceMismatch(*row) for row in db.session.execute(statement)]
    if mismatches:
        raise LedgerMismatchError(mismatches)
