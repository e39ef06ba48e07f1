from http import HTTPStatus
from typing import Any

from pydantic import PositiveInt

from ciranda.api.schemas import Note
from ciranda.modules.pix.tasks import reconcile_recent_payments
from ciranda.partners.errors import PartnerRejectedError
from ciranda.partners.pix.contract import PixStatus
from ciranda.translations import format_money
from dev.fakes.pix import network
from dev.fakes.registry import get_fake_partners
from dev.simulator.actions import SimulatorError, SimulatorRequest, action, get_user_by_phone


class PayRequest(SimulatorRequest):
    """Pays `code`, which is a BR Code or a key, or else the reusable code of the user with `phone`."""

    code: str | None = None
    phone: str | None = None
    amount_cents: PositiveInt | None = None
    payer_name: str | None = None
    message: Note | None = None


class SalaryRequest(SimulatorRequest):
    phone: str
    amount_cents: PositiveInt
    employer_name: str = network.EMPLOYER_NAME


class ExternalChargeRequest(SimulatorRequest):
    amount_cents: PositiveInt
    description: Note | None = None


class RefundRequest(SimulatorRequest):
    end_to_end_id: str
    amount_cents: PositiveInt


class DeferralRequest(SimulatorRequest):
    is_deferred: bool


class DecisionRequest(SimulatorRequest):
    status: PixStatus


def load_context() -> dict[str, Any]:
    return {"is_deferred": get_fake_partners().pix.is_settlement_deferred()}


@action("/pix/pay")
def pay_pix(body: PayRequest) -> dict[str, Any]:
    try:
        code = body.code or get_reusable_code(body.phone or "")
        pix = network.pay_pix(code, body.amount_cents, payer_name=body.payer_name, message=body.message)
    except PartnerRejectedError as error:
        raise SimulatorError(f"The payer's bank refused the payment: {error.reason}") from error
    if pix.txid is None:
        # No callback announces a payment to a typed key.
        reconcile_recent_payments.run()
    return {"message": f"Paid {format_money(pix.amount_cents)}.", "endToEndId": pix.end_to_end_id}


@action("/pix/salary")
def deposit_salary(body: SalaryRequest) -> dict[str, Any]:
    network.deposit_salary(get_user_by_phone(body.phone).id, body.amount_cents, employer_name=body.employer_name)
    return {"message": f"Deposited {format_money(body.amount_cents)}."}


@action("/pix/external-charges")
def create_external_charge(body: ExternalChargeRequest) -> dict[str, Any]:
    code = network.create_external_charge(body.amount_cents, body.description)
    return {"message": code, "code": code}


@action("/pix/refunds")
def refund_sent_pix(body: RefundRequest) -> dict[str, Any]:
    orders = get_fake_partners().pix.orders.list_all()
    order = next((order for order in orders if order.outcome.end_to_end_id == body.end_to_end_id), None)
    if order is None:
        raise SimulatorError(f"No outgoing Pix has end_to_end_id={body.end_to_end_id}")
    status_code = network.refund_sent_pix(order.id, body.amount_cents)
    if status_code != HTTPStatus.NO_CONTENT:
        raise SimulatorError(f"The server refused the refund with status_code={status_code}")
    return {"message": f"Refunded {format_money(body.amount_cents)}."}


@action("/pix/deferral")
def set_deferral(body: DeferralRequest) -> dict[str, Any]:
    get_fake_partners().pix.set_settlement_deferred(body.is_deferred)
    return {"message": "New transfers and refunds stay pending." if body.is_deferred else "They settle at once."}


@action("/pix/decisions")
def decide_pending_orders(body: DecisionRequest) -> dict[str, Any]:
    return {"message": f"{network.decide_pending_orders(body.status)} {body.status}."}


def get_reusable_code(phone: str) -> str:
    user = get_user_by_phone(phone)
    code = network.find_reusable_code(user)
    if code is None:
        raise SimulatorError(f"user_id={user.id} has no active Pix key")
    return code
