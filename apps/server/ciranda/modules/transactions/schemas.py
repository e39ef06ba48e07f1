from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ciranda.api.schemas import PageQuery, PageResponse, RequestModel, ResponseModel, SearchText
from ciranda.ledger.models import Direction, TransactionStatus, TransactionType
from ciranda.modules.accounts.schemas import UserAccountKind
from ciranda.modules.transactions.filters import StatementFilter
from ciranda.modules.transactions.summary import Interval
from ciranda.modules.withdrawals.models import DisputeStatus

StatementDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]


class StatementQuery(RequestModel):
    account_id: UUID | None = None
    start_date: StatementDate | None = None
    end_date: StatementDate | None = None
    direction: Direction | None = None
    types: list[TransactionType] = Field(default_factory=list, max_length=len(TransactionType))
    search: SearchText = ""

    @property
    def statement_filter(self) -> StatementFilter:
        return StatementFilter(self.account_id, self.start_date, self.end_date, self.direction, self.types, self.search)


class TransactionListQuery(StatementQuery, PageQuery):
    pass


class TransactionDetailsResponse(ResponseModel):
    """The keys of `Transaction.details` that the app shows. Each type of transaction has its own few."""

    card_last4: str | None = None
    original_currency: str | None = None
    original_amount: str | None = None
    iof_cents: int | None = None
    order_reference: str | None = None
    bill_line: str | None = None
    due_date: date | None = None
    charges_cents: int | None = None
    discount_cents: int | None = None
    cash_point_address: str | None = None
    pix_key: str | None = None
    installment_number: int | None = None
    installment_count: int | None = None
    counterparty_account_kind: UserAccountKind | None = None
    reason: str | None = None
    failure_reason: str | None = None


class TransactionResponse(ResponseModel):
    id: UUID
    account_id: UUID
    type: TransactionType
    direction: Direction
    amount_cents: int
    fee_cents: int
    status: TransactionStatus
    counterparty: str
    note: str | None
    external_ref: str | None
    details: TransactionDetailsResponse
    created_at: datetime


class TransactionPage(PageResponse[TransactionResponse]):
    pass


class SummaryBucketResponse(ResponseModel):
    start_date: date
    in_cents: int
    out_cents: int


class StatementSummaryResponse(ResponseModel):
    interval: Interval
    buckets: list[SummaryBucketResponse]
    in_cents: int
    out_cents: int


class StatementExportResponse(ResponseModel):
    file_name: str
    # CSV text, which begins with a byte order mark.
    content: str


class ReceiptPartyResponse(ResponseModel):
    name: str
    tax_id: str | None
    institution: str | None


class ReceiptAccountResponse(ResponseModel):
    kind: UserAccountKind
    name: str


class ReceiptResponse(ResponseModel):
    transaction: TransactionResponse
    account: ReceiptAccountResponse
    payer: ReceiptPartyResponse
    payee: ReceiptPartyResponse
    resolved_at: datetime | None
    refunded_cents: int
    # Whether the user can still return some of this Pix.
    is_refundable: bool
    dispute_status: DisputeStatus | None
    verification_code: str
    verification_url: str
