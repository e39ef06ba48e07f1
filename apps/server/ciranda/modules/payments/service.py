"""The one path of every request that moves money or creates a resource."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from ciranda.database import db
from ciranda.modules.payments.idempotency import IdempotentRequest, Outcome, find_outcome, run_once
from ciranda.modules.payments.models import PartnerPayment, PaymentStatus
from ciranda.modules.payments.partner_payments import send_partner_payment
from ciranda.modules.users.models import User
from ciranda.modules.users.pin import lock_user_unless_pin_locked, verify_pin
from ciranda.modules.users.service import lock_user, require_approved

# Receives the locked user. It runs inside one database transaction, so it must not commit or call a partner.
Operation = Callable[[User], Outcome]


@dataclass(frozen=True)
class PaymentResult:
    transaction_id: UUID | None
    resource_id: UUID | None
    status: PaymentStatus


def execute_payment(request: IdempotentRequest, pin: str, operation: Operation) -> PaymentResult:
    """Replay a known key; otherwise check the user and the PIN, run `operation`, and send it to its partner."""
    known_outcome = find_outcome(request)
    if known_outcome is not None:
        return build_payment_result(known_outcome)

    require_approved(request.user)
    verify_pin(request.user.id, pin)
    outcome = run_once(request, lambda: operation(lock_approved_user(request.user.id)))
    if outcome.partner_transfer_id is not None:
        send_partner_payment(outcome.partner_transfer_id, is_payer_waiting=True)
    return build_payment_result(outcome)


def execute_internal_movement(request: IdempotentRequest, operation: Operation) -> PaymentResult:
    """Move money between the user's own accounts. It needs no PIN, but a PIN lock stops it."""

    def run_operation() -> Outcome:
        user = lock_user_unless_pin_locked(request.user.id)
        require_approved(user)
        return operation(user)

    return build_payment_result(run_once(request, run_operation))


def create_resource_once(request: IdempotentRequest, create: Callable[[User], UUID], *, pin: str | None = None) -> UUID:
    """Return the id that `create` returned for this key. `create` receives the locked user and checks the status."""
    outcome = find_outcome(request)
    if outcome is None:
        if pin is not None:
            verify_pin(request.user.id, pin)
        outcome = run_once(request, lambda: Outcome(resource_id=create(lock_user(request.user.id))))
    if outcome.resource_id is None:
        raise ValueError(f"key={request.key} has no resource_id")
    return outcome.resource_id


def lock_approved_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    require_approved(user)
    return user


def build_payment_result(outcome: Outcome) -> PaymentResult:
    status = PaymentStatus.COMPLETED
    if outcome.partner_transfer_id is not None:
        status = db.session.get_one(PartnerPayment, outcome.partner_transfer_id, populate_existing=True).status
    return PaymentResult(outcome.transaction_id, outcome.resource_id, status)
