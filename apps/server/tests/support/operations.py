"""The operations of openapi.json, and a valid request for each."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from flask import current_app
from pydantic.alias_generators import to_snake

from tests.support.bills import issue_bill
from tests.support.registration import build_application_form
from tests.support.transfers import EXTERNAL_KEY
from tests.support.user_resources import PAYMENT_CENTS
from tests.support.users import PIN

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))

# The client chooses these ids, or they name something that no user owns.
UNOWNED_ID_NAMES = {"client_message_id", "sync_id", "cash_point_id"}


@dataclass(frozen=True)
class Parameter:
    name: str
    location: str
    is_required: bool

    @property
    def is_resource_id(self):
        name = to_snake(self.name)
        return name == "idempotency_key" or (name.endswith("_id") and name not in UNOWNED_ID_NAMES)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    has_bearer_token: bool
    media_type: str | None
    parameters: list[Parameter]

    def __str__(self):
        return f"{self.method} {self.path}"


def read_operation(method, path, definition):
    parameters = [
        Parameter(parameter["name"], parameter["in"], parameter.get("required", False))
        for parameter in definition.get("parameters", [])
        if parameter["in"] != "header"
    ]
    media_type, content = next(iter(definition.get("requestBody", {}).get("content", {}).items()), (None, None))
    if content is not None:
        schema = DOCUMENT["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]
        parameters += [
            Parameter(name, "body", name in schema.get("required", [])) for name in schema.get("properties", [])
        ]
    return Operation(method.upper(), path, bool(definition.get("security")), media_type, parameters)


def list_operations():
    """Deletions come last, so that the other operations still find their resources."""
    operations = [
        read_operation(method, path, definition)
        for path, definitions in DOCUMENT["paths"].items()
        for method, definition in definitions.items()
    ]
    return sorted(operations, key=lambda operation: operation.method == "DELETE" or operation.path.endswith("/delete"))


def build_field_values():
    """Return a valid value for every required field that is not a resource id."""
    return {
        "amount_cents": PAYMENT_CENTS,
        "cash_point_id": "P1",
        "client_message_id": str(uuid4()),
        "code": "123456",
        "email": "new-address@example.com",
        "entries": [],
        "holder_name": "Ana Lima",
        "installment_count": 2,
        "is_automatic_transfer_enabled": True,
        "is_last_batch": False,
        "kind": "personal",
        "last_4": "0000",
        "limit_cents": 100_000,
        "line": issue_bill(),
        "monthly_limit_cents": 10_000,
        "monthly_rate": "0",
        "name": "Savings",
        "new_pin": PIN,
        "number": 1,
        "period": "day",
        "pin": PIN,
        "purpose": "Conserto da moto",
        "sequence_number": 1,
        "sync_id": str(uuid4()),
        "text": EXTERNAL_KEY,
        "type": "evp",
    }


def send_operation(operation, headers, values, optional_names):
    """Send the required parameters and `optional_names`. `values` is keyed by names in snake case."""
    if operation.media_type == "multipart/form-data":
        form = build_application_form()
        return current_app.test_client().open(operation.path, method=operation.method, data=form, headers=headers)

    arguments = {"path": {}, "query": {}, "body": {}}
    for parameter in operation.parameters:
        if parameter.is_required or parameter.name in optional_names:
            arguments[parameter.location][parameter.name] = values[to_snake(parameter.name)]
    return current_app.test_client().open(
        operation.path.format(**arguments["path"]),
        method=operation.method,
        query_string=arguments["query"],
        json=arguments["body"] if operation.media_type else None,
        headers=headers,
    )
