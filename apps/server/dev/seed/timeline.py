"""The schedule that seed steps fill and the runner replays in time order."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from functools import partial
from random import Random
from typing import Any

from ciranda.clock import BUSINESS_TIME_ZONE, convert_to_business_date

HISTORY_DAY_COUNT = 90


@dataclass(frozen=True)
class Event:
    instant: datetime
    run: Callable[[], object]


@dataclass
class Timeline:
    end_time: datetime
    events: list[Event] = field(default_factory=list)
    # A fixed seed gives every developer the same history.
    random: Random = field(default_factory=lambda: Random(2027))

    def add(self, days_ago: int, local_time: str, action: Callable[..., object], /, *args: Any, **kwargs: Any) -> None:
        """Schedule `action(*args, **kwargs)` for `local_time` ("08:30", São Paulo), `days_ago` days before today."""
        day = convert_to_business_date(self.end_time) - timedelta(days=days_ago)
        instant = datetime.combine(day, time.fromisoformat(local_time), BUSINESS_TIME_ZONE)
        self.events.append(Event(min(instant, self.end_time), partial(action, *args, **kwargs)))

    def add_recent(self, minutes_ago: int, action: Callable[..., object], /, *args: Any, **kwargs: Any) -> None:
        self.events.append(Event(self.end_time - timedelta(minutes=minutes_ago), partial(action, *args, **kwargs)))

    def list_events_in_order(self) -> list[Event]:
        return sorted(self.events, key=lambda event: event.instant)
