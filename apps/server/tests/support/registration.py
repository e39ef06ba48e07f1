"""Builders of registration and recovery requests."""

from io import BytesIO

from flask import current_app
from PIL import Image

from ciranda.database import db
from ciranda.modules.auth.phone_verifications import create_verification
from ciranda.modules.registration.models import RecoveryRequest
from ciranda.modules.registration.service import find_latest_registration
from tests.support.users import PIN

NEW_PHONE = "+5521998761234"
NEW_PIN = "580417"
APPLICANT_CPF = "52998224725"


def build_image(image_format="JPEG", size=(64, 48), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_upload(content=None):
    return BytesIO(build_image() if content is None else content), "photo.jpg"


def create_verification_token(phone):
    verification_token = create_verification(phone)
    db.session.commit()
    return verification_token


def build_application_form(**overrides):
    return {
        "name": "Rosa Nunes",
        "cpf": APPLICANT_CPF,
        "birthDate": "1988-03-24",
        "postalCode": "40026-010",
        "street": "Largo do Pelourinho",
        "number": "12",
        "neighborhood": "Centro",
        "city": "Salvador",
        "state": "BA",
        "pin": PIN,
        "documentPhoto": build_upload(),
        "selfie": build_upload(),
    } | overrides


def post_registration(phone=NEW_PHONE, **overrides):
    fields = {"verificationToken": create_verification_token(phone), "deviceName": "Moto G"} | overrides
    return current_app.test_client().post("/registration", data=build_application_form(**fields))


def create_registration(phone=NEW_PHONE, **overrides):
    return find_latest_registration(post_registration(phone, **overrides).json["user"]["id"])


def post_recovery(phone, cpf, **overrides):
    form = {
        "verificationToken": create_verification_token(phone),
        "cpf": cpf,
        "pin": NEW_PIN,
        "documentPhoto": build_upload(),
        "selfie": build_upload(),
    }
    return current_app.test_client().post("/recovery", data=form | overrides)


def create_recovery(phone, cpf):
    post_recovery(phone, cpf)
    return db.session.scalar(db.select(RecoveryRequest).order_by(RecoveryRequest.id.desc()))


def post_sign_in(phone, pin=PIN, device_name="Galaxy A15"):
    body = {"verificationToken": create_verification_token(phone), "pin": pin, "deviceName": device_name}
    return current_app.test_client().post("/auth/pin", json=body)
