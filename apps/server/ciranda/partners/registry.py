"""The external services that the entry point passes to `create_app`."""

from dataclasses import dataclass

from ciranda.partners.bill_service import BillService
from ciranda.partners.card_issuer import CardIssuer
from ciranda.partners.cash_network import CashNetwork
from ciranda.partners.mail import Mailer
from ciranda.partners.pix.provider import PixProvider
from ciranda.partners.sms import SmsGateway


@dataclass(frozen=True, kw_only=True)
class Partners:
    """One implementation of each partner's Protocol."""

    card_issuer: CardIssuer
    sms: SmsGateway
    mail: Mailer
    pix: PixProvider
    bill_service: BillService
    cash_network: CashNetwork
