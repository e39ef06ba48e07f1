from uuid import UUID

from ciranda import ledger
from ciranda.formats.mobile_number import parse_mobile_number
from ciranda.ledger.models import TransactionType
from ciranda.modules.accounts.service import get_main_account, get_paying_account
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.entries import build_user_entry
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.transfers.errors import RecipientNotFoundError, SelfTransferError
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import find_user_by_phone


def get_recipient(sender: User, phone: str) -> User:
    recipient = find_user_by_phone(parse_mobile_number(phone))
    if recipient is None or recipient.status is not UserStatus.APPROVED:
        raise RecipientNotFoundError("phone belongs to no approved user")
    if recipient.id == sender.id:
        raise SelfTransferError(f"user_id={sender.id} is both sender and recipient")
    return recipient


def send_to_user(sender: User, *, phone: str, amount_cents: int, note: str | None, account_id: UUID | None) -> Outcome:
    recipient = get_recipient(sender, phone)
    transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=get_paying_account(sender.id, account_id).id,
            destination_account_id=get_main_account(recipient.id).id,
            amount_cents=amount_cents,
            debit_entry=build_user_entry(TransactionType.P2P_OUT, recipient, note),
            credit_entry=build_user_entry(TransactionType.P2P_IN, sender, note),
        )
    )
    notify_user(
        recipient.id,
        "transfer_received",
        SubjectType.TRANSACTION,
        transfer.credit_transaction_id,
        sender_name=sender.name,
        amount_cents=amount_cents,
    )
    return Outcome(transaction_id=transfer.debit_transaction_id)
