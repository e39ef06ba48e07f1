from flask import Blueprint

from ciranda.api.authentication import allow_anonymous, get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.language import get_request_language
from ciranda.modules.auth.device_sessions import create_device_session
from ciranda.modules.auth.schemas import SessionResponse, build_session_response
from ciranda.modules.registration import service
from ciranda.modules.registration.images import MAXIMUM_UPLOAD_BYTES
from ciranda.modules.registration.personal_data import parse_applicant_cpf
from ciranda.modules.registration.recovery import request_recovery_with_verification
from ciranda.modules.registration.schemas import RecoveryForm, RegistrationForm, ResubmissionForm
from ciranda.modules.users.schemas import UserResponse, build_user_response

blueprint = Blueprint("registration", __name__)

# Two photos and the text fields.
MAXIMUM_FORM_BYTES = 2 * MAXIMUM_UPLOAD_BYTES + 64 * 1024


@blueprint.post("/registration")
@endpoint(authenticate=allow_anonymous, maximum_body_bytes=MAXIMUM_FORM_BYTES)
def register_user(form: RegistrationForm) -> SessionResponse:
    """Create a user in review from a verified phone, and sign this device in."""
    user = service.register_with_verification(
        form.verification_token,
        form.parse_application(),
        get_request_language(),
        is_recycled_number=form.is_recycled_number,
    )
    return build_session_response(create_device_session(user.id, form.device_name))


@blueprint.post("/registration/resubmission")
@endpoint(maximum_body_bytes=MAXIMUM_FORM_BYTES)
def resubmit_registration(form: ResubmissionForm) -> UserResponse:
    """Send a rejected registration to review again."""
    return build_user_response(service.resubmit_registration(get_current_user().id, form.parse_application()))


@blueprint.post("/recovery")
@endpoint(authenticate=allow_anonymous, maximum_body_bytes=MAXIMUM_FORM_BYTES)
def request_recovery(form: RecoveryForm) -> None:
    """Ask an operator to give the CPF's account the verified phone and a new PIN. Every CPF gets the same reply."""
    request_recovery_with_verification(
        form.verification_token, parse_applicant_cpf(form.cpf), form.pin, form.get_photos(), get_request_language()
    )
