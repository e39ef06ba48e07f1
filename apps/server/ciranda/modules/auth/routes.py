from flask import Blueprint
from flask_limiter.util import get_remote_address

from ciranda.api.authentication import allow_anonymous, get_current_device_session, require_refresh_token
from ciranda.api.endpoint import endpoint
from ciranda.api.language import get_request_language
from ciranda.context import get_current_time
from ciranda.formats.mobile_number import parse_mobile_number
from ciranda.modules.auth.device_sessions import issue_access_token, revoke_device_session
from ciranda.modules.auth.phone_verifications import send_sign_in_code, verify_phone
from ciranda.modules.auth.schemas import (
    AccessTokenResponse,
    PhoneCodeRequest,
    PhoneCodeSentResponse,
    PhoneRequest,
    SessionResponse,
    SignInRequest,
    VerificationResponse,
    build_session_response,
)
from ciranda.modules.auth.sign_in import sign_in_with_pin
from ciranda.modules.users.service import find_user_by_phone

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@endpoint(authenticate=allow_anonymous)
def send_code(json: PhoneRequest) -> PhoneCodeSentResponse:
    """Send a code by SMS. Known and unknown numbers get the same reply."""
    phone = parse_mobile_number(json.phone)
    send_sign_in_code(phone, get_remote_address(), get_request_language())
    return PhoneCodeSentResponse(phone=phone)


@blueprint.post("/auth/verify")
@endpoint(authenticate=allow_anonymous)
def verify_code(json: PhoneCodeRequest) -> VerificationResponse:
    """Exchange the SMS code for the token that /auth/pin, /registration and /recovery take."""
    phone = parse_mobile_number(json.phone)
    verification_token = verify_phone(phone, json.code)
    return VerificationResponse(
        verification_token=verification_token, is_registered=find_user_by_phone(phone) is not None
    )


@blueprint.post("/auth/pin")
@endpoint(authenticate=allow_anonymous)
def sign_in(json: SignInRequest) -> SessionResponse:
    """Sign a registered user in on this device."""
    return build_session_response(sign_in_with_pin(json.verification_token, json.pin, json.device_name))


@blueprint.post("/auth/refresh")
@endpoint(authenticate=require_refresh_token)
def refresh_access_token() -> AccessTokenResponse:
    """Exchange the refresh token, sent as the bearer token, for a new access token."""
    device_session = get_current_device_session()
    device_session.last_seen_at = get_current_time()
    return AccessTokenResponse(access_token=issue_access_token(device_session))


@blueprint.post("/auth/sign-out")
@endpoint()
def sign_out() -> None:
    """Revoke this device's tokens."""
    device_session = get_current_device_session()
    revoke_device_session(device_session.user_id, device_session.id)
