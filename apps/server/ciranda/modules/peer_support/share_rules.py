"""How much one supporter may give to a request."""

from uuid import UUID

from ciranda.modules.peer_support.errors import (
    AllowanceUsedError,
    OwnRequestError,
    RequestNotOpenError,
    ShareAboveAllowanceError,
    ShareAboveRemainderError,
    ShareLeavesSmallRemainderError,
    ShareTooSmallError,
)
from ciranda.modules.peer_support.models import SupportRequest
from ciranda.modules.peer_support.requests import is_accepting_shares
from ciranda.modules.users.models import UserStatus

MINIMUM_SHARE_CENTS = 1_000
MAXIMUM_SUPPORTER_PERCENT = 30


def sum_own_shares(request: SupportRequest, supporter_id: UUID) -> int:
    return sum(share.amount_cents for share in request.shares if share.supporter_id == supporter_id)


def calculate_allowance_cents(request: SupportRequest, supporter_id: UUID) -> int:
    return request.amount_cents * MAXIMUM_SUPPORTER_PERCENT // 100 - sum_own_shares(request, supporter_id)


def calculate_maximum_share_cents(request: SupportRequest, supporter_id: UUID) -> int:
    """Return the largest valid share, or 0 when there is none."""
    allowance_cents = calculate_allowance_cents(request, supporter_id)
    if request.remaining_cents <= allowance_cents:
        return request.remaining_cents
    maximum_cents = min(allowance_cents, request.remaining_cents - MINIMUM_SHARE_CENTS)
    return maximum_cents if maximum_cents >= MINIMUM_SHARE_CENTS else 0


def validate_share(request: SupportRequest, supporter_id: UUID, amount_cents: int) -> None:
    if request.requester_id == supporter_id:
        raise OwnRequestError(f"request_id={request.id} belongs to supporter_id={supporter_id}")
    if not is_accepting_shares(request) or request.requester.status is not UserStatus.APPROVED:
        raise RequestNotOpenError(f"request_id={request.id} accepts no shares")
    if amount_cents < MINIMUM_SHARE_CENTS:
        raise ShareTooSmallError(amount_cents, MINIMUM_SHARE_CENTS)

    maximum_cents = calculate_maximum_share_cents(request, supporter_id)
    if maximum_cents == 0:
        raise AllowanceUsedError(f"supporter_id={supporter_id} has no valid share left in request_id={request.id}")
    if amount_cents > maximum_cents == request.remaining_cents:
        raise ShareAboveRemainderError(amount_cents, maximum_cents)
    if amount_cents > calculate_allowance_cents(request, supporter_id):
        raise ShareAboveAllowanceError(amount_cents, maximum_cents)
    if 0 < request.remaining_cents - amount_cents < MINIMUM_SHARE_CENTS:
        nearest_amounts_cents = (request.remaining_cents - MINIMUM_SHARE_CENTS, request.remaining_cents)
        valid_amounts_cents = [
            cents for cents in nearest_amounts_cents if MINIMUM_SHARE_CENTS <= cents <= maximum_cents
        ]
        raise ShareLeavesSmallRemainderError(amount_cents, valid_amounts_cents)
