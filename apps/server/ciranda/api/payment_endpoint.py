"""The decorator of every route that moves the user's money."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from ciranda.api.endpoint import FlaskView, endpoint
from ciranda.modules.payments.models import PaymentStatus
from ciranda.modules.payments.schemas import PaymentResponse
from ciranda.modules.payments.service import PaymentResult


def payment_endpoint(view: Callable[..., PaymentResult]) -> FlaskView:
    """Answer 202 while a partner has yet to decide the payment, and 200 otherwise."""

    @endpoint(is_idempotent=True, response_model=PaymentResponse, status_codes=(HTTPStatus.OK, HTTPStatus.ACCEPTED))
    @wraps(view)
    def run_view(*args: Any, **kwargs: Any) -> tuple[PaymentResponse, int]:
        result = view(*args, **kwargs)
        status_code = HTTPStatus.ACCEPTED if result.status is PaymentStatus.PENDING else HTTPStatus.OK
        return PaymentResponse.model_validate(result), status_code

    return run_view
