"""The console's test logins."""

from dataclasses import dataclass

from ciranda.console.models import OperatorRole
from ciranda.console.operators import build_totp, create_operator, lock_operator

OPERATOR_PASSWORD = "ciranda-console"


@dataclass(frozen=True)
class OperatorLogin:
    email: str
    name: str
    role: OperatorRole


ADMINISTRATOR = OperatorLogin("admin@ciranda.test", "Helena Prado", OperatorRole.ADMINISTRATOR)
AGENT = OperatorLogin("agent@ciranda.test", "Caio Nunes", OperatorRole.AGENT)
OPERATOR_LOGINS = (ADMINISTRATOR, AGENT)


def create_test_operators() -> None:
    for login in OPERATOR_LOGINS:
        create_operator(login.email, login.name, login.role, OPERATOR_PASSWORD)


def issue_totp_code(email: str) -> str:
    """Return the operator's current code, and allow it even if a sign-in used it in the last 30 seconds."""
    operator = lock_operator(email)
    operator.last_totp_step = 0
    return build_totp(operator).now()
