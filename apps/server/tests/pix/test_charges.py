import pytest

from ciranda.database import db
from ciranda.formats.br_code import parse_br_code
from ciranda.modules.pix import keys, tasks
from ciranda.partners.errors import PartnerRejectedError
from dev.fakes.base import Fault
from dev.fakes.pix.network import pay_pix, post_callback, settle_pix
from tests.support.client import build_headers
from tests.support.pix import create_charge, create_pix_user
from tests.support.users import create_pending_user, get_main_account


def post_charge(client, user, **body):
    return client.post("/pix/charges", json=body, headers=build_headers(user))


def get_charge(client, user, charge):
    return client.get(f"/pix/charges/{charge.id}", headers=build_headers(user)).json


def cancel_charge(client, user, charge):
    return client.post(f"/pix/charges/{charge.id}/cancel", headers=build_headers(user))


def test_charge_with_amount_is_hosted_by_partner_for_24_hours(client, partners):
    response = post_charge(client, create_pix_user(), amountCents=1_250, description="Tapioca")

    hosted_charge = partners.pix.resolve_dynamic_code(parse_br_code(response.json["brCode"]).url)

    assert (response.json["status"], response.json["expiresAt"]) == ("open", "2027-01-12T15:00:00Z")
    assert (hosted_charge.amount_cents, hosted_charge.description) == (1_250, "Tapioca")


def test_charge_without_amount_is_static_code_that_never_expires(client):
    response = post_charge(client, create_pix_user(), description="Rifa de São João")

    code = parse_br_code(response.json["brCode"])

    assert (code.kind, code.amount_cents, code.description) == ("static", None, "Rifa de Sao Joao")
    assert response.json["expiresAt"] is None


def test_repeated_request_returns_same_charge_without_calling_partner(client, partners):
    headers = build_headers(create_pix_user())
    first_response = client.post("/pix/charges", json={"amountCents": 500}, headers=headers)
    partners.pix.set_fault(Fault.TIMEOUT)

    second_response = client.post("/pix/charges", json={"amountCents": 500}, headers=headers)

    assert second_response.json["id"] == first_response.json["id"]


def test_unanswered_partner_stores_no_charge(client, partners):
    user = create_pix_user()
    partners.pix.set_fault(Fault.TIMEOUT)

    response = post_charge(client, user, amountCents=500)

    assert response.status_code == 503
    assert client.get("/pix/charges", headers=build_headers(user)).json["items"] == []


@pytest.mark.parametrize("body", [{"amountCents": 0}, {"amountCents": 1.5}, {"description": "a" * 141}])
def test_create_charge_refuses_invalid_input(client, body):
    assert post_charge(client, create_pix_user(), **body).status_code == 422


def test_create_charge_refuses_pending_user(client):
    assert post_charge(client, create_pending_user()).status_code == 403


def test_create_charge_requires_key(client):
    user = create_pix_user()
    keys.remove_keys(user.id)
    db.session.commit()

    assert post_charge(client, user).json["code"] == "pix_key_required"


def test_payment_marks_charge_paid_and_names_payer(client):
    user = create_pix_user()
    charge = create_charge(user, 1_250)

    pay_pix(charge.br_code, payer_name="João Pereira")

    detail = get_charge(client, user, charge)
    assert (detail["status"], detail["payments"][0]["payerName"]) == ("paid", "João Pereira")


def test_charge_without_amount_stays_open_and_adds_up_payments(client):
    user = create_pix_user()
    charge = create_charge(user)

    pay_pix(charge.br_code, 500)
    pay_pix(charge.br_code, 700)

    detail = get_charge(client, user, charge)
    assert (detail["status"], detail["paymentCount"], detail["receivedCents"]) == ("open", 2, 1_200)


def test_charge_expires_after_24_hours(client, clock):
    user = create_pix_user()
    charge = create_charge(user, 1_250)

    clock.advance(hours=24)

    assert get_charge(client, user, charge)["status"] == "expired"


def test_payment_seen_after_expiry_is_credited(client, clock):
    user = create_pix_user()
    charge = create_charge(user, 1_250)
    pix = settle_pix(charge.br_code)
    clock.advance(hours=25)

    post_callback([pix])

    assert get_charge(client, user, charge)["status"] == "paid"
    assert get_main_account(user).balance_cents == 1_250


def test_payment_seen_after_cancellation_is_credited(client):
    user = create_pix_user()
    charge = create_charge(user, 1_250)
    pix = settle_pix(charge.br_code)
    cancel_charge(client, user, charge)

    post_callback([pix])

    assert get_charge(client, user, charge)["status"] == "paid"


def test_cancelled_charge_cannot_be_paid(client):
    user = create_pix_user()
    charge = create_charge(user, 1_250)

    response = cancel_charge(client, user, charge)

    assert response.json["status"] == "cancelled"
    with pytest.raises(PartnerRejectedError, match="charge_removed"):
        pay_pix(charge.br_code)


def test_task_completes_unanswered_removal(client, partners):
    user = create_pix_user()
    charge = create_charge(user, 1_250)
    partners.pix.set_fault(Fault.TIMEOUT)
    cancel_charge(client, user, charge)
    partners.pix.set_fault(Fault.NONE)

    tasks.remove_charges.delay()

    assert partners.pix.charges.find(charge.txid).refusal_reason == "charge_removed"


def test_cancel_refuses_paid_charge(client):
    user = create_pix_user()
    charge = create_charge(user, 1_250)
    pay_pix(charge.br_code)

    assert cancel_charge(client, user, charge).json["code"] == "pix_charge_paid"


def test_another_users_charge_is_hidden(client):
    charge = create_charge(create_pix_user(), 1_250)
    other_user = create_pix_user()

    assert get_charge(client, other_user, charge)["code"] == "not_found"
    assert cancel_charge(client, other_user, charge).status_code == 404


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["open", "cancelled", "paid", "expired"]),
        *(({"status": status}, [status]) for status in ["open", "cancelled", "paid", "expired"]),
    ],
)
def test_list_charges_filters_by_status(client, clock, query, expected):
    user = create_pix_user()
    create_charge(user, 100)
    pay_pix(create_charge(user, 200).br_code)
    cancel_charge(client, user, create_charge(user, 300))
    clock.advance(hours=25)
    create_charge(user, 400)

    response = client.get("/pix/charges", query_string=query, headers=build_headers(user))

    assert [charge["status"] for charge in response.json["items"]] == expected
