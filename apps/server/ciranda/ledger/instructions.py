"""What callers pass to the ledger, and what it returns."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from ciranda.ledger.models import TransactionType


@dataclass(frozen=True)
class StatementEntry:
    """How one side of a transfer appears in its owner's statement and receipt."""

    type: TransactionType
    counterparty: str
    counterparty_tax_id: str | None = None
    counterparty_institution: str | None = None
    note: str | None = None
    external_ref: str | None = None
    details: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class TransferInstruction:
    """Each side that is a user's account needs its entry."""

    source_account_id: UUID
    destination_account_id: UUID
    amount_cents: int
    debit_entry: StatementEntry | None = None
    credit_entry: StatementEntry | None = None
    original_transfer_id: UUID | None = None


@dataclass(frozen=True)
class PostedTransfer:
    transfer_id: UUID
    debit_transaction_id: UUID | None
    credit_transaction_id: UUID | None
