from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_date, get_current_time
from ciranda.modules.peer_support.collection import collect_due_installments, remind_requester
from ciranda.modules.peer_support.models import Installment, SupportRequest, SupportRequestStatus
from ciranda.modules.peer_support.requests import expire_request

REMINDER_LEAD_TIME = timedelta(days=3)


@periodic_task(timedelta(minutes=1))
def expire_unfunded_requests() -> None:
    request_ids = select(SupportRequest.id).where(
        SupportRequest.status == SupportRequestStatus.OPEN, SupportRequest.expires_at <= get_current_time()
    )
    process_each(request_ids, expire_request)


# Only in the daytime, because a reminder also goes by SMS.
@periodic_task(crontab(minute=0, hour="9-20"))
def send_installment_reminders() -> None:
    current_date = get_current_date()
    installment_ids = select(Installment.id).where(
        Installment.paid_at.is_(None),
        Installment.reminded_at.is_(None),
        Installment.due_date.between(current_date, current_date + REMINDER_LEAD_TIME),
    )
    process_each(installment_ids, remind_requester)


@periodic_task(crontab(minute=0))
def collect_installments() -> None:
    request_ids = select(Installment.request_id).where(
        Installment.paid_at.is_(None), Installment.due_date <= get_current_date()
    )
    process_each(request_ids.distinct(), collect_due_installments)
