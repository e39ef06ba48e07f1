from uuid import UUID

from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.context import get_settings
from ciranda.modules.limits import service
from ciranda.modules.limits.schemas import LimitChangeRequest, LimitListResponse
from ciranda.modules.limits.usage import list_limit_usages

blueprint = Blueprint("limits", __name__)


@blueprint.get("/limits")
@endpoint()
def list_limits() -> LimitListResponse:
    """List the daily and night transfer limits with their use."""
    return build_limit_list(get_current_user().id)


@blueprint.patch("/limits")
@endpoint()
def change_limit(json: LimitChangeRequest) -> LimitListResponse:
    """Lower a limit at once, or raise it, with the PIN, after 24 hours."""
    user_id = get_current_user().id
    service.change_limit(user_id, json.period, json.limit_cents, json.pin)
    return build_limit_list(user_id)


def build_limit_list(user_id: UUID) -> LimitListResponse:
    return LimitListResponse.model_validate(
        {"items": list_limit_usages(user_id), "maximum_limit_cents": get_settings().transfer_maximum_limit_cents}
    )
