"""Partner payments that have gone unanswered for long enough to need an operator."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.modules.payments.models import PartnerPayment, PaymentStatus

OVERDUE_AFTER = timedelta(hours=1)


def select_overdue_payments() -> Select[PartnerPayment]:
    return select(PartnerPayment).where(
        PartnerPayment.status == PaymentStatus.PENDING, PartnerPayment.created_at <= get_current_time() - OVERDUE_AFTER
    )


def get_overdue_payment(transfer_id: UUID) -> PartnerPayment:
    """Return a payment that is old enough for an operator, even if it has been resolved since."""
    payment = db.session.get(PartnerPayment, transfer_id)
    if payment is None or payment.created_at > get_current_time() - OVERDUE_AFTER:
        raise NotFoundError(f"no partner payment older than {OVERDUE_AFTER} has transfer_id={transfer_id}")
    return payment
