"""Reminders, automatic debits and late installments."""

from collections.abc import Sequence
from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_date, get_current_time
from ciranda.database import db
from ciranda.ledger.models import Account, AccountKind
from ciranda.modules.accounts.service import list_accounts
from ciranda.modules.notifications.alerts import send_notification_by_sms
from ciranda.modules.notifications.models import Notification
from ciranda.modules.peer_support.models import Installment, SupportRequest
from ciranda.modules.peer_support.participants import notify_requester, notify_supporters
from ciranda.modules.peer_support.repayment import settle_installments, update_repayment_status
from ciranda.modules.peer_support.requests import lock_request
from ciranda.modules.users.models import UserStatus
from ciranda.modules.users.service import lock_user


def remind_requester(installment_id: UUID) -> None:
    installment = db.session.get_one(Installment, installment_id)
    request = lock_request(installment.request_id)
    db.session.refresh(installment)
    if installment.paid_at is not None or installment.reminded_at is not None:
        return
    installment.reminded_at = get_current_time()
    send_notification_by_sms(notify_about_installment(request, installment, "support_installment_due"))


def collect_due_installments(request_id: UUID) -> None:
    """Debit the due installments, oldest first and each in full, and mark those that remain unpaid."""
    requester = lock_user(db.session.get_one(SupportRequest, request_id).requester_id)
    request = lock_request(request_id)
    if requester.status is not UserStatus.APPROVED:
        return

    accounts = lock_debit_accounts(request)
    current_date = get_current_date()
    is_oldest_unpaid = True
    for installment in request.unpaid_installments:
        if installment.due_date > current_date:
            break
        debits = plan_debits(accounts, installment.amount_cents) if is_oldest_unpaid else None
        if debits is None:
            is_oldest_unpaid = False
            record_missed_debit(request, installment)
        else:
            settle_installments(request, [installment], debits)


def lock_debit_accounts(request: SupportRequest) -> list[Account]:
    """Return the accounts to debit, in order. Every account of the repayment is locked in the same statement."""
    kinds = [AccountKind.MAIN, AccountKind.SALARY] if request.allows_salary_debit else [AccountKind.MAIN]
    owned_accounts = list_accounts(request.requester_id)
    accounts = [account for kind in kinds for account in owned_accounts if account.kind is kind]
    share_account_ids = [share.account_id for share in request.shares]
    ledger.lock_accounts([request.escrow_account_id, *(account.id for account in accounts), *share_account_ids])
    return accounts


def plan_debits(accounts: Sequence[Account], amount_cents: int) -> dict[UUID, int] | None:
    """Return how much to take from each account, or None when together they are short."""
    debits: dict[UUID, int] = {}
    for account in accounts:
        debit_cents = min(account.available_cents, amount_cents - sum(debits.values()))
        if debit_cents > 0:
            debits[account.id] = debit_cents
    return debits if sum(debits.values()) == amount_cents else None


def record_missed_debit(request: SupportRequest, installment: Installment) -> None:
    if installment.due_date == get_current_date():
        if installment.debit_failed_at is None:
            installment.debit_failed_at = get_current_time()
            notify_about_installment(request, installment, "support_debit_failed")
    elif installment.late_at is None:
        installment.late_at = request.last_late_at = get_current_time()
        update_repayment_status(request)
        notify_about_installment(request, installment, "support_installment_late")
        notify_supporters(request, "support_share_late")


def notify_about_installment(request: SupportRequest, installment: Installment, kind: str) -> Notification:
    return notify_requester(request, kind, amount_cents=installment.amount_cents, due_date=installment.due_date)
