from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.schemas import PageQuery
from ciranda.formats.merchant_code import parse_link_parts
from ciranda.modules.merchants import directory, payments
from ciranda.modules.merchants.schemas import (
    CheckoutQuery,
    CheckoutResponse,
    DirectoryPage,
    DirectoryQuery,
    MerchantDetailResponse,
    MerchantPaymentPage,
    MerchantPaymentRequest,
    MerchantResponse,
)
from ciranda.modules.merchants.service import build_payment_link, get_merchant_by_code
from ciranda.modules.payments.service import PaymentResult, execute_payment

blueprint = Blueprint("merchants", __name__, url_prefix="/merchants")


@blueprint.get("")
@endpoint()
def list_merchants(query: DirectoryQuery) -> DirectoryPage:
    """List accredited merchants by name. The first page starts with the user's favorite and recently paid ones."""
    page = directory.list_directory(get_current_user().id, query.search, query.category, query.page_request)
    return DirectoryPage.model_validate(page)


@blueprint.get("/<string(maxlength=32):code>")
@endpoint()
def get_merchant(code: str) -> MerchantDetailResponse:
    """Return a merchant and the total that the user has paid there."""
    user_id = get_current_user().id
    merchant = get_merchant_by_code(code)
    totals = directory.sum_user_payments(user_id, merchant.id)
    return MerchantDetailResponse(
        merchant=MerchantResponse.model_validate(merchant),
        payment_link=build_payment_link(merchant),
        is_favorite=directory.is_favorite(user_id, merchant.id),
        payment_count=totals.payment_count,
        total_cents=totals.total_cents,
    )


@blueprint.get("/<string(maxlength=32):code>/payments")
@endpoint()
def list_merchant_payments(code: str, query: PageQuery) -> MerchantPaymentPage:
    """List the user's payments to a merchant, newest first."""
    page = directory.list_user_payments(get_current_user().id, get_merchant_by_code(code).id, query.page_request)
    return MerchantPaymentPage.model_validate(page)


@blueprint.put("/<string(maxlength=32):code>/favorite")
@endpoint()
def add_favorite_merchant(code: str) -> None:
    """Add a merchant to the user's favorites."""
    directory.add_favorite(get_current_user().id, get_merchant_by_code(code).id)


@blueprint.delete("/<string(maxlength=32):code>/favorite")
@endpoint()
def remove_favorite_merchant(code: str) -> None:
    """Remove a merchant from the user's favorites."""
    directory.remove_favorite(get_current_user().id, get_merchant_by_code(code).id)


@blueprint.get("/<string(maxlength=32):code>/checkout")
@endpoint()
def get_merchant_checkout(code: str, query: CheckoutQuery) -> CheckoutResponse:
    """Return what a merchant link asks the user to pay, or the reason why it cannot be paid."""
    link = parse_link_parts(code, query.amount, query.order)
    return CheckoutResponse.model_validate(payments.prepare_checkout(get_current_user().id, link))


@blueprint.post("/<string(maxlength=32):code>/pay")
@payment_endpoint
def pay_merchant(code: str, json: MerchantPaymentRequest) -> PaymentResult:
    """Pay an accredited merchant."""
    purchase = payments.Purchase(
        merchant_code=code,
        amount_cents=json.amount_cents,
        account_id=json.account_id,
        order_reference=json.order_reference,
        note=json.note,
        is_repeat_confirmed=json.is_repeat_confirmed,
    )
    return execute_payment(get_idempotent_request(), json.pin, lambda user: payments.pay_merchant(user.id, purchase))
