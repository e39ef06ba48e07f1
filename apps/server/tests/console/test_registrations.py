import re

from ciranda.console.models import AuditAction
from ciranda.modules.users.models import UserStatus
from tests.support.client import build_headers
from tests.support.console import get_page_text, list_audit_entries, sign_in_operator
from tests.support.registration import APPLICANT_CPF, NEW_PHONE, create_registration
from tests.support.users import create_approved_user


def get_path(registration):
    return f"/console/registrations/{registration.id}"


def test_queue_lists_oldest_first(console, clock):
    create_registration(name="Rosa Nunes")
    clock.advance(minutes=1)
    create_registration("+5521998760000", name="Diego Ramos")

    assert re.search("Rosa Nunes.*Diego Ramos", get_page_text(console.get("/console/registrations")))


def test_page_shows_typed_data(console):
    text = get_page_text(console.get(get_path(create_registration())))

    assert "CPF 529.982.247-25 Nascimento 24/03/1988" in text
    assert "Largo do Pelourinho, 12 Centro · Salvador, BA CEP 40026-010" in text


def test_photo_is_not_cached(console):
    registration = create_registration()

    response = console.get(f"{get_path(registration)}/photos/{registration.selfie_id}")

    assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


def test_photo_view_is_audited(console):
    registration = create_registration()

    console.get(f"{get_path(registration)}/photos/{registration.selfie_id}")

    assert [entry.summary for entry in list_audit_entries(AuditAction.DOCUMENT_VIEWED)] == [
        "Cadastro de Rosa Nunes: selfie"
    ]


def test_photo_of_another_registration_is_not_found(console):
    other_registration = create_registration("+5521998760000")

    response = console.get(f"{get_path(create_registration())}/photos/{other_registration.selfie_id}")

    assert response.status_code == 404


def test_approve_approves_user(console):
    registration = create_registration()

    console.post(f"{get_path(registration)}/approve")

    assert registration.user.status is UserStatus.APPROVED


def test_approve_is_audited(console):
    registration = create_registration()

    console.post(f"{get_path(registration)}/approve")

    assert len(list_audit_entries(AuditAction.REGISTRATION_APPROVED)) == 1


def test_reject_stores_reason(console):
    registration = create_registration()

    console.post(f"{get_path(registration)}/reject", reason="Foto ilegível")

    assert (registration.user.status, registration.user.reject_reason) == (UserStatus.REJECTED, "Foto ilegível")


def test_reject_requires_reason(console):
    registration = create_registration()

    response = console.post(f"{get_path(registration)}/reject", reason=" ")

    assert "Informe o motivo." in get_page_text(response)
    assert registration.user.status is UserStatus.PENDING_REVIEW


def test_second_decision_shows_who_decided(console):
    path = get_path(create_registration())
    second_console = sign_in_operator(name="Tiago Reis")
    second_console.get(path)
    console.post(f"{path}/approve")

    text = get_page_text(second_console.post(f"{path}/reject", reason="Foto ilegível"))

    assert re.search("já foi decidido por outra pessoa.*Resultado Aprovado Por Helena Prado", text)
    assert list_audit_entries(AuditAction.REGISTRATION_REJECTED) == []


def test_cpf_of_approved_user_removes_approve_button(console):
    create_approved_user(cpf=APPLICANT_CPF)

    response = console.get(get_path(create_registration()))

    assert "Este CPF já tem uma conta aprovada" in get_page_text(response)
    assert "/approve" not in response.text


def test_recycled_number_shows_last_access_of_holder(console, clock):
    build_headers(create_approved_user(phone=NEW_PHONE))
    clock.advance(hours=3)

    response = console.get(get_path(create_registration(isRecycledNumber="true")))

    assert "Último acesso há 3 h" in get_page_text(response)


def test_recycled_number_requires_confirmation(console):
    holder = create_approved_user(phone=NEW_PHONE)
    registration = create_registration(isRecycledNumber="true")

    response = console.post(f"{get_path(registration)}/approve")

    assert "Confirme a desvinculação" in get_page_text(response)
    assert holder.is_phone_attached


def test_confirmed_recycled_number_is_detached(console):
    holder = create_approved_user(phone=NEW_PHONE)
    registration = create_registration(isRecycledNumber="true")

    console.post(f"{get_path(registration)}/approve", detach_user_id=holder.id)

    assert (holder.is_phone_attached, registration.user.is_phone_attached) == (False, True)


def test_phone_detachment_is_audited(console):
    holder = create_approved_user(phone=NEW_PHONE)
    registration = create_registration(isRecycledNumber="true")

    console.post(f"{get_path(registration)}/approve", detach_user_id=holder.id)

    assert [entry.subject_id for entry in list_audit_entries(AuditAction.PHONE_DETACHED)] == [holder.id]
