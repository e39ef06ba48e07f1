"""Proof that the caller received an SMS. It permits only one sign-in, registration or recovery request."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from ciranda.context import get_current_time, get_partners
from ciranda.database import db, lock_rows
from ciranda.hashing import compute_keyed_digest
from ciranda.modules.auth.errors import SmsNotSentError, VerificationExpiredError
from ciranda.modules.auth.models import PhoneVerification, VerificationUse
from ciranda.modules.auth.one_time_codes import consume_code, issue_code
from ciranda.partners.errors import PartnerError
from ciranda.translations import Language, translate_message

# Long enough to fill in the registration and upload its photos on a weak connection.
VERIFICATION_LIFETIME = timedelta(hours=2)


def send_sign_in_code(phone: str, ip_address: str, language: Language) -> None:
    """It commits before calling the gateway. The code skips the outbox, which would store it in clear text."""
    one_time_code, code = issue_code(phone, phone, ip_address)
    db.session.commit()
    text = translate_message("sms.sign_in_code", language, {"code": code})
    try:
        get_partners().sms.send_sms(one_time_code.id, phone, text)
    except PartnerError as error:
        raise SmsNotSentError(one_time_code.id) from error


def verify_phone(phone: str, code: str) -> str:
    """Exchange an SMS code for a verification token."""
    consume_code(phone, code)
    return create_verification(phone)


def create_verification(phone: str) -> str:
    verification_token = secrets.token_urlsafe(32)
    db.session.add(PhoneVerification(phone=phone, token_digest=compute_keyed_digest(verification_token)))
    return verification_token


def lock_verification(verification_token: str, *, repeatable_use: VerificationUse | None = None) -> PhoneVerification:
    """Return a verification that is unused, or was used for `repeatable_use` by an upload whose reply may be lost."""
    statement = select(PhoneVerification).where(
        PhoneVerification.token_digest == compute_keyed_digest(verification_token),
        PhoneVerification.created_at > get_current_time() - VERIFICATION_LIFETIME,
    )
    verification = db.session.scalar(lock_rows(statement))
    if verification is None or verification.used_for not in (None, repeatable_use):
        raise VerificationExpiredError
    return verification
