"""What Ciranda needs from its Pix partner.

Every method may raise `PartnerUnavailableError`, and every write may be repeated with the same id.
"""

from collections.abc import Iterator
from datetime import datetime
from typing import Protocol
from uuid import UUID

from ciranda.partners.pix.contract import (
    BankAccount,
    ChargeRequest,
    DynamicCharge,
    Holder,
    Institution,
    KeyRegistration,
    OutgoingPix,
    Party,
    PixOutcome,
    ReceivedPix,
    SalaryAccountDetails,
)


class PixProvider(Protocol):
    # The partner's identifier in the Pix network.
    ispb: str

    def create_charge(self, txid: str, charge: ChargeRequest) -> str:
        """Create a single-use charge and return its location, a URL without a scheme."""

    def remove_charge(self, txid: str) -> None:
        """Stop a charge from being paid. A charge that is already paid or removed is left as it is."""

    def find_received_pix(self, end_to_end_id: str) -> ReceivedPix | None: ...

    def list_received_pix(self, start_time: datetime, end_time: datetime) -> Iterator[list[ReceivedPix]]:
        """Yield the payments settled in the period, one page at a time."""

    def refund_pix(self, end_to_end_id: str, refund_id: UUID, amount_cents: int) -> PixOutcome:
        """Request a refund, or report the state of the one that `refund_id` already names."""

    def register_callback(self, key: str, callback_url: str) -> None:
        """Have the payments to `key` announced at `callback_url`, to which the partner appends `/pix`."""

    def find_payer(self, end_to_end_id: str) -> Party | None: ...

    def register_key(self, key_id: UUID, registration: KeyRegistration) -> str:
        """Return the key's value. Raises `PartnerRejectedError` with `key_in_use` if another account holds it."""

    def delete_key(self, key_id: UUID) -> None: ...

    def open_salary_account(self, salary_account_id: UUID, holder: Holder) -> SalaryAccountDetails: ...

    def find_key_holder(self, key: str) -> Party | None: ...

    def find_account_holder(self, bank_account: BankAccount) -> Party | None:
        """Return None if the account does not exist or does not belong to `bank_account.tax_id`."""

    def resolve_dynamic_code(self, url: str) -> DynamicCharge:
        """Rejects with `charge_not_found`, `charge_expired`, `charge_paid` or `charge_removed`."""

    def list_institutions(self) -> list[Institution]: ...

    def send_pix(self, transfer_id: UUID, pix: OutgoingPix) -> PixOutcome:
        """Send the Pix once, or report the state of the one that `transfer_id` already names."""
