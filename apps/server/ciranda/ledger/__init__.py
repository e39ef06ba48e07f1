"""The ledger. Other packages import it as `from ciranda import ledger`, and its models from `ledger.models`."""

from ciranda.ledger.balances import compute_available_cents, verify_ledger
from ciranda.ledger.instructions import PostedTransfer, StatementEntry, TransferInstruction
from ciranda.ledger.locks import lock_accounts, lock_main_accounts
from ciranda.ledger.reversals import get_refundable_cents
from ciranda.ledger.service import (
    complete_hold,
    create_hold,
    post_locked_transfers,
    post_transfer,
    post_transfers,
    release_hold,
    reverse_transfer,
)
from ciranda.ledger.system_accounts import SystemAccount

__all__ = [
    "PostedTransfer",
    "StatementEntry",
    "SystemAccount",
    "TransferInstruction",
    "complete_hold",
    "compute_available_cents",
    "create_hold",
    "get_refundable_cents",
    "lock_accounts",
    "lock_main_accounts",
    "post_locked_transfers",
    "post_transfer",
    "post_transfers",
    "release_hold",
    "reverse_transfer",
    "verify_ledger",
]
