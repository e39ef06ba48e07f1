from datetime import timedelta

from sqlalchemy import select

from ciranda.background import periodic_task, process_each
from ciranda.context import get_current_time
from ciranda.modules.limits.models import TransferLimit
from ciranda.modules.limits.service import lock_and_apply_increase


@periodic_task(timedelta(minutes=5))
def apply_due_increases() -> None:
    due_limit_ids = select(TransferLimit.id).where(TransferLimit.pending_effective_at <= get_current_time())
    process_each(due_limit_ids, lock_and_apply_increase)
