import pytest
from hypothesis import given
from hypothesis import strategies as st

from ciranda.formats.tax_id import (
    InvalidTaxIdError,
    TaxId,
    TaxIdType,
    format_tax_id,
    mask_tax_id,
    parse_cpf,
    parse_tax_id,
)
from ciranda.translations import Language, load_messages


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("52998224725", id="digits"),
        pytest.param("529.982.247-25", id="punctuated"),
        pytest.param("529 982 247 25", id="spaces"),
        pytest.param("\u202a529.982.247\u201325\u202c\n", id="pasted"),
    ],
)
def test_parse_tax_id_normalises_cpf(text):
    assert parse_tax_id(text) == TaxId(TaxIdType.CPF, "52998224725")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("11.222.333/0001-81", "11222333000181"), ("ab.1cd.2ef/0001-70", "AB1CD2EF000170")],
    ids=["numeric", "alphanumeric"],
)
def test_parse_tax_id_normalises_cnpj(text, expected):
    assert parse_tax_id(text) == TaxId(TaxIdType.CNPJ, expected)


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        (" ", "empty_input"),
        ("5299822472", "invalid_length"),
        ("529.982.247-2S", "invalid_character"),
        ("777.777.777-77", "repeated_digits"),
        ("529.982.247-26", "invalid_check_digit"),
        ("11.222.333/0001-82", "invalid_check_digit"),
    ],
)
def test_parse_tax_id_names_cause_of_refusal(text, expected_reason):
    with pytest.raises(InvalidTaxIdError) as error:
        parse_tax_id(text)

    assert error.value.reason == expected_reason
    assert all(f"errors.{error.value.code}" in load_messages(language) for language in Language)


def test_parse_cpf_refuses_cnpj():
    with pytest.raises(InvalidTaxIdError, match="not_a_cpf"):
        parse_cpf("11.222.333/0001-81")


def test_format_tax_id_punctuates_cpf():
    assert format_tax_id("52998224725") == "529.982.247-25"


@pytest.mark.parametrize(
    ("value", "expected"), [("52998224725", "***.982.247-**"), ("11222333000181", "11.222.333/0001-81")]
)
def test_mask_tax_id_hides_only_cpf(value, expected):
    assert mask_tax_id(value) == expected


@given(st.text("0123456789", min_size=9, max_size=9).filter(lambda digits: len(set(digits)) > 1))
def test_parse_tax_id_accepts_exactly_one_pair_of_check_digits(digits):
    def is_accepted(text):
        try:
            parse_tax_id(text)
        except InvalidTaxIdError:
            return False
        return True

    assert sum(is_accepted(f"{digits}{suffix:02d}") for suffix in range(100)) == 1
