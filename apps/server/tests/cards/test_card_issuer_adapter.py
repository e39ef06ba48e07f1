import json
from uuid import UUID

import httpx
import pytest

from ciranda.partners.card_issuer import CardOrder, HttpCardIssuer
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from tests.support.partner_client import create_recording_client

CARD_ID = UUID(int=1)
ORDER = CardOrder(kind="virtual", holder_name="Marina Alves")
CREDENTIALS = {"number": "5555555555554444", "expiryMonth": 1, "expiryYear": 2032, "cvc": "987"}


def create_issuer(status_code, reply=None):
    client, requests = create_recording_client(httpx.Response(status_code, json=reply))
    return HttpCardIssuer(client), requests


def test_issue_card_puts_the_order_under_the_card_id():
    issuer, requests = create_issuer(200, {"reference": "card_1", "last4": "4444"})

    issued_card = issuer.issue_card(CARD_ID, ORDER)

    assert (requests[0].method, requests[0].url.path) == ("PUT", f"/card-orders/{CARD_ID}")
    assert json.loads(requests[0].content) == {"kind": "virtual", "holderName": "Marina Alves"}
    assert issued_card.reference == "card_1"


@pytest.mark.parametrize(
    ("status_code", "reply", "expected_error"),
    [
        pytest.param(422, {"code": "invalid_name"}, PartnerRejectedError, id="rejection"),
        pytest.param(500, None, PartnerUnavailableError, id="server error"),
        pytest.param(
            200, {"reference": "1", "last4": CREDENTIALS["number"]}, PartnerUnavailableError, id="full number"
        ),
    ],
)
def test_issue_card_classifies_failures(status_code, reply, expected_error):
    issuer, _requests = create_issuer(status_code, reply)

    with pytest.raises(expected_error):
        issuer.issue_card(CARD_ID, ORDER)


def test_cancel_card_deletes_the_order():
    issuer, requests = create_issuer(204)

    issuer.cancel_card(CARD_ID)

    assert (requests[0].method, requests[0].url.path) == ("DELETE", f"/card-orders/{CARD_ID}")


def test_credentials_are_masked_when_printed():
    issuer, _requests = create_issuer(200, CREDENTIALS)

    credentials = issuer.fetch_credentials("card_1")

    assert credentials.number.get_secret_value() == "5555555555554444"
    assert "4444" not in repr(credentials)


def test_fetch_chip_pin_escapes_the_reference():
    issuer, requests = create_issuer(200, {"pin": "1234"})

    issuer.fetch_chip_pin("card/1")

    assert requests[0].url.raw_path == b"/cards/card%2F1/chip-pin"
