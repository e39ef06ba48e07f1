import pytest
from hypothesis import given
from hypothesis import strategies as st

from ciranda.formats.pix_key import (
    AmbiguousPixKeyError,
    InvalidPixKeyError,
    PixKey,
    PixKeyType,
    format_pix_key,
    mask_pix_key,
    parse_pix_key,
)
from ciranda.translations import Language, load_messages


@pytest.mark.parametrize(
    ("text", "expected_type", "expected_value"),
    [
        ("529.982.247-25", "cpf", "52998224725"),
        ("11.222.333/0001-81", "cnpj", "11222333000181"),
        ("11222333000181", "cnpj", "11222333000181"),
        ("81 99612-3040", "phone", "+5581996123040"),
        ("81996123040", "phone", "+5581996123040"),
        ("5581996123040", "phone", "+5581996123040"),
        (" Dona.Rosa+Feira@Example.com\n", "email", "dona.rosa+feira@example.com"),
        ("7D9F0335A1B24C6E8F001122AABBCCDD", "evp", "7d9f0335-a1b2-4c6e-8f00-1122aabbccdd"),
    ],
)
def test_parse_pix_key_returns_canonical_form(text, expected_type, expected_value):
    assert parse_pix_key(text) == PixKey(PixKeyType(expected_type), expected_value)


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        pytest.param("\u200b", "empty_input", id="invisible"),
        pytest.param("819.961.230-40", "invalid_key", id="mistyped CPF whose digits are a phone number"),
        pytest.param("(81) 3224-1020", "invalid_key", id="landline"),
        pytest.param("conceição@example.com", "invalid_key", id="accented email"),
        pytest.param("rosa&filhos@example.com", "invalid_key", id="ampersand"),
        pytest.param(f"{'r' * 70}@example.com", "invalid_key", id="too long"),
        pytest.param("00020126360014BR.GOV.BCB.PIX0114", "br_code_not_key", id="BR Code"),
    ],
)
def test_parse_pix_key_names_cause_of_refusal(text, expected_reason):
    with pytest.raises(InvalidPixKeyError) as error:
        parse_pix_key(text)

    assert error.value.reason == expected_reason
    assert all(f"errors.{error.value.code}" in load_messages(language) for language in Language)


def test_parse_pix_key_offers_both_readings_of_ambiguous_digits():
    with pytest.raises(AmbiguousPixKeyError) as error:
        parse_pix_key("81996123041")

    assert error.value.candidates == [PixKey(PixKeyType.CPF, "81996123041"), PixKey(PixKeyType.PHONE, "+5581996123041")]


@pytest.mark.parametrize("key", [PixKey(PixKeyType.CPF, "81996123041"), PixKey(PixKeyType.PHONE, "+5581996123041")])
def test_format_pix_key_removes_ambiguity(key):
    assert parse_pix_key(format_pix_key(key)) == key


def test_mask_pix_key_hides_cpf():
    assert mask_pix_key(PixKey(PixKeyType.CPF, "52998224725")) == "***.982.247-**"


@given(st.uuids())
def test_parse_pix_key_accepts_any_uuid(uuid):
    assert parse_pix_key(str(uuid).upper()) == PixKey(PixKeyType.EVP, str(uuid))
