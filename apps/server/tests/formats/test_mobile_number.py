import pytest
from hypothesis import given
from hypothesis import strategies as st

from ciranda.formats.mobile_number import (
    InvalidMobileNumberError,
    format_mobile_number,
    mask_mobile_number,
    parse_mobile_number,
)
from ciranda.translations import Language, load_messages


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("(81) 99612-3040", id="national"),
        pytest.param("+55 81 9 9612-3040", id="international"),
        pytest.param("5581996123040", id="no plus sign"),
        pytest.param("005581996123040", id="international prefix"),
        pytest.param("081 99612 3040", id="trunk prefix"),
        pytest.param("0 41 81 99612-3040", id="carrier code"),
        pytest.param("\u2068+55\u00a081\u00a099612\u20113040\u2069", id="address book"),
    ],
)
def test_parse_mobile_number_returns_e164(text):
    assert parse_mobile_number(text) == "+5581996123040"


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("", "empty_input"),
        ("81 9961A-3040", "invalid_character"),
        ("99612-3040", "invalid_length"),
        ("+351 912 345 678", "unsupported_country"),
        ("(81) 3224-1020", "not_a_mobile_number"),
        ("(23) 99612-3040", "invalid_area_code"),
        ("(81) 9612-3040", "missing_ninth_digit"),
        ("(81) 49612-3040", "invalid_subscriber_number"),
    ],
)
def test_parse_mobile_number_names_cause_of_refusal(text, expected_reason):
    with pytest.raises(InvalidMobileNumberError) as error:
        parse_mobile_number(text)

    assert error.value.reason == expected_reason
    assert all(f"errors.{error.value.code}" in load_messages(language) for language in Language)


def test_parse_mobile_number_inserts_ninth_digit_on_request():
    assert parse_mobile_number("(81) 9612-3040", insert_ninth_digit=True) == "+5581996123040"


def test_mask_mobile_number_keeps_area_code_and_last_digits():
    assert mask_mobile_number("+5581996123040") == "(81) *****-3040"


@given(st.sampled_from([11, 21, 55, 68, 99]), st.integers(960_000_000, 999_999_999))
def test_parse_mobile_number_reads_formatted_number(area_code, subscriber_number):
    number = f"+55{area_code}{subscriber_number}"

    assert parse_mobile_number(format_mobile_number(number)) == number
