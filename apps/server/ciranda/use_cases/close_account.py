"""A user closes the account. Its ledger records and its registration are kept."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.modules.accounts.service import list_accounts
from ciranda.modules.auth.device_sessions import revoke_all_device_sessions
from ciranda.modules.cards.service import cancel_cards
from ciranda.modules.cards.shortfalls import sum_shortfalls
from ciranda.modules.contacts.service import delete_user_contacts
from ciranda.modules.notifications.alerts import send_mail
from ciranda.modules.peer_support.obligations import get_open_request_cents, sum_lent_cents, sum_owed_cents
from ciranda.modules.pix.keys import remove_keys
from ciranda.modules.registration.service import withdraw_pending_registration
from ciranda.modules.transfers.money_requests import cancel_open_money_requests
from ciranda.modules.users.errors import AccountNotClosableError
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import verify_pin
from ciranda.modules.users.service import lock_user


@dataclass(frozen=True)
class ClosureBlocker:
    """Shown as the translation `closure_blockers.<code>`, formatted with `values`."""

    code: str
    values: dict[str, Any] = field(default_factory=dict)


def list_blockers(user: User) -> list[ClosureBlocker]:
    if user.status is UserStatus.BLOCKED:
        return [ClosureBlocker("user_blocked")]

    accounts = list_accounts(user.id)
    amounts_by_code = {
        "balance_left": sum(account.available_cents for account in accounts),
        "funds_held": sum(account.held_cents for account in accounts),
        "card_shortfall": sum_shortfalls(user.id),
        "support_request_open": get_open_request_cents(user.id),
        "support_owed": sum_owed_cents(user.id),
        "support_lent": sum_lent_cents(user.id),
    }
    return [ClosureBlocker(code, {"amount_cents": cents}) for code, cents in amounts_by_code.items() if cents > 0]


def close_account(user_id: UUID, pin: str) -> None:
    verify_pin(user_id, pin)
    user = lock_user(user_id)
    # Domain rows are locked before accounts. A blocker raises below, which rolls this back.
    cancel_services(user)
    accounts = ledger.lock_accounts([account.id for account in list_accounts(user_id)])
    blockers = list_blockers(user)
    if blockers:
        raise AccountNotClosableError(user_id, [blocker.code for blocker in blockers])

    for account in accounts.values():
        account.closed_at = get_current_time()
    if user.email is not None:
        send_mail(user, user.email, "account_closed")
    user.status = UserStatus.CLOSED
    user.is_phone_attached = False
    user.email = None
    revoke_all_device_sessions(user_id)


def cancel_services(user: User) -> None:
    withdraw_pending_registration(user.id)
    cancel_open_money_requests(user.id)
    delete_user_contacts(user.id)
    cancel_cards(user.id)
    remove_keys(user.id)
