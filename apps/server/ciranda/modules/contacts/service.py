from uuid import UUID

from sqlalchemy import Select, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from ciranda.database import db, match_search_text
from ciranda.errors import NotFoundError
from ciranda.modules.contacts.models import Contact, ContactSync
from ciranda.modules.users.models import User, UserStatus
from ciranda.pagination import Page, PageRequest, fetch_page

UPSERT_PAID_CONTACT = insert(Contact).on_conflict_do_update(
    index_elements=[Contact.owner_id, Contact.contact_user_id],
    set_={"paid_name": insert(Contact).excluded.paid_name},
    where=Contact.paid_name.is_(None),
)


def select_contacts(owner_id: UUID) -> Select[Contact]:
    """Select the contacts who can receive money."""
    return (
        select(Contact)
        .join(User, User.id == Contact.contact_user_id)
        .where(Contact.owner_id == owner_id, User.status == UserStatus.APPROVED)
    )


def list_contacts(owner_id: UUID, search_text: str, page_request: PageRequest) -> Page[Contact]:
    statement = select_contacts(owner_id)
    if search_text:
        columns = (Contact.display_name, Contact.paid_name)
        conditions = [match_search_text(column, search_text) for column in columns]
        digits = "".join(filter(str.isdigit, search_text))
        if digits and not any(character.isalpha() for character in search_text):
            conditions.append(Contact.phone.contains(digits))
        statement = statement.where(or_(*conditions))
    return fetch_page(statement, [Contact.sort_name, Contact.id], page_request, is_descending=False)


def get_contact(owner_id: UUID, contact_id: UUID) -> Contact:
    contact = db.session.scalar(select_contacts(owner_id).where(Contact.id == contact_id))
    if contact is None:
        raise NotFoundError(f"owner_id={owner_id} has no contact_id={contact_id}")
    return contact


def add_paid_contact(owner_id: UUID, paid_user: User) -> None:
    values = {"owner_id": owner_id, "contact_user_id": paid_user.id, "paid_name": paid_user.name}
    db.session.connection().execute(UPSERT_PAID_CONTACT, values)


def delete_user_contacts(user_id: UUID) -> None:
    db.session.execute(delete(Contact).where(Contact.owner_id == user_id))
    db.session.execute(delete(ContactSync).where(ContactSync.user_id == user_id))
