"""What the registration and recovery pages share."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import Response, request
from sqlalchemy import Select, func, select
from sqlalchemy.orm.interfaces import ORMOption

from ciranda.console.audit import find_latest_audit_entry, record_audit_entry
from ciranda.console.forms import ConsoleForm, ReasonField
from ciranda.console.models import AuditAction, AuditEntry
from ciranda.console.pagination import paginate
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.formats.mobile_number import mask_mobile_number
from ciranda.modules.auth.models import DeviceSession
from ciranda.modules.registration.models import IdentityImage, IdentityReview, ReviewStatus
from ciranda.modules.registration.reviews import ReviewT
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone
from ciranda.pagination import Page

DECISION_ACTIONS = (
    AuditAction.REGISTRATION_APPROVED,
    AuditAction.REGISTRATION_REJECTED,
    AuditAction.RECOVERY_APPROVED,
    AuditAction.RECOVERY_REJECTED,
)


@dataclass(frozen=True)
class PhoneConflict:
    """The account that would lose its number on approval."""

    holder: User
    last_seen_at: datetime | None


class RejectionForm(ConsoleForm):
    reason = ReasonField("Motivo da recusa")


def select_reviews(model: type[ReviewT], status: ReviewStatus = ReviewStatus.PENDING) -> Select[ReviewT]:
    return select(model).where(model.status == status)


def get_selected_status() -> ReviewStatus:
    return request.args.get("status", ReviewStatus.PENDING, type=ReviewStatus)


def fetch_reviews(model: type[ReviewT], *options: ORMOption) -> Page[ReviewT]:
    """Pending reviews come oldest first, and decided ones newest first."""
    status = get_selected_status()
    statement = select_reviews(model, status).options(*options)
    return paginate(statement, [model.created_at, model.id], is_descending=status is not ReviewStatus.PENDING)


def find_decision_entry(review: IdentityReview) -> AuditEntry | None:
    return find_latest_audit_entry(review.id, *DECISION_ACTIONS)


def find_phone_conflict(review: IdentityReview, user: User | None) -> PhoneConflict | None:
    holder = find_user_by_phone(review.phone)
    if holder is None or holder is user:
        return None
    last_seen_statement = select(func.max(DeviceSession.last_seen_at)).where(DeviceSession.user_id == holder.id)
    return PhoneConflict(holder, db.session.scalar(last_seen_statement))


def record_phone_detachment(review: IdentityReview, user: User | None) -> bool:
    """Audit the detachment and return True, if the operator confirmed it for the account that holds the number now."""
    conflict = find_phone_conflict(review, user)
    if conflict is None or request.form.get("detach_user_id") != str(conflict.holder.id):
        return False
    holder = conflict.holder
    record_audit_entry(AuditAction.PHONE_DETACHED, holder.id, f"{holder.name}: {mask_mobile_number(review.phone)}")
    return True


def send_photo(review: IdentityReview, image_id: UUID, description: str) -> Response:
    """Return one of the review's photos. The view is committed to the audit log first."""
    photo_name = {review.document_photo_id: "documento", review.selfie_id: "selfie"}.get(image_id)
    if photo_name is None:
        raise NotFoundError(f"review_id={review.id} has no image_id={image_id}")

    record_audit_entry(AuditAction.DOCUMENT_VIEWED, review.id, f"{description}: {photo_name}")
    db.session.commit()
    return Response(db.session.get_one(IdentityImage, image_id).content, mimetype="image/jpeg")
