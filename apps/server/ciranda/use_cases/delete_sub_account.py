from uuid import UUID

from ciranda.modules.accounts.sub_accounts import close_sub_account
from ciranda.modules.cards import service as cards
from ciranda.modules.users.service import lock_user


def close_sub_account_and_cards(user_id: UUID, account_id: UUID) -> None:
    close_sub_account(lock_user(user_id), account_id)
    cards.cancel_cards(user_id, account_id=account_id)
