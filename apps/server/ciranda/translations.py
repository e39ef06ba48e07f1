"""Text for users, read from `locales/<language>/*.json`.

A template names its values and may format them: `{amount_cents:money}`, `{due_date:date}`, `{locked_until:time}`.
"""

import json
from collections.abc import Iterator, Mapping
from datetime import date, datetime
from enum import StrEnum
from functools import cache
from pathlib import Path
from string import Formatter
from typing import Any

from pydantic_core import to_jsonable_python

from ciranda.clock import BUSINESS_TIME_ZONE, convert_to_business_date

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


class Language(StrEnum):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


def format_money(amount_cents: int) -> str:
    reais, centavos = divmod(abs(amount_cents), 100)
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}R$\u00a0{reais:_},{centavos:02}".replace("_", ".")


def format_date(iso_text: str) -> str:
    is_instant = "T" in iso_text
    value = convert_to_business_date(datetime.fromisoformat(iso_text)) if is_instant else date.fromisoformat(iso_text)
    return value.strftime("%d/%m/%Y")


def format_time(iso_text: str) -> str:
    return datetime.fromisoformat(iso_text).astimezone(BUSINESS_TIME_ZONE).strftime("%H:%M")


class MessageFormatter(Formatter):
    def format_field(self, value: Any, format_spec: str) -> Any:
        match format_spec:
            case "money":
                return format_money(value)
            case "date":
                return format_date(value)
            case "time":
                return format_time(value)
        return super().format_field(value, format_spec)


def flatten_messages(messages: Mapping[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for key, value in messages.items():
        if isinstance(value, str):
            yield prefix + key, value
        else:
            yield from flatten_messages(value, f"{prefix}{key}.")


@cache
def load_messages(language: Language) -> dict[str, str]:
    return {
        key: template
        for path in sorted((LOCALE_DIRECTORY / language).glob("*.json"))
        for key, template in flatten_messages(json.loads(path.read_text(encoding="utf-8")))
    }


def translate_message(key: str, language: Language, values: Mapping[str, Any] | None = None) -> str:
    # Values are formatted from their JSON form, so that stored and fresh values give the same text.
    return MessageFormatter().vformat(load_messages(language)[key], (), to_jsonable_python(values or {}))
