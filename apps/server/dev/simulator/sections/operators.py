from typing import Any

from ciranda.console.models import OperatorRole
from ciranda.console.operators import find_operator
from dev.operators import ADMINISTRATOR, OPERATOR_LOGINS, OPERATOR_PASSWORD, create_test_operators, issue_totp_code
from dev.simulator.actions import SimulatorRequest, action


class OperatorRequest(SimulatorRequest):
    role: OperatorRole = OperatorRole.ADMINISTRATOR


def load_context() -> dict[str, Any]:
    return {"logins": OPERATOR_LOGINS, "password": OPERATOR_PASSWORD}


@action("/operators")
def issue_operator_login(body: OperatorRequest) -> dict[str, Any]:
    if find_operator(ADMINISTRATOR.email) is None:
        create_test_operators()
    email = next(login.email for login in OPERATOR_LOGINS if login.role is body.role)
    totp = issue_totp_code(email)
    return {"message": f"{totp} is the code of {email}.", "email": email, "password": OPERATOR_PASSWORD, "totp": totp}
