"""Paying a merchant, and refunding such a payment."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.formats.merchant_code import MerchantLink
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import get_paying_account
from ciranda.modules.merchants.errors import OrderAlreadyPaidError, RepeatedPaymentError, StaleRefundError
from ciranda.modules.merchants.models import Merchant, MerchantPayment, MerchantRefund
from ciranda.modules.merchants.service import get_merchant_by_code, require_accredited
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.idempotency import Outcome

REPEAT_WINDOW = timedelta(minutes=5)
MAXIMUM_RECENT_PAYMENT_COUNT = 20

# A conflict is a parallel payment of the same order, which this statement waits for.
INSERT_PAYMENT = insert(MerchantPayment).on_conflict_do_nothing().returning(MerchantPayment.id)


@dataclass(frozen=True)
class Checkout:
    """What the payer reviews. `recent_payments` lets the app ask "pay again?" before the PIN."""

    merchant: Merchant
    amount_cents: int | None
    order_reference: str | None
    recent_payments: list[MerchantPayment]


@dataclass(frozen=True, kw_only=True)
class Purchase:
    merchant_code: str
    amount_cents: int
    account_id: UUID | None = None
    order_reference: str | None = None
    note: str | None = None
    is_repeat_confirmed: bool = False


def prepare_checkout(payer_id: UUID, link: MerchantLink) -> Checkout:
    merchant = get_payable_merchant(payer_id, link.code, link.order_reference)
    return Checkout(merchant, link.amount_cents, link.order_reference, list_recent_payments(payer_id, merchant.id))


def pay_merchant(payer_id: UUID, purchase: Purchase) -> Outcome:
    """The caller holds the payer's row lock, which makes the repeat check exact."""
    merchant = get_payable_merchant(payer_id, purchase.merchant_code, purchase.order_reference)
    if not purchase.is_repeat_confirmed:
        require_not_repeated(payer_id, merchant.id, purchase.amount_cents)

    transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=get_paying_account(payer_id, purchase.account_id).id,
            destination_account_id=merchant.account_id,
            amount_cents=purchase.amount_cents,
            debit_entry=build_entry(TransactionType.MERCHANT, merchant, purchase.order_reference, note=purchase.note),
        )
    )
    payment_values = {
        "merchant_id": merchant.id,
        "payer_id": payer_id,
        "transfer_id": transfer.transfer_id,
        "transaction_id": transfer.debit_transaction_id,
        "amount_cents": purchase.amount_cents,
        "order_reference": purchase.order_reference,
    }
    payment_id = db.session.scalar(INSERT_PAYMENT, payment_values)
    if payment_id is None:
        raise OrderAlreadyPaidError(str(purchase.order_reference), own_transaction_id=None)

    publish_refetch(payer_id, Topic.MERCHANTS)
    return Outcome(transaction_id=transfer.debit_transaction_id, resource_id=payment_id)


def refund_payment(
    payment_id: UUID, amount_cents: int, reason: str, *, expected_refunded_cents: int
) -> MerchantPayment:
    """`expected_refunded_cents` is what the operator saw, so that a form sent twice refunds once."""
    payment = db.session.scalars(lock_rows(select(MerchantPayment).filter_by(id=payment_id))).one()
    if payment.refunded_cents != expected_refunded_cents:
        raise StaleRefundError(payment.refunded_cents, expected_refunded_cents)

    credit_entry = build_entry(TransactionType.REFUND, payment.merchant, payment.order_reference, reason=reason)
    transfer = ledger.reverse_transfer(payment.transfer_id, amount_cents, credit_entry=credit_entry)
    payment.refunded_cents += amount_cents
    payment.refunds.append(MerchantRefund(transfer_id=transfer.transfer_id, amount_cents=amount_cents, reason=reason))

    notify_user(
        payment.payer_id,
        "merchant_refund_received",
        SubjectType.TRANSACTION,
        transfer.credit_transaction_id or payment.transaction_id,
        amount_cents=amount_cents,
        merchant_name=payment.merchant.name,
    )
    publish_refetch(payment.payer_id, Topic.MERCHANTS)
    return payment


def get_payable_merchant(payer_id: UUID, merchant_code: str, order_reference: str | None) -> Merchant:
    merchant = get_merchant_by_code(merchant_code)
    require_accredited(merchant)
    if order_reference is not None:
        require_unpaid_order(payer_id, merchant.id, order_reference)
    return merchant


def require_unpaid_order(payer_id: UUID, merchant_id: UUID, order_reference: str) -> None:
    payment = db.session.scalar(
        select(MerchantPayment).filter_by(merchant_id=merchant_id, order_reference=order_reference)
    )
    if payment is not None:
        raise OrderAlreadyPaidError(order_reference, payment.transaction_id if payment.payer_id == payer_id else None)


def require_not_repeated(payer_id: UUID, merchant_id: UUID, amount_cents: int) -> None:
    for payment in list_recent_payments(payer_id, merchant_id):
        if payment.amount_cents == amount_cents:
            raise RepeatedPaymentError(amount_cents, payment.created_at)


def list_recent_payments(payer_id: UUID, merchant_id: UUID) -> list[MerchantPayment]:
    statement = (
        select(MerchantPayment)
        .filter_by(payer_id=payer_id, merchant_id=merchant_id)
        .where(MerchantPayment.created_at > get_current_time() - REPEAT_WINDOW)
        .order_by(MerchantPayment.created_at.desc())
        .limit(MAXIMUM_RECENT_PAYMENT_COUNT)
    )
    return list(db.session.scalars(statement))


def get_payment(payment_id: UUID) -> MerchantPayment:
    payment = db.session.get(MerchantPayment, payment_id)
    if payment is None:
        raise NotFoundError(f"no merchant payment has payment_id={payment_id}")
    return payment


def build_entry(
    transaction_type: TransactionType,
    merchant: Merchant,
    order_reference: str | None,
    *,
    note: str | None = None,
    reason: str | None = None,
) -> ledger.StatementEntry:
    return ledger.StatementEntry(
        type=transaction_type,
        counterparty=merchant.name,
        counterparty_tax_id=merchant.formatted_cnpj,
        note=note,
        details={"merchant_code": merchant.code, "order_reference": order_reference, "reason": reason},
    )
