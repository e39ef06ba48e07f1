"""Ids of the system accounts, which a migration creates."""

from enum import Enum
from uuid import UUID


class SystemAccount(Enum):
    PIX_SETTLEMENT = 1
    SALARY_SETTLEMENT = 2
    BILL_SETTLEMENT = 3
    CASH_SETTLEMENT = 4
    CARD_SETTLEMENT = 5
    # Pays the part of a card settlement that the user's account could not.
    CARD_SHORTFALL = 6
    # Receives credits for closed accounts that have no open parent.
    SUSPENSE = 7

    @property
    def id(self) -> UUID:
        return UUID(int=self.value)
