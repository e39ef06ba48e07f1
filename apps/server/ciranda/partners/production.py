"""The real adapters, configured from the environment."""

from ciranda.partners.bill_service import HttpBillService
from ciranda.partners.card_issuer import HttpCardIssuer
from ciranda.partners.cash_network import HttpCashNetwork
from ciranda.partners.http import PartnerSettings, create_http_client
from ciranda.partners.mail import MailSettings, SmtpMailer
from ciranda.partners.pix.http_provider import create_http_pix_provider
from ciranda.partners.registry import Partners
from ciranda.partners.sms import HttpSmsGateway


def create_production_partners() -> Partners:
    return Partners(
        card_issuer=HttpCardIssuer(create_http_client(PartnerSettings(_env_prefix="CARD_ISSUER_"))),
        sms=HttpSmsGateway(create_http_client(PartnerSettings(_env_prefix="SMS_GATEWAY_"))),
        mail=SmtpMailer(MailSettings()),
        pix=create_http_pix_provider(),
        bill_service=HttpBillService(create_http_client(PartnerSettings(_env_prefix="BILL_SERVICE_"))),
        cash_network=HttpCashNetwork(create_http_client(PartnerSettings(_env_prefix="CASH_NETWORK_"))),
    )
