from functools import partial

from flask import Blueprint

from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.modules.transfers import service
from ciranda.modules.transfers.schemas import P2pTransferRequest

blueprint = Blueprint("transfers", __name__)


@blueprint.post("/p2p")
@payment_endpoint
def send_p2p_transfer(json: P2pTransferRequest) -> PaymentResult:
    """Send money to another user, with no fee."""
    send_transfer = partial(
        service.send_to_user,
        phone=json.phone,
        amount_cents=json.amount_cents,
        note=json.note,
        account_id=json.account_id,
    )
    return execute_payment(get_idempotent_request(), json.pin, send_transfer)
