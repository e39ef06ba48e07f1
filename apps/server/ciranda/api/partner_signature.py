"""Authentication of the calls that partners make to this server."""

import hmac
from collections.abc import Callable
from typing import Literal

from flask import request
from pydantic import SecretStr

from ciranda.context import get_current_time, get_settings
from ciranda.errors import UnauthenticatedError

PartnerName = Literal["pix", "bill_service", "cash_network", "card_issuer"]

TIMESTAMP_HEADER = "X-Signature-Timestamp"
SIGNATURE_HEADER = "X-Signature"
MAXIMUM_CLOCK_SKEW_SECONDS = 300


def compute_signature(partner_name: PartnerName, timestamp: int, path: str, body: bytes) -> str:
    secret: SecretStr = getattr(get_settings(), f"{partner_name}_webhook_secret")
    signed_content = f"{timestamp}.{path}.".encode() + body
    return hmac.new(secret.get_secret_value().encode(), signed_content, "sha256").hexdigest()


def require_signature(partner_name: PartnerName) -> Callable[[], None]:
    """Return an `authenticate` function for `endpoint` that accepts only requests signed by `partner_name`."""

    def verify_signature() -> None:
        timestamp = request.headers.get(TIMESTAMP_HEADER, 0, type=int)
        if abs(int(get_current_time().timestamp()) - timestamp) > MAXIMUM_CLOCK_SKEW_SECONDS:
            raise UnauthenticatedError(f"{TIMESTAMP_HEADER} is missing or stale for partner={partner_name}")

        expected_signature = compute_signature(partner_name, timestamp, request.path, request.get_data())
        if not hmac.compare_digest(request.headers.get(SIGNATURE_HEADER, "").encode(), expected_signature.encode()):
            raise UnauthenticatedError(f"{SIGNATURE_HEADER} is invalid for partner={partner_name}")

    return verify_signature
