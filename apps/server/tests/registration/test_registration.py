import pytest

from ciranda.database import db
from ciranda.modules.users.models import User
from ciranda.use_cases.approve_user import reject_registration
from tests.support.client import build_bearer_header, build_headers
from tests.support.registration import (
    APPLICANT_CPF,
    NEW_PHONE,
    build_application_form,
    build_upload,
    create_registration,
    create_verification_token,
    post_registration,
)
from tests.support.users import WRONG_PIN, create_approved_user


def test_registration_signs_in_a_pending_user(client):
    session = post_registration().json

    user = client.get("/me", headers=build_bearer_header(session["accessToken"])).json

    assert (user["status"], user["phone"]) == ("pending_review", NEW_PHONE)


def test_registration_opens_an_empty_main_account(client):
    headers = build_bearer_header(post_registration().json["accessToken"])

    accounts = client.get("/accounts", headers=headers).json["items"]

    assert [(account["kind"], account["balanceCents"]) for account in accounts] == [("main", 0)]


def test_typed_values_are_stored_in_canonical_form():
    user = post_registration(name="  Joana   D´Ávila Jr. ", cpf="529.982.247-25").json["user"]

    assert (user["name"], user["cpf"]) == ("Joana D'Ávila Jr.", "52998224725")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "Rosa", "invalid_name"),
        ("name", "Rosa <b>Nunes</b>", "invalid_name"),
        ("cpf", "529.982.247-26", "invalid_cpf"),
        ("cpf", "111.111.111-11", "invalid_cpf"),
        ("birthDate", "2009-01-12", "underage"),
        ("birthDate", "2030-01-01", "invalid_birth_date"),
        ("birthDate", "1888-03-24", "invalid_birth_date"),
        ("pin", "123456", "weak_pin"),
        ("pin", "240388", "weak_pin"),
    ],
)
def test_refusal_names_its_field(field, value, expected_code):
    response = post_registration(**{field: value})

    assert (response.json["code"], response.json["details"]) == (expected_code, {"field": field})


def test_eighteenth_birthday_is_old_enough():
    assert post_registration(birthDate="2009-01-11").status_code == 200


def test_text_in_place_of_a_photo_is_refused():
    assert post_registration(selfie="not a file").json["code"] == "invalid_input"


def test_oversized_photo_names_its_field():
    response = post_registration(selfie=build_upload(bytes(16 * 1024 * 1024)))

    assert (response.status_code, response.json["details"]) == (413, {"field": "selfie"})


def test_form_can_be_sent_again_after_an_invalid_image():
    verification_token = create_verification_token(NEW_PHONE)

    refusal = post_registration(verificationToken=verification_token, documentPhoto=build_upload(b"text"))
    retry = post_registration(verificationToken=verification_token)

    assert (refusal.json["code"], retry.status_code) == ("invalid_image", 200)


def test_registration_needs_a_verified_phone():
    assert post_registration(verificationToken="unknown").status_code == 401


def test_repeat_after_a_lost_reply_returns_the_same_user():
    verification_token = create_verification_token(NEW_PHONE)

    user_ids = {post_registration(verificationToken=verification_token).json["user"]["id"] for _ in range(2)}

    assert user_ids == {str(db.session.scalars(db.select(User.id)).one())}


def test_repeat_with_another_pin_gets_no_session():
    verification_token = create_verification_token(NEW_PHONE)
    post_registration(verificationToken=verification_token)

    assert post_registration(verificationToken=verification_token, pin=WRONG_PIN).json["code"] == "wrong_pin"


def test_repeat_after_the_review_gets_no_session():
    verification_token = create_verification_token(NEW_PHONE)
    reject_registration(create_registration(verificationToken=verification_token).id, "Foto ilegível")

    assert post_registration(verificationToken=verification_token).json["code"] == "verification_expired"


def test_registered_number_cannot_register_again():
    assert post_registration(create_approved_user().phone).json["code"] == "phone_registered"


def test_reply_does_not_reveal_that_the_cpf_has_an_account():
    create_approved_user(cpf=APPLICANT_CPF)

    assert post_registration().json["user"]["status"] == "pending_review"


def test_rejected_user_resubmits_corrected_data(client):
    user = reject_registration(create_registration().id, "Foto ilegível")
    form = build_application_form(name="Rosa Maria Nunes")

    body = client.post("/registration/resubmission", data=form, headers=build_headers(user)).json

    assert (body["status"], body["name"], body["rejectReason"]) == ("pending_review", "Rosa Maria Nunes", None)


def test_approved_user_cannot_resubmit(client):
    headers = build_headers(create_approved_user())

    response = client.post("/registration/resubmission", data=build_application_form(), headers=headers)

    assert response.json["code"] == "registration_not_rejected"
