"""Routes of the person who asks for support."""

from decimal import Decimal
from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.schemas import PageQuery
from ciranda.context import get_settings
from ciranda.modules.payments.schemas import PaymentRequest
from ciranda.modules.payments.service import PaymentResult, create_resource_once, execute_payment
from ciranda.modules.peer_support import marketplace, repayment, requests
from ciranda.modules.peer_support.quotes import build_quote
from ciranda.modules.peer_support.rates import FIRST_REQUEST_MAXIMUM_CENTS
from ciranda.modules.peer_support.responses import build_request_detail, build_request_responses
from ciranda.modules.peer_support.savings import get_savings_rate
from ciranda.modules.peer_support.schedule import MAXIMUM_INSTALLMENT_COUNT
from ciranda.modules.peer_support.schemas import (
    CreateSupportRequest,
    PayInstallmentRequest,
    SupportQuoteQuery,
    SupportQuoteResponse,
    SupportRequestDetailResponse,
    SupportRequestPage,
    SupportTermsResponse,
)
from ciranda.modules.peer_support.share_rules import MINIMUM_SHARE_CENTS

blueprint = Blueprint("support_requests", __name__, url_prefix="/support")


@blueprint.get("/terms")
@endpoint()
def get_support_terms() -> SupportTermsResponse:
    """Return the marketplace's limits and the user's open or running request."""
    settings = get_settings()
    running_request = requests.find_running_request(get_current_user().id)
    return SupportTermsResponse(
        minimum_request_cents=settings.support_minimum_request_cents,
        maximum_request_cents=settings.support_maximum_request_cents,
        maximum_installment_count=MAXIMUM_INSTALLMENT_COUNT,
        first_request_maximum_cents=FIRST_REQUEST_MAXIMUM_CENTS,
        minimum_share_cents=MINIMUM_SHARE_CENTS,
        savings_monthly_rate=get_savings_rate(),
        running_request_id=running_request.id if running_request else None,
    )


@blueprint.get("/quote")
@endpoint()
def get_support_quote(query: SupportQuoteQuery) -> SupportQuoteResponse:
    """Return the rate and the schedule that the user would get today."""
    quote = build_quote(get_current_user().id, query.amount_cents, query.installment_count)
    return SupportQuoteResponse.model_validate(quote)


@blueprint.post("/requests")
@endpoint(is_idempotent=True)
def create_support_request(json: CreateSupportRequest) -> SupportRequestDetailResponse:
    """Accept a quote, which opens the request and fixes its rate."""
    create_request = partial(
        requests.create_request,
        amount_cents=json.amount_cents,
        installment_count=json.installment_count,
        purpose=json.purpose,
        accepted_monthly_rate=Decimal(json.monthly_rate),
        allows_salary_debit=json.allows_salary_debit,
    )
    request_id = create_resource_once(get_idempotent_request(), create_request, pin=json.pin)
    user_id = get_current_user().id
    return build_request_detail(user_id, marketplace.get_visible_request(user_id, request_id))


@blueprint.get("/own-requests")
@endpoint()
def list_own_support_requests(query: PageQuery) -> SupportRequestPage:
    """List the user's requests, newest first."""
    user_id = get_current_user().id
    page = marketplace.list_own_requests(user_id, query.page_request)
    return SupportRequestPage(items=build_request_responses(user_id, page.items), next_cursor=page.next_cursor)


@blueprint.post("/requests/<uuid:request_id>/cancel")
@endpoint()
def cancel_support_request(request_id: UUID) -> None:
    """Cancel an open request and refund its shares."""
    requests.cancel_own_request(get_current_user().id, request_id)


@blueprint.post("/requests/<uuid:request_id>/installment-payments")
@payment_endpoint
def pay_support_installment(request_id: UUID, json: PayInstallmentRequest) -> PaymentResult:
    """Pay the oldest unpaid installment now."""
    pay = partial(repayment.pay_next_installment, request_id=request_id, number=json.number, account_id=json.account_id)
    return execute_payment(get_idempotent_request(), json.pin, pay)


@blueprint.post("/requests/<uuid:request_id>/payoff")
@payment_endpoint
def pay_off_support_request(request_id: UUID, json: PaymentRequest) -> PaymentResult:
    """Pay everything that is left, without future interest. `amountCents` must equal the request's `payoffCents`."""
    pay = partial(
        repayment.pay_off_request, request_id=request_id, amount_cents=json.amount_cents, account_id=json.account_id
    )
    return execute_payment(get_idempotent_request(), json.pin, pay)
