"""The suspense account's balance and credits. It is read-only: no page edits a balance."""

from uuid import UUID

from flask import render_template
from sqlalchemy import select

from ciranda import ledger
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.pagination import paginate
from ciranda.console.suspense import select_suspense_credits
from ciranda.database import db
from ciranda.ledger.models import Account, LedgerTransfer
from ciranda.modules.users.models import User

SYSTEM_ACCOUNT_NAMES = {
    ledger.SystemAccount.PIX_SETTLEMENT.id: "Pix",
    ledger.SystemAccount.SALARY_SETTLEMENT.id: "Salário",
    ledger.SystemAccount.BILL_SETTLEMENT.id: "Boletos",
    ledger.SystemAccount.CASH_SETTLEMENT.id: "Rede de saque",
    ledger.SystemAccount.CARD_SETTLEMENT.id: "Emissor de cartões",
}

blueprint = create_console_blueprint("suspense")


@blueprint.get("")
def list_credits() -> str:
    page = paginate(select_suspense_credits(), [LedgerTransfer.created_at, LedgerTransfer.id])
    return render_template(
        "console/suspense/list.html",
        page=page,
        balance_cents=ledger.compute_available_cents(ledger.SystemAccount.SUSPENSE.id),
        owners=fetch_account_owners(page.items),
        system_account_names=SYSTEM_ACCOUNT_NAMES,
    )


def fetch_account_owners(transfers: list[LedgerTransfer]) -> dict[UUID, User]:
    """Return the owner of each source and closed account that has one, by account id."""
    account_ids = [transfer.source_account_id for transfer in transfers]
    closed_account_ids = [transfer.closed_account_id for transfer in transfers]
    rows = db.session.execute(
        select(Account.id, User).join(User).where(Account.id.in_([*account_ids, *closed_account_ids]))
    )
    return dict(rows.all())
