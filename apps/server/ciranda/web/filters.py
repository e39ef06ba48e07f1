"""Jinja filters. Instants are shown in the business time zone."""

from collections.abc import Callable
from datetime import date, datetime, timedelta

import segno

from ciranda.clock import BUSINESS_TIME_ZONE
from ciranda.context import get_current_time
from ciranda.formats.mobile_number import format_mobile_number
from ciranda.formats.tax_id import format_tax_id, mask_tax_id
from ciranda.translations import format_date, format_money, format_time


def format_datetime(instant: datetime) -> str:
    return instant.astimezone(BUSINESS_TIME_ZONE).strftime("%d/%m/%Y, %H:%M")


def format_day(value: date) -> str:
    return format_date(value.isoformat())


def format_time_of_day(instant: datetime) -> str:
    return format_time(instant.isoformat())


def format_elapsed_time(instant: datetime) -> str:
    elapsed = get_current_time() - instant
    if elapsed < timedelta(minutes=1):
        return "agora"
    if elapsed < timedelta(hours=1):
        return f"há {elapsed // timedelta(minutes=1)} min"
    if elapsed < timedelta(days=2):
        return f"há {elapsed // timedelta(hours=1)} h"
    return f"há {elapsed.days} dias"


def format_signed_money(amount_cents: int) -> str:
    return f"{'−' if amount_cents < 0 else '+'}\u00a0{format_money(abs(amount_cents))}"


def format_initials(name: str) -> str:
    initials = [word[0] for word in name.split() if word[0].isalnum()]
    return "".join(initials[:1] + initials[1:][-1:]).upper()


def encode_qr_code(text: str) -> str:
    """Return a data URI of the QR code. The page must give it a white margin."""
    return segno.make_qr(text, error="m").svg_data_uri(border=0, omitsize=True)


FILTERS: dict[str, Callable[..., str]] = {
    "money": format_money,
    "signed_money": format_signed_money,
    "datetime": format_datetime,
    "date": format_day,
    "time": format_time_of_day,
    "elapsed": format_elapsed_time,
    "cpf": format_tax_id,
    "masked_cpf": mask_tax_id,
    "cnpj": format_tax_id,
    "phone": format_mobile_number,
    "qr_code": encode_qr_code,
    "initials": format_initials,
}
