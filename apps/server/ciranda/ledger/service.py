"""The only code that writes a balance."""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from ciranda.context import get_current_time
from ciranda.database import db, generate_id
from ciranda.ledger.errors import AccountClosedError, InsufficientFundsError
from ciranda.ledger.instructions import PostedTransfer, StatementEntry, TransferInstruction
from ciranda.ledger.locks import lock_accounts, lock_transfers
from ciranda.ledger.models import Account, Direction, LedgerTransfer, TransactionStatus, TransferStatus
from ciranda.ledger.reversals import mark_fully_refunded, require_refundable
from ciranda.ledger.statement_rows import add_statement_row, update_statement_rows
from ciranda.ledger.system_accounts import SystemAccount
from ciranda.ledger.write_batch import Row, WriteBatch

LockedAccounts = Mapping[UUID, Account]


def post_transfers(instructions: Sequence[TransferInstruction]) -> list[PostedTransfer]:
    """Move money in the given order. Pass every transfer of an operation in one call, so that it locks once."""
    posted_transfers = post_locked_transfers(instructions, lock_instructions(instructions))
    if refund_cents_by_transfer_id := sum_refunds_by_original(instructions):
        mark_fully_refunded(refund_cents_by_transfer_id.keys())
    return posted_transfers


def post_locked_transfers(
    instructions: Sequence[TransferInstruction], accounts: LockedAccounts
) -> list[PostedTransfer]:
    """For a caller that already has the result of `lock_accounts` for every account. Refunds need `post_transfers`."""
    batch = WriteBatch()
    posted_transfers = [add_completed_transfer(batch, instruction, accounts) for instruction in instructions]
    batch.write_rows()
    return posted_transfers


def post_transfer(instruction: TransferInstruction) -> PostedTransfer:
    return post_transfers([instruction])[0]


def reverse_transfer(
    transfer_id: UUID,
    amount_cents: int,
    *,
    debit_entry: StatementEntry | None = None,
    credit_entry: StatementEntry | None = None,
) -> PostedTransfer:
    """Send all or part of a completed transfer back to its source."""
    original = db.session.get_one(LedgerTransfer, transfer_id)
    return post_transfer(
        TransferInstruction(
            source_account_id=original.destination_account_id,
            destination_account_id=original.source_account_id,
            amount_cents=amount_cents,
            debit_entry=debit_entry,
            credit_entry=credit_entry,
            original_transfer_id=transfer_id,
        )
    )


def create_hold(instruction: TransferInstruction) -> PostedTransfer:
    """Reserve funds for a transfer to a system account. `complete_hold` or `release_hold` resolves it, once."""
    accounts = lock_instructions([instruction])
    if instruction.destination_account_id in accounts:
        raise ValueError(f"destination_account_id={instruction.destination_account_id} of a hold stores a balance")

    batch = WriteBatch()
    source = accounts.get(instruction.source_account_id)
    if source is not None:
        require_funds(source, instruction.amount_cents)
        batch.adjust_account(source, held_cents=instruction.amount_cents)
    transfer = add_transfer(batch, instruction, instruction.destination_account_id, TransferStatus.PENDING)
    transaction_id = add_statement_row(batch, transfer, source, Direction.OUT, instruction.debit_entry)
    batch.write_rows()
    return PostedTransfer(transfer["id"], transaction_id, None)


def complete_hold(
    transfer_id: UUID,
    *,
    amount_cents: int | None = None,
    counterparty: str | None = None,
    external_ref: str | None = None,
    details: dict[str, Any] | None = None,
) -> None:
    """Debit a hold. `amount_cents` replaces the held amount; the other values update its statement row."""
    transfer, source = resolve_hold(transfer_id, TransferStatus.COMPLETED)
    transfer.amount_cents = amount_cents or transfer.amount_cents
    if source is not None:
        require_funds(source, transfer.amount_cents)
        source.balance_cents -= transfer.amount_cents
    update_statement_rows(
        transfer, TransactionStatus.COMPLETED, counterparty=counterparty, external_ref=external_ref, details=details
    )
    if transfer.original_transfer_id is not None:
        mark_fully_refunded([transfer.original_transfer_id])


