from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.modules.payments.models import PartnerPayment, PaymentStatus
from ciranda.modules.payments.partner_payments import MINIMUM_RETRY_DELAY, resend_due_payment


@periodic_task(MINIMUM_RETRY_DELAY)
def resend_pending_payments() -> None:
    due_transfer_ids = select(PartnerPayment.transfer_id).where(
        PartnerPayment.status == PaymentStatus.PENDING, PartnerPayment.next_attempt_at <= get_current_time()
    )
    process_each(due_transfer_ids, resend_due_payment)
