import re
from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic import Field, field_validator

from ciranda.api.schemas import RequestModel, ResponseModel
from ciranda.formats.state_codes import STATE_CODES
from ciranda.formats.text import normalize_text
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import find_pin_lock_end
from ciranda.translations import Language


class AddressRequest(RequestModel):
    postal_code: str = Field(max_length=20)
    street: str = Field(min_length=1, max_length=120)
    number: str = Field(min_length=1, max_length=20)
    complement: str | None = Field(default=None, max_length=60)
    neighborhood: str = Field(min_length=1, max_length=80)
    city: str = Field(min_length=1, max_length=80)
    state: str = Field(max_length=2)

    @field_validator("postal_code")
    @classmethod
    def parse_postal_code(cls, text: str) -> str:
        digits = re.sub(r"[ .-]", "", normalize_text(text))
        if not re.fullmatch(r"[0-9]{8}", digits):
            raise ValueError("postal_code does not have 8 digits")
        return digits

    @field_validator("state")
    @classmethod
    def parse_state(cls, text: str) -> str:
        if text.upper() not in STATE_CODES:
            raise ValueError("state is not the code of a Brazilian state")
        return text.upper()

    def dump_address(self) -> dict[str, Any]:
        """Return the address as it is stored."""
        address = self.model_dump(include=set(AddressRequest.model_fields), by_alias=False)
        return address | {"complement": self.complement or None}


class ProfileUpdateRequest(RequestModel):
    address: AddressRequest | None = None
    language: Language | None = None


class AddressResponse(ResponseModel):
    postal_code: str
    street: str
    number: str
    complement: str | None = None
    neighborhood: str
    city: str
    state: str


class UserResponse(ResponseModel):
    id: UUID
    name: str
    cpf: str
    birth_date: date
    phone: str
    address: AddressResponse
    email: str | None
    language: Language
    status: UserStatus
    reject_reason: str | None
    block_reason: str | None
    pin_locked_until: datetime | None = None
    created_at: datetime


class ClosureBlockerResponse(ResponseModel):
    code: str
    message: str


class ClosureResponse(ResponseModel):
    blockers: list[ClosureBlockerResponse]


def build_user_response(user: User) -> UserResponse:
    return UserResponse.model_validate(user).model_copy(update={"pin_locked_until": find_pin_lock_end(user.id)})
