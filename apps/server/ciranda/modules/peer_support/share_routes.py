"""Routes of the person who gives support."""

from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.schemas import PageQuery
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.modules.peer_support import marketplace, portfolio
from ciranda.modules.peer_support.funding import fund_request
from ciranda.modules.peer_support.responses import (
    build_request_detail,
    build_request_responses,
    build_share_responses,
)
from ciranda.modules.peer_support.returns import estimate_return
from ciranda.modules.peer_support.savings import get_savings_rate
from ciranda.modules.peer_support.schemas import (
    FundSupportRequest,
    SupportPortfolioResponse,
    SupportRequestDetailResponse,
    SupportRequestListQuery,
    SupportRequestPage,
    SupportReturnResponse,
    SupportShareDetailResponse,
    SupportSharePage,
    SupportShareQuoteQuery,
)
from ciranda.modules.peer_support.share_rules import validate_share

blueprint = Blueprint("support_shares", __name__, url_prefix="/support")


@blueprint.get("/requests")
@endpoint()
def list_support_requests(query: SupportRequestListQuery) -> SupportRequestPage:
    """List other people's open requests."""
    user_id = get_current_user().id
    request_filter = marketplace.RequestFilter(
        rate_kind=query.rate_kind,
        maximum_installment_count=query.maximum_installment_count,
        is_from_contacts=query.is_from_contacts,
    )
    page = marketplace.list_open_requests(user_id, request_filter, query.sort, query.page_request)
    return SupportRequestPage(items=build_request_responses(user_id, page.items), next_cursor=page.next_cursor)


@blueprint.get("/requests/<uuid:request_id>")
@endpoint()
def get_support_request(request_id: UUID) -> SupportRequestDetailResponse:
    """Return an open request, or one that the user made or supported."""
    user_id = get_current_user().id
    return build_request_detail(user_id, marketplace.get_visible_request(user_id, request_id))


@blueprint.get("/requests/<uuid:request_id>/share-quote")
@endpoint()
def get_support_share_quote(request_id: UUID, query: SupportShareQuoteQuery) -> SupportReturnResponse:
    """Return what a share would earn, or the refusal that it would meet."""
    user_id = get_current_user().id
    request = marketplace.get_visible_request(user_id, request_id)
    validate_share(request, user_id, query.amount_cents)
    return SupportReturnResponse.model_validate(estimate_return(request, query.amount_cents, get_savings_rate()))


@blueprint.post("/shares")
@payment_endpoint
def create_support_share(json: FundSupportRequest) -> PaymentResult:
    """Fund part of a request. The money waits in escrow until the request is fully funded."""
    fund = partial(fund_request, request_id=json.request_id, amount_cents=json.amount_cents, account_id=json.account_id)
    return execute_payment(get_idempotent_request(), json.pin, fund)


@blueprint.get("/shares")
@endpoint()
def list_support_shares(query: PageQuery) -> SupportSharePage:
    """List the user's shares, newest first."""
    user_id = get_current_user().id
    page = portfolio.list_shares(user_id, query.page_request)
    return SupportSharePage(items=build_share_responses(user_id, page.items), next_cursor=page.next_cursor)


@blueprint.get("/shares/<uuid:share_id>")
@endpoint()
def get_support_share(share_id: UUID) -> SupportShareDetailResponse:
    """Return a share with its part of each installment."""
    user_id = get_current_user().id
    share = portfolio.get_share(user_id, share_id)
    return SupportShareDetailResponse.model_validate(
        {
            "share": build_share_responses(user_id, [share])[0],
            "estimate": estimate_return(share.request, share.amount_cents, get_savings_rate()),
            "schedule": portfolio.list_share_installments(share.id),
        }
    )


@blueprint.get("/portfolio")
@endpoint()
def get_support_portfolio() -> SupportPortfolioResponse:
    """Return the totals of the user's shares, and the coming months' return beside the savings yield."""
    return SupportPortfolioResponse.model_validate(portfolio.build_portfolio(get_current_user().id))
