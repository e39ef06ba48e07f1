"""Paying installments. The money passes through the escrow account to the supporters in one ledger call."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from ciranda import ledger
from ciranda.clock import convert_to_business_date
from ciranda.context import get_current_date, get_current_time
from ciranda.ledger.models import TransactionType
from ciranda.modules.accounts.service import get_paying_account
from ciranda.modules.payments.idempotency import Outcome
from ciranda.modules.peer_support.errors import RepaymentChangedError
from ciranda.modules.peer_support.installment_parts import assign_installment_parts, sum_parts_by_share
from ciranda.modules.peer_support.models import Installment, SupportRequest, SupportRequestStatus
from ciranda.modules.peer_support.participants import (
    build_requester_entry,
    build_supporter_entry,
    notify_requester,
    notify_supporters,
)
from ciranda.modules.peer_support.requests import lock_own_request
from ciranda.modules.peer_support.schedule import round_to_cents
from ciranda.modules.users.models import User


def pay_next_installment(requester: User, *, request_id: UUID, number: int, account_id: UUID | None = None) -> Outcome:
    """`number` is the installment that the user saw, so that a debit made meanwhile does not pay the one after it."""
    request = lock_own_request(requester.id, request_id)
    installments = request.unpaid_installments[:1]
    if not installments or installments[0].number != number:
        raise RepaymentChangedError(f"number={number} is not the next unpaid installment of request_id={request_id}")

    paying_account = get_paying_account(requester.id, account_id)
    return settle_installments(request, installments, {paying_account.id: installments[0].amount_cents})


def calculate_payoff_part_cents(request: SupportRequest, installment: Installment) -> int:
    """Return the installment's principal, plus its interest in proportion to the days of its month that have passed."""
    if installment.number == 1:
        start_date = convert_to_business_date(installment.created_at)
    else:
        start_date = request.installments[installment.number - 2].due_date
    day_count = (installment.due_date - start_date).days
    elapsed_day_count = min(max((get_current_date() - start_date).days, 0), day_count)
    interest_cents = installment.amount_cents - installment.principal_cents
    return installment.principal_cents + round_to_cents(Decimal(interest_cents * elapsed_day_count) / day_count)


def calculate_payoff_cents(request: SupportRequest) -> int:
    return sum(calculate_payoff_part_cents(request, installment) for installment in request.unpaid_installments)


def pay_off_request(requester: User, *, request_id: UUID, amount_cents: int, account_id: UUID | None = None) -> Outcome:
    request = lock_own_request(requester.id, request_id)
    installments = request.unpaid_installments
    for installment in installments:
        installment.amount_cents = calculate_payoff_part_cents(request, installment)
    payoff_cents = sum(installment.amount_cents for installment in installments)
    if amount_cents != payoff_cents:
        raise RepaymentChangedError(f"amount_cents={amount_cents} is not payoff_cents={payoff_cents}")

    assign_installment_parts(request)
    return settle_installments(request, installments, {get_paying_account(requester.id, account_id).id: payoff_cents})


def settle_installments(
    request: SupportRequest, installments: Sequence[Installment], debit_cents_by_account_id: Mapping[UUID, int]
) -> Outcome:
    cents_by_share_id = sum_parts_by_share(installments)
    details = describe_installments(request, installments)
    transfers = ledger.post_transfers(
        [
            *build_debit_instructions(request, debit_cents_by_account_id, details),
            *build_payout_instructions(request, cents_by_share_id, details),
        ]
    )

    current_time = get_current_time()
    for installment in installments:
        installment.paid_at = current_time
    for share in request.shares:
        share.returned_cents += cents_by_share_id[share.id]
    update_repayment_status(request)

    kind = "support_repaid" if request.status is SupportRequestStatus.REPAID else "support_installment_paid"
    notify_requester(request, kind, amount_cents=sum(debit_cents_by_account_id.values()), number=installments[0].number)
    notify_supporters(request, "support_repayment_received", cents_by_share_id)
    return Outcome(transaction_id=transfers[0].debit_transaction_id, resource_id=request.id)


def describe_installments(request: SupportRequest, installments: Sequence[Installment]) -> dict[str, int]:
    """Return the receipt's details. A payoff covers several installments and names none."""
    if len(installments) > 1:
        return {}
    return {"installment_number": installments[0].number, "installment_count": request.installment_count}


def build_debit_instructions(
    request: SupportRequest, cents_by_account_id: Mapping[UUID, int], details: Mapping[str, int]
) -> list[ledger.TransferInstruction]:
    return [
        ledger.TransferInstruction(
            source_account_id=account_id,
            destination_account_id=request.escrow_account_id,
            amount_cents=amount_cents,
            debit_entry=build_requester_entry(TransactionType.REPAYMENT, request, **details),
        )
        for account_id, amount_cents in cents_by_account_id.items()
    ]


def build_payout_instructions(
    request: SupportRequest, cents_by_share_id: Mapping[UUID, int], details: Mapping[str, int]
) -> list[ledger.TransferInstruction]:
    return [
        ledger.TransferInstruction(
            source_account_id=request.escrow_account_id,
            destination_account_id=share.account_id,
            amount_cents=cents_by_share_id[share.id],
            credit_entry=build_supporter_entry(TransactionType.REPAYMENT, request, **details),
        )
        for share in request.shares
    ]


def update_repayment_status(request: SupportRequest) -> None:
    if not request.unpaid_installments:
        request.status = SupportRequestStatus.REPAID
    elif any(installment.late_at is not None for installment in request.unpaid_installments):
        request.status = SupportRequestStatus.LATE
    else:
        request.status = SupportRequestStatus.ACTIVE
