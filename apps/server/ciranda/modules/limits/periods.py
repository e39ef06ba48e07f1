"""The two periods that transfer limits apply to, in São Paulo's time."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from ciranda.clock import convert_to_business_date, get_start_of_day

NIGHT_START = timedelta(hours=20)
NIGHT_END = timedelta(hours=6)
ONE_DAY = timedelta(days=1)


class LimitPeriod(StrEnum):
    DAY = "day"
    NIGHT = "night"


@dataclass(frozen=True)
class TimeWindow:
    start_time: datetime
    end_time: datetime


def get_window(period: LimitPeriod, instant: datetime) -> TimeWindow:
    """Return the window that contains `instant`. During the daytime, the night's window is the coming one."""
    midnight = get_start_of_day(convert_to_business_date(instant))
    if period is LimitPeriod.DAY:
        return TimeWindow(midnight, midnight + ONE_DAY)
    if instant < midnight + NIGHT_END:
        midnight -= ONE_DAY
    return TimeWindow(midnight + NIGHT_START, midnight + ONE_DAY + NIGHT_END)
