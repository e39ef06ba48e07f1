from http import HTTPStatus
from uuid import UUID

from ciranda.errors import CodedError, RateLimitError, UnauthenticatedError


class ResendTooSoonError(RateLimitError):
    code = "code_resend_too_soon"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"a code was just sent, retry_after_seconds={retry_after_seconds}", retry_after_seconds=retry_after_seconds
        )


class CodeLimitReachedError(RateLimitError):
    code = "code_limit_reached"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"hourly code limit reached, retry_after_seconds={retry_after_seconds}",
            retry_after_seconds=retry_after_seconds,
            retry_after_minutes=-(-retry_after_seconds // 60),
        )


class SmsNotSentError(CodedError):
    code = "sms_not_sent"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, code_id: UUID) -> None:
        super().__init__(f"the SMS gateway did not confirm code_id={code_id}")


class WrongCodeError(UnauthenticatedError):
    code = "wrong_code"

    def __init__(self, attempts_remaining: int) -> None:
        super().__init__(f"wrong code, attempts_remaining={attempts_remaining}", attempts_remaining=attempts_remaining)


class CodeExpiredError(UnauthenticatedError):
    code = "code_expired"

    def __init__(self) -> None:
        super().__init__("the latest code is missing, expired, used or out of attempts")


class WrongEmailCodeError(CodedError):
    """422, because the app treats a 401 on a signed-in route as the end of its session."""

    code = "wrong_email_code"


class EmailCodeExpiredError(CodedError):
    code = "email_code_expired"


class VerificationExpiredError(UnauthenticatedError):
    code = "verification_expired"

    def __init__(self) -> None:
        super().__init__("verification_token is unknown, expired or used")
