from datetime import datetime
from uuid import UUID

from pydantic import Field

from ciranda.api.schemas import PageQuery, PageResponse, RequestModel, ResponseModel, SearchText

MAXIMUM_BATCH_SIZE = 500


class ContactQuery(PageQuery):
    search: SearchText = ""


class AddressBookEntryRequest(RequestModel):
    name: str = Field(max_length=80)
    phone: str = Field(max_length=40)


class ContactSyncRequest(RequestModel):
    # The same for every batch of one pass over the address book.
    sync_id: UUID
    entries: list[AddressBookEntryRequest] = Field(max_length=MAXIMUM_BATCH_SIZE)
    is_last_batch: bool


class ContactResponse(ResponseModel):
    id: UUID
    display_name: str
    # The number in the address book. A contact who was only paid has none.
    phone: str | None


class ContactPage(PageResponse[ContactResponse]):
    pass


class ContactSyncResponse(ResponseModel):
    synced_at: datetime | None
    contact_count: int
