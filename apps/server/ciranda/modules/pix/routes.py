from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.modules.pix import activity, charges, refunds, salary
from ciranda.modules.pix.charge_cancellation import cancel_charge
from ciranda.modules.pix.models import PixCharge
from ciranda.modules.pix.schemas import (
    ChargeDetailResponse,
    ChargePage,
    ChargeQuery,
    ChargeResponse,
    CreateChargeRequest,
    PixActivityQuery,
    PixActivityResponse,
    PixRefundRequest,
    RefundTermsResponse,
    SalaryAccountResponse,
    UpdateSalaryAccountRequest,
)

blueprint = Blueprint("pix", __name__)


@blueprint.post("/pix/charges")
@endpoint(is_idempotent=True)
def create_pix_charge(json: CreateChargeRequest) -> ChargeDetailResponse:
    terms = charges.ChargeTerms(json.amount_cents, json.description)
    return build_charge_detail(charges.create_charge_once(get_idempotent_request(), terms))


@blueprint.get("/pix/charges")
@endpoint()
def list_pix_charges(query: ChargeQuery) -> ChargePage:
    return ChargePage.model_validate(charges.list_charges(get_current_user().id, query.status, query.page_request))


@blueprint.get("/pix/charges/<uuid:charge_id>")
@endpoint()
def get_pix_charge(charge_id: UUID) -> ChargeDetailResponse:
    return build_charge_detail(charges.get_charge(get_current_user().id, charge_id))


@blueprint.post("/pix/charges/<uuid:charge_id>/cancel")
@endpoint()
def cancel_pix_charge(charge_id: UUID) -> ChargeDetailResponse:
    return build_charge_detail(cancel_charge(get_current_user().id, charge_id))


@blueprint.get("/pix/activity")
@endpoint()
def get_pix_activity(query: PixActivityQuery) -> PixActivityResponse:
    return PixActivityResponse.model_validate(activity.get_activity(get_current_user().id, query.revision))


@blueprint.get("/pix/payments/<uuid:transaction_id>/refund-terms")
@endpoint()
def get_pix_refund_terms(transaction_id: UUID) -> RefundTermsResponse:
    return RefundTermsResponse.model_validate(refunds.get_refund_terms(get_current_user().id, transaction_id))


@blueprint.post("/pix/payments/<uuid:transaction_id>/refunds")
@payment_endpoint
def refund_pix_payment(transaction_id: UUID, json: PixRefundRequest) -> PaymentResult:
    return execute_payment(
        get_idempotent_request(), json.pin, lambda user: refunds.refund_payment(user, transaction_id, json.amount_cents)
    )


@blueprint.get("/salary-account")
@endpoint()
def get_salary_account() -> SalaryAccountResponse:
    return SalaryAccountResponse.model_validate(salary.get_salary_account(get_current_user().id))


@blueprint.patch("/salary-account")
@endpoint()
def update_salary_account(json: UpdateSalaryAccountRequest) -> SalaryAccountResponse:
    salary_account = salary.set_automatic_transfer(get_current_user().id, json.is_automatic_transfer_enabled)
    return SalaryAccountResponse.model_validate(salary_account)


def build_charge_detail(charge: PixCharge) -> ChargeDetailResponse:
    payments = activity.list_recent_payments(charge.user_id, charge.id) if charge.payment_count else []
    return ChargeDetailResponse.model_validate({**dict(ChargeResponse.model_validate(charge)), "payments": payments})
