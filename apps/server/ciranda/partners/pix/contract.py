"""The values exchanged with the Pix partner. Those of our own contract are also its JSON bodies."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from pydantic import AwareDatetime

from ciranda.formats.pix_key import PixKeyType
from ciranda.partners.http import PartnerModel


class Institution(PartnerModel):
    ispb: str
    name: str
    # The three-digit bank number that people know. Payment institutions may have none.
    code: str | None = None


class Holder(PartnerModel):
    name: str
    tax_id: str


class Party(Holder):
    """A payer or recipient, as its institution names it."""

    institution: Institution


class BankAccountType(StrEnum):
    CHECKING = "checking"
    SAVINGS = "savings"
    PAYMENT = "payment"


class BankAccount(PartnerModel):
    ispb: str
    branch: str
    # Includes the check digit, without a hyphen.
    number: str
    type: BankAccountType
    tax_id: str


class KeyRegistration(PartnerModel):
    type: PixKeyType
    # Absent for a random key, whose value the key directory issues.
    value: str | None = None
    holder: Holder


class SalaryAccountDetails(PartnerModel):
    institution: Institution
    branch: str
    number: str


class DynamicCharge(PartnerModel):
    """The content behind a dynamic BR Code, after the partner has verified its signature."""

    key: str
    txid: str
    recipient: Party
    # Absent when the payer chooses the amount.
    amount_cents: int | None = None
    description: str | None = None
    expires_at: AwareDatetime | None = None


class OutgoingPix(PartnerModel):
    """A Pix to either `key` or `bank_account`. Without `payer`, Ciranda itself pays."""

    amount_cents: int
    key: str | None = None
    bank_account: BankAccount | None = None
    payer: Holder | None = None
    txid: str | None = None
    description: str | None = None


class PixStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    REJECTED = "rejected"


class PixOutcome(PartnerModel):
    """The state of an outgoing Pix or of a refund, whose `end_to_end_id` is its return id."""

    status: PixStatus
    end_to_end_id: str | None = None
    reason: str | None = None


@dataclass(frozen=True)
class ReceivedPix:
    end_to_end_id: str
    amount_cents: int
    settled_at: datetime
    key: str | None = None
    txid: str | None = None
    message: str | None = None


@dataclass(frozen=True)
class ChargeRequest:
    key: str
    amount_cents: int
    expiry_seconds: int
    description: str | None = None
