"""Calls this server's partner routes as a partner would."""

from typing import Any

from flask import current_app
from pydantic_core import to_json
from werkzeug.test import TestResponse

from ciranda.api.partner_signature import SIGNATURE_HEADER, TIMESTAMP_HEADER, PartnerName, compute_signature
from ciranda.context import get_current_time


def build_signature_headers(partner_name: PartnerName, path: str, body: bytes) -> dict[str, str]:
    timestamp = int(get_current_time().timestamp())
    return {TIMESTAMP_HEADER: str(timestamp), SIGNATURE_HEADER: compute_signature(partner_name, timestamp, path, body)}


def post_as_partner(partner_name: PartnerName, path: str, payload: Any) -> TestResponse:
    body = to_json(payload)
    headers = build_signature_headers(partner_name, path, body)
    # A new application context gives the call its own database session, as a real request has.
    with current_app.app_context():
        return current_app.test_client().post(path, data=body, content_type="application/json", headers=headers)
