"""The bank partner that quotes and pays boletos."""

from dataclasses import dataclass
from datetime import date
from typing import Literal, Protocol, Self
from uuid import UUID

import httpx
from pydantic import AwareDatetime, NonNegativeInt, PositiveInt, model_validator

from ciranda.partners.http import PartnerModel, read_reply, send_request


class Bill(PartnerModel):
    # Names one obligation. A card statement reuses its barcode, and has a new id each month.
    bill_id: str
    status: Literal["payable", "paid", "cancelled"]
    payee_name: str
    payee_tax_id: str | None = None
    due_date: date | None = None
    # Absent when the payer chooses the amount.
    amount_cents: PositiveInt | None = None
    fine_cents: NonNegativeInt = 0
    interest_cents: NonNegativeInt = 0
    discount_cents: NonNegativeInt = 0
    valid_until: AwareDatetime

    @model_validator(mode="after")
    def require_positive_total(self) -> Self:
        if self.amount_cents is not None and self.discount_cents >= self.amount_cents:
            raise ValueError(f"discount_cents={self.discount_cents} is not below amount_cents={self.amount_cents}")
        return self


class BillLookup(PartnerModel):
    barcode: str


class BillOrder(PartnerModel):
    bill_id: str
    barcode: str
    amount_cents: int
    payer_name: str
    payer_cpf: str


class BillOutcome(PartnerModel):
    status: Literal["pending", "completed", "failed"]
    authentication_code: str | None = None
    failure_reason: str | None = None


class BillService(Protocol):
    def look_up_bill(self, barcode: str) -> Bill:
        """Raise `PartnerRejectedError` for a barcode that no bank has registered."""

    def pay_bill(self, transfer_id: UUID, order: BillOrder) -> BillOutcome:
        """Repeating a `transfer_id` pays nothing more, and returns that payment's current outcome."""


@dataclass(frozen=True)
class HttpBillService:
    client: httpx.Client

    def look_up_bill(self, barcode: str) -> Bill:
        return read_reply(send_request(self.client, "POST", "/lookups", body=BillLookup(barcode=barcode)), Bill)

    def pay_bill(self, transfer_id: UUID, order: BillOrder) -> BillOutcome:
        return read_reply(send_request(self.client, "PUT", f"/payments/{transfer_id}", body=order), BillOutcome)
