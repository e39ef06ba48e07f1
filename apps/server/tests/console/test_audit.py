from tests.support.console import get_page_text, sign_in_operator
from tests.support.users import create_approved_user


def test_log_is_filtered_by_action():
    console = sign_in_operator()
    console.post(f"/console/users/{create_approved_user().id}/block", reason="Suspeita de fraude")

    text = get_page_text(console.get("/console/audit?action=user_blocked"))

    assert "Helena Prado Cliente bloqueado Marina Alves: Suspeita de fraude" in text
    assert "Endereço IP" not in text


def test_invalid_filter_is_ignored():
    response = sign_in_operator().get("/console/audit?action=unknown&operator=unknown")

    assert "Endereço IP" in get_page_text(response)


def test_invalid_cursor_renders_error_page():
    response = sign_in_operator().get("/console/audit?cursor=invalid")

    assert (response.status_code, response.mimetype) == (422, "text/html")
