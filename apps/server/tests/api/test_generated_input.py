"""Every route answers generated and hostile input with a response that openapi.json describes, and never a 500."""

import json
from urllib.parse import urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.fakes.partner_calls import build_signature_headers
from tests.support.client import build_headers
from tests.support.pix import create_pix_user
from tests.support.processes import SERVER_DIRECTORY
from tests.support.users import PIN

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
PARTNER_NAMES = {"bill-service": "bill_service", "card-issuer": "card_issuer", "cash-network": "cash_network"}
INVALID_VALUES = [
    None,
    [[]],
    {"a": "\x00"},
    -1,
    10**30,
    1.5,
    "",
    "a\x00",
    "9" * 5_000,
    "²٣\u202e💸",
    "0001-01-01",
    "9999-12-31",
]

DEEP_JSON = b"[" * 50_000

generate_cases = settings(
    max_examples=3,
    derandomize=True,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def send_case(client, user, case, query, body):
    path = case.formatted_path
    data = body if body is DEEP_JSON else json.dumps(body).encode()
    headers = build_headers(user)
    if path.startswith("/partners/"):
        headers |= build_signature_headers(PARTNER_NAMES.get(path.split("/")[2], "pix"), path, data)
    query_string = urlencode({name: value for name, value in query.items() if value is not None}, doseq=True)
    return client.open(
        path, method=case.method, query_string=query_string, data=data, content_type="application/json", headers=headers
    )


def list_variants(query, body):
    """Return the input as generated, and then with each field replaced by each invalid value."""
    variants = [(query, body)]
    variants += [(query | {name: value}, body) for name in query for value in INVALID_VALUES]
    variants += [(query, body | {name: value}) for name in body or () for value in INVALID_VALUES]
    return variants if body is None else [*variants, (query, DEEP_JSON)]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_route_answers_as_described(client, operation):
    user = create_pix_user(balance_cents=100_000)
    query_names = [parameter.name for parameter in operation.query]
    cases = []

    @generate_cases
    @given(operation.as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()

    for index, case in enumerate(cases):
        query = dict.fromkeys(query_names) | (case.query or {})
        body = case.body if case.media_type == "application/json" else None
        if body and "pin" in body:
            body["pin"] = PIN
        for variant in list_variants(query, body) if index == len(cases) - 1 else [(query, body)]:
            response = send_case(client, user, case, *variant)

            assert response.status_code < 500, variant
            case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])
