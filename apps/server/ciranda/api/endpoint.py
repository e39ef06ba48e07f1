"""The decorator of every JSON route."""

from collections.abc import Callable, Sequence
from functools import wraps
from http import HTTPStatus
from typing import Any, get_type_hints

import spectree
from flask import Request, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel
from werkzeug.exceptions import UnsupportedMediaType

from ciranda.api.authentication import require_access_token, require_refresh_token
from ciranda.api.schemas import ErrorResponse, IdempotencyHeaders
from ciranda.database import db
from ciranda.errors import CodedError

View = Callable[..., Any]
FlaskView = Callable[..., ResponseReturnValue]

ERROR_STATUS_CODES = (400, 401, 403, 404, 409, 413, 415, 422, 423, 429, 503)
BODY_MEDIA_TYPES = {"json": "application/json", "form": "multipart/form-data"}


def raise_validation_error(_request: Request, _response: object, error: Any, *_unused: object) -> None:
    """Replace SpecTree's default, which logs and returns the input, PIN included."""
    if error is None:
        return
    fields = [
        {"path": ".".join(map(str, issue["loc"])), "type": issue["type"]} for issue in error.errors(include_input=False)
    ]
    raise CodedError(f"request has invalid fields={fields}", fields=fields)


api = spectree.SpecTree(
    "flask",
    title="Ciranda API",
    version="1.0.0",
    mode="strict",
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, child_name: child_name,
    security_schemes=[{"name": "bearerToken", "data": {"type": "http", "scheme": "bearer"}}],
)


def describe_responses(return_type: Any, status_codes: Sequence[int]) -> spectree.Response:
    models: dict[str, Any] = {f"HTTP_{status_code}": ErrorResponse for status_code in ERROR_STATUS_CODES}
    if return_type is type(None):
        return spectree.Response("HTTP_204", **models)
    response_model = return_type if issubclass(return_type, BaseModel) else None
    return spectree.Response(**{f"HTTP_{status_code}": response_model for status_code in status_codes}, **models)


def endpoint(
    *,
    authenticate: Callable[[], None] = require_access_token,
    is_idempotent: bool = False,
    maximum_body_bytes: int | None = None,
    response_model: type[BaseModel] | None = None,
    status_codes: Sequence[int] = (HTTPStatus.OK,),
) -> Callable[[View], FlaskView]:
    """Authenticate, validate, run the view and commit.

    The view's `json`, `query` or `form` parameter is validated against its annotation. Its return annotation is the
    response: a model, `None` for 204, or a Flask `Response` for a file. `is_idempotent` requires the
    `Idempotency-Key` header, which `get_idempotent_request` then reads.
    """

    def decorate_view(view: View) -> FlaskView:
        annotations = get_type_hints(view)
        media_type = next((value for name, value in BODY_MEDIA_TYPES.items() if name in annotations), None)
        uses_bearer_token = authenticate in (require_access_token, require_refresh_token)

        @api.validate(
            resp=describe_responses(response_model or annotations["return"], status_codes),
            headers=IdempotencyHeaders if is_idempotent else None,
            security={"bearerToken": []} if uses_bearer_token else None,
            operation_id=view.__name__,
        )
        @wraps(view)
        def run_view(*args: Any, **kwargs: Any) -> Any:
            result = view(*args, **kwargs)
            db.session.commit()
            return ("", HTTPStatus.NO_CONTENT) if result is None else result

        @wraps(run_view)
        def handle_request(*args: Any, **kwargs: Any) -> ResponseReturnValue:
            if maximum_body_bytes is not None:
                request.max_content_length = maximum_body_bytes
            authenticate()
            if media_type is not None and request.mimetype != media_type:
                raise UnsupportedMediaType(f"Content-Type is not {media_type}")
            if request.is_json and media_type is not None:
                # SpecTree would read malformed JSON as an empty object.
                request.get_json()
            response: ResponseReturnValue = run_view(*args, **kwargs)
            return response

        return handle_request

    return decorate_view
