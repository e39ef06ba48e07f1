"""A transaction's receipt, and the part of it that anyone with its code may verify."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.formats.tax_id import mask_tax_id
from ciranda.institution import INSTITUTION_NAME
from ciranda.ledger.models import Account, Direction, Transaction, TransactionStatus, TransactionType, TransferStatus
from ciranda.ledger.reversals import sum_refunds
from ciranda.modules.pix.refunds import get_refund_terms
from ciranda.modules.transactions.receipt_codes import (
    build_verification_url,
    format_receipt_code,
    normalize_receipt_code,
)
from ciranda.modules.transactions.service import get_owned_transaction
from ciranda.modules.users.models import User
from ciranda.modules.withdrawals.disputes import find_dispute
from ciranda.modules.withdrawals.models import DisputeStatus

# The counterparty of these can be a request's purpose, which its author writes freely and which is private.
PEER_SUPPORT_TYPES = (TransactionType.SUPPORT_IN, TransactionType.SUPPORT_OUT, TransactionType.REPAYMENT)


@dataclass(frozen=True)
class Party:
    name: str
    tax_id: str | None
    institution: str | None


@dataclass(frozen=True)
class Receipt:
    transaction: Transaction
    account: Account
    payer: Party
    payee: Party
    resolved_at: datetime | None
    refunded_cents: int
    is_refundable: bool
    dispute_status: DisputeStatus | None
    verification_code: str
    verification_url: str


@dataclass(frozen=True)
class PublicReceipt:
    code: str
    amount_cents: int
    created_at: datetime
    # A transaction status, "partly_refunded", "internal" or "peer_support".
    outcome: str
    payer_name: str
    payee_name: str


def get_receipt(user_id: UUID, transaction_id: UUID) -> Receipt:
    transaction = get_owned_transaction(user_id, transaction_id)
    payer, payee = get_parties(transaction)
    dispute = find_dispute(transaction.id) if transaction.type is TransactionType.WITHDRAWAL else None
    return Receipt(
        transaction=transaction,
        account=db.session.get_one(Account, transaction.account_id),
        payer=payer,
        payee=payee,
        resolved_at=transaction.transfer.resolved_at,
        refunded_cents=sum_refunds(transaction.transfer_id, TransferStatus.COMPLETED),
        is_refundable=is_refundable(transaction),
        dispute_status=dispute.status if dispute else None,
        verification_code=format_receipt_code(transaction.receipt_code),
        verification_url=build_verification_url(transaction.receipt_code),
    )


def is_refundable(transaction: Transaction) -> bool:
    if transaction.type is not TransactionType.PIX_IN:
        return False
    try:
        terms = get_refund_terms(transaction.owner_id, transaction.id)
    except NotFoundError:
        return False
    return terms.refundable_cents > 0 and not terms.is_period_ended


def find_public_receipt(code_text: str) -> PublicReceipt | None:
    statement = select(Transaction).where(Transaction.receipt_code == normalize_receipt_code(code_text))
    transaction = db.session.scalar(statement)
    if transaction is None:
        return None

    payer, payee = get_parties(transaction)
    should_show_names = transaction.type not in PEER_SUPPORT_TYPES
    return PublicReceipt(
        code=format_receipt_code(transaction.receipt_code),
        amount_cents=transaction.amount_cents,
        created_at=transaction.created_at,
        outcome=get_public_outcome(transaction),
        payer_name=abbreviate_name(payer.name) if should_show_names else "",
        payee_name=abbreviate_name(payee.name) if should_show_names else "",
    )


def get_public_outcome(transaction: Transaction) -> str:
    if transaction.type is TransactionType.INTERNAL:
        return "internal"
    if transaction.type in PEER_SUPPORT_TYPES and transaction.status is TransactionStatus.COMPLETED:
        return "peer_support"
    refunded_cents = sum_refunds(transaction.transfer_id, TransferStatus.COMPLETED)
    return "partly_refunded" if 0 < refunded_cents < transaction.amount_cents else transaction.status


def get_parties(transaction: Transaction) -> tuple[Party, Party]:
    """Return the payer and the payee."""
    user = db.session.get_one(User, transaction.owner_id)
    owner = Party(user.name, mask_tax_id(user.cpf), INSTITUTION_NAME)
    # Users name their sub-accounts freely. One named after a seller must not appear as a verified payee.
    if transaction.type is TransactionType.INTERNAL:
        return owner, owner

    counterparty = Party(
        transaction.counterparty, transaction.counterparty_tax_id, transaction.counterparty_institution
    )
    return (owner, counterparty) if transaction.direction is Direction.OUT else (counterparty, owner)


def abbreviate_name(name: str) -> str:
    """Keep the first name and the last name's initial: "Marina de Souza Alves" gives "Marina A."."""
    words = name.split()
    return f"{words[0]} {words[-1][0].upper()}." if len(words) > 1 else name
