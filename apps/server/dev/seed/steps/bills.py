"""Three months of household bills."""

from datetime import timedelta

from ciranda.context import get_current_date
from ciranda.modules.bills import service
from dev.fakes.registry import get_fake_partners
from dev.seed.payments import send_to_partner
from dev.seed.people import MARINA, Person
from dev.seed.timeline import Timeline


def schedule_events(timeline: Timeline) -> None:
    for days_ago, amount_cents in ((62, 11_872), (31, 14_105), (1, 13_244)):
        timeline.add(days_ago, "16:02", pay_electricity_bill, MARINA, amount_cents)
    for days_ago, days_until_due in ((75, 3), (44, -4), (14, 2)):
        timeline.add(days_ago, "20:15", pay_internet_bill, MARINA, days_until_due)


def pay_electricity_bill(person: Person, amount_cents: int) -> None:
    pay_bill(person, get_fake_partners().bill_service.issue_utility_bill("Companhia de Luz Aurora", amount_cents))


def pay_internet_bill(person: Person, days_until_due: int) -> None:
    due_date = get_current_date() + timedelta(days=days_until_due)
    pay_bill(person, get_fake_partners().bill_service.issue_bank_bill("Fibra Sabiá Internet", 9_990, due_date))


def pay_bill(person: Person, line: str) -> None:
    user = person.get_user()
    quote = service.quote_bill(user, line)
    outcome = service.pay_bill(user, quote_id=quote.id, amount_cents=quote.total_cents or 0, account_id=None)
    send_to_partner(outcome)
