"""Users in each status."""

from ciranda.use_cases.approve_user import reject_registration
from ciranda.use_cases.block_user import block_user
from dev.fakes.pix.network import find_reusable_code, pay_pix
from dev.seed.people import APPROVED_PEOPLE, BLOCKED_PERSON, PENDING_PERSON, REJECTED_PERSON, Person
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline
from dev.users import approve_user, get_registration_id, register_user


def schedule_events(timeline: Timeline) -> None:
    for person in (*APPROVED_PEOPLE, BLOCKED_PERSON):
        timeline.add(HISTORY_DAY_COUNT + 2, "19:20", register_person, person)
        timeline.add(HISTORY_DAY_COUNT + 2, "19:50", approve_person, person)
        timeline.add(HISTORY_DAY_COUNT + 2, "20:10", receive_opening_balance, person)
    timeline.add(4, "14:05", block_person, BLOCKED_PERSON, "Movimentação fora do padrão. Fale com a gente pelo chat.")
    timeline.add(2, "21:15", register_person, REJECTED_PERSON)
    timeline.add(1, "09:30", reject_person, REJECTED_PERSON, "A foto do documento ficou ilegível.")
    timeline.add_recent(95, register_person, PENDING_PERSON)


def register_person(person: Person) -> None:
    register_user(person.name, person.phone, person.cpf, person.city, person.state)


def approve_person(person: Person) -> None:
    approve_user(person.get_user())


def receive_opening_balance(person: Person) -> None:
    """The person sends a Pix from their account at another bank."""
    pay_pix(find_reusable_code(person.get_user()), person.opening_balance_cents, payer_name=person.name)


def reject_person(person: Person, reason: str) -> None:
    reject_registration(get_registration_id(person.get_user()), reason)


def block_person(person: Person, reason: str) -> None:
    block_user(person.get_user().id, reason)
