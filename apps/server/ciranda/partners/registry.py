"""The external services that the entry point passes to `create_app`."""

from dataclasses import dataclass

from ciranda.partners.mail import Mailer
from ciranda.partners.sms import SmsGateway
from ciranda.partners.pix.provider import PixProvider


@dataclass(frozen=True, kw_only=True)
class Partners:
    """One implementation of each partner's Protocol."""

    sms: SmsGateway
    mail: Mailer
    pix: PixProvider
