"""The selection of statement rows that the list, the summary and the export share."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_

from ciranda.clock import get_start_of_day
from ciranda.context import get_current_date
from ciranda.database import match_search_text
from ciranda.ledger.models import Direction, Transaction, TransactionType
from ciranda.modules.accounts.service import get_owned_account
from ciranda.modules.transactions.errors import InvalidPeriodError

DEFAULT_PERIOD_DAYS = 30
MAXIMUM_PERIOD_DAYS = 366


@dataclass(frozen=True)
class StatementFilter:
    account_id: UUID | None = None
    # Business dates, both inclusive.
    start_date: date | None = None
    end_date: date | None = None
    direction: Direction | None = None
    types: Sequence[TransactionType] = ()
    search: str = ""


def resolve_period(statement_filter: StatementFilter) -> tuple[date, date]:
    """Return the bounded period that a summary or an export covers."""
    end_date = statement_filter.end_date or get_current_date()
    start_date = statement_filter.start_date or end_date - timedelta(days=DEFAULT_PERIOD_DAYS - 1)
    if not 0 <= (end_date - start_date).days < MAXIMUM_PERIOD_DAYS:
        raise InvalidPeriodError(
            f"start_date={start_date} to end_date={end_date} is not 1 to {MAXIMUM_PERIOD_DAYS} days",
            maximum_days=MAXIMUM_PERIOD_DAYS,
        )
    return start_date, end_date


def build_conditions(user_id: UUID, statement_filter: StatementFilter) -> list[ColumnElement[bool]]:
    # An account implies its owner. Given both, the planner expects few rows and sorts the whole history.
    if statement_filter.account_id is None:
        conditions = [Transaction.owner_id == user_id]
    else:
        conditions = [Transaction.account_id == get_owned_account(user_id, statement_filter.account_id).id]
    if statement_filter.start_date is not None:
        conditions.append(Transaction.created_at >= get_start_of_day(statement_filter.start_date))
    if statement_filter.end_date is not None:
        conditions.append(Transaction.created_at < get_start_of_day(statement_filter.end_date + timedelta(days=1)))
    if statement_filter.direction is not None:
        conditions.append(Transaction.direction == statement_filter.direction)
    if statement_filter.types:
        conditions.append(Transaction.type.in_(statement_filter.types))
    conditions.extend(
        or_(match_search_text(Transaction.counterparty, word), match_search_text(Transaction.note, word))
        for word in statement_filter.search.split()
    )
    return conditions
