"""Forty merchants, with purchases, favorites, a refund, a suspension and payouts."""

from sqlalchemy import select

from ciranda.database import db
from ciranda.formats.merchant_code import append_check_character
from ciranda.modules.merchants import directory, payments, service
from ciranda.modules.merchants.models import Merchant, MerchantPayment
from ciranda.modules.merchants.payouts import pay_out_merchant
from dev.merchants import register_merchant
from dev.seed.merchant_catalog import BAKERY_NAME, CATALOG, PENDING_NAMES, SUSPENDED_NAME
from dev.seed.people import ANA, CARLA, DIEGO, JOAO, MARINA, PEDRO, Person
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline

BAKERY_CODE = append_check_character("7K4M9")
GROCERY_NAME = "Mercadinho São Jorge"

# Merchant, days between purchases, local time, and the range of amounts in centavos.
MARINA_RECURRING_PURCHASES = [
    (BAKERY_NAME, 6, "07:50", (900, 2_600)),
    (GROCERY_NAME, 11, "18:35", (3_500, 9_800)),
    ("Café Sabiá", 17, "15:10", (1_100, 2_400)),
    ("Farmácia Bem-Te-Vi", 26, "12:20", (2_200, 6_400)),
    ("Pet Shop Caramelo", 31, "10:45", (5_900, 8_900)),
]


def schedule_events(timeline: Timeline) -> None:
    timeline.add(HISTORY_DAY_COUNT + 1, "10:00", create_merchants)
    for first_days_ago, (merchant_name, day_interval, local_time, amount_range) in enumerate(
        MARINA_RECURRING_PURCHASES, start=1
    ):
        for days_ago in range(first_days_ago, HISTORY_DAY_COUNT, day_interval):
            amount_cents = timeline.random.randrange(*amount_range, 10)
            timeline.add(days_ago, local_time, pay_merchant, MARINA, merchant_name, amount_cents)
            timeline.add(days_ago - 1, "06:00", pay_out, merchant_name)
    for days_ago, person in enumerate((JOAO, CARLA, ANA, DIEGO, PEDRO), start=1):
        timeline.add(days_ago, "08:25", pay_merchant, person, BAKERY_NAME, 1_150 + 430 * days_ago, f"{1040 - days_ago}")

    timeline.add(40, "16:00", pay_merchant, MARINA, SUSPENDED_NAME, 3_990)
    timeline.add(20, "11:30", suspend_merchant, SUSPENDED_NAME, "Reclamações de produtos não entregues.")
    timeline.add(30, "20:00", add_favorite, MARINA, BAKERY_NAME)
    timeline.add(30, "20:01", add_favorite, MARINA, "Hortifrúti Pé de Pitanga")
    timeline.add(12, "09:40", refund_latest_payment, GROCERY_NAME, 1_290, "Item cobrado duas vezes.")
    timeline.add_recent(50, pay_merchant, MARINA, BAKERY_NAME, 1_790)


def create_merchants() -> None:
    for name, *details in CATALOG:
        merchant = register_merchant(name, *details, code=BAKERY_CODE if name == BAKERY_NAME else None)
        if name not in PENDING_NAMES:
            service.accredit_merchant(merchant.id)


def get_merchant(name: str) -> Merchant:
    return db.session.scalars(select(Merchant).filter_by(name=name)).one()


def pay_merchant(person: Person, merchant_name: str, amount_cents: int, order_reference: str | None = None) -> None:
    code = get_merchant(merchant_name).code
    purchase = payments.Purchase(merchant_code=code, amount_cents=amount_cents, order_reference=order_reference)
    payments.pay_merchant(person.get_user().id, purchase)


def pay_out(merchant_name: str) -> None:
    pay_out_merchant(get_merchant(merchant_name).id)


def suspend_merchant(merchant_name: str, reason: str) -> None:
    service.suspend_merchant(get_merchant(merchant_name).id, reason)


def add_favorite(person: Person, merchant_name: str) -> None:
    directory.add_favorite(person.get_user().id, get_merchant(merchant_name).id)


def refund_latest_payment(merchant_name: str, amount_cents: int, reason: str) -> None:
    statement = select(MerchantPayment.id).filter_by(merchant_id=get_merchant(merchant_name).id)
    payment_id = db.session.scalars(statement.order_by(MerchantPayment.created_at.desc()).limit(1)).one()
    payments.refund_payment(payment_id, amount_cents, reason, expected_refunded_cents=0)
