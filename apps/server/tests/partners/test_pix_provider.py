import json
from datetime import UTC, datetime
from uuid import UUID

import httpx
import pytest

from ciranda.formats.pix_key import PixKeyType
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from ciranda.partners.pix.authentication import ClientCredentialsAuth
from ciranda.partners.pix.contract import (
    ChargeRequest,
    Holder,
    KeyRegistration,
    OutgoingPix,
    PixOutcome,
    PixStatus,
    ReceivedPix,
)
from ciranda.partners.pix.http_provider import HttpPixProvider
from tests.support.partner_client import create_recording_client

END_TO_END_ID = "E60746948202701101230aB3dE6gH9jK"
RESOURCE_ID = UUID("0198c0de-0000-7000-8000-000000000001")
PIX_BODY = {"endToEndId": END_TO_END_ID, "valor": "19.99", "horario": "2027-01-10T12:30:00.000Z", "txid": "FEIRA1"}
REFUND_BODY = {"id": RESOURCE_ID.hex, "rtrId": "D60746948202701101300aB3dE6gH9jK", "valor": "5.00"}


def build_client(responses, auth=None):
    return create_recording_client(*responses, base_url="https://pix.example.com/api", auth=auth)


def build_provider(*responses):
    client, requests = build_client(list(responses))
    return HttpPixProvider(client, "12345678"), requests


def build_page_response(page_count, items):
    return httpx.Response(200, json={"parametros": {"paginacao": {"quantidadeDePaginas": page_count}}, "pix": items})


def build_token_response(access_token):
    return httpx.Response(200, json={"access_token": access_token, "token_type": "Bearer", "expires_in": 3600})


def build_authenticated_client(*responses):
    return build_client(list(responses), ClientCredentialsAuth("https://pix.example.com/token", "ciranda", "secret"))


def test_create_charge_sends_standard_body():
    provider, requests = build_provider(httpx.Response(201, json={"location": "pix.example.com/qr/1"}))

    provider.create_charge("a" * 32, ChargeRequest("rosa@example.com", 1_250, 86_400, "Tapioca"))

    assert (requests[0].method, requests[0].url.path) == ("PUT", f"/api/cob/{'a' * 32}")
    assert json.loads(requests[0].content) == {
        "calendario": {"expiracao": 86_400},
        "valor": {"original": "12.50"},
        "chave": "rosa@example.com",
        "solicitacaoPagador": "Tapioca",
    }


@pytest.mark.parametrize("body", [{"location": "pix.example.com/qr/1"}, {"loc": {"location": "pix.example.com/qr/1"}}])
def test_create_charge_reads_location_from_either_field(body):
    provider, _ = build_provider(httpx.Response(201, json=body))

    assert provider.create_charge("a" * 32, ChargeRequest("rosa@example.com", 100, 60)) == "pix.example.com/qr/1"


def test_remove_charge_accepts_charge_that_is_no_longer_active():
    provider, requests = build_provider(httpx.Response(400, json={"title": "Cobrança inválida."}))

    provider.remove_charge("a" * 32)

    assert json.loads(requests[0].content) == {"status": "REMOVIDA_PELO_USUARIO_RECEBEDOR"}


def test_find_received_pix_converts_amount_exactly():
    provider, _ = build_provider(httpx.Response(200, json=PIX_BODY))

    assert provider.find_received_pix(END_TO_END_ID) == ReceivedPix(
        END_TO_END_ID, 1_999, datetime(2027, 1, 10, 12, 30, tzinfo=UTC), txid="FEIRA1"
    )


def test_find_received_pix_returns_none_for_unknown_id():
    provider, _ = build_provider(httpx.Response(404))

    assert provider.find_received_pix(END_TO_END_ID) is None


