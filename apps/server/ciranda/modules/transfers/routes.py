from flask import Blueprint

from ciranda.api.authentication import get_current_user
from ciranda.api.endpoint import endpoint
from ciranda.api.idempotency import get_idempotent_request
from ciranda.api.payment_endpoint import payment_endpoint
from ciranda.api.rate_limits import limiter
from ciranda.context import get_partners
from ciranda.database import db
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.payments.service import PaymentResult, execute_payment
from ciranda.modules.transfers import lookups, pix_transfers, recipients, service
from ciranda.modules.transfers.bank_accounts import parse_bank_account
from ciranda.modules.transfers.models import Recipient
from ciranda.modules.transfers.schemas import (
    InstitutionListResponse,
    P2pTransferRequest,
    PixTransferRequest,
    RecentRecipientListResponse,
    RecipientLookupRequest,
    RecipientResponse,
)
from ciranda.modules.users.models import User
from ciranda.modules.users.service import require_approved

blueprint = Blueprint("transfers", __name__)

# A lookup reveals a name and part of a CPF.
LOOKUP_RATE_LIMIT = "20 per minute; 200 per day"


@blueprint.post("/p2p")
@payment_endpoint
def send_p2p_transfer(json: P2pTransferRequest) -> PaymentResult:
    """Send money to another user, with no fee."""

    def send_transfer(sender: User) -> Outcome:
        if json.recipient_id is not None:
            return service.send_to_recipient(sender, json.recipient_id, json.get_terms())
        return service.send_to_phone(sender, json.phone or "", json.get_terms())

    return execute_payment(get_idempotent_request(), json.pin, send_transfer)


@blueprint.post("/pix/transfers")
@payment_endpoint
def send_pix_transfer(json: PixTransferRequest) -> PaymentResult:
    """Send a Pix to the key, BR Code or bank account of a lookup."""
    return execute_payment(
        get_idempotent_request(),
        json.pin,
        lambda sender: pix_transfers.send_pix(sender, json.recipient_id, json.get_terms()),
    )


@blueprint.post("/recipients/lookup")
@endpoint()
def look_up_recipient(json: RecipientLookupRequest) -> RecipientResponse:
    """Find who would receive a transfer. The id pays once, within 30 minutes."""
    sender = get_current_user()
    require_approved(sender)
    with limiter.limit(LOOKUP_RATE_LIMIT, key_func=lambda: str(sender.id)):
        recipient = run_lookup(sender, json)
    is_first_time = recipients.is_first_payment(sender.id, recipient.tax_id_digest)
    return RecipientResponse.model_validate(recipient).model_copy(update={"is_first_time": is_first_time})


@blueprint.get("/recipients/recent")
@endpoint()
def list_recent_recipients() -> RecentRecipientListResponse:
    """List the people whom the user paid last."""
    items = recipients.list_recent_recipients(get_current_user().id)
    return RecentRecipientListResponse.model_validate({"items": items})


@blueprint.get("/pix/institutions")
@endpoint()
def list_institutions() -> InstitutionListResponse:
    """List the institutions that take part in Pix, by name."""
    # Ends the transaction that authentication opened, before the partner call.
    db.session.commit()
    institutions = sorted(get_partners().pix.list_institutions(), key=lambda institution: institution.name.casefold())
    return InstitutionListResponse.model_validate({"items": institutions})


def run_lookup(sender: User, request: RecipientLookupRequest) -> Recipient:
    if request.contact_id is not None:
        return lookups.look_up_contact(sender, request.contact_id)
    if request.recent_recipient_id is not None:
        return lookups.repeat_lookup(sender, request.recent_recipient_id)
    if (account := request.bank_account) is not None:
        bank_account = parse_bank_account(account.ispb, account.branch, account.number, account.type, account.tax_id)
        return lookups.look_up_bank_account(sender, bank_account)
    return lookups.look_up_text(sender, request.text or "", request.key_type)
