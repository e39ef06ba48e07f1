from ciranda.console.models import AuditAction
from ciranda.database import db
from ciranda.modules.registration.models import ReviewStatus
from ciranda.use_cases.approve_user import approve_registration
from tests.support.console import get_page_text, list_audit_entries
from tests.support.registration import APPLICANT_CPF, NEW_PHONE, create_recovery, create_registration
from tests.support.users import create_approved_user


def test_queue_marks_changed_number(console):
    create_recovery(NEW_PHONE, create_approved_user().cpf)

    assert "(21) 99876-1234 Número novo" in get_page_text(console.get("/console/recoveries"))


def test_page_shows_photos_of_request_and_of_registration(console):
    registration = create_registration()
    approve_registration(registration.id)
    db.session.commit()
    recovery = create_recovery(NEW_PHONE, APPLICANT_CPF)

    html = console.get(f"/console/recoveries/{recovery.id}").text

    assert f"/recoveries/{recovery.id}/photos/{recovery.selfie_id}" in html
    assert f"/registrations/{registration.id}/photos/{registration.selfie_id}" in html


def test_photo_view_is_audited(console):
    recovery = create_recovery(NEW_PHONE, create_approved_user().cpf)

    console.get(f"/console/recoveries/{recovery.id}/photos/{recovery.document_photo_id}")

    assert [entry.subject_id for entry in list_audit_entries(AuditAction.DOCUMENT_VIEWED)] == [recovery.id]


def test_approve_changes_phone(console):
    user = create_approved_user()
    recovery = create_recovery(NEW_PHONE, user.cpf)

    console.post(f"/console/recoveries/{recovery.id}/approve")

    assert user.phone == NEW_PHONE


def test_approve_is_audited(console):
    user = create_approved_user()
    recovery = create_recovery(NEW_PHONE, user.cpf)

    console.post(f"/console/recoveries/{recovery.id}/approve")

    assert len(list_audit_entries(AuditAction.RECOVERY_APPROVED)) == 1


def test_request_without_account_cannot_be_approved(console):
    recovery = create_recovery(NEW_PHONE, APPLICANT_CPF)
    console.get(f"/console/recoveries/{recovery.id}")

    response = console.post(f"/console/recoveries/{recovery.id}/approve")

    assert "Não há conta aberta com este CPF" in get_page_text(response)
    assert recovery.status is ReviewStatus.PENDING


def test_reject_audits_reason(console):
    recovery = create_recovery(NEW_PHONE, create_approved_user().cpf)

    console.post(f"/console/recoveries/{recovery.id}/reject", reason="Selfie de outra pessoa")

    assert [entry.summary for entry in list_audit_entries(AuditAction.RECOVERY_REJECTED)] == [
        "Recuperação de Marina Alves: Selfie de outra pessoa"
    ]
