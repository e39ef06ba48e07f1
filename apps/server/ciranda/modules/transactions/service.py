from uuid import UUID

from sqlalchemy import select

from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import Transaction
from ciranda.modules.transactions.filters import StatementFilter, build_conditions
from ciranda.pagination import Page, PageRequest, fetch_page


def list_transactions(user_id: UUID, statement_filter: StatementFilter, page_request: PageRequest) -> Page[Transaction]:
    """Return one page of the user's statement, newest first."""
    statement = select(Transaction).where(*build_conditions(user_id, statement_filter))
    return fetch_page(statement, (Transaction.created_at, Transaction.id), page_request)


def get_owned_transaction(user_id: UUID, transaction_id: UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None or transaction.owner_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no transaction_id={transaction_id}")
    return transaction
