"""Attaches the HTTP API's extensions and request guards to the application."""

from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

import httpx
import jwt
from flask import Flask, Response, request
from flask.json.provider import DefaultJSONProvider
from flask_jwt_extended import JWTManager
from pydantic_core import from_json

from ciranda.api.error_handlers import register_error_handlers
from ciranda.api.rate_limits import limiter
from ciranda.api.sockets import accept_connection
from ciranda.errors import CodedError
from ciranda.live_events import socketio
from ciranda.redis_options import REDIS_TIMEOUTS
from ciranda.settings import Settings

# An upload route raises this for itself through `endpoint(maximum_body_bytes=...)`.
MAXIMUM_BODY_BYTES = 256 * 1024


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Refuses deeply nested JSON with a ValueError, where the standard parser raises RecursionError."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


def init_api(app: Flask, settings: Settings) -> None:
    app.json = DepthLimitedJsonProvider(app)
    app.config.update(
        MAX_CONTENT_LENGTH=MAXIMUM_BODY_BYTES,
        JWT_SECRET_KEY=jwt.Key.load(settings.jwt_secret.get_secret_value(), "HS256"),
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=timedelta(days=180),
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={**REDIS_TIMEOUTS, "key_prefix": f"{settings.redis_namespace}:limits"},
    )
    JWTManager(app)
    limiter.init_app(app)
    register_error_handlers(app)
    app.before_request(refuse_nul_in_url)
    app.after_request(add_default_headers)

    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=str(httpx.URL(settings.redis_url).copy_merge_params(urlencode(REDIS_TIMEOUTS))),
        channel=f"{settings.redis_namespace}:socketio",
        # A connection is authenticated by its token and never by a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", accept_connection)


def refuse_nul_in_url() -> None:
    if "\x00" in request.path or b"%00" in request.query_string:
        raise CodedError("request URL contains a NUL character")


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
