from uuid import UUID

from ciranda.errors import CodedError, ConflictError
from ciranda.ledger.models import TransferStatus


class InsufficientFundsError(CodedError):
    code = "insufficient_funds"

    def __init__(self, amount_cents: int, available_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} exceeds available_cents={available_cents}",
            available_cents=available_cents,
            shortfall_cents=amount_cents - available_cents,
        )


class AccountClosedError(ConflictError):
    code = "account_closed"

    def __init__(self, account_id: UUID) -> None:
        super().__init__(f"account_id={account_id} is closed")


class TransferStatusError(ConflictError):
    code = "transfer_status_changed"

    def __init__(self, transfer_id: UUID, status: TransferStatus, expected_status: TransferStatus) -> None:
        super().__init__(f"transfer_id={transfer_id} has status={status}, not expected_status={expected_status}")


class RefundExceedsOriginalError(CodedError):
    code = "refund_exceeds_original"

    def __init__(self, amount_cents: int, refundable_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} exceeds refundable_cents={refundable_cents}",
            refundable_cents=refundable_cents,
        )
