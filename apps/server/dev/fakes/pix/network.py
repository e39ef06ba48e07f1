"""What the rest of the Pix network does: other banks' customers pay, and the partner calls this server."""

from uuid import UUID, uuid4

from flask import current_app

from ciranda.context import get_current_time
from ciranda.formats.br_code import build_dynamic_br_code, format_amount, is_br_code, parse_br_code
from ciranda.formats.pix_key import parse_pix_key
from ciranda.modules.pix import keys
from ciranda.modules.pix.identifiers import generate_end_to_end_id
from ciranda.modules.pix.key_synchronization import CALLBACK_PATH
from ciranda.modules.pix.salary import get_salary_account
from ciranda.modules.users.models import User
from ciranda.partners.errors import PartnerRejectedError
from ciranda.partners.pix.contract import ChargeRequest, PixStatus, ReceivedPix
from dev.fakes.partner_calls import post_as_partner
from dev.fakes.pix.directory import generate_party
from dev.fakes.registry import get_fake_partners

EMPLOYER_NAME = "Confecções Sabiá Ltda"
EMPLOYER_TAX_ID = "11222333000181"


def find_reusable_code(user: User) -> str | None:
    """Return the code that the user's Receive screen shows."""
    key = keys.choose_default_key(keys.list_keys(user.id))
    return keys.build_reusable_code(user, key.value, key.txid) if key and key.value else None


def pay_pix(
    code_or_key: str, amount_cents: int | None = None, *, payer_name: str | None = None, message: str | None = None
) -> ReceivedPix:
    """Settle a payment and, if it carries a txid, announce it. One without a txid waits for the reconciliation."""
    pix = settle_pix(code_or_key, amount_cents, payer_name=payer_name, message=message)
    if pix.txid is not None and get_fake_partners().pix.callback_urls.find(pix.key) is not None:
        post_callback([pix])
    return pix


def settle_pix(
    code_or_key: str, amount_cents: int | None = None, *, payer_name: str | None = None, message: str | None = None
) -> ReceivedPix:
    """Record a payment at the partner without announcing it. An amount in the code overrides `amount_cents`."""
    provider = get_fake_partners().pix
    key, txid, fixed_amount_cents = read_destination(code_or_key)
    amount_cents = fixed_amount_cents or amount_cents
    if amount_cents is None:
        raise PartnerRejectedError("amount_required")

    payer = generate_party(payer_name or str(uuid4()), name=payer_name)
    current_time = get_current_time()
    end_to_end_id = generate_end_to_end_id(payer.institution.ispb, current_time)
    pix = ReceivedPix(end_to_end_id, amount_cents, current_time, key, txid, message)
    provider.payers.put(end_to_end_id, payer)
    provider.received_payments.put(end_to_end_id, pix)
    if txid is not None:
        provider.close_charge(txid, "charge_paid")
    return pix


def read_destination(code_or_key: str) -> tuple[str | None, str | None, int | None]:
    """Return the key, the txid and the fixed amount."""
    if not is_br_code(code_or_key):
        return parse_pix_key(code_or_key).value, None, None
    code = parse_br_code(code_or_key)
    if code.url is None:
        return code.key, code.txid, code.amount_cents
    charge = get_fake_partners().pix.get_payable_charge(code.url)
    return charge.key, charge.txid, charge.amount_cents


def build_callback_body(payments: list[ReceivedPix]) -> dict[str, object]:
    return {
        "pix": [
            {
                "endToEndId": pix.end_to_end_id,
                "txid": pix.txid,
                "valor": format_amount(pix.amount_cents),
                "horario": pix.settled_at.isoformat(),
            }
            for pix in payments
        ]
    }


def post_callback(payments: list[ReceivedPix]) -> int:
    """Return the status code."""
    with current_app.app_context():
        return current_app.test_client().post(f"{CALLBACK_PATH}/pix", json=build_callback_body(payments)).status_code


def decide_pending_orders(status: PixStatus) -> int:
    """Complete or reject every deferred transfer and refund, tell this server, and return how many there were."""
    provider = get_fake_partners().pix
    pending_orders = [order for order in provider.orders.list_all() if order.outcome.status is PixStatus.PENDING]
    for pending_order in pending_orders:
        order = provider.decide_order(pending_order, status)
        refunded_pix = provider.received_payments.find(order.refunded_end_to_end_id)
        if refunded_pix is None:
            post_as_partner("pix", "/partners/pix/transfer-outcomes", {"transferId": order.id, **dict(order.outcome)})
        elif refunded_pix.txid is not None:
            post_callback([refunded_pix])
    return len(pending_orders)


def refund_sent_pix(transfer_id: UUID, amount_cents: int, *, return_id: str | None = None) -> int:
    """The recipient at another bank refunds a Pix that Ciranda sent. Return the status code."""
    return_id = return_id or generate_end_to_end_id(get_fake_partners().pix.ispb, get_current_time(), is_return=True)
    event = {"transferId": transfer_id, "returnId": return_id, "amountCents": amount_cents}
    return post_as_partner("pix", "/partners/pix/transfer-refunds", event).status_code


def create_external_charge(amount_cents: int, description: str | None = None, key: str = "loja@example.com") -> str:
    """Return the dynamic BR Code of a charge that belongs to another bank's customer."""
    url = get_fake_partners().pix.create_charge(uuid4().hex, ChargeRequest(key, amount_cents, 3_600, description))
    return build_dynamic_br_code(url=url, merchant_name="Nome escrito no codigo", merchant_city="Recife")


def deposit_salary(
    user_id: UUID, amount_cents: int, *, employer_name: str = EMPLOYER_NAME, event_id: str | None = None
) -> int:
    """Return the status code."""
    event = {
        "eventId": event_id or uuid4().hex,
        "salaryAccountId": get_salary_account(user_id).id,
        "amountCents": amount_cents,
        "employer": {"name": employer_name, "taxId": EMPLOYER_TAX_ID},
    }
    return post_as_partner("pix", "/partners/pix/salary-deposits", event).status_code
