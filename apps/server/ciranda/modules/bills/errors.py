from ciranda.errors import CodedError, ConflictError


class BillNotRegisteredError(CodedError):
    code = "bill_not_registered"


class BillCancelledError(CodedError):
    code = "bill_cancelled"


class BillAlreadyPaidError(ConflictError):
    """`details` has `transaction_id` when the same user paid it."""

    code = "bill_already_paid"


class BillProcessingError(ConflictError):
    """`details` has `transaction_id` when the same user is paying it."""

    code = "bill_processing"


class BillQuoteExpiredError(ConflictError):
    code = "bill_quote_expired"


class BillAmountMismatchError(CodedError):
    code = "bill_amount_mismatch"

    def __init__(self, amount_cents: int, total_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} is not the quoted total_cents={total_cents}", total_cents=total_cents
        )
