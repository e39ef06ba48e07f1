import re

import pytest
from pyotp import TOTP

from ciranda.console.models import AuditAction
from ciranda.console.operators import find_operator
from tests.support.console import PASSWORD, ConsoleClient, create_operator, list_audit_entries

EMAIL = "helena@ciranda.com.br"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["operators", *arguments])


def build_create_arguments(email=EMAIL, password=PASSWORD):
    return ["create", email, "--name", "Helena Prado", "--role", "administrator", "--password", password]


def compute_printed_code(result):
    return TOTP(re.search(r"TOTP secret: (\w+)", result.output)[1]).now()


def test_created_operator_signs_in_with_printed_secret(run_command):
    result = run_command(*build_create_arguments())

    response = ConsoleClient().sign_in(find_operator(EMAIL), totp_code=compute_printed_code(result))

    assert response.status_code == 200
    assert len(list_audit_entries(AuditAction.OPERATOR_CREATED)) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [({"password": "short"}, "12 to 200 characters"), ({"email": "helena"}, "@-sign")],
    ids=["short_password", "invalid_email"],
)
def test_create_refuses_invalid_input(run_command, overrides, expected_message):
    result = run_command(*build_create_arguments(**overrides))

    assert result.exit_code == 1
    assert expected_message in result.output


def test_create_refuses_duplicate_email(run_command):
    run_command(*build_create_arguments())

    assert "already exists" in run_command(*build_create_arguments(email=EMAIL.upper())).output


def test_deactivate_ends_session(run_command):
    operator = create_operator()
    console = ConsoleClient()
    console.sign_in(operator)

    run_command("deactivate", operator.email)

    assert console.get("/console/audit").request.path == "/console/sign-in"


def test_deactivated_operator_cannot_sign_in(run_command):
    operator = create_operator()

    run_command("deactivate", operator.email)

    assert ConsoleClient().sign_in(operator).status_code == 401


def test_reset_restores_access_with_new_credentials(run_command):
    operator = create_operator()
    run_command("deactivate", operator.email)

    result = run_command("reset", operator.email, "--password", "another long password")

    response = ConsoleClient().sign_in(
        operator, password="another long password", totp_code=compute_printed_code(result)
    )
    assert response.status_code == 200
