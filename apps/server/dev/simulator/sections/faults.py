from typing import Any

from dev.fakes.base import FakePartner, Fault
from dev.fakes.registry import get_fake_partners
from dev.simulator.actions import SimulatorError, SimulatorRequest, action

FAULT_LABELS = {
    Fault.NONE: "Works",
    Fault.DELAY: "Answers slowly",
    Fault.TIMEOUT: "Times out",
    Fault.LOST_REPLY: "Acts, then loses its reply",
    Fault.REJECT: "Rejects",
}


class SetFaultRequest(SimulatorRequest):
    partner: str
    fault: Fault


def get_partners_by_name() -> dict[str, FakePartner]:
    return {name: partner for name, partner in vars(get_fake_partners()).items() if isinstance(partner, FakePartner)}


def load_context() -> dict[str, Any]:
    faults = {name: partner.get_fault() for name, partner in get_partners_by_name().items()}
    return {"faults": faults, "fault_labels": FAULT_LABELS}


@action("/faults")
def set_fault(body: SetFaultRequest) -> dict[str, Any]:
    partners = get_partners_by_name()
    if body.partner not in partners:
        raise SimulatorError(f"partner={body.partner} is not one of {list(partners)}")
    partners[body.partner].set_fault(body.fault)
    return {"message": f"{body.partner}: {FAULT_LABELS[body.fault].lower()}."}


@action("/faults/reset")
def reset_faults() -> dict[str, Any]:
    for partner in get_partners_by_name().values():
        partner.set_fault(Fault.NONE)
    return {"message": "Every partner works."}
