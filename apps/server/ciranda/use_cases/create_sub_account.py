from uuid import UUID

from ciranda.database import db
from ciranda.ledger.models import Account
from ciranda.modules.accounts.sub_accounts import SubAccountFields, open_sub_account
from ciranda.modules.cards import service as cards
from ciranda.modules.cards.issuer_sync import sync_card_in_background
from ciranda.modules.payments.idempotency import IdempotentRequest
from ciranda.modules.payments.service import create_resource_once
from ciranda.modules.users.models import User


def create_sub_account_once(
    request: IdempotentRequest, fields: SubAccountFields, card_holder_name: str | None
) -> Account:
    """Create the sub-account and its optional virtual card together, or neither."""

    def open_account_and_card(user: User) -> UUID:
        account = open_sub_account(user, fields)
        if card_holder_name is not None:
            sync_card_in_background(cards.request_card(user, account.id, card_holder_name))
        return account.id

    return db.session.get_one(Account, create_resource_once(request, open_account_and_card))
