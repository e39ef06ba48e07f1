from typing import Any
from uuid import UUID

from sqlalchemy import select
from werkzeug.test import TestResponse

from ciranda.database import db
from ciranda.modules.withdrawals.models import ConfirmationAttempt, DisputeStatus, WithdrawalCode, WithdrawalDispute
from dev.fakes.cash_network import SAMPLE_CASH_POINT_ID, SAMPLE_CASH_POINT_NAME, generate_reference
from dev.fakes.registry import get_fake_partners
from dev.simulator.actions import SimulatorError, SimulatorRequest, action, get_user_by_phone

LISTED_WITHDRAWAL_COUNT = 5


class ConfirmWithdrawalRequest(SimulatorRequest):
    phone: str
    code: str
    amount_cents: int
    cash_point_id: str = SAMPLE_CASH_POINT_ID
    cash_point_name: str = SAMPLE_CASH_POINT_NAME


class ReverseWithdrawalRequest(SimulatorRequest):
    reference: str
    amount_cents: int | None = None


class RejectDisputeRequest(SimulatorRequest):
    dispute_id: UUID


def load_context() -> dict[str, Any]:
    recent_withdrawals = (
        select(ConfirmationAttempt.reference, WithdrawalCode)
        .join(WithdrawalCode)
        .order_by(ConfirmationAttempt.created_at.desc())
        .limit(LISTED_WITHDRAWAL_COUNT)
    )
    return {
        "recent_withdrawals": db.session.execute(recent_withdrawals).all(),
        "open_disputes": db.session.scalars(select(WithdrawalDispute).filter_by(status=DisputeStatus.OPEN)).all(),
        "cash_point_id": SAMPLE_CASH_POINT_ID,
        "cash_point_name": SAMPLE_CASH_POINT_NAME,
    }


def require_success(response: TestResponse) -> None:
    if response.status_code >= 400:
        raise SimulatorError(f"The server answered {response.status_code} {response.get_json()['code']}.")


@action("/withdrawals/confirm")
def confirm_withdrawal(body: ConfirmWithdrawalRequest) -> dict[str, Any]:
    reference = generate_reference()
    response = get_fake_partners().cash_network.confirm_withdrawal(
        body.code.replace(" ", ""),
        get_user_by_phone(body.phone).cpf,
        body.amount_cents,
        cash_point_id=body.cash_point_id,
        cash_point_name=body.cash_point_name,
        reference=reference,
    )
    require_success(response)
    return {"message": f"Cash paid out. Reference {reference}.", "reference": reference}


@action("/withdrawals/reverse")
def reverse_withdrawal(body: ReverseWithdrawalRequest) -> dict[str, Any]:
    require_success(get_fake_partners().cash_network.reverse_withdrawal(body.reference, body.amount_cents))
    return {"message": "Withdrawal reversed."}


@action("/withdrawals/reject-dispute")
def reject_dispute(body: RejectDisputeRequest) -> dict[str, Any]:
    require_success(get_fake_partners().cash_network.reject_dispute(body.dispute_id))
    return {"message": "Dispute rejected."}
