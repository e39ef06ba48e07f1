from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ciranda.api.schemas import AmountCents, RequestModel, ResponseModel
from ciranda.ledger.models import AccountKind, TransactionType
from ciranda.modules.accounts.sub_accounts import SubAccountFields
from ciranda.modules.cards.schemas import HolderName

UserAccountKind = Literal[
    AccountKind.MAIN, AccountKind.SALARY, AccountKind.PERSONAL, AccountKind.GOAL, AccountKind.FAMILY
]


class AccountResponse(ResponseModel):
    id: UUID
    kind: UserAccountKind
    # Empty for the main and salary accounts, whose names the app translates.
    name: str
    balance_cents: int
    held_cents: int
    available_cents: int
    goal_cents: int | None
    goal_date: date | None
    created_at: datetime


class HoldTotalResponse(ResponseModel):
    account_id: UUID
    type: TransactionType
    amount_cents: int


class AccountListResponse(ResponseModel):
    items: list[AccountResponse]
    holds: list[HoldTotalResponse]


class SubAccountRequest(RequestModel):
    name: str = Field(min_length=1, max_length=40)
    kind: Literal[AccountKind.PERSONAL, AccountKind.GOAL, AccountKind.FAMILY]
    goal_cents: AmountCents | None = None
    goal_date: date | None = None

    @model_validator(mode="after")
    def require_amount_with_date(self) -> Self:
        if self.goal_date is not None and self.goal_cents is None:
            raise ValueError("goalDate requires goalCents")
        return self

    def build_fields(self) -> SubAccountFields:
        return SubAccountFields(self.name, self.kind, self.goal_cents, self.goal_date)


class NewSubAccountRequest(SubAccountRequest):
    # Creates a linked virtual card that carries this name.
    card_holder_name: HolderName | None = None


class MovementRequest(RequestModel):
    source_account_id: UUID
    destination_account_id: UUID
    amount_cents: AmountCents
