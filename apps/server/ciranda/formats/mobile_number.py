"""Brazilian mobile numbers. The canonical form is E.164."""

import re

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from ciranda.formats.text import FormatError, normalize_text

COUNTRY_CODE = 55
REGION = "BR"
NATIONAL_LENGTH = 11
LEGACY_NATIONAL_LENGTH = 10


class InvalidMobileNumberError(FormatError):
    format_name = "mobile_number"


def parse_mobile_number(text: str, *, insert_ninth_digit: bool = False) -> str:
    """Return the number in E.164.

    `insert_ninth_digit` accepts a legacy eight-digit mobile number. It is for matching address books, not for paying.
    """
    national_number = _extract_national_number(normalize_text(text))
    area_code, subscriber_number = national_number[:2], national_number[2:]
    if not _is_mobile_number(f"{area_code}999999999"):
        raise InvalidMobileNumberError("invalid_area_code")

    if len(national_number) == LEGACY_NATIONAL_LENGTH:
        if subscriber_number[0] not in "6789":
            raise InvalidMobileNumberError("not_a_mobile_number")
        if not insert_ninth_digit:
            raise InvalidMobileNumberError("missing_ninth_digit")
        national_number = f"{area_code}9{subscriber_number}"

    if not _is_mobile_number(national_number):
        raise InvalidMobileNumberError("invalid_subscriber_number")
    return f"+{COUNTRY_CODE}{national_number}"


def format_mobile_number(e164_number: str) -> str:
    """Format as `(11) 98765-4321`."""
    return phonenumbers.format_number(phonenumbers.parse(e164_number), PhoneNumberFormat.NATIONAL)


def mask_mobile_number(e164_number: str) -> str:
    """Format for a third party, as `(11) *****-4321`."""
    return f"({e164_number[3:5]}) *****-{e164_number[-4:]}"


def _extract_national_number(text: str) -> str:
    """Return the area code and the subscriber number, without country, trunk or carrier prefix."""
    if not text:
        raise InvalidMobileNumberError("empty_input")
    compact_text = re.sub(r"[ ()./-]", "", text)
    if not re.fullmatch(r"\+?[0-9]+", compact_text):
        raise InvalidMobileNumberError("invalid_character")
    try:
        number = phonenumbers.parse(re.sub(r"^00(?=55[0-9]{10,11}$)", "+", compact_text), REGION)
    except phonenumbers.NumberParseException as error:
        raise InvalidMobileNumberError("invalid_length") from error

    if number.country_code != COUNTRY_CODE:
        raise InvalidMobileNumberError("unsupported_country")
    if phonenumbers.number_type(number) not in (PhoneNumberType.MOBILE, PhoneNumberType.UNKNOWN):
        raise InvalidMobileNumberError("not_a_mobile_number")
    national_number = str(number.national_number)
    if len(national_number) not in (LEGACY_NATIONAL_LENGTH, NATIONAL_LENGTH):
        raise InvalidMobileNumberError("invalid_length")
    return national_number


def _is_mobile_number(national_number: str) -> bool:
    number = phonenumbers.PhoneNumber(country_code=COUNTRY_CODE, national_number=int(national_number))
    return phonenumbers.number_type(number) == PhoneNumberType.MOBILE
