"""How the adapter authenticates: OAuth2 client credentials over a connection with a client certificate."""

import ssl
import time
from collections.abc import Generator
from http import HTTPStatus

import httpx
from pydantic import BaseModel, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ciranda.partners.errors import PartnerUnavailableError
from ciranda.partners.http import PARTNER_TIMEOUT, PartnerUrl, parse_body

SCOPES = "cob.write pix.read pix.write webhook.write dict.read dict.write transfer.write account.write"
EXPIRY_MARGIN_SECONDS = 30


class PixProviderSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PIX_PROVIDER_", hide_input_in_errors=True)

    url: PartnerUrl
    ispb: str = Field(pattern=r"^[0-9A-Z]{8}$")
    token_url: PartnerUrl
    client_id: str
    client_secret: SecretStr
    certificate_file: FilePath
    private_key_file: FilePath


class TokenReply(BaseModel):
    access_token: str
    expires_in: int


class ClientCredentialsAuth(httpx.Auth):
    """Reuses a token until it expires or is refused. Threads may each fetch one, which is harmless."""

    requires_response_body = True

    def __init__(self, token_url: str, client_id: str, client_secret: str) -> None:
        self._token_url = token_url
        self._client_auth = httpx.BasicAuth(client_id, client_secret)
        self._access_token = ""
        self._expiry_time = 0.0

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if time.monotonic() < self._expiry_time:
            response = yield self._authorize_request(request)
            if response.status_code != HTTPStatus.UNAUTHORIZED:
                return
        self._store_token((yield self._build_token_request()))
        yield self._authorize_request(request)

    def _authorize_request(self, request: httpx.Request) -> httpx.Request:
        request.headers["Authorization"] = f"Bearer {self._access_token}"
        return request

    def _build_token_request(self) -> httpx.Request:
        form = {"grant_type": "client_credentials", "scope": SCOPES}
        request = httpx.Request("POST", self._token_url, data=form, extensions={"timeout": PARTNER_TIMEOUT.as_dict()})
        return next(self._client_auth.auth_flow(request))

    def _store_token(self, response: httpx.Response) -> None:
        if not response.is_success:
            raise PartnerUnavailableError(f"token request answered status_code={response.status_code}")
        token = parse_body(response, TokenReply)
        self._access_token = token.access_token
        self._expiry_time = time.monotonic() + token.expires_in - EXPIRY_MARGIN_SECONDS


def create_pix_client(settings: PixProviderSettings) -> httpx.Client:
    ssl_context = ssl.create_default_context()
    ssl_context.load_cert_chain(settings.certificate_file, settings.private_key_file)
    auth = ClientCredentialsAuth(settings.token_url, settings.client_id, settings.client_secret.get_secret_value())
    return httpx.Client(base_url=settings.url, auth=auth, verify=ssl_context, timeout=PARTNER_TIMEOUT)
