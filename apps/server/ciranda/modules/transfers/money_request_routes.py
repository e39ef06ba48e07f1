from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.rate_limits import limiter
from ciranda.modules.payments.service import PaymentResult, create_resource_once, execute_payment
from ciranda.modules.transfers import money_requests
from ciranda.modules.transfers.money_request_schemas import (
    MoneyRequestCreation,
    MoneyRequestDetailResponse,
    MoneyRequestPage,
    MoneyRequestPayment,
    MoneyRequestQuery,
    build_detail_response,
    build_money_request_response,
)
from ciranda.modules.users.models import User

blueprint = Blueprint("money_requests", __name__)

CREATION_RATE_LIMIT = "50 per day"


@blueprint.post("/money-requests")
@endpoint(is_idempotent=True)
def create_money_request(json: MoneyRequestCreation) -> MoneyRequestDetailResponse:
    """Ask a contact for money."""

    def create_request(requester: User) -> UUID:
        return money_requests.create_money_request(requester, json.contact_id, json.amount_cents, json.note).id

    user_id = get_current_user().id
    with limiter.limit(CREATION_RATE_LIMIT, key_func=lambda: str(user_id)):
        money_request_id = create_resource_once(get_idempotent_request(), create_request)
    return build_detail_response(money_requests.get_money_request(user_id, money_request_id), user_id)


@blueprint.get("/money-requests")
@endpoint()
def list_money_requests(query: MoneyRequestQuery) -> MoneyRequestPage:
    """List the requests that the user made or received, newest first."""
    user_id = get_current_user().id
    page = money_requests.list_money_requests(user_id, query.page_request, is_awaiting_user=query.awaiting)
    items = [build_money_request_response(money_request, user_id) for money_request in page.items]
    return MoneyRequestPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/money-requests/<uuid:money_request_id>")
@endpoint()
def get_money_request(money_request_id: UUID) -> MoneyRequestDetailResponse:
    """Return a request that the user made or received."""
    user_id = get_current_user().id
    return build_detail_response(money_requests.get_money_request(user_id, money_request_id), user_id)


@blueprint.post("/money-requests/<uuid:money_request_id>/pay")
@payment_endpoint
def pay_money_request(money_request_id: UUID, json: MoneyRequestPayment) -> PaymentResult:
    """Pay a request, with no fee."""
    pay_request = partial(
        money_requests.pay_money_request, money_request_id=money_request_id, account_id=json.account_id
    )
    return execute_payment(get_idempotent_request(), json.pin, pay_request)


@blueprint.post("/money-requests/<uuid:money_request_id>/decline")
@endpoint()
def decline_money_request(money_request_id: UUID) -> MoneyRequestDetailResponse:
    """Decline a request that the user received."""
    user_id = get_current_user().id
    return build_detail_response(money_requests.decline_money_request(user_id, money_request_id), user_id)


@blueprint.post("/money-requests/<uuid:money_request_id>/cancel")
@endpoint()
def cancel_money_request(money_request_id: UUID) -> MoneyRequestDetailResponse:
    """Cancel a request that the user made."""
    user_id = get_current_user().id
    return build_detail_response(money_requests.cancel_money_request(user_id, money_request_id), user_id)
