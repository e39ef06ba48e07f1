from datetime import datetime
from uuid import UUID

from ciranda.api.schemas import AmountCents, Note, PageQuery, PageResponse, PinRequest, RequestModel, ResponseModel
from ciranda.formats.tax_id import mask_tax_id
from ciranda.hashing import compute_keyed_digest
from ciranda.modules.transfers.models import MoneyRequest, MoneyRequestStatus
from ciranda.modules.transfers.recipients import is_first_payment


class MoneyRequestQuery(PageQuery):
    # Keeps only the open requests that the user is asked to pay.
    awaiting: bool = False


class MoneyRequestCreation(RequestModel):
    contact_id: UUID
    amount_cents: AmountCents
    note: Note | None = None


class MoneyRequestPayment(PinRequest):
    account_id: UUID | None = None


class MoneyRequestResponse(ResponseModel):
    id: UUID
    # True when the user is the one asked to pay.
    is_incoming: bool
    counterparty: str
    amount_cents: int
    note: str | None
    status: MoneyRequestStatus
    created_at: datetime
    expires_at: datetime
    # The user's own statement row, once paid.
    transaction_id: UUID | None


class MoneyRequestDetailResponse(MoneyRequestResponse):
    # These two describe the requester, and are set only for the payer.
    counterparty_tax_id: str | None = None
    is_first_time: bool = False


class MoneyRequestPage(PageResponse[MoneyRequestResponse]):
    pass


def build_money_request_response(money_request: MoneyRequest, user_id: UUID) -> MoneyRequestResponse:
    is_incoming = money_request.payer_id == user_id
    return MoneyRequestResponse(
        id=money_request.id,
        is_incoming=is_incoming,
        counterparty=money_request.requester.name if is_incoming else money_request.payer_name,
        amount_cents=money_request.amount_cents,
        note=money_request.note,
        status=money_request.status,
        created_at=money_request.created_at,
        expires_at=money_request.expires_at,
        transaction_id=money_request.payer_transaction_id if is_incoming else money_request.requester_transaction_id,
    )


def build_detail_response(money_request: MoneyRequest, user_id: UUID) -> MoneyRequestDetailResponse:
    response = MoneyRequestDetailResponse.model_validate(build_money_request_response(money_request, user_id))
    if response.is_incoming:
        response.counterparty_tax_id = mask_tax_id(money_request.requester.cpf)
        response.is_first_time = is_first_payment(user_id, compute_keyed_digest(money_request.requester.cpf))
    return response
