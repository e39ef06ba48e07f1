from celery.schedules import crontab

from ciranda.background import periodic_task
from ciranda.ledger.balances import verify_ledger


@periodic_task(crontab(hour=4, minute=0))
def verify_ledger_daily() -> None:
    verify_ledger()
