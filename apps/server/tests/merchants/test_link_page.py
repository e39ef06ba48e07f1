import pytest

from tests.support.console import get_page_text
from tests.support.merchants import create_merchant, suspend_merchant


def test_page_shows_merchant_and_amount_without_sign_in(client):
    create_merchant(code="A1R0R9")

    page_text = get_page_text(client.get("/m/a1r-0r9?amount=17.90"))

    assert "Padaria Aurora R$ 17,90 Código da loja A1R-0R9" in page_text


def test_page_links_to_app_with_same_amount_and_order(client):
    create_merchant(code="A1R0R9")

    response = client.get("/m/A1R0R9?amount=17,9&order=1042&next=other")

    assert 'href="ciranda://m/A1R0R9?amount=17.90&amp;order=1042"' in response.text


def test_page_follows_browser_language(client):
    response = client.get(f"/m/{create_merchant().code}", headers={"Accept-Language": "en"})

    assert "Open in Ciranda" in response.text


def test_page_escapes_merchant_name(client):
    assert "<b>" not in client.get(f"/m/{create_merchant('<b>Loja</b>').code}").text


def test_page_explains_unknown_code(client):
    response = client.get("/m/A1R0R9")

    assert response.status_code == 404
    assert "Não encontramos nenhuma loja" in get_page_text(response)


def test_page_offers_no_payment_to_suspended_merchant(client):
    response = client.get(f"/m/{suspend_merchant(create_merchant()).code}")

    assert "credenciamento suspenso" in response.text
    assert "ciranda://" not in response.text


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_is_absent_until_configured(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404


def test_apple_association_covers_merchant_links(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "TEAM123456")

    details = client.get("/.well-known/apple-app-site-association").json["applinks"]["details"]

    assert details == [{"appIDs": ["TEAM123456.br.com.ciranda.app"], "components": [{"/": "/m/*"}]}]


def test_android_association_names_certificate(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprint", "AB:CD")

    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]
