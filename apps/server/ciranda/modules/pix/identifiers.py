"""Random identifiers in the shapes that Pix requires."""

import secrets
import string
from datetime import UTC, datetime

STATIC_TXID_LENGTH = 25
CHARGE_TXID_LENGTH = 32


def generate_alphanumeric_id(length: int) -> str:
    # Upper case only, because some banks change the case of a txid.
    return "".join(secrets.choice(string.ascii_uppercase + string.digits) for _ in range(length))


def generate_end_to_end_id(ispb: str, instant: datetime, *, is_return: bool = False) -> str:
    prefix = "D" if is_return else "E"
    return f"{prefix}{ispb}{instant.astimezone(UTC):%Y%m%d%H%M}{generate_alphanumeric_id(11)}"
