"""One fake for each partner."""

from dataclasses import dataclass

from ciranda.clock import Clock
from ciranda.context import get_partners
from ciranda.partners.registry import Partners
from dev.fakes.bill_service import FakeBillService
from dev.fakes.card_issuer import FakeCardIssuer
from dev.fakes.cash_network import FakeCashNetwork
from dev.fakes.mail import FakeMailer
from dev.fakes.pix.provider import FakePixProvider
from dev.fakes.sms import FakeSmsGateway
from dev.fakes.store import FakeStore


@dataclass(frozen=True, kw_only=True)
class FakePartners(Partners):
    """Narrows each partner to its fake, whose extra methods the simulator and the tests use."""

    card_issuer: FakeCardIssuer
    sms: FakeSmsGateway
    mail: FakeMailer
    pix: FakePixProvider
    bill_service: FakeBillService
    cash_network: FakeCashNetwork


def create_fake_partners(store: FakeStore, clock: Clock) -> FakePartners:
    return FakePartners(
        card_issuer=FakeCardIssuer(store, clock),
        sms=FakeSmsGateway(store, clock),
        mail=FakeMailer(store, clock),
        pix=FakePixProvider(store, clock),
        bill_service=FakeBillService(store, clock),
        cash_network=FakeCashNetwork(store, clock),
    )


def get_fake_partners() -> FakePartners:
    partners = get_partners()
    if not isinstance(partners, FakePartners):
        raise TypeError(f"the application was created with {type(partners).__name__}, not FakePartners")
    return partners
