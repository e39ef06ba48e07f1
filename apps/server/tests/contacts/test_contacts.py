from uuid import uuid4

import pytest

from ciranda.database import db
from ciranda.modules.contacts.models import Contact
from ciranda.use_cases.block_user import block_user
from tests.support.client import build_headers
from tests.support.database import capture_statements
from tests.support.transfers import create_contact, list_contacts, post_lookup, post_p2p, post_sync
from tests.support.users import create_approved_user, create_pending_user

PHONE = "+5511987654321"


@pytest.fixture
def owner():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def friend():
    return create_approved_user(name="João Pereira", phone=PHONE)


def list_names(owner, **query):
    return [contact["displayName"] for contact in list_contacts(owner, **query)]


@pytest.mark.parametrize(
    "written_phone",
    [
        pytest.param("+55 11 98765-4321", id="international"),
        pytest.param("011 98765-4321", id="trunk prefix"),
        pytest.param("015 11 98765 4321", id="carrier code"),
        pytest.param("(11) 8765-4321", id="without the ninth digit"),
        pytest.param("\u202a+55 11 8765\u20114321\u202c", id="invisible marks"),
    ],
)
def test_address_book_form_matches_a_user(owner, friend, written_phone):
    post_sync(owner, [("Jô", written_phone)])

    assert list_names(owner) == ["Jô"]


def test_number_without_an_area_code_uses_the_owner_area_code(owner, friend):
    post_sync(owner, [("Jô", "98765-4321")])

    assert list_names(owner) == ["Jô"]


def test_only_other_approved_users_are_stored(owner):
    phones = ["+5521998761234", "(11) 3256-1234", "*144", "+1 212 555 0100", owner.phone, create_pending_user().phone]

    post_sync(owner, [("Alguém", phone) for phone in phones])

    assert db.session.scalars(db.select(Contact)).all() == []


def test_sync_does_not_reveal_the_registered_name(owner, friend):
    post_sync(owner, [("", PHONE)])

    assert list_names(owner) == ["(11) 98765-4321"]


def test_batches_of_one_sync_add_up(owner, friend):
    sync_id = uuid4()
    post_sync(owner, [("Jô", PHONE)], sync_id, is_last_batch=False)

    response = post_sync(owner, [("Ana", create_approved_user().phone)], sync_id)

    assert response.json["contactCount"] == 2


def test_next_sync_removes_a_contact_deleted_from_the_address_book(owner, friend):
    post_sync(owner, [("Jô", PHONE)])

    post_sync(owner, [])

    assert list_names(owner) == []


def test_statement_count_does_not_grow_with_the_batch(owner):
    entries = [("Amigo", create_approved_user().phone) for _ in range(6)]
    post_sync(owner, [])

    with capture_statements() as small_batch_statements:
        post_sync(owner, entries[:1])
    with capture_statements() as large_batch_statements:
        post_sync(owner, entries)

    assert len(large_batch_statements) == len(small_batch_statements)


def test_batch_over_500_entries_is_refused(owner):
    assert post_sync(owner, [("Jô", PHONE)] * 501).status_code == 422


def test_sync_is_rate_limited_by_its_numbers(owner):
    status_codes = [post_sync(owner, [("", "*")] * 500).status_code for _ in range(41)]

    assert status_codes[-2:] == [200, 429]


def test_pending_user_cannot_sync(friend):
    assert post_sync(create_pending_user(), [("Jô", PHONE)]).status_code == 403


def test_turning_sync_off_deletes_the_synced_contacts(client, owner, friend):
    post_sync(owner, [("Jô", PHONE)])

    client.delete("/contacts/sync", headers=build_headers(owner))

    assert list_names(owner) == []
    assert client.get("/contacts/sync", headers=build_headers(owner)).json["syncedAt"] is None


def test_paying_a_user_adds_one_contact(owner, friend):
    post_p2p(owner, friend, 100)
    post_p2p(owner, friend, 100)

    assert list_names(owner) == ["João Pereira"]


def test_paid_contact_outlives_sync_without_its_address_book_data(client, owner, friend):
    post_sync(owner, [("Jô", PHONE)])
    post_p2p(owner, friend, 100)

    client.delete("/contacts/sync", headers=build_headers(owner))

    assert [(contact["displayName"], contact["phone"]) for contact in list_contacts(owner)] == [("João Pereira", None)]


def test_contacts_are_sorted_ignoring_case_and_accents(owner):
    post_sync(owner, [(name, create_approved_user().phone) for name in ("Zeca", "bia", "Ângela", "Caio")])

    assert list_names(owner) == ["Ângela", "bia", "Caio", "Zeca"]


@pytest.mark.parametrize("search", ["jo", "JÔ", "(11) 98765"])
def test_search_matches_a_name_or_part_of_a_number(owner, friend, search):
    post_sync(owner, [("Jô", PHONE), ("Ana", create_approved_user().phone)])

    assert list_names(owner, search=search) == ["Jô"]


def test_blocked_user_leaves_the_list(owner, friend):
    create_contact(owner, friend)

    block_user(friend.id, "Fraude")

    assert list_names(owner) == []


def test_contact_of_another_user_is_not_found(owner, friend):
    contact_id = create_contact(owner, friend)

    assert post_lookup(create_approved_user(), contactId=contact_id).status_code == 404
