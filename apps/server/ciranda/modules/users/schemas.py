from datetime import date, datetime
from uuid import UUID

from ciranda.api.schemas import ResponseModel
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import find_pin_lock_end
from ciranda.translations import Language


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


def build_user_response(user: User) -> UserResponse:
    return UserResponse.model_validate(user).model_copy(update={"pin_locked_until": find_pin_lock_end(user.id)})
