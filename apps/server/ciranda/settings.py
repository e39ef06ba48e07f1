"""Configuration, read from environment variables of the same names in upper case."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Secret = Annotated[SecretStr, Field(min_length=32)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    # Prefixes every Redis key and channel, so that several installations can share one Redis.
    redis_namespace: str = "ciranda"
    # The address at which users reach this server. It appears in QR codes and shared links.
    public_url: str
    # With these, a phone opens a merchant's link in the app instead of the browser.
    apple_team_id: str | None = None
    android_certificate_fingerprint: str | None = None

    session_secret: Secret
    jwt_secret: Secret
    # Keys the hashes of PINs and one-time codes. Changing it invalidates every PIN.
    hash_secret: Secret
    bcrypt_rounds: int = 10

    pix_webhook_secret: Secret
    bill_service_webhook_secret: Secret
    cash_network_webhook_secret: Secret
    card_issuer_webhook_secret: Secret

    code_hourly_limit_per_phone: int = 5
    # Mobile carriers put many subscribers behind one address.
    code_hourly_limit_per_ip: int = 30

    withdrawal_minimum_cents: int = 2_000
    withdrawal_multiple_cents: int = 1_000
    withdrawal_daily_limit_cents: int = 100_000

    transfer_daily_limit_cents: int = 500_000
    transfer_night_limit_cents: int = 100_000
    # The most that a user can raise either limit to.
    transfer_maximum_limit_cents: int = 5_000_000

    card_iof_rate: Decimal = Decimal("0.035")

    support_minimum_request_cents: int = 10_000
    support_maximum_request_cents: int = 500_000
