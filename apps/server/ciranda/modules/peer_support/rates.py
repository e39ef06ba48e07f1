"""The monthly rate, which follows the requester's repayment record."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select

from ciranda.database import db
from ciranda.modules.peer_support.models import SupportRequest, SupportRequestStatus
from ciranda.modules.peer_support.schedule import MAXIMUM_MONTHLY_RATE

FIRST_REQUEST_MAXIMUM_CENTS = 50_000
LATE_PENALTY_DURATION = relativedelta(months=12)


class RateReason(StrEnum):
    FIRST_SMALL_REQUEST = "first_small_request"
    FIRST_LARGE_REQUEST = "first_large_request"
    NONE_REPAID_ON_TIME = "none_repaid_on_time"
    ONE_REPAID_ON_TIME = "one_repaid_on_time"
    TWO_REPAID_ON_TIME = "two_repaid_on_time"
    RECENTLY_LATE = "recently_late"


MONTHLY_RATES = {
    RateReason.FIRST_SMALL_REQUEST: Decimal(0),
    RateReason.FIRST_LARGE_REQUEST: MAXIMUM_MONTHLY_RATE,
    RateReason.NONE_REPAID_ON_TIME: MAXIMUM_MONTHLY_RATE,
    RateReason.ONE_REPAID_ON_TIME: Decimal("0.01"),
    RateReason.TWO_REPAID_ON_TIME: Decimal(0),
    RateReason.RECENTLY_LATE: MAXIMUM_MONTHLY_RATE,
}


@dataclass(frozen=True)
class RepaymentRecord:
    repaid_count: int = 0
    # Requests that had at least one late installment.
    late_count: int = 0
    repaid_on_time_count: int = 0
    last_late_at: datetime | None = None

    @property
    def late_penalty_ends_at(self) -> datetime | None:
        return None if self.last_late_at is None else self.last_late_at + LATE_PENALTY_DURATION


def load_repayment_records(user_ids: Collection[UUID]) -> defaultdict[UUID, RepaymentRecord]:
    is_repaid = SupportRequest.status == SupportRequestStatus.REPAID
    statement = (
        select(
            SupportRequest.requester_id,
            func.count().filter(is_repaid),
            func.count(SupportRequest.last_late_at),
            func.count().filter(is_repaid, SupportRequest.last_late_at.is_(None)),
            func.max(SupportRequest.last_late_at),
        )
        .where(SupportRequest.requester_id.in_(user_ids))
        .group_by(SupportRequest.requester_id)
    )
    records = {row[0]: RepaymentRecord(*row[1:]) for row in db.session.execute(statement)}
    return defaultdict(RepaymentRecord, records)


def choose_rate_reason(record: RepaymentRecord, amount_cents: int, current_time: datetime) -> RateReason:
    if record.late_penalty_ends_at is not None and current_time < record.late_penalty_ends_at:
        return RateReason.RECENTLY_LATE
    if record.repaid_on_time_count >= 2:
        return RateReason.TWO_REPAID_ON_TIME
    if record.repaid_on_time_count == 1:
        return RateReason.ONE_REPAID_ON_TIME
    if record.repaid_count > 0:
        return RateReason.NONE_REPAID_ON_TIME
    if amount_cents <= FIRST_REQUEST_MAXIMUM_CENTS:
        return RateReason.FIRST_SMALL_REQUEST
    return RateReason.FIRST_LARGE_REQUEST
