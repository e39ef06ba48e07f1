"""A Pix to a looked-up key, BR Code or bank account."""

from uuid import UUID

from ciranda import ledger
from ciranda.formats.pix_key import mask_pix_key, read_canonical_pix_key
from ciranda.ledger.models import TransactionType
from ciranda.modules.accounts.service import get_paying_account
from ciranda.modules.contacts.service import add_paid_contact
from ciranda.modules.limits.usage import require_within_limits
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.partner_payments import start_partner_payment
from ciranda.modules.pix.errors import ChargeAmountError
from ciranda.modules.pix.internal_payments import InternalPix, pay_internal_pix
from ciranda.modules.pix.keys import find_key_owner
from ciranda.modules.pix.parties import build_holder
from ciranda.modules.pix.sending import PIX_TRANSFER_CHANNEL
from ciranda.modules.transfers.errors import RecipientExpiredError
from ciranda.modules.transfers.models import Recipient, RecipientKind
from ciranda.modules.transfers.recipients import get_payable_recipient
from ciranda.modules.transfers.service import TransferTerms, mark_recipient_paid
from ciranda.modules.users.models import User
from ciranda.partners.pix.contract import BankAccount, OutgoingPix


def send_pix(sender: User, recipient_id: UUID, terms: TransferTerms) -> Outcome:
    """`sender` is locked."""
    recipient = get_payable_recipient(sender.id, recipient_id, [RecipientKind.PIX_KEY, RecipientKind.BANK_ACCOUNT])
    if recipient.amount_cents is not None and terms.amount_cents != recipient.amount_cents:
        raise ChargeAmountError(terms.amount_cents, recipient.amount_cents)
    require_within_limits(sender.id, terms.amount_cents)

    if recipient.key is not None and recipient.user_id is not None:
        outcome = pay_own_user(sender, recipient, recipient.key, terms)
    else:
        outcome = start_external_pix(sender, recipient, terms)
    mark_recipient_paid(recipient, outcome.transaction_id)
    return outcome


def pay_own_user(sender: User, recipient: Recipient, key: str, terms: TransferTerms) -> Outcome:
    key_owner = find_key_owner(key)
    if key_owner is None or key_owner.id != recipient.user_id:
        raise RecipientExpiredError(recipient.id)

    pix = InternalPix(
        source_account_id=get_paying_account(sender.id, terms.account_id).id,
        key=key,
        amount_cents=terms.amount_cents,
        txid=recipient.txid,
        note=terms.note,
    )
    transfer = pay_internal_pix(sender, pix)
    add_paid_contact(sender.id, key_owner)
    return Outcome(transaction_id=transfer.debit_transaction_id)


def start_external_pix(sender: User, recipient: Recipient, terms: TransferTerms) -> Outcome:
    instruction = ledger.TransferInstruction(
        source_account_id=get_paying_account(sender.id, terms.account_id).id,
        destination_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
        amount_cents=terms.amount_cents,
        debit_entry=ledger.StatementEntry(
            TransactionType.PIX_OUT,
            recipient.name,
            counterparty_tax_id=recipient.tax_id,
            counterparty_institution=recipient.institution,
            note=terms.note or recipient.description,
            details={"pix_key": mask_pix_key(read_canonical_pix_key(recipient.key))} if recipient.key else {},
        ),
    )
    order = OutgoingPix(
        amount_cents=terms.amount_cents,
        key=recipient.key,
        bank_account=BankAccount.model_validate(recipient.bank_account) if recipient.bank_account else None,
        payer=build_holder(sender),
        txid=recipient.txid,
        description=terms.note or None,
    )
    return start_partner_payment(PIX_TRANSFER_CHANNEL, instruction, order)
