"""Routes of the simulator. The page's forms and the end-to-end tests call the same ones."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any, get_type_hints

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from pydantic_core import to_jsonable_python

from ciranda.api.schemas import RequestModel
from ciranda.database import db
from ciranda.errors import CodedError
from ciranda.formats.mobile_number import parse_mobile_number
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone
from ciranda.partners.errors import PartnerError

View = Callable[..., dict[str, Any]]

blueprint = Blueprint(
    "simulator", __name__, url_prefix="/simulator", template_folder="templates", static_folder="static"
)


class SimulatorRequest(RequestModel):
    """The page sends every field as text, so number fields must not be strict."""


class SimulatorError(Exception):
    """A request that cannot be simulated. The page shows the message."""


def action(path: str, method: str = "POST") -> Callable[[View], View]:
    """Route a function that takes an optional `body` model and returns a dict, whose `message` the page shows."""

    def register_view(view: View) -> View:
        body_model = get_type_hints(view).get("body")

        def handle_request() -> ResponseReturnValue:
            values = request.args.to_dict() if method == "GET" else request.get_json()
            result = view(body_model.model_validate(values)) if body_model else view()
            db.session.commit()
            return to_jsonable_python(result)

        blueprint.add_url_rule(
            path, f"{view.__module__.rpartition('.')[2]}_{view.__name__}", handle_request, methods=[method]
        )
        return view

    return register_view


@blueprint.errorhandler(ValidationError)
def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
    issues = [f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()]
    return {"message": "; ".join(issues)}, HTTPStatus.UNPROCESSABLE_ENTITY


@blueprint.errorhandler(CodedError)
@blueprint.errorhandler(PartnerError)
@blueprint.errorhandler(SimulatorError)
def handle_refusal(error: Exception) -> ResponseReturnValue:
    return {"message": str(error)}, HTTPStatus.UNPROCESSABLE_ENTITY


def get_user_by_phone(phone_text: str) -> User:
    user = find_user_by_phone(parse_mobile_number(phone_text))
    if user is None:
        raise SimulatorError(f"No user has the phone {phone_text}.")
    return user
