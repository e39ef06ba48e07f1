"""Movements between a user's own accounts."""

from uuid import UUID

from ciranda import ledger
from ciranda.ledger.models import Account, AccountKind, TransactionType
from ciranda.modules.accounts.errors import SalaryAccountCreditError, SameAccountError
from ciranda.modules.accounts.service import require_owned_account
from ciranda.modules.users.models import User
from ciranda.translations import translate_message


def move_between_accounts(
    user: User, *, source_account_id: UUID, destination_account_id: UUID, amount_cents: int
) -> ledger.PostedTransfer:
    if source_account_id == destination_account_id:
        raise SameAccountError(source_account_id)
    accounts = ledger.lock_accounts([source_account_id, destination_account_id])
    source = require_owned_account(user.id, source_account_id, accounts.get(source_account_id))
    destination = require_owned_account(user.id, destination_account_id, accounts.get(destination_account_id))
    if destination.kind is AccountKind.SALARY:
        raise SalaryAccountCreditError(destination.id)

    instruction = ledger.TransferInstruction(
        source_account_id=source.id,
        destination_account_id=destination.id,
        amount_cents=amount_cents,
        debit_entry=build_movement_entry(user, destination),
        credit_entry=build_movement_entry(user, source),
    )
    return ledger.post_locked_transfers([instruction], accounts)[0]


def build_movement_entry(user: User, counterparty: Account) -> ledger.StatementEntry:
    name = counterparty.name or translate_message(f"account_names.{counterparty.kind}", user.language)
    return ledger.StatementEntry(
        TransactionType.INTERNAL, name, details={"counterparty_account_kind": counterparty.kind}
    )
