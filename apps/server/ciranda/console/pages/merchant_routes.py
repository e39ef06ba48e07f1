"""Merchants: their records, accreditation, poster and payouts."""

from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from ciranda import ledger
from ciranda.console.audit import record_audit_entry
from ciranda.console.blueprints import create_console_blueprint
from ciranda.console.models import AuditAction
from ciranda.console.pages.merchant_forms import MerchantForm, PosterForm, RefundForm, SuspensionForm
from ciranda.console.pagination import get_search_text, paginate
from ciranda.context import get_partners
from ciranda.database import db
from ciranda.modules.merchants import payments, service
from ciranda.modules.merchants.directory import match_merchant
from ciranda.modules.merchants.models import Merchant, MerchantPayment, MerchantPayout, MerchantStatus
from ciranda.pagination import Page
from ciranda.partners.errors import PartnerError
from ciranda.translations import format_money

blueprint = create_console_blueprint("merchants")


@blueprint.get("")
def list_merchants() -> str:
    search_text = get_search_text()
    status = request.args.get("status", type=MerchantStatus)
    cnpj_text = "".join(filter(str.isalnum, search_text)).upper()
    statement = select(Merchant).where(or_(match_merchant(search_text), Merchant.cnpj == cnpj_text))
    if status is not None:
        statement = statement.where(Merchant.status == status)
    page = paginate(statement, [Merchant.sort_name, Merchant.id], is_descending=False)
    return render_template("console/merchants/list.html", page=page, search_text=search_text, status=status)


@blueprint.route("/new", methods=["GET", "POST"])
def create_merchant() -> ResponseReturnValue:
    form = MerchantForm()
    if not validate_merchant_form(form, merchant=None):
        return render_template("console/merchants/form.html", form=form, merchant=None)

    merchant = service.create_merchant(form.build_profile())
    record_audit_entry(AuditAction.MERCHANT_CREATED, merchant.id, merchant.name)
    return commit_and_show(merchant, "Loja criada. Ela recebe pagamentos depois de credenciada.")


@blueprint.route("/<uuid:merchant_id>/edit", methods=["GET", "POST"])
def edit_merchant(merchant_id: UUID) -> ResponseReturnValue:
    merchant = service.get_merchant(merchant_id)
    form = MerchantForm(obj=merchant)
    if request.method == "GET":
        form.cnpj.data = merchant.formatted_cnpj
        form.pix_key.data = merchant.formatted_pix_key
    if not validate_merchant_form(form, merchant):
        return render_template("console/merchants/form.html", form=form, merchant=merchant)

    profile = form.build_profile()
    summary = profile.name if profile.pix_key == merchant.pix_key else f"{profile.name}: chave Pix alterada"
    service.update_merchant(merchant_id, profile)
    record_audit_entry(AuditAction.MERCHANT_UPDATED, merchant_id, summary)
    return commit_and_show(merchant, "Alterações salvas.")


def validate_merchant_form(form: MerchantForm, merchant: Merchant | None) -> bool:
    """Also check what needs the database or the partner, so that the form keeps its data after a refusal."""
    if not form.validate_on_submit():
        return False
    profile = form.build_profile()
    cnpj_holder = service.find_merchant_by_cnpj(profile.cnpj)
    if cnpj_holder is not None and cnpj_holder is not merchant:
        form.cnpj.errors = [f"Este CNPJ já está cadastrado para {cnpj_holder.name}."]
    elif merchant is None or profile.pix_key != merchant.pix_key:
        form.pix_key.errors = list_pix_key_errors(profile.pix_key)
    return not form.errors


def list_pix_key_errors(pix_key: str) -> list[str]:
    # A partner is never called inside a database transaction.
    db.session.commit()
    try:
        return [] if get_partners().pix.find_key_holder(pix_key) else ["Esta chave Pix não existe."]
    except PartnerError:
        return ["Não foi possível consultar a chave agora. Tente de novo em alguns instantes."]


