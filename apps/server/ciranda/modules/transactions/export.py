"""The statement as a CSV file for Brazilian Excel: UTF-8 with a byte order mark, semicolons and decimal commas."""

import csv
from dataclasses import dataclass, replace
from datetime import date
from io import StringIO
from uuid import UUID

from sqlalchemy import select

from ciranda.clock import BUSINESS_TIME_ZONE
from ciranda.database import db
from ciranda.ledger.models import Account, Direction, Transaction, TransactionStatus
from ciranda.modules.transactions.errors import ExportTooLargeError
from ciranda.modules.transactions.filters import StatementFilter, build_conditions, resolve_period
from ciranda.modules.transactions.receipt_codes import format_receipt_code
from ciranda.translations import Language, translate_message

MAXIMUM_ROW_COUNT = 10_000
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")
COLUMN_NAMES = ("date", "time", "account", "type", "counterparty", "note", "amount", "fee", "status", "receipt_code")


@dataclass(frozen=True)
class StatementExport:
    file_name: str
    content: str
    start_date: date
    end_date: date


def export_statement(user_id: UUID, statement_filter: StatementFilter, language: Language) -> StatementExport:
    """Export the period's transactions, oldest first. Failed ones moved no money and are left out."""
    start_date, end_date = resolve_period(statement_filter)
    conditions = build_conditions(user_id, replace(statement_filter, start_date=start_date, end_date=end_date))
    rows = db.session.execute(
        select(Transaction, Account)
        .join(Account, Account.id == Transaction.account_id)
        .where(*conditions, Transaction.status != TransactionStatus.FAILED)
        .order_by(Transaction.created_at, Transaction.id)
        .limit(MAXIMUM_ROW_COUNT + 1)
    ).all()
    if len(rows) > MAXIMUM_ROW_COUNT:
        raise ExportTooLargeError(f"export exceeds maximum_row_count={MAXIMUM_ROW_COUNT}")

    output = StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(translate_message(f"statement.columns.{name}", language) for name in COLUMN_NAMES)
    writer.writerows(build_row(transaction, account, language) for transaction, account in rows)
    file_name = translate_message("statement.file_name", language, {"start_date": start_date, "end_date": end_date})
    return StatementExport(file_name, BYTE_ORDER_MARK + output.getvalue(), start_date, end_date)


def build_row(transaction: Transaction, account: Account, language: Language) -> list[str]:
    business_time = transaction.created_at.astimezone(BUSINESS_TIME_ZONE)
    sign = "-" if transaction.direction is Direction.OUT else ""
    return [
        business_time.strftime("%d/%m/%Y"),
        business_time.strftime("%H:%M:%S"),
        escape_formula(account.name or translate_message(f"statement.accounts.{account.kind}", language)),
        translate_message(f"statement.types.{transaction.type}", language),
        escape_formula(transaction.counterparty),
        escape_formula(transaction.note or ""),
        sign + format_decimal(transaction.amount_cents),
        format_decimal(transaction.fee_cents),
        translate_message(f"statement.statuses.{transaction.status}", language),
        format_receipt_code(transaction.receipt_code),
    ]


def format_decimal(amount_cents: int) -> str:
    reais, centavos = divmod(amount_cents, 100)
    return f"{reais},{centavos:02}"


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` that a spreadsheet would evaluate."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text
