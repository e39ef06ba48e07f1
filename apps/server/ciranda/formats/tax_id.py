"""CPF (a person's tax id) and CNPJ (a company's, which may contain letters)."""

import re
from dataclasses import dataclass
from enum import StrEnum

from stdnum.br import cnpj, cpf

from ciranda.formats.text import FormatError, normalize_text

CPF_LENGTH = 11
CNPJ_LENGTH = 14


class TaxIdType(StrEnum):
    CPF = "cpf"
    CNPJ = "cnpj"


@dataclass(frozen=True)
class TaxId:
    type: TaxIdType
    value: str


class InvalidTaxIdError(FormatError):
    format_name = "tax_id"


def parse_tax_id(text: str) -> TaxId:
    value = re.sub(r"[ ./-]", "", normalize_text(text)).upper()
    if not value:
        raise InvalidTaxIdError("empty_input")
    if len(value) not in (CPF_LENGTH, CNPJ_LENGTH):
        raise InvalidTaxIdError("invalid_length")
    if not re.fullmatch(r"[0-9]{11}|[0-9A-Z]{12}[0-9]{2}", value):
        raise InvalidTaxIdError("invalid_character")
    # A repeated digit passes the checksum, but such numbers are never issued.
    if len(set(value)) == 1:
        raise InvalidTaxIdError("repeated_digits")

    is_cpf = len(value) == CPF_LENGTH
    if not (cpf.is_valid(value) if is_cpf else cnpj.is_valid(value)):
        raise InvalidTaxIdError("invalid_check_digit")
    return TaxId(TaxIdType.CPF if is_cpf else TaxIdType.CNPJ, value)


def parse_cpf(text: str) -> str:
    """Return the 11 digits of a CPF."""
    tax_id = parse_tax_id(text)
    if tax_id.type is not TaxIdType.CPF:
        raise InvalidTaxIdError("not_a_cpf")
    return tax_id.value


def format_tax_id(value: str) -> str:
    """Punctuate a canonical CPF or CNPJ."""
    if len(value) == CPF_LENGTH:
        return f"{value[:3]}.{value[3:6]}.{value[6:9]}-{value[9:]}"
    return f"{value[:2]}.{value[2:5]}.{value[5:8]}/{value[8:12]}-{value[12:]}"


def mask_tax_id(value: str) -> str:
    """Format a canonical tax id for a third party: a CPF as `***.456.789-**`, a CNPJ in full."""
    if len(value) == CPF_LENGTH:
        return f"***.{value[3:6]}.{value[6:9]}-**"
    return format_tax_id(value)
