from uuid import UUID

from ciranda.errors import CodedError, ConflictError, RateLimitError


class WithdrawalAmountError(CodedError):
    code = "withdrawal_amount_invalid"

    def __init__(self, amount_cents: int, minimum_cents: int, multiple_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} is below minimum_cents={minimum_cents} "
            f"or is not a multiple of multiple_cents={multiple_cents}",
            minimum_cents=minimum_cents,
            multiple_cents=multiple_cents,
        )


class WithdrawalLimitError(CodedError):
    code = "withdrawal_limit_exceeded"

    def __init__(self, amount_cents: int, remaining_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} exceeds today's remaining_cents={remaining_cents}",
            remaining_cents=remaining_cents,
        )


class WithdrawalCodeActiveError(ConflictError):
    code = "withdrawal_code_active"

    def __init__(self, account_id: UUID) -> None:
        super().__init__(f"account_id={account_id} already has an active withdrawal code")


class WithdrawalCodeUsedError(ConflictError):
    code = "withdrawal_code_used"

    def __init__(self, withdrawal_code_id: UUID) -> None:
        super().__init__(f"withdrawal_code_id={withdrawal_code_id} was already used")


class ConfirmationMismatchError(CodedError):
    """The one answer to every mismatch, so that a caller cannot learn which value was right."""

    code = "withdrawal_not_confirmed"

    def __init__(self, reference: str) -> None:
        super().__init__(f"reference={reference} matches no active withdrawal code")


class ConfirmationAttemptLimitError(RateLimitError):
    code = "withdrawal_attempts_exceeded"


class ReferenceReusedError(ConflictError):
    code = "reference_reused"

    def __init__(self, reference: str) -> None:
        super().__init__(f"reference={reference} was used for a different request")


class WithdrawalNotDisputableError(ConflictError):
    code = "withdrawal_not_disputable"

    def __init__(self, transaction_id: UUID) -> None:
        super().__init__(f"transaction_id={transaction_id} is not a withdrawal with an unreversed amount")
