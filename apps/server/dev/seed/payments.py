"""The step of the payment path that the seed, which calls services directly, must run itself."""

from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.partner_payments import send_partner_payment


def send_to_partner(outcome: Outcome) -> None:
    """Do nothing for a payment that settled in the ledger."""
    if outcome.partner_transfer_id is not None:
        send_partner_payment(outcome.partner_transfer_id, is_payer_waiting=True)
