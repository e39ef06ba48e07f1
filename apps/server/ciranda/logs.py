"""Structured logs: one JSON object a line, with the request's id and without personal data."""

import logging
import time
from uuid import uuid4

import psycopg
from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter
from sqlalchemy import Engine, event
from sqlalchemy.engine import ExceptionContext

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
# At INFO these log whole URLs, which can hold a Pix key or a searched CPF.
URL_LOGGER_NAMES = ("httpx", "werkzeug")


def configure_logging(handler: logging.Handler) -> None:
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for logger_name in URL_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = g.get("request_id")
    return True


def init_request_logs(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    g.request_id = uuid4().hex
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's template and never its path or query."""
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "Request finished",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status_code": response.status_code,
            "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
            "client_address": request.remote_addr,
        },
    )
    return response


@event.listens_for(Engine, "handle_error")
def remove_row_values(context: ExceptionContext) -> None:
    """PostgreSQL's DETAIL line repeats the values of the failing row, so an error keeps only its first line."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_detail and context.sqlalchemy_exception is not None:
        error.args = context.sqlalchemy_exception.args = (error.diag.message_primary,)
