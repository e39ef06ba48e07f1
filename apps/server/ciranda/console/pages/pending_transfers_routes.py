"""Payments that a partner has not answered in an hour: query it again, or record its written answer."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from wtforms import SelectChoice, SelectField, StringField, validators

from ciranda.console.audit import find_latest_audit_entry, record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.forms import ConsoleForm, ReasonField
from ciranda.console.labels import get_label
from ciranda.console.models import AuditAction
from ciranda.console.pagination import paginate
from ciranda.database import db
from ciranda.ledger.models import LedgerTransfer, Transaction
from ciranda.modules.payments.models import PartnerPayment, PaymentStatus
from ciranda.modules.payments.overdue_payments import get_overdue_payment, select_overdue_payments
from ciranda.modules.payments.partner_payments import PartnerDecision, resolve_partner_payment, send_partner_payment
from ciranda.modules.users.models import User
from ciranda.translations import format_money

blueprint = create_console_blueprint("pending_transfers")


@dataclass(frozen=True)
class PaymentRow:
    payment: PartnerPayment
    amount_cents: int
    # Both are None for a merchant's payout.
    transaction: Transaction | None
    payer: User | None

    @property
    def summary(self) -> str:
        return f"{format_money(self.amount_cents)}, {self.payer.name if self.payer else 'repasse a loja'}"


class WrittenAnswerForm(ConsoleForm):
    status = SelectField(
        "Resposta do parceiro",
        [validators.DataRequired("Escolha a resposta.")],
        choices=[
            SelectChoice("", "Escolha"),
            SelectChoice(PaymentStatus.COMPLETED.value, "Pagou: debitar o valor reservado"),
            SelectChoice(PaymentStatus.FAILED.value, "Não pagou: liberar o valor reservado"),
        ],
    )
    external_ref = StringField(
        "Identificador do pagamento",
        [validators.Length(max=64)],
        description="Opcional. Aparece no comprovante, como o endToEndId de um Pix.",
    )
    evidence = ReasonField("Onde está a resposta", description="Protocolo, remetente e data. Fica na auditoria.")


@blueprint.get("")
def list_payments() -> str:
    sort_columns = [PartnerPayment.created_at, PartnerPayment.transfer_id]
    page = paginate(select_overdue_payments(), sort_columns, is_descending=False)
    return render_template("console/pending_transfers/list.html", page=page, rows=load_rows(page.items))


@blueprint.route("/<uuid:transfer_id>", methods=["GET", "POST"])
def show_payment(transfer_id: UUID) -> ResponseReturnValue:
    [row] = load_rows([get_overdue_payment(transfer_id)])
    form = WrittenAnswerForm()
    if form.validate_on_submit():
        record_written_answer(row, form)
        return redirect(url_for(".show_payment", transfer_id=transfer_id))

    decision_entry = find_latest_audit_entry(transfer_id, AuditAction.TRANSFER_RESOLVED)
    return render_template("console/pending_transfers/detail.html", row=row, form=form, decision_entry=decision_entry)


@blueprint.post("/<uuid:transfer_id>/query")
def query_partner(transfer_id: UUID) -> ResponseReturnValue:
    [row] = load_rows([get_overdue_payment(transfer_id)])
    record_audit_entry(AuditAction.TRANSFER_QUERIED, transfer_id, row.summary)
    send_partner_payment(transfer_id)
    if row.payment.status is PaymentStatus.PENDING:
        flash("O parceiro ainda não deu uma resposta final. O valor continua reservado.", "warning")
    else:
        flash(f"O parceiro respondeu: {get_label(row.payment.status).lower()}.", "success")
    return redirect(url_for(".show_payment", transfer_id=transfer_id))


def record_written_answer(row: PaymentRow, form: WrittenAnswerForm) -> None:
    status = PaymentStatus(form.data["status"])
    failure_reason = "recorded_by_operator" if status is PaymentStatus.FAILED else None
    decision = PartnerDecision(status, form.data["external_ref"] or None, failure_reason)
    if not resolve_partner_payment(row.payment.transfer_id, decision):
        flash("Este pagamento já tinha sido resolvido. Sua resposta não foi registrada.", "danger")
        return

    summary = f"{row.summary}: {get_label(status).lower()}. {form.data['evidence']}"
    record_audit_entry(AuditAction.TRANSFER_RESOLVED, row.payment.transfer_id, summary)
    db.session.commit()
    flash("Resposta registrada.", "success")


def load_rows(payments: Sequence[PartnerPayment]) -> list[PaymentRow]:
    statement = (
        select(PartnerPayment, LedgerTransfer.amount_cents, Transaction, User)
        .join(PartnerPayment.transfer)
        .outerjoin(Transaction, Transaction.id == PartnerPayment.transaction_id)
        .outerjoin(User, User.id == Transaction.owner_id)
        .where(PartnerPayment.transfer_id.in_([payment.transfer_id for payment in payments]))
        .order_by(PartnerPayment.created_at, PartnerPayment.transfer_id)
    )
    return [PaymentRow(*row) for row in db.session.execute(statement)]
