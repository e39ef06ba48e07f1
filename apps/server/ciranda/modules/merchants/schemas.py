from datetime import datetime
from uuid import UUID

from pydantic import Field

from ciranda.api.schemas import Note, PageQuery, PageResponse, RequestModel, ResponseModel, SearchText
from ciranda.formats.merchant_code import ORDER_REFERENCE_PATTERN
from ciranda.modules.merchants.directory import DirectorySection
from ciranda.modules.merchants.models import MerchantCategory
from ciranda.modules.payments.schemas import PaymentRequest


class DirectoryQuery(PageQuery):
    search: SearchText = ""
    category: MerchantCategory | None = None


class CheckoutQuery(RequestModel):
    """The parameters of a merchant link, as they are written in it."""

    amount: str | None = Field(default=None, max_length=100)
    order: str | None = Field(default=None, max_length=100)


class MerchantPaymentRequest(PaymentRequest):
    order_reference: str | None = Field(default=None, pattern=ORDER_REFERENCE_PATTERN, max_length=40)
    note: Note | None = None
    # Allows the amount that was paid to this merchant in the last five minutes.
    is_repeat_confirmed: bool = False


class MerchantResponse(ResponseModel):
    code: str
    formatted_code: str
    name: str
    formatted_cnpj: str
    category: MerchantCategory
    address: str
    city: str
    state: str
    is_accredited: bool


class DirectoryEntryResponse(ResponseModel):
    id: UUID
    merchant: MerchantResponse
    section: DirectorySection


class DirectoryPage(PageResponse[DirectoryEntryResponse]):
    pass


class MerchantDetailResponse(ResponseModel):
    merchant: MerchantResponse
    # The content of the merchant's QR code.
    payment_link: str
    is_favorite: bool
    payment_count: int
    total_cents: int


class MerchantPaymentResponse(ResponseModel):
    id: UUID
    transaction_id: UUID
    amount_cents: int
    refunded_cents: int
    order_reference: str | None
    created_at: datetime


class MerchantPaymentPage(PageResponse[MerchantPaymentResponse]):
    pass


class CheckoutResponse(ResponseModel):
    merchant: MerchantResponse
    amount_cents: int | None
    order_reference: str | None
    recent_payments: list[MerchantPaymentResponse]
