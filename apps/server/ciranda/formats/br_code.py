"""The BR Code: the text of a Pix QR code, which is also the copy-paste code.

It is a sequence of fields, each a two-digit id, a two-digit length and a value. A template field nests more fields.
Parsing is lenient, because banks emit accents and long names; generation is strict, because banks reject them.
"""

import binascii
import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from ciranda.formats.pix_key import BR_CODE_PREFIX, InvalidPixKeyError, parse_pix_key
from ciranda.formats.text import FormatError

PIX_GUI = "br.gov.bcb.pix"
BRL_CURRENCY_CODE = "986"
ABSENT_TXID = "***"
CRC_HEADER = "6304"
MAX_CODE_LENGTH = 512
MAX_FIELD_LENGTH = 99
MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
ACCOUNT_TEMPLATE_IDS = range(26, 52)
RECURRENCE_TEMPLATE_IDS = range(80, 100)


class BrCodeKind(StrEnum):
    STATIC = "static"
    DYNAMIC = "dynamic"


@dataclass(frozen=True)
class BrCode:
    """A static code has `key`. A dynamic code has `url`, without a scheme, which serves the amount and txid."""

    kind: BrCodeKind
    merchant_name: str
    merchant_city: str
    key: str | None = None
    url: str | None = None
    amount_cents: int | None = None
    txid: str | None = None
    description: str | None = None


class InvalidBrCodeError(FormatError):
    format_name = "br_code"


def is_br_code(text: str) -> bool:
    """Whether `text` starts like a BR Code. It may still be refused by `parse_br_code`."""
    return _clean_payload(text).startswith(BR_CODE_PREFIX)


def find_br_code(text: str) -> str | None:
    """Return the first BR Code with a valid CRC in `text`, which can be a whole shared message."""
    cleaned_text = _clean_payload(text)
    for prefix_match in re.finditer(BR_CODE_PREFIX, cleaned_text):
        candidate = cleaned_text[prefix_match.start() :][:MAX_CODE_LENGTH]
        for header_match in re.finditer(CRC_HEADER, candidate):
            crc_index = header_match.end()
            payload = candidate[: crc_index + 4]
            if calculate_crc(payload[:crc_index]) == payload[crc_index:].upper():
                return payload
    return None


def parse_br_code(text: str) -> BrCode:
    payload = _clean_payload(text)
    _check_envelope(payload)
    fields = _decode_fields(payload)
    account = _find_pix_template(fields, ACCOUNT_TEMPLATE_IDS)
    if account is None:
        raise InvalidBrCodeError("not_pix")
    if fields.get(53, BRL_CURRENCY_CODE) != BRL_CURRENCY_CODE:
        raise InvalidBrCodeError("unsupported_currency")
    if 3 in account:
        raise InvalidBrCodeError("unsupported_withdrawal")

    name, city = fields.get(59, ""), fields.get(60, "")
    if 25 in account:
        return BrCode(BrCodeKind.DYNAMIC, name, city, url=_parse_url(account[25]))
    if 1 not in account and _find_pix_template(fields, RECURRENCE_TEMPLATE_IDS):
        raise InvalidBrCodeError("unsupported_recurrence")
    return BrCode(
        BrCodeKind.STATIC,
        name,
        city,
        key=_parse_key(account.get(1, "")),
        amount_cents=_parse_amount_cents(fields.get(54)),
        txid=_parse_txid(_decode_fields(fields.get(62, "")).get(5)),
        description=account.get(2) or None,
    )


def build_static_br_code(
    *,
    key: str,
    merchant_name: str,
    merchant_city: str,
    txid: str | None = None,
    amount_cents: int | None = None,
    description: str | None = None,
) -> str:
    """Build a reusable code. `description` is shortened to the space that `key` leaves in the template."""
    if txid is not None and not re.fullmatch(r"[A-Za-z0-9]{1,25}", txid):
        raise InvalidBrCodeError("invalid_txid")
    account = _encode_fields({0: PIX_GUI, 1: key})
    description_length = max(MAX_FIELD_LENGTH - len(account) - len("0200"), 0)
    account += _encode_fields({2: _convert_to_ascii(description or "", description_length)})
    amount = None if amount_cents is None else format_amount(amount_cents)
    return _build_payload({26: account, 54: amount}, merchant_name, merchant_city, txid)


def build_dynamic_br_code(*, url: str, merchant_name: str, merchant_city: str) -> str:
    """Build a single-use code that points to a charge hosted at `url`."""
    account = _encode_fields({0: PIX_GUI, 25: url})
    return _build_payload({1: "12", 26: account}, merchant_name, merchant_city, txid=None)


