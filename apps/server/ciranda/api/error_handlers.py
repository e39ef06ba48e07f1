"""Renders every error as `{code, message, details}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from flask import Flask, Response
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from ciranda.api.language import get_request_language
from ciranda.api.schemas import ErrorResponse
from ciranda.errors import CodedError
from ciranda.partners.errors import PartnerError
from ciranda.translations import translate_message

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.FORBIDDEN: "forbidden",
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(CodedError, handle_coded_error)
    app.register_error_handler(PartnerError, handle_unavailable_dependency)
    app.register_error_handler(OperationalError, handle_unavailable_dependency)
    app.register_error_handler(HTTPException, handle_http_error)


def build_error_body(code: str, details: Mapping[str, Any]) -> ErrorResponse:
    return ErrorResponse(
        code=code,
        message=translate_message(f"errors.{code}", get_request_language(), details),
        details={to_camel(name): value for name, value in details.items()},
    )


def build_error_response(status_code: int, code: str, details: Mapping[str, Any]) -> Response:
    return Response(build_error_body(code, details).model_dump_json(), status_code, mimetype="application/json")


def handle_coded_error(error: CodedError) -> Response:
    return build_error_response(error.status_code, error.code, error.details)


def handle_unavailable_dependency(error: Exception) -> Response:
    # Only the types are logged, because a message can hold personal data.
    logger.warning("A dependency failed with error=%s, cause=%s", type(error).__name__, type(error.__cause__).__name__)
    return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", {})


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    response = build_error_response(status_code, ERROR_CODES_BY_STATUS.get(status_code, "invalid_input"), {})
    response.headers.extend((name, value) for name, value in error.get_headers() if name != "Content-Type")
    return response
