from ciranda.errors import CodedError, ConflictError, NotFoundError


class RequestAmountOutOfRangeError(CodedError):
    code = "support_amount_out_of_range"

    def __init__(self, amount_cents: int, minimum_cents: int, maximum_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} is outside {minimum_cents}..{maximum_cents}",
            minimum_cents=minimum_cents,
            maximum_cents=maximum_cents,
        )


class RequestAlreadyRunningError(ConflictError):
    code = "support_request_running"


class RateChangedError(ConflictError):
    code = "support_rate_changed"


class RequestUnavailableError(NotFoundError):
    """The request does not exist, or is no longer open and the user has no part in it."""

    code = "support_request_unavailable"


class RequestNotOpenError(ConflictError):
    code = "support_request_not_open"


class OwnRequestError(CodedError):
    code = "support_own_request"


class ShareTooSmallError(CodedError):
    code = "support_share_too_small"

    def __init__(self, amount_cents: int, minimum_cents: int) -> None:
        super().__init__(f"amount_cents={amount_cents} < minimum_cents={minimum_cents}", minimum_cents=minimum_cents)


class AllowanceUsedError(CodedError):
    code = "support_allowance_used"


class ShareAboveAllowanceError(CodedError):
    code = "support_share_above_allowance"

    def __init__(self, amount_cents: int, maximum_cents: int) -> None:
        super().__init__(
            f"amount_cents={amount_cents} > maximum_cents={maximum_cents}",
            maximum_cents=maximum_cents,
            valid_amounts_cents=[maximum_cents],
        )


class ShareAboveRemainderError(ShareAboveAllowanceError):
    code = "support_share_above_remainder"


class ShareLeavesSmallRemainderError(CodedError):
    code = "support_share_small_remainder"

    def __init__(self, amount_cents: int, valid_amounts_cents: list[int]) -> None:
        super().__init__(
            f"amount_cents={amount_cents} leaves less than one share; valid_amounts_cents={valid_amounts_cents}",
            valid_amounts_cents=valid_amounts_cents,
        )


class RepaymentChangedError(ConflictError):
    """The installment was paid meanwhile, or the amount that the user saw is no longer the amount owed."""

    code = "support_repayment_changed"
