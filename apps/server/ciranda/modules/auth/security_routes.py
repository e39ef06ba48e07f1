"""The signed-in user's PIN, email address and devices."""

from uuid import UUID

from flask import Blueprint
from flask_limiter.util import get_remote_address

from ciranda.api.authentication import get_current_device_session, get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.modules.auth import credentials, device_sessions
from ciranda.modules.auth.schemas import (
    CodeSentResponse,
    DeviceListResponse,
    DeviceResponse,
    EmailCodeRequest,
    EmailRequest,
    PinChangeRequest,
)
from ciranda.modules.users.schemas import UserResponse, build_user_response
from ciranda.use_cases.change_email import change_email, require_no_email_key

blueprint = Blueprint("security", __name__)


@blueprint.post("/me/pin")
@endpoint()
def change_pin(json: PinChangeRequest) -> None:
    """Replace the PIN, given the current one."""
    credentials.change_pin(get_current_user(), json.pin, json.new_pin)


@blueprint.post("/me/email")
@endpoint()
def send_email_code(json: EmailRequest) -> CodeSentResponse:
    """Mail a code to an address that the user wants to add."""
    require_no_email_key(get_current_user().id)
    credentials.send_email_code(get_current_user(), json.email.lower(), get_remote_address())
    return CodeSentResponse()


@blueprint.post("/me/email/verify")
@endpoint()
def verify_email(json: EmailCodeRequest) -> UserResponse:
    """Make the address that received this code the user's email."""
    user = get_current_user()
    return build_user_response(change_email(user.id, credentials.consume_email_code(user, json.code)))


@blueprint.delete("/me/email")
@endpoint()
def remove_email() -> UserResponse:
    """Remove the user's email."""
    return build_user_response(change_email(get_current_user().id, None))


@blueprint.get("/me/devices")
@endpoint()
def list_devices() -> DeviceListResponse:
    """List the signed-in devices, most recently used first."""
    current_session = get_current_device_session()
    devices = [
        DeviceResponse.model_validate(session).model_copy(update={"is_current": session.id == current_session.id})
        for session in device_sessions.list_active_device_sessions(current_session.user_id)
    ]
    return DeviceListResponse(items=devices)


@blueprint.delete("/me/devices/<uuid:device_id>")
@endpoint()
def sign_out_device(device_id: UUID) -> None:
    """Revoke a device's tokens."""
    device_sessions.revoke_device_session(get_current_user().id, device_id)
