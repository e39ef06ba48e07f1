"""`flask operators …`: the only way to create an operator or to change one's access."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
import segno
from email_validator import EmailNotValidError, validate_email
from flask import Blueprint

from ciranda.console import operators
from ciranda.console.models import AuditAction, AuditEntry, Operator, OperatorRole
from ciranda.database import db, list_enum_values
from ciranda.errors import CodedError

blueprint = Blueprint("operator_commands", __name__, cli_group="operators")


@contextmanager
def report_refusals() -> Iterator[None]:
    try:
        yield
    except (CodedError, EmailNotValidError) as error:
        raise click.ClickException(str(error)) from error


def commit_with_audit_entry(action: AuditAction, operator: Operator) -> None:
    db.session.add(AuditEntry(action=action, subject_id=operator.id, summary=f"{operator.name} ({operator.email})"))
    db.session.commit()


def print_totp_enrollment(operator: Operator) -> None:
    totp = operators.build_totp(operator)
    click.echo("Scan this code with an authenticator app, or type the secret. It is shown only once.")
    segno.make(totp.provisioning_uri()).terminal(compact=True)
    click.echo(f"TOTP secret: {totp.secret}")


@blueprint.cli.command("create")
@click.argument("email")
@click.option("--name", prompt=True)
@click.option("--role", type=click.Choice(list_enum_values(OperatorRole)), prompt=True)
@click.password_option()
def create_operator(email: str, name: str, role: str, password: str) -> None:
    """Create an operator and print the TOTP secret."""
    with report_refusals():
        validate_email(email, check_deliverability=False)
        operator = operators.create_operator(email, name, OperatorRole(role), password)
    commit_with_audit_entry(AuditAction.OPERATOR_CREATED, operator)
    print_totp_enrollment(operator)


@blueprint.cli.command("reset")
@click.argument("email")
@click.password_option()
def reset_operator(email: str, password: str) -> None:
    """Replace an operator's password and TOTP secret, and restore access."""
    with report_refusals():
        operator = operators.lock_operator(email)
        operators.reset_credentials(operator, password)
    commit_with_audit_entry(AuditAction.OPERATOR_CREDENTIALS_RESET, operator)
    print_totp_enrollment(operator)


@blueprint.cli.command("deactivate")
@click.argument("email")
def deactivate_operator(email: str) -> None:
    """End an operator's sessions and refuse further sign-ins."""
    with report_refusals():
        operator = operators.lock_operator(email)
    operators.deactivate_operator(operator)
    commit_with_audit_entry(AuditAction.OPERATOR_DEACTIVATED, operator)
    click.echo(f"Deactivated {operator.email}.")
