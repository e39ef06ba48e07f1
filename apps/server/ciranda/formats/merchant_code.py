"""Merchant codes, such as `7K4-M9H`, and the links that merchants' QR codes hold.

A code is five random characters and a Luhn mod 32 check character, in Crockford's base 32. The check character
detects every single wrong character and nearly every swap of two neighbours.
"""

import re
import secrets
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlencode

from stdnum import luhn

from ciranda.formats.br_code import format_amount
from ciranda.formats.crockford import ALPHABET, LOOKALIKE_CHARACTERS
from ciranda.formats.text import FormatError, normalize_text

CODE_LENGTH = 6
CODE_SHAPE_PATTERN = re.compile(rf"[0-9A-Z]{{{CODE_LENGTH}}}")

APP_LINK_PREFIX = "ciranda://m/"
AMOUNT_PATTERN = re.compile(r"([0-9]{1,7})(?:[.,]([0-9]{1,2}))?")
ORDER_REFERENCE_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._/-]{0,39}$"


class InvalidMerchantCodeError(FormatError):
    format_name = "merchant_code"


class InvalidMerchantLinkError(FormatError):
    format_name = "merchant_link"


@dataclass(frozen=True)
class MerchantLink:
    code: str
    amount_cents: int | None = None
    order_reference: str | None = None


def generate_merchant_code() -> str:
    return append_check_character("".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH - 1)))


def append_check_character(characters: str) -> str:
    return f"{characters}{luhn.calc_check_digit(characters, ALPHABET)}"


def normalize_merchant_code(text: str) -> str:
    return re.sub(r"[ .-]", "", normalize_text(text)).upper().translate(LOOKALIKE_CHARACTERS)


def has_merchant_code_shape(text: str) -> bool:
    return CODE_SHAPE_PATTERN.fullmatch(normalize_merchant_code(text)) is not None


def parse_merchant_code(text: str) -> str:
    code = normalize_merchant_code(text)
    if len(code) != CODE_LENGTH or not luhn.is_valid(code, ALPHABET):
        raise InvalidMerchantCodeError("invalid")
    return code


def format_merchant_code(code: str) -> str:
    return f"{code[:3]}-{code[3:]}"


def build_merchant_link(public_url: str, link: MerchantLink) -> str:
    return get_web_link_prefix(public_url) + encode_link(link)


def build_app_link(link: MerchantLink) -> str:
    return APP_LINK_PREFIX + encode_link(link)


def get_web_link_prefix(public_url: str) -> str:
    return f"{public_url.rstrip('/')}/m/"


def encode_link(link: MerchantLink) -> str:
    amount = link.amount_cents and format_amount(link.amount_cents)
    query = urlencode({name: value for name, value in (("amount", amount), ("order", link.order_reference)) if value})
    return f"{link.code}?{query}" if query else link.code


def find_merchant_link(text: str, public_url: str) -> MerchantLink | None:
    """Parse the first link of ours in `text`, which can be a whole shared message. Any other host gives None."""
    prefixes = "|".join(map(re.escape, (get_web_link_prefix(public_url), APP_LINK_PREFIX)))
    match = re.search(rf"(?<!\S)(?:{prefixes})(\S*)", normalize_text(text), re.IGNORECASE)
    if match is None:
        return None
    code_text, _, query = match[1].rstrip(".,;!)").partition("#")[0].partition("?")
    parameters = [(name.lower(), value) for name, value in parse_qsl(query) if name.lower() in ("amount", "order")]
    values = dict(parameters)
    if len(values) != len(parameters):
        raise InvalidMerchantLinkError("repeated_parameter")
    return parse_link_parts(code_text.rstrip("/"), values.get("amount"), values.get("order"))


def parse_link_parts(code_text: str, amount_text: str | None, order_reference: str | None) -> MerchantLink:
    if order_reference and not re.fullmatch(ORDER_REFERENCE_PATTERN, order_reference):
        raise InvalidMerchantLinkError("invalid_order_reference")
    amount_cents = parse_link_amount(amount_text) if amount_text else None
    return MerchantLink(parse_merchant_code(code_text), amount_cents, order_reference or None)


def parse_link_amount(text: str) -> int:
    match = AMOUNT_PATTERN.fullmatch(text)
    amount_cents = int(match[1]) * 100 + int((match[2] or "").ljust(2, "0")) if match else 0
    if amount_cents == 0:
        raise InvalidMerchantLinkError("invalid_amount")
    return amount_cents
