import pytest
from sqlalchemy import select

from ciranda.console.models import AuditAction
from ciranda.database import db
from ciranda.modules.merchants.models import Merchant
from ciranda.modules.merchants.tasks import pay_out_due_merchants
from dev.fakes.base import Fault
from tests.support.console import get_page_text, list_audit_entries, sign_in_operator
from tests.support.merchants import create_merchant, create_merchant_payment, create_pending_merchant
from tests.support.users import get_main_account, list_notification_kinds, list_transactions

FIELDS = {
    "name": "Café Sabiá",
    "cnpj": "11.222.333/0001-81",
    "category": "restaurant",
    "address": "Rua Girassol, 58",
    "city": "São Paulo",
    "state": "SP",
    "pix_key": "Caixa@Sabia.example",
}


@pytest.fixture
def payment():
    return create_merchant_payment(create_merchant(), 5_000)


def post_refund(console, payment, amount, refunded_cents=0, reason="Produto em falta."):
    path = f"/console/merchants/payments/{payment.id}"
    console.get(path)
    return console.post(path, amount=amount, reason=reason, refunded_cents=refunded_cents)


def test_new_merchant_is_pending_with_canonical_identifiers(console):
    console.post("/console/merchants/new", **FIELDS)

    merchant = db.session.scalars(select(Merchant)).one()
    assert (merchant.status, merchant.cnpj, merchant.pix_key) == ("pending", "11222333000181", "caixa@sabia.example")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        pytest.param({"cnpj": "11.222.333/0001-80"}, "Confira os dígitos", id="wrong check digit"),
        pytest.param({"cnpj": "111.444.777-35"}, "Digite um CNPJ, não um CPF", id="CPF"),
        pytest.param({"pix_key": "chave"}, "Chave Pix inválida", id="malformed key"),
        pytest.param({"pix_key": "unknown@example.com"}, "Esta chave Pix não existe", id="unregistered key"),
    ],
)
def test_invalid_form_keeps_its_data(console, fields, expected_message):
    response = console.post("/console/merchants/new", **(FIELDS | fields))

    assert expected_message in get_page_text(response)
    assert 'value="Café Sabiá"' in response.text


def test_unreachable_key_directory_is_explained(console, partners):
    partners.pix.set_fault(Fault.TIMEOUT)

    assert "Não foi possível consultar a chave" in get_page_text(console.post("/console/merchants/new", **FIELDS))


def test_cnpj_of_another_merchant_is_refused(console):
    response = console.post("/console/merchants/new", **(FIELDS | {"cnpj": create_merchant().cnpj}))

    assert "já está cadastrado para Padaria Aurora" in get_page_text(response)


def test_edit_changes_name_and_keeps_code(console):
    merchant = create_merchant(code="A1R0R9")

    console.post(f"/console/merchants/{merchant.id}/edit", **(FIELDS | {"cnpj": merchant.cnpj}))

    assert (merchant.name, merchant.sort_name, merchant.code) == ("Café Sabiá", "cafe sabia", "A1R0R9")


def test_edit_form_shows_cpf_key_with_punctuation(console):
    path = f"/console/merchants/{create_merchant().id}/edit"
    console.post(path, **(FIELDS | {"pix_key": "111.444.777-35"}))

    assert 'value="111.444.777-35"' in console.get(path).text


def test_pix_key_change_is_audited(console):
    console.post(f"/console/merchants/{create_merchant().id}/edit", **FIELDS)

    assert list_audit_entries(AuditAction.MERCHANT_UPDATED)[0].summary == "Café Sabiá: chave Pix alterada"


def test_operator_accredits_merchant(console):
    merchant = create_pending_merchant()

    console.post(f"/console/merchants/{merchant.id}/accredit")

    assert merchant.status == "accredited"


def test_second_accreditation_is_reported(console):
    path = f"/console/merchants/{create_merchant().id}"
    console.get(path)

    assert "Outra pessoa já fez esta alteração" in get_page_text(console.post(f"{path}/accredit"))


@pytest.mark.parametrize(("reason", "expected_status"), [("Fraude.", "suspended"), (" ", "accredited")])
def test_suspension_needs_reason(console, reason, expected_status):
    merchant = create_merchant()

    console.post(f"/console/merchants/{merchant.id}/suspend", reason=reason)

    assert merchant.status == expected_status


def test_list_finds_merchant_by_formatted_cnpj(console):
    merchant = create_merchant()
    create_merchant("Café Sabiá")

    page_text = get_page_text(console.get("/console/merchants", query_string={"q": merchant.formatted_cnpj}))

    assert ("Padaria Aurora" in page_text, "Café Sabiá" in page_text) == (True, False)


def test_merchant_page_lists_payments(console, payment):
    assert "Marina Alves 11/01/2027, 12:00" in get_page_text(console.get(f"/console/merchants/{payment.merchant_id}"))


def test_merchant_page_lists_payouts(clock, payment):
    clock.advance(days=1)
    pay_out_due_merchants.delay()

    response = sign_in_operator().get(f"/console/merchants/{payment.merchant_id}?tab=payouts")

    assert "Enviado R$ 50,00" in get_page_text(response)


def test_poster_link_holds_amount_and_order(console):
    merchant = create_merchant(code="A1R0R9")

    response = console.get(f"/console/merchants/{merchant.id}/poster?amount=17,90&order=1042")

    assert "https://ciranda.example/m/A1R0R9?amount=17.90&amp;order=1042" in response.text


def test_partial_refund_credits_payer(console, payment):
    post_refund(console, payment, "12,90")

    assert get_main_account(payment.payer).balance_cents == 1_290


def test_refund_notifies_payer(console, payment):
    post_refund(console, payment, "12,90")

    assert list_notification_kinds(payment.payer) == ["merchant_refund_received"]


def test_whole_refund_marks_payment_reversed(console, payment):
    post_refund(console, payment, "50,00")

    rows = list_transactions(payment.payer)[-2:]
    assert [(row.type, row.status) for row in rows] == [("merchant", "reversed"), ("refund", "completed")]


def test_refunds_cannot_exceed_original_amount(console, payment):
    post_refund(console, payment, "30,00")

    response = post_refund(console, payment, "20,01", refunded_cents=3_000)

    assert 'role="alert"' in response.text
    assert get_main_account(payment.payer).balance_cents == 3_000


def test_refund_form_sent_twice_refunds_once(console, payment):
    post_refund(console, payment, "10,00")

    response = post_refund(console, payment, "10,00")

    assert "acabou de receber um estorno" in get_page_text(response)
    assert get_main_account(payment.payer).balance_cents == 1_000


def test_refund_needs_reason(console, payment):
    assert "Informe o motivo." in get_page_text(post_refund(console, payment, "10,00", reason=""))
