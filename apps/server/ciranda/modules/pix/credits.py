"""The one function that credits a Pix, whether it came through the partner or from another user."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ciranda import ledger
from ciranda.database import db, lock_rows
from ciranda.formats.tax_id import mask_tax_id
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import get_main_account
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.pix.models import PixCharge, ReceivedPayment, ReceivedPaymentStatus
from ciranda.partners.pix.contract import Party, ReceivedPix

INSERT_PAYMENT = insert(ReceivedPayment).on_conflict_do_nothing().returning(ReceivedPayment)


@dataclass(frozen=True)
class PaymentSource:
    account_id: UUID
    debit_entry: ledger.StatementEntry | None = None


def insert_payment(pix: ReceivedPix, payer: Party | None) -> ReceivedPayment | None:
    """Claim the endToEndId, or return None if it is taken. The payment is to be returned unless it is then credited."""
    values = {
        "end_to_end_id": pix.end_to_end_id,
        "status": ReceivedPaymentStatus.RETURNING,
        "amount_cents": pix.amount_cents,
        "settled_at": pix.settled_at,
        # PostgreSQL cannot store a NUL, and another bank's customer writes this text.
        "message": (pix.message or "").replace("\x00", "").strip() or None,
    }
    payment = db.session.scalar(INSERT_PAYMENT, values)
    if payment is not None and payer is not None:
        set_payer(payment, payer)
    return payment


def set_payer(payment: ReceivedPayment, payer: Party) -> None:
    payment.payer_name = payer.name
    payment.payer_tax_id = mask_tax_id(payer.tax_id)
    payment.payer_institution = payer.institution.name


def lock_charge(recipient_id: UUID, txid: str | None) -> PixCharge | None:
    """A payer can write any txid, so only the recipient's own charges match."""
    if txid is None:
        return None
    return db.session.scalar(lock_rows(select(PixCharge).filter_by(user_id=recipient_id, txid=txid)))


def credit_payment(
    payment: ReceivedPayment, recipient_id: UUID, charge: PixCharge | None, source: PaymentSource
) -> ledger.PostedTransfer:
    """Credit the recipient's main account, settle the locked `charge`, and notify the recipient."""
    note = payment.message or (charge.description if charge else None)
    posted_transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=source.account_id,
            destination_account_id=get_main_account(recipient_id).id,
            amount_cents=payment.amount_cents,
            debit_entry=source.debit_entry,
            credit_entry=build_payer_entry(TransactionType.PIX_IN, payment, payment.end_to_end_id, note),
        )
    )
    payment.status = ReceivedPaymentStatus.CREDITED
    payment.user_id = recipient_id
    payment.transaction_id = posted_transfer.credit_transaction_id
    if charge is not None:
        apply_payment(charge, payment)
    publish_refetch(recipient_id, Topic.PIX)
    notify_recipient(recipient_id, payment, note)
    return posted_transfer


def build_payer_entry(
    transaction_type: TransactionType, payment: ReceivedPayment, external_ref: str | None, note: str | None = None
) -> ledger.StatementEntry:
    """Build a row of the recipient's statement that names the payer."""
    return ledger.StatementEntry(
        transaction_type,
        counterparty=payment.payer_name or "",
        counterparty_tax_id=payment.payer_tax_id,
        counterparty_institution=payment.payer_institution,
        note=note,
        external_ref=external_ref,
    )


def apply_payment(charge: PixCharge, payment: ReceivedPayment) -> None:
    """Money that settles after the expiry or the cancellation still pays the charge. Less than its amount does not."""
    if payment.amount_cents < (charge.amount_cents or 0):
        return
    payment.charge = charge
    charge.payment_count += 1
    charge.received_cents += payment.amount_cents
    if charge.amount_cents is not None and charge.paid_at is None:
        charge.paid_at = payment.settled_at


def notify_recipient(recipient_id: UUID, payment: ReceivedPayment, note: str | None) -> None:
    kind = "pix_received_with_note" if note else "pix_received"
    notify_user(
        recipient_id,
        kind if payment.payer_name else "pix_received_from_unnamed_payer",
        SubjectType.TRANSACTION,
        payment.transaction_id,
        amount_cents=payment.amount_cents,
        payer_name=payment.payer_name,
        payer_tax_id=payment.payer_tax_id,
        payer_institution=payment.payer_institution,
        note=note,
    )
