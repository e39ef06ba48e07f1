from typing import Literal

from flask import Blueprint
from pydantic import Field

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.schemas import RequestModel, ResponseModel
from ciranda.modules.merchants.schemas import CheckoutResponse
from ciranda.use_cases.resolve_payment_code import resolve_payment_code

# The most that a QR code can hold.
MAXIMUM_TEXT_LENGTH = 7_089

blueprint = Blueprint("payment_codes", __name__)


class PaymentCodeRequest(RequestModel):
    text: str = Field(max_length=MAXIMUM_TEXT_LENGTH)


class MerchantTargetResponse(ResponseModel):
    kind: Literal["merchant"]
    checkout: CheckoutResponse


class PixTargetResponse(ResponseModel):
    kind: Literal["pix"]
    code: str


class BoletoTargetResponse(ResponseModel):
    kind: Literal["boleto"]
    line: str


class PaymentCodeResponse(ResponseModel):
    target: MerchantTargetResponse | PixTargetResponse | BoletoTargetResponse


@blueprint.post("/payment-codes/resolve")
@endpoint()
def resolve_code(json: PaymentCodeRequest) -> PaymentCodeResponse:
    """Resolve scanned, pasted or typed text to a merchant, a Pix payment or a boleto. It pays nothing."""
    return PaymentCodeResponse.model_validate({"target": resolve_payment_code(get_current_user().id, json.text)})
