"""Operator accounts and their credentials."""

import secrets
from base64 import b32encode

from pyotp import TOTP
from sqlalchemy import select

from ciranda.console.models import Operator, OperatorRole
from ciranda.database import db, lock_rows
from ciranda.errors import CodedError, ConflictError, NotFoundError
from ciranda.hashing import compute_keyed_digest, hash_secret

MINIMUM_PASSWORD_LENGTH = 12
MAXIMUM_PASSWORD_LENGTH = 200
# RFC 4226 recommends a 160-bit secret.
TOTP_SECRET_BYTES = 20


def normalize_email(email: str) -> str:
    return email.strip().lower()


def find_operator(email: str) -> Operator | None:
    return db.session.scalar(select(Operator).where(Operator.email == normalize_email(email)))


def lock_operator(email: str) -> Operator:
    operator = db.session.scalar(lock_rows(select(Operator).where(Operator.email == normalize_email(email))))
    if operator is None:
        raise NotFoundError(f"no operator has email={email}")
    return operator


def create_operator(email: str, name: str, role: OperatorRole, password: str) -> Operator:
    if find_operator(email) is not None:
        raise ConflictError(f"an operator with email={email} already exists")

    operator = Operator(email=normalize_email(email), name=name, role=role, password_hash=hash_password(password))
    db.session.add(operator)
    db.session.flush()
    return operator


def reset_credentials(operator: Operator, password: str) -> None:
    """Replace the password and the TOTP secret, and reactivate the operator."""
    operator.password_hash = hash_password(password)
    operator.totp_salt = secrets.token_hex()
    operator.is_active = True
    end_sessions(operator)


def deactivate_operator(operator: Operator) -> None:
    operator.is_active = False
    end_sessions(operator)


def end_sessions(operator: Operator) -> None:
    operator.session_token = secrets.token_hex()


def hash_password(password: str) -> str:
    # The sign-in form trims its fields.
    password = password.strip()
    if not MINIMUM_PASSWORD_LENGTH <= len(password) <= MAXIMUM_PASSWORD_LENGTH:
        raise CodedError(f"password must have {MINIMUM_PASSWORD_LENGTH} to {MAXIMUM_PASSWORD_LENGTH} characters")
    return hash_secret(password)


def build_totp(operator: Operator) -> TOTP:
    secret = bytes.fromhex(compute_keyed_digest(f"totp:{operator.totp_salt}"))[:TOTP_SECRET_BYTES]
    return TOTP(b32encode(secret).decode(), name=operator.email, issuer="Ciranda")
