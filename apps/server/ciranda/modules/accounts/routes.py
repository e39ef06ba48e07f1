from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.modules.accounts import service
from ciranda.modules.accounts.holds import list_hold_totals
from ciranda.modules.accounts.schemas import AccountListResponse

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/accounts")
@endpoint()
def list_accounts() -> AccountListResponse:
    """List the user's open accounts, and what their reserved funds are for."""
    user_id = get_current_user().id
    return AccountListResponse.model_validate(
        {"items": service.list_accounts(user_id), "holds": list_hold_totals(user_id)}
    )
