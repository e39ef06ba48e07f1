"""Sub-accounts, cards and purchases. Marina has one of each kind, Carla a card on its way, and Diego a shortfall."""

from datetime import timedelta
from typing import Any

from ciranda.clock import convert_to_business_date
from ciranda.ledger.models import Account, AccountKind
from ciranda.modules.accounts.movements import move_between_accounts
from ciranda.modules.accounts.service import list_accounts
from ciranda.modules.accounts.sub_accounts import SubAccountFields, open_sub_account
from ciranda.modules.cards import service as cards
from ciranda.modules.cards.issuer_sync import sync_card
from ciranda.modules.cards.models import Card
from dev.fakes.card_issuer import build_purchase, send_issuer_event
from dev.seed.people import CARLA, DIEGO, MARINA, Person
from dev.seed.timeline import Timeline
from dev.users import deposit_funds

MAIN_ACCOUNT_NAME = ""

# Days ago, time, account name, merchant, merchant category code, amount in centavos.
MARINA_PURCHASES = (
    (71, "18:42", MAIN_ACCOUNT_NAME, "Supermercado Ipê", "5411", 14_380),
    (55, "21:10", MAIN_ACCOUNT_NAME, "Cine Paraíso", "7832", 4_800),
    (40, "08:15", MAIN_ACCOUNT_NAME, "Posto Buriti", "5541", 12_000),
    (24, "15:30", "Lucas", "Papelaria Girassol", "5943", 3_850),
    (17, "19:05", MAIN_ACCOUNT_NAME, "Farmácia Sabiá", "5912", 6_745),
    (6, "10:20", "Lucas", "Cantina do Colégio", "5814", 1_250),
    (5, "18:25", MAIN_ACCOUNT_NAME, "Supermercado Ipê", "5411", 21_853),
    (4, "07:55", MAIN_ACCOUNT_NAME, "Posto Buriti", "5541", 10_490),
    (3, "10:15", "Lucas", "Cantina do Colégio", "5814", 1_250),
    (2, "12:40", MAIN_ACCOUNT_NAME, "Cantina Sol", "5812", 3_200),
)


def schedule_events(timeline: Timeline) -> None:
    schedule_sub_accounts(timeline)
    timeline.add(84, "09:00", add_card, MARINA, MAIN_ACCOUNT_NAME, "Marina Alves", 50_000)
    timeline.add(44, "20:05", add_card, MARINA, "Lucas", "Lucas Alves", 15_000)
    for days_ago, local_time, *purchase in MARINA_PURCHASES:
        timeline.add(days_ago, local_time, create_settled_purchase, MARINA, *purchase)
    dollars = {"currency": "USD", "value": "9.99"}
    timeline.add(1, "21:30", authorize_purchase, MARINA, MAIN_ACCOUNT_NAME, "Book Depot", "5942", 5_495, dollars)
    timeline.add_recent(200, authorize_purchase, MARINA, MAIN_ACCOUNT_NAME, "Loja Central", "5311", 12_000)

    timeline.add(6, "11:00", add_card, CARLA, MAIN_ACCOUNT_NAME, "Carla Souza", is_physical=True)
    timeline.add(2, "16:20", ship_card, CARLA)

    timeline.add(20, "13:00", add_sub_account, DIEGO, SubAccountFields("Combustível", AccountKind.PERSONAL))
    timeline.add(20, "13:02", fund_account, DIEGO, "Combustível", 15_000)
    timeline.add(20, "13:05", add_card, DIEGO, "Combustível", "Diego Ramos")
    timeline.add(9, "06:40", create_settled_purchase, DIEGO, "Combustível", "Posto Buriti", "5541", 14_000, 18_730)


def schedule_sub_accounts(timeline: Timeline) -> None:
    goal_date = convert_to_business_date(timeline.end_time) + timedelta(days=180)
    timeline.add(80, "10:00", lambda: deposit_funds(MARINA.get_user(), 190_000))
    timeline.add(75, "21:00", add_sub_account, MARINA, SubAccountFields("Viagem", AccountKind.GOAL, 300_000, goal_date))
    for days_ago in (74, 43, 12):
        timeline.add(days_ago, "08:10", fund_account, MARINA, "Viagem", 30_000)
    timeline.add(44, "20:00", add_sub_account, MARINA, SubAccountFields("Lucas", AccountKind.FAMILY))
    timeline.add(44, "20:02", fund_account, MARINA, "Lucas", 15_000)
    timeline.add(30, "22:15", add_sub_account, MARINA, SubAccountFields("Lazer", AccountKind.PERSONAL))
    timeline.add(30, "22:16", fund_account, MARINA, "Lazer", 12_000)


def get_account(person: Person, account_name: str) -> Account:
    if account_name == MAIN_ACCOUNT_NAME:
        return person.get_main_account()
    return next(account for account in list_accounts(person.get_user().id) if account.name == account_name)


def get_card(person: Person, account_name: str) -> Card:
    account = get_account(person, account_name)
    return next(card for card in cards.list_cards(person.get_user().id) if card.account_id == account.id)


def add_sub_account(person: Person, fields: SubAccountFields) -> None:
    open_sub_account(person.get_user(), fields)


def fund_account(person: Person, account_name: str, amount_cents: int) -> None:
    move_between_accounts(
        person.get_user(),
        source_account_id=person.get_main_account().id,
        destination_account_id=get_account(person, account_name).id,
        amount_cents=amount_cents,
    )


def add_card(
    person: Person, account_name: str, holder_name: str, limit_cents: int | None = None, *, is_physical: bool = False
) -> None:
    user = person.get_user()
    card = cards.request_card(
        user, get_account(person, account_name).id, holder_name, user.address if is_physical else None
    )
    cards.set_monthly_limit(user.id, card.id, limit_cents)
    sync_card(card.id)


def ship_card(person: Person) -> None:
    reference = get_card(person, MAIN_ACCOUNT_NAME).issuer_reference
    send_issuer_event("shipments", {"cardReference": reference, "trackingCode": "BR482190377BR"})


def authorize_purchase(
    person: Person,
    account_name: str,
    merchant_name: str,
    category_code: str,
    amount_cents: int,
    foreign_amount: dict[str, str] | None = None,
) -> dict[str, Any] | None:
    """Return the purchase's body, or None if it was declined."""
    purchase = build_purchase(
        get_card(person, account_name).issuer_reference,
        amount_cents,
        merchantName=merchant_name,
        merchantCategoryCode=category_code,
        foreignAmount=foreign_amount,
    )
    return purchase if send_issuer_event("authorizations", purchase).json["isApproved"] else None


def create_settled_purchase(
    person: Person,
    account_name: str,
    merchant_name: str,
    category_code: str,
    amount_cents: int,
    final_cents: int | None = None,
) -> None:
    purchase = authorize_purchase(person, account_name, merchant_name, category_code, amount_cents)
    if purchase is not None:
        send_issuer_event("settlements", purchase | {"amountCents": final_cents or amount_cents})
