"""The daily payout of each merchant's net balance to its Pix key."""

from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.merchants.models import Merchant, MerchantPayout
from ciranda.modules.merchants.service import calculate_next_payout_time, lock_merchant
from ciranda.modules.payments.partner_payments import send_partner_payment, start_partner_payment
from ciranda.modules.pix.sending import PIX_TRANSFER_CHANNEL
from ciranda.partners.pix.contract import OutgoingPix

PAYOUT_DESCRIPTION = "Repasse Ciranda"


def pay_out_merchant(merchant_id: UUID) -> None:
    """It commits. After an unknown outcome the payout stays pending, and is resent under the same transfer id."""
    merchant = lock_merchant(merchant_id)
    if merchant.next_payout_at > get_current_time():
        return
    merchant.next_payout_at = calculate_next_payout_time()

    # Pending payouts count as debits. Refunds can make the result negative, which carries over to the next payout.
    amount_cents = ledger.compute_available_cents(merchant.account_id)
    if amount_cents > 0:
        payout = start_payout(merchant, amount_cents)
        send_partner_payment(payout.transfer_id)


def start_payout(merchant: Merchant, amount_cents: int) -> MerchantPayout:
    instruction = ledger.TransferInstruction(
        source_account_id=merchant.account_id,
        destination_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
        amount_cents=amount_cents,
    )
    pix = OutgoingPix(amount_cents=amount_cents, key=merchant.pix_key, description=PAYOUT_DESCRIPTION)
    outcome = start_partner_payment(PIX_TRANSFER_CHANNEL, instruction, pix)
    payout = MerchantPayout(
        merchant=merchant, transfer_id=outcome.partner_transfer_id, amount_cents=amount_cents, pix_key=merchant.pix_key
    )
    db.session.add(payout)
    return payout
