import pytest

from ciranda.database import db
from ciranda.formats.br_code import parse_br_code
from ciranda.formats.pix_key import PixKeyType
from ciranda.modules.pix import keys, tasks
from ciranda.modules.pix.key_synchronization import synchronize_key
from ciranda.modules.pix.models import ChargeStatus
from dev.fakes.base import Fault
from dev.fakes.pix.directory import generate_party
from dev.fakes.pix.provider import DirectoryEntry
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.pix import create_charge, create_key, create_pix_user, get_default_key
from tests.support.users import PIN, WRONG_PIN, create_pending_user, list_notification_kinds


def add_key(client, user, key_type):
    return client.post("/pix/keys", json={"type": key_type}, headers=build_headers(user))


def delete_key(client, user, key, pin=PIN):
    return client.post(f"/pix/keys/{key.id}/delete", json={"pin": pin}, headers=build_headers(user))


def list_keys(client, user):
    return client.get("/pix/keys", headers=build_headers(user)).json["items"]


def test_new_user_has_random_default_key(client):
    user = create_pix_user()

    assert [(key["type"], key["isDefault"]) for key in list_keys(client, user)] == [("evp", True)]


def test_reusable_code_carries_key_and_txid_without_amount(client):
    user = create_pix_user(name="Conceição Araújo")

    [key] = list_keys(client, user)
    code = parse_br_code(key["brCode"])

    assert (code.key, code.amount_cents, len(code.txid)) == (key["value"], None, 25)
    assert (code.merchant_name, code.merchant_city) == ("Conceicao Araujo", "Sao Paulo")


@pytest.mark.parametrize(
    ("key_type", "expected"), [("cpf", "529.982.247-25"), ("phone", "(81) 99612-3040"), ("email", "rosa@example.com")]
)
def test_add_key_uses_users_own_value(client, key_type, expected):
    user = create_pix_user(cpf="52998224725", phone="+5581996123040", email="Rosa@example.com")

    response = add_key(client, user, key_type)

    assert response.json["items"][-1]["displayValue"] == expected
    assert key_type not in [option["type"] for option in response.json["options"]]


def test_add_key_registers_key_and_callback_with_partner(client, partners):
    user = create_pix_user()

    add_key(client, user, "cpf")

    assert partners.pix.directory.find(user.cpf).holder.name == "Marina Alves"
    assert partners.pix.callback_urls.find(user.cpf) == "https://ciranda.example/partners/pix/callback"


def test_add_key_refuses_unverified_email(client):
    assert add_key(client, create_pix_user(), "email").json["code"] == "pix_key_value_missing"


def test_add_key_refuses_email_that_directory_does_not_accept(client):
    user = create_pix_user(email="rosa&filhos@example.com")

    assert add_key(client, user, "email").json["code"] == "pix_key_invalid_key"


def test_add_key_refuses_second_key_with_same_value(client):
    user = create_pix_user()
    create_key(user, PixKeyType.CPF)

    assert add_key(client, user, "cpf").json["code"] == "pix_key_already_added"


def test_add_key_refuses_pending_user(client):
    user = create_pending_user()

    assert add_key(client, user, "cpf").status_code == 403
    assert list_keys(client, user) == []


def test_parallel_additions_stop_at_five_keys(client):
    user = create_pix_user()

    responses = post_in_parallel([("/pix/keys", {"type": "evp"}, build_headers(user)) for _ in range(6)])

    assert [response.json.get("code") for response in responses].count("pix_key_limit_reached") == 2
    assert len(list_keys(client, user)) == 5


def test_repeated_request_adds_one_key(client):
    user = create_pix_user()
    headers = build_headers(user)

    client.post("/pix/keys", json={"type": "evp"}, headers=headers)
    response = client.post("/pix/keys", json={"type": "evp"}, headers=headers)

    assert len(response.json["items"]) == 2


def test_add_key_reports_key_held_at_another_bank(client, partners):
    user = create_pix_user()
    partners.pix.directory.put(user.phone, DirectoryEntry(None, generate_party("other")))

    response = add_key(client, user, "phone")

    assert (response.status_code, response.json["code"]) == (409, "pix_key_in_use")
    assert len(list_keys(client, user)) == 1


@pytest.mark.parametrize("fault", [Fault.TIMEOUT, Fault.LOST_REPLY])
def test_task_completes_unanswered_registration(client, partners, fault):
    partners.pix.set_fault(fault)
    user = create_pix_user()
    [unanswered_key] = list_keys(client, user)
    partners.pix.set_fault(Fault.NONE)

    tasks.synchronize_keys.delay()

    assert (unanswered_key["isActive"], unanswered_key["brCode"]) == (False, None)
    assert list_keys(client, user)[0]["isActive"]
    assert len(partners.pix.directory.list_all()) == 1


def test_late_rejection_notifies_user(partners):
    partners.pix.set_fault(Fault.TIMEOUT)
    user = create_pix_user()
    partners.pix.set_fault(Fault.REJECT)

    tasks.synchronize_keys.delay()

    assert list_notification_kinds(user) == ["pix_key_rejected"]


def test_key_deleted_during_registration_leaves_directory(partners, monkeypatch):
    partners.pix.set_fault(Fault.TIMEOUT)
    user = create_pix_user()
    partners.pix.set_fault(Fault.NONE)
    [key] = keys.list_keys(user.id)
    register_key = partners.pix.register_key

    def delete_then_register_key(key_id, registration):
        keys.delete_key(user.id, key_id)
        db.session.commit()
        return register_key(key_id, registration)

    monkeypatch.setattr(partners.pix, "register_key", delete_then_register_key)
    synchronize_key(key.id)

    assert partners.pix.directory.list_all() == []


def test_set_default_key_replaces_previous_default(client):
    user = create_pix_user()
    key = create_key(user, PixKeyType.PHONE)

    response = client.post(f"/pix/keys/{key.id}/default", headers=build_headers(user))

    assert [key["isDefault"] for key in response.json["items"]] == [False, True]


def test_delete_default_key_promotes_next_key(client):
    user = create_pix_user()
    key = get_default_key(user)
    create_key(user, PixKeyType.CPF)

    response = delete_key(client, user, key)

    assert [(key["type"], key["isDefault"]) for key in response.json["items"]] == [("cpf", True)]


def test_delete_key_removes_it_at_partner(client, partners):
    user = create_pix_user()
    key = get_default_key(user)
    create_key(user, PixKeyType.CPF)

    delete_key(client, user, key)

    assert partners.pix.directory.find(key.value) is None


def test_delete_key_cancels_its_charges(client):
    user = create_pix_user()
    charge = create_charge(user, 1_000)

    delete_key(client, user, get_default_key(user))

    assert charge.status is ChargeStatus.CANCELLED


def test_delete_key_requires_pin(client):
    user = create_pix_user()

    response = delete_key(client, user, get_default_key(user), WRONG_PIN)

    assert response.json["code"] == "wrong_pin"
    assert len(list_keys(client, user)) == 1


def test_delete_key_hides_another_users_key(client):
    assert delete_key(client, create_pix_user(), get_default_key(create_pix_user())).status_code == 404


def test_task_completes_unanswered_deletion(client, partners):
    user = create_pix_user()
    partners.pix.set_fault(Fault.TIMEOUT)
    delete_key(client, user, get_default_key(user))
    partners.pix.set_fault(Fault.NONE)

    tasks.synchronize_keys.delay()

    assert partners.pix.directory.list_all() == []
