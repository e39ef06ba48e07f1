"""The rules for choosing a new six-digit PIN."""

from datetime import date

from ciranda.modules.users.errors import WeakPinError

ASCENDING_DIGITS = "0123456789" * 2
BIRTH_DATE_FORMATS = ("%d%m%y", "%m%d%y", "%y%m%d", "%m%Y", "%d%Y", "%Y%m")


def validate_new_pin(pin: str, birth_date: date | None, field: str = "pin") -> None:
    """Raise WeakPinError for a repeat (111111, 121212, 123123), a sequence or a form of `birth_date`."""
    if is_repeated_block(pin) or is_sequence(pin) or (birth_date is not None and is_birth_date(pin, birth_date)):
        raise WeakPinError(field)


def is_repeated_block(pin: str) -> bool:
    return pin in (pin[:2] * 3, pin[:3] * 2)


def is_sequence(pin: str) -> bool:
    return pin in ASCENDING_DIGITS or pin[::-1] in ASCENDING_DIGITS


def is_birth_date(pin: str, birth_date: date) -> bool:
    return any(pin == birth_date.strftime(date_format) for date_format in BIRTH_DATE_FORMATS)
