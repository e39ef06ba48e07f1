from collections.abc import Callable
from functools import partial
from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.schemas import PageQuery, PinRequest
from ciranda.modules.cards import credentials, purchases, service, shortfalls
from ciranda.modules.cards.errors import CardOrderRejectedError
from ciranda.modules.cards.issuer_sync import sync_card
from ciranda.modules.cards.lookup import get_owned_card
from ciranda.modules.cards.models import Card, CardStatus
from ciranda.modules.cards.schemas import (
    CardActivationRequest,
    CardCredentialsResponse,
    CardListResponse,
    CardPurchasePage,
    CardResponse,
    ChipPinResponse,
    DeliveryRequest,
    MonthlyLimitRequest,
    NewCardRequest,
    build_card_response,
    build_card_responses,
)
from ciranda.modules.payments.schemas import PaymentRequest
from ciranda.modules.payments.service import PaymentResult, create_resource_once, execute_payment
from ciranda.modules.users.models import User
from ciranda.modules.users.pin import require_pin_unlocked, verify_pin

blueprint = Blueprint("cards", __name__)


@blueprint.get("/cards")
@endpoint()
def list_cards() -> CardListResponse:
    """List the user's cards that are not cancelled."""
    user_id = get_current_user().id
    items = build_card_responses(service.list_cards(user_id))
    return CardListResponse.model_validate(
        {"items": items, "unpaid_purchase": shortfalls.find_oldest_shortfall(user_id)}
    )


@blueprint.post("/cards")
@endpoint(is_idempotent=True)
def create_card(json: NewCardRequest) -> CardResponse:
    """Create a virtual card or request a physical one. A virtual card is `requested` until the issuer answers."""
    return order_card(lambda user: service.request_card(user, json.account_id, json.holder_name, json.dump_address()))


@blueprint.post("/cards/<uuid:card_id>/replacement")
@endpoint(is_idempotent=True)
def replace_card(card_id: UUID, json: DeliveryRequest) -> CardResponse:
    """Cancel a card and return its replacement, which has a new number."""
    return order_card(lambda user: service.replace_card(user, card_id, json.dump_address()))


def order_card(add_card: Callable[[User], Card]) -> CardResponse:
    card_id = create_resource_once(get_idempotent_request(), lambda user: add_card(user).id)
    sync_card(card_id)
    card = get_owned_card(get_current_user().id, card_id)
    if card.status is CardStatus.CANCELLED and card.issuer_reference is None:
        raise CardOrderRejectedError(card.id)
    return build_card_response(card)


@blueprint.delete("/cards/<uuid:card_id>")
@endpoint()
def cancel_card(card_id: UUID) -> None:
    """Cancel a card for good. Purchases that it already made still settle."""
    service.cancel_card(get_current_user().id, card_id)


@blueprint.post("/cards/<uuid:card_id>/freeze")
@endpoint()
def freeze_card(card_id: UUID) -> CardResponse:
    """Make the card refuse every purchase."""
    return build_card_response(service.freeze_card(get_current_user().id, card_id))


@blueprint.post("/cards/<uuid:card_id>/unfreeze")
@endpoint()
def unfreeze_card(card_id: UUID, json: PinRequest) -> CardResponse:
    """Make a frozen card accept purchases again."""
    user_id = get_current_user().id
    verify_pin(user_id, json.pin)
    return build_card_response(service.unfreeze_card(user_id, card_id))


@blueprint.put("/cards/<uuid:card_id>/limit")
@endpoint()
def set_card_limit(card_id: UUID, json: MonthlyLimitRequest) -> CardResponse:
    """Set or remove the card's monthly limit."""
    user_id = get_current_user().id
    require_pin_unlocked(user_id)
    return build_card_response(service.set_monthly_limit(user_id, card_id, json.monthly_limit_cents))


@blueprint.post("/cards/<uuid:card_id>/activation")
@endpoint()
def activate_card(card_id: UUID, json: CardActivationRequest) -> CardResponse:
    """Activate a shipped card with the last four digits printed on it."""
    user_id = get_current_user().id
    verify_pin(user_id, json.pin)
    return build_card_response(service.activate_card(user_id, card_id, json.last4))


@blueprint.post("/cards/<uuid:card_id>/credentials")
@endpoint()
def reveal_card_credentials(card_id: UUID, json: PinRequest) -> CardCredentialsResponse:
    """Fetch the number, expiry and CVC from the issuer."""
    revealed = credentials.reveal_credentials(get_current_user(), card_id, json.pin)
    return CardCredentialsResponse(
        number=revealed.number.get_secret_value(),
        expiry_month=revealed.expiry_month,
        expiry_year=revealed.expiry_year,
        cvc=revealed.cvc.get_secret_value(),
    )


@blueprint.post("/cards/<uuid:card_id>/chip-pin")
@endpoint()
def reveal_chip_pin(card_id: UUID, json: PinRequest) -> ChipPinResponse:
    """Fetch a physical card's chip PIN from the issuer."""
    revealed = credentials.reveal_chip_pin(get_current_user(), card_id, json.pin)
    return ChipPinResponse(chip_pin=revealed.pin.get_secret_value())


@blueprint.get("/cards/<uuid:card_id>/purchases")
@endpoint()
def list_card_purchases(card_id: UUID, query: PageQuery) -> CardPurchasePage:
    """List the card's purchases, declined ones included, newest first."""
    return CardPurchasePage.model_validate(purchases.list_purchases(get_current_user().id, card_id, query.page_request))


@blueprint.post("/card-purchases/<uuid:purchase_id>/repayment")
@payment_endpoint
def repay_card_shortfall(purchase_id: UUID, json: PaymentRequest) -> PaymentResult:
    """Pay the part of a purchase that the balance did not cover when it settled."""
    repay = partial(
        shortfalls.repay_shortfall, purchase_id=purchase_id, amount_cents=json.amount_cents, account_id=json.account_id
    )
    return execute_payment(get_idempotent_request(), json.pin, repay)
