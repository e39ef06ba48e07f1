"""Creates users for the seed, the simulator and the benchmarks."""

import secrets
from datetime import date

from stdnum.br import cpf as cpf_validator

from ciranda import ledger
from ciranda.database import db
from ciranda.hashing import hash_secret
from ciranda.ledger.models import AccountKind, TransactionType
from ciranda.modules.accounts.service import get_main_account, open_account
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import set_pin_hash

TEST_PIN = "271828"
BIRTH_DATE = date(1991, 4, 23)


def complete_cpf(base_digits: str) -> str:
    """Append the two check digits to nine digits."""
    return next(filter(cpf_validator.is_valid, (f"{base_digits}{check_digits:02}" for check_digits in range(100))))


def generate_cpf() -> str:
    return complete_cpf(f"50{secrets.randbelow(10**7):07}")


def generate_phone() -> str:
    return f"+552199{secrets.randbelow(10**7):07}"


def register_user(name: str, phone: str, cpf: str, city: str = "São Paulo", state: str = "SP") -> User:
    address = {
        "postal_code": "05435000",
        "street": "Rua Harmonia",
        "number": "412",
        "complement": None,
        "neighborhood": "Centro",
        "city": city,
        "state": state,
    }
    user = User(
        name=name, phone=phone, cpf=cpf, birth_date=BIRTH_DATE, address=address, status=UserStatus.PENDING_REVIEW
    )
    db.session.add(user)
    db.session.flush()
    set_pin_hash(user.id, hash_secret(TEST_PIN))
    open_account(AccountKind.MAIN, owner_id=user.id)
    db.session.commit()
    return user


def approve_user(user: User) -> None:
    user.status = UserStatus.APPROVED
    db.session.commit()


def deposit_funds(user: User, amount_cents: int) -> None:
    ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
            destination_account_id=get_main_account(user.id).id,
            amount_cents=amount_cents,
            credit_entry=ledger.StatementEntry(TransactionType.PIX_IN, user.name),
        )
    )
    db.session.commit()
