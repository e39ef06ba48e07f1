from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.error_handlers import build_error_body
from ciranda.errors import NotFoundError
from ciranda.modules.payments.idempotency import find_record, read_outcome
from ciranda.modules.payments.schemas import PaymentLookupResponse, PaymentResponse
from ciranda.modules.payments.service import build_payment_result

blueprint = Blueprint("payments", __name__)


@blueprint.get("/payments/<string(maxlength=64):idempotency_key>")
@endpoint()
def get_payment(idempotency_key: str) -> PaymentLookupResponse:
    """Return the current outcome of the payment sent with this key. A 404 may mean that it is still in flight."""
    record = find_record(get_current_user().id, idempotency_key)
    if record is not None and record.refusal is not None:
        return PaymentLookupResponse(refusal=build_error_body(record.refusal["code"], record.refusal["details"]))
    if record is None or record.transaction_id is None:
        raise NotFoundError(f"no payment has idempotency_key={idempotency_key}")
    return PaymentLookupResponse(payment=PaymentResponse.model_validate(build_payment_result(read_outcome(record))))
