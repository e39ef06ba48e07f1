from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from ciranda.api.schemas import Pin, PinRequest, RequestModel, ResponseModel
from ciranda.formats.text import normalize_text
from ciranda.modules.auth.device_sessions import issue_access_token, issue_refresh_token
from ciranda.modules.auth.models import DeviceSession
from ciranda.modules.auth.one_time_codes import CODE_LIFETIME, RESEND_INTERVAL
from ciranda.modules.users.schemas import UserResponse, build_user_response

Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$", max_length=6)]
PhoneText = Annotated[str, StringConstraints(max_length=40)]
VerificationToken = Annotated[str, StringConstraints(max_length=100)]
DeviceName = Annotated[str, StringConstraints(min_length=1, max_length=100), AfterValidator(normalize_text)]


class PhoneRequest(RequestModel):
    phone: PhoneText


class PhoneCodeRequest(PhoneRequest):
    code: Code


class SignInRequest(PinRequest):
    verification_token: VerificationToken
    device_name: DeviceName


class PinChangeRequest(PinRequest):
    new_pin: Pin


class EmailRequest(RequestModel):
    email: EmailStr = Field(max_length=254)


class EmailCodeRequest(RequestModel):
    code: Code


class CodeSentResponse(ResponseModel):
    expires_in_seconds: int = int(CODE_LIFETIME.total_seconds())
    resend_after_seconds: int = int(RESEND_INTERVAL.total_seconds())


class PhoneCodeSentResponse(CodeSentResponse):
    phone: str


class VerificationResponse(ResponseModel):
    verification_token: str
    is_registered: bool


class AccessTokenResponse(ResponseModel):
    access_token: str


class SessionResponse(AccessTokenResponse):
    refresh_token: str
    user: UserResponse


class DeviceResponse(ResponseModel):
    id: UUID
    name: str
    created_at: datetime
    last_seen_at: datetime
    is_current: bool = False


class DeviceListResponse(ResponseModel):
    items: list[DeviceResponse]


def build_session_response(device_session: DeviceSession) -> SessionResponse:
    return SessionResponse(
        access_token=issue_access_token(device_session),
        refresh_token=issue_refresh_token(device_session),
        user=build_user_response(device_session.user),
    )
