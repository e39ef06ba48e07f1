"""Development defaults. An environment variable overrides any of them."""

from pathlib import Path

from pydantic import SecretStr

from ciranda.settings import Secret, Settings

DEVELOPMENT_SECRET = SecretStr("development-only-secret-that-protects-nothing")


class DevelopmentSettings(Settings):
    database_url: str = "postgresql://localhost/ciranda_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_namespace: str = "ciranda-dev"
    public_url: str = "http://localhost:8000"
    # With this, the API and the worker write the production log format to a file instead of the terminal.
    log_file: Path | None = None

    session_secret: Secret = DEVELOPMENT_SECRET
    jwt_secret: Secret = DEVELOPMENT_SECRET
    hash_secret: Secret = DEVELOPMENT_SECRET
    pix_webhook_secret: Secret = SecretStr("development-only-secret-of-the-pix-provider")
    bill_service_webhook_secret: Secret = SecretStr("development-only-secret-of-the-bill-service")
    cash_network_webhook_secret: Secret = SecretStr("development-only-secret-of-the-cash-network")
    card_issuer_webhook_secret: Secret = SecretStr("development-only-secret-of-the-card-issuer")
