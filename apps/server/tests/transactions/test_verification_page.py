from functools import partial

import pytest

from ciranda.database import db
from tests.support.peer_support import create_active_request, pay_off
from tests.support.statements import create_debit, create_failed_debit, create_refund, fund_new_sub_account
from tests.support.users import create_approved_user, list_transactions


def create_refunded_debit(user, refund_cents):
    debit = create_debit(user, 500)
    create_refund(debit, refund_cents)
    return debit


@pytest.fixture
def user():
    return create_approved_user(balance_cents=10_000, cpf="11144477735")


def test_page_shows_amount_time_and_abbreviated_names(client, user):
    debit = create_debit(user, 1_790)

    page = client.get(f"/r/{debit.receipt_code}").text

    assert [text for text in ("17,90", "12:00", "Marina A.", "Ana L.") if text not in page] == []


def test_page_reveals_no_personal_data(client, user):
    debit = create_debit(user, note="Remédio", counterparty_tax_id="***.982.247-**", external_ref="E123456")

    page = client.get(f"/r/{debit.receipt_code}").text

    private_texts = ("Alves", "Lima", "444.777", "982.247", "Remédio", "E123456", str(debit.id))
    assert [text for text in private_texts if text in page] == []


@pytest.mark.parametrize(
    ("create_transaction", "expected_title"),
    [
        pytest.param(create_debit, "Pagamento confirmado", id="completed"),
        pytest.param(partial(create_debit, is_pending=True), "Pagamento ainda não concluído", id="pending"),
        pytest.param(create_failed_debit, "Pagamento não realizado", id="failed"),
        pytest.param(partial(create_refunded_debit, refund_cents=500), "Pagamento devolvido", id="reversed"),
        pytest.param(partial(create_refunded_debit, refund_cents=1), "Pagamento devolvido em parte", id="partial"),
    ],
)
def test_page_states_current_status(client, user, create_transaction, expected_title):
    transaction = create_transaction(user)

    assert f"<h1>{expected_title}</h1>" in client.get(f"/r/{transaction.receipt_code}").text


def test_sub_account_name_cannot_pose_as_payee(client, user):
    _sub_account, debit = fund_new_sub_account(user, 1_000, name="Padaria Aurora")

    page = client.get(f"/r/{debit.receipt_code}").text

    assert "Isto não é um pagamento" in page
    assert "Padaria" not in page


def test_support_purpose_cannot_pose_as_payee(client, user):
    request, _supporters = create_active_request(user, amount_cents=10_000)
    pay_off(request)

    page = client.get(f"/r/{list_transactions(user)[-1].receipt_code}").text

    assert "Comprovante de apoio" in page
    assert "Freezer" not in page


def test_typed_code_tolerates_case_separators_and_lookalike_letters(client, user):
    create_debit(user).receipt_code = "7K4M01QDX3TB"
    db.session.commit()

    assert "Pagamento confirmado" in client.get("/r", query_string={"code": " 7k4m-olqd x3tb"}).text


def test_unknown_code_warns_seller(client):
    response = client.get("/r/7K4M92QDX3TB")

    assert response.status_code == 404
    assert "Comprovante não encontrado" in response.text


def test_page_follows_browser_language(client):
    assert "Verify a receipt" in client.get("/r", headers={"Accept-Language": "en-US,en;q=0.9"}).text


def test_twenty_first_check_in_minute_is_rate_limited(client):
    for index in range(20):
        client.get(f"/r/{index}")

    response = client.get("/r/7K4M92QDX3TB")

    assert response.status_code == 429
    assert "Muitas consultas seguidas" in response.text
