from tests.support.cards import create_card, settle_purchase
from tests.support.client import build_headers
from tests.support.users import PIN, create_approved_user


def test_closing_the_account_cancels_its_cards_at_the_issuer(client, partners):
    user = create_approved_user()
    card = create_card(user)

    client.post("/me/closure", json={"pin": PIN}, headers=build_headers(user))

    assert (card.status, partners.card_issuer.get_card(card.issuer_reference).is_cancelled) == ("cancelled", True)


def test_shortfall_prevents_closing_and_leaves_the_card_active(client):
    user = create_approved_user()
    card = create_card(user)
    settle_purchase(card, 3_000)

    response = client.post("/me/closure", json={"pin": PIN}, headers=build_headers(user))

    assert (response.status_code, card.status) == (409, "active")
