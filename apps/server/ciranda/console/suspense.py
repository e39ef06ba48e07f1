"""Reads the suspense account, which receives credits for closed accounts."""

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import aliased

from ciranda.ledger import SystemAccount
from ciranda.ledger.models import LedgerTransfer, TransferStatus


def select_suspense_credits() -> Select[LedgerTransfer]:
    """Select the credits that have not been reversed."""
    reversal = aliased(LedgerTransfer)
    is_reversed = exists().where(
        reversal.original_transfer_id == LedgerTransfer.id, reversal.status == TransferStatus.COMPLETED
    )
    return select(LedgerTransfer).where(
        LedgerTransfer.destination_account_id == SystemAccount.SUSPENSE.id, ~is_reversed
    )
