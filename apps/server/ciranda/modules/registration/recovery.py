"""Requests to recover an account after a forgotten PIN or a changed number."""

from ciranda.hashing import hash_secret
from ciranda.modules.auth.models import VerificationUse
from ciranda.modules.auth.phone_verifications import lock_verification
from ciranda.modules.registration.models import RecoveryRequest
from ciranda.modules.registration.reviews import IdentityPhotos, add_review
from ciranda.modules.users.models import User
from ciranda.modules.users.pin_policy import validate_new_pin
from ciranda.modules.users.service import find_user_by_cpf, find_user_by_phone
from ciranda.translations import Language


def request_recovery_with_verification(
    verification_token: str, cpf: str, pin: str, photos: IdentityPhotos, language: Language
) -> None:
    """A repeat with the same token changes nothing."""
    verification = lock_verification(verification_token, repeatable_use=VerificationUse.RECOVERY)
    if verification.used_for is None:
        request_recovery(verification.phone, cpf, pin, photos, language)
        verification.used_for = VerificationUse.RECOVERY


def request_recovery(
    phone: str, cpf: str, pin: str, photos: IdentityPhotos, language: Language = Language.PORTUGUESE
) -> RecoveryRequest:
    # Refusing the account's birth date as a PIN would reveal both the account and the date.
    validate_new_pin(pin, birth_date=None)
    user = find_user_to_recover(phone, cpf)
    recovery = RecoveryRequest(
        user_id=user.id if user else None, cpf=cpf, phone=phone, pin_hash=hash_secret(pin), language=language
    )
    add_review(recovery, photos)
    return recovery


def find_user_to_recover(phone: str, cpf: str) -> User | None:
    """An applicant has no claim on a CPF, and so is found only together with the phone."""
    cpf_holder = find_user_by_cpf(cpf)
    if cpf_holder is not None:
        return cpf_holder
    applicant = find_user_by_phone(phone)
    return applicant if applicant is not None and applicant.cpf == cpf else None
