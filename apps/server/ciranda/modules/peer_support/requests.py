"""Opening and cancelling a support request."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db, lock_rows
from ciranda.ledger.models import AccountKind, TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import open_account
from ciranda.modules.peer_support.errors import (
    RateChangedError,
    RequestAlreadyRunningError,
    RequestNotOpenError,
    RequestUnavailableError,
)
from ciranda.modules.peer_support.models import RUNNING_STATUSES, SupportRequest, SupportRequestStatus
from ciranda.modules.peer_support.participants import build_supporter_entry, notify_requester, notify_supporters
from ciranda.modules.peer_support.quotes import build_quote
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved

FUNDING_PERIOD = timedelta(days=15)


def find_running_request(requester_id: UUID) -> SupportRequest | None:
    return db.session.scalar(
        select(SupportRequest).where(
            SupportRequest.requester_id == requester_id, SupportRequest.status.in_(RUNNING_STATUSES)
        )
    )


def lock_request(request_id: UUID) -> SupportRequest:
    """Lock the request's row, which also guards its shares and installments."""
    request = db.session.scalar(lock_rows(select(SupportRequest).where(SupportRequest.id == request_id)))
    if request is None:
        raise RequestUnavailableError(f"request_id={request_id} does not exist")
    return request


def lock_own_request(requester_id: UUID, request_id: UUID) -> SupportRequest:
    request = lock_request(request_id)
    if request.requester_id != requester_id:
        raise RequestUnavailableError(f"request_id={request_id} does not belong to user_id={requester_id}")
    return request


def is_accepting_shares(request: SupportRequest) -> bool:
    return request.status is SupportRequestStatus.OPEN and get_current_time() < request.expires_at


def create_request(
    requester: User,
    *,
    amount_cents: int,
    installment_count: int,
    purpose: str,
    accepted_monthly_rate: Decimal,
    allows_salary_debit: bool,
) -> UUID:
    """The caller holds the requester's lock."""
    require_approved(requester)
    if find_running_request(requester.id) is not None:
        raise RequestAlreadyRunningError(f"user_id={requester.id} already has a running request")
    monthly_rate = build_quote(requester.id, amount_cents, installment_count).monthly_rate
    if monthly_rate != accepted_monthly_rate:
        raise RateChangedError(f"monthly_rate={monthly_rate} is not accepted_monthly_rate={accepted_monthly_rate}")

    request = SupportRequest(
        requester_id=requester.id,
        escrow_account_id=open_account(AccountKind.ESCROW).id,
        amount_cents=amount_cents,
        installment_count=installment_count,
        monthly_rate=monthly_rate,
        purpose=purpose,
        allows_salary_debit=allows_salary_debit,
        status=SupportRequestStatus.OPEN,
        expires_at=get_current_time() + FUNDING_PERIOD,
    )
    db.session.add(request)
    db.session.flush()
    publish_refetch(requester.id, Topic.SUPPORT)
    return request.id


def cancel_own_request(requester_id: UUID, request_id: UUID) -> None:
    request = lock_own_request(requester_id, request_id)
    if request.status is SupportRequestStatus.OPEN:
        cancel_locked_request(request)
    elif request.status is not SupportRequestStatus.CANCELLED:
        raise RequestNotOpenError(f"request_id={request_id} has status={request.status}")


def cancel_open_request(requester_id: UUID) -> None:
    """Cancel the user's request if one is open."""
    request = find_running_request(requester_id)
    if request is not None and lock_request(request.id).status is SupportRequestStatus.OPEN:
        cancel_locked_request(request)


def expire_request(request_id: UUID) -> None:
    request = lock_request(request_id)
    if request.status is SupportRequestStatus.OPEN and not is_accepting_shares(request):
        cancel_locked_request(request)
        notify_requester(request, "support_expired")


def cancel_locked_request(request: SupportRequest) -> None:
    request.status = SupportRequestStatus.CANCELLED
    ledger.post_transfers(
        [
            ledger.TransferInstruction(
                source_account_id=request.escrow_account_id,
                destination_account_id=share.account_id,
                amount_cents=share.amount_cents,
                credit_entry=build_supporter_entry(TransactionType.REFUND, request),
                original_transfer_id=share.transfer_id,
            )
            for share in request.shares
        ]
    )
    notify_supporters(request, "support_share_refunded")
    publish_refetch(request.requester_id, Topic.SUPPORT)
