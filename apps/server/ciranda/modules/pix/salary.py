"""The salary account, which only the partner's deposit event credits."""

import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ciranda import ledger
from ciranda.context import get_partners
from ciranda.database import db, lock_rows, run_after_commit
from ciranda.errors import NotFoundError
from ciranda.formats.tax_id import mask_tax_id
from ciranda.ledger.models import Account, AccountKind, TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.accounts.movements import build_movement_entry
from ciranda.modules.accounts.service import get_main_account, open_account
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.pix.models import SalaryAccount, SalaryDeposit
from ciranda.modules.pix.parties import build_holder
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import get_user, lock_user, require_approved
from ciranda.partners.errors import PartnerError
from ciranda.partners.pix.contract import Holder

logger = logging.getLogger(__name__)

INSERT_DEPOSIT = insert(SalaryDeposit).on_conflict_do_nothing().returning(SalaryDeposit.id)


def find_salary_account(user_id: UUID) -> SalaryAccount | None:
    return db.session.scalar(select(SalaryAccount).filter_by(user_id=user_id))


def get_salary_account(user_id: UUID) -> SalaryAccount:
    salary_account = find_salary_account(user_id)
    if salary_account is None:
        raise NotFoundError(f"user_id={user_id} has no salary account")
    return salary_account


def open_salary_account(user_id: UUID) -> None:
    salary_account = SalaryAccount(user_id=user_id)
    db.session.add(salary_account)
    db.session.flush()
    run_after_commit(lambda: fetch_bank_details(salary_account.id))


def fetch_bank_details(salary_account_id: UUID) -> None:
    """Open the account at the partner. It commits. Without an answer, a periodic task tries again."""
    salary_account = db.session.get_one(SalaryAccount, salary_account_id)
    holder = build_holder(get_user(salary_account.user_id))
    db.session.commit()
    try:
        details = get_partners().pix.open_salary_account(salary_account_id, holder)
    except PartnerError as error:
        logger.warning("salary_account_id=%s has no bank details yet: %s", salary_account_id, error)
        return
    salary_account.bank_name = details.institution.name
    salary_account.bank_code = details.institution.code
    salary_account.branch = details.branch
    salary_account.number = details.number
    publish_refetch(salary_account.user_id, Topic.PIX)
    db.session.commit()


def set_automatic_transfer(user_id: UUID, is_enabled: bool) -> SalaryAccount:
    require_approved(lock_user(user_id))
    salary_account = get_salary_account(user_id)
    salary_account.is_automatic_transfer_enabled = is_enabled
    publish_refetch(user_id, Topic.PIX)
    return salary_account


def credit_salary_deposit(event_id: str, salary_account_id: UUID, amount_cents: int, employer: Holder) -> None:
    user_id = db.session.scalar(select(SalaryAccount.user_id).filter_by(id=salary_account_id))
    if user_id is None:
        raise NotFoundError(f"no salary account has salary_account_id={salary_account_id}")
    deposit_values = {"event_id": event_id, "salary_account_id": salary_account_id, "amount_cents": amount_cents}
    if db.session.scalar(INSERT_DEPOSIT, deposit_values) is None:
        return

    user = lock_user(user_id)
    salary_account = db.session.scalars(lock_rows(select(SalaryAccount).filter_by(id=salary_account_id))).one()
    destination_id = choose_destination_id(user, salary_account)
    instructions = [build_deposit_instruction(destination_id, amount_cents, employer, event_id)]
    is_moved = salary_account.is_automatic_transfer_enabled and user.status is UserStatus.APPROVED
    if is_moved:
        instructions.append(build_move_instruction(user, destination_id, amount_cents))

    transaction_id = ledger.post_transfers(instructions)[0].credit_transaction_id
    if transaction_id is not None:
        kind = "salary_received_and_moved" if is_moved else "salary_received"
        values = {"amount_cents": amount_cents, "employer_name": employer.name}
        notify_user(user_id, kind, SubjectType.TRANSACTION, transaction_id, **values)
        publish_refetch(user_id, Topic.PIX)


def choose_destination_id(user: User, salary_account: SalaryAccount) -> UUID:
    if user.status is UserStatus.CLOSED:
        return ledger.SystemAccount.SUSPENSE.id
    if salary_account.account_id is None:
        main_account_id = get_main_account(user.id).id
        salary_account.account_id = open_account(
            AccountKind.SALARY, owner_id=user.id, parent_account_id=main_account_id
        ).id
    return salary_account.account_id


def build_deposit_instruction(
    destination_id: UUID, amount_cents: int, employer: Holder, event_id: str
) -> ledger.TransferInstruction:
    return ledger.TransferInstruction(
        source_account_id=ledger.SystemAccount.SALARY_SETTLEMENT.id,
        destination_account_id=destination_id,
        amount_cents=amount_cents,
        credit_entry=ledger.StatementEntry(
            TransactionType.SALARY_IN, employer.name, mask_tax_id(employer.tax_id), external_ref=event_id
        ),
    )


def build_move_instruction(user: User, salary_ledger_account_id: UUID, amount_cents: int) -> ledger.TransferInstruction:
    source, destination = db.session.get_one(Account, salary_ledger_account_id), get_main_account(user.id)
    return ledger.TransferInstruction(
        source_account_id=source.id,
        destination_account_id=destination.id,
        amount_cents=amount_cents,
        debit_entry=build_movement_entry(user, destination),
        credit_entry=build_movement_entry(user, source),
    )
