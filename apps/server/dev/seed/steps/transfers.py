"""Contacts, transfers, money requests in each status, and a Pix that the partner has left unanswered."""

from uuid import UUID, uuid4

from ciranda.modules.contacts.service import list_contacts
from ciranda.modules.contacts.sync import AddressBookEntry, sync_batch
from ciranda.modules.transfers import lookups, money_requests, pix_transfers
from ciranda.modules.transfers.service import TransferTerms, send_to_phone
from ciranda.pagination import PageRequest
from dev.fakes.registry import get_fake_partners
from dev.seed.payments import send_to_partner
from dev.seed.people import ANA, CARLA, DIEGO, JOAO, LUANA, MARINA, PEDRO, ROSA, Person
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline

TRANSFERS = (
    (83, "12:40", MARINA, JOAO, 4_500, "Almoço"),
    (71, "18:15", CARLA, MARINA, 12_000, "Presente da Ana"),
    (56, "09:05", MARINA, ANA, 8_500, "Aula de violão"),
    (47, "21:30", JOAO, MARINA, 3_200, "Pizza"),
    (39, "14:20", PEDRO, DIEGO, 15_000, "Peça da moto"),
    (26, "09:10", MARINA, ANA, 8_500, "Aula de violão"),
    (17, "19:45", ANA, MARINA, 6_000, "Cinema"),
    (8, "11:00", MARINA, JOAO, 2_750, None),
    (1, "13:25", MARINA, CARLA, 3_000, "Almoço de sábado"),
)


def schedule_events(timeline: Timeline) -> None:
    timeline.add(HISTORY_DAY_COUNT, "10:00", sync_address_book, MARINA, (ANA, CARLA, DIEGO, JOAO, LUANA, ROSA))
    for person in (ANA, CARLA, JOAO):
        timeline.add(HISTORY_DAY_COUNT, "10:00", sync_address_book, person, (MARINA,))
    for days_ago, local_time, *transfer in TRANSFERS:
        timeline.add(days_ago, local_time, send_transfer, *transfer)
    for days_ago in (66, 35, 5):
        timeline.add(days_ago, "08:45", send_pix, MARINA, "feira@example.com", 14_000, "Cesta do mês")

    timeline.add(30, "10:30", request_money, MARINA, DIEGO, 2_000, "Rifa da escola")
    timeline.add(21, "20:10", request_and_pay, MARINA, CARLA, 5_500, "Ingresso do show")
    timeline.add(12, "17:00", request_and_decline, ANA, MARINA, 9_000, "Vaquinha do churrasco")
    timeline.add(2, "15:30", request_money, MARINA, LUANA, 4_000, "Livro")
    timeline.add_recent(180, request_money, JOAO, MARINA, 4_250, "Sua parte do jantar")
    timeline.add_recent(150, send_unanswered_pix, PEDRO, "oficina@example.com", 18_000)


def sync_address_book(owner: Person, people: tuple[Person, ...]) -> None:
    entries = [AddressBookEntry(person.name, person.phone) for person in people]
    sync_batch(owner.get_user().id, uuid4(), entries, is_last_batch=True)


def send_transfer(sender: Person, recipient: Person, amount_cents: int, note: str | None) -> None:
    send_to_phone(sender.get_user(), recipient.phone, TransferTerms(amount_cents, note))


def send_pix(sender: Person, key: str, amount_cents: int, note: str | None = None) -> None:
    user = sender.get_user()
    outcome = pix_transfers.send_pix(user, lookups.look_up_text(user, key).id, TransferTerms(amount_cents, note))
    send_to_partner(outcome)


def send_unanswered_pix(sender: Person, key: str, amount_cents: int) -> None:
    get_fake_partners().pix.set_settlement_deferred(True)
    try:
        send_pix(sender, key, amount_cents)
    finally:
        get_fake_partners().pix.set_settlement_deferred(False)


def request_money(requester: Person, payer: Person, amount_cents: int, note: str) -> UUID:
    user = requester.get_user()
    [contact] = list_contacts(user.id, payer.name, PageRequest()).items
    return money_requests.create_money_request(user, contact.id, amount_cents, note).id


def request_and_pay(requester: Person, payer: Person, amount_cents: int, note: str) -> None:
    money_requests.pay_money_request(payer.get_user(), request_money(requester, payer, amount_cents, note), None)


def request_and_decline(requester: Person, payer: Person, amount_cents: int, note: str) -> None:
    money_requests.decline_money_request(payer.get_user().id, request_money(requester, payer, amount_cents, note))
