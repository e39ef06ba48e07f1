"""Factories of users and balances. Each one commits."""

from datetime import date
from itertools import count

from sqlalchemy import select

from ciranda import ledger
from ciranda.database import db
from ciranda.hashing import hash_secret
from ciranda.ledger.models import AccountKind, Transaction, TransactionType
from ciranda.modules.accounts import service as accounts
from ciranda.modules.notifications.models import Notification
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.pin import set_pin_hash
from dev.users import complete_cpf

PIN = "271828"
WRONG_PIN = "314159"
ADDRESS = {
    "postal_code": "01310100",
    "street": "Avenida Paulista",
    "number": "1000",
    "complement": None,
    "neighborhood": "Bela Vista",
    "city": "São Paulo",
    "state": "SP",
}

user_numbers = count(1)


def build_cpf(number):
    return complete_cpf(f"{400_000_000 + number}")


def create_user(status, balance_cents=0, **overrides):
    number = next(user_numbers)
    fields = {
        "name": "Marina Alves",
        "cpf": build_cpf(number),
        "birth_date": date(1990, 5, 17),
        "phone": f"+551197{number:07}",
        "address": ADDRESS,
    }
    user = User(status=status, **(fields | overrides))
    db.session.add(user)
    db.session.flush()
    set_pin_hash(user.id, hash_secret(PIN))
    main_account = accounts.open_account(AccountKind.MAIN, owner_id=user.id)
    if balance_cents:
        credit_account(main_account, balance_cents)
    db.session.commit()
    return user


def create_approved_user(balance_cents=0, **overrides):
    return create_user(UserStatus.APPROVED, balance_cents, **overrides)


def create_pending_user(**overrides):
    return create_user(UserStatus.PENDING_REVIEW, **overrides)


def credit_account(account, amount_cents):
    posted_transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=ledger.SystemAccount.PIX_SETTLEMENT.id,
            destination_account_id=account.id,
            amount_cents=amount_cents,
            credit_entry=ledger.StatementEntry(TransactionType.PIX_IN, "João Pereira"),
        )
    )
    db.session.commit()
    return posted_transfer


def get_main_account(user):
    account = accounts.get_main_account(user.id)
    db.session.refresh(account)
    return account


def get_balance_and_hold(user):
    """Return `(balance_cents, held_cents)` of the main account."""
    account = get_main_account(user)
    return account.balance_cents, account.held_cents


def list_transactions(user):
    """Return the user's statement rows, oldest first."""
    statement = select(Transaction).where(Transaction.owner_id == user.id).order_by(Transaction.id)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def list_notification_kinds(user):
    statement = select(Notification.kind).where(Notification.user_id == user.id).order_by(Notification.id)
    return db.session.scalars(statement).all()
