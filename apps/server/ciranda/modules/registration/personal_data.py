"""Validation of what an applicant types."""

import re
from dataclasses import dataclass
from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta

from ciranda.context import get_current_date
from ciranda.formats.tax_id import parse_cpf
from ciranda.formats.text import FormatError, normalize_text
from ciranda.modules.registration.errors import InvalidBirthDateError, InvalidCpfError, InvalidNameError, UnderageError

MINIMUM_AGE_YEARS = 18
MAXIMUM_AGE_YEARS = 120
# Letters, joined by an apostrophe or a hyphen, with an optional final period: D'Ávila, Ana-Clara, Jr.
NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’-][^\W\d_]+)*\.?")


@dataclass(frozen=True)
class PersonalData:
    name: str
    cpf: str
    birth_date: date
    address: dict[str, Any]


def parse_personal_data(name: str, cpf: str, birth_date: date, address: dict[str, Any]) -> PersonalData:
    validate_birth_date(birth_date)
    return PersonalData(parse_full_name(name), parse_applicant_cpf(cpf), birth_date, address)


def parse_full_name(text: str) -> str:
    # Brazilian keyboards often give an acute accent for an apostrophe.
    words = normalize_text(text.replace("´", "'")).split()
    if len(words) < 2 or not all(NAME_WORD_PATTERN.fullmatch(word) for word in words):
        raise InvalidNameError
    return " ".join(words)


def parse_applicant_cpf(text: str) -> str:
    try:
        return parse_cpf(text)
    except FormatError as error:
        raise InvalidCpfError(error.reason) from error


def validate_birth_date(birth_date: date) -> None:
    current_date = get_current_date()
    age_years = relativedelta(current_date, birth_date).years
    if birth_date > current_date or age_years > MAXIMUM_AGE_YEARS:
        raise InvalidBirthDateError(MAXIMUM_AGE_YEARS)
    if age_years < MINIMUM_AGE_YEARS:
        raise UnderageError(MINIMUM_AGE_YEARS)
