from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.partner_signature import require_signature
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.rate_limits import limiter
from ciranda.modules.bills import service
from ciranda.modules.bills.schemas import BillLookupRequest, BillOutcomeRequest, BillPaymentRequest, BillQuoteResponse
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.partners.bill_service import BillOutcome

LOOKUP_RATE_LIMIT = "30/minute"

blueprint = Blueprint("bills", __name__)


@blueprint.post("/bills/lookup")
@endpoint()
def look_up_bill(json: BillLookupRequest) -> BillQuoteResponse:
    """Validate a boleto and quote it: payee, due date, amount and charges."""
    user = get_current_user()
    with limiter.limit(LOOKUP_RATE_LIMIT, key_func=lambda: str(user.id)):
        return BillQuoteResponse.model_validate(service.quote_bill(user, json.line))


@blueprint.post("/bills/pay")
@payment_endpoint
def pay_bill(json: BillPaymentRequest) -> PaymentResult:
    """Pay a quoted bill. `amountCents` is the quote's total, or the payer's choice when it has none."""
    pay = partial(service.pay_bill, quote_id=json.quote_id, amount_cents=json.amount_cents, account_id=json.account_id)
    return execute_payment(get_idempotent_request(), json.pin, pay)


@blueprint.post("/partners/bill-service/payments/<uuid:transfer_id>")
@endpoint(authenticate=require_signature("bill_service"))
def report_bill_outcome(transfer_id: UUID, json: BillOutcomeRequest) -> None:
    """Report the outcome of a payment that was pending. A repeat changes nothing."""
    service.apply_outcome(transfer_id, BillOutcome(**dict(json)))
