import pytest

from ciranda.database import db
from ciranda.modules.registration.errors import AlreadyDecidedError, NoAccountToRecoverError, PhoneInUseError
from ciranda.modules.registration.models import RecoveryRequest
from ciranda.use_cases.recover_account import approve_recovery, reject_recovery
from tests.support.client import build_headers
from tests.support.registration import (
    APPLICANT_CPF,
    NEW_PHONE,
    NEW_PIN,
    create_recovery,
    create_verification_token,
    post_recovery,
    post_sign_in,
)
from tests.support.users import WRONG_PIN, create_approved_user, create_pending_user


def test_reply_is_the_same_with_and_without_an_account():
    known, unknown = (post_recovery(NEW_PHONE, cpf) for cpf in (create_approved_user().cpf, APPLICANT_CPF))

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_reply_does_not_reveal_the_birth_date():
    assert post_recovery(NEW_PHONE, create_approved_user().cpf, pin="170590").status_code == 204


def test_sequence_is_refused_as_the_new_pin():
    assert post_recovery(NEW_PHONE, APPLICANT_CPF, pin="123456").json["code"] == "weak_pin"


def test_request_changes_nothing_before_approval():
    user = create_approved_user()

    create_recovery(user.phone, user.cpf)

    assert post_sign_in(user.phone, NEW_PIN).json["code"] == "wrong_pin"


def test_repeat_with_the_same_verification_queues_one_request():
    verification_token = create_verification_token(NEW_PHONE)

    for _ in range(2):
        post_recovery(NEW_PHONE, APPLICANT_CPF, verificationToken=verification_token)

    assert len(db.session.scalars(db.select(RecoveryRequest)).all()) == 1


def test_approval_replaces_a_forgotten_pin_and_ends_its_lock():
    user = create_approved_user()
    for _ in range(5):
        post_sign_in(user.phone, WRONG_PIN)

    approve_recovery(create_recovery(user.phone, user.cpf).id)

    assert post_sign_in(user.phone, NEW_PIN).status_code == 200


def test_approval_moves_the_account_to_the_new_number():
    user = create_approved_user()
    old_phone = user.phone

    approve_recovery(create_recovery(NEW_PHONE, user.cpf).id)

    assert [post_sign_in(phone, NEW_PIN).status_code for phone in (old_phone, NEW_PHONE)] == [401, 200]


def test_approval_revokes_all_tokens(client):
    user = create_approved_user()
    headers = build_headers(user)

    approve_recovery(create_recovery(NEW_PHONE, user.cpf).id)
    db.session.commit()

    assert client.get("/me", headers=headers).status_code == 401


def test_approval_alerts_the_old_contact_details(partners):
    user = create_approved_user(email="marina@example.com")
    old_phone = user.phone

    approve_recovery(create_recovery(NEW_PHONE, user.cpf).id)
    db.session.commit()

    assert "Acesso à conta recuperado" in partners.sms.list_messages(old_phone)[0].text
    assert partners.mail.list_messages("marina@example.com")[0].subject == "Acesso à conta recuperado"


def test_applicant_can_recover_from_the_registered_phone():
    user = create_pending_user()

    assert create_recovery(user.phone, user.cpf).user_id == user.id


def test_number_of_another_account_needs_an_explicit_detach_decision():
    recovery = create_recovery(create_approved_user().phone, create_approved_user().cpf)

    with pytest.raises(PhoneInUseError):
        approve_recovery(recovery.id)


def test_request_without_an_account_cannot_be_approved():
    recovery = create_recovery(NEW_PHONE, APPLICANT_CPF)

    with pytest.raises(NoAccountToRecoverError):
        approve_recovery(recovery.id)


def test_rejection_does_not_send_the_reason(partners):
    reject_recovery(create_recovery(NEW_PHONE, APPLICANT_CPF).id, "CPF sem conta")
    db.session.commit()

    [sms] = partners.sms.list_messages(NEW_PHONE)
    assert "CPF sem conta" not in sms.text


def test_second_decision_is_refused():
    recovery = create_recovery(NEW_PHONE, create_approved_user().cpf)
    approve_recovery(recovery.id)

    with pytest.raises(AlreadyDecidedError):
        reject_recovery(recovery.id, "Selfie diferente")
