"""The HTTP client that partner adapters share. It turns every failure into a `PartnerError`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated, Any, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_settings import BaseSettings, SettingsConfigDict

from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError

ReplyT = TypeVar("ReplyT", bound=BaseModel)

PARTNER_TIMEOUT = httpx.Timeout(8.0, connect=3.0)

# Plain HTTP is accepted only on loopback, for a sidecar proxy or a test double.
PartnerUrl = Annotated[str, Field(pattern=r"^(https://|http://(localhost|127\.0\.0\.1)(:[0-9]+)?(/|$))")]


class PartnerModel(BaseModel):
    """A camelCase body of one of our own partner contracts."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, frozen=True, hide_input_in_errors=True
    )


class Rejection(PartnerModel):
    code: str


class PartnerSettings(BaseSettings):
    """`PartnerSettings(_env_prefix="SMS_GATEWAY_")` reads SMS_GATEWAY_URL and SMS_GATEWAY_API_KEY."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    url: PartnerUrl
    api_key: SecretStr


def create_http_client(settings: PartnerSettings) -> httpx.Client:
    headers = {"Authorization": f"Bearer {settings.api_key.get_secret_value()}"}
    return httpx.Client(base_url=settings.url, headers=headers, timeout=PARTNER_TIMEOUT)


def send_request(
    client: httpx.Client,
    method: str,
    path: str,
    *,
    body: BaseModel | None = None,
    params: Mapping[str, Any] | None = None,
) -> httpx.Response:
    """Return the partner's response, whatever its status. Messages omit `path`, which can hold a Pix key."""
    json_body = body.model_dump(mode="json", exclude_none=True) if body else None
    try:
        return client.request(method, path, json=json_body, params=params)
    except httpx.HTTPError as error:
        raise PartnerUnavailableError(f"{method} to host={client.base_url.host}: {type(error).__name__}") from None


def check_response(response: httpx.Response) -> None:
    """Only 422 with a `code` is a definite rejection. Any other failure leaves the outcome unknown."""
    if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        raise PartnerRejectedError(parse_body(response, Rejection).code)
    if not response.is_success:
        raise PartnerUnavailableError(f"host={response.url.host} answered status_code={response.status_code}")


def parse_body(response: httpx.Response, reply_type: type[ReplyT]) -> ReplyT:
    try:
        return reply_type.model_validate_json(response.content)
    except ValidationError:
        raise PartnerUnavailableError(f"host={response.url.host} sent an invalid {reply_type.__name__}") from None


def read_reply(response: httpx.Response, reply_type: type[ReplyT]) -> ReplyT:
    check_response(response)
    return parse_body(response, reply_type)
