"""The code that identifies a receipt on the public verification page."""

import re

from ciranda.context import get_settings
from ciranda.formats.crockford import LOOKALIKE_CHARACTERS

GROUP_LENGTH = 4


def format_receipt_code(receipt_code: str) -> str:
    return "-".join(receipt_code[index : index + GROUP_LENGTH] for index in range(0, len(receipt_code), GROUP_LENGTH))


def normalize_receipt_code(text: str) -> str:
    return re.sub(r"[^0-9A-Z]", "", text.upper()).translate(LOOKALIKE_CHARACTERS)


def build_verification_url(receipt_code: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}/r/{receipt_code}"
