import click
from flask import Blueprint

from ciranda.ledger.balances import LedgerMismatchError, verify_ledger

blueprint = Blueprint("ledger_commands", __name__, cli_group="ledger")


@blueprint.cli.command("verify")
def run_verification() -> None:
    """Check every stored balance against the transfers."""
    try:
        verify_ledger()
    except LedgerMismatchError as error:
        raise click.ClickException(str(error)) from error
    click.echo("Every stored balance agrees with its transfers.")
