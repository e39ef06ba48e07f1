"""Keys, received payments, charges and salaries. Rosa is the street vendor."""

from itertools import product

from ciranda.database import db
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix import activity, charges, keys, refunds, salary
from ciranda.modules.pix.charge_cancellation import cancel_charge
from ciranda.modules.pix.models import PixCharge
from ciranda.modules.users.service import lock_user
from dev.fakes.pix import network
from dev.seed.payments import send_to_partner
from dev.seed.people import DIEGO, MARINA, ROSA, Person
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline

# Days ago, local time, amount, payer and message.
MARINA_PAYMENTS = [
    (81, "14:05", 18_000, "Helena Ribeiro", "Ajuste do vestido"),
    (66, "19:42", 6_250, "Caio Moreira", "Minha parte da pizza"),
    (52, "10:17", 32_000, "Débora Farias", "Cortinas da sala"),
    (38, "16:30", 9_000, "Otávio Cardoso", None),
    (24, "11:48", 15_000, "Fernanda Barbosa", "Barra de três calças"),
    (12, "20:09", 4_500, "Igor Teixeira", "Presente da vó"),
    (5, "09:26", 21_000, "Joana Gonçalves", "Fantasia de carnaval"),
    (2, "17:55", 7_500, "Edson Nogueira", None),
]
SALE_AMOUNTS_CENTS = [600, 800, 1_200, 1_200, 1_400, 1_800, 2_400]


def schedule_events(timeline: Timeline) -> None:
    for person in (MARINA, ROSA):
        timeline.add(HISTORY_DAY_COUNT, "08:10", add_default_phone_key, person)
    for days_ago, local_time, amount_cents, payer_name, message in MARINA_PAYMENTS:
        timeline.add(days_ago, local_time, receive_payment, MARINA, amount_cents, payer_name, message)
    timeline.add(24, "12:15", refund_latest_payment, MARINA, 3_000)
    schedule_charges(timeline)
    schedule_salaries(timeline)
    for days_ago, hour in product(range(3), range(8, 17)):
        local_time = f"{hour:02}:{timeline.random.randrange(60):02}"
        timeline.add(days_ago, local_time, receive_payment, ROSA, timeline.random.choice(SALE_AMOUNTS_CENTS))


def schedule_charges(timeline: Timeline) -> None:
    timeline.add(9, "15:20", create_charge, MARINA, 12_000, "Conserto da jaqueta")
    timeline.add(6, "10:02", create_cancelled_charge, MARINA, 5_500, "Zíper da mochila")
    timeline.add(4, "18:30", create_charge, MARINA, None, "Vaquinha do churrasco")
    timeline.add_recent(170, create_paid_charge, MARINA, 4_800, "Almoço de sábado", "Beatriz Moreira")
    timeline.add_recent(45, create_charge, MARINA, 8_500, "Ajuste do paletó")


def schedule_salaries(timeline: Timeline) -> None:
    timeline.add(HISTORY_DAY_COUNT, "08:20", set_automatic_transfer, MARINA, is_enabled=True)
    timeline.add(10, "08:20", set_automatic_transfer, MARINA, is_enabled=False)
    for days_ago in (64, 34, 3):
        timeline.add(days_ago, "06:05", deposit_salary, MARINA, 186_040, network.EMPLOYER_NAME)
    timeline.add(4, "06:10", deposit_salary, DIEGO, 212_500, "Entregas Jatobá Ltda")


def add_default_phone_key(person: Person) -> None:
    user = lock_user(person.get_user().id)
    key = keys.add_key(user, PixKeyType.PHONE)
    db.session.commit()
    keys.set_default_key(user.id, key.id)


def receive_payment(
    person: Person, amount_cents: int, payer_name: str | None = None, message: str | None = None
) -> None:
    network.pay_pix(network.find_reusable_code(person.get_user()), amount_cents, payer_name=payer_name, message=message)


def refund_latest_payment(person: Person, amount_cents: int) -> None:
    user = lock_user(person.get_user().id)
    outcome = refunds.refund_payment(user, activity.list_recent_payments(user.id)[0].transaction_id, amount_cents)
    send_to_partner(outcome)


def create_charge(person: Person, amount_cents: int | None, description: str) -> PixCharge:
    user = person.get_user()
    charge = charges.store_charge(user, charges.prepare_charge(user, charges.ChargeTerms(amount_cents, description)))
    db.session.commit()
    return charge


def create_cancelled_charge(person: Person, amount_cents: int, description: str) -> None:
    charge = create_charge(person, amount_cents, description)
    cancel_charge(charge.user_id, charge.id)


def create_paid_charge(person: Person, amount_cents: int, description: str, payer_name: str) -> None:
    network.pay_pix(create_charge(person, amount_cents, description).br_code, payer_name=payer_name)


def set_automatic_transfer(person: Person, *, is_enabled: bool) -> None:
    salary.set_automatic_transfer(person.get_user().id, is_enabled)


def deposit_salary(person: Person, amount_cents: int, employer_name: str) -> None:
    network.deposit_salary(person.get_user().id, amount_cents, employer_name=employer_name)
