"""Writes the rows of users' statements, and publishes their refetch events."""

from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from ciranda.database import db, generate_id
from ciranda.ledger.instructions import StatementEntry
from ciranda.ledger.models import (
    Account,
    Direction,
    LedgerTransfer,
    Transaction,
    TransactionStatus,
    generate_receipt_code,
)
from ciranda.ledger.write_batch import Row, WriteBatch
from ciranda.live_events import Topic, publish_refetch


def add_statement_row(
    batch: WriteBatch, transfer: Row, account: Account | None, direction: Direction, entry: StatementEntry | None
) -> UUID | None:
    """Return the new transaction's id, or None when `account` is not a user's."""
    if account is None or account.owner_id is None:
        return None
    if entry is None:
        raise ValueError(f"account_id={account.id} belongs to a user, but has no entry for direction={direction}")

    transaction_id = generate_id()
    batch.statement_rows.append(
        {
            "id": transaction_id,
            "created_at": transfer["created_at"],
            "transfer_id": transfer["id"],
            "account_id": account.id,
            "owner_id": account.owner_id,
            "direction": direction,
            "amount_cents": transfer["amount_cents"],
            "fee_cents": 0,
            "status": TransactionStatus(transfer["status"]),
            "type": entry.type,
            "counterparty": entry.counterparty,
            "counterparty_tax_id": entry.counterparty_tax_id,
            "counterparty_institution": entry.counterparty_institution,
            "note": entry.note or None,
            "external_ref": entry.external_ref,
            "details": entry.details,
            "receipt_code": generate_receipt_code(),
        }
    )
    publish_refetch(account.owner_id, Topic.ACCOUNTS, Topic.TRANSACTIONS)
    return transaction_id


def update_statement_rows(
    transfer: LedgerTransfer,
    status: TransactionStatus,
    *,
    counterparty: str | None = None,
    external_ref: str | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    statement = select(Transaction).where(Transaction.transfer_id == transfer.id)
    for transaction in db.session.scalars(statement.execution_options(populate_existing=True)):
        transaction.status = status
        transaction.amount_cents = transfer.amount_cents
        transaction.counterparty = counterparty or transaction.counterparty
        transaction.external_ref = external_ref or transaction.external_ref
        transaction.details = transaction.details | to_jsonable_python(details or {})
        publish_refetch(transaction.owner_id, Topic.ACCOUNTS, Topic.TRANSACTIONS)
