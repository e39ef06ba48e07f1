from datetime import date
from uuid import UUID

from ciranda.errors import CodedError, ConflictError
from ciranda.ledger.models import Account


class SubAccountLimitError(ConflictError):
    code = "sub_account_limit_reached"

    def __init__(self, maximum_count: int) -> None:
        super().__init__(f"user already has maximum_count={maximum_count} sub-accounts", maximum_count=maximum_count)


class GoalDateError(CodedError):
    code = "goal_date_out_of_range"

    def __init__(self, goal_date: date, maximum_years: int) -> None:
        super().__init__(
            f"goal_date={goal_date} is not between today and maximum_years={maximum_years} ahead",
            field="goalDate",
            maximum_years=maximum_years,
        )


class SubAccountHasHoldsError(ConflictError):
    code = "sub_account_has_holds"

    def __init__(self, account: Account) -> None:
        super().__init__(f"account_id={account.id} has held_cents={account.held_cents}", held_cents=account.held_cents)


class SubAccountNotEmptyError(ConflictError):
    code = "sub_account_not_empty"

    def __init__(self, account: Account) -> None:
        super().__init__(
            f"account_id={account.id} has balance_cents={account.balance_cents}", balance_cents=account.balance_cents
        )


class SameAccountError(CodedError):
    code = "same_account"

    def __init__(self, account_id: UUID) -> None:
        super().__init__(f"account_id={account_id} is both source and destination")


class SalaryAccountCreditError(CodedError):
    code = "salary_account_credit"

    def __init__(self, account_id: UUID) -> None:
        super().__init__(f"account_id={account_id} is a salary account, which only an employer credits")
