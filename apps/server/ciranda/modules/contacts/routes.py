from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.rate_limits import limiter
from ciranda.modules.contacts import service, sync
from ciranda.modules.contacts.schemas import (
    ContactPage,
    ContactQuery,
    ContactSyncRequest,
    ContactSyncResponse,
)

blueprint = Blueprint("contacts", __name__)

# Counted in numbers, not in requests.
SYNC_RATE_LIMIT = "20000 per day"


@blueprint.get("/contacts")
@endpoint()
def list_contacts(query: ContactQuery) -> ContactPage:
    """List the user's contacts by name. `search` matches a name or part of a number."""
    return ContactPage.model_validate(service.list_contacts(get_current_user().id, query.search, query.page_request))


@blueprint.get("/contacts/sync")
@endpoint()
def get_contact_sync() -> ContactSyncResponse:
    """Return when the address book was last synced, which is null while sync is off."""
    return ContactSyncResponse.model_validate(sync.get_sync_status(get_current_user().id))


@blueprint.post("/contacts/sync")
@endpoint()
def sync_contacts(json: ContactSyncRequest) -> ContactSyncResponse:
    """Match one batch of the address book with our users."""
    user_id = get_current_user().id
    entries = [sync.AddressBookEntry(entry.name, entry.phone) for entry in json.entries]
    with limiter.limit(SYNC_RATE_LIMIT, key_func=lambda: str(user_id), cost=max(len(entries), 1)):
        sync.sync_batch(user_id, json.sync_id, entries, is_last_batch=json.is_last_batch)
    return ContactSyncResponse.model_validate(sync.get_sync_status(user_id))


@blueprint.delete("/contacts/sync")
@endpoint()
def disable_contact_sync() -> None:
    """Turn sync off and delete what it stored."""
    sync.disable_sync(get_current_user().id)
