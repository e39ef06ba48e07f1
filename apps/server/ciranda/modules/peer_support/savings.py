"""The savings yield, against which returns are compared and capped."""

from decimal import Decimal

from sqlalchemy import select

from ciranda.database import db
from ciranda.modules.peer_support.models import SavingsYield

# The statutory part of the savings yield while the Selic rate is above 8.5% a year.
DEFAULT_SAVINGS_RATE = Decimal("0.005")


def get_savings_rate() -> Decimal:
    statement = select(SavingsYield.monthly_rate).order_by(SavingsYield.id.desc()).limit(1)
    return db.session.scalar(statement) or DEFAULT_SAVINGS_RATE


def set_savings_rate(monthly_rate: Decimal) -> SavingsYield:
    savings_yield = SavingsYield(monthly_rate=monthly_rate)
    db.session.add(savings_yield)
    db.session.flush()
    return savings_yield
