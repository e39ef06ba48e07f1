"""Each test walks every console route, so a new page is covered without a change here."""

from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from ciranda.console.labels import LABELS
from ciranda.console.models import OperatorRole
from ciranda.console.navigation import NAVIGATION
from ciranda.database import db
from tests.support.console import ConsoleClient, get_page_text, sign_in_operator


def list_section_requests(app):
    """Return (method, path) for every route of every section."""
    adapter = app.url_map.bind("ciranda.example")
    return [
        (method, adapter.build(rule.endpoint, {name: uuid4() for name in rule.arguments}, method=method))
        for rule in app.url_map.iter_rules()
        if rule.endpoint.startswith("console_")
        for method in rule.methods & {"GET", "POST"}
    ]


def send_request(console, method, path):
    return console.get(path) if method == "GET" else console.post(path)


def test_every_route_requires_sign_in(app):
    console = ConsoleClient()
    console.get("/console/sign-in")

    final_paths = {send_request(console, *request).request.path for request in list_section_requests(app)}

    assert final_paths == {"/console/sign-in"}


def test_agent_is_refused_every_route_outside_chat(app):
    console = sign_in_operator(OperatorRole.AGENT)
    requests = [request for request in list_section_requests(app) if not request[1].startswith("/console/chat")]

    assert {send_request(console, *request).status_code for request in requests} == {403}


def test_every_post_requires_csrf_token(app):
    console = sign_in_operator()
    paths = [path for method, path in list_section_requests(app) if method == "POST"]

    responses = [console.post(path, csrf_token="") for path in [*paths, "/console/sign-in", "/console/sign-out"]]

    assert {response.status_code for response in responses} == {400}


def test_every_route_answers_404_for_unknown_id(app):
    console = sign_in_operator()
    requests = [request for request in list_section_requests(app) if request[1].count("-") >= 4]

    assert [request for request in requests if send_request(console, *request).status_code != 404] == []


def test_every_section_renders_on_empty_database_with_content_security_policy(app):
    console = sign_in_operator()
    adapter = app.url_map.bind("ciranda.example")

    responses = [console.get(adapter.build(item.endpoint)) for items in NAVIGATION.values() for item in items]

    assert {response.status_code for response in responses} == {200}
    assert all("default-src 'self'" in response.headers["Content-Security-Policy"] for response in responses)


def test_agent_navigation_lists_only_chat():
    response = sign_in_operator(OperatorRole.AGENT).get("/console/")

    assert response.request.path == "/console/chat"
    assert "/console/audit" not in response.text


def test_unknown_page_renders_console_error_page():
    response = sign_in_operator().get("/console/unknown")

    assert response.status_code == 404
    assert "Página não encontrada" in get_page_text(response)


@pytest.mark.parametrize("enum_class", LABELS, ids=lambda enum_class: enum_class.__name__)
def test_every_enum_member_has_label(enum_class):
    assert set(LABELS[enum_class]) == {member.value for member in enum_class}


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_entries SET summary = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries"],
    ids=["update", "delete", "truncate"],
)
def test_database_refuses_changes_to_audit_log(statement):
    sign_in_operator()

    with pytest.raises(DBAPIError, match="append-only"):
        db.session.execute(text(statement))
