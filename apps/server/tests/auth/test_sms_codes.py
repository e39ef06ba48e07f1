import pytest

from ciranda.database import db
from ciranda.modules.auth.models import OneTimeCode
from ciranda.modules.auth.tasks import delete_old_codes
from dev.fakes.base import Fault
from tests.support.concurrency import post_in_parallel
from tests.support.registration import NEW_PHONE
from tests.support.users import create_approved_user


@pytest.fixture
def request_code(client, partners):
    def send_request(phone=NEW_PHONE):
        client.post("/auth/code", json={"phone": phone})
        return partners.sms.find_latest_code(phone)

    return send_request


def post_code(client, code, phone=NEW_PHONE):
    return client.post("/auth/verify", json={"phone": phone, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_goes_to_the_canonical_number(client, partners):
    response = client.post("/auth/code", json={"phone": "(21) 99876-1234"})

    assert response.json == {"phone": "+5521998761234", "expiresInSeconds": 300, "resendAfterSeconds": 60}
    assert len(partners.sms.list_messages("+5521998761234")) == 1


def test_code_is_written_in_the_request_language(client, partners):
    client.post("/auth/code", json={"phone": NEW_PHONE}, headers={"Accept-Language": "en"})

    assert partners.sms.list_messages()[0].text.startswith("Ciranda: your code is")


def test_landline_is_refused(client):
    response = client.post("/auth/code", json={"phone": "(11) 3256-1234"})

    assert (response.status_code, response.json["code"]) == (422, "mobile_number_not_a_mobile_number")


def test_known_and_unknown_numbers_get_the_same_reply(client):
    phones = [create_approved_user().phone, NEW_PHONE]

    known, unknown = (client.post("/auth/code", json={"phone": phone}) for phone in phones)

    assert (known.status_code, known.json | {"phone": ""}) == (unknown.status_code, unknown.json | {"phone": ""})


def test_code_is_stored_only_as_a_digest(request_code):
    code = request_code()

    stored_code = db.session.scalars(db.select(OneTimeCode)).one()
    assert code not in vars(stored_code).values()


def test_verified_number_of_a_user_returns_no_data(client, request_code):
    user = create_approved_user()

    response = post_code(client, request_code(user.phone), user.phone)

    assert response.json.keys() == {"verificationToken", "isRegistered"}
    assert response.json["isRegistered"] is True


def test_verified_new_number_is_not_registered(client, request_code):
    assert post_code(client, request_code()).json["isRegistered"] is False


def test_wrong_code_reports_the_remaining_attempts(client, request_code):
    response = post_code(client, build_wrong_code(request_code()))

    assert (response.status_code, response.json["details"]) == (401, {"attemptsRemaining": 4})


def test_code_is_single_use(client, request_code):
    code = request_code()
    post_code(client, code)

    assert post_code(client, code).json["code"] == "code_expired"


def test_code_expires_after_five_minutes(client, clock, request_code):
    code = request_code()
    clock.advance(minutes=5)

    assert post_code(client, code).json["code"] == "code_expired"


def test_new_code_replaces_a_spent_one(client, clock, request_code):
    post_code(client, request_code())
    clock.advance(seconds=60)

    assert post_code(client, request_code()).status_code == 200


def test_right_code_is_refused_after_five_wrong_guesses(client, request_code):
    code = request_code()
    for _ in range(5):
        post_code(client, build_wrong_code(code))

    assert post_code(client, code).json["code"] == "code_expired"


def test_parallel_guesses_evaluate_five(request_code):
    body = {"phone": NEW_PHONE, "code": build_wrong_code(request_code())}

    responses = post_in_parallel([("/auth/verify", body, {})] * 10)

    assert [response.json["code"] for response in responses].count("wrong_code") == 5


def test_resend_waits_sixty_seconds(client, clock, request_code):
    request_code()
    clock.advance(seconds=20)

    response = client.post("/auth/code", json={"phone": NEW_PHONE})

    assert (response.status_code, response.json["details"]) == (429, {"retryAfterSeconds": 40})


def test_parallel_requests_send_one_code(partners):
    post_in_parallel([("/auth/code", {"phone": NEW_PHONE}, {})] * 6)

    assert len(partners.sms.list_messages()) == 1


def test_sixth_code_in_an_hour_is_refused(client, clock, request_code):
    for _ in range(5):
        request_code()
        clock.advance(minutes=2)

    response = client.post("/auth/code", json={"phone": NEW_PHONE})

    assert response.json["message"] == "Você pediu muitos códigos. Tente de novo em 50 min."


def test_ip_address_limit_spans_phones(client, settings, monkeypatch, request_code):
    monkeypatch.setattr(settings, "code_hourly_limit_per_ip", 2)
    request_code("+5521998760001")
    request_code("+5521998760002")

    assert client.post("/auth/code", json={"phone": NEW_PHONE}).json["code"] == "code_limit_reached"


def test_gateway_timeout_is_reported(client, partners):
    partners.sms.set_fault(Fault.TIMEOUT)

    response = client.post("/auth/code", json={"phone": NEW_PHONE})

    assert (response.status_code, response.json["code"]) == (503, "sms_not_sent")


def test_codes_are_deleted_after_a_day(clock, request_code):
    request_code()
    clock.advance(hours=25)

    delete_old_codes.delay()

    assert db.session.scalars(db.select(OneTimeCode)).all() == []
