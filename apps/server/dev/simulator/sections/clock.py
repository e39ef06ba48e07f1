from datetime import timedelta
from typing import Any

from pydantic import Field

from ciranda.context import get_current_time, get_dependencies
from ciranda.web.filters import format_datetime
from dev.clock import AdjustableClock
from dev.periodic_tasks import run_periodic_tasks
from dev.simulator.actions import SimulatorRequest, action


class AdvanceClockRequest(SimulatorRequest):
    days: int = Field(default=0, ge=0, le=3_650)
    hours: int = Field(default=0, ge=0, le=10_000)
    minutes: int = Field(default=0, ge=0, le=100_000)


def get_clock() -> AdjustableClock:
    clock = get_dependencies().clock
    if not isinstance(clock, AdjustableClock):
        raise TypeError(f"the application was created with {type(clock).__name__}, not AdjustableClock")
    return clock


def load_context() -> dict[str, Any]:
    return {"current_time": get_current_time(), "offset": get_clock().get_offset()}


@action("/clock", method="GET")
def read_clock() -> dict[str, Any]:
    current_time = get_current_time()
    return {"message": f"It is {format_datetime(current_time)} in São Paulo.", "currentTime": current_time}


@action("/clock")
def advance_clock(body: AdvanceClockRequest) -> dict[str, Any]:
    get_clock().advance(timedelta(days=body.days, hours=body.hours, minutes=body.minutes))
    run_periodic_tasks()
    return read_clock()


@action("/clock/reset")
def reset_clock() -> dict[str, Any]:
    get_clock().set_offset(timedelta())
    return read_clock()


@action("/tasks")
def run_tasks() -> dict[str, Any]:
    run_periodic_tasks()
    return {"message": "Every periodic task ran."}
