from datetime import timedelta
from typing import Any, Literal

from ciranda.context import get_current_date
from dev.fakes.registry import get_fake_partners
from dev.simulator.actions import SimulatorRequest, action


class IssueBillRequest(SimulatorRequest):
    kind: Literal["bank", "utility"] = "bank"
    payee_name: str = "Escola Girassol"
    amount_cents: int | None = None
    days_until_due: int | None = None


@action("/bills/issue")
def issue_bill(body: IssueBillRequest) -> dict[str, Any]:
    bill_service = get_fake_partners().bill_service
    if body.kind == "utility":
        line = bill_service.issue_utility_bill(body.payee_name, body.amount_cents)
    else:
        due_date = None if body.days_until_due is None else get_current_date() + timedelta(days=body.days_until_due)
        line = bill_service.issue_bank_bill(body.payee_name, body.amount_cents, due_date)
    return {"message": line, "line": line}
