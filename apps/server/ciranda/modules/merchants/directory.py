"""The directory of accredited merchants, and what one user has there: favorites and payments."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, func, or_, select, true

from ciranda.context import get_current_time
from ciranda.database import db, match_folded_text
from ciranda.formats.merchant_code import normalize_merchant_code
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.merchants.errors import FavoriteLimitError
from ciranda.modules.merchants.models import (
    FavoriteMerchant,
    Merchant,
    MerchantCategory,
    MerchantPayment,
    MerchantStatus,
)
from ciranda.modules.users.service import lock_user
from ciranda.pagination import Page, PageRequest, fetch_page

MAXIMUM_FAVORITE_COUNT = 50
MAXIMUM_RECENT_COUNT = 5
RECENT_PERIOD = timedelta(days=90)


class DirectorySection(StrEnum):
    FAVORITE = "favorite"
    RECENT = "recent"
    OTHER = "other"


@dataclass(frozen=True)
class DirectoryEntry:
    merchant: Merchant
    section: DirectorySection

    @property
    def id(self) -> UUID:
        return self.merchant.id


@dataclass(frozen=True)
class PaymentTotals:
    payment_count: int
    # Net of refunds.
    total_cents: int


def list_directory(
    user_id: UUID, search_text: str, category: MerchantCategory | None, page_request: PageRequest
) -> Page[DirectoryEntry]:
    """Page through merchants by name. The first page also starts with the user's favorites and recently paid ones."""
    matches = select(Merchant).where(Merchant.status == MerchantStatus.ACCREDITED, match_merchant(search_text))
    if category is not None:
        matches = matches.where(Merchant.category == category)

    favorites = list_favorites(user_id, matches)
    recents = list_recently_paid_merchants(user_id, exclude_merchants(matches, favorites))
    other_merchants = exclude_merchants(matches, favorites + recents)
    page = fetch_page(other_merchants, (Merchant.sort_name, Merchant.id), page_request, is_descending=False)

    leading_sections = {DirectorySection.FAVORITE: favorites, DirectorySection.RECENT: recents}
    sections = (leading_sections if page_request.cursor is None else {}) | {DirectorySection.OTHER: page.items}
    entries = [DirectoryEntry(merchant, section) for section, merchants in sections.items() for merchant in merchants]
    return Page(entries, page.next_cursor)


def match_merchant(search_text: str) -> ColumnElement[bool]:
    """Match a merchant's code, or every word of `search_text` in its name, address and city."""
    if not search_text:
        return true()
    has_every_word = and_(*(match_folded_text(Merchant.folded_description, word) for word in search_text.split()))
    return or_(has_every_word, Merchant.code == normalize_merchant_code(search_text))


def exclude_merchants(statement: Select[Merchant], merchants: list[Merchant]) -> Select[Merchant]:
    return statement.where(Merchant.id.not_in([merchant.id for merchant in merchants]))


def list_favorites(user_id: UUID, matches: Select[Merchant]) -> list[Merchant]:
    statement = matches.join(FavoriteMerchant).where(FavoriteMerchant.user_id == user_id)
    return list(db.session.scalars(statement.order_by(Merchant.sort_name)))


def list_recently_paid_merchants(user_id: UUID, matches: Select[Merchant]) -> list[Merchant]:
    statement = (
        matches.join(MerchantPayment)
        .where(MerchantPayment.payer_id == user_id, MerchantPayment.created_at > get_current_time() - RECENT_PERIOD)
        .group_by(Merchant.id)
        .order_by(func.max(MerchantPayment.created_at).desc())
    )
    return list(db.session.scalars(statement.limit(MAXIMUM_RECENT_COUNT)))


def is_favorite(user_id: UUID, merchant_id: UUID) -> bool:
    return db.session.get(FavoriteMerchant, (user_id, merchant_id)) is not None


def add_favorite(user_id: UUID, merchant_id: UUID) -> None:
    lock_user(user_id)
    if is_favorite(user_id, merchant_id):
        return
    favorite_count = db.session.scalars(select(func.count()).where(FavoriteMerchant.user_id == user_id)).one()
    if favorite_count >= MAXIMUM_FAVORITE_COUNT:
        raise FavoriteLimitError(MAXIMUM_FAVORITE_COUNT)
    db.session.add(FavoriteMerchant(user_id=user_id, merchant_id=merchant_id))
    publish_refetch(user_id, Topic.MERCHANTS)


def remove_favorite(user_id: UUID, merchant_id: UUID) -> None:
    db.session.execute(delete(FavoriteMerchant).filter_by(user_id=user_id, merchant_id=merchant_id))
    publish_refetch(user_id, Topic.MERCHANTS)


def list_user_payments(user_id: UUID, merchant_id: UUID, page_request: PageRequest) -> Page[MerchantPayment]:
    statement = select(MerchantPayment).filter_by(payer_id=user_id, merchant_id=merchant_id)
    return fetch_page(statement, (MerchantPayment.created_at, MerchantPayment.id), page_request)


def sum_user_payments(user_id: UUID, merchant_id: UUID) -> PaymentTotals:
    statement = select(func.count(), func.sum(MerchantPayment.amount_cents - MerchantPayment.refunded_cents)).where(
        MerchantPayment.payer_id == user_id, MerchantPayment.merchant_id == merchant_id
    )
    payment_count, total_cents = db.session.execute(statement).one()
    return PaymentTotals(payment_count, int(total_cents or 0))
