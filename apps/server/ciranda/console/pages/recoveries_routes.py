"""Recovery requests: compare the new photos with the registration's, then approve or reject."""

from uuid import UUID

from flask import Response, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy.orm import joinedload

from ciranda.console import reviews
from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.models import AuditAction
from ciranda.database import db
from ciranda.formats.mobile_number import mask_mobile_number
from ciranda.modules.registration.models import RecoveryRequest
from ciranda.modules.registration.reviews import get_review
from ciranda.modules.registration.service import find_latest_registration
from ciranda.use_cases import recover_account

blueprint = create_console_blueprint("recoveries")


def describe_recovery(recovery: RecoveryRequest) -> str:
    return f"Recuperação de {recovery.user.name if recovery.user else mask_mobile_number(recovery.phone)}"


@blueprint.get("")
def list_recoveries() -> str:
    page = reviews.fetch_reviews(RecoveryRequest, joinedload(RecoveryRequest.user))
    return render_template("console/recoveries/list.html", page=page, status=reviews.get_selected_status())


@blueprint.get("/<uuid:review_id>")
def show_recovery(review_id: UUID) -> str:
    return render_recovery(get_review(RecoveryRequest, review_id), reviews.RejectionForm())


def render_recovery(recovery: RecoveryRequest, form: reviews.RejectionForm) -> str:
    return render_template(
        "console/recoveries/detail.html",
        review=recovery,
        form=form,
        registration=find_latest_registration(recovery.user_id) if recovery.user_id else None,
        phone_conflict=reviews.find_phone_conflict(recovery, recovery.user),
        decision_entry=reviews.find_decision_entry(recovery),
    )


@blueprint.get("/<uuid:review_id>/photos/<uuid:image_id>")
def get_photo(review_id: UUID, image_id: UUID) -> Response:
    recovery = get_review(RecoveryRequest, review_id)
    return reviews.send_photo(recovery, image_id, describe_recovery(recovery))


@blueprint.post("/<uuid:review_id>/approve")
def approve_review(review_id: UUID) -> ResponseReturnValue:
    recovery = get_review(RecoveryRequest, review_id)
    detach_phone = reviews.record_phone_detachment(recovery, recovery.user)
    recover_account.approve_recovery(recovery.id, detach_phone)
    record_audit_entry(AuditAction.RECOVERY_APPROVED, recovery.id, describe_recovery(recovery))
    db.session.commit()
    flash(f"{describe_recovery(recovery)} aprovada.", "success")
    return redirect(url_for(".list_recoveries"))


@blueprint.post("/<uuid:review_id>/reject")
def reject_review(review_id: UUID) -> ResponseReturnValue:
    recovery = get_review(RecoveryRequest, review_id)
    form = reviews.RejectionForm()
    if not form.validate():
        return render_recovery(recovery, form)

    reason = form.data["reason"]
    recover_account.reject_recovery(recovery.id, reason)
    record_audit_entry(AuditAction.RECOVERY_REJECTED, recovery.id, f"{describe_recovery(recovery)}: {reason}")
    db.session.commit()
    flash(f"{describe_recovery(recovery)} recusada.", "success")
    return redirect(url_for(".list_recoveries"))