def release_hold(transfer_id: UUID, *, details: dict[str, Any] | None = None) -> None:
    transfer, _source = resolve_hold(transfer_id, TransferStatus.FAILED)
    update_statement_rows(transfer, TransactionStatus.FAILED, details=details)


def sum_refunds_by_original(instructions: Sequence[TransferInstruction]) -> Counter[UUID]:
    cents_by_transfer_id = Counter[UUID]()
    for instruction in instructions:
        if instruction.original_transfer_id is not None:
            cents_by_transfer_id[instruction.original_transfer_id] += instruction.amount_cents
    return cents_by_transfer_id


def lock_instructions(instructions: Sequence[TransferInstruction]) -> LockedAccounts:
    if refund_cents_by_transfer_id := sum_refunds_by_original(instructions):
        require_refundable(refund_cents_by_transfer_id)
    account_ids = set()
    for instruction in instructions:
        account_ids |= {instruction.source_account_id, instruction.destination_account_id}
    return lock_accounts(account_ids)


def add_completed_transfer(
    batch: WriteBatch, instruction: TransferInstruction, accounts: LockedAccounts
) -> PostedTransfer:
    source = accounts.get(instruction.source_account_id)
    if source is not None:
        require_funds(source, instruction.amount_cents)
        batch.adjust_account(source, balance_cents=-instruction.amount_cents)

    destination_id = choose_open_destination(instruction.destination_account_id, accounts)
    destination = accounts.get(destination_id)
    if destination is not None:
        batch.adjust_account(destination, balance_cents=instruction.amount_cents)

    transfer = add_transfer(batch, instruction, destination_id, TransferStatus.COMPLETED)
    return PostedTransfer(
        transfer["id"],
        add_statement_row(batch, transfer, source, Direction.OUT, instruction.debit_entry),
        add_statement_row(batch, transfer, destination, Direction.IN, instruction.credit_entry),
    )


def choose_open_destination(account_id: UUID, accounts: LockedAccounts) -> UUID:
    """A credit to a closed account goes to its parent, or else to the suspense account."""
    account = accounts.get(account_id)
    if account is None or account.closed_at is None:
        return account_id
    if account.parent_account_id is None:
        return SystemAccount.SUSPENSE.id
    return choose_open_destination(account.parent_account_id, accounts)


def require_funds(account: Account, amount_cents: int) -> None:
    if account.closed_at is not None:
        raise AccountClosedError(account.id)
    if amount_cents > account.available_cents:
        raise InsufficientFundsError(amount_cents, account.available_cents)


def add_transfer(
    batch: WriteBatch, instruction: TransferInstruction, destination_id: UUID, status: TransferStatus
) -> Row:
    current_time = get_current_time()
    is_redirected = destination_id != instruction.destination_account_id
    transfer = {
        "id": generate_id(),
        "created_at": current_time,
        "source_account_id": instruction.source_account_id,
        "destination_account_id": destination_id,
        "amount_cents": instruction.amount_cents,
        "status": status,
        "original_transfer_id": instruction.original_transfer_id,
        "closed_account_id": instruction.destination_account_id if is_redirected else None,
        "resolved_at": None if status is TransferStatus.PENDING else current_time,
    }
    batch.transfers.append(transfer)
    return transfer


def resolve_hold(transfer_id: UUID, status: TransferStatus) -> tuple[LedgerTransfer, Account | None]:
    [transfer] = lock_transfers([transfer_id], TransferStatus.PENDING)
    if transfer.original_transfer_id is not None:
        lock_transfers([transfer.original_transfer_id], TransferStatus.COMPLETED)
    source = lock_accounts([transfer.source_account_id]).get(transfer.source_account_id)
    if source is not None:
        source.held_cents -= transfer.amount_cents
    transfer.status = status
    transfer.resolved_at = get_current_time()
    return transfer, source
