"""Writes an operation's balances, transfers and statement rows in one statement.

Every payment passes through here, and the ORM's flush of the same rows takes three statements and far more CPU.
"""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlalchemy.orm.attributes import set_committed_value

from ciranda.database import db
from ciranda.ledger.models import Account

# Keyed by column name. A column that is left out is stored as NULL, whatever default its model declares.
Row = dict[str, Any]

WRITE_ROWS = text("""
    WITH updated_accounts AS (
        UPDATE accounts SET balance_cents = changed.balance_cents, held_cents = changed.held_cents
        FROM json_populate_recordset(NULL::accounts, :accounts) AS changed
        WHERE accounts.id = changed.id AND accounts.id = ANY(:account_ids)
    ), inserted_transfers AS (
        INSERT INTO ledger_transfers SELECT * FROM json_populate_recordset(NULL::ledger_transfers, :transfers)
    )
    INSERT INTO transactions SELECT * FROM json_populate_recordset(NULL::transactions, :statement_rows)
""")


@dataclass
class WriteBatch:
    accounts_by_id: dict[UUID, Row] = field(default_factory=dict)
    transfers: list[Row] = field(default_factory=list)
    statement_rows: list[Row] = field(default_factory=list)

    def adjust_account(self, account: Account, *, balance_cents: int = 0, held_cents: int = 0) -> None:
        """Add the amounts to a locked account. The object changes at once, without making the ORM write it too."""
        amounts = {
            "balance_cents": account.balance_cents + balance_cents,
            "held_cents": account.held_cents + held_cents,
        }
        for name, cents in amounts.items():
            set_committed_value(account, name, cents)
        self.accounts_by_id[account.id] = {"id": account.id, **amounts}

    def write_rows(self) -> None:
        parameters = {
            "account_ids": list(self.accounts_by_id),
            "accounts": to_json(list(self.accounts_by_id.values())).decode(),
            "transfers": to_json(self.transfers).decode(),
            "statement_rows": to_json(self.statement_rows).decode(),
        }
        db.session.execute(WRITE_ROWS, parameters)
