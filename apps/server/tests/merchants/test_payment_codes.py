import pytest

from ciranda.formats.boleto import format_boleto_line, insert_general_check_digit
from ciranda.formats.br_code import build_static_br_code
from tests.support.client import build_headers
from tests.support.merchants import create_merchant
from tests.support.users import create_approved_user

BR_CODE = build_static_br_code(key="ana@example.com", merchant_name="Ana  Lima", merchant_city="Recife")
BARCODE = insert_general_check_digit("0019" + "1700" + "0000005000" + "1" * 25)
BOLETO_LINE = format_boleto_line(BARCODE)


def resolve_code(client, text):
    return client.post("/payment-codes/resolve", json={"text": text}, headers=build_headers(create_approved_user()))


@pytest.mark.parametrize("text", ["a1r-0r9", " AIR OR9 ", "https://ciranda.example/m/A1R0R9", "ciranda://m/A1R0R9"])
def test_code_or_link_resolves_to_merchant(client, text):
    create_merchant(code="A1R0R9")

    target = resolve_code(client, text).json["target"]

    assert (target["kind"], target["checkout"]["merchant"]["name"]) == ("merchant", "Padaria Aurora")


def test_link_carries_amount_and_order(client):
    create_merchant(code="A1R0R9")

    checkout = resolve_code(client, "ciranda://m/A1R0R9?amount=17.90&order=1042").json["target"]["checkout"]

    assert (checkout["amountCents"], checkout["orderReference"]) == (1_790, "1042")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(BR_CODE, id="BR Code"),
        pytest.param("ana@example.com", id="email key"),
        pytest.param("(11) 98765-4321", id="phone key"),
        pytest.param("111.444.777-35", id="CPF key"),
    ],
)
def test_pix_code_or_key_resolves_to_pix(client, text):
    assert resolve_code(client, text).json["target"] == {"kind": "pix", "code": text}


@pytest.mark.parametrize(
    "text", [pytest.param(BARCODE, id="ITF barcode"), pytest.param(BOLETO_LINE, id="printed line")]
)
def test_barcode_or_line_resolves_to_boleto(client, text):
    assert resolve_code(client, text).json["target"] == {"kind": "boleto", "line": BOLETO_LINE}


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(f"Segue o boleto de R$ 50,00:\n{BOLETO_LINE}\nVence em 25/01/2027", id="own row"),
        pytest.param(f"Parcela 2 - {BOLETO_LINE} 25/01", id="between other numbers"),
        pytest.param(f"Linha {BOLETO_LINE} ou https://banco.example/boleto", id="beside a URL"),
    ],
)
def test_boleto_line_is_found_in_message(client, message):
    assert resolve_code(client, message).json["target"] == {"kind": "boleto", "line": BOLETO_LINE}


def test_utility_line_is_found_below_invoice_key(client):
    utility_line = "83600000001-5 32440138123-5 45678901234-5 56789012345-6"

    response = resolve_code(client, f"NF-e {'3527 ' * 11}\nConta de luz: {utility_line}")

    assert response.json["target"] == {"kind": "boleto", "line": utility_line}


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(f"Pix copia e cola:\n{BR_CODE}", id="text before"),
        pytest.param(f"{BR_CODE}\nObrigada!", id="text after"),
        pytest.param(f"Pedido 0002016304ABCD: {BR_CODE}", id="after a number that looks like one"),
    ],
)
def test_br_code_is_found_in_message(client, message):
    assert resolve_code(client, message).json["target"] == {"kind": "pix", "code": BR_CODE}


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param("A1R0R9", "merchant_not_found", id="unknown merchant"),
        pytest.param("A1R0R8", "merchant_code_invalid", id="mistyped merchant code"),
        pytest.param("ciranda://m/A1R0R9?amount=1&amount=2", "merchant_link_repeated_parameter", id="two amounts"),
        pytest.param(BR_CODE.replace("Recife", "Olinda"), "br_code_crc_mismatch", id="altered BR Code"),
        pytest.param(BARCODE[:-1] + "2", "boleto_invalid_check_digit", id="wrong boleto digit"),
        pytest.param(f"{BOLETO_LINE}9", "boleto_invalid_length", id="extra boleto digit"),
        pytest.param(BARCODE[:-3], "boleto_invalid_length", id="partly read barcode"),
        pytest.param("https://other.example/m/A1R0R9", "payment_code_foreign_link", id="another site"),
        pytest.param("WIFI:S:Casa;T:WPA;;", "payment_code_unrecognized", id="Wi-Fi QR code"),
        pytest.param("", "payment_code_unrecognized", id="empty"),
    ],
)
def test_unpayable_text_is_refused_with_its_cause(client, text, expected_code):
    assert resolve_code(client, text).json["code"] == expected_code
