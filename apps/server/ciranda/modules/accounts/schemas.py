from datetime import date, datetime
from typing import Literal
from uuid import UUID

from ciranda.api.schemas import ResponseModel
from ciranda.ledger.models import AccountKind, TransactionType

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
