from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, WithJsonSchema

from ciranda.api.schemas import (
    MAXIMUM_AMOUNT_CENTS,
    AmountCents,
    PageQuery,
    PageResponse,
    PinRequest,
    RequestModel,
    ResponseModel,
)
from ciranda.modules.payments.schemas import PaymentRequest
from ciranda.modules.peer_support.marketplace import RateKind, RequestSort
from ciranda.modules.peer_support.models import SupportRequestStatus
from ciranda.modules.peer_support.rates import RateReason
from ciranda.modules.peer_support.schedule import MAXIMUM_INSTALLMENT_COUNT

# A fraction as a decimal string: "0.02" is 2%.
Rate = Annotated[
    Decimal,
    Field(ge=0, le=1),
    PlainSerializer(lambda rate: format(rate.normalize(), "f"), return_type=str),
    WithJsonSchema({"type": "string"}),
]
AcceptedRate = Annotated[str, Field(pattern=r"^0(\.[0-9]{1,6})?$")]
InstallmentNumber = Annotated[int, Field(ge=1, le=MAXIMUM_INSTALLMENT_COUNT)]
QueryAmountCents = Annotated[int, Field(ge=1, le=MAXIMUM_AMOUNT_CENTS)]


class SupportQuoteQuery(RequestModel):
    amount_cents: QueryAmountCents
    installment_count: InstallmentNumber


class SupportShareQuoteQuery(RequestModel):
    amount_cents: QueryAmountCents


class SupportRequestListQuery(PageQuery):
    sort: RequestSort = RequestSort.ENDING_SOON
    rate_kind: RateKind | None = None
    maximum_installment_count: InstallmentNumber | None = None
    is_from_contacts: bool = False


class CreateSupportRequest(PinRequest):
    amount_cents: AmountCents
    installment_count: InstallmentNumber
    purpose: str = Field(min_length=3, max_length=60)
    # The rate of the quote that the user accepted.
    monthly_rate: AcceptedRate
    allows_salary_debit: bool = False


class FundSupportRequest(PaymentRequest):
    request_id: UUID


class PayInstallmentRequest(PinRequest):
    number: InstallmentNumber
    account_id: UUID | None = None


class SupportInstallmentResponse(ResponseModel):
    number: int
    due_date: date
    amount_cents: int
    late_at: datetime | None = None
    paid_at: datetime | None = None


class SupportTermsResponse(ResponseModel):
    minimum_request_cents: int
    maximum_request_cents: int
    maximum_installment_count: int
    first_request_maximum_cents: int
    minimum_share_cents: int
    savings_monthly_rate: Rate
    running_request_id: UUID | None


class SupportQuoteResponse(ResponseModel):
    monthly_rate: Rate
    annual_rate: Rate
    rate_reason: RateReason
    late_penalty_ends_at: datetime | None
    installment_cents: int
    total_cents: int
    schedule: list[SupportInstallmentResponse]


class SupportReturnResponse(ResponseModel):
    expected_return_cents: int
    savings_return_cents: int


class SupportRequesterResponse(ResponseModel):
    first_name: str
    state: str
    repaid_count: int
    late_count: int
    is_contact: bool


class SupportRequestResponse(ResponseModel):
    id: UUID
    requester: SupportRequesterResponse
    purpose: str
    amount_cents: int
    funded_cents: int
    installment_count: int
    monthly_rate: Rate
    # The rate shown to supporters: at most four times the savings yield.
    target_monthly_rate: Rate
    status: SupportRequestStatus
    created_at: datetime
    expires_at: datetime


class SupportRequestPage(PageResponse[SupportRequestResponse]):
    pass


class SupportRepaymentResponse(ResponseModel):
    """While the request is open, the schedule is the one that it would have if it were funded today."""

    schedule: list[SupportInstallmentResponse]
    annual_rate: Rate
    payoff_cents: int
    allows_salary_debit: bool


class SupportRequestDetailResponse(ResponseModel):
    request: SupportRequestResponse
    link: str
    supporter_count: int
    own_share_cents: int
    # The largest share that the viewer can give now, or 0.
    maximum_share_cents: int
    # Only for the requester.
    repayment: SupportRepaymentResponse | None


class SupportShareResponse(ResponseModel):
    id: UUID
    request: SupportRequestResponse
    amount_cents: int
    returned_cents: int
    created_at: datetime


class SupportSharePage(PageResponse[SupportShareResponse]):
    pass


class SupportShareDetailResponse(ResponseModel):
    share: SupportShareResponse
    estimate: SupportReturnResponse
    schedule: list[SupportInstallmentResponse]


class SupportPortfolioMonthResponse(SupportReturnResponse):
    month: date


class SupportPortfolioResponse(SupportReturnResponse):
    supported_people_count: int
    running_cents: int
    late_cents: int
    given_cents: int
    returned_cents: int
    months: list[SupportPortfolioMonthResponse]
