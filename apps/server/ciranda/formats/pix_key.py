"""Pix keys, in the canonical forms of the Central Bank's key directory (DICT)."""

import re
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from ciranda.formats.mobile_number import format_mobile_number, mask_mobile_number, parse_mobile_number
from ciranda.formats.tax_id import CNPJ_LENGTH, CPF_LENGTH, format_tax_id, mask_tax_id, parse_tax_id
from ciranda.formats.text import FormatError, normalize_text

MAX_KEY_LENGTH = 77
BR_CODE_PREFIX = "000201"

_DOMAIN_LABEL = r"[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?"
_EMAIL_PATTERN = re.compile(rf"[a-z0-9.!#$'*+/=?^_`{{|}}~-]+@{_DOMAIN_LABEL}(?:\.{_DOMAIN_LABEL})+")
_EVP_PATTERN = re.compile(r"[0-9a-f]{8}(-?)[0-9a-f]{4}\1[0-9a-f]{4}\1[0-9a-f]{4}\1[0-9a-f]{12}")
# A slash, or a two-digit last group, as in 123.456.789-09.
_TAX_ID_PUNCTUATION = re.compile(r"/|[ .-][0-9]{2}$")
# A plus sign, a parenthesis, a separate area code or a four-digit last group, as in 11 98765-4321.
_PHONE_PUNCTUATION = re.compile(r"[+()]|^[0-9]{2}[ .-]|[ .-][0-9]{4}$")


class PixKeyType(StrEnum):
    CPF = "cpf"
    CNPJ = "cnpj"
    PHONE = "phone"
    EMAIL = "email"
    EVP = "evp"


@dataclass(frozen=True)
class PixKey:
    type: PixKeyType
    value: str


class InvalidPixKeyError(FormatError):
    format_name = "pix_key"


class AmbiguousPixKeyError(InvalidPixKeyError):
    """Eleven bare digits that are both a CPF and a mobile number. The user chooses among `candidates`."""

    def __init__(self, candidates: list[PixKey]) -> None:
        super().__init__("ambiguous_cpf_or_phone", candidates=candidates)
        self.candidates = candidates


def parse_pix_key(text: str) -> PixKey:
    key_text = normalize_text(text).lower()
    if not key_text:
        raise InvalidPixKeyError("empty_input")
    if key_text.startswith(BR_CODE_PREFIX) and "br.gov.bcb.pix" in key_text:
        raise InvalidPixKeyError("br_code_not_key")
    if len(key_text) > MAX_KEY_LENGTH:
        raise InvalidPixKeyError("invalid_key")
    if _EMAIL_PATTERN.fullmatch(key_text):
        return PixKey(PixKeyType.EMAIL, key_text)
    if _EVP_PATTERN.fullmatch(key_text):
        return PixKey(PixKeyType.EVP, str(UUID(key_text)))

    candidates = _find_numeric_candidates(key_text)
    if not candidates:
        raise InvalidPixKeyError("invalid_key")
    if len(candidates) > 1:
        raise AmbiguousPixKeyError(candidates)
    return candidates[0]


def read_canonical_pix_key(value: str) -> PixKey:
    """Return a stored key with its type, which the canonical form determines."""
    if "@" in value:
        return PixKey(PixKeyType.EMAIL, value)
    if value.startswith("+"):
        return PixKey(PixKeyType.PHONE, value)
    types_by_length = {CPF_LENGTH: PixKeyType.CPF, CNPJ_LENGTH: PixKeyType.CNPJ}
    return PixKey(types_by_length.get(len(value), PixKeyType.EVP), value)


def format_pix_key(key: PixKey) -> str:
    """Format a key for its owner."""
    if key.type is PixKeyType.PHONE:
        return format_mobile_number(key.value)
    return format_tax_id(key.value) if key.type in (PixKeyType.CPF, PixKeyType.CNPJ) else key.value


def mask_pix_key(key: PixKey) -> str:
    """Format a key for a document that third parties may see, such as a receipt."""
    if key.type is PixKeyType.PHONE:
        return mask_mobile_number(key.value)
    return mask_tax_id(key.value) if key.type in (PixKeyType.CPF, PixKeyType.CNPJ) else key.value


def _find_numeric_candidates(key_text: str) -> list[PixKey]:
    """Punctuation selects the type, so that a mistyped CPF is never read as someone's phone number."""
    has_tax_id_punctuation = _TAX_ID_PUNCTUATION.search(key_text) is not None
    has_phone_punctuation = not has_tax_id_punctuation and _PHONE_PUNCTUATION.search(key_text) is not None
    candidates = []
    if not has_phone_punctuation:
        with suppress(FormatError):
            tax_id = parse_tax_id(key_text)
            candidates.append(PixKey(PixKeyType(tax_id.type.value), tax_id.value))
    if has_phone_punctuation or re.fullmatch(r"(55|0)?[1-9][0-9]{10}", key_text):
        with suppress(FormatError):
            candidates.append(PixKey(PixKeyType.PHONE, parse_mobile_number(key_text)))
    return candidates
