import pytest

from tests.support.client import build_bearer_header, build_headers
from tests.support.registration import NEW_PHONE, create_verification_token, post_sign_in
from tests.support.users import PIN, WRONG_PIN, create_approved_user, list_notification_kinds


def post_pin(client, verification_token, pin=PIN):
    return client.post("/auth/pin", json={"verificationToken": verification_token, "pin": pin, "deviceName": "Moto G"})


def test_pin_after_the_code_opens_a_session(client):
    user = create_approved_user()

    session = post_sign_in(user.phone).json

    assert client.get("/me", headers=build_bearer_header(session["accessToken"])).json["id"] == str(user.id)


def test_verification_token_is_not_a_bearer_token(client):
    verification_token = create_verification_token(create_approved_user().phone)

    assert client.get("/me", headers=build_bearer_header(verification_token)).status_code == 401


def test_wrong_pin_keeps_the_verification_usable(client):
    verification_token = create_verification_token(create_approved_user().phone)

    status_codes = [post_pin(client, verification_token, pin).status_code for pin in (WRONG_PIN, PIN)]

    assert status_codes == [422, 200]


def test_five_wrong_pins_lock_sign_in():
    user = create_approved_user()
    for _ in range(5):
        post_sign_in(user.phone, WRONG_PIN)

    assert post_sign_in(user.phone).status_code == 423


@pytest.mark.parametrize("pin", [PIN, WRONG_PIN])
def test_used_verification_checks_no_further_pin(client, pin):
    verification_token = create_verification_token(create_approved_user().phone)
    post_pin(client, verification_token)

    assert post_pin(client, verification_token, pin).json["code"] == "verification_expired"


def test_verification_expires_after_two_hours(client, clock):
    verification_token = create_verification_token(create_approved_user().phone)
    clock.advance(hours=2)

    assert post_pin(client, verification_token).json["code"] == "verification_expired"


def test_number_without_an_account_cannot_sign_in():
    assert post_sign_in(NEW_PHONE).status_code == 401


def test_sign_in_alerts_by_notification_sms_and_mail(partners):
    user = create_approved_user(email="marina@example.com")

    post_sign_in(user.phone, device_name="Galaxy A15")

    assert list_notification_kinds(user) == ["new_device"]
    assert "Galaxy A15" in partners.sms.list_messages(user.phone)[0].text
    assert "Galaxy A15" in partners.mail.list_messages("marina@example.com")[0].body


def test_sign_out_revokes_the_refresh_token(client):
    session = post_sign_in(create_approved_user().phone).json

    client.post("/auth/sign-out", headers=build_bearer_header(session["accessToken"]))

    assert client.post("/auth/refresh", headers=build_bearer_header(session["refreshToken"])).status_code == 401


def test_device_list_marks_the_current_device(client, clock):
    user = create_approved_user()
    session = post_sign_in(user.phone, device_name="Galaxy A15").json
    clock.advance(minutes=1)
    post_sign_in(user.phone, device_name="iPhone 13")

    devices = client.get("/me/devices", headers=build_bearer_header(session["accessToken"])).json["items"]

    assert [(device["name"], device["isCurrent"]) for device in devices] == [("iPhone 13", False), ("Galaxy A15", True)]


def test_remote_sign_out_ends_the_other_session(client):
    user = create_approved_user()
    other_headers = build_headers(user)
    other_device_id = client.get("/me/devices", headers=other_headers).json["items"][0]["id"]

    client.delete(f"/me/devices/{other_device_id}", headers=build_headers(user))

    assert client.get("/me", headers=other_headers).status_code == 401


def test_device_of_another_user_is_not_found(client):
    device_id = client.get("/me/devices", headers=build_headers(create_approved_user())).json["items"][0]["id"]

    response = client.delete(f"/me/devices/{device_id}", headers=build_headers(create_approved_user()))

    assert response.status_code == 404


def test_eleventh_device_signs_out_the_least_recently_used(client):
    user = create_approved_user()
    oldest_headers, second_headers, *_newer_headers = [build_headers(user) for _ in range(10)]

    post_sign_in(user.phone)

    assert [client.get("/me", headers=headers).status_code for headers in (oldest_headers, second_headers)] == [
        401,
        200,
    ]
