from uuid import UUID

from ciranda.api.schemas import AmountCents, ErrorResponse, PinRequest, ResponseModel
from ciranda.modules.payments.models import PaymentStatus


class PaymentRequest(PinRequest):
    """The fields that every payment of a chosen amount has."""

    amount_cents: AmountCents
    # The main account pays when this is absent.
    account_id: UUID | None = None


class PaymentResponse(ResponseModel):
    transaction_id: UUID
    resource_id: UUID | None
    status: PaymentStatus


class PaymentLookupResponse(ResponseModel):
    """Exactly one of the two is set."""

    payment: PaymentResponse | None = None
    refusal: ErrorResponse | None = None
