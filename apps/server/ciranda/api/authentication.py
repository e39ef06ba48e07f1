"""Bearer tokens. A token names a device session; revocation and the user's status are read from the database."""

import time
from functools import lru_cache
from typing import Literal
from uuid import UUID

from flask import g, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from ciranda.errors import UnauthenticatedError
from ciranda.modules.auth.device_sessions import find_active_device_session
from ciranda.modules.auth.models import DeviceSession
from ciranda.modules.users.models import User

TokenType = Literal["access", "refresh"]

VERIFIED_TOKEN_CACHE_SIZE = 4096

# Verification parses a token three times, and an app sends the same one for 15 minutes. Failures are not cached.
decode_token_once = lru_cache(VERIFIED_TOKEN_CACHE_SIZE)(decode_token)


def authenticate_token(token: str, expected_type: TokenType) -> DeviceSession:
    try:
        claims = decode_token_once(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthenticatedError("token is malformed, expired or wrongly signed") from error
    if claims["exp"] <= time.time():
        raise UnauthenticatedError(f"token expired at exp={claims['exp']}")
    if claims["type"] != expected_type:
        raise UnauthenticatedError(f"token type={claims['type']} is not expected_type={expected_type}")

    device_session = find_active_device_session(UUID(claims["sub"]))
    if device_session is None:
        raise UnauthenticatedError(f"device_session_id={claims['sub']} is revoked")
    return device_session


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return authorization.token


def require_access_token() -> None:
    g.device_session = authenticate_token(get_bearer_token(), "access")


def require_refresh_token() -> None:
    g.device_session = authenticate_token(get_bearer_token(), "refresh")


def allow_anonymous() -> None:
    """Mark an endpoint as public."""


def get_current_device_session() -> DeviceSession:
    device_session: DeviceSession = g.device_session
    return device_session


def get_current_user() -> User:
    return get_current_device_session().user
