"""Unpredictable numeric codes."""

import secrets


def generate_digits(digit_count: int) -> str:
    return f"{secrets.randbelow(10**digit_count):0{digit_count}}"
