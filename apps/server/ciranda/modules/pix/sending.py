"""Sends a Pix to another institution: pass `PIX_TRANSFER_CHANNEL` and an `OutgoingPix` to `start_partner_payment`."""

from uuid import UUID

from ciranda.context import get_partners
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger import SystemAccount
from ciranda.ledger.models import LedgerTransfer
from ciranda.modules.payments.models import PaymentStatus
from ciranda.modules.payments.partner_payments import (
    PartnerChannel,
    PartnerDecision,
    register_channel,
    resolve_partner_payment,
)
from ciranda.partners.pix.contract import OutgoingPix, PixOutcome, PixStatus

PAYMENT_STATUSES = {
    PixStatus.PENDING: PaymentStatus.PENDING,
    PixStatus.COMPLETED: PaymentStatus.COMPLETED,
    PixStatus.REJECTED: PaymentStatus.FAILED,
}


def convert_to_decision(outcome: PixOutcome) -> PartnerDecision:
    return PartnerDecision(PAYMENT_STATUSES[outcome.status], outcome.end_to_end_id, outcome.reason)


def send_pix(transfer_id: UUID, pix: OutgoingPix) -> PartnerDecision:
    return convert_to_decision(get_partners().pix.send_pix(transfer_id, pix))


def apply_transfer_outcome(transfer_id: UUID, outcome: PixOutcome) -> None:
    require_outgoing_pix(transfer_id)
    resolve_partner_payment(transfer_id, convert_to_decision(outcome))


def require_outgoing_pix(transfer_id: UUID) -> None:
    """The Pix partner reports only on transfers to its own settlement account."""
    transfer = db.session.get(LedgerTransfer, transfer_id)
    if transfer is None or transfer.destination_account_id != SystemAccount.PIX_SETTLEMENT.id:
        raise NotFoundError(f"no outgoing Pix has transfer_id={transfer_id}")


PIX_TRANSFER_CHANNEL = register_channel(PartnerChannel("pix_transfer", OutgoingPix, send_pix))
