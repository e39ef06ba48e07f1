from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ciranda.database import Base, Entity

DISPLAY_NAME_SQL = "coalesce(address_book_name, paid_name)"
# Lower case and without accents, so that the order does not depend on the database's collation.
SORT_NAME_SQL = rf"lower(regexp_replace(NORMALIZE({DISPLAY_NAME_SQL}, NFD), '[\u0300-\u036f]', '', 'g'))"


class Contact(Entity):
    """Another user, whom the owner has in the phone's address book, has paid, or both."""

    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("owner_id", "contact_user_id"), Index(None, "owner_id", "sort_name", "id"))

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    contact_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The registered name. Set only by a payment, so that a sync cannot collect the names behind numbers.
    paid_name: Mapped[str | None]
    # The next three are set while the contact is in the address book.
    address_book_name: Mapped[str | None]
    phone: Mapped[str | None]
    sync_id: Mapped[UUID | None]
    display_name: Mapped[str] = mapped_column(Computed(DISPLAY_NAME_SQL, persisted=True))
    sort_name: Mapped[str] = mapped_column(Computed(SORT_NAME_SQL, persisted=True))


class ContactSync(Base):
    """Exists while the user has contacts sync turned on."""

    __tablename__ = "contact_syncs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    synced_at: Mapped[datetime]
