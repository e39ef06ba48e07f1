"""Row locks of the ledger. The order is: transfers, then accounts."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from ciranda.database import db, lock_rows
from ciranda.ledger.errors import TransferStatusError
from ciranda.ledger.models import KINDS_WITHOUT_STORED_BALANCE, Account, AccountKind, LedgerTransfer, TransferStatus

RequestedAccount = aliased(Account)

# No list parameter uses IN, which SQLAlchemy would expand into new SQL at every execution.
ACCOUNT_AND_PARENT_IDS = select(func.unnest(array([RequestedAccount.id, RequestedAccount.parent_account_id]))).where(
    RequestedAccount.id == any_(bindparam("account_ids", type_=ARRAY(Uuid)))
)
LOCK_ACCOUNTS = lock_rows(
    select(Account)
    .where(Account.id.in_(ACCOUNT_AND_PARENT_IDS))
    .where(*(Account.kind != kind for kind in KINDS_WITHOUT_STORED_BALANCE))
    .order_by(Account.id)
)
LOCK_MAIN_ACCOUNTS = lock_rows(
    select(Account)
    .where(Account.owner_id == any_(bindparam("owner_ids", type_=ARRAY(Uuid))))
    .where((Account.kind == AccountKind.MAIN) | (Account.id == bindparam("other_account_id")))
    .order_by(Account.id)
)


def lock_accounts(account_ids: Collection[UUID]) -> dict[UUID, Account]:
    """Lock the balance-storing accounts among `account_ids`, and their parents, in one statement.

    Locking once, in id order, prevents deadlocks. A parent is included because it receives a closed account's credits.
    """
    accounts = db.session.scalars(LOCK_ACCOUNTS, {"account_ids": list(account_ids)})
    return {account.id: account for account in accounts}


def lock_main_accounts(owner_ids: Collection[UUID], other_account_id: UUID | None) -> dict[UUID, Account]:
    """Do as `lock_accounts` on the owners' main accounts, and on `other_account_id` if one of them owns it."""
    parameters = {"owner_ids": list(owner_ids), "other_account_id": other_account_id}
    return {account.id: account for account in db.session.scalars(LOCK_MAIN_ACCOUNTS, parameters)}


def lock_transfers(transfer_ids: Collection[UUID], expected_status: TransferStatus) -> Sequence[LedgerTransfer]:
    statement = select(LedgerTransfer).where(LedgerTransfer.id.in_(transfer_ids)).order_by(LedgerTransfer.id)
    transfers = db.session.scalars(lock_rows(statement)).all()
    for transfer in transfers:
        if transfer.status is not expected_status:
            raise TransferStatusError(transfer.id, transfer.status, expected_status)
    return transfers
