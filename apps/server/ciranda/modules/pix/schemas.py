from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from ciranda.api.schemas import AmountCents, Note, PageQuery, PageResponse, PinRequest, RequestModel, ResponseModel
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix.models import ChargeStatus
from ciranda.partners.pix.contract import PixStatus

# The standard says 32 characters, but its own examples have up to 34.
EndToEndId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9]{32,35}$", max_length=35)]
PartnerText = Annotated[str, StringConstraints(min_length=1, max_length=200)]


class AddPixKeyRequest(RequestModel):
    type: Literal["cpf", "phone", "email", "evp"]


class PixKeyResponse(ResponseModel):
    """`value`, `display_value` and `br_code` are absent while the partner has yet to issue them."""

    id: UUID
    type: PixKeyType
    value: str | None
    display_value: str | None
    br_code: str | None
    is_active: bool
    is_default: bool


class PixKeyOption(ResponseModel):
    """A kind of key that the user may add. `display_value` is absent for a random key and for an unverified email."""

    type: Literal["cpf", "phone", "email", "evp"]
    display_value: str | None


class PixKeyList(ResponseModel):
    items: list[PixKeyResponse]
    options: list[PixKeyOption]
    maximum_count: int


class CreateChargeRequest(RequestModel):
    amount_cents: AmountCents | None = None
    description: Note | None = None


class ChargeQuery(PageQuery):
    status: ChargeStatus | None = None


class ReceivedPaymentResponse(ResponseModel):
    transaction_id: UUID
    charge_id: UUID | None
    amount_cents: int
    payer_name: str | None
    payer_tax_id: str | None
    payer_institution: str | None
    message: str | None
    settled_at: datetime
    credited_at: datetime = Field(validation_alias="created_at")


class ChargeResponse(ResponseModel):
    id: UUID
    status: ChargeStatus
    amount_cents: int | None
    description: str | None
    br_code: str
    payment_count: int
    received_cents: int
    created_at: datetime
    expires_at: datetime | None


class ChargeDetailResponse(ChargeResponse):
    payments: list[ReceivedPaymentResponse]


class ChargePage(PageResponse[ChargeResponse]):
    pass


class PixActivityQuery(RequestModel):
    revision: str | None = Field(default=None, max_length=64)


class PixActivityResponse(ResponseModel):
    """`recent_payments` is absent when the request named the current `revision`."""

    server_time: datetime
    today_total_cents: int
    today_count: int
    open_charge_count: int
    revision: str
    recent_payments: list[ReceivedPaymentResponse] | None


class RefundTermsResponse(ResponseModel):
    payment: ReceivedPaymentResponse
    refundable_cents: int
    refund_deadline: datetime
    is_period_ended: bool


class PixRefundRequest(PinRequest):
    amount_cents: AmountCents


class SalaryAccountResponse(ResponseModel):
    """The bank details are absent while the partner has yet to open the account, and `account_id` until a deposit."""

    account_id: UUID | None
    bank_name: str | None
    bank_code: str | None
    branch: str | None
    number: str | None
    is_automatic_transfer_enabled: bool


class UpdateSalaryAccountRequest(RequestModel):
    is_automatic_transfer_enabled: bool


class PixCallbackItem(RequestModel):
    """Nothing else in a callback is trusted, so nothing else is read."""

    end_to_end_id: EndToEndId


class PixCallbackRequest(RequestModel):
    pix: list[PixCallbackItem] = Field(default_factory=list, max_length=1_000)


class PixTransferOutcomeRequest(RequestModel):
    transfer_id: UUID
    status: PixStatus
    end_to_end_id: EndToEndId | None = None
    reason: PartnerText | None = None


class PixTransferRefundRequest(RequestModel):
    transfer_id: UUID
    return_id: EndToEndId
    amount_cents: AmountCents


class Employer(RequestModel):
    name: PartnerText
    tax_id: Annotated[str, StringConstraints(pattern=r"^([0-9]{11}|[0-9A-Z]{12}[0-9]{2})$", max_length=14)]


class SalaryDepositRequest(RequestModel):
    event_id: PartnerText
    salary_account_id: UUID
    amount_cents: AmountCents
    employer: Employer
