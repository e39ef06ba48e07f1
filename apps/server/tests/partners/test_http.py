import httpx
import pytest

from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from ciranda.partners.http import PartnerModel, read_reply, send_request


class Receipt(PartnerModel):
    reference: str


def call_partner(handle_request):
    client = httpx.Client(base_url="https://partner.test", transport=httpx.MockTransport(handle_request))
    return read_reply(send_request(client, "PUT", "/payments/1"), Receipt)


def test_422_with_a_code_is_a_definite_rejection():
    with pytest.raises(PartnerRejectedError, match="reason=account_closed"):
        call_partner(lambda _request: httpx.Response(422, json={"code": "account_closed"}))


@pytest.mark.parametrize("status_code", [401, 404, 409, 429, 500, 503])
def test_other_failures_leave_the_outcome_unknown(status_code):
    with pytest.raises(PartnerUnavailableError):
        call_partner(lambda _request: httpx.Response(status_code, json={"code": "failure"}))


@pytest.mark.parametrize("status_code", [200, 422])
def test_unreadable_reply_leaves_the_outcome_unknown(status_code):
    with pytest.raises(PartnerUnavailableError):
        call_partner(lambda _request: httpx.Response(status_code, text="<html>"))


def test_timeout_leaves_the_outcome_unknown():
    def raise_timeout(request):
        raise httpx.ReadTimeout("timed out", request=request)

    with pytest.raises(PartnerUnavailableError):
        call_partner(raise_timeout)
