"""Money in and money out over a period, for the statement's chart."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from ciranda.clock import BUSINESS_TIME_ZONE
from ciranda.database import db
from ciranda.ledger.models import Direction, Transaction, TransactionStatus, TransactionType
from ciranda.modules.transactions.filters import StatementFilter, build_conditions, resolve_period

Interval = Literal["day", "month"]

MAXIMUM_DAILY_BUCKET_COUNT = 31
# A reversed transaction did move money; its refund is a row of its own.
SETTLED_STATUSES = (TransactionStatus.COMPLETED, TransactionStatus.REVERSED)


@dataclass(frozen=True)
class Bucket:
    start_date: date
    in_cents: int
    out_cents: int


@dataclass(frozen=True)
class Summary:
    interval: Interval
    buckets: list[Bucket]
    in_cents: int
    out_cents: int


def summarize_statement(user_id: UUID, statement_filter: StatementFilter) -> Summary:
    start_date, end_date = resolve_period(statement_filter)
    days = [start_date + timedelta(days=offset) for offset in range((end_date - start_date).days + 1)]
    interval: Interval = "day" if len(days) <= MAXIMUM_DAILY_BUCKET_COUNT else "month"
    bucket_dates = days if interval == "day" else sorted({day.replace(day=1) for day in days})

    totals = sum_by_bucket(user_id, replace(statement_filter, start_date=start_date, end_date=end_date), interval)
    buckets = [
        Bucket(bucket_date, totals.get((bucket_date, Direction.IN), 0), totals.get((bucket_date, Direction.OUT), 0))
        for bucket_date in bucket_dates
    ]
    return Summary(
        interval, buckets, sum(bucket.in_cents for bucket in buckets), sum(bucket.out_cents for bucket in buckets)
    )


def sum_by_bucket(
    user_id: UUID, statement_filter: StatementFilter, interval: Interval
) -> dict[tuple[date, Direction], int]:
    business_time = func.timezone(BUSINESS_TIME_ZONE.key, Transaction.created_at)
    bucket_date = cast(func.date_trunc(interval, business_time), Date).label("bucket_date")
    statement = (
        select(bucket_date, Transaction.direction, func.sum(Transaction.amount_cents))
        .where(*build_conditions(user_id, statement_filter), Transaction.status.in_(SETTLED_STATUSES))
        .group_by(bucket_date, Transaction.direction)
    )
    if statement_filter.account_id is None and TransactionType.INTERNAL not in statement_filter.types:
        # A move between the user's own accounts is neither income nor spending.
        statement = statement.where(Transaction.type != TransactionType.INTERNAL)
    return {(start_date, direction): int(total) for start_date, direction, total in db.session.execute(statement)}
