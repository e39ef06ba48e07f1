from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.modules.pix.charge_cancellation import remove_charge_at_partner
from ciranda.modules.pix.key_synchronization import synchronize_key
from ciranda.modules.pix.models import (
    PixCharge,
    PixKeyStatus,
    ReceivedPayment,
    ReceivedPaymentStatus,
    RegisteredKey,
    SalaryAccount,
)
from ciranda.modules.pix.receiving import complete_payer_lookup, return_payment
from ciranda.modules.pix.reconciliation import reconcile_payments
from ciranda.modules.pix.salary import fetch_bank_details

RETRY_INTERVAL = timedelta(seconds=30)


@periodic_task(timedelta(seconds=10))
def reconcile_recent_payments() -> None:
    reconcile_payments(overlap=timedelta(minutes=5))


@periodic_task(crontab(minute=20))
def reconcile_past_day() -> None:
    reconcile_payments(overlap=timedelta(days=1))


@periodic_task(RETRY_INTERVAL)
def retry_returns() -> None:
    process_each(select(ReceivedPayment.id).filter_by(status=ReceivedPaymentStatus.RETURNING), return_payment)


@periodic_task(RETRY_INTERVAL)
def retry_payer_lookups() -> None:
    process_each(select(ReceivedPayment.id).where(ReceivedPayment.is_payer_lookup_due), complete_payer_lookup)


@periodic_task(RETRY_INTERVAL)
def synchronize_keys() -> None:
    is_unsynchronized = RegisteredKey.status.in_([PixKeyStatus.REGISTERING, PixKeyStatus.DELETING])
    process_each(select(RegisteredKey.id).where(is_unsynchronized), synchronize_key)


@periodic_task(RETRY_INTERVAL)
def remove_charges() -> None:
    process_each(select(PixCharge.id).where(PixCharge.is_removal_due), remove_charge_at_partner)


@periodic_task(RETRY_INTERVAL)
def open_salary_accounts() -> None:
    process_each(select(SalaryAccount.id).where(SalaryAccount.number.is_(None)), fetch_bank_details)
