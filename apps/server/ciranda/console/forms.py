"""The base form and the fields that several console pages share."""

import re
from typing import Any

from flask_wtf import FlaskForm
from wtforms import Field, TextAreaField
from wtforms.fields.core import UnboundField
from wtforms.form import BaseForm
from wtforms.validators import DataRequired, Length
from wtforms.widgets import TextInput

from ciranda.translations import format_money

MAXIMUM_REASON_LENGTH = 300
# "1.234,56", "1234,5", "1234.56" or "1.234", with an optional "R$".
AMOUNT_PATTERN = re.compile(
    r"(?:R\$)?\s*(?P<reais>[0-9]{1,3}(?:\.[0-9]{3}){1,2}|[0-9]{1,9})(?:[,.](?P<centavos>[0-9]{1,2}))?"
)


def clean_text(value: Any) -> Any:
    """Trim text, count a line break as one character and drop NUL, which PostgreSQL cannot store."""
    return value.replace("\x00", "").replace("\r\n", "\n").strip() if isinstance(value, str) else value


class ConsoleForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no type information.
    class Meta:
        # The blueprint checks the CSRF token of every request, with or without a form.
        csrf = False
        locales = ("pt_BR", "pt")

        def bind_field(self, form: BaseForm, unbound_field: "UnboundField[Field]", options: dict[str, Any]) -> Field:
            field = unbound_field.bind(form=form, **options)
            field.filters = [clean_text, *field.filters]
            return field


class ReasonField(TextAreaField):
    def __init__(self, label: str = "Motivo", **kwargs: Any) -> None:
        validators = [DataRequired("Informe o motivo."), Length(max=MAXIMUM_REASON_LENGTH)]
        super().__init__(label, validators, render_kw={"rows": 3}, **kwargs)


class MoneyField(Field):
    """An amount typed in reais. `data` is a positive number of centavos."""

    widget = TextInput()
    data: int | None

    def __init__(self, label: str = "Valor (R$)", validators: list[Any] | None = None, **kwargs: Any) -> None:
        super().__init__(label, validators, render_kw={"inputmode": "decimal", "autocomplete": "off"}, **kwargs)

    def process_formdata(self, valuelist: list[str]) -> None:
        match = AMOUNT_PATTERN.fullmatch("".join(valuelist[:1]).strip())
        digits = match["reais"].replace(".", "") + (match["centavos"] or "").ljust(2, "0") if match else "0"
        self.data = int(digits) or None
        if self.data is None:
            raise ValueError("Informe um valor maior que zero, como 25,90.")

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return format_money(self.data).removeprefix("R$").strip() if self.data else ""
