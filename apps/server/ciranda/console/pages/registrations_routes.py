"""The registration queue: compare the photos with the typed data, then approve or reject."""

from uuid import UUID

from flask import Response, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy.orm import joinedload

from ciranda.console import reviews
from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.models import AuditAction
from ciranda.database import db
from ciranda.modules.registration.models import Registration
from ciranda.modules.registration.reviews import get_review
from ciranda.modules.users.service import find_user_by_cpf
from ciranda.use_cases import approve_user

blueprint = create_console_blueprint("registrations")


@blueprint.get("")
def list_registrations() -> str:
    page = reviews.fetch_reviews(Registration, joinedload(Registration.user))
    return render_template("console/registrations/list.html", page=page, status=reviews.get_selected_status())


@blueprint.get("/<uuid:review_id>")
def show_registration(review_id: UUID) -> str:
    return render_registration(get_review(Registration, review_id), reviews.RejectionForm())


def render_registration(registration: Registration, form: reviews.RejectionForm) -> str:
    cpf_holder = find_user_by_cpf(registration.cpf)
    return render_template(
        "console/registrations/detail.html",
        review=registration,
        form=form,
        cpf_holder=None if cpf_holder is registration.user else cpf_holder,
        phone_conflict=reviews.find_phone_conflict(registration, registration.user),
        decision_entry=reviews.find_decision_entry(registration),
    )


@blueprint.get("/<uuid:review_id>/photos/<uuid:image_id>")
def get_photo(review_id: UUID, image_id: UUID) -> Response:
    registration = get_review(Registration, review_id)
    return reviews.send_photo(registration, image_id, f"Cadastro de {registration.name}")


@blueprint.post("/<uuid:review_id>/approve")
def approve_review(review_id: UUID) -> ResponseReturnValue:
    registration = get_review(Registration, review_id)
    detach_phone = reviews.record_phone_detachment(registration, registration.user)
    approve_user.approve_registration(registration.id, detach_phone)
    record_audit_entry(AuditAction.REGISTRATION_APPROVED, registration.id, registration.name)
    db.session.commit()
    flash(f"Cadastro de {registration.name} aprovado.", "success")
    return redirect(url_for(".list_registrations"))


@blueprint.post("/<uuid:review_id>/reject")
def reject_review(review_id: UUID) -> ResponseReturnValue:
    registration = get_review(Registration, review_id)
    form = reviews.RejectionForm()
    if not form.validate():
        return render_registration(registration, form)

    reason = form.data["reason"]
    approve_user.reject_registration(registration.id, reason)
    record_audit_entry(AuditAction.REGISTRATION_REJECTED, registration.id, f"{registration.name}: {reason}")
    db.session.commit()
    flash(f"Cadastro de {registration.name} recusado.", "success")
    return redirect(url_for(".list_registrations"))
