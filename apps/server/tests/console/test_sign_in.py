import pytest
from sqlalchemy import func, select

from ciranda.console import operators
from ciranda.console.models import AuditAction, SignInAttempt
from ciranda.console.tasks import delete_expired_sign_in_attempts
from ciranda.database import db
from tests.support.concurrency import run_in_parallel
from tests.support.console import PASSWORD, ConsoleClient, create_operator, get_page_text, list_audit_entries

SIGN_IN_PATH = "/console/sign-in"


def fail_sign_in(operator, attempt_count):
    for _ in range(attempt_count):
        ConsoleClient().sign_in(operator, password="wrong password")


def test_sign_in_opens_console():
    operator = create_operator()

    response = ConsoleClient().sign_in(operator)

    assert "Helena Prado" in response.text


def test_sign_in_is_audited():
    operator = create_operator()

    ConsoleClient().sign_in(operator)

    assert [entry.operator_id for entry in list_audit_entries(AuditAction.OPERATOR_SIGNED_IN)] == [operator.id]


def test_sign_in_accepts_email_in_upper_case_and_code_with_space():
    operator = create_operator()
    code = operators.build_totp(operator).now()

    response = ConsoleClient().sign_in(operator, email=f" {operator.email.upper()}", totp_code=f"{code[:3]} {code[3:]}")

    assert response.request.path != SIGN_IN_PATH


@pytest.mark.parametrize(
    "overrides",
    [{"email": "unknown@ciranda.example"}, {"password": "wrong password"}, {"totp_code": "000000"}],
    ids=["email", "password", "totp_code"],
)
def test_sign_in_gives_same_refusal_for_each_wrong_credential(overrides):
    response = ConsoleClient().sign_in(create_operator(), **overrides)

    assert response.status_code == 401
    assert "E-mail, senha ou código incorretos." in get_page_text(response)


def test_totp_code_is_single_use():
    operator = create_operator()
    code = operators.build_totp(operator).now()
    ConsoleClient().sign_in(operator, totp_code=code)

    assert ConsoleClient().sign_in(operator, totp_code=code).status_code == 401


def test_sixth_attempt_is_refused_even_with_correct_credentials():
    operator = create_operator()
    fail_sign_in(operator, attempt_count=5)

    assert ConsoleClient().sign_in(operator).status_code == 429


def test_attempt_limit_ends_after_15_minutes(clock):
    operator = create_operator()
    fail_sign_in(operator, attempt_count=5)
    clock.advance(minutes=15)

    assert ConsoleClient().sign_in(operator).status_code == 200


def test_ip_address_is_limited_across_emails():
    operator = create_operator()
    for index in range(30):
        ConsoleClient().sign_in(operator, email=f"unknown{index}@ciranda.example")

    assert ConsoleClient().sign_in(operator).status_code == 429


def test_parallel_attempts_evaluate_five():
    fields = {"email": create_operator().email, "password": PASSWORD, "totp_code": "000000"}

    def attempt_sign_in():
        console = ConsoleClient()
        console.get(SIGN_IN_PATH)
        return console.post(SIGN_IN_PATH, **fields).status_code

    assert sorted(run_in_parallel([attempt_sign_in] * 8)) == [401] * 5 + [429] * 3


def test_task_deletes_only_expired_attempts(clock):
    operator = create_operator()
    fail_sign_in(operator, attempt_count=2)
    clock.advance(minutes=16)
    fail_sign_in(operator, attempt_count=1)

    delete_expired_sign_in_attempts()

    assert db.session.scalar(select(func.count(SignInAttempt.id))) == 1


@pytest.mark.parametrize(
    ("next_url", "expected_location"),
    [("/console/audit", "/console/audit"), ("https://other.example/", "/console/"), ("//other.example", "/console/")],
    ids=["console_page", "other_site", "scheme_relative"],
)
def test_sign_in_redirects_only_to_console_pages(next_url, expected_location):
    console = ConsoleClient()
    console.sign_in(create_operator())

    response = console.get(SIGN_IN_PATH, query_string={"next": next_url})

    assert response.history[0].location == expected_location


def test_session_cookie_is_secure():
    cookie = ConsoleClient().sign_in(create_operator()).history[0].headers["Set-Cookie"]

    assert {"Secure", "HttpOnly", "SameSite=Lax"} <= set(cookie.split("; "))


def test_session_ends_after_12_hours(clock):
    console = ConsoleClient()
    console.sign_in(create_operator())
    clock.advance(hours=12)

    assert console.get("/console/audit").request.path == SIGN_IN_PATH


def test_sign_out_invalidates_copies_of_cookie():
    console = ConsoleClient()
    console.sign_in(create_operator())
    cookie = console.http_client.get_cookie("ciranda_console", domain="ciranda.example")

    console.post("/console/sign-out")
    console.http_client.set_cookie(cookie.key, cookie.value, domain="ciranda.example")

    assert console.get("/console/audit").request.path == SIGN_IN_PATH
