"""The bodies of the issuer's calls."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field, StringConstraints

from ciranda.api.schemas import AmountCents, RequestModel, ResponseModel
from ciranda.modules.cards.models import DeclineReason
from ciranda.modules.cards.purchases import PurchaseEvent

IssuerId = Annotated[str, StringConstraints(min_length=1, max_length=100)]


class CardForeignAmount(RequestModel):
    currency: str = Field(pattern=r"^[A-Z]{3}$", max_length=3)
    value: Decimal = Field(gt=0, max_digits=15, decimal_places=3)


class CardPurchaseRequest(RequestModel):
    card_reference: IssuerId
    purchase_id: IssuerId
    amount_cents: AmountCents
    merchant_name: str = Field(min_length=1, max_length=100)
    merchant_category_code: str = Field(pattern=r"^[0-9]{4}$", max_length=4)
    foreign_amount: CardForeignAmount | None = None

    def build_event(self) -> PurchaseEvent:
        return PurchaseEvent(
            card_reference=self.card_reference,
            purchase_id=self.purchase_id,
            amount_cents=self.amount_cents,
            merchant_name=self.merchant_name,
            merchant_category_code=self.merchant_category_code,
            original_currency=self.foreign_amount.currency if self.foreign_amount else None,
            original_amount=self.foreign_amount.value if self.foreign_amount else None,
        )


class CardRefundRequest(CardPurchaseRequest):
    refund_id: IssuerId
    refund_cents: AmountCents


class CardShipmentRequest(RequestModel):
    card_reference: IssuerId
    tracking_code: IssuerId | None = None


class CardAuthorizationResponse(ResponseModel):
    is_approved: bool
    decline_reason: DeclineReason | None
