"""The forms of the merchant pages."""

from collections.abc import Callable

from wtforms import Field, IntegerField, SelectChoice, SelectField, StringField
from wtforms.validators import DataRequired, InputRequired, Length, Optional, Regexp, ValidationError
from wtforms.widgets import HiddenInput

from ciranda.console.forms import ConsoleForm, MoneyField, ReasonField
from ciranda.console.labels import get_label
from ciranda.formats.merchant_code import ORDER_REFERENCE_PATTERN
from ciranda.formats.pix_key import parse_pix_key
from ciranda.formats.state_codes import STATE_CODES
from ciranda.formats.tax_id import TaxIdType, parse_tax_id
from ciranda.formats.text import FormatError
from ciranda.modules.merchants.models import MerchantCategory
from ciranda.modules.merchants.service import MerchantProfile
from ciranda.translations import Language, translate_message


def check_format(parse_text: Callable[[str], object]) -> Callable[[ConsoleForm, Field], None]:
    """Return a validator that shows the parser's refusal beside the field."""

    def validate_field(_form: ConsoleForm, field: Field) -> None:
        try:
            parse_text(field.data)
        except FormatError as error:
            raise ValidationError(translate_message(f"errors.{error.code}", Language.PORTUGUESE)) from error

    return validate_field


def parse_cnpj(text: str) -> str:
    tax_id = parse_tax_id(text)
    if tax_id.type is not TaxIdType.CNPJ:
        raise ValidationError("Digite um CNPJ, não um CPF.")
    return tax_id.value


class MerchantForm(ConsoleForm):
    name = StringField("Nome", [DataRequired(), Length(max=60)], description="Como os clientes conhecem a loja.")
    cnpj = StringField("CNPJ", [DataRequired(), Length(max=30), check_format(parse_cnpj)])
    category = SelectField(
        "Categoria", choices=[SelectChoice(category, get_label(category)) for category in MerchantCategory]
    )
    address = StringField("Endereço", [DataRequired(), Length(max=120)])
    city = StringField("Cidade", [DataRequired(), Length(max=60)])
    state = SelectField("Estado", choices=[SelectChoice(code) for code in STATE_CODES], default="SP")
    pix_key = StringField(
        "Chave Pix",
        [DataRequired(), Length(max=100), check_format(parse_pix_key)],
        description="Recebe o repasse diário.",
    )

    def build_profile(self) -> MerchantProfile:
        return MerchantProfile(
            name=self.data["name"],
            cnpj=parse_cnpj(self.data["cnpj"]),
            category=MerchantCategory(self.data["category"]),
            address=self.data["address"],
            city=self.data["city"],
            state=self.data["state"],
            pix_key=parse_pix_key(self.data["pix_key"]).value,
        )


class SuspensionForm(ConsoleForm):
    reason = ReasonField("Motivo da suspensão")


class RefundForm(ConsoleForm):
    amount = MoneyField("Valor do estorno (R$)")
    reason = ReasonField(description="O cliente vê este texto no comprovante.")
    refunded_cents = IntegerField(validators=[InputRequired()], widget=HiddenInput())


class PosterForm(ConsoleForm):
    amount = MoneyField("Valor fixo (R$)", [Optional()])
    order = StringField(
        "Pedido",
        [Optional(), Regexp(ORDER_REFERENCE_PATTERN, message="Use até 40 letras, números, pontos, barras ou hifens.")],
        description="Um QR Code com pedido só pode ser pago uma vez.",
    )
