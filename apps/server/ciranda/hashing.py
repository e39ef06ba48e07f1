"""Hashes of PINs, one-time codes and passwords."""

import hmac

from flask_bcrypt import Bcrypt

from ciranda.context import get_settings

bcrypt = Bcrypt()


def compute_keyed_digest(text: str) -> str:
    """Return an HMAC of `text`. Without the server's key, a leaked digest of six digits cannot be brute-forced."""
    key = get_settings().hash_secret.get_secret_value()
    return hmac.new(key.encode(), text.encode(), "sha256").hexdigest()


def hash_secret(secret: str) -> str:
    secret_hash: bytes = bcrypt.generate_password_hash(compute_keyed_digest(secret))
    return secret_hash.decode()


def check_secret(secret: str, secret_hash: str) -> bool:
    is_match: bool = bcrypt.check_password_hash(secret_hash, compute_keyed_digest(secret))
    return is_match
