from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.modules.accounts import service, sub_accounts
from ciranda.modules.accounts.holds import list_hold_totals
from ciranda.modules.accounts.movements import move_between_accounts
from ciranda.modules.accounts.schemas import (
    AccountListResponse,
    AccountResponse,
    MovementRequest,
    NewSubAccountRequest,
    SubAccountRequest,
)
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.service import PaymentResult, execute_internal_movement
from ciranda.modules.users.models import User
from ciranda.modules.users.service import lock_user
from ciranda.use_cases.create_sub_account import create_sub_account_once
from ciranda.use_cases.delete_sub_account import close_sub_account_and_cards

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/accounts")
@endpoint()
def list_accounts() -> AccountListResponse:
    """List the user's open accounts, and what their reserved funds are for."""
    user_id = get_current_user().id
    return AccountListResponse.model_validate(
        {"items": service.list_accounts(user_id), "holds": list_hold_totals(user_id)}
    )


@blueprint.post("/accounts")
@endpoint(is_idempotent=True)
def create_sub_account(json: NewSubAccountRequest) -> AccountResponse:
    """Create a sub-account, with a linked virtual card if `cardHolderName` is given."""
    account = create_sub_account_once(get_idempotent_request(), json.build_fields(), json.card_holder_name)
    return AccountResponse.model_validate(account)


@blueprint.put("/accounts/<uuid:account_id>")
@endpoint()
def update_sub_account(account_id: UUID, json: SubAccountRequest) -> AccountResponse:
    """Replace a sub-account's name, kind and goal."""
    account = sub_accounts.update_sub_account(lock_user(get_current_user().id), account_id, json.build_fields())
    return AccountResponse.model_validate(account)


@blueprint.delete("/accounts/<uuid:account_id>")
@endpoint()
def delete_sub_account(account_id: UUID) -> None:
    """Delete an empty sub-account and cancel its cards. Its history stays in the statement."""
    close_sub_account_and_cards(get_current_user().id, account_id)


@blueprint.post("/accounts/transfers")
@payment_endpoint
def move_money(json: MovementRequest) -> PaymentResult:
    """Move money between the user's own accounts, without the PIN."""

    def post_movement(user: User) -> Outcome:
        transfer = move_between_accounts(
            user,
            source_account_id=json.source_account_id,
            destination_account_id=json.destination_account_id,
            amount_cents=json.amount_cents,
        )
        return Outcome(transaction_id=transfer.debit_transaction_id)

    return execute_internal_movement(get_idempotent_request(), post_movement)
