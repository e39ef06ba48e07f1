from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from ciranda.api.schemas import Note, RequestModel, ResponseModel
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.payments.schemas import PaymentRequest
from ciranda.modules.transfers.models import RecipientKind
from ciranda.modules.transfers.service import TransferTerms
from ciranda.partners.pix.contract import BankAccountType


def require_exactly_one(model: BaseModel, *field_names: str) -> None:
    if sum(getattr(model, name) is not None for name in field_names) != 1:
        raise ValueError(f"exactly one of field_names={field_names} is required")


class TransferRequest(PaymentRequest):
    note: Note | None = None

    def get_terms(self) -> TransferTerms:
        return TransferTerms(self.amount_cents, self.note, self.account_id)


class P2pTransferRequest(TransferRequest):
    """Takes either `phone`, or the `recipientId` of a lookup of kind `user`."""

    phone: str | None = Field(default=None, max_length=40)
    recipient_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        require_exactly_one(self, "phone", "recipient_id")
        return self


class PixTransferRequest(TransferRequest):
    recipient_id: UUID


class BankAccountRequest(RequestModel):
    ispb: str = Field(pattern=r"^[0-9A-Z]{8}$", max_length=8)
    branch: str = Field(max_length=10)
    number: str = Field(max_length=30)
    type: BankAccountType
    tax_id: str = Field(max_length=30)


class RecipientLookupRequest(RequestModel):
    """Takes one of `text` (a phone, Pix key or BR Code), `contactId`, `recentRecipientId` and `bankAccount`."""

    text: str | None = Field(default=None, max_length=1024)
    # Chooses between a CPF and a phone when `text` is both.
    key_type: PixKeyType | None = None
    contact_id: UUID | None = None
    recent_recipient_id: UUID | None = None
    bank_account: BankAccountRequest | None = None

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        require_exactly_one(self, "text", "contact_id", "recent_recipient_id", "bank_account")
        return self


class RecentRecipientResponse(ResponseModel):
    id: UUID
    kind: RecipientKind
    name: str
    institution: str


class RecentRecipientListResponse(ResponseModel):
    items: list[RecentRecipientResponse]


class RecipientResponse(RecentRecipientResponse):
    tax_id: str
    # Set when a BR Code fixes the amount.
    amount_cents: int | None
    description: str | None
    is_first_time: bool = False


class InstitutionResponse(ResponseModel):
    ispb: str
    name: str
    code: str | None


class InstitutionListResponse(ResponseModel):
    items: list[InstitutionResponse]
