from typing import Any, Literal

from pydantic import Field

from ciranda.formats.mobile_number import format_mobile_number
from ciranda.modules.accounts.service import get_main_account
from ciranda.modules.auth.device_sessions import create_device_session, issue_access_token, issue_refresh_token
from ciranda.modules.users.models import User
from ciranda.modules.users.service import find_user_by_phone
from dev.seed.people import PEOPLE
from dev.simulator.actions import SimulatorError, SimulatorRequest, action, get_user_by_phone
from dev.users import TEST_PIN, approve_user, deposit_funds, generate_cpf, generate_phone, register_user


class CreateUserRequest(SimulatorRequest):
    name: str = Field(default="Marina Alves", min_length=1, max_length=100)
    status: Literal["approved", "pending_review"] = "approved"
    balance_cents: int = Field(default=0, ge=0)


class PhoneRequest(SimulatorRequest):
    phone: str


def load_context() -> dict[str, Any]:
    return {"users": list(filter(None, (find_user_by_phone(person.phone) for person in PEOPLE))), "pin": TEST_PIN}


@action("/users")
def create_user(body: CreateUserRequest) -> dict[str, Any]:
    if body.balance_cents and body.status != "approved":
        raise SimulatorError("Only an approved user can have a balance.")

    user = register_user(body.name, generate_phone(), generate_cpf())
    if body.status == "approved":
        approve_user(user)
    if body.balance_cents:
        deposit_funds(user, body.balance_cents)
    return sign_in_user(user)


@action("/users/approvals")
def approve_pending_user(body: PhoneRequest) -> dict[str, Any]:
    user = get_user_by_phone(body.phone)
    approve_user(user)
    return {"message": f"{user.name} is approved."}


@action("/sessions")
def create_session(body: PhoneRequest) -> dict[str, Any]:
    return sign_in_user(get_user_by_phone(body.phone))


def sign_in_user(user: User) -> dict[str, Any]:
    device_session = create_device_session(user.id, "Moto G54")
    return {
        "message": f"{user.name} signs in with {format_mobile_number(user.phone)} and PIN {TEST_PIN}.",
        "id": user.id,
        "name": user.name,
        "phone": user.phone,
        "cpf": user.cpf,
        "pin": TEST_PIN,
        "mainAccountId": get_main_account(user.id).id,
        "accessToken": issue_access_token(device_session),
        "refreshToken": issue_refresh_token(device_session),
    }
