"""Builds the production application, or stops with every setting that is missing or unsafe."""

import logging

from flask import Flask
from pydantic import Field, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings
from werkzeug.middleware.proxy_fix import ProxyFix

from ciranda.app import create_app
from ciranda.clock import SystemClock
from ciranda.logs import configure_logging
from ciranda.partners.bill_service import HttpBillService
from ciranda.partners.card_issuer import HttpCardIssuer
from ciranda.partners.cash_network import HttpCashNetwork
from ciranda.partners.http import PartnerSettings, create_http_client
from ciranda.partners.mail import MailSettings, SmtpMailer
from ciranda.partners.pix.authentication import PixProviderSettings, create_pix_client
from ciranda.partners.pix.http_provider import HttpPixProvider
from ciranda.partners.registry import Partners
from ciranda.partners.sms import HttpSmsGateway
from ciranda.settings import Settings

STRONG_SECRET_HINT = "generate one with `openssl rand -hex 32`"
MINIMUM_DISTINCT_CHARACTERS = 10


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https://[^/]+$")
    bcrypt_rounds: int = Field(default=10, ge=10)
    # How many proxies append to X-Forwarded-For. A wrong count lets a client choose its own address.
    trusted_proxy_count: int = Field(ge=0)

    @field_validator("*")
    @classmethod
    def refuse_weak_secret(cls, value: object, info: ValidationInfo) -> object:
        if not isinstance(value, SecretStr):
            return value
        secret = value.get_secret_value()
        if len(set(secret)) < MINIMUM_DISTINCT_CHARACTERS or not any(character.isdigit() for character in secret):
            raise ValueError(f"secret is not random; {STRONG_SECRET_HINT}")
        if value in info.data.values():
            raise ValueError(f"secret repeats another secret; {STRONG_SECRET_HINT}")
        return value


SETTINGS_CLASSES: dict[str, type[BaseSettings]] = {
    "": ProductionSettings,
    "BILL_SERVICE_": PartnerSettings,
    "CARD_ISSUER_": PartnerSettings,
    "CASH_NETWORK_": PartnerSettings,
    "SMS_GATEWAY_": PartnerSettings,
    "MAIL_": MailSettings,
    "PIX_PROVIDER_": PixProviderSettings,
}


def list_setting_problems() -> list[str]:
    problems = []
    for prefix, settings_class in SETTINGS_CLASSES.items():
        try:
            settings_class(_env_prefix=prefix)
        except ValidationError as error:
            problems += [f"{prefix}{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
    return problems


def create_production_partners() -> Partners:
    pix_settings = PixProviderSettings()
    return Partners(
        bill_service=HttpBillService(create_http_client(PartnerSettings(_env_prefix="BILL_SERVICE_"))),
        card_issuer=HttpCardIssuer(create_http_client(PartnerSettings(_env_prefix="CARD_ISSUER_"))),
        cash_network=HttpCashNetwork(create_http_client(PartnerSettings(_env_prefix="CASH_NETWORK_"))),
        sms=HttpSmsGateway(create_http_client(PartnerSettings(_env_prefix="SMS_GATEWAY_"))),
        mail=SmtpMailer(MailSettings()),
        pix=HttpPixProvider(create_pix_client(pix_settings), pix_settings.ispb),
    )


def create_production_app() -> Flask:
    problems = list_setting_problems()
    if problems:
        raise SystemExit("\n  ".join(["Missing or invalid settings:", *problems]))

    configure_logging(logging.StreamHandler())
    settings = ProductionSettings()
    app = create_app(settings, create_production_partners(), SystemClock())
    proxy_count = settings.trusted_proxy_count
    # Flask documents this assignment as the way to add middleware.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
