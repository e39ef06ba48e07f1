"""Business time. Instants are UTC; calendar rules use São Paulo's time zone."""

from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("America/Sao_Paulo")


class Clock(Protocol):
    def get_current_time(self) -> datetime: ...


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def convert_to_business_date(instant: datetime) -> date:
    return instant.astimezone(BUSINESS_TIME_ZONE).date()


def get_start_of_day(business_date: date) -> datetime:
    return datetime.combine(business_date, time.min, BUSINESS_TIME_ZONE)
