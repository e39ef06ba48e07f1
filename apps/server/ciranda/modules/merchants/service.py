"""Merchant records and their accreditation."""

from dataclasses import asdict, dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select

from ciranda.clock import BUSINESS_TIME_ZONE
from ciranda.context import get_current_date, get_settings
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.formats.merchant_code import (
    MerchantLink,
    build_merchant_link,
    generate_merchant_code,
    parse_merchant_code,
)
from ciranda.formats.text import remove_accents
from ciranda.ledger.models import AccountKind
from ciranda.modules.accounts.service import open_account
from ciranda.modules.merchants.errors import (
    CnpjInUseError,
    MerchantNotAccreditedError,
    MerchantStatusUnchangedError,
    MerchantSuspendedError,
    UnknownMerchantError,
)
from ciranda.modules.merchants.models import Merchant, MerchantCategory, MerchantStatus

PAYOUT_TIME = time(6)


@dataclass(frozen=True, kw_only=True)
class MerchantProfile:
    """The fields that an operator edits. `cnpj` and `pix_key` are in canonical form."""

    name: str
    cnpj: str
    category: MerchantCategory
    address: str
    city: str
    state: str
    pix_key: str


def get_merchant_by_code(code_text: str) -> Merchant:
    code = parse_merchant_code(code_text)
    merchant = db.session.scalar(select(Merchant).where(Merchant.code == code))
    if merchant is None:
        raise UnknownMerchantError(code)
    return merchant


def get_merchant(merchant_id: UUID) -> Merchant:
    merchant = db.session.get(Merchant, merchant_id)
    if merchant is None:
        raise NotFoundError(f"no merchant has merchant_id={merchant_id}")
    return merchant


def find_merchant_by_cnpj(cnpj: str) -> Merchant | None:
    return db.session.scalar(select(Merchant).where(Merchant.cnpj == cnpj))


def select_pending_merchants() -> Select[Merchant]:
    return select(Merchant).where(Merchant.status == MerchantStatus.PENDING)


def lock_merchant(merchant_id: UUID) -> Merchant:
    """Serialise edits and payouts. Payments never take this lock."""
    merchant = db.session.scalar(lock_rows(select(Merchant).where(Merchant.id == merchant_id)))
    if merchant is None:
        raise NotFoundError(f"no merchant has merchant_id={merchant_id}")
    return merchant


def require_accredited(merchant: Merchant) -> None:
    if merchant.status is MerchantStatus.SUSPENDED:
        raise MerchantSuspendedError(merchant)
    if not merchant.is_accredited:
        raise MerchantNotAccreditedError(merchant)


def build_payment_link(merchant: Merchant, amount_cents: int | None = None, order_reference: str | None = None) -> str:
    return build_merchant_link(get_settings().public_url, MerchantLink(merchant.code, amount_cents, order_reference))


def create_merchant(profile: MerchantProfile, code: str | None = None) -> Merchant:
    require_unused_cnpj(profile.cnpj)
    merchant = Merchant(
        **asdict(profile),
        sort_name=remove_accents(profile.name).casefold(),
        code=code or generate_unused_code(),
        account_id=open_account(AccountKind.MERCHANT).id,
        next_payout_at=calculate_next_payout_time(),
    )
    db.session.add(merchant)
    db.session.flush()
    return merchant


def update_merchant(merchant_id: UUID, profile: MerchantProfile) -> Merchant:
    merchant = lock_merchant(merchant_id)
    if profile.cnpj != merchant.cnpj:
        require_unused_cnpj(profile.cnpj)
    for field_name, value in asdict(profile).items():
        setattr(merchant, field_name, value)
    merchant.sort_name = remove_accents(profile.name).casefold()
    return merchant


def accredit_merchant(merchant_id: UUID) -> Merchant:
    return change_status(merchant_id, MerchantStatus.ACCREDITED, suspension_reason=None)


def suspend_merchant(merchant_id: UUID, reason: str) -> Merchant:
    return change_status(merchant_id, MerchantStatus.SUSPENDED, suspension_reason=reason)


def change_status(merchant_id: UUID, status: MerchantStatus, suspension_reason: str | None) -> Merchant:
    merchant = lock_merchant(merchant_id)
    if merchant.status is status:
        raise MerchantStatusUnchangedError(merchant)
    merchant.status = status
    merchant.suspension_reason = suspension_reason
    return merchant


def calculate_next_payout_time() -> datetime:
    return datetime.combine(get_current_date() + timedelta(days=1), PAYOUT_TIME, BUSINESS_TIME_ZONE)


def require_unused_cnpj(cnpj: str) -> None:
    merchant = find_merchant_by_cnpj(cnpj)
    if merchant is not None:
        raise CnpjInUseError(merchant)


def generate_unused_code() -> str:
    while True:
        code = generate_merchant_code()
        if not db.session.scalar(select(exists().where(Merchant.code == code))):
            return code
