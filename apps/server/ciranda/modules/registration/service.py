from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from ciranda.database import acquire_named_lock, db
from ciranda.hashing import hash_secret
from ciranda.ledger.models import AccountKind
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import open_account
from ciranda.modules.auth.errors import VerificationExpiredError
from ciranda.modules.auth.models import VerificationUse
from ciranda.modules.auth.phone_verifications import lock_verification
from ciranda.modules.registration.errors import PhoneRegisteredError, RegistrationNotRejectedError
from ciranda.modules.registration.models import Registration, ReviewStatus
from ciranda.modules.registration.personal_data import PersonalData
from ciranda.modules.registration.reviews import IdentityPhotos, add_review, record_decision
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import set_pin_hash, verify_pin
from ciranda.modules.users.pin_policy import validate_new_pin
from ciranda.modules.users.service import find_user_by_phone, get_user, lock_user
from ciranda.translations import Language


@dataclass(frozen=True)
class Application:
    personal_data: PersonalData
    pin: str
    photos: IdentityPhotos


def register_with_verification(
    verification_token: str, application: Application, language: Language, *, is_recycled_number: bool
) -> User:
    verification = lock_verification(verification_token, repeatable_use=VerificationUse.REGISTRATION)
    if verification.registered_user_id is not None:
        return resume_registration(verification.registered_user_id, application.pin)

    user = register_user(verification.phone, application, language, is_recycled_number=is_recycled_number)
    verification.used_for = VerificationUse.REGISTRATION
    verification.registered_user_id = user.id
    return user


def resume_registration(user_id: UUID, pin: str) -> User:
    """Answer the repeat of an upload whose reply was lost. After the review, the user must sign in."""
    user = get_user(user_id)
    if user.status is not UserStatus.PENDING_REVIEW:
        raise VerificationExpiredError
    verify_pin(user.id, pin)
    return user


def register_user(
    phone: str, application: Application, language: Language = Language.PORTUGUESE, *, is_recycled_number: bool = False
) -> User:
    """Create a user in review. The CPF is compared with other users' only on approval, so the reply reveals nothing."""
    acquire_named_lock(f"phone:{phone}")
    phone_holder = find_user_by_phone(phone)
    if phone_holder is not None and not is_recycled_number:
        raise PhoneRegisteredError(phone_holder.id)

    user = User(
        **asdict(application.personal_data),
        phone=phone,
        is_phone_attached=phone_holder is None,
        language=language,
        status=UserStatus.PENDING_REVIEW,
    )
    db.session.add(user)
    db.session.flush()
    open_account(AccountKind.MAIN, owner_id=user.id)
    submit_application(user, application)
    return user


def resubmit_registration(user_id: UUID, application: Application) -> User:
    user = lock_user(user_id)
    if user.status is not UserStatus.REJECTED:
        raise RegistrationNotRejectedError(user.id, user.status)

    user.name = application.personal_data.name
    user.cpf = application.personal_data.cpf
    user.birth_date = application.personal_data.birth_date
    user.address = application.personal_data.address
    user.status = UserStatus.PENDING_REVIEW
    user.reject_reason = None
    submit_application(user, application)
    publish_refetch(user.id, Topic.ME)
    return user


def submit_application(user: User, application: Application) -> None:
    validate_new_pin(application.pin, user.birth_date)
    add_review(Registration(**asdict(application.personal_data), user_id=user.id, phone=user.phone), application.photos)
    set_pin_hash(user.id, hash_secret(application.pin))


def find_latest_registration(user_id: UUID) -> Registration | None:
    """For an approved user this is the approved one, whose photos a recovery request is compared with."""
    statement = select(Registration).where(Registration.user_id == user_id)
    return db.session.scalar(statement.order_by(Registration.created_at.desc(), Registration.id.desc()).limit(1))


def withdraw_pending_registration(user_id: UUID) -> None:
    registration = find_latest_registration(user_id)
    if registration is not None and registration.status is ReviewStatus.PENDING:
        record_decision(registration, ReviewStatus.WITHDRAWN)
