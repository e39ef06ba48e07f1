"""The network of cash points. It calls this server to confirm withdrawals; this server calls it only for disputes."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import httpx

from ciranda.partners.http import PartnerModel, check_response, send_request


class DisputeClaim(PartnerModel):
    confirmation_reference: str
    cash_point_id: str
    amount_cents: int


class CashNetwork(Protocol):
    def open_dispute(self, dispute_id: UUID, claim: DisputeClaim) -> None:
        """Claim that cash did not come out. Repeating a `dispute_id` opens no second dispute."""


@dataclass(frozen=True)
class HttpCashNetwork:
    client: httpx.Client

    def open_dispute(self, dispute_id: UUID, claim: DisputeClaim) -> None:
        check_response(send_request(self.client, "PUT", f"/disputes/{dispute_id}", body=claim))
