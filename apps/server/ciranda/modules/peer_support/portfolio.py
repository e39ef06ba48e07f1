"""A supporter's shares and their totals."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, func, select
from sqlalchemy.orm import contains_eager

from ciranda.context import get_current_date
from ciranda.database import db
from ciranda.errors import NotFoundError
from ciranda.modules.peer_support.models import (
    RUNNING_STATUSES,
    Installment,
    InstallmentPart,
    SupportRequest,
    SupportRequestStatus,
    SupportShare,
)
from ciranda.modules.peer_support.returns import MonthlyReturn, list_monthly_returns, sum_returns
from ciranda.modules.peer_support.savings import get_savings_rate
from ciranda.pagination import Page, PageRequest, fetch_page

CHART_MONTH_COUNT = 6


@dataclass(frozen=True)
class PortfolioMonth:
    month: date
    expected_return_cents: int
    savings_return_cents: int


@dataclass(frozen=True, kw_only=True)
class Portfolio:
    # Of the shares whose requests are open or being repaid.
    supported_people_count: int
    running_cents: int
    expected_return_cents: int
    savings_return_cents: int
    late_cents: int
    months: list[PortfolioMonth]
    # Of every share that was not refunded.
    given_cents: int
    returned_cents: int


@dataclass(frozen=True)
class ShareInstallment:
    number: int
    due_date: date
    amount_cents: int
    late_at: datetime | None
    paid_at: datetime | None


def select_shares(supporter_id: UUID) -> Select[SupportShare]:
    return (
        select(SupportShare)
        .join(SupportShare.request)
        .options(contains_eager(SupportShare.request).joinedload(SupportRequest.requester, innerjoin=True))
        .where(SupportShare.supporter_id == supporter_id)
    )


def list_shares(supporter_id: UUID, page_request: PageRequest) -> Page[SupportShare]:
    return fetch_page(select_shares(supporter_id), (SupportShare.created_at, SupportShare.id), page_request)


def get_share(supporter_id: UUID, share_id: UUID) -> SupportShare:
    share = db.session.scalar(select_shares(supporter_id).where(SupportShare.id == share_id))
    if share is None:
        raise NotFoundError(f"user_id={supporter_id} has no share_id={share_id}")
    return share


def list_share_installments(share_id: UUID) -> list[ShareInstallment]:
    statement = (
        select(
            Installment.number,
            Installment.due_date,
            InstallmentPart.amount_cents,
            Installment.late_at,
            Installment.paid_at,
        )
        .join(InstallmentPart)
        .where(InstallmentPart.share_id == share_id)
        .order_by(Installment.number)
    )
    return [ShareInstallment(*row) for row in db.session.execute(statement)]


def list_running_shares(supporter_id: UUID) -> list[SupportShare]:
    statement = (
        select_shares(supporter_id)
        .where(SupportRequest.status.in_(RUNNING_STATUSES))
        .options(contains_eager(SupportShare.request).selectinload(SupportRequest.installments))
    )
    return list(db.session.scalars(statement))


def build_portfolio(supporter_id: UUID) -> Portfolio:
    shares, savings_rate = list_running_shares(supporter_id), get_savings_rate()
    monthly_returns = [
        monthly_return
        for share in shares
        for monthly_return in list_monthly_returns(share.request, share.amount_cents, savings_rate)
    ]
    estimate = sum_returns(monthly_returns)
    given_cents, returned_cents = sum_given_and_returned(supporter_id)
    return Portfolio(
        supported_people_count=len({share.request.requester_id for share in shares}),
        running_cents=sum(share.amount_cents for share in shares),
        expected_return_cents=estimate.expected_return_cents,
        savings_return_cents=estimate.savings_return_cents,
        late_cents=sum_late_parts(supporter_id),
        months=sum_returns_by_month(monthly_returns),
        given_cents=given_cents,
        returned_cents=returned_cents,
    )


def sum_returns_by_month(monthly_returns: list[MonthlyReturn]) -> list[PortfolioMonth]:
    first_month = get_current_date().replace(day=1)
    months = []
    for offset in range(CHART_MONTH_COUNT):
        month = first_month + relativedelta(months=offset)
        estimate = sum_returns(item for item in monthly_returns if item.due_date.replace(day=1) == month)
        months.append(PortfolioMonth(month, estimate.expected_return_cents, estimate.savings_return_cents))
    return months


def sum_given_and_returned(supporter_id: UUID) -> tuple[int, int]:
    statement = (
        select(func.sum(SupportShare.amount_cents), func.sum(SupportShare.returned_cents))
        .join(SupportShare.request)
        .where(SupportShare.supporter_id == supporter_id, SupportRequest.status != SupportRequestStatus.CANCELLED)
    )
    given_cents, returned_cents = db.session.execute(statement).one()
    return int(given_cents or 0), int(returned_cents or 0)


def sum_late_parts(supporter_id: UUID) -> int:
    statement = (
        select(func.sum(InstallmentPart.amount_cents))
        .join(Installment)
        .join(SupportShare, SupportShare.id == InstallmentPart.share_id)
        .where(SupportShare.supporter_id == supporter_id, Installment.late_at.is_not(None))
        .where(Installment.paid_at.is_(None))
    )
    return int(db.session.scalar(statement) or 0)
