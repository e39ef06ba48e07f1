from datetime import timedelta

from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.modules.merchants.models import Merchant
from ciranda.modules.merchants.payouts import pay_out_merchant


@periodic_task(timedelta(minutes=10))
def pay_out_due_merchants() -> None:
    """Each merchant is due once a day. The task runs more often, so that a lost run delays a payout by minutes."""
    process_each(select(Merchant.id).where(Merchant.next_payout_at <= get_current_time()), pay_out_merchant)
