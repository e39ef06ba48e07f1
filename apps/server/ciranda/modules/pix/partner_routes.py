"""The routes that the Pix partner calls."""

from flask import Blueprint, Response

from ciranda.api.authentication import allow_anonymous
from ciranda.api.endpoint import endpoint
from ciranda.api.partner_signature import require_signature
from ciranda.modules.pix.key_synchronization import CALLBACK_PATH
from ciranda.modules.pix.received_refunds import credit_received_refund
from ciranda.modules.pix.receiving import confirm_announced_payment
from ciranda.modules.pix.salary import credit_salary_deposit
from ciranda.modules.pix.schemas import (
    PixCallbackRequest,
    PixTransferOutcomeRequest,
    PixTransferRefundRequest,
    SalaryDepositRequest,
)
from ciranda.modules.pix.sending import apply_transfer_outcome
from ciranda.partners.pix.contract import Holder, PixOutcome

blueprint = Blueprint("pix_partner", __name__)


@blueprint.post(f"{CALLBACK_PATH}/pix")
@endpoint(authenticate=allow_anonymous)
def receive_pix_callback(json: PixCallbackRequest) -> Response:
    """The Central Bank's callback has no signature, so it only makes the server ask the partner."""
    for end_to_end_id in dict.fromkeys(item.end_to_end_id for item in json.pix):
        confirm_announced_payment(end_to_end_id)
    # The standard expects 200, not 204.
    return Response()


@blueprint.post("/partners/pix/transfer-outcomes")
@endpoint(authenticate=require_signature("pix"))
def receive_pix_transfer_outcome(json: PixTransferOutcomeRequest) -> None:
    outcome = PixOutcome(status=json.status, end_to_end_id=json.end_to_end_id, reason=json.reason)
    apply_transfer_outcome(json.transfer_id, outcome)


@blueprint.post("/partners/pix/transfer-refunds")
@endpoint(authenticate=require_signature("pix"))
def receive_pix_transfer_refund(json: PixTransferRefundRequest) -> None:
    credit_received_refund(json.transfer_id, json.return_id, json.amount_cents)


@blueprint.post("/partners/pix/salary-deposits")
@endpoint(authenticate=require_signature("pix"))
def receive_salary_deposit(json: SalaryDepositRequest) -> None:
    employer = Holder(name=json.employer.name, tax_id=json.employer.tax_id)
    credit_salary_deposit(json.event_id, json.salary_account_id, json.amount_cents, employer)