def format_amount(amount_cents: int) -> str:
    """Format centavos as Pix does everywhere: `1234.50`."""
    return f"{amount_cents // 100}.{amount_cents % 100:02d}"


def calculate_crc(text: str) -> str:
    """CRC-16/CCITT-FALSE of the UTF-8 bytes, as four hexadecimal digits."""
    return f"{binascii.crc_hqx(text.encode(errors='replace'), 0xFFFF):04X}"


def _clean_payload(text: str) -> str:
    """Remove what a clipboard adds. Inner spaces are data."""
    return "".join(character for character in text if unicodedata.category(character) not in ("Cc", "Cf")).strip()


def _check_envelope(payload: str) -> None:
    if not payload:
        raise InvalidBrCodeError("empty_input")
    if not payload.startswith(BR_CODE_PREFIX) or len(payload) > MAX_CODE_LENGTH:
        raise InvalidBrCodeError("not_br_code")
    if not re.fullmatch(rf"{CRC_HEADER}[0-9A-Fa-f]{{4}}", payload[-8:]):
        raise InvalidBrCodeError("malformed_crc")
    if calculate_crc(payload[:-4]) != payload[-4:].upper():
        raise InvalidBrCodeError("crc_mismatch")


def _decode_fields(text: str) -> dict[int, str]:
    fields: dict[int, str] = {}
    while text:
        if not re.match(r"[0-9]{4}", text):
            raise InvalidBrCodeError("malformed_tlv")
        field_id, end_index = int(text[:2]), 4 + int(text[2:4])
        if end_index > len(text) or field_id in fields:
            raise InvalidBrCodeError("malformed_tlv")
        fields[field_id], text = text[4:end_index], text[end_index:]
    return fields


def _find_pix_template(fields: dict[int, str], template_ids: range) -> dict[int, str] | None:
    gui_field = _encode_fields({0: PIX_GUI})
    for field_id, value in fields.items():
        if field_id in template_ids and value.lower().startswith(gui_field):
            return _decode_fields(value)
    return None


def _parse_key(text: str) -> str:
    # Inside a code a phone key always starts with "+", so bare digits are a tax id and never ambiguous.
    if re.fullmatch(r"[0-9]{11}", text):
        text = f"{text[:9]}-{text[9:]}"
    elif not text.startswith("+") and re.fullmatch(r" ?55[0-9]{11}", text):
        raise InvalidBrCodeError("invalid_key")
    try:
        return parse_pix_key(text).value
    except InvalidPixKeyError as error:
        raise InvalidBrCodeError("invalid_key") from error


def _parse_url(text: str) -> str:
    url = text.removeprefix("https://")
    if not re.fullmatch(r"[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+(:[0-9]+)?/[!-~]+", url):
        raise InvalidBrCodeError("invalid_url")
    return url


def _parse_amount_cents(text: str | None) -> int | None:
    if text is None:
        return None
    if not re.fullmatch(r"[0-9]{1,10}(\.[0-9]{0,2})?|\.[0-9]{1,2}", text):
        raise InvalidBrCodeError("invalid_amount")
    return int(Decimal(text) * 100) or None


def _parse_txid(text: str | None) -> str | None:
    if not text or text == ABSENT_TXID:
        return None
    if not re.fullmatch(r"[A-Za-z0-9-]{1,25}", text):
        raise InvalidBrCodeError("invalid_txid")
    return text


def _build_payload(fields: dict[int, str | None], merchant_name: str, merchant_city: str, txid: str | None) -> str:
    common_fields = {
        0: "01",
        52: "0000",
        53: BRL_CURRENCY_CODE,
        58: "BR",
        # Both fields are mandatory, and a name in another script has no ASCII form.
        59: _convert_to_ascii(merchant_name, MAX_NAME_LENGTH) or "Pix",
        60: _convert_to_ascii(merchant_city, MAX_CITY_LENGTH) or "Brasil",
        62: _encode_fields({5: txid or ABSENT_TXID}),
    }
    payload = _encode_fields({**common_fields, **fields}) + CRC_HEADER
    return payload + calculate_crc(payload)


def _encode_fields(fields: dict[int, str | None]) -> str:
    """Encode in id order, omitting empty values."""
    return "".join(f"{field_id:02d}{len(value):02d}{value}" for field_id, value in sorted(fields.items()) if value)


def _convert_to_ascii(text: str, max_length: int) -> str:
    """Remove accents and symbols that strict readers reject."""
    decomposed_text = " ".join(unicodedata.normalize("NFKD", text).split())
    return " ".join(re.sub(r"[^A-Za-z0-9 .-]", "", decomposed_text).split())[:max_length].rstrip()
