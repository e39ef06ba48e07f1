from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.modules.users.schemas import UserResponse, build_user_response

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@endpoint()
def get_profile() -> UserResponse:
    """Return the signed-in user."""
    return build_user_response(get_current_user())
