"""Creates users for the seed, the simulator and the benchmarks."""

from datetime import date
from uuid import UUID

from stdnum.br import cpf as cpf_validator

from ciranda import ledger
from ciranda.database import db
from ciranda.ledger.models import TransactionType
from ciranda.modules.accounts.service import get_main_account
from ciranda.modules.registration import service as registration
from ciranda.modules.registration.personal_data import PersonalData
from ciranda.modules.registration.service import Application
from ciranda.modules.users.models import User
from ciranda.random_digits import generate_digits
from ciranda.use_cases.approve_user import approve_registration
from dev.photos import draw_identity_photos

TEST_PIN = "271828"
BIRTH_DATE = date(1991, 4, 23)


def complete_cpf(base_digits: str) -> str:
    """Append the two check digits to nine digits."""
    return next(filter(cpf_validator.is_valid, (f"{base_digits}{check_digits:02}" for check_digits in range(100))))


def generate_cpf() -> str:
    return complete_cpf(f"50{generate_digits(7)}")


def generate_phone() -> str:
    return f"+552199{generate_digits(7)}"


def register_user(
    name: str, phone: str, cpf: str, city: str = "São Paulo", state: str = "SP", *, is_recycled_number: bool = False
) -> User:
    address = {
        "postal_code": "05435000",
        "street": "Rua Harmonia",
        "number": "412",
        "complement": None,
        "neighborhood": "Centro",
        "city": city,
        "state": state,
    }
    application = Application(PersonalData(name, cpf, BIRTH_DATE, address), TEST_PIN, draw_identity_photos(name, cpf))
    user = registration.register_user(phone, application, is_recycled_number=is_recycled_number)
    db.session.commit()
    return user


def get_registration_id(user: User) -> UUID:
    latest_registration = registration.find_latest_registration(user.id)
    if latest_registration is None:
        raise LookupError(f"user_id={user.id} has no registration")
    return latest_registration.id


def approve_user(user: User) -> None:
    approve_registration(get_registration_id(user))
    db.session.commit()


def deposit_funds(user: User, amount_cents: int) -> None:
    """Credit the ledger directly, which needs no Pix key and notifies no one."""
    ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
            destination_account_id=get_main_account(user.id).id,
            amount_cents=amount_cents,
            credit_entry=ledger.StatementEntry(TransactionType.PIX_IN, user.name),
        )
    )
    db.session.commit()
