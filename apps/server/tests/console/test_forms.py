import pytest
from werkzeug.datastructures import MultiDict

from ciranda.console.forms import ConsoleForm, MoneyField, ReasonField


class RefundForm(ConsoleForm):
    amount = MoneyField()
    reason = ReasonField()


def validate_form(amount="10", reason="Cobrança duplicada"):
    form = RefundForm(MultiDict({"amount": amount, "reason": reason}))
    form.validate()
    return form


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("25", 2_500), ("25,9", 2_590), ("25.90", 2_590), ("1.234", 123_400), (" R$ 1.234,56 ", 123_456)],
)
def test_money_field_parses_amount(text, expected_cents):
    assert validate_form(amount=text).amount.data == expected_cents


@pytest.mark.parametrize("text", ["", "0,00", "-5", "1,234", "dez", "9" * 10])
def test_money_field_refuses_invalid_amount(text):
    assert validate_form(amount=text).amount.errors == ["Informe um valor maior que zero, como 25,90."]


def test_form_normalizes_text():
    assert validate_form(reason=" Foto\x00 ilegível\r\ne cortada ").reason.data == "Foto ilegível\ne cortada"


def test_reason_field_reports_maximum_length_in_portuguese():
    assert "300 caracteres" in validate_form(reason="a" * 301).reason.errors[0]
