import pytest

from ciranda.database import db
from ciranda.formats.br_code import build_static_br_code
from ciranda.modules.transfers.models import Recipient
from ciranda.modules.transfers.tasks import delete_unpaid_lookups
from dev.fakes.base import Fault
from dev.fakes.pix.directory import generate_party
from dev.fakes.pix.network import create_external_charge
from tests.support.client import build_headers
from tests.support.transfers import (
    BANK_ACCOUNT,
    EXTERNAL_KEY,
    build_lookup_payment,
    create_contact,
    post_lookup,
    post_p2p,
    post_pix,
)
from tests.support.users import create_approved_user, create_pending_user, get_main_account

# A valid CPF that is also a mobile number in São Paulo.
AMBIGUOUS_DIGITS = "11987654374"


@pytest.fixture
def sender():
    return create_approved_user(balance_cents=10_000)


def list_recent_recipients(client, sender):
    return client.get("/recipients/recent", headers=build_headers(sender)).json["items"]


def test_contact_resolves_to_its_registered_name_and_masked_cpf(sender):
    contact_id = create_contact(sender, create_approved_user(name="João Pereira", cpf="52998224725"))

    recipient = post_lookup(sender, contactId=contact_id).json

    assert (recipient["kind"], recipient["name"], recipient["taxId"]) == ("user", "João Pereira", "***.982.247-**")


def test_phone_of_a_user_is_paid_inside_ciranda(client, sender):
    user = create_approved_user(phone="+5511987654321")
    body = build_lookup_payment(sender, 3_000, text="(11) 98765-4321")

    client.post("/p2p", json=body, headers=build_headers(sender))

    assert get_main_account(user).balance_cents == 3_000


def test_own_phone_can_be_a_key_at_another_bank(sender):
    assert post_lookup(sender, text=sender.phone).json["kind"] == "pix_key"


def test_name_comes_from_the_partner_and_not_from_the_code(sender):
    code = build_static_br_code(key=EXTERNAL_KEY, merchant_name="Nome Falso", merchant_city="Recife", txid="A1")
    holder = generate_party(EXTERNAL_KEY)

    recipient = post_lookup(sender, text=code).json

    assert (recipient["name"], recipient["institution"]) == (holder.name, holder.institution.name)


def test_dynamic_code_gives_the_amount_and_description(sender):
    recipient = post_lookup(sender, text=create_external_charge(4_590, "Pedido 12")).json

    assert (recipient["amountCents"], recipient["description"]) == (4_590, "Pedido 12")


def test_expired_dynamic_code_names_its_cause(clock, sender):
    code = create_external_charge(4_590)
    clock.advance(hours=2)

    assert post_lookup(sender, text=code).json["code"] == "pix_charge_expired"


def test_digits_that_are_both_a_cpf_and_a_phone_ask_which(sender):
    details = post_lookup(sender, text=AMBIGUOUS_DIGITS).json["details"]

    assert [candidate["type"] for candidate in details["candidates"]] == ["cpf", "phone"]


@pytest.mark.parametrize(("key_type", "expected_kind"), [("cpf", "pix_key"), ("phone", "user")])
def test_key_type_answers_the_ambiguity(sender, key_type, expected_kind):
    create_approved_user(phone=f"+55{AMBIGUOUS_DIGITS}")

    assert post_lookup(sender, text=AMBIGUOUS_DIGITS, keyType=key_type).json["kind"] == expected_kind


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param({"text": "unknown@example.com"}, "pix_key_not_found", id="unknown key"),
        pytest.param({"text": "João"}, "pix_key_invalid_key", id="not a key"),
        pytest.param({"bankAccount": BANK_ACCOUNT | {"number": "000-0"}}, "bank_account_not_found", id="no account"),
        pytest.param({"bankAccount": BANK_ACCOUNT | {"branch": "12345"}}, "invalid_bank_account", id="long branch"),
        pytest.param({"text": EXTERNAL_KEY, "bankAccount": BANK_ACCOUNT}, "invalid_input", id="two destinations"),
    ],
)
def test_refusal_names_its_cause(sender, body, expected_code):
    assert post_lookup(sender, **body).json["code"] == expected_code


def test_institutions_are_listed_by_name(client, sender):
    institutions = client.get("/pix/institutions", headers=build_headers(sender)).json["items"]

    assert [institution["name"] for institution in institutions[:3]] == ["Banco Aroeira", "Banco Buriti", "Banco Ipê"]


def test_unanswered_lookup_is_unavailable(partners, sender):
    partners.pix.set_fault(Fault.TIMEOUT)

    assert post_lookup(sender, text=EXTERNAL_KEY).status_code == 503


def test_pending_user_cannot_look_anyone_up():
    assert post_lookup(create_pending_user(), text=EXTERNAL_KEY).status_code == 403


def test_lookups_are_rate_limited(sender):
    status_codes = [post_lookup(sender, text=EXTERNAL_KEY).status_code for _ in range(21)]

    assert status_codes[-2:] == [200, 429]


@pytest.mark.parametrize(("fault", "is_expected_first_time"), [(Fault.NONE, False), (Fault.REJECT, True)])
def test_recipient_is_first_time_until_a_payment_goes_through(partners, sender, fault, is_expected_first_time):
    partners.pix.set_fault(fault)

    post_pix(sender, 100)

    assert post_lookup(sender, text=EXTERNAL_KEY).json["isFirstTime"] is is_expected_first_time


def test_recent_recipients_list_each_person_once_newest_first(client, sender):
    joao, ana = create_approved_user(name="João Pereira"), create_approved_user(name="Ana Lima")
    for user in (joao, ana, joao):
        post_p2p(sender, user, 100)

    assert [recipient["name"] for recipient in list_recent_recipients(client, sender)] == ["João Pereira", "Ana Lima"]


def test_recent_recipient_of_a_charge_is_repeated_without_its_amount(client, sender):
    post_pix(sender, 4_590, create_external_charge(4_590))
    [recent] = list_recent_recipients(client, sender)

    recipient = post_lookup(sender, recentRecipientId=recent["id"]).json

    assert (recipient["name"], recipient["amountCents"]) == (recent["name"], None)


def test_only_unpaid_lookups_are_deleted_after_a_day(clock, sender):
    post_pix(sender, 100)
    post_lookup(sender, text="other@example.com")
    clock.advance(hours=25)

    delete_unpaid_lookups.delay()

    assert db.session.scalars(db.select(Recipient.key)).all() == [EXTERNAL_KEY]
