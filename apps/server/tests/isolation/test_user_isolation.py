"""Walks every operation of openapi.json. A new route is covered as soon as it is in the document."""

from dataclasses import dataclass
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake
from sqlalchemy import text

from ciranda.database import Base, db
from tests.support.client import build_headers
from tests.support.merchants import create_merchant
from tests.support.operations import build_field_values, list_operations, send_operation
from tests.support.peer_support import create_request
from tests.support.user_resources import create_user_with_resources

OWNER_NAME = "Zuleica Wanderley"

PUBLIC_OPERATIONS = {
    "GET /health/live",
    "GET /health/ready",
    "POST /auth/code",
    "POST /auth/pin",
    "POST /auth/verify",
    "POST /recovery",
    "POST /registration",
    # The Central Bank's callback has no signature, and only triggers a lookup.
    "POST /partners/pix/callback/pix",
}
# Any user may see and fund a request while it is open.
MARKETPLACE_OPERATIONS = {"GET /support/requests/{request_id}/share-quote", "POST /support/shares"}
# Where a parameter name alone does not say which of the user's resources the operation takes.
RESOURCE_ALIASES = {
    "POST /cards/{card_id}/chip-pin": {"card_id": "physical_card_id"},
    "POST /pix/transfers": {"recipient_id": "external_recipient_id"},
    "POST /money-requests/{money_request_id}/cancel": {"money_request_id": "sent_money_request_id"},
}
FIELD_OVERRIDES = {
    "POST /cards": {"kind": "virtual"},
    # Only a new thread takes an attached transaction.
    "POST /chat": {"thread_id": str(uuid4())},
}
# Optional in the schema, because the operation takes one of several fields.
EXTRA_PARAMETER_NAMES = {"POST /p2p": ["recipientId"]}
# Expired quotes are deleted, so an unknown quote is answered as an expired one.
NOT_FOUND_EXCEPTIONS = {"POST /bills/pay quoteId": 409}


@dataclass
class Scenario:
    caller: object
    caller_ids: dict
    owner_ids: dict
    private_texts: list
    owner_rows: set
    merchant_code: str
    open_request_id: str


def dump_rows():
    """Return every row of the database as text."""
    selects = [f"SELECT '{name}' || entry::text FROM {name} AS entry" for name in Base.metadata.tables]
    return set(db.session.scalars(text(" UNION ALL ".join(selects))))


@pytest.fixture
def scenario():
    merchant = create_merchant()
    open_request = create_request()
    owner, owner_ids = create_user_with_resources(OWNER_NAME, merchant, open_request)
    caller, caller_ids = create_user_with_resources("Ana Lima", merchant, open_request)
    private_texts = [*OWNER_NAME.split(), owner.cpf, owner.phone, owner.email, str(owner.id), *owner_ids.values()]
    owner_rows = select_rows_mentioning(private_texts)
    return Scenario(caller, caller_ids, owner_ids, private_texts, owner_rows, merchant.code, str(open_request.id))


def contains_any(content, texts):
    return any(candidate in content for candidate in texts)


def select_rows_mentioning(texts):
    return {row for row in dump_rows() if contains_any(row, texts)}


def resolve_ids(operation, resource_ids):
    aliases = RESOURCE_ALIASES.get(str(operation), {})
    return resource_ids | {name: resource_ids[alias] for name, alias in aliases.items()}


def call_operation(scenario, operation, parameter_name, *, uses_owner_id=False):
    """Call `operation` as the caller. Only `parameter_name` may hold an id of the owner."""
    values = (
        build_field_values() | resolve_ids(operation, scenario.caller_ids) | FIELD_OVERRIDES.get(str(operation), {})
    )
    if operation.path.startswith("/merchants/"):
        values["code"] = scenario.merchant_code
    if str(operation) in MARKETPLACE_OPERATIONS:
        values |= {"request_id": scenario.open_request_id, "amount_cents": 1_000}
    if uses_owner_id:
        values[to_snake(parameter_name)] = resolve_ids(operation, scenario.owner_ids)[to_snake(parameter_name)]
    optional_names = {parameter_name, *EXTRA_PARAMETER_NAMES.get(str(operation), ())}
    return send_operation(operation, build_headers(scenario.caller), values, optional_names)


def list_user_operations():
    return [operation for operation in list_operations() if operation.has_bearer_token]


def list_id_parameter_names(operation):
    public_names = {"request_id", "requestId"} if str(operation) in MARKETPLACE_OPERATIONS else set()
    return [
        parameter.name
        for parameter in operation.parameters
        if parameter.is_resource_id and parameter.name not in public_names
    ]


def test_id_of_another_user_is_not_found(scenario):
    outcomes = {
        f"{operation} {name}": call_operation(scenario, operation, name, uses_owner_id=True).status_code
        for operation in list_user_operations()
        for name in list_id_parameter_names(operation)
    }

    assert {case: status_code for case, status_code in outcomes.items() if status_code != 404} == NOT_FOUND_EXCEPTIONS
    assert select_rows_mentioning(scenario.private_texts) == scenario.owner_rows


def test_own_requests_neither_return_nor_change_data_of_another_user(scenario):
    responses = {
        f"{operation} {name}": call_operation(scenario, operation, name)
        for operation in list_user_operations()
        for name in list_id_parameter_names(operation) or [None]
    }

    # A request that fails validation or finds nothing would prove nothing, here or in the test above.
    assert {case: response.text for case, response in responses.items() if is_ineffective(response)} == {}
    assert [case for case, response in responses.items() if contains_any(response.text, scenario.private_texts)] == []
    assert select_rows_mentioning(scenario.private_texts) == scenario.owner_rows


def is_ineffective(response):
    return response.status_code == 404 or (response.status_code >= 400 and response.json["code"] == "invalid_input")


def test_only_listed_operations_are_public(client):
    def send_anonymous_request(operation):
        path_values = {parameter.name: uuid4() for parameter in operation.parameters} | {"code": "123456"}
        return client.open(operation.path.format(**path_values), method=operation.method, json={})

    public_operations = {
        str(operation) for operation in list_operations() if send_anonymous_request(operation).status_code != 401
    }

    assert public_operations == PUBLIC_OPERATIONS
