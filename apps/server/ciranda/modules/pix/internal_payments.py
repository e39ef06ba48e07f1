"""A Pix from one of our users to another's key or charge. It settles in our ledger, without the partner."""

from dataclasses import dataclass
from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_time, get_partners
from ciranda.ledger.models import TransactionType
from ciranda.modules.payments.entries import build_user_entry
from ciranda.modules.pix.charge_cancellation import require_open, schedule_removal
from ciranda.modules.pix.credits import PaymentSource, credit_payment, insert_payment, lock_charge
from ciranda.modules.pix.errors import ChargeAmountError, OwnKeyError, RecipientUnavailableError
from ciranda.modules.pix.identifiers import generate_end_to_end_id
from ciranda.modules.pix.keys import find_key_owner
from ciranda.modules.pix.models import PixCharge
from ciranda.modules.pix.parties import build_party
from ciranda.modules.users.models import User, UserStatus
from ciranda.partners.pix.contract import ReceivedPix


@dataclass(frozen=True, kw_only=True)
class InternalPix:
    source_account_id: UUID
    key: str
    amount_cents: int
    txid: str | None = None
    note: str | None = None


def pay_internal_pix(payer: User, pix: InternalPix) -> ledger.PostedTransfer:
    """`payer` must be locked. The recipient is not, because opposite payments would deadlock."""
    recipient = get_recipient(payer, pix.key)
    charge = lock_charge(recipient.id, pix.txid)
    if charge is not None:
        require_payable(charge, pix.amount_cents)
        schedule_removal(charge)

    current_time = get_current_time()
    end_to_end_id = generate_end_to_end_id(get_partners().pix.ispb, current_time)
    received_pix = ReceivedPix(end_to_end_id, pix.amount_cents, current_time, message=pix.note)
    payment = insert_payment(received_pix, build_party(payer))
    if payment is None:
        raise RuntimeError(f"generated end_to_end_id={end_to_end_id} already exists")
    payment.payer_user_id = payer.id

    debit_entry = build_user_entry(TransactionType.PIX_OUT, recipient, pix.note, external_ref=end_to_end_id)
    return credit_payment(payment, recipient.id, charge, PaymentSource(pix.source_account_id, debit_entry))


def get_recipient(payer: User, key: str) -> User:
    recipient = find_key_owner(key)
    if recipient is None or recipient.status is not UserStatus.APPROVED:
        raise RecipientUnavailableError("key has no approved owner")
    if recipient.id == payer.id:
        raise OwnKeyError(f"key belongs to the payer, user_id={payer.id}")
    return recipient


def require_payable(charge: PixCharge, amount_cents: int) -> None:
    require_open(charge)
    if charge.amount_cents is not None and amount_cents != charge.amount_cents:
        raise ChargeAmountError(amount_cents, charge.amount_cents)
