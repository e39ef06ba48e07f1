from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ciranda.api.schemas import AmountCents, PageResponse, RequestModel, ResponseModel
from ciranda.modules.payments.schemas import PaymentRequest
from ciranda.modules.withdrawals.models import WithdrawalCodeStatus

NetworkIdentifier = Annotated[str, StringConstraints(min_length=1, max_length=64)]


class WithdrawalRequest(PaymentRequest):
    pass


class WithdrawalCodeResponse(ResponseModel):
    id: UUID
    account_id: UUID
    transaction_id: UUID
    amount_cents: int
    reversed_cents: int
    status: WithdrawalCodeStatus
    created_at: datetime
    expires_at: datetime
    cash_point_name: str | None


class WithdrawalCodePage(PageResponse[WithdrawalCodeResponse]):
    pass


class CurrentWithdrawalResponse(ResponseModel):
    withdrawal_code: WithdrawalCodeResponse | None
    # The six digits. This is the only response that has them, and only while the code is active.
    code: str | None
    # The countdown is the distance from this to `expiresAt`, whatever the phone's clock says.
    server_time: datetime


class WithdrawalLimitsResponse(ResponseModel):
    minimum_cents: int
    multiple_cents: int
    daily_limit_cents: int
    remaining_cents: int


class CashPointActivityQuery(RequestModel):
    cash_point_id: NetworkIdentifier


class CashPointActivityResponse(ResponseModel):
    last_withdrawal_date: date | None


class CashConfirmationRequest(RequestModel):
    reference: NetworkIdentifier
    code: str = Field(max_length=6)
    cpf: str = Field(pattern=r"^[0-9]{11}$", max_length=11)
    amount_cents: AmountCents
    cash_point_id: NetworkIdentifier
    cash_point_name: str = Field(min_length=1, max_length=140)


class CashConfirmationResponse(ResponseModel):
    reference: str
    withdrawal_id: UUID


class CashReversalRequest(RequestModel):
    reference: NetworkIdentifier
    confirmation_reference: NetworkIdentifier
    # The whole withdrawal when absent.
    amount_cents: AmountCents | None = None


class CashReversalResponse(ResponseModel):
    reference: str
    amount_cents: int
