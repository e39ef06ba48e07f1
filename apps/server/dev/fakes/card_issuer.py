"""A card issuer that invents card numbers, and sends purchase events through the real partner routes."""

import secrets
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from stdnum import luhn
from werkzeug.test import TestResponse

from ciranda.clock import Clock
from ciranda.partners.card_issuer import CardCredentials, CardOrder, ChipPin, IssuedCard
from ciranda.partners.errors import PartnerRejectedError
from ciranda.random_digits import generate_digits
from dev.fakes.base import FakePartner
from dev.fakes.partner_calls import post_as_partner
from dev.fakes.store import FakeStore

# The prefix of Mastercard's published test numbers.
TEST_NUMBER_PREFIX = "555555"
VALIDITY_YEARS = 5


@dataclass(frozen=True)
class FakeCard:
    reference: str
    order: CardOrder
    number: str
    expiry_month: int
    expiry_year: int
    cvc: str
    chip_pin: str
    is_cancelled: bool = False


def build_reference(card_id: UUID) -> str:
    return f"card_{card_id.hex}"


class FakeCardIssuer(FakePartner):
    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self.cards = store.get_collection("issuer_cards", FakeCard)

    def issue_card(self, card_id: UUID, order: CardOrder) -> IssuedCard:
        reference = build_reference(card_id)
        with self.simulate_call(can_reject=self.cards.find(reference) is None):
            card = self.cards.put_if_absent(reference, self.generate_card(reference, order))
            return IssuedCard(reference=reference, last4=card.number[-4:])

    def cancel_card(self, card_id: UUID) -> None:
        with self.simulate_call(can_reject=False):
            card = self.cards.find(build_reference(card_id))
            if card is not None:
                self.cards.put(card.reference, replace(card, is_cancelled=True))

    def fetch_credentials(self, reference: str) -> CardCredentials:
        with self.simulate_call(can_reject=False):
            return CardCredentials.model_validate(self.get_card(reference), from_attributes=True)

    def fetch_chip_pin(self, reference: str) -> ChipPin:
        with self.simulate_call(can_reject=False):
            return ChipPin(pin=self.get_card(reference).chip_pin)

    def get_card(self, reference: str) -> FakeCard:
        card = self.cards.find(reference)
        if card is None:
            raise PartnerRejectedError("unknown_card")
        return card

    def generate_card(self, reference: str, order: CardOrder) -> FakeCard:
        number_body = TEST_NUMBER_PREFIX + generate_digits(9)
        current_time = self.clock.get_current_time()
        return FakeCard(
            reference=reference,
            order=order,
            number=number_body + luhn.calc_check_digit(number_body),
            expiry_month=current_time.month,
            expiry_year=current_time.year + VALIDITY_YEARS,
            cvc=generate_digits(3),
            chip_pin=generate_digits(4),
        )


def build_purchase(card_reference: str, amount_cents: int, **overrides: Any) -> dict[str, Any]:
    """Return the body that every event of one new purchase shares."""
    return {
        "cardReference": card_reference,
        "purchaseId": f"pur_{secrets.token_hex(8)}",
        "amountCents": amount_cents,
        "merchantName": "Loja Central",
        "merchantCategoryCode": "5311",
    } | overrides


def build_refund(purchase: dict[str, Any], refund_cents: int) -> dict[str, Any]:
    return purchase | {"refundId": f"ref_{secrets.token_hex(8)}", "refundCents": refund_cents}


def send_issuer_event(resource: str, body: dict[str, Any]) -> TestResponse:
    """`resource` is authorizations, settlements, reversals, refunds or shipments."""
    return post_as_partner("card_issuer", f"/partners/card-issuer/{resource}", body)
