from tests.support.client import build_headers
from tests.support.users import create_approved_user

EMAIL = "marina@example.com"


def request_mail(client, headers):
    return client.post("/transactions/export/email", json={"startDate": "2027-01-01"}, headers=headers)


def test_statement_is_attached_to_mail(client, partners):
    user = create_approved_user(balance_cents=1_000, email=EMAIL)

    request_mail(client, build_headers(user))

    [mail] = partners.mail.list_messages(EMAIL)
    assert mail.attachment_filename == "extrato-ciranda-2027-01-01-a-2027-01-11.csv"
    assert "João Pereira" in mail.attachment_text


def test_repeated_request_sends_one_mail(client, partners):
    headers = build_headers(create_approved_user(email=EMAIL))

    request_mail(client, headers)
    request_mail(client, headers)

    assert len(partners.mail.list_messages(EMAIL)) == 1


def test_user_without_email_is_refused(client):
    assert request_mail(client, build_headers(create_approved_user())).json["code"] == "statement_email_missing"


def test_sixth_mail_in_hour_is_refused(client):
    user = create_approved_user(email=EMAIL)
    for _ in range(5):
        request_mail(client, build_headers(user))

    assert request_mail(client, build_headers(user)).status_code == 429
