"""Base classes and field types of request and response models."""

from typing import Annotated, Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from ciranda.pagination import DEFAULT_PAGE_SIZE, MAXIMUM_PAGE_SIZE, PageRequest

MAXIMUM_AMOUNT_CENTS = 999_999_999

AmountCents = Annotated[int, Field(strict=True, ge=1, le=MAXIMUM_AMOUNT_CENTS)]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$", max_length=6)]
Note = Annotated[str, StringConstraints(max_length=140)]
SearchText = Annotated[str, StringConstraints(max_length=100)]

ItemT = TypeVar("ItemT")


class ResponseModel(BaseModel):
    """Build one from a model or dataclass with `model_validate`."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        hide_input_in_errors=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def refuse_nul_character(cls, value: Any) -> Any:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\x00" in item for item in items):
            raise ValueError("text contains a NUL character, which PostgreSQL cannot store")
        return value


class PinRequest(RequestModel):
    pin: Pin


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAXIMUM_PAGE_SIZE)

    @property
    def page_request(self) -> PageRequest:
        return PageRequest(self.cursor, self.limit)


class PageResponse(ResponseModel, Generic[ItemT]):
    """Subclass it, so that the schema has a name: `class CardPage(PageResponse[CardResponse])`."""

    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]


class IdempotencyHeaders(BaseModel):
    idempotency_key: str = Field(alias="Idempotency-Key", pattern=r"^[A-Za-z0-9_-]{8,64}$")
