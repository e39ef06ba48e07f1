"""Withdrawal codes in each final status."""

from ciranda.database import db
from ciranda.modules.withdrawals import service
from ciranda.modules.withdrawals.models import WithdrawalCode
from dev.fakes.cash_network import generate_reference
from dev.fakes.registry import get_fake_partners
from dev.seed.people import CARLA, MARINA, Person
from dev.seed.timeline import Timeline

# Points of the app's sample list.
CASH_POINT_NAMES = {"S03781": "Farmácia Araucária", "S03783": "Mercado Carnaúba", "S03707": "Posto Ipê"}


def schedule_events(timeline: Timeline) -> None:
    timeline.add(58, "12:10", withdraw_cash, MARINA, 10_000, "S03783")
    timeline.add(33, "18:05", withdraw_cash, MARINA, 5_000, "S03707", reversed_cents=5_000)
    timeline.add(20, "09:30", create_code, MARINA, 4_000)
    timeline.add(20, "10:01", lambda: service.expire_overdue_codes(MARINA.get_user().id))
    timeline.add(9, "16:45", create_code, MARINA, 20_000)
    timeline.add(9, "16:48", lambda: service.cancel_active_codes(MARINA.get_user().id))
    timeline.add(9, "16:50", withdraw_cash, MARINA, 6_000, "S03781")
    timeline.add(1, "11:20", withdraw_cash, CARLA, 8_000, "S03781")


def create_code(person: Person, amount_cents: int) -> WithdrawalCode:
    outcome = service.create_withdrawal_code(person.get_user(), amount_cents=amount_cents, account_id=None)
    db.session.commit()
    return db.session.get_one(WithdrawalCode, outcome.resource_id)


def withdraw_cash(person: Person, amount_cents: int, cash_point_id: str, reversed_cents: int = 0) -> None:
    cash_network = get_fake_partners().cash_network
    reference = generate_reference()
    cash_network.confirm_withdrawal(
        create_code(person, amount_cents).code,
        person.cpf,
        amount_cents,
        cash_point_id=cash_point_id,
        cash_point_name=CASH_POINT_NAMES[cash_point_id],
        reference=reference,
    )
    if reversed_cents:
        cash_network.reverse_withdrawal(reference, reversed_cents)
