"""Payments that arrive through the partner. Every function here commits, since it calls the partner between writes."""

import logging
from uuid import UUID

from sqlalchemy import select, union_all

from ciranda import ledger
from ciranda.context import get_partners
from ciranda.database import db, lock_rows
from ciranda.ledger.models import Transaction
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.pix.credits import PaymentSource, credit_payment, insert_payment, lock_charge, set_payer
from ciranda.modules.pix.keys import find_owner_id_at
from ciranda.modules.pix.models import PixCharge, ReceivedPayment, ReceivedPaymentStatus, RegisteredKey
from ciranda.modules.pix.refunds import resend_pending_refunds
from ciranda.modules.users.models import UserStatus
from ciranda.modules.users.service import lock_user
from ciranda.partners.errors import PartnerError
from ciranda.partners.pix.contract import PixStatus, ReceivedPix

logger = logging.getLogger(__name__)

PARTNER_SOURCE = PaymentSource(ledger.SystemAccount.PIX_SETTLEMENT.id)


def confirm_announced_payment(end_to_end_id: str) -> None:
    """Handle one entry of a callback, which announces a new payment or the end of one of its refunds."""
    payment = db.session.scalar(select(ReceivedPayment).filter_by(end_to_end_id=end_to_end_id))
    if payment is None:
        db.session.commit()
        pix = get_partners().pix.find_received_pix(end_to_end_id)
        if pix is not None:
            record_received_pix(pix)
    elif payment.status is ReceivedPaymentStatus.RETURNING:
        return_payment(payment.id)
    else:
        resend_pending_refunds(payment)


def record_received_pix(pix: ReceivedPix) -> None:
    """Credit or return a payment that the partner has confirmed, unless another path has recorded it."""
    try:
        payer, is_payer_lookup_due = get_partners().pix.find_payer(pix.end_to_end_id), False
    except PartnerError:
        # The recipient is waiting for the money, not for the name.
        payer, is_payer_lookup_due = None, True

    payment = insert_payment(pix, payer)
    recipient_id = None if payment is None else find_recipient_id(pix)
    if payment is not None and recipient_id is not None and lock_user(recipient_id).status is UserStatus.APPROVED:
        payment.is_payer_lookup_due = is_payer_lookup_due
        credit_payment(payment, recipient_id, lock_charge(recipient_id, pix.txid), PARTNER_SOURCE)
    db.session.commit()
    if payment is not None and payment.status is ReceivedPaymentStatus.RETURNING:
        return_payment(payment.id)


def find_recipient_id(pix: ReceivedPix) -> UUID | None:
    """The key decides. The standard lets the partner omit it, and then one of our own txids does."""
    if pix.key is not None:
        return find_owner_id_at(pix.key, pix.settled_at)
    if pix.txid is None:
        return None
    owner_ids = union_all(
        select(PixCharge.user_id).filter_by(txid=pix.txid), select(RegisteredKey.user_id).filter_by(txid=pix.txid)
    )
    return db.session.scalars(owner_ids).first()


def return_payment(payment_id: UUID) -> None:
    """Send back a payment that no account can receive. Without a final answer, a periodic task asks again."""
    payment = db.session.get_one(ReceivedPayment, payment_id)
    db.session.commit()
    try:
        outcome = get_partners().pix.refund_pix(payment.end_to_end_id, payment.id, payment.amount_cents)
    except PartnerError as error:
        logger.warning("payment_id=%s is still to be returned: %s", payment_id, error)
        return

    payment = db.session.scalars(lock_rows(select(ReceivedPayment).filter_by(id=payment_id))).one()
    if payment.status is ReceivedPaymentStatus.RETURNING:
        if outcome.status is PixStatus.COMPLETED:
            payment.status = ReceivedPaymentStatus.RETURNED
        elif outcome.status is PixStatus.REJECTED:
            move_to_suspense(payment)
    db.session.commit()


def move_to_suspense(payment: ReceivedPayment) -> None:
    logger.error("The partner refused to return end_to_end_id=%s", payment.end_to_end_id)
    payment.status = ReceivedPaymentStatus.SUSPENDED
    ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=PARTNER_SOURCE.account_id,
            destination_account_id=ledger.SystemAccount.SUSPENSE.id,
            amount_cents=payment.amount_cents,
        )
    )


def complete_payer_lookup(payment_id: UUID) -> None:
    """Name the payer of a payment that was credited while the lookup was unavailable."""
    payment = db.session.get_one(ReceivedPayment, payment_id)
    db.session.commit()
    payer = get_partners().pix.find_payer(payment.end_to_end_id)
    payment.is_payer_lookup_due = False
    if payer is not None:
        set_payer(payment, payer)
        transaction = db.session.get_one(Transaction, payment.transaction_id)
        transaction.counterparty = payer.name
        transaction.counterparty_tax_id = payment.payer_tax_id
        transaction.counterparty_institution = payment.payer_institution
        publish_refetch(transaction.owner_id, Topic.PIX, Topic.TRANSACTIONS)
    db.session.commit()
