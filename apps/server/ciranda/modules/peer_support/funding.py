"""Funding a request. The last share credits the requester in the same database transaction."""

from dataclasses import asdict
from uuid import UUID

from ciranda import ledger
from ciranda.context import get_current_date
from ciranda.database import db
from ciranda.ledger.models import Account, AccountKind, TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.service import get_main_account, get_paying_account
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.peer_support.installment_parts import assign_installment_parts
from ciranda.modules.peer_support.models import Installment, SupportRequest, SupportRequestStatus, SupportShare
from ciranda.modules.peer_support.participants import (
    build_requester_entry,
    build_supporter_entry,
    notify_requester,
    notify_supporters,
)
from ciranda.modules.peer_support.requests import lock_request
from ciranda.modules.peer_support.schedule import build_schedule
from ciranda.modules.peer_support.share_rules import validate_share
from ciranda.modules.users.models import User


def fund_request(supporter: User, *, request_id: UUID, amount_cents: int, account_id: UUID | None = None) -> Outcome:
    request = lock_request(request_id)
    validate_share(request, supporter.id, amount_cents)
    paying_account = get_paying_account(supporter.id, account_id)

    request.funded_cents += amount_cents
    instructions = [build_share_instruction(request, paying_account.id, amount_cents)]
    if request.funded_cents == request.amount_cents:
        request.status = SupportRequestStatus.FUNDED
        instructions.append(build_credit_instruction(request))
    share_transfer = ledger.post_transfers(instructions)[0]

    share = SupportShare(
        supporter_id=supporter.id,
        account_id=choose_return_account(supporter, paying_account).id,
        transfer_id=share_transfer.transfer_id,
        amount_cents=amount_cents,
    )
    request.shares.append(share)
    db.session.flush()

    if request.status is SupportRequestStatus.FUNDED:
        activate_request(request)
    else:
        notify_requester(
            request, "support_share_received", amount_cents=amount_cents, remaining_cents=request.remaining_cents
        )
        publish_refetch(supporter.id, Topic.SUPPORT)
    return Outcome(transaction_id=share_transfer.debit_transaction_id, resource_id=share.id)


def choose_return_account(supporter: User, paying_account: Account) -> Account:
    """Only a salary deposit may credit a salary account."""
    return get_main_account(supporter.id) if paying_account.kind is AccountKind.SALARY else paying_account


def build_share_instruction(request: SupportRequest, account_id: UUID, amount_cents: int) -> ledger.TransferInstruction:
    return ledger.TransferInstruction(
        source_account_id=account_id,
        destination_account_id=request.escrow_account_id,
        amount_cents=amount_cents,
        debit_entry=build_supporter_entry(TransactionType.SUPPORT_OUT, request),
    )


def build_credit_instruction(request: SupportRequest) -> ledger.TransferInstruction:
    return ledger.TransferInstruction(
        source_account_id=request.escrow_account_id,
        destination_account_id=get_main_account(request.requester_id).id,
        amount_cents=request.amount_cents,
        credit_entry=build_requester_entry(TransactionType.SUPPORT_IN, request),
    )


def activate_request(request: SupportRequest) -> None:
    schedule = build_schedule(request.amount_cents, request.monthly_rate, request.installment_count, get_current_date())
    request.installments = [Installment(**asdict(installment)) for installment in schedule]
    request.status = SupportRequestStatus.ACTIVE
    db.session.flush()
    assign_installment_parts(request)
    notify_requester(request, "support_funded", amount_cents=request.amount_cents, due_date=schedule[0].due_date)
    notify_supporters(request, "support_share_active")
