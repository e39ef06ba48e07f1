"""Personal, goal and family accounts under a user's main account. Callers hold the user's lock."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta

from ciranda import ledger
from ciranda.context import get_current_date, get_current_time
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.ledger.models import Account, AccountKind
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.errors import (
    GoalDateError,
    SubAccountHasHoldsError,
    SubAccountLimitError,
    SubAccountNotEmptyError,
)
from ciranda.modules.accounts.service import get_main_account, get_owned_account, list_accounts
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved

SUB_ACCOUNT_KINDS = (AccountKind.PERSONAL, AccountKind.GOAL, AccountKind.FAMILY)
MAXIMUM_SUB_ACCOUNT_COUNT = 10
MAXIMUM_GOAL_YEARS = 50


@dataclass(frozen=True)
class SubAccountFields:
    name: str
    kind: AccountKind
    goal_cents: int | None = None
    goal_date: date | None = None


def open_sub_account(user: User, fields: SubAccountFields) -> Account:
    require_approved(user)
    if sum(account.kind in SUB_ACCOUNT_KINDS for account in list_accounts(user.id)) >= MAXIMUM_SUB_ACCOUNT_COUNT:
        raise SubAccountLimitError(MAXIMUM_SUB_ACCOUNT_COUNT)

    account = Account(owner_id=user.id, parent_account_id=get_main_account(user.id).id)
    assign_fields(account, fields)
    db.session.add(account)
    db.session.flush()
    publish_refetch(user.id, Topic.ACCOUNTS)
    return account


def update_sub_account(user: User, account_id: UUID, fields: SubAccountFields) -> Account:
    require_approved(user)
    account = get_sub_account(user.id, account_id)
    assign_fields(account, fields)
    publish_refetch(user.id, Topic.ACCOUNTS)
    return account


def close_sub_account(user: User, account_id: UUID) -> None:
    """Close an empty sub-account. Its statement rows remain, and later credits go to the main account."""
    require_approved(user)
    account = get_sub_account(user.id, account_id)
    ledger.lock_accounts([account.id])
    if account.held_cents > 0:
        raise SubAccountHasHoldsError(account)
    if account.balance_cents > 0:
        raise SubAccountNotEmptyError(account)

    account.closed_at = get_current_time()
    publish_refetch(user.id, Topic.ACCOUNTS)


def get_sub_account(user_id: UUID, account_id: UUID) -> Account:
    account = get_owned_account(user_id, account_id)
    if account.kind not in SUB_ACCOUNT_KINDS:
        raise NotFoundError(f"account_id={account_id} of kind={account.kind} is not a sub-account")
    return account


def assign_fields(account: Account, fields: SubAccountFields) -> None:
    # An unchanged date may have passed, which must not prevent other edits.
    if fields.goal_date is not None and fields.goal_date != account.goal_date:
        require_valid_goal_date(fields.goal_date)
    account.name = fields.name
    account.kind = fields.kind
    account.goal_cents = fields.goal_cents
    account.goal_date = fields.goal_date


def require_valid_goal_date(goal_date: date) -> None:
    today = get_current_date()
    if not today <= goal_date <= today + relativedelta(years=MAXIMUM_GOAL_YEARS):
        raise GoalDateError(goal_date, MAXIMUM_GOAL_YEARS)
