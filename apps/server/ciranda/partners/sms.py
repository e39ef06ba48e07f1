"""The SMS gateway. Its contract is in docs/partners/sms-and-mail.md."""

from typing import Protocol
from uuid import UUID

import httpx

from ciranda.partners.http import PartnerModel, check_response, send_request


class SmsGateway(Protocol):
    def send_sms(self, message_id: UUID, phone: str, text: str) -> None:
        """Send `text` to an E.164 number, at most once for each `message_id`."""


class SmsRequest(PartnerModel):
    phone: str
    text: str


class HttpSmsGateway:
    def __init__(self, client: httpx.Client) -> None:
        self._client = client

    def send_sms(self, message_id: UUID, phone: str, text: str) -> None:
        body = SmsRequest(phone=phone, text=text)
        check_response(send_request(self._client, "PUT", f"/messages/{message_id}", body=body))
