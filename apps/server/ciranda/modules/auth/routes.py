from flask import Blueprint

from ciranda.api.authentication import get_current_device_session, require_refresh_token
from ciranda.api.endpoint import endpoint
from ciranda.context import get_current_time
from ciranda.modules.auth.device_sessions import issue_access_token
from ciranda.modules.auth.schemas import AccessTokenResponse

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/refresh")
@endpoint(authenticate=require_refresh_token)
def refresh_access_token() -> AccessTokenResponse:
    """Exchange the refresh token, sent as the bearer token, for a new access token."""
    device_session = get_current_device_session()
    device_session.last_seen_at = get_current_time()
    return AccessTokenResponse(access_token=issue_access_token(device_session))
