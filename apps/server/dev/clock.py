"""A clock that the simulator and the seed can move. Its offset is stored, so that the API and the worker agree."""

from datetime import UTC, datetime, timedelta

from dev.fakes.store import FakeStore


class AdjustableClock:
    def __init__(self, store: FakeStore) -> None:
        self._offsets = store.get_collection("clock", timedelta)

    def get_offset(self) -> timedelta:
        return self._offsets.find("offset") or timedelta()

    def set_offset(self, offset: timedelta) -> None:
        self._offsets.put("offset", offset)

    def advance(self, duration: timedelta) -> None:
        self.set_offset(self.get_offset() + duration)

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self.get_offset()
