"""Factories of support requests. Each one commits."""

from ciranda.clock import get_start_of_day
from ciranda.context import get_dependencies
from ciranda.database import db
from ciranda.modules.peer_support import funding, repayment, requests
from ciranda.modules.peer_support.models import SupportRequest
from ciranda.modules.peer_support.quotes import build_quote
from ciranda.modules.peer_support.tasks import collect_installments
from tests.support.users import PIN, create_approved_user


def create_request(requester=None, amount_cents=100_000, installment_count=12, allows_salary_debit=False):
    requester = requester or create_approved_user()
    request_id = requests.create_request(
        requester,
        amount_cents=amount_cents,
        installment_count=installment_count,
        purpose="Freezer para a banca",
        accepted_monthly_rate=build_quote(requester.id, amount_cents, installment_count).monthly_rate,
        allows_salary_debit=allows_salary_debit,
    )
    db.session.commit()
    return db.session.get_one(SupportRequest, request_id)


def add_share(request, amount_cents, supporter=None):
    """Return the supporter, who by default is new and has exactly `amount_cents`."""
    supporter = supporter or create_approved_user(amount_cents)
    funding.fund_request(supporter, request_id=request.id, amount_cents=amount_cents)
    db.session.commit()
    return supporter


def create_active_request(requester=None, amount_cents=100_000, **options):
    """Return the request and its four supporters, who gave 30%, 30%, 30% and 10%."""
    request = create_request(requester, amount_cents, **options)
    return request, [add_share(request, amount_cents * percent // 100) for percent in (30, 30, 30, 10)]


def pay_off(request):
    amount_cents = repayment.calculate_payoff_cents(request)
    repayment.pay_off_request(request.requester, request_id=request.id, amount_cents=amount_cents)
    db.session.commit()


def build_share_body(request, amount_cents):
    return {"requestId": str(request.id), "amountCents": amount_cents, "pin": PIN}


def run_collection(business_date):
    """Move the clock to the start of `business_date` and run the hourly collection."""
    get_dependencies().clock.set_time(get_start_of_day(business_date))
    collect_installments.delay()
    db.session.expire_all()
