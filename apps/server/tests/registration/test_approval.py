from functools import partial

import pytest

from ciranda.database import db
from ciranda.errors import CodedError
from ciranda.modules.registration.errors import AlreadyDecidedError, CpfInUseError, PhoneInUseError
from ciranda.modules.users.models import UserStatus
from ciranda.use_cases.approve_user import approve_registration, reject_registration
from tests.support.client import build_headers
from tests.support.concurrency import run_in_parallel
from tests.support.registration import APPLICANT_CPF, create_registration, post_sign_in
from tests.support.users import create_approved_user, list_notification_kinds


def attempt_approval(registration_id):
    try:
        approve_registration(registration_id)
    except CodedError as error:
        db.session.rollback()
        return error.code
    return "approved"


def test_approval_reaches_the_open_app(live_events):
    user = approve_registration(create_registration().id)
    db.session.commit()

    assert user.status is UserStatus.APPROVED
    assert "me" in live_events.get_topics(user)


def test_review_result_is_mailed(partners):
    registration = create_registration()
    registration.user.email = "rosa@example.com"
    db.session.commit()

    approve_registration(registration.id)
    db.session.commit()

    assert [mail.subject for mail in partners.mail.list_messages("rosa@example.com")] == ["Cadastro aprovado"]


def test_rejected_user_sees_the_reason(client):
    user = reject_registration(create_registration().id, "Foto ilegível")

    body = client.get("/me", headers=build_headers(user)).json

    assert (body["status"], body["rejectReason"]) == ("rejected", "Foto ilegível")


def test_second_decision_is_refused():
    registration = create_registration()
    reject_registration(registration.id, "Foto ilegível")

    with pytest.raises(AlreadyDecidedError):
        approve_registration(registration.id)


def test_cpf_of_an_approved_user_cannot_be_approved_again():
    create_approved_user(cpf=APPLICANT_CPF)
    registration = create_registration()

    with pytest.raises(CpfInUseError):
        approve_registration(registration.id)


def test_false_application_does_not_block_the_owner_of_the_cpf():
    create_registration("+5521998760001", name="Outra Pessoa")

    assert approve_registration(create_registration().id).status is UserStatus.APPROVED


def test_parallel_approvals_give_a_cpf_to_one_user():
    registration_ids = [create_registration(phone).id for phone in ("+5521998760001", "+5521998760002")]

    results = run_in_parallel([partial(attempt_approval, registration_id) for registration_id in registration_ids])

    assert sorted(results) == ["approved", "cpf_in_use"]


def test_recycled_number_stays_with_the_old_account_during_review():
    old_user = create_approved_user()

    create_registration(old_user.phone, isRecycledNumber="true")

    assert post_sign_in(old_user.phone).json["user"]["id"] == str(old_user.id)


def test_recycled_number_needs_an_explicit_detach_decision():
    registration = create_registration(create_approved_user().phone, isRecycledNumber="true")

    with pytest.raises(PhoneInUseError):
        approve_registration(registration.id)


def test_detached_number_signs_in_to_the_new_account():
    old_user = create_approved_user()
    registration = create_registration(old_user.phone, isRecycledNumber="true")

    approve_registration(registration.id, detach_phone=True)

    assert post_sign_in(old_user.phone).json["user"]["id"] == str(registration.user_id)


def test_old_account_is_notified_that_its_number_was_detached():
    old_user = create_approved_user()

    approve_registration(create_registration(old_user.phone, isRecycledNumber="true").id, detach_phone=True)

    assert list_notification_kinds(old_user) == ["phone_detached"]
