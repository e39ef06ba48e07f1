from uuid import UUID, uuid4

from werkzeug.test import TestResponse

from ciranda.clock import Clock
from ciranda.partners.cash_network import DisputeClaim
from dev.fakes.base import FakePartner
from dev.fakes.partner_calls import post_as_partner
from dev.fakes.store import FakeStore

# A point of the app's sample list, near the browser preview's location.
SAMPLE_CASH_POINT_ID = "S03781"
SAMPLE_CASH_POINT_NAME = "Farmácia Araucária"


class FakeCashNetwork(FakePartner):
    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self.disputes = store.get_collection("cash_disputes", DisputeClaim)

    def open_dispute(self, dispute_id: UUID, claim: DisputeClaim) -> None:
        with self.simulate_call(can_reject=self.disputes.find(dispute_id) is None):
            self.disputes.put_if_absent(dispute_id, claim)

    def confirm_withdrawal(
        self,
        code: str,
        cpf: str,
        amount_cents: int,
        *,
        cash_point_id: str = SAMPLE_CASH_POINT_ID,
        cash_point_name: str = SAMPLE_CASH_POINT_NAME,
        reference: str | None = None,
    ) -> TestResponse:
        payload = {
            "reference": reference or generate_reference(),
            "code": code,
            "cpf": cpf,
            "amountCents": amount_cents,
            "cashPointId": cash_point_id,
            "cashPointName": cash_point_name,
        }
        return post_as_partner("cash_network", "/partners/cash-network/confirmations", payload)

    def reverse_withdrawal(
        self, confirmation_reference: str, amount_cents: int | None = None, *, reference: str | None = None
    ) -> TestResponse:
        payload = {
            "reference": reference or generate_reference(),
            "confirmationReference": confirmation_reference,
            "amountCents": amount_cents,
        }
        return post_as_partner("cash_network", "/partners/cash-network/reversals", payload)

    def reject_dispute(self, dispute_id: UUID) -> TestResponse:
        return post_as_partner("cash_network", f"/partners/cash-network/disputes/{dispute_id}/rejection", {})


def generate_reference() -> str:
    return uuid4().hex[:12].upper()
