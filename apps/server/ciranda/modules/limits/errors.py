from datetime import datetime

from ciranda.errors import CodedError
from ciranda.modules.limits.periods import LimitPeriod


class LimitExceededError(CodedError):
    def __init__(self, period: LimitPeriod, amount_cents: int, remaining_cents: int, resets_at: datetime) -> None:
        super().__init__(
            f"amount_cents={amount_cents} exceeds remaining_cents={remaining_cents} of period={period}",
            remaining_cents=remaining_cents,
            resets_at=resets_at,
        )
        self.code = f"{period}_limit_exceeded"


class LimitTooHighError(CodedError):
    code = "limit_too_high"

    def __init__(self, limit_cents: int, maximum_cents: int) -> None:
        super().__init__(
            f"limit_cents={limit_cents} exceeds maximum_cents={maximum_cents}", maximum_cents=maximum_cents
        )


class IncreaseNeedsPinError(CodedError):
    code = "limit_increase_needs_pin"

    def __init__(self, limit_cents: int, current_cents: int) -> None:
        super().__init__(f"limit_cents={limit_cents} exceeds current_cents={current_cents}, and pin is missing")
