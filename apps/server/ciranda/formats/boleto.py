"""Boleto barcodes (44 digits) and their printed lines (47 digits for banks, 48 for utilities)."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from itertools import cycle

from stdnum import luhn

from ciranda.formats.text import FormatError, normalize_text

BARCODE_LENGTH = 44
BANK_LINE_LENGTH = 47
UTILITY_LINE_LENGTH = 48
# Store-card statements print only "000" as the last field of a bank line.
SHORT_BANK_LINE_LENGTH = 36
UTILITY_BLOCK_LENGTH = 11
BANK_GROUP_LENGTHS = (5, 5, 5, 6, 5, 6, 1, 14)
UTILITY_GROUP_LENGTHS = (UTILITY_BLOCK_LENGTH, 1) * 4

UTILITY_PREFIX = "8"
MODULO_10_VALUE_IDENTIFIERS = "67"
MODULO_11_VALUE_IDENTIFIERS = "89"
CENTAVO_VALUE_IDENTIFIERS = "68"
# Bank 988 with currency 0 stores an ISPB in the amount positions.
ISPB_BANK_PREFIX = "9880"

# The due-date factor reached 9999 and restarted at 1000 on this date.
FACTOR_RESTART_DATE = date(2025, 2, 22)
FACTOR_RESTART_VALUE = 1000
FACTOR_CYCLE_DAYS = 9000


class BoletoKind(StrEnum):
    BANK = "bank"
    UTILITY = "utility"


@dataclass(frozen=True)
class Boleto:
    kind: BoletoKind
    barcode: str
    amount_cents: int | None
    due_date: date | None


class BoletoError(FormatError):
    format_name = "boleto"


def parse_boleto(text: str, reference_date: date) -> Boleto:
    """Validate every check digit of a line or barcode; `reference_date` selects the due-date factor's cycle."""
    digits = _extract_digits(text)
    barcode = _convert_to_barcode(digits)
    _validate_check_digits(digits, barcode)

    if barcode.startswith(UTILITY_PREFIX):
        amount_cents = int(barcode[4:15]) if barcode[2] in CENTAVO_VALUE_IDENTIFIERS else 0
        return Boleto(BoletoKind.UTILITY, barcode, amount_cents or None, due_date=None)

    amount_cents = 0 if barcode.startswith(ISPB_BANK_PREFIX) else int(barcode[9:19])
    due_date = _calculate_due_date(int(barcode[5:9]), reference_date)
    return Boleto(BoletoKind.BANK, barcode, amount_cents or None, due_date)


def find_boleto_line(text: str) -> str | None:
    """Return the first line with valid check digits in `text`, which can be a whole shared message.

    Barcodes are not searched for: the 44-digit key of an invoice passes their one check digit by chance.
    """
    for group_lengths in (BANK_GROUP_LENGTHS, UTILITY_GROUP_LENGTHS):
        groups_pattern = "[ .-]*".join(f"[0-9]{{{length}}}" for length in group_lengths)
        for line in re.findall(rf"\b{groups_pattern}\b", normalize_text(text)):
            digits = _extract_digits(line)
            with suppress(BoletoError):
                _validate_check_digits(digits, _convert_to_barcode(digits))
                return digits
    return None


def format_boleto_line(barcode: str) -> str:
    """Return the line of `barcode` with the separators that are printed on the bill."""
    if barcode.startswith(UTILITY_PREFIX):
        blocks = re.findall(rf"\d{{{UTILITY_BLOCK_LENGTH}}}", barcode)
        return " ".join(f"{block}-{_calculate_utility_check_digit(block, barcode[2])}" for block in blocks)

    fields = (barcode[:4] + barcode[19:24], barcode[24:34], barcode[34:])
    printed_fields = [f"{field[:5]}.{field[5:]}{luhn.calc_check_digit(field)}" for field in fields]
    return " ".join([*printed_fields, barcode[4], barcode[5:19]])


def insert_general_check_digit(payload: str) -> str:
    """Return the 44-digit barcode whose other 43 digits are `payload`."""
    if payload.startswith(UTILITY_PREFIX):
        return payload[:3] + _calculate_utility_check_digit(payload, payload[2]) + payload[3:]
    return payload[:4] + _calculate_modulo_11_digit(payload, fallback_digit="1") + payload[4:]


def _extract_digits(text: str) -> str:
    digits = re.sub(r"[ .-]", "", normalize_text(text))
    if re.search(r"[^0-9]", digits):
        raise BoletoError("invalid_character")
    return digits


def _convert_to_barcode(digits: str) -> str:
    is_utility = digits.startswith(UTILITY_PREFIX)
    if len(digits) == BARCODE_LENGTH:
        return digits
    if is_utility and len(digits) == UTILITY_LINE_LENGTH:
        return digits[:11] + digits[12:23] + digits[24:35] + digits[36:47]

    is_short_line = len(digits) == SHORT_BANK_LINE_LENGTH and digits.endswith("000")
    if not is_utility and (len(digits) == BANK_LINE_LENGTH or is_short_line):
        line = digits.ljust(BANK_LINE_LENGTH, "0")
        return line[:4] + line[32:] + line[4:9] + line[10:20] + line[21:31]
    raise BoletoError("invalid_length")


def _validate_check_digits(digits: str, barcode: str) -> None:
    is_line = len(digits) != BARCODE_LENGTH
    if is_line and not _extract_digits(format_boleto_line(barcode)).startswith(digits):
        raise BoletoError("invalid_check_digit")

    index = 3 if barcode.startswith(UTILITY_PREFIX) else 4
    if insert_general_check_digit(barcode[:index] + barcode[index + 1 :]) != barcode:
        raise BoletoError("invalid_check_digit")


def _calculate_utility_check_digit(digits: str, value_identifier: str) -> str:
    if value_identifier in MODULO_10_VALUE_IDENTIFIERS:
        return str(luhn.calc_check_digit(digits))
    if value_identifier in MODULO_11_VALUE_IDENTIFIERS:
        return _calculate_modulo_11_digit(digits, fallback_digit="0")
    raise BoletoError("invalid_value_identifier")


def _calculate_modulo_11_digit(digits: str, fallback_digit: str) -> str:
    """Return `fallback_digit` for remainders 0 and 1, whose complements have two digits."""
    weighted_sum = sum(int(digit) * weight for digit, weight in zip(reversed(digits), cycle(range(2, 10))))
    remainder = weighted_sum % 11
    return fallback_digit if remainder < 2 else str(11 - remainder)


def _calculate_due_date(factor: int, reference_date: date) -> date | None:
    # 0000 means no due date, and the other factors below the restart value last occurred in 2000.
    if factor < FACTOR_RESTART_VALUE:
        return None
    due_date = FACTOR_RESTART_DATE + timedelta(days=factor - FACTOR_RESTART_VALUE)
    cycle_count = round((reference_date - due_date).days / FACTOR_CYCLE_DAYS)
    return due_date + timedelta(days=cycle_count * FACTOR_CYCLE_DAYS)
