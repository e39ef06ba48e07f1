from datetime import datetime

from pydantic import Field

from ciranda.api.schemas import MAXIMUM_AMOUNT_CENTS, Pin, RequestModel, ResponseModel
from ciranda.modules.limits.periods import LimitPeriod


class LimitChangeRequest(RequestModel):
    period: LimitPeriod
    limit_cents: int = Field(strict=True, ge=0, le=MAXIMUM_AMOUNT_CENTS)
    # Needed for an increase.
    pin: Pin | None = None


class LimitResponse(ResponseModel):
    period: LimitPeriod
    limit_cents: int
    used_cents: int
    remaining_cents: int
    # False for the night limit during the daytime.
    is_active: bool
    resets_at: datetime
    pending_limit_cents: int | None
    pending_effective_at: datetime | None


class LimitListResponse(ResponseModel):
    items: list[LimitResponse]
    maximum_limit_cents: int
