from datetime import timedelta

from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.modules.withdrawals.disputes import send_dispute
from ciranda.modules.withdrawals.models import WithdrawalCode, WithdrawalCodeStatus, WithdrawalDispute
from ciranda.modules.withdrawals.service import expire_overdue_codes


@periodic_task(timedelta(seconds=15))
def expire_withdrawal_codes() -> None:
    user_ids = select(WithdrawalCode.user_id).where(
        WithdrawalCode.status == WithdrawalCodeStatus.ACTIVE, WithdrawalCode.expires_at <= get_current_time()
    )
    process_each(user_ids, expire_overdue_codes)


@periodic_task(timedelta(minutes=1))
def resend_disputes() -> None:
    process_each(select(WithdrawalDispute.id).where(WithdrawalDispute.sent_at.is_(None)), send_dispute.run)
