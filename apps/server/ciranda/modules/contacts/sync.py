"""Matches a phone's address book with our users. A number that belongs to no user is never stored."""

import re
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.formats.mobile_number import format_mobile_number, parse_mobile_number
from ciranda.formats.text import FormatError, normalize_text
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.contacts.models import Contact, ContactSync
from ciranda.modules.contacts.service import select_contacts
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import get_user, lock_user, require_approved

# A number saved without an area code is dialled within the owner's own.
LOCAL_NUMBER_PATTERN = re.compile(r"(9[ .-]?)?[0-9]{4}[ .-]?[0-9]{4}")


@dataclass(frozen=True)
class AddressBookEntry:
    name: str
    phone: str


@dataclass(frozen=True)
class SyncStatus:
    # None while sync is turned off.
    synced_at: datetime | None
    contact_count: int


def sync_batch(owner_id: UUID, sync_id: UUID, entries: Sequence[AddressBookEntry], *, is_last_batch: bool) -> None:
    """The last batch removes the contacts that no batch of `sync_id` contained."""
    names_by_phone = index_names_by_phone(entries, default_area_code=get_user(owner_id).phone[3:5])
    require_approved(lock_user(owner_id))
    upsert_matches(owner_id, sync_id, names_by_phone)
    db.session.merge(ContactSync(user_id=owner_id, synced_at=get_current_time()))
    if is_last_batch:
        remove_synced_contacts(owner_id, Contact.sync_id != sync_id)


def disable_sync(owner_id: UUID) -> None:
    lock_user(owner_id)
    db.session.execute(delete(ContactSync).where(ContactSync.user_id == owner_id))
    remove_synced_contacts(owner_id, true())


def get_sync_status(owner_id: UUID) -> SyncStatus:
    synced_contacts = select_contacts(owner_id).where(Contact.sync_id.is_not(None))
    return SyncStatus(
        synced_at=db.session.scalar(select(ContactSync.synced_at).where(ContactSync.user_id == owner_id)),
        contact_count=db.session.scalars(select(func.count()).select_from(synced_contacts.subquery())).one(),
    )


def index_names_by_phone(entries: Sequence[AddressBookEntry], default_area_code: str) -> dict[str, str]:
    """Landlines, foreign numbers and service codes are skipped."""
    names_by_phone = {}
    for entry in entries:
        phone = normalize_text(entry.phone)
        if LOCAL_NUMBER_PATTERN.fullmatch(phone):
            phone = default_area_code + phone
        with suppress(FormatError):
            names_by_phone[parse_mobile_number(phone, insert_ninth_digit=True)] = entry.name
    return names_by_phone


def upsert_matches(owner_id: UUID, sync_id: UUID, names_by_phone: dict[str, str]) -> None:
    matches = select(User.id, User.phone).where(
        User.phone.in_(names_by_phone), User.is_phone_attached, User.status == UserStatus.APPROVED, User.id != owner_id
    )
    rows = [
        {
            "owner_id": owner_id,
            "contact_user_id": user_id,
            "address_book_name": names_by_phone[phone] or format_mobile_number(phone),
            "phone": phone,
            "sync_id": sync_id,
        }
        for user_id, phone in db.session.execute(matches)
    ]
    if rows:
        statement = insert(Contact).values(rows)
        synced_values = {name: statement.excluded[name] for name in ("address_book_name", "phone", "sync_id")}
        db.session.execute(
            statement.on_conflict_do_update(
                index_elements=[Contact.owner_id, Contact.contact_user_id], set_=synced_values
            )
        )


def remove_synced_contacts(owner_id: UUID, condition: ColumnElement[bool]) -> None:
    """A contact whom the owner has paid stays, without what the address book gave it."""
    is_selected = (Contact.owner_id == owner_id) & Contact.sync_id.is_not(None) & condition
    db.session.execute(delete(Contact).where(is_selected, Contact.paid_name.is_(None)))
    db.session.execute(update(Contact).where(is_selected).values(address_book_name=None, phone=None, sync_id=None))
    publish_refetch(owner_id, Topic.CONTACTS)
