"""What registrations and recovery requests share: two photos, and one decision."""

from dataclasses import dataclass
from typing import IO, TypeVar
from uuid import UUID

from sqlalchemy import select

from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.modules.registration.errors import AlreadyDecidedError
from ciranda.modules.registration.images import normalize_image
from ciranda.modules.registration.models import IdentityImage, IdentityReview, ReviewStatus

ReviewT = TypeVar("ReviewT", bound=IdentityReview)


@dataclass(frozen=True)
class IdentityPhotos:
    document_photo: IO[bytes]
    selfie: IO[bytes]


def add_review(review: IdentityReview, photos: IdentityPhotos) -> None:
    document_photo = IdentityImage(content=normalize_image(photos.document_photo, "documentPhoto"))
    selfie = IdentityImage(content=normalize_image(photos.selfie, "selfie"))
    db.session.add_all([document_photo, selfie])
    db.session.flush()
    review.document_photo_id = document_photo.id
    review.selfie_id = selfie.id
    db.session.add(review)
    db.session.flush()


def get_review(model: type[ReviewT], review_id: UUID) -> ReviewT:
    review = db.session.get(model, review_id)
    if review is None:
        raise NotFoundError(f"no {model.__name__} has id={review_id}")
    return review


def record_decision(review: IdentityReview, status: ReviewStatus, reject_reason: str | None = None) -> None:
    """Lock the review and decide it, once. The caller locks its user first."""
    model = type(review)
    db.session.scalars(lock_rows(select(model).where(model.id == review.id))).one()
    if review.status is not ReviewStatus.PENDING:
        raise AlreadyDecidedError(review.id, review.status)
    review.status = status
    review.reject_reason = reject_reason
    review.decided_at = get_current_time()
