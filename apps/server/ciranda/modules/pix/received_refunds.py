"""Refunds that the recipient at another institution makes of a Pix that we sent."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ciranda import ledger
from ciranda.database import db
from ciranda.ledger.models import Transaction, TransactionType
from ciranda.modules.pix.models import ReceivedRefund
from ciranda.modules.pix.refunds import notify_refunded_payer
from ciranda.modules.pix.sending import require_outgoing_pix

INSERT_REFUND = insert(ReceivedRefund).on_conflict_do_nothing().returning(ReceivedRefund.id)


def credit_received_refund(transfer_id: UUID, return_id: str, amount_cents: int) -> None:
    """Credit the account that paid, once for each `return_id`. The ledger refuses a transfer that is still pending."""
    require_outgoing_pix(transfer_id)
    if db.session.scalar(INSERT_REFUND, {"return_id": return_id, "original_transfer_id": transfer_id}) is None:
        return

    debit = db.session.scalar(select(Transaction).filter_by(transfer_id=transfer_id))
    if debit is None:
        # A merchant's payout has no statement row.
        ledger.reverse_transfer(transfer_id, amount_cents)
        return

    credit_entry = ledger.StatementEntry(
        TransactionType.REFUND,
        debit.counterparty,
        counterparty_tax_id=debit.counterparty_tax_id,
        counterparty_institution=debit.counterparty_institution,
        external_ref=return_id,
    )
    refund = ledger.reverse_transfer(transfer_id, amount_cents, credit_entry=credit_entry)
    notify_refunded_payer(debit.owner_id, refund, amount_cents, debit.counterparty)
