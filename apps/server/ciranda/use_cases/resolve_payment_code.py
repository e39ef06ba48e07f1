"""Decides what a scanned, pasted or typed text asks the user to pay. A URL in it is never opened."""

import re
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from ciranda.context import get_current_date, get_settings
from ciranda.errors import CodedError
from ciranda.formats.boleto import find_boleto_line, format_boleto_line, parse_boleto
from ciranda.formats.br_code import find_br_code, is_br_code, parse_br_code
from ciranda.formats.merchant_code import MerchantLink, find_merchant_link, has_merchant_code_shape
from ciranda.formats.pix_key import AmbiguousPixKeyError, InvalidPixKeyError, parse_pix_key
from ciranda.formats.text import normalize_text
from ciranda.modules.merchants.payments import Checkout, prepare_checkout

# More digits than any Pix key has, with the separators that bills print.
BOLETO_SHAPE_PATTERN = re.compile(r"(?:[0-9][ .-]*){20,}")
URL_PATTERN = re.compile(r"[a-z]://|\bwww\.", re.IGNORECASE)


@dataclass(frozen=True)
class MerchantTarget:
    checkout: Checkout
    kind: Literal["merchant"] = "merchant"


@dataclass(frozen=True)
class PixTarget:
    """`code` is a BR Code or a Pix key."""

    code: str
    kind: Literal["pix"] = "pix"


@dataclass(frozen=True)
class BoletoTarget:
    line: str
    kind: Literal["boleto"] = "boleto"


class UnrecognizedPaymentCodeError(CodedError):
    code = "payment_code_unrecognized"


class ForeignLinkError(CodedError):
    code = "payment_code_foreign_link"


def resolve_payment_code(user_id: UUID, text: str) -> MerchantTarget | PixTarget | BoletoTarget:
    """`text` is a code, or a whole message that contains one."""
    return resolve_code_by_shape(user_id, find_br_code(text) or find_boleto_line(text) or text)


def resolve_code_by_shape(user_id: UUID, text: str) -> MerchantTarget | PixTarget | BoletoTarget:
    """The shape of `text` selects one parser, so that a refusal names that format's cause."""
    if is_br_code(text):
        parse_br_code(text)
        return PixTarget(text)

    normalized_text = normalize_text(text)
    link = find_link_or_code(normalized_text)
    if link is not None:
        return MerchantTarget(prepare_checkout(user_id, link))
    if is_pix_key(normalized_text):
        return PixTarget(normalized_text)
    if BOLETO_SHAPE_PATTERN.fullmatch(normalized_text):
        return BoletoTarget(format_boleto_line(parse_boleto(normalized_text, get_current_date()).barcode))
    if URL_PATTERN.search(normalized_text):
        raise ForeignLinkError("text holds a URL that is not a merchant link")
    raise UnrecognizedPaymentCodeError("text is not a merchant code, a Pix code or a boleto")


def find_link_or_code(text: str) -> MerchantLink | None:
    return MerchantLink(text) if has_merchant_code_shape(text) else find_merchant_link(text, get_settings().public_url)


def is_pix_key(text: str) -> bool:
    try:
        parse_pix_key(text)
    except InvalidPixKeyError as error:
        # The Pix flow asks the user which of the two keys is meant.
        return isinstance(error, AmbiguousPixKeyError)
    return True
