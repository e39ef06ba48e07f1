import logging

import pytest
from sqlalchemy import text

from ciranda.database import db
from ciranda.modules.cards.models import CardStatus
from ciranda.modules.users.models import UserStatus
from dev.fakes.base import Fault
from tests.support.cards import create_card, create_physical_card
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.users import PIN, WRONG_PIN, create_approved_user


def post_pin(client, user, card, action, pin=PIN):
    return client.post(f"/cards/{card.id}/{action}", json={"pin": pin}, headers=build_headers(user))


def test_credentials_come_from_the_issuer(client, partners):
    user = create_approved_user()
    card = create_card(user)

    response = post_pin(client, user, card, "credentials")

    issuer_card = partners.card_issuer.get_card(card.issuer_reference)
    assert response.json == {"number": issuer_card.number, "expiryMonth": 1, "expiryYear": 2032, "cvc": issuer_card.cvc}


def test_card_number_is_not_stored_cached_or_logged(client, caplog):
    caplog.set_level(logging.DEBUG, logger="ciranda")
    user = create_approved_user()

    response = post_pin(client, user, create_card(user), "credentials")

    database_dump = db.session.scalar(text("SELECT schema_to_xml('public', true, false, '')::text"))
    assert response.json["number"] not in database_dump + caplog.text
    assert response.headers["Cache-Control"] == "no-store"


def test_chip_pin_comes_from_the_issuer(client, partners):
    user = create_approved_user()
    card = create_physical_card(user, status=CardStatus.ACTIVE)

    response = post_pin(client, user, card, "chip-pin")

    assert response.json == {"chipPin": partners.card_issuer.get_card(card.issuer_reference).chip_pin}


@pytest.mark.parametrize("action", ["credentials", "chip-pin", "unfreeze"])
def test_wrong_pin_is_refused(client, action):
    user = create_approved_user()
    card = create_physical_card(user, status=CardStatus.FROZEN)

    response = post_pin(client, user, card, action, WRONG_PIN)

    assert (response.json["code"], card.status) == ("wrong_pin", "frozen")


@pytest.mark.parametrize("action", ["credentials", "chip-pin", "unfreeze", "freeze"])
@pytest.mark.parametrize("status", [CardStatus.SHIPPED, CardStatus.CANCELLED])
def test_card_that_is_not_in_use_refuses_controls(client, action, status):
    user = create_approved_user()

    assert post_pin(client, user, create_physical_card(user, status=status), action).status_code == 409


@pytest.mark.parametrize("action", ["credentials", "chip-pin", "unfreeze", "freeze", "replacement"])
def test_another_users_card_is_not_found(client, action):
    card = create_physical_card(create_approved_user(), status=CardStatus.ACTIVE)

    assert post_pin(client, create_approved_user(), card, action).status_code == 404


@pytest.mark.parametrize(("action", "expected_status_code"), [("credentials", 403), ("unfreeze", 403), ("freeze", 200)])
def test_blocked_user_can_only_freeze(client, action, expected_status_code):
    user = create_approved_user()
    card = create_card(user)
    user.status = UserStatus.BLOCKED

    assert post_pin(client, user, card, action).status_code == expected_status_code


def test_reveal_reports_an_issuer_outage(client, partners):
    user = create_approved_user()
    card = create_card(user)
    partners.card_issuer.set_fault(Fault.TIMEOUT)

    assert post_pin(client, user, card, "credentials").status_code == 503


def test_freeze_works_without_the_pin_during_a_pin_lock(client):
    user = create_approved_user()
    card = create_card(user)
    for _ in range(5):
        post_pin(client, user, card, "credentials", WRONG_PIN)

    response = client.post(f"/cards/{card.id}/freeze", headers=build_headers(user))

    assert response.json["status"] == "frozen"


def test_unfreeze_with_the_pin_activates_the_card(client):
    user = create_approved_user()

    response = post_pin(client, user, create_card(user, status=CardStatus.FROZEN), "unfreeze")

    assert response.json["status"] == "active"


@pytest.mark.parametrize("limit_cents", [pytest.param(10_000, id="set"), pytest.param(None, id="remove")])
def test_monthly_limit_is_replaced(client, limit_cents):
    user = create_approved_user()
    card = create_card(user, monthly_limit_cents=50_000)

    client.put(f"/cards/{card.id}/limit", json={"monthlyLimitCents": limit_cents}, headers=build_headers(user))

    assert card.monthly_limit_cents == limit_cents


def test_card_list_runs_the_same_statements_for_any_number_of_cards(client):
    user = create_approved_user()
    for _ in range(5):
        create_card(user)
    headers = build_headers(user)

    with capture_statements() as statements:
        client.get("/cards", headers=headers)

    assert len(statements) == 4
