"""Replays three months of history through the real services, by moving the clock from event to event."""

import logging
from datetime import UTC, datetime, timedelta

from ciranda.database import db
from ciranda.discovery import import_modules
from ciranda.errors import CodedError
from ciranda.ledger import verify_ledger
from dev.periodic_tasks import run_periodic_tasks
from dev.seed.timeline import Timeline

logger = logging.getLogger(__name__)


class ReplayClock:
    """Runs at normal speed from the instant that it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset


def replay_history(clock: ReplayClock) -> None:
    timeline = Timeline(end_time=clock.get_current_time())
    for step_module in import_modules("", "dev.seed.steps"):
        step_module.schedule_events(timeline)

    for event in timeline.list_events_in_order():
        clock.set_time(event.instant)
        try:
            event.run()
            db.session.commit()
        except CodedError as error:
            # Recent events fall at the current time of day, at which a rule such as the night limit may refuse them.
            db.session.rollback()
            logger.warning("Skipped %s at %s: %s", event.run, event.instant.isoformat(timespec="minutes"), error)
        db.session.expire_all()

    clock.set_time(datetime.now(UTC))
    run_periodic_tasks()
    verify_ledger()
