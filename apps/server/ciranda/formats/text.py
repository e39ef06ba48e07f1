"""Normalisation of typed and pasted text, and the error that every parser raises."""

import unicodedata
from typing import Any

from ciranda.errors import CodedError


class FormatError(CodedError, ValueError):
    """A refused input, coded as `<format_name>_<reason>`. The message omits the input, which is personal data."""

    format_name: str

    def __init__(self, reason: str, **details: Any) -> None:
        super().__init__(f"{self.format_name} refused with reason={reason}", **details)
        self.reason = reason
        self.code = f"{self.format_name}_{reason}"


def normalize_text(text: str) -> str:
    """Remove invisible format characters and outer whitespace, and map dashes, spaces and digits to ASCII."""
    return "".join(_normalize_character(character) for character in unicodedata.normalize("NFKC", text)).strip()


def remove_accents(text: str) -> str:
    return "".join(
        character for character in unicodedata.normalize("NFKD", text) if not unicodedata.combining(character)
    )


def _normalize_character(character: str) -> str:
    category = unicodedata.category(character)
    if category == "Cf":
        return ""
    if category == "Pd" or character == "\N{MINUS SIGN}":
        return "-"
    return " " if character.isspace() else character
