"""The routes that the cash network calls."""

from uuid import UUID

from flask import Blueprint

from ciranda.api.endpoint import endpoint
from ciranda.api.partner_signature import require_signature
from ciranda.database import db
from ciranda.modules.withdrawals import confirmations, disputes, reversals
from ciranda.modules.withdrawals.errors import ConfirmationMismatchError
from ciranda.modules.withdrawals.schemas import (
    CashConfirmationRequest,
    CashConfirmationResponse,
    CashReversalRequest,
    CashReversalResponse,
)

blueprint = Blueprint("cash_network", __name__, url_prefix="/partners/cash-network")
cash_network_endpoint = endpoint(authenticate=require_signature("cash_network"))


@blueprint.post("/confirmations")
@cash_network_endpoint
def confirm_withdrawal(json: CashConfirmationRequest) -> CashConfirmationResponse:
    """Use a code and debit its account. The cash point pays out only after a 200."""
    withdrawal_code_id = confirmations.confirm_withdrawal(confirmations.Confirmation(**dict(json)))
    if withdrawal_code_id is None:
        # The failed attempt must count, although the response is an error.
        db.session.commit()
        raise ConfirmationMismatchError(json.reference)
    return CashConfirmationResponse(reference=json.reference, withdrawal_id=withdrawal_code_id)


@blueprint.post("/reversals")
@cash_network_endpoint
def reverse_withdrawal(json: CashReversalRequest) -> CashReversalResponse:
    """Give back all or part of a withdrawal whose cash did not come out."""
    reversal = reversals.reverse_withdrawal(json.reference, json.confirmation_reference, json.amount_cents)
    return CashReversalResponse.model_validate(reversal)


@blueprint.post("/disputes/<uuid:dispute_id>/rejection")
@cash_network_endpoint
def reject_withdrawal_dispute(dispute_id: UUID) -> None:
    """Close a dispute without a refund."""
    disputes.reject_dispute(dispute_id)
