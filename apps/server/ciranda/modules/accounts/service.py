from uuid import UUID

from sqlalchemy import bindparam, select

from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import Account, AccountKind

SELECT_MAIN_ACCOUNT = select(Account).where(Account.owner_id == bindparam("user_id"), Account.kind == AccountKind.MAIN)


def open_account(kind: AccountKind, *, owner_id: UUID | None = None, parent_account_id: UUID | None = None) -> Account:
    account = Account(kind=kind, owner_id=owner_id, parent_account_id=parent_account_id)
    db.session.add(account)
    db.session.flush()
    return account


def list_accounts(user_id: UUID) -> list[Account]:
    """Return the user's open accounts, oldest first."""
    statement = select(Account).where(Account.owner_id == user_id, Account.closed_at.is_(None))
    return list(db.session.scalars(statement.order_by(Account.created_at, Account.id)))


def get_main_account(user_id: UUID) -> Account:
    return db.session.scalars(SELECT_MAIN_ACCOUNT, {"user_id": user_id}).one()


def get_owned_account(user_id: UUID, account_id: UUID) -> Account:
    return require_owned_account(user_id, account_id, db.session.get(Account, account_id))


def require_owned_account(user_id: UUID, account_id: UUID, account: Account | None) -> Account:
    if account is None or account.owner_id != user_id or account.closed_at is not None:
        raise NotFoundError(f"user_id={user_id} has no open account_id={account_id}")
    return account


def get_paying_account(user_id: UUID, account_id: UUID | None) -> Account:
    """Return the account that the user chose for a payment, which is the main account by default."""
    return get_main_account(user_id) if account_id is None else get_owned_account(user_id, account_id)
