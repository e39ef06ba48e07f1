from dev.fakes.card_issuer import build_refund, send_issuer_event
from tests.support.cards import create_card, settle_purchase
from tests.support.console import get_page_text, sign_in_operator
from tests.support.users import create_approved_user


def test_page_lists_each_shortfall_and_the_total():
    settle_purchase(create_card(create_approved_user(balance_cents=10_000, name="Rosa Oliveira")), 12_050)
    settle_purchase(create_card(create_approved_user(name="Diego Ramos")), 1_000)

    page_text = get_page_text(sign_in_operator().get("/console/shortfalls"))

    assert all(text in page_text for text in ("Rosa Oliveira", "20,50", "Diego Ramos", "30,50"))


def test_refunded_shortfall_leaves_the_page():
    purchase = settle_purchase(create_card(create_approved_user()), 1_000)
    send_issuer_event("refunds", build_refund(purchase, 1_000))

    assert "Nada em aberto" in get_page_text(sign_in_operator().get("/console/shortfalls"))
