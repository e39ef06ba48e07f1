"""The settings that an operator changes: the savings yield."""

from decimal import Decimal

from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from wtforms import StringField, ValidationError
from wtforms.validators import Regexp

from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.forms import ConsoleForm
from ciranda.console.models import AuditAction
from ciranda.database import db
from ciranda.modules.peer_support.returns import cap_target_rate
from ciranda.modules.peer_support.savings import get_savings_rate, set_savings_rate
from ciranda.modules.peer_support.schedule import MAXIMUM_MONTHLY_RATE, calculate_annual_rate

blueprint = create_console_blueprint("settings")

PERCENT_ERROR = "Informe o rendimento mensal em porcentagem, acima de 0 e até 2, como 0,67."


def parse_percent(text: str) -> Decimal:
    return Decimal(text.removesuffix("%").strip().replace(",", ".")) / 100


def format_percent(rate: Decimal) -> str:
    return f"{(rate * 100).normalize():f}%".replace(".", ",")


class SavingsYieldForm(ConsoleForm):
    percent = StringField(
        "Novo rendimento (% ao mês)", [Regexp(r"^[0-9]([,.][0-9]{1,4})? ?%?$", message=PERCENT_ERROR)]
    )

    def validate_percent(self, field: StringField) -> None:
        if not field.errors and not 0 < parse_percent(field.data or "") <= MAXIMUM_MONTHLY_RATE:
            raise ValidationError(PERCENT_ERROR)


@blueprint.route("", methods=["GET", "POST"])
def edit_settings() -> ResponseReturnValue:
    form = SavingsYieldForm()
    savings_rate = get_savings_rate()
    if form.validate_on_submit():
        savings_yield = set_savings_rate(parse_percent(form.percent.data or ""))
        summary = f"De {format_percent(savings_rate)} para {format_percent(savings_yield.monthly_rate)} ao mês."
        record_audit_entry(AuditAction.SAVINGS_YIELD_CHANGED, savings_yield.id, summary)
        db.session.commit()
        flash("Rendimento da poupança atualizado.", "success")
        return redirect(url_for(".edit_settings"))

    return render_template(
        "console/settings/edit.html",
        form=form,
        monthly_yield=format_percent(savings_rate),
        annual_yield=format_percent(calculate_annual_rate(savings_rate)),
        maximum_target=format_percent(cap_target_rate(MAXIMUM_MONTHLY_RATE, savings_rate)),
    )
