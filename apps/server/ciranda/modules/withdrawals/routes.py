from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.schemas import PageQuery
from ciranda.context import get_current_time
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.modules.withdrawals import limits, service
from ciranda.modules.withdrawals.models import WithdrawalCodeStatus
from ciranda.modules.withdrawals.schemas import (
    CashPointActivityQuery,
    CashPointActivityResponse,
    CurrentWithdrawalResponse,
    WithdrawalCodePage,
    WithdrawalCodeResponse,
    WithdrawalLimitsResponse,
    WithdrawalRequest,
)

blueprint = Blueprint("withdrawals", __name__)


@blueprint.post("/withdrawals")
@payment_endpoint
def create_withdrawal_code(json: WithdrawalRequest) -> PaymentResult:
    """Hold the amount and create a code that is valid for 30 minutes."""
    create_code = partial(service.create_withdrawal_code, amount_cents=json.amount_cents, account_id=json.account_id)
    return execute_payment(get_idempotent_request(), json.pin, create_code)


@blueprint.get("/withdrawals")
@endpoint()
def list_withdrawal_codes(query: PageQuery) -> WithdrawalCodePage:
    """List the user's codes, newest first."""
    return WithdrawalCodePage.model_validate(service.list_withdrawal_codes(get_current_user().id, query.page_request))


@blueprint.get("/withdrawals/current")
@endpoint()
def get_current_withdrawal() -> CurrentWithdrawalResponse:
    """Get the active code, or else the most recent one."""
    withdrawal_code = service.find_current_code(get_current_user().id)
    is_active = withdrawal_code is not None and withdrawal_code.status is WithdrawalCodeStatus.ACTIVE
    return CurrentWithdrawalResponse(
        withdrawal_code=withdrawal_code,
        code=withdrawal_code.code if withdrawal_code and is_active else None,
        server_time=get_current_time(),
    )


@blueprint.get("/withdrawals/limits")
@endpoint()
def get_withdrawal_limits() -> WithdrawalLimitsResponse:
    """Get the amount rules and what is left of today's limit."""
    return WithdrawalLimitsResponse.model_validate(limits.get_withdrawal_limits(get_current_user().id))


@blueprint.post("/withdrawals/<uuid:withdrawal_code_id>/cancel")
@endpoint()
def cancel_withdrawal_code(withdrawal_code_id: UUID) -> WithdrawalCodeResponse:
    """Cancel a code and release its hold."""
    return WithdrawalCodeResponse.model_validate(
        service.cancel_withdrawal_code(get_current_user().id, withdrawal_code_id)
    )


@blueprint.get("/cash-points/activity")
@endpoint()
def get_cash_point_activity(query: CashPointActivityQuery) -> CashPointActivityResponse:
    """Get the last day on which a withdrawal succeeded at a cash point."""
    return CashPointActivityResponse(last_withdrawal_date=service.find_last_withdrawal_date(query.cash_point_id))
