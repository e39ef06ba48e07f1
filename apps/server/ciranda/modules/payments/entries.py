"""Statement entries whose counterparty is one of our users."""

from ciranda.formats.tax_id import mask_tax_id
from ciranda.institution import INSTITUTION_NAME
from ciranda.ledger import StatementEntry
from ciranda.ledger.models import TransactionType
from ciranda.modules.users.models import User


def build_user_entry(
    transaction_type: TransactionType, counterparty: User, note: str | None = None, *, external_ref: str | None = None
) -> StatementEntry:
    return StatementEntry(
        transaction_type,
        counterparty.name,
        counterparty_tax_id=mask_tax_id(counterparty.cpf),
        counterparty_institution=INSTITUTION_NAME,
        note=note,
        external_ref=external_ref,
    )
