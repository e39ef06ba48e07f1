"""What ties a user to the marketplace, and so prevents closing the account."""

from uuid import UUID

from sqlalchemy import func, select

from ciranda.database import db
from ciranda.modules.peer_support.models import RUNNING_STATUSES, SupportRequest, SupportRequestStatus, SupportShare
from ciranda.modules.peer_support.repayment import calculate_payoff_cents
from ciranda.modules.peer_support.requests import find_running_request


def sum_owed_cents(user_id: UUID) -> int:
    request = find_running_request(user_id)
    return 0 if request is None else calculate_payoff_cents(request)


def sum_lent_cents(user_id: UUID) -> int:
    statement = (
        select(func.sum(SupportShare.amount_cents))
        .join(SupportShare.request)
        .where(SupportShare.supporter_id == user_id, SupportRequest.status.in_(RUNNING_STATUSES))
    )
    return int(db.session.scalar(statement) or 0)


def get_open_request_cents(user_id: UUID) -> int:
    request = find_running_request(user_id)
    return request.amount_cents if request is not None and request.status is SupportRequestStatus.OPEN else 0
