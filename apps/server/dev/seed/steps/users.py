"""Users in each status."""

from dev.seed.people import APPROVED_PEOPLE, BLOCKED_PERSON, PENDING_PERSON, Person
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline
from dev.users import approve_user, deposit_funds, register_user


def schedule_events(timeline: Timeline) -> None:
    for person in (*APPROVED_PEOPLE, BLOCKED_PERSON):
        timeline.add(HISTORY_DAY_COUNT + 2, "19:20", register_person, person)
        timeline.add(HISTORY_DAY_COUNT + 2, "19:50", open_person_account, person)
    timeline.add_recent(95, register_person, PENDING_PERSON)


def register_person(person: Person) -> None:
    register_user(person.name, person.phone, person.cpf, person.city, person.state)


def open_person_account(person: Person) -> None:
    approve_user(person.get_user())
    deposit_funds(person.get_user(), person.opening_balance_cents)
