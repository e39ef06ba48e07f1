import pytest

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.auth.device_sessions import create_device_session, issue_access_token, issue_refresh_token
from tests.support.client import build_bearer_header, build_headers
from tests.support.transfers import build_p2p_body
from tests.support.users import PIN, create_approved_user


@pytest.fixture
def device_session():
    device_session = create_device_session(create_approved_user().id, "Test phone")
    db.session.commit()
    return device_session


@pytest.mark.parametrize(
    "headers", [pytest.param({}, id="no token"), pytest.param(build_bearer_header("a.b.c"), id="malformed token")]
)
def test_request_without_a_valid_token_is_unauthenticated(client, headers):
    response = client.get("/accounts", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "unauthenticated")


def test_refresh_token_is_not_an_access_token(client, device_session):
    response = client.get("/accounts", headers=build_bearer_header(issue_refresh_token(device_session)))

    assert response.status_code == 401


def test_revoked_session_loses_access_at_once(client, device_session):
    headers = build_bearer_header(issue_access_token(device_session))
    device_session.revoked_at = get_current_time()
    db.session.commit()

    assert client.get("/accounts", headers=headers).status_code == 401


@pytest.mark.parametrize(
    ("accept_language", "expected_message"),
    [
        ("en-US,en;q=0.9", "Your session has ended. Sign in again."),
        ("pt-BR", "Sua sessão terminou. Entre de novo."),
        ("ja", "Sua sessão terminou. Entre de novo."),
    ],
)
def test_error_message_follows_accept_language(client, accept_language, expected_message):
    response = client.get("/accounts", headers={"Accept-Language": accept_language})

    assert response.json["message"] == expected_message


@pytest.mark.parametrize("amount_cents", [0, -1, 10.5, "100", True, 10**30])
def test_amount_must_be_a_positive_bounded_integer(client, amount_cents):
    body = build_p2p_body(create_approved_user(), amount_cents)

    response = client.post("/p2p", json=body, headers=build_headers(create_approved_user(10_000)))

    assert [field["path"] for field in response.json["details"]["fields"]] == ["amountCents"]


def test_validation_error_does_not_repeat_the_pin(client, caplog):
    response = client.post("/p2p", json={"pin": PIN}, headers=build_headers(create_approved_user()))

    assert PIN not in response.text + caplog.text


@pytest.mark.parametrize(
    ("body", "content_type", "expected_status_code"),
    [
        pytest.param("pin=1", "application/x-www-form-urlencoded", 415, id="wrong content type"),
        pytest.param("{", "application/json", 400, id="malformed JSON"),
        pytest.param("[" * 100_000, "application/json", 400, id="deep JSON"),
        pytest.param(" " * 300_000, "application/json", 413, id="oversized body"),
    ],
)
def test_unreadable_body_is_refused(client, body, content_type, expected_status_code):
    response = client.post("/p2p", data=body, content_type=content_type, headers=build_headers(create_approved_user()))

    assert response.status_code == expected_status_code


def test_nul_character_in_text_is_refused(client):
    body = build_p2p_body(create_approved_user(), 1_000) | {"note": "a\x00b"}

    response = client.post("/p2p", json=body, headers=build_headers(create_approved_user(10_000)))

    assert response.json["details"]["fields"] == [{"path": "note", "type": "value_error"}]
