from ciranda import ledger
from ciranda.database import db
from ciranda.ledger.models import TransactionType

ENTRY = ledger.StatementEntry(TransactionType.INTERNAL, "Counterparty")
SETTLEMENT_ACCOUNT_ID = ledger.SystemAccount.PIX_SETTLEMENT.id


def build_instruction(source_account_id, destination_account_id, amount_cents, original_transfer_id=None):
    return ledger.TransferInstruction(
        source_account_id=source_account_id,
        destination_account_id=destination_account_id,
        amount_cents=amount_cents,
        debit_entry=ENTRY,
        credit_entry=ENTRY,
        original_transfer_id=original_transfer_id,
    )


def create_hold(account, amount_cents, original_transfer_id=None):
    hold = ledger.create_hold(build_instruction(account.id, SETTLEMENT_ACCOUNT_ID, amount_cents, original_transfer_id))
    db.session.commit()
    return hold
