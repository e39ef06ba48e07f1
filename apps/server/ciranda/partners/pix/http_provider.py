"""The HTTP adapter of `PixProvider`: first the Central Bank's Pix API, then our own contract."""

from collections.abc import Iterator
from datetime import datetime
from http import HTTPStatus
from itertools import count
from urllib.parse import quote
from uuid import UUID

import httpx

from ciranda.formats.br_code import format_amount
from ciranda.partners.errors import PartnerRejectedError
from ciranda.partners.http import PartnerModel, ReplyT, check_response, read_reply, send_request
from ciranda.partners.pix import standard_schemas as standard
from ciranda.partners.pix.contract import (
    BankAccount,
    ChargeRequest,
    DynamicCharge,
    Holder,
    Institution,
    KeyRegistration,
    OutgoingPix,
    Party,
    PixOutcome,
    PixStatus,
    ReceivedPix,
    SalaryAccountDetails,
)

PAGE_SIZE = 500


class KeyValue(PartnerModel):
    value: str


class CodeLocation(PartnerModel):
    url: str


class InstitutionList(PartnerModel):
    items: list[Institution]


def read_optional_reply(response: httpx.Response, reply_type: type[ReplyT]) -> ReplyT | None:
    return None if response.status_code == HTTPStatus.NOT_FOUND else read_reply(response, reply_type)


class HttpPixProvider:
    def __init__(self, client: httpx.Client, ispb: str) -> None:
        self._client = client
        self.ispb = ispb

    def create_charge(self, txid: str, charge: ChargeRequest) -> str:
        body = standard.ChargeBody(
            calendar=standard.ChargeCalendar(expiry_seconds=charge.expiry_seconds),
            amount=standard.ChargeAmount(original=format_amount(charge.amount_cents)),
            key=charge.key,
            description=charge.description,
        )
        return read_reply(send_request(self._client, "PUT", f"/cob/{txid}", body=body), standard.ChargeReply).location

    def remove_charge(self, txid: str) -> None:
        response = send_request(self._client, "PATCH", f"/cob/{txid}", body=standard.ChargeRemovalBody())
        # The standard answers 400 for a charge that is no longer active.
        if response.status_code != HTTPStatus.BAD_REQUEST:
            check_response(response)

    def find_received_pix(self, end_to_end_id: str) -> ReceivedPix | None:
        reply = read_optional_reply(send_request(self._client, "GET", f"/pix/{end_to_end_id}"), standard.PixReply)
        return reply.convert_to_received_pix() if reply else None

    def list_received_pix(self, start_time: datetime, end_time: datetime) -> Iterator[list[ReceivedPix]]:
        period = {"inicio": start_time.isoformat(), "fim": end_time.isoformat()}
        for page_index in count():
            params = {**period, "paginacao.paginaAtual": page_index, "paginacao.itensPorPagina": PAGE_SIZE}
            reply = read_reply(send_request(self._client, "GET", "/pix", params=params), standard.PixListReply)
            yield [item.convert_to_received_pix() for item in reply.pix]
            if page_index + 1 >= reply.parameters.pagination.page_count:
                return

    def refund_pix(self, end_to_end_id: str, refund_id: UUID, amount_cents: int) -> PixOutcome:
        path = f"/pix/{end_to_end_id}/devolucao/{refund_id.hex}"
        response = send_request(self._client, "PUT", path, body=standard.RefundBody(amount=format_amount(amount_cents)))
        if response.status_code != HTTPStatus.BAD_REQUEST:
            return read_reply(response, standard.RefundReply).convert_to_outcome()

        # The standard answers 400 both to an invalid refund and to a repeated id. Only the repeated one exists.
        reply = read_optional_reply(send_request(self._client, "GET", path), standard.RefundReply)
        return reply.convert_to_outcome() if reply else PixOutcome(status=PixStatus.REJECTED, reason="refund_failed")

    def register_callback(self, key: str, callback_url: str) -> None:
        body = standard.WebhookBody(webhook_url=callback_url)
        check_response(send_request(self._client, "PUT", f"/webhook/{quote(key, safe='')}", body=body))

    def find_payer(self, end_to_end_id: str) -> Party | None:
        return read_optional_reply(send_request(self._client, "GET", f"/payers/{end_to_end_id}"), Party)

    def register_key(self, key_id: UUID, registration: KeyRegistration) -> str:
        return read_reply(send_request(self._client, "PUT", f"/keys/{key_id}", body=registration), KeyValue).value

    def delete_key(self, key_id: UUID) -> None:
        check_response(send_request(self._client, "DELETE", f"/keys/{key_id}"))

    def open_salary_account(self, salary_account_id: UUID, holder: Holder) -> SalaryAccountDetails:
        response = send_request(self._client, "PUT", f"/salary-accounts/{salary_account_id}", body=holder)
        return read_reply(response, SalaryAccountDetails)

    def find_key_holder(self, key: str) -> Party | None:
        return read_optional_reply(send_request(self._client, "POST", "/lookups/key", body=KeyValue(value=key)), Party)

    def find_account_holder(self, bank_account: BankAccount) -> Party | None:
        return read_optional_reply(send_request(self._client, "POST", "/lookups/account", body=bank_account), Party)

    def resolve_dynamic_code(self, url: str) -> DynamicCharge:
        return read_reply(
            send_request(self._client, "POST", "/lookups/code", body=CodeLocation(url=url)), DynamicCharge
        )

    def list_institutions(self) -> list[Institution]:
        return read_reply(send_request(self._client, "GET", "/institutions"), InstitutionList).items

    def send_pix(self, transfer_id: UUID, pix: OutgoingPix) -> PixOutcome:
        try:
            return read_reply(send_request(self._client, "PUT", f"/transfers/{transfer_id}", body=pix), PixOutcome)
        except PartnerRejectedError as error:
            return PixOutcome(status=PixStatus.REJECTED, reason=error.reason)
