from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.modules.users import service
from ciranda.modules.users.schemas import ProfileUpdateRequest, UserResponse, build_user_response

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@endpoint()
def get_profile() -> UserResponse:
    """Return the signed-in user."""
    return build_user_response(get_current_user())


@blueprint.patch("/me")
@endpoint()
def update_profile(json: ProfileUpdateRequest) -> UserResponse:
    """Change the address, or the language of SMS and mail."""
    user = get_current_user()
    address = json.address.dump_address() if json.address else None
    service.update_profile(user, address=address, language=json.language)
    return build_user_response(user)
