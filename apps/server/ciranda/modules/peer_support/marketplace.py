"""Reading requests."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.modules.contacts.models import Contact
from ciranda.modules.peer_support.errors import RequestUnavailableError
from ciranda.modules.peer_support.models import SupportRequest, SupportRequestStatus
from ciranda.modules.peer_support.requests import is_accepting_shares
from ciranda.pagination import Page, PageRequest, fetch_page


class RequestSort(StrEnum):
    ENDING_SOON = "ending_soon"
    NEWEST = "newest"
    ALMOST_FUNDED = "almost_funded"
    HIGHEST_RATE = "highest_rate"


class RateKind(StrEnum):
    SOLIDARITY = "solidarity"
    WITH_RETURN = "with_return"


# Every request has the same funding period, so its deadline also orders it by age.
SORT_COLUMNS = {
    RequestSort.ENDING_SOON: SupportRequest.expires_at,
    RequestSort.NEWEST: SupportRequest.expires_at,
    RequestSort.ALMOST_FUNDED: SupportRequest.remaining_cents,
    RequestSort.HIGHEST_RATE: SupportRequest.monthly_rate,
}
DESCENDING_SORTS = (RequestSort.NEWEST, RequestSort.HIGHEST_RATE)


@dataclass(frozen=True, kw_only=True)
class RequestFilter:
    rate_kind: RateKind | None
    maximum_installment_count: int | None
    is_from_contacts: bool


def list_open_requests(
    viewer_id: UUID, request_filter: RequestFilter, sort: RequestSort, page_request: PageRequest
) -> Page[SupportRequest]:
    statement = (
        select(SupportRequest)
        .options(joinedload(SupportRequest.requester, innerjoin=True))
        .where(
            SupportRequest.status == SupportRequestStatus.OPEN,
            SupportRequest.expires_at > get_current_time(),
            SupportRequest.requester_id != viewer_id,
        )
    )
    if request_filter.rate_kind is RateKind.SOLIDARITY:
        statement = statement.where(SupportRequest.monthly_rate == Decimal(0))
    if request_filter.rate_kind is RateKind.WITH_RETURN:
        statement = statement.where(SupportRequest.monthly_rate > Decimal(0))
    if request_filter.maximum_installment_count is not None:
        statement = statement.where(SupportRequest.installment_count <= request_filter.maximum_installment_count)
    if request_filter.is_from_contacts:
        contact_user_ids = select(Contact.contact_user_id).where(Contact.owner_id == viewer_id)
        statement = statement.where(SupportRequest.requester_id.in_(contact_user_ids))
    sort_columns = (SORT_COLUMNS[sort], SupportRequest.id)
    return fetch_page(statement, sort_columns, page_request, is_descending=sort in DESCENDING_SORTS)


def list_own_requests(requester_id: UUID, page_request: PageRequest) -> Page[SupportRequest]:
    statement = select(SupportRequest).where(SupportRequest.requester_id == requester_id)
    return fetch_page(statement, (SupportRequest.created_at, SupportRequest.id), page_request)


def get_visible_request(viewer_id: UUID, request_id: UUID) -> SupportRequest:
    """Anyone sees an open request. Afterwards only its requester and supporters do."""
    request = db.session.get(SupportRequest, request_id)
    if request is not None and (
        is_accepting_shares(request) or viewer_id == request.requester_id or viewer_id in request.supporter_ids
    ):
        return request
    raise RequestUnavailableError(f"request_id={request_id} is not visible to user_id={viewer_id}")


def filter_contact_ids(viewer_id: UUID, user_ids: set[UUID]) -> set[UUID]:
    statement = select(Contact.contact_user_id).where(
        Contact.owner_id == viewer_id, Contact.contact_user_id.in_(user_ids)
    )
    return set(db.session.scalars(statement))
