"""Normalisation of typed and pasted text, and the error that every parser raises."""

import unicodedata


class FormatError(ValueError):
    """A refused input. `code` names the cause; the message never contains the input, which is personal data."""

    def __init__(self, code: str) -> None:
        super().__init__(f"text refused with code={code}")
        self.code = code


def normalize_text(text: str) -> str:
    """Remove invisible format characters and outer whitespace, and map dashes, spaces and digits to ASCII."""
    return "".join(_normalize_character(character) for character in unicodedata.normalize("NFKC", text)).strip()


def _normalize_character(character: str) -> str:
    category = unicodedata.category(character)
    if category == "Cf":
        return ""
    if category == "Pd" or character == "\N{MINUS SIGN}":
        return "-"
    return " " if character.isspace() else character
