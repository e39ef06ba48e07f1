"""Factories of statement rows. Each one commits."""

from ciranda import ledger
from ciranda.database import db
from ciranda.ledger.models import AccountKind, Transaction, TransactionType
from ciranda.modules.accounts.service import open_account
from tests.support.ledger import SETTLEMENT_ACCOUNT_ID
from tests.support.users import get_main_account


def record_transfer(write_transfer, **instruction_fields):
    posted_transfer = write_transfer(ledger.TransferInstruction(**instruction_fields))
    db.session.commit()
    return db.session.get(Transaction, posted_transfer.debit_transaction_id or posted_transfer.credit_transaction_id)


def create_credit(user, amount_cents=1_000, counterparty="João Pereira", **entry_fields):
    return record_transfer(
        ledger.post_transfer,
        source_account_id=SETTLEMENT_ACCOUNT_ID,
        destination_account_id=get_main_account(user).id,
        amount_cents=amount_cents,
        credit_entry=ledger.StatementEntry(TransactionType.PIX_IN, counterparty, **entry_fields),
    )


def create_debit(user, amount_cents=500, counterparty="Ana Lima", *, is_pending=False, **entry_fields):
    return record_transfer(
        ledger.create_hold if is_pending else ledger.post_transfer,
        source_account_id=get_main_account(user).id,
        destination_account_id=SETTLEMENT_ACCOUNT_ID,
        amount_cents=amount_cents,
        debit_entry=ledger.StatementEntry(TransactionType.PIX_OUT, counterparty, **entry_fields),
    )


def create_failed_debit(user):
    transaction = create_debit(user, is_pending=True)
    ledger.release_hold(transaction.transfer_id)
    db.session.commit()
    return transaction


def create_refund(debit, amount_cents):
    return record_transfer(
        ledger.post_transfer,
        source_account_id=SETTLEMENT_ACCOUNT_ID,
        destination_account_id=debit.account_id,
        amount_cents=amount_cents,
        credit_entry=ledger.StatementEntry(TransactionType.REFUND, debit.counterparty),
        original_transfer_id=debit.transfer_id,
    )


def fund_new_sub_account(user, amount_cents, name="Viagem"):
    """Return the sub-account and the main account's debit."""
    main_account = get_main_account(user)
    sub_account = open_account(AccountKind.PERSONAL, owner_id=user.id, parent_account_id=main_account.id)
    sub_account.name = name
    debit = record_transfer(
        ledger.post_transfer,
        source_account_id=main_account.id,
        destination_account_id=sub_account.id,
        amount_cents=amount_cents,
        debit_entry=ledger.StatementEntry(TransactionType.INTERNAL, name),
        credit_entry=ledger.StatementEntry(TransactionType.INTERNAL, ""),
    )
    return sub_account, debit
