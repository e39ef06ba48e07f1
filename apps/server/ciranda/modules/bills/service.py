from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from ciranda import ledger
from ciranda.context import get_current_date, get_current_time, get_partners
from ciranda.database import acquire_named_lock, db
from ciranda.errors import NotFoundError
from ciranda.formats.boleto import parse_boleto
from ciranda.formats.tax_id import mask_tax_id
from ciranda.ledger.models import TransactionType
from ciranda.modules.accounts.service import get_paying_account
from ciranda.modules.bills.errors import (
    BillAlreadyPaidError,
    BillAmountMismatchError,
    BillCancelledError,
    BillNotRegisteredError,
    BillProcessingError,
    BillQuoteExpiredError,
)
from ciranda.modules.bills.models import IS_PAID_OR_PROCESSING, BillPayment, BillQuote
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.models import PaymentStatus
from ciranda.modules.payments.partner_payments import (
    PartnerChannel,
    PartnerDecision,
    register_channel,
    resolve_partner_payment,
    start_partner_payment,
)
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved
from ciranda.partners.bill_service import Bill, BillOrder, BillOutcome
from ciranda.partners.errors import PartnerRejectedError

QUOTE_LIFETIME = timedelta(minutes=15)


def quote_bill(user: User, line: str) -> BillQuote:
    require_approved(user)
    barcode = parse_boleto(line, get_current_date()).barcode
    bill = fetch_bill(barcode)
    require_unpaid(bill.bill_id, user.id)
    if bill.status == "paid":
        raise BillAlreadyPaidError(f"bill_id={bill.bill_id} was paid elsewhere")
    if bill.status == "cancelled":
        raise BillCancelledError(f"bill_id={bill.bill_id} was cancelled by its payee")

    quote = BillQuote(
        user_id=user.id,
        bill_id=bill.bill_id,
        barcode=barcode,
        payee_name=bill.payee_name,
        payee_tax_id=mask_tax_id(bill.payee_tax_id) if bill.payee_tax_id else None,
        due_date=bill.due_date,
        amount_cents=bill.amount_cents,
        fine_cents=bill.fine_cents,
        interest_cents=bill.interest_cents,
        discount_cents=bill.discount_cents,
        expires_at=min(bill.valid_until, get_current_time() + QUOTE_LIFETIME),
    )
    db.session.add(quote)
    db.session.flush()
    return quote


def fetch_bill(barcode: str) -> Bill:
    # Ends the transaction that authentication opened, so that a slow partner holds no connection.
    db.session.commit()
    try:
        return get_partners().bill_service.look_up_bill(barcode)
    except PartnerRejectedError as error:
        raise BillNotRegisteredError(f"the bill service refused the barcode with reason={error.reason}") from error


def pay_bill(user: User, *, quote_id: UUID, amount_cents: int, account_id: UUID | None) -> Outcome:
    quote = get_valid_quote(user.id, quote_id)
    if quote.total_cents is not None and amount_cents != quote.total_cents:
        raise BillAmountMismatchError(amount_cents, quote.total_cents)
    # Two users can hold the same bill, so the user's lock does not cover it.
    acquire_named_lock(f"bill:{quote.bill_id}")
    require_unpaid(quote.bill_id, user.id)

    instruction = ledger.TransferInstruction(
        source_account_id=get_paying_account(user.id, account_id).id,
        destination_account_id=ledger.SystemAccount.BILL_SETTLEMENT.id,
        amount_cents=amount_cents,
        debit_entry=build_statement_entry(quote),
    )
    order = BillOrder(
        bill_id=quote.bill_id,
        barcode=quote.barcode,
        amount_cents=amount_cents,
        payer_name=user.name,
        payer_cpf=user.cpf,
    )
    outcome = start_partner_payment(BILL_CHANNEL, instruction, order)
    db.session.add(
        BillPayment(
            bill_id=quote.bill_id,
            user_id=user.id,
            transfer_id=outcome.partner_transfer_id,
            transaction_id=outcome.transaction_id,
            status=PaymentStatus.PENDING,
        )
    )
    return outcome


def get_valid_quote(user_id: UUID, quote_id: UUID) -> BillQuote:
    """Old quotes are deleted, so an unknown id is answered like an expired one."""
    quote = db.session.scalar(select(BillQuote).filter_by(id=quote_id, user_id=user_id))
    if quote is None or quote.expires_at <= get_current_time():
        raise BillQuoteExpiredError(f"quote_id={quote_id} is unknown or has expired")
    return quote


def require_unpaid(bill_id: str, user_id: UUID) -> None:
    payment = db.session.scalar(select(BillPayment).filter_by(bill_id=bill_id).where(IS_PAID_OR_PROCESSING))
    if payment is None:
        return
    error_type = BillProcessingError if payment.status is PaymentStatus.PENDING else BillAlreadyPaidError
    details = {"transaction_id": payment.transaction_id} if payment.user_id == user_id else {}
    raise error_type(f"bill_id={bill_id} has a payment with status={payment.status}", **details)


def build_statement_entry(quote: BillQuote) -> ledger.StatementEntry:
    details = {
        "bill_line": quote.line,
        "due_date": quote.due_date,
        "charges_cents": quote.fine_cents + quote.interest_cents or None,
        "discount_cents": quote.discount_cents or None,
    }
    return ledger.StatementEntry(
        TransactionType.BILL, quote.payee_name, counterparty_tax_id=quote.payee_tax_id, details=details
    )


def apply_outcome(transfer_id: UUID, outcome: BillOutcome) -> None:
    """Apply the bill service's callback. Its signature does not authorise it to resolve another partner's payments."""
    if db.session.scalar(select(BillPayment.id).filter_by(transfer_id=transfer_id)) is None:
        raise NotFoundError(f"no bill payment has transfer_id={transfer_id}")
    resolve_partner_payment(transfer_id, convert_to_decision(outcome))


def convert_to_decision(outcome: BillOutcome) -> PartnerDecision:
    return PartnerDecision(PaymentStatus(outcome.status), outcome.authentication_code, outcome.failure_reason)


def send_order(transfer_id: UUID, order: BillOrder) -> PartnerDecision:
    return convert_to_decision(get_partners().bill_service.pay_bill(transfer_id, order))


def record_decision(transfer_id: UUID, decision: PartnerDecision) -> None:
    db.session.execute(update(BillPayment).filter_by(transfer_id=transfer_id).values(status=decision.status))


BILL_CHANNEL = register_channel(PartnerChannel("bill", BillOrder, send_order, record_decision))
