import pytest

from tests.support.client import build_headers
from tests.support.users import create_approved_user

ADDRESS_BODY = {
    "postalCode": "40.026-010",
    "street": " Largo do Pelourinho ",
    "number": "s/n",
    "complement": "",
    "neighborhood": "Centro",
    "city": "Salvador",
    "state": "ba",
}


def test_address_is_stored_in_canonical_form(client):
    response = client.patch("/me", json={"address": ADDRESS_BODY}, headers=build_headers(create_approved_user()))

    assert response.json["address"] == {
        "postalCode": "40026010",
        "street": "Largo do Pelourinho",
        "number": "s/n",
        "complement": None,
        "neighborhood": "Centro",
        "city": "Salvador",
        "state": "BA",
    }


@pytest.mark.parametrize(("field", "value"), [("postalCode", "4002601"), ("state", "XX"), ("street", " ")])
def test_invalid_address_names_its_field(client, field, value):
    body = {"address": ADDRESS_BODY | {field: value}}

    response = client.patch("/me", json=body, headers=build_headers(create_approved_user()))

    assert [issue["path"] for issue in response.json["details"]["fields"]] == [f"address.{field}"]


def test_language_change_keeps_the_address(client):
    response = client.patch("/me", json={"language": "en"}, headers=build_headers(create_approved_user()))

    assert (response.json["language"], response.json["address"]["city"]) == ("en", "São Paulo")
