"""The suspense account's balance and credits. It is read-only: no page edits a balance."""

from uuid import UUID

from flask import render_template
from sqlalchemy import select

from ciranda import ledger
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.labels import get_label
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
        source_names=fetch_account_names([transfer.source_account_id for transfer in page.items]),
    )


def fetch_account_names(account_ids: list[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(Account.id, Account.kind, User.name).outerjoin(User).where(Account.id.in_(account_ids))
    )
    return {account_id: owner_name or get_label(kind) for account_id, kind, owner_name in rows} | SYSTEM_ACCOUNT_NAMES
