"""What a screen that waits for payments polls."""

from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, select

from ciranda.clock import convert_to_business_date, get_start_of_day
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.pix.charges import count_open_charges
from ciranda.modules.pix.models import ReceivedPayment

# Above a vendor's usual day, so that a phone that was offline for hours misses nothing.
RECENT_PAYMENT_COUNT = 50


@dataclass(frozen=True)
class Activity:
    server_time: datetime
    today_total_cents: int
    today_count: int
    open_charge_count: int
    revision: str
    # None when the caller already holds this revision.
    recent_payments: list[ReceivedPayment] | None


def get_activity(user_id: UUID, known_revision: str | None) -> Activity:
    current_time = get_current_time()
    totals = select(func.coalesce(func.sum(ReceivedPayment.amount_cents), 0), func.count()).where(
        ReceivedPayment.user_id == user_id,
        ReceivedPayment.settled_at >= get_start_of_day(convert_to_business_date(current_time)),
    )
    recent_payments = list_recent_payments(user_id)
    total_cents, count = db.session.execute(totals).one()
    revision = calculate_revision(recent_payments)
    return Activity(
        server_time=current_time,
        today_total_cents=int(total_cents),
        today_count=count,
        open_charge_count=count_open_charges(user_id),
        revision=revision,
        recent_payments=None if revision == known_revision else recent_payments,
    )


def calculate_revision(payments: list[ReceivedPayment]) -> str:
    """A payment changes in only one way: its payer can be named later."""
    return sha256(repr([(payment.id, payment.is_payer_lookup_due) for payment in payments]).encode()).hexdigest()[:16]


def list_recent_payments(user_id: UUID, charge_id: UUID | None = None) -> list[ReceivedPayment]:
    """Return the user's latest payments, or those of one charge, newest first."""
    statement = select(ReceivedPayment).filter_by(user_id=user_id)
    if charge_id is not None:
        statement = statement.filter_by(charge_id=charge_id)
    return list(db.session.scalars(statement.order_by(ReceivedPayment.id.desc()).limit(RECENT_PAYMENT_COUNT)))
