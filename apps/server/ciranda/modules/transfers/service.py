"""Transfers between users. Each function receives the locked sender."""

from dataclasses import dataclass
from uuid import UUID

from ciranda import ledger
from ciranda.database import db
from ciranda.formats.mobile_number import parse_mobile_number
from ciranda.ledger.models import AccountKind, TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import require_owned_account
from ciranda.modules.contacts.service import add_paid_contact
from ciranda.modules.limits.usage import require_within_limits
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.entries import build_user_entry
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.transfers.models import Recipient, RecipientKind
from ciranda.modules.transfers.recipients import build_user_recipient, get_payable_recipient, require_payable_user
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone


@dataclass(frozen=True)
class TransferTerms:
    amount_cents: int
    note: str | None = None
    # The main account pays when this is None.
    account_id: UUID | None = None


def send_to_phone(sender: User, phone: str, terms: TransferTerms) -> Outcome:
    user = require_payable_user(sender, find_user_by_phone(parse_mobile_number(phone)))
    return send_to_user(sender, user, build_user_recipient(sender, user), terms)


def send_to_recipient(sender: User, recipient_id: UUID, terms: TransferTerms) -> Outcome:
    recipient = get_payable_recipient(sender.id, recipient_id, [RecipientKind.USER])
    user = require_payable_user(sender, db.session.get(User, recipient.user_id))
    return send_to_user(sender, user, recipient, terms)


def send_to_user(sender: User, user: User, recipient: Recipient, terms: TransferTerms) -> Outcome:
    transfer = post_user_transfer(sender, user, recipient, terms)
    notify_user(
        user.id,
        "transfer_received",
        SubjectType.TRANSACTION,
        transfer.credit_transaction_id,
        sender_name=sender.name,
        amount_cents=terms.amount_cents,
    )
    return Outcome(transaction_id=transfer.debit_transaction_id)


def post_user_transfer(sender: User, user: User, recipient: Recipient, terms: TransferTerms) -> ledger.PostedTransfer:
    require_within_limits(sender.id, terms.amount_cents)
    accounts = ledger.lock_main_accounts([sender.id, user.id], terms.account_id)
    main_ids = {account.owner_id: account.id for account in accounts.values() if account.kind is AccountKind.MAIN}
    source_id = terms.account_id or main_ids[sender.id]
    instruction = ledger.TransferInstruction(
        source_account_id=require_owned_account(sender.id, source_id, accounts.get(source_id)).id,
        destination_account_id=main_ids[user.id],
        amount_cents=terms.amount_cents,
        debit_entry=build_user_entry(TransactionType.P2P_OUT, user, terms.note),
        credit_entry=build_user_entry(TransactionType.P2P_IN, sender, terms.note),
    )
    [transfer] = ledger.post_locked_transfers([instruction], accounts)
    add_paid_contact(sender.id, user)
    mark_recipient_paid(recipient, transfer.debit_transaction_id)
    return transfer


def mark_recipient_paid(recipient: Recipient, transaction_id: UUID | None) -> None:
    recipient.transaction_id = transaction_id
    db.session.add(recipient)
    publish_refetch(recipient.owner_id, Topic.CONTACTS, Topic.LIMITS)
