"""The base class of fake partners, which can delay, time out or reject."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum

from ciranda.clock import Clock
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from dev.fakes.store import FakeStore

DELAY_SECONDS = 5


class Fault(StrEnum):
    NONE = "none"
    DELAY = "delay"
    # The request never reaches the partner.
    TIMEOUT = "timeout"
    # The partner acts, and its reply is lost.
    LOST_REPLY = "lost_reply"
    REJECT = "reject"


class FakePartner:
    def __init__(self, store: FakeStore, clock: Clock) -> None:
        self.clock = clock
        self._faults = store.get_collection("faults", Fault)

    def get_fault(self) -> Fault:
        return self._faults.find(type(self).__name__) or Fault.NONE

    def set_fault(self, fault: Fault) -> None:
        self._faults.put(type(self).__name__, fault)

    @contextmanager
    def simulate_call(self, *, can_reject: bool = True) -> Iterator[None]:
        """Wrap a partner method's body. Pass `can_reject=False` for a read or a repeat of an accepted order."""
        fault = self.get_fault()
        if fault is Fault.DELAY:
            time.sleep(DELAY_SECONDS)
        if fault is Fault.TIMEOUT:
            raise PartnerUnavailableError(f"simulated timeout of {type(self).__name__}")
        if fault is Fault.REJECT and can_reject:
            raise PartnerRejectedError("rejected")
        yield
        if fault is Fault.LOST_REPLY:
            raise PartnerUnavailableError(f"simulated lost reply of {type(self).__name__}")
