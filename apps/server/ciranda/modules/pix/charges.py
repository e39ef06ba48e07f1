"""Creates and lists charges."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from ciranda.context import get_current_time, get_partners
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.formats.br_code import BrCode, build_dynamic_br_code, parse_br_code
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.payments.idempotency import IdempotentRequest, find_outcome
from ciranda.modules.payments.service import create_resource_once
from ciranda.modules.pix.charge_cancellation import match_open_charges
from ciranda.modules.pix.errors import NoActiveKeyError
from ciranda.modules.pix.identifiers import CHARGE_TXID_LENGTH, STATIC_TXID_LENGTH, generate_alphanumeric_id
from ciranda.modules.pix.keys import build_reusable_code, choose_default_key, get_key, list_keys
from ciranda.modules.pix.models import ChargeStatus, PixCharge, PixKeyStatus
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved
from ciranda.pagination import Page, PageRequest, fetch_page
from ciranda.partners.pix.contract import ChargeRequest

CHARGE_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class ChargeTerms:
    amount_cents: int | None = None
    description: str | None = None


def create_charge_once(request: IdempotentRequest, terms: ChargeTerms) -> PixCharge:
    outcome = find_outcome(request)
    charge_id = outcome.resource_id if outcome else None
    if charge_id is None:
        # A charge that the partner created for an attempt that then failed is never shown, and expires unpaid.
        charge = prepare_charge(request.user, terms)
        charge_id = create_resource_once(request, lambda user: store_charge(user, charge).id)
    return get_charge(request.user.id, charge_id)


def prepare_charge(user: User, terms: ChargeTerms) -> PixCharge:
    """Return an unsaved charge on the default key. It commits, then calls the partner if there is an amount."""
    require_approved(user)
    key = choose_default_key(list_keys(user.id))
    if key is None or key.value is None:
        raise NoActiveKeyError(user.id)

    description = terms.description or None
    charge = PixCharge(user_id=user.id, key_id=key.id, amount_cents=terms.amount_cents, description=description)
    if terms.amount_cents is None:
        charge.txid = generate_alphanumeric_id(STATIC_TXID_LENGTH)
        charge.br_code = build_reusable_code(user, key.value, charge.txid, description)
        return charge

    charge.txid = generate_alphanumeric_id(CHARGE_TXID_LENGTH)
    charge.expires_at = get_current_time() + CHARGE_LIFETIME
    db.session.commit()
    partner_request = ChargeRequest(key.value, terms.amount_cents, int(CHARGE_LIFETIME.total_seconds()), description)
    location = get_partners().pix.create_charge(charge.txid, partner_request)
    charge.br_code = build_dynamic_br_code(url=location, merchant_name=user.name, merchant_city=user.address["city"])
    charge.location = parse_br_code(charge.br_code).url
    return charge


def store_charge(user: User, charge: PixCharge) -> PixCharge:
    """Check again, under the user's lock, what may have changed during the partner call."""
    require_approved(user)
    if get_key(user.id, charge.key_id).status is not PixKeyStatus.ACTIVE:
        raise NoActiveKeyError(user.id)
    db.session.add(charge)
    db.session.flush()
    publish_refetch(user.id, Topic.PIX)
    return charge


def get_charge(user_id: UUID, charge_id: UUID) -> PixCharge:
    charge = db.session.get(PixCharge, charge_id)
    if charge is None or charge.user_id != user_id:
        raise NotFoundError(f"user_id={user_id} has no charge_id={charge_id}")
    return charge


def find_charge_by_code(code: BrCode) -> PixCharge | None:
    """Return the charge, of any user, that `code` pays."""
    if code.url is not None:
        return db.session.scalar(select(PixCharge).filter_by(location=code.url))
    return db.session.scalar(select(PixCharge).filter_by(txid=code.txid).where(PixCharge.key.has(value=code.key)))


def list_charges(user_id: UUID, status: ChargeStatus | None, page_request: PageRequest) -> Page[PixCharge]:
    statement = select(PixCharge).where(PixCharge.user_id == user_id)
    if status is not None:
        statement = statement.where(match_status(status))
    return fetch_page(statement, [PixCharge.created_at, PixCharge.id], page_request)


def count_open_charges(user_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(PixCharge.user_id == user_id, match_open_charges())).one()


def match_status(status: ChargeStatus) -> ColumnElement[bool]:
    """The SQL form of `PixCharge.status`."""
    is_unpaid = PixCharge.paid_at.is_(None)
    return {
        ChargeStatus.OPEN: match_open_charges(),
        ChargeStatus.PAID: ~is_unpaid,
        ChargeStatus.CANCELLED: is_unpaid & PixCharge.cancelled_at.is_not(None),
        ChargeStatus.EXPIRED: is_unpaid & PixCharge.cancelled_at.is_(None) & ~match_open_charges(),
    }[status]
