"""Cases for an operator: a recycled number, a recovery request and a credit in the suspense account.

They use people of their own, so that deciding a case changes no test login.
"""

from ciranda import ledger
from ciranda.ledger.models import TransactionType
from ciranda.modules.registration.recovery import request_recovery
from ciranda.use_cases.close_account import close_account
from dev.photos import draw_identity_photos
from dev.seed.people import Person
from dev.seed.steps.users import approve_person, register_person
from dev.seed.timeline import Timeline
from dev.users import TEST_PIN, complete_cpf, register_user

FORMER_NUMBER_HOLDER = Person("Olga Ferraz", "+5541987650021", complete_cpf("318274655"), "Curitiba", "PR")
RECOVERING_PERSON = Person("Wilson Barros", "+5585987650022", complete_cpf("429385766"), "Fortaleza", "CE")
CLOSED_ACCOUNT_HOLDER = Person("Sílvia Prates", "+5562987650023", complete_cpf("530496877"), "Goiânia", "GO")


def schedule_events(timeline: Timeline) -> None:
    for person in (FORMER_NUMBER_HOLDER, RECOVERING_PERSON, CLOSED_ACCOUNT_HOLDER):
        timeline.add(88, "11:05", register_person, person)
        timeline.add(88, "14:30", approve_person, person)
    timeline.add(6, "09:10", credit_closed_account, CLOSED_ACCOUNT_HOLDER, 18_450)
    timeline.add_recent(140, request_new_number, RECOVERING_PERSON, "+5585987650024")
    timeline.add_recent(25, register_with_recycled_number, FORMER_NUMBER_HOLDER)


def register_with_recycled_number(holder: Person) -> None:
    cpf = complete_cpf("641507988")
    register_user("Tiago Moreira", holder.phone, cpf, holder.city, holder.state, is_recycled_number=True)


def request_new_number(person: Person, new_phone: str) -> None:
    request_recovery(new_phone, person.cpf, TEST_PIN, draw_identity_photos(person.name, person.cpf))


def credit_closed_account(person: Person, amount_cents: int) -> None:
    account = person.get_main_account()
    close_account(person.get_user().id, TEST_PIN)
    ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=ledger.SystemAccount.SALARY_SETTLEMENT.id,
            destination_account_id=account.id,
            amount_cents=amount_cents,
            credit_entry=ledger.StatementEntry(TransactionType.SALARY_IN, "Malharia Serra Azul"),
        )
    )
