"""Reads the identity of a repeatable request."""

from hashlib import sha256
from typing import Any

from flask import request

from ciranda.api.authentication import get_current_user
from ciranda.modules.payments.idempotency import IdempotentRequest


def get_idempotent_request() -> IdempotentRequest:
    """Describe the current request. Its endpoint must be declared with `is_idempotent=True`."""
    validated: Any = vars(request)["context"]
    body = validated.json.model_dump_json(exclude={"pin"}) if validated.json else ""
    return IdempotentRequest(
        user=get_current_user(),
        key=validated.headers.idempotency_key,
        request_hash=sha256(f"{request.method} {request.path} {body}".encode()).hexdigest(),
    )
