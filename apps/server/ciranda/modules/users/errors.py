from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from ciranda.errors import CodedError, ConflictError, ForbiddenError
from ciranda.modules.users.models import UserStatus


class UserNotApprovedError(ForbiddenError):
    code = "user_not_approved"

    def __init__(self, user_id: UUID, status: UserStatus) -> None:
        super().__init__(f"user_id={user_id} has status={status}")


class UserBlockedError(UserNotApprovedError):
    code = "user_blocked"


class WrongPinError(CodedError):
    code = "wrong_pin"

    def __init__(self, attempts_remaining: int) -> None:
        super().__init__(f"wrong PIN, attempts_remaining={attempts_remaining}", attempts_remaining=attempts_remaining)


class PinLockedError(CodedError):
    code = "pin_locked"
    status_code = HTTPStatus.LOCKED

    def __init__(self, locked_until: datetime) -> None:
        super().__init__(f"PIN is locked_until={locked_until.isoformat()}", locked_until=locked_until)


class WeakPinError(CodedError):
    code = "weak_pin"

    def __init__(self, field: str) -> None:
        super().__init__(f"field={field} is a repeat, a sequence or the birth date", field=field)


class UserStatusChangedError(ConflictError):
    code = "user_status_changed"

    def __init__(self, user_id: UUID, status: UserStatus, expected_status: UserStatus) -> None:
        super().__init__(f"user_id={user_id} has status={status}, not expected_status={expected_status}")


class AccountNotClosableError(ConflictError):
    code = "account_not_closable"

    def __init__(self, user_id: UUID, blocker_codes: list[str]) -> None:
        super().__init__(f"user_id={user_id} has blocker_codes={blocker_codes}", blocker_codes=blocker_codes)
