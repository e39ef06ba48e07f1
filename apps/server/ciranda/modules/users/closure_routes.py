from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.language import get_request_language
from ciranda.api.schemas import PinRequest
from ciranda.modules.users.schemas import ClosureBlockerResponse, ClosureResponse
from ciranda.translations import translate_message
from ciranda.use_cases import close_account as account_closure

blueprint = Blueprint("closure", __name__)


@blueprint.get("/me/closure")
@endpoint()
def list_closure_blockers() -> ClosureResponse:
    """List what prevents closing the account. It can be closed when the list is empty."""
    language = get_request_language()
    blockers = [
        ClosureBlockerResponse(
            code=blocker.code, message=translate_message(f"closure_blockers.{blocker.code}", language, blocker.values)
        )
        for blocker in account_closure.list_blockers(get_current_user())
    ]
    return ClosureResponse(blockers=blockers)


@blueprint.post("/me/closure")
@endpoint()
def close_account(json: PinRequest) -> None:
    """Close the account and revoke every token."""
    account_closure.close_account(get_current_user().id, json.pin)
