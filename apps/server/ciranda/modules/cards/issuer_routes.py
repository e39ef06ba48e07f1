"""The issuer's signed calls. Each can be repeated, and a purchase's events can arrive in any order."""

from flask import Blueprint

from ciranda.api.endpoint import endpoint
from ciranda.api.partner_signature import require_signature
from ciranda.modules.cards import authorizations, service, settlements
from ciranda.modules.cards.issuer_schemas import (
    CardAuthorizationResponse,
    CardPurchaseRequest,
    CardRefundRequest,
    CardShipmentRequest,
)
from ciranda.modules.cards.lookup import get_card_by_reference

blueprint = Blueprint("card_issuer", __name__, url_prefix="/partners/card-issuer")

issuer_endpoint = endpoint(authenticate=require_signature("card_issuer"))


@blueprint.post("/authorizations")
@issuer_endpoint
def authorize_card_purchase(json: CardPurchaseRequest) -> CardAuthorizationResponse:
    """Approve a purchase and hold its amount, or decline it."""
    decline_reason = authorizations.authorize_purchase(json.build_event())
    return CardAuthorizationResponse(is_approved=decline_reason is None, decline_reason=decline_reason)


@blueprint.post("/settlements")
@issuer_endpoint
def settle_card_purchase(json: CardPurchaseRequest) -> None:
    """Debit a purchase's final amount."""
    settlements.settle_purchase(json.build_event())


@blueprint.post("/reversals")
@issuer_endpoint
def reverse_card_authorization(json: CardPurchaseRequest) -> None:
    """Release the hold of a purchase that will not settle."""
    authorizations.reverse_authorization(json.build_event())


@blueprint.post("/refunds")
@issuer_endpoint
def refund_card_purchase(json: CardRefundRequest) -> None:
    """Return all or part of a purchase."""
    settlements.refund_purchase(json.build_event(), json.refund_id, json.refund_cents)


@blueprint.post("/shipments")
@issuer_endpoint
def record_card_shipment(json: CardShipmentRequest) -> None:
    """Record that a physical card is on its way."""
    service.record_shipment(get_card_by_reference(json.card_reference), json.tracking_code)
