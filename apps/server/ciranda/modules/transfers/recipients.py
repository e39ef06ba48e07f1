"""Stored lookups, and the history of the paid ones."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.formats.tax_id import mask_tax_id
from ciranda.hashing import compute_keyed_digest
from ciranda.ledger.models import Transaction, TransactionStatus
from ciranda.modules.pix.parties import build_party
from ciranda.modules.transfers.errors import RecipientExpiredError, RecipientNotFoundError, SelfTransferError
from ciranda.modules.transfers.models import Recipient, RecipientKind
from ciranda.modules.users.models import User, UserStatus
from ciranda.partners.pix.contract import Party

# A key can change hands, so a lookup is trusted only briefly.
LOOKUP_LIFETIME = timedelta(minutes=30)
RECENT_RECIPIENT_COUNT = 10
RECENT_PAYMENT_COUNT = 100


def build_recipient(owner_id: UUID, kind: RecipientKind, party: Party) -> Recipient:
    return Recipient(
        owner_id=owner_id,
        kind=kind,
        name=party.name,
        tax_id=mask_tax_id(party.tax_id),
        tax_id_digest=compute_keyed_digest(party.tax_id),
        institution=party.institution.name,
    )


def build_user_recipient(sender: User, user: User) -> Recipient:
    recipient = build_recipient(sender.id, RecipientKind.USER, build_party(user))
    recipient.user_id = user.id
    return recipient


def require_payable_user(sender: User, user: User | None) -> User:
    if user is None or user.status is not UserStatus.APPROVED:
        raise RecipientNotFoundError("recipient is not an approved user")
    if user.id == sender.id:
        raise SelfTransferError(f"user_id={sender.id} is both sender and recipient")
    return user


def get_recipient(owner_id: UUID, recipient_id: UUID) -> Recipient:
    recipient = db.session.get(Recipient, recipient_id)
    if recipient is None or recipient.owner_id != owner_id:
        raise NotFoundError(f"owner_id={owner_id} has no recipient_id={recipient_id}")
    return recipient


def get_payable_recipient(owner_id: UUID, recipient_id: UUID, kinds: Collection[RecipientKind]) -> Recipient:
    """A lookup pays once, unless that payment failed. The owner's lock guards this."""
    recipient = get_recipient(owner_id, recipient_id)
    if recipient.kind not in kinds:
        raise NotFoundError(f"recipient_id={recipient_id} has kind={recipient.kind}, not one of kinds={kinds}")
    is_paid = (
        recipient.transaction_id is not None
        and db.session.get_one(Transaction, recipient.transaction_id).status is not TransactionStatus.FAILED
    )
    if is_paid or recipient.created_at + LOOKUP_LIFETIME <= get_current_time():
        raise RecipientExpiredError(recipient_id)
    return recipient


def select_paid_recipients(owner_id: UUID) -> Select[Recipient]:
    return (
        select(Recipient)
        .join(Transaction, Transaction.id == Recipient.transaction_id)
        .where(Recipient.owner_id == owner_id, Transaction.status != TransactionStatus.FAILED)
    )


def is_first_payment(owner_id: UUID, tax_id_digest: str) -> bool:
    earlier_payments = select_paid_recipients(owner_id).where(Recipient.tax_id_digest == tax_id_digest)
    return not db.session.scalar(select(earlier_payments.exists()))


def list_recent_recipients(owner_id: UUID) -> list[Recipient]:
    """Return the latest payment to each person at each institution, newest first."""
    statement = select_paid_recipients(owner_id).order_by(Recipient.created_at.desc(), Recipient.id.desc())
    recipients_by_identity: dict[tuple[str, str], Recipient] = {}
    for recipient in db.session.scalars(statement.limit(RECENT_PAYMENT_COUNT)):
        recipients_by_identity.setdefault((recipient.tax_id_digest, recipient.institution), recipient)
    return list(recipients_by_identity.values())[:RECENT_RECIPIENT_COUNT]
