"""Base classes of coded errors.

The exception message is technical and goes to logs. The user's message is the translation `errors.<code>`,
formatted with `details`, which are also returned to the client.
"""

from http import HTTPStatus
from typing import Any


class CodedError(Exception):
    """A request that the business rules refuse."""

    code = "invalid_input"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.details = details


class UnauthenticatedError(CodedError):
    code = "unauthenticated"
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(CodedError):
    code = "forbidden"
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(CodedError):
    """The resource does not exist or belongs to another user."""

    code = "not_found"
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(CodedError):
    code = "conflict"
    status_code = HTTPStatus.CONFLICT


class TooLargeError(CodedError):
    code = "too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitError(CodedError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS
