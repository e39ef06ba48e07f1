"""A user asks a contact for money. The request is resolved once, under its row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import selectinload

from ciranda.context import get_current_time, get_settings
from ciranda.database import db, lock_rows
from ciranda.errors import NotFoundError
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.contacts.service import get_contact
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.transfers.errors import (
    MoneyRequestNotOpenError,
    MoneyRequestTooHighError,
    TooManyMoneyRequestsError,
)
from ciranda.modules.transfers.models import MoneyRequest, MoneyRequestStatus
from ciranda.modules.transfers.recipients import build_user_recipient, require_payable_user
from ciranda.modules.transfers.service import TransferTerms, post_user_transfer
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved
from ciranda.pagination import Page, PageRequest, fetch_page

REQUEST_LIFETIME = timedelta(days=7)
# Each request notifies its payer, so unpaid ones to the same person are limited.
UNPAID_LIMIT_PERIOD = timedelta(hours=24)
MAXIMUM_UNPAID_COUNT = 3


def create_money_request(requester: User, contact_id: UUID, amount_cents: int, note: str | None) -> MoneyRequest:
    """`requester` is locked."""
    require_approved(requester)
    # No payer's limit could allow more.
    maximum_cents = get_settings().transfer_maximum_limit_cents
    if amount_cents > maximum_cents:
        raise MoneyRequestTooHighError(amount_cents, maximum_cents)

    contact = get_contact(requester.id, contact_id)
    require_below_unpaid_limit(requester.id, contact.contact_user_id)
    money_request = MoneyRequest(
        requester_id=requester.id,
        payer_id=contact.contact_user_id,
        payer_name=contact.display_name,
        amount_cents=amount_cents,
        note=note or None,
        expires_at=get_current_time() + REQUEST_LIFETIME,
    )
    db.session.add(money_request)
    db.session.flush()
    notify_party(money_request, money_request.payer_id, "money_requested", requester.name)
    return money_request


def pay_money_request(payer: User, money_request_id: UUID, account_id: UUID | None) -> Outcome:
    """`payer` is locked."""
    money_request = resolve_request(money_request_id, MoneyRequest.payer_id == payer.id, MoneyRequestStatus.PAID)
    requester = require_payable_user(payer, money_request.requester)
    terms = TransferTerms(money_request.amount_cents, money_request.note, account_id)
    transfer = post_user_transfer(payer, requester, build_user_recipient(payer, requester), terms)
    money_request.payer_transaction_id = transfer.debit_transaction_id
    money_request.requester_transaction_id = transfer.credit_transaction_id
    notify_party(money_request, requester.id, "money_request_paid", money_request.payer_name)
    return Outcome(transaction_id=transfer.debit_transaction_id, resource_id=money_request.id)


def decline_money_request(payer_id: UUID, money_request_id: UUID) -> MoneyRequest:
    money_request = resolve_request(money_request_id, MoneyRequest.payer_id == payer_id, MoneyRequestStatus.DECLINED)
    notify_party(money_request, money_request.requester_id, "money_request_declined", money_request.payer_name)
    return money_request


def cancel_money_request(requester_id: UUID, money_request_id: UUID) -> MoneyRequest:
    is_requester = MoneyRequest.requester_id == requester_id
    money_request = resolve_request(money_request_id, is_requester, MoneyRequestStatus.CANCELLED)
    publish_to_parties(money_request)
    return money_request


def cancel_open_money_requests(user_id: UUID) -> None:
    """Cancel the requests that the user made or received."""
    statement = update(MoneyRequest).where(match_party(user_id), match_open())
    cancellation = statement.values(resolution=MoneyRequestStatus.CANCELLED).returning(MoneyRequest)
    for money_request in db.session.scalars(cancellation):
        publish_to_parties(money_request)


def get_money_request(user_id: UUID, money_request_id: UUID) -> MoneyRequest:
    money_request = db.session.scalar(select(MoneyRequest).filter_by(id=money_request_id).where(match_party(user_id)))
    if money_request is None:
        raise NotFoundError(f"user_id={user_id} is no party to money_request_id={money_request_id}")
    return money_request


def list_money_requests(user_id: UUID, page_request: PageRequest, *, is_awaiting_user: bool) -> Page[MoneyRequest]:
    condition = (MoneyRequest.payer_id == user_id) & match_open() if is_awaiting_user else match_party(user_id)
    statement = select(MoneyRequest).where(condition).options(selectinload(MoneyRequest.requester))
    return fetch_page(statement, [MoneyRequest.created_at, MoneyRequest.id], page_request)


def match_party(user_id: UUID) -> ColumnElement[bool]:
    return (MoneyRequest.requester_id == user_id) | (MoneyRequest.payer_id == user_id)


def match_open() -> ColumnElement[bool]:
    return MoneyRequest.resolution.is_(None) & (MoneyRequest.expires_at > get_current_time())


def resolve_request(
    money_request_id: UUID, is_authorized: ColumnElement[bool], resolution: MoneyRequestStatus
) -> MoneyRequest:
    money_request = db.session.scalar(
        lock_rows(select(MoneyRequest).filter_by(id=money_request_id).where(is_authorized))
    )
    if money_request is None:
        raise NotFoundError(f"user cannot set resolution={resolution} on money_request_id={money_request_id}")
    if money_request.status is not MoneyRequestStatus.OPEN:
        raise MoneyRequestNotOpenError(money_request.id, money_request.status)
    money_request.resolution = resolution
    return money_request


def require_below_unpaid_limit(requester_id: UUID, payer_id: UUID) -> None:
    statement = select(func.count()).where(
        MoneyRequest.requester_id == requester_id,
        MoneyRequest.payer_id == payer_id,
        MoneyRequest.created_at > get_current_time() - UNPAID_LIMIT_PERIOD,
        MoneyRequest.resolution.is_distinct_from(MoneyRequestStatus.PAID),
    )
    if db.session.scalars(statement).one() >= MAXIMUM_UNPAID_COUNT:
        raise TooManyMoneyRequestsError(payer_id, MAXIMUM_UNPAID_COUNT)


def notify_party(money_request: MoneyRequest, user_id: UUID, kind: str, other_party_name: str) -> None:
    notify_user(
        user_id,
        kind,
        SubjectType.MONEY_REQUEST,
        money_request.id,
        name=other_party_name,
        amount_cents=money_request.amount_cents,
        expires_at=money_request.expires_at,
    )
    publish_to_parties(money_request)


def publish_to_parties(money_request: MoneyRequest) -> None:
    publish_refetch(money_request.requester_id, Topic.CONTACTS)
    publish_refetch(money_request.payer_id, Topic.CONTACTS)
