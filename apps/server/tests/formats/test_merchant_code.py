import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from ciranda.formats.crockford import ALPHABET
from ciranda.formats.merchant_code import (
    InvalidMerchantCodeError,
    InvalidMerchantLinkError,
    MerchantLink,
    append_check_character,
    build_merchant_link,
    find_merchant_link,
    generate_merchant_code,
    parse_merchant_code,
)

PUBLIC_URL = "https://ciranda.example"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("A1R0R9", id="canonical"),
        pytest.param("a1r-0r9", id="lower case with a hyphen"),
        pytest.param(" A1 R0 R9\n", id="spaces"),
        pytest.param("A1R\u20130R9\u200b", id="en dash and zero-width space"),
        pytest.param("AIR-OR9", id="letters I and O for digits"),
        pytest.param("alr-or9", id="letter l for a digit"),
    ],
)
def test_parse_merchant_code_returns_canonical_code(text):
    assert parse_merchant_code(text) == "A1R0R9"


@pytest.mark.parametrize("text", ["", "A1R0R", "A1R0R90", "A1R0RZ", "A1R0RU", "A1R0RÇ"])
def test_parse_merchant_code_refuses_invalid_text(text):
    with pytest.raises(InvalidMerchantCodeError):
        parse_merchant_code(text)


def test_generated_code_is_valid():
    code = generate_merchant_code()

    assert parse_merchant_code(code) == code


@seed(7)
@given(st.text(ALPHABET, min_size=5, max_size=5), st.integers(0, 5), st.integers(1, 31))
def test_check_character_detects_any_single_wrong_character(characters, index, offset):
    code = append_check_character(characters)
    wrong_character = ALPHABET[(ALPHABET.index(code[index]) + offset) % len(ALPHABET)]

    with pytest.raises(InvalidMerchantCodeError):
        parse_merchant_code(code[:index] + wrong_character + code[index + 1 :])


def test_build_merchant_link_includes_amount_and_order():
    link = build_merchant_link(PUBLIC_URL, MerchantLink("A1R0R9", 1_790, "2027/15"))

    assert link == "https://ciranda.example/m/A1R0R9?amount=17.90&order=2027%2F15"


@pytest.mark.parametrize(
    ("text", "expected_link"),
    [
        pytest.param("https://ciranda.example/m/A1R0R9", MerchantLink("A1R0R9"), id="plain"),
        pytest.param("HTTPS://CIRANDA.EXAMPLE/M/A1R0R9/", MerchantLink("A1R0R9"), id="upper case"),
        pytest.param("ciranda://m/A1R0R9?amount=17,9", MerchantLink("A1R0R9", 1_790), id="app scheme and comma"),
        pytest.param("ciranda://m/A1R0R9?amount=100", MerchantLink("A1R0R9", 10_000), id="whole reais"),
        pytest.param(
            "ciranda://m/A1R0R9?order=7&utm_source=x", MerchantLink("A1R0R9", None, "7"), id="extra parameter"
        ),
        pytest.param("Pague aqui:\nhttps://ciranda.example/m/A1R0R9.", MerchantLink("A1R0R9"), id="inside a message"),
    ],
)
def test_find_merchant_link_parses_link(text, expected_link):
    assert find_merchant_link(text, PUBLIC_URL) == expected_link


@pytest.mark.parametrize(
    "text",
    [
        "https://other.example/m/A1R0R9",
        "https://ciranda.example.other.example/m/A1R0R9",
        "https://other.example/?next=https://ciranda.example/m/A1R0R9",
    ],
)
def test_find_merchant_link_ignores_other_hosts(text):
    assert find_merchant_link(text, PUBLIC_URL) is None


@pytest.mark.parametrize(
    "query",
    ["amount=0", "amount=-5", "amount=1.000", "amount=1e3", "amount=10000000", "amount=1&amount=2", "order=%3Cb%3E"],
)
def test_find_merchant_link_refuses_invalid_parameters(query):
    with pytest.raises(InvalidMerchantLinkError):
        find_merchant_link(f"{PUBLIC_URL}/m/A1R0R9?{query}", PUBLIC_URL)
