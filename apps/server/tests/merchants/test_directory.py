import pytest

from ciranda.modules.merchants import directory
from ciranda.modules.merchants.models import MerchantCategory
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.merchants import (
    create_merchant,
    create_merchant_payment,
    create_pending_merchant,
    refund_merchant_payment,
    suspend_merchant,
)
from tests.support.users import create_approved_user


@pytest.fixture
def user():
    return create_approved_user(balance_cents=100_000)


@pytest.fixture
def headers(user):
    return build_headers(user)


def list_names(client, headers, **query):
    page = client.get("/merchants", query_string=query, headers=headers).json
    return [entry["merchant"]["name"] for entry in page["items"]]


def test_directory_orders_names_ignoring_case_and_accents(client, headers):
    for name in ("Zé Bar", "Ótica Sol", "açaí do Pará"):
        create_merchant(name)

    assert list_names(client, headers) == ["açaí do Pará", "Ótica Sol", "Zé Bar"]


def test_directory_lists_only_accredited_merchants(client, headers):
    create_pending_merchant("Nova")
    suspend_merchant(create_merchant("Suspensa"))
    create_merchant("Credenciada")

    assert list_names(client, headers) == ["Credenciada"]


@pytest.mark.parametrize("search_text", ["acai", "AÇAÍ", "para acai", "belem", "a1r-0r9"])
def test_search_matches_name_city_and_code(client, headers, search_text):
    create_merchant("Açaí do Pará", city="Belém", code="A1R0R9")
    create_merchant("Padaria Aurora")

    assert list_names(client, headers, search=search_text) == ["Açaí do Pará"]


@pytest.mark.parametrize("search_text", ["%", "_", "\\", "\uff05"])
def test_search_has_no_wildcards(client, headers, search_text):
    create_merchant("Padaria")
    create_merchant("Suco 100% a_b c\\d")

    assert list_names(client, headers, search=search_text) == ["Suco 100% a_b c\\d"]


def test_category_also_filters_favorites(client, headers):
    client.put(f"/merchants/{create_merchant('Padaria').code}/favorite", headers=headers)
    create_merchant("Farmácia", category=MerchantCategory.HEALTH)

    assert list_names(client, headers, category="health") == ["Farmácia"]


def test_favorites_then_recently_paid_merchants_come_first(client, clock, user, headers):
    merchants = {name: create_merchant(name) for name in "ABCD"}
    for name in "DBC":
        create_merchant_payment(merchants[name], 100, user)
        clock.advance(hours=1)
    client.put(f"/merchants/{merchants['D'].code}/favorite", headers=headers)

    entries = client.get("/merchants", headers=headers).json["items"]

    assert [(entry["merchant"]["name"], entry["section"]) for entry in entries] == [
        ("D", "favorite"),
        ("C", "recent"),
        ("B", "recent"),
        ("A", "other"),
    ]


def test_another_users_activity_does_not_change_order(client, headers):
    other_user = create_approved_user(balance_cents=100)
    merchants = [create_merchant(name) for name in "ABC"]
    create_merchant_payment(merchants[1], 100, other_user)
    client.put(f"/merchants/{merchants[2].code}/favorite", headers=build_headers(other_user))

    assert list_names(client, headers) == ["A", "B", "C"]


def test_later_page_repeats_no_merchant(client, headers):
    merchants = [create_merchant(name) for name in "ABCDE"]
    client.put(f"/merchants/{merchants[3].code}/favorite", headers=headers)

    cursor = client.get("/merchants?limit=2", headers=headers).json["nextCursor"]

    assert list_names(client, headers, limit=2, cursor=cursor) == ["C", "E"]


def test_directory_statement_count_does_not_grow_with_page(client, user, headers):
    def count_statements():
        with capture_statements() as statements:
            client.get("/merchants", headers=headers)
        return len(statements)

    initial_count = count_statements()
    for index in range(8):
        create_merchant_payment(create_merchant(f"Loja {index}"), 100, user)

    assert count_statements() == initial_count


def test_adding_favorite_twice_keeps_it(client, headers):
    path = f"/merchants/{create_merchant().code}"

    client.put(f"{path}/favorite", headers=headers)
    client.put(f"{path}/favorite", headers=headers)

    assert client.get(path, headers=headers).json["isFavorite"] is True


def test_favorite_can_be_removed(client, headers):
    path = f"/merchants/{create_merchant().code}"
    client.put(f"{path}/favorite", headers=headers)

    client.delete(f"{path}/favorite", headers=headers)

    assert client.get(path, headers=headers).json["isFavorite"] is False


def test_favorite_beyond_limit_is_refused(client, headers):
    paths = [f"/merchants/{create_merchant().code}/favorite" for _ in range(directory.MAXIMUM_FAVORITE_COUNT + 1)]

    responses = [client.put(path, headers=headers) for path in paths]

    assert (responses[-2].status_code, responses[-1].json["code"]) == (204, "favorite_merchant_limit_reached")


def test_merchant_total_is_own_payments_net_of_refunds(client, user, headers):
    merchant = create_merchant()
    create_merchant_payment(merchant, 1_000, user)
    refund_merchant_payment(create_merchant_payment(merchant, 2_000, user), 500)
    create_merchant_payment(merchant, 9_000)

    detail = client.get(f"/merchants/{merchant.code}", headers=headers).json

    assert (detail["paymentCount"], detail["totalCents"]) == (2, 2_500)


def test_merchant_has_payment_link(client, headers):
    create_merchant(code="A1R0R9")

    assert client.get("/merchants/A1R0R9", headers=headers).json["paymentLink"] == "https://ciranda.example/m/A1R0R9"


def test_merchant_payments_are_own_and_newest_first(client, user, headers):
    merchant = create_merchant()
    for amount_cents, payer in ((1_000, user), (9_000, None), (2_000, user)):
        create_merchant_payment(merchant, amount_cents, payer)

    page = client.get(f"/merchants/{merchant.code}/payments", headers=headers).json

    assert [payment["amountCents"] for payment in page["items"]] == [2_000, 1_000]