@blueprint.get("/<uuid:merchant_id>")
def show_merchant(merchant_id: UUID) -> str:
    return render_merchant_page(service.get_merchant(merchant_id), SuspensionForm())


def render_merchant_page(merchant: Merchant, suspension_form: SuspensionForm) -> str:
    is_payout_tab = request.args.get("tab") == "payouts"
    return render_template(
        "console/merchants/detail.html",
        merchant=merchant,
        balance_cents=ledger.compute_available_cents(merchant.account_id),
        is_payout_tab=is_payout_tab,
        page=paginate_payouts(merchant) if is_payout_tab else paginate_payments(merchant),
        suspension_form=suspension_form,
    )


def paginate_payments(merchant: Merchant) -> Page[MerchantPayment]:
    statement = select(MerchantPayment).filter_by(merchant_id=merchant.id).options(joinedload(MerchantPayment.payer))
    return paginate(statement, [MerchantPayment.created_at, MerchantPayment.id])


def paginate_payouts(merchant: Merchant) -> Page[MerchantPayout]:
    statement = select(MerchantPayout).options(joinedload(MerchantPayout.partner_payment))
    return paginate(statement.filter_by(merchant_id=merchant.id), [MerchantPayout.created_at, MerchantPayout.id])


@blueprint.post("/<uuid:merchant_id>/accredit")
def accredit_merchant(merchant_id: UUID) -> ResponseReturnValue:
    merchant = service.accredit_merchant(merchant_id)
    record_audit_entry(AuditAction.MERCHANT_ACCREDITED, merchant_id, merchant.name)
    return commit_and_show(merchant, "Loja credenciada. Ela já aparece no app.")


@blueprint.post("/<uuid:merchant_id>/suspend")
def suspend_merchant(merchant_id: UUID) -> ResponseReturnValue:
    merchant = service.get_merchant(merchant_id)
    form = SuspensionForm()
    if not form.validate():
        return render_merchant_page(merchant, form)

    service.suspend_merchant(merchant_id, form.data["reason"])
    record_audit_entry(AuditAction.MERCHANT_SUSPENDED, merchant_id, f"{merchant.name}: {form.data['reason']}")
    return commit_and_show(merchant, "Loja suspensa. Ela não recebe novos pagamentos.")


@blueprint.get("/<uuid:merchant_id>/poster")
def show_poster(merchant_id: UUID) -> str:
    merchant = service.get_merchant(merchant_id)
    form = PosterForm(request.args)
    amount_cents, order_reference = (form.amount.data, form.order.data) if form.validate() else (None, None)
    return render_template(
        "console/merchants/poster.html",
        merchant=merchant,
        form=form,
        amount_cents=amount_cents,
        order_reference=order_reference,
        link=service.build_payment_link(merchant, amount_cents, order_reference),
    )


@blueprint.route("/payments/<uuid:payment_id>", methods=["GET", "POST"])
def show_payment(payment_id: UUID) -> ResponseReturnValue:
    payment = payments.get_payment(payment_id)
    form = RefundForm(amount=payment.refundable_cents, refunded_cents=payment.refunded_cents)
    if not form.validate_on_submit():
        return render_template("console/merchants/payment.html", payment=payment, form=form)

    amount_cents, reason = form.data["amount"], form.data["reason"]
    payments.refund_payment(payment_id, amount_cents, reason, expected_refunded_cents=form.data["refunded_cents"])
    summary = f"{payment.merchant.name}, {format_money(amount_cents)}: {reason}"
    record_audit_entry(AuditAction.MERCHANT_PAYMENT_REFUNDED, payment_id, summary)
    db.session.commit()
    flash(f"Estorno de {format_money(amount_cents)} feito. O cliente foi avisado.", "success")
    return redirect(url_for(".show_payment", payment_id=payment_id))


def commit_and_show(merchant: Merchant, message: str) -> ResponseReturnValue:
    db.session.commit()
    flash(message, "success")
    return redirect(url_for(".show_merchant", merchant_id=merchant.id))
