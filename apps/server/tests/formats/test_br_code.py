import pytest
from hypothesis import given
from hypothesis import strategies as st

from ciranda.formats.br_code import (
    BrCode,
    BrCodeKind,
    InvalidBrCodeError,
    build_dynamic_br_code,
    build_static_br_code,
    calculate_crc,
    parse_br_code,
)
from ciranda.translations import Language, load_messages

KEY = "rosa@example.com"


def encode_field(field_id, value):
    return f"{field_id}{len(value):02d}{value}"


def build_code(account=f"0014br.gov.bcb.pix0116{KEY}", extra_fields=""):
    payload = f"000201{encode_field('26', account)}520400005802BR5904Rosa6006Recife{extra_fields}6304"
    return payload + calculate_crc(payload)


def test_calculate_crc_matches_ccitt_false_check_value():
    assert calculate_crc("123456789") == "29B1"


def test_build_static_br_code_emits_ascii_within_limits():
    code = build_static_br_code(
        key=KEY,
        merchant_name="Maria da Conceição Araújo dos Santos",
        merchant_city="São José dos Campos",
        txid="FEIRA1",
        amount_cents=1_050,
    )

    assert code[:-4] == (
        "00020126380014br.gov.bcb.pix0116rosa@example.com520400005303986540510.505802BR"
        "5925Maria da Conceicao Araujo6015Sao Jose dos Ca62100506FEIRA16304"
    )


def test_build_static_br_code_refuses_long_txid():
    with pytest.raises(InvalidBrCodeError, match="invalid_txid"):
        build_static_br_code(key=KEY, merchant_name="Rosa", merchant_city="Recife", txid="A" * 26)


def test_parse_br_code_reads_dynamic_code():
    code = build_dynamic_br_code(url="pix.example.com/v2/abc", merchant_name="Rosa", merchant_city="Recife")

    assert parse_br_code(code) == BrCode(BrCodeKind.DYNAMIC, "Rosa", "Recife", url="pix.example.com/v2/abc")


@pytest.mark.parametrize(("amount", "expected"), [("7", 700), ("7.", 700), ("7.5", 750), ("0.29", 29), ("0", None)])
def test_parse_br_code_reads_amount_forms(amount, expected):
    assert parse_br_code(build_code(extra_fields=encode_field("54", amount))).amount_cents == expected


def test_parse_br_code_ignores_clipboard_characters():
    code = build_code()

    assert parse_br_code(f"\ufeff {code[:30]}\r\n{code[30:]}\u00a0").key == KEY


def test_parse_br_code_reads_bare_digits_as_cpf():
    assert parse_br_code(build_code("0014br.gov.bcb.pix011181996123041")).key == "81996123041"


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("", "empty_input"),
        ("https://example.com/menu", "not_br_code"),
        (build_code()[:-2], "malformed_crc"),
        (build_code().replace("Rosa", "Rita"), "crc_mismatch"),
        (build_code(extra_fields="5499"), "malformed_tlv"),
        (build_code(extra_fields="5401154019"), "malformed_tlv"),
        (build_code(f"0014br.com.example0116{KEY}"), "not_pix"),
        (build_code(extra_fields="5303840"), "unsupported_currency"),
        (build_code(f"0014br.gov.bcb.pix0116{KEY}030812345678"), "unsupported_withdrawal"),
        (build_code("0014br.gov.bcb.pix", "80180014br.gov.bcb.pix"), "unsupported_recurrence"),
        (build_code("0014br.gov.bcb.pix01135581996123040"), "invalid_key"),
        (build_code("0014br.gov.bcb.pix2509not a url"), "invalid_url"),
        (build_code(extra_fields="54047,50"), "invalid_amount"),
        (build_code(extra_fields="62070503A B"), "invalid_txid"),
    ],
)
def test_parse_br_code_names_cause_of_refusal(text, expected_reason):
    with pytest.raises(InvalidBrCodeError) as error:
        parse_br_code(text)

    assert error.value.reason == expected_reason
    assert all(f"errors.{error.value.code}" in load_messages(language) for language in Language)


@given(name=st.text(), city=st.text(), description=st.text(), amount_cents=st.integers(1, 10**12 - 1), key=st.uuids())
def test_generated_code_is_valid_for_any_text(name, city, description, amount_cents, key):
    code = build_static_br_code(
        key=str(key), merchant_name=name, merchant_city=city, amount_cents=amount_cents, description=description
    )

    parsed = parse_br_code(code)

    assert code.isascii()
    assert (parsed.key, parsed.amount_cents) == (str(key), amount_cents)
    assert 1 <= len(parsed.merchant_name) <= 25
    assert 1 <= len(parsed.merchant_city) <= 15
