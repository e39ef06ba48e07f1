from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from ciranda.api.schemas import RequestModel, ResponseModel
from ciranda.modules.payments.schemas import PaymentRequest


class BillLookupRequest(RequestModel):
    line: str = Field(max_length=200, description="A printed line or a barcode, with any separators.")


class BillQuoteResponse(ResponseModel):
    id: UUID
    line: str
    payee_name: str
    payee_tax_id: str | None
    due_date: date | None
    is_overdue: bool
    amount_cents: int | None
    fine_cents: int
    interest_cents: int
    discount_cents: int
    total_cents: int | None = Field(description="Null when the payer chooses the amount.")


class BillPaymentRequest(PaymentRequest):
    quote_id: UUID


class BillOutcomeRequest(RequestModel):
    status: Literal["completed", "failed"]
    authentication_code: str | None = Field(default=None, max_length=100)
    failure_reason: str | None = Field(default=None, max_length=100)
