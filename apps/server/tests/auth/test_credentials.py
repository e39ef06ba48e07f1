from dev.fakes.base import Fault
from tests.support.client import build_headers
from tests.support.registration import NEW_PIN, post_sign_in
from tests.support.users import PIN, WRONG_PIN, create_approved_user

EMAIL = "marina@example.com"


def verify_email(client, partners, user):
    headers = build_headers(user)
    client.post("/me/email", json={"email": " Marina@Example.com "}, headers=headers)
    return client.post("/me/email/verify", json={"code": partners.mail.find_latest_code(EMAIL)}, headers=headers)


def test_changed_pin_replaces_the_old_one(client):
    user = create_approved_user()

    client.post("/me/pin", json={"pin": PIN, "newPin": NEW_PIN}, headers=build_headers(user))

    assert [post_sign_in(user.phone, pin).status_code for pin in (PIN, NEW_PIN)] == [422, 200]


def test_pin_change_needs_the_current_pin(client):
    headers = build_headers(create_approved_user())

    response = client.post("/me/pin", json={"pin": WRONG_PIN, "newPin": NEW_PIN}, headers=headers)

    assert response.json["code"] == "wrong_pin"


def test_pin_change_refuses_the_birth_date(client):
    headers = build_headers(create_approved_user())

    response = client.post("/me/pin", json={"pin": PIN, "newPin": "170590"}, headers=headers)

    assert (response.json["code"], response.json["details"]) == ("weak_pin", {"field": "newPin"})


def test_email_is_not_stored_before_its_code(client):
    headers = build_headers(create_approved_user())

    client.post("/me/email", json={"email": EMAIL}, headers=headers)

    assert client.get("/me", headers=headers).json["email"] is None


def test_verified_email_is_stored_in_lower_case(client, partners):
    assert verify_email(client, partners, create_approved_user()).json["email"] == EMAIL


def test_email_code_of_another_user_is_refused_with_422(client, partners):
    client.post("/me/email", json={"email": EMAIL}, headers=build_headers(create_approved_user()))
    body = {"code": partners.mail.find_latest_code(EMAIL)}

    response = client.post("/me/email/verify", json=body, headers=build_headers(create_approved_user()))

    assert (response.status_code, response.json["code"]) == (422, "email_code_expired")


def test_wrong_email_code_is_refused_with_422(client, partners):
    headers = build_headers(create_approved_user())
    client.post("/me/email", json={"email": EMAIL}, headers=headers)
    wrong_code = f"{(int(partners.mail.find_latest_code(EMAIL)) + 1) % 1_000_000:06}"

    response = client.post("/me/email/verify", json={"code": wrong_code}, headers=headers)

    assert (response.status_code, response.json["code"]) == (422, "wrong_email_code")


def test_replaced_email_is_notified(client, partners):
    verify_email(client, partners, create_approved_user(email="old@example.com"))

    assert [mail.subject for mail in partners.mail.list_messages("old@example.com")] == [
        "Este e-mail saiu da sua conta"
    ]


def test_email_can_be_removed_while_the_mail_server_is_down(client, partners):
    partners.mail.set_fault(Fault.TIMEOUT)

    response = client.delete("/me/email", headers=build_headers(create_approved_user(email=EMAIL)))

    assert response.json["email"] is None
