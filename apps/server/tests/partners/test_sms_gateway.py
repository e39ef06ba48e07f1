import json
from uuid import UUID

import httpx
import pytest

from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from ciranda.partners.sms import HttpSmsGateway
from tests.support.partner_client import create_recording_client

MESSAGE_ID = UUID(int=7)


def send_sms(response):
    client, requests = create_recording_client(response)
    HttpSmsGateway(client).send_sms(MESSAGE_ID, "+5521998761234", "Olá")
    return requests[0]


def test_message_is_put_under_its_id():
    request = send_sms(httpx.Response(204))

    assert (request.method, request.url.path) == ("PUT", f"/messages/{MESSAGE_ID}")
    assert json.loads(request.content) == {"phone": "+5521998761234", "text": "Olá"}


@pytest.mark.parametrize(
    ("status_code", "expected_error"), [(422, PartnerRejectedError), (429, PartnerUnavailableError)]
)
def test_only_422_is_a_rejection(status_code, expected_error):
    with pytest.raises(expected_error):
        send_sms(httpx.Response(status_code, json={"code": "refused"}))