def test_list_received_pix_reads_every_page():
    provider, requests = build_provider(build_page_response(2, [PIX_BODY] * 2), build_page_response(2, [PIX_BODY]))

    pages = list(provider.list_received_pix(datetime(2027, 1, 10, tzinfo=UTC), datetime(2027, 1, 11, tzinfo=UTC)))

    assert [len(page) for page in pages] == [2, 1]
    assert [request.url.params["paginacao.paginaAtual"] for request in requests] == ["0", "1"]
    assert requests[0].url.params["inicio"] == "2027-01-10T00:00:00+00:00"


@pytest.mark.parametrize(
    ("status", "expected"), [("EM_PROCESSAMENTO", "pending"), ("DEVOLVIDO", "completed"), ("NAO_REALIZADO", "rejected")]
)
def test_refund_pix_maps_status(status, expected):
    provider, _ = build_provider(httpx.Response(201, json={**REFUND_BODY, "status": status}))

    assert provider.refund_pix(END_TO_END_ID, RESOURCE_ID, 500).status == expected


def test_refund_pix_reads_existing_refund_when_id_is_repeated():
    provider, _ = build_provider(httpx.Response(400), httpx.Response(200, json={**REFUND_BODY, "status": "DEVOLVIDO"}))

    assert provider.refund_pix(END_TO_END_ID, RESOURCE_ID, 500).status is PixStatus.COMPLETED


def test_refund_pix_is_rejected_when_refused_refund_does_not_exist():
    provider, _ = build_provider(httpx.Response(400), httpx.Response(404))

    assert provider.refund_pix(END_TO_END_ID, RESOURCE_ID, 500).status is PixStatus.REJECTED


def test_register_callback_escapes_key():
    provider, requests = build_provider(httpx.Response(200))

    provider.register_callback("rosa/feira+1@example.com", "https://ciranda.example.com/partners/pix/callback")

    assert requests[0].url.raw_path == b"/api/webhook/rosa%2Ffeira%2B1%40example.com"


def test_register_key_raises_refusal_code():
    provider, _ = build_provider(httpx.Response(422, json={"code": "key_in_use"}))
    registration = KeyRegistration(type=PixKeyType.EVP, holder=Holder(name="Rosa", tax_id="52998224725"))

    with pytest.raises(PartnerRejectedError, match="key_in_use"):
        provider.register_key(RESOURCE_ID, registration)


def test_send_pix_reports_refusal_as_rejected_outcome():
    provider, requests = build_provider(httpx.Response(422, json={"code": "account_closed"}))

    outcome = provider.send_pix(RESOURCE_ID, OutgoingPix(amount_cents=100, key="rosa@example.com"))

    assert outcome == PixOutcome(status=PixStatus.REJECTED, reason="account_closed")
    assert requests[0].url.path == f"/api/transfers/{RESOURCE_ID}"


@pytest.mark.parametrize("status_code", [200, 401, 404, 409, 429, 503])
def test_send_pix_leaves_outcome_unknown_without_readable_reply(status_code):
    provider, _ = build_provider(httpx.Response(status_code, text="<html>"))

    with pytest.raises(PartnerUnavailableError):
        provider.send_pix(RESOURCE_ID, OutgoingPix(amount_cents=100, key="rosa@example.com"))


def test_client_reuses_token():
    client, requests = build_authenticated_client(build_token_response("one"), httpx.Response(200), httpx.Response(200))

    client.get("/pix")
    client.get("/pix")

    assert [request.headers["Authorization"] for request in requests] == [
        "Basic Y2lyYW5kYTpzZWNyZXQ=",
        "Bearer one",
        "Bearer one",
    ]


def test_client_replaces_refused_token():
    client, requests = build_authenticated_client(
        build_token_response("one"),
        httpx.Response(200),
        httpx.Response(401),
        build_token_response("two"),
        httpx.Response(200),
    )

    client.get("/pix")
    response = client.get("/pix")

    assert (response.status_code, requests[-1].headers["Authorization"]) == (200, "Bearer two")
