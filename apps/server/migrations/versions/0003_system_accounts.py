"""Create the system accounts. Each id is the account's number as a UUID."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ACCOUNT_NAMES = {
    1: "pix_settlement",
    2: "salary_settlement",
    3: "bill_settlement",
    4: "cash_settlement",
    5: "card_settlement",
    6: "card_shortfall",
    7: "suspense",
}
INSERT_ACCOUNT = sa.text(
    "INSERT INTO accounts (id, created_at, kind, name, balance_cents, held_cents)"
    " VALUES (:id, now(), 'system', :name, 0, 0)"
)


def upgrade() -> None:
    for number, name in ACCOUNT_NAMES.items():
        op.execute(INSERT_ACCOUNT.bindparams(id=UUID(int=number), name=name))


def downgrade() -> None:
    op.execute("DELETE FROM accounts WHERE kind = 'system'")
