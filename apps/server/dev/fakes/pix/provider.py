"""A fake `PixProvider`. Every well-formed key or account exists, except those described in `find_*_holder`."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from ciranda.clock import Clock
from ciranda.modules.pix.identifiers import generate_end_to_end_id
from ciranda.partners.errors import PartnerRejectedError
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
    PixStatus,
    ReceivedPix,
    SalaryAccountDetails,
)
from dev.fakes.base import FakePartner, Fault
from dev.fakes.pix.directory import INSTITUTIONS, PARTNER_INSTITUTION, generate_party
from dev.fakes.store import FakeStore

CHARGE_URL_PREFIX = "pix.example.com/qr/"
PAGE_SIZE = 50


@dataclass(frozen=True)
class DirectoryEntry:
    # None for a key that is registered at another institution.
    key_id: UUID | None
    holder: Party


@dataclass(frozen=True)
class HostedCharge:
    charge: DynamicCharge
    # Why it can no longer be paid.
    refusal_reason: str | None = None


@dataclass(frozen=True)
class Order:
    """An outgoing Pix, or a refund of the payment `refunded_end_to_end_id`."""

    id: UUID
    amount_cents: int
    outcome: PixOutcome
    pix: OutgoingPix | None = None
    refunded_end_to_end_id: str | None = None


class FakePixProvider(FakePartner):
    ispb = PARTNER_INSTITUTION.ispb

    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self.directory = store.get_collection("pix_directory", DirectoryEntry)
        self.callback_urls = store.get_collection("pix_callback_urls", str)
        self.charges = store.get_collection("pix_charges", HostedCharge)
        self.received_payments = store.get_collection("pix_received_payments", ReceivedPix)
        self.payers = store.get_collection("pix_payers", Party)
        self.orders = store.get_collection("pix_orders", Order)
        self._key_values = store.get_collection("pix_key_values", str)
        self._options = store.get_collection("pix_options", bool)

    def is_settlement_deferred(self) -> bool:
        return bool(self._options.find("is_settlement_deferred"))

    def set_settlement_deferred(self, is_deferred: bool) -> None:
        """While deferred, new transfers and refunds stay pending until `decide_order`."""
        self._options.put("is_settlement_deferred", is_deferred)

    def create_charge(self, txid: str, charge: ChargeRequest) -> str:
        with self.simulate_call():
            hosted_charge = DynamicCharge(
                key=charge.key,
                txid=txid,
                recipient=self._get_holder(charge.key),
                amount_cents=charge.amount_cents,
                description=charge.description,
                expires_at=self.clock.get_current_time() + timedelta(seconds=charge.expiry_seconds),
            )
            self.charges.put_if_absent(txid, HostedCharge(hosted_charge))
            return CHARGE_URL_PREFIX + txid

    def remove_charge(self, txid: str) -> None:
        with self.simulate_call(can_reject=False):
            self.close_charge(txid, "charge_removed")

    def close_charge(self, txid: str, refusal_reason: str) -> None:
        hosted_charge = self.charges.find(txid)
        if hosted_charge is not None and hosted_charge.refusal_reason is None:
            self.charges.put(txid, replace(hosted_charge, refusal_reason=refusal_reason))

    def find_received_pix(self, end_to_end_id: str) -> ReceivedPix | None:
        with self.simulate_call(can_reject=False):
            return self.received_payments.find(end_to_end_id)

    def list_received_pix(self, start_time: datetime, end_time: datetime) -> Iterator[list[ReceivedPix]]:
        with self.simulate_call(can_reject=False):
            payments = [pix for pix in self.received_payments.list_all() if start_time <= pix.settled_at <= end_time]
        for start_index in range(0, len(payments), PAGE_SIZE):
            yield payments[start_index : start_index + PAGE_SIZE]

    def refund_pix(self, end_to_end_id: str, refund_id: UUID, amount_cents: int) -> PixOutcome:
        with self.simulate_call(can_reject=False):
            outcome = self._build_initial_outcome(is_return=True)
            order = Order(refund_id, amount_cents, outcome, refunded_end_to_end_id=end_to_end_id)
            return self.orders.put_if_absent(refund_id, order).outcome

    def register_callback(self, key: str, callback_url: str) -> None:
        with self.simulate_call(can_reject=False):
            self.callback_urls.put(key, callback_url)

    def find_payer(self, end_to_end_id: str) -> Party | None:
        with self.simulate_call(can_reject=False):
            return self.payers.find(end_to_end_id)

    def register_key(self, key_id: UUID, registration: KeyRegistration) -> str:
        with self.simulate_call(can_reject=self._key_values.find(key_id) is None):
            value = self._key_values.find(key_id) or registration.value or str(uuid4())
            holder = Party(**dict(registration.holder), institution=PARTNER_INSTITUTION)
            if self.directory.put_if_absent(value, DirectoryEntry(key_id, holder)).key_id != key_id:
                raise PartnerRejectedError("key_in_use")
            self._key_values.put(key_id, value)
            return value

    def delete_key(self, key_id: UUID) -> None:
        with self.simulate_call(can_reject=False):
            value = self._key_values.find(key_id)
            if value is not None:
                self.directory.delete(value)
                self._key_values.delete(key_id)

    def open_salary_account(self, salary_account_id: UUID, holder: Holder) -> SalaryAccountDetails:
        with self.simulate_call(can_reject=False):
            digits = f"{salary_account_id.int % 10**8:08}"
            number = f"{digits[:-1]}-{digits[-1]}"
            return SalaryAccountDetails(institution=PARTNER_INSTITUTION, branch="0001", number=number)

    def find_key_holder(self, key: str) -> Party | None:
        """An email key that starts with "unknown" does not exist."""
        with self.simulate_call(can_reject=False):
            return None if key.startswith("unknown") else self._get_holder(key)

    def find_account_holder(self, bank_account: BankAccount) -> Party | None:
        """An account number of only zeros does not exist."""
        with self.simulate_call(can_reject=False):
            institution = next((item for item in INSTITUTIONS if item.ispb == bank_account.ispb), None)
            if institution is None or not bank_account.number.strip("0"):
                return None
            name = generate_party(bank_account.tax_id).name
            return Party(name=name, tax_id=bank_account.tax_id, institution=institution)

    def resolve_dynamic_code(self, url: str) -> DynamicCharge:
        with self.simulate_call(can_reject=False):
            return self.get_payable_charge(url)

    def get_payable_charge(self, url: str) -> DynamicCharge:
        hosted_charge = self.charges.find(url.removeprefix(CHARGE_URL_PREFIX))
        if hosted_charge is None:
            raise PartnerRejectedError("charge_not_found")
        if hosted_charge.refusal_reason is not None:
            raise PartnerRejectedError(hosted_charge.refusal_reason)
        if hosted_charge.charge.expires_at and hosted_charge.charge.expires_at <= self.clock.get_current_time():
            raise PartnerRejectedError("charge_expired")
        return hosted_charge.charge

    def list_institutions(self) -> list[Institution]:
        with self.simulate_call(can_reject=False):
            return INSTITUTIONS

    def send_pix(self, transfer_id: UUID, pix: OutgoingPix) -> PixOutcome:
        with self.simulate_call(can_reject=False):
            order = Order(transfer_id, pix.amount_cents, self._build_initial_outcome(is_return=False), pix=pix)
            outcome = self.orders.put_if_absent(transfer_id, order).outcome
            if pix.txid is not None and outcome.status is not PixStatus.REJECTED:
                self.close_charge(pix.txid, "charge_paid")
            return outcome

    def decide_order(self, order: Order, status: PixStatus) -> Order:
        reason = "rejected" if status is PixStatus.REJECTED else None
        outcome = PixOutcome(status=status, end_to_end_id=order.outcome.end_to_end_id, reason=reason)
        decided_order = replace(order, outcome=outcome)
        self.orders.put(order.id, decided_order)
        return decided_order

    def _build_initial_outcome(self, *, is_return: bool) -> PixOutcome:
        if self.get_fault() is Fault.REJECT:
            return PixOutcome(status=PixStatus.REJECTED, reason="rejected")
        return PixOutcome(
            status=PixStatus.PENDING if self.is_settlement_deferred() else PixStatus.COMPLETED,
            end_to_end_id=generate_end_to_end_id(self.ispb, self.clock.get_current_time(), is_return=is_return),
        )

    def _get_holder(self, key: str) -> Party:
        entry = self.directory.find(key)
        if entry is not None:
            return entry.holder
        party = generate_party(key)
        is_tax_id = key.isalnum()
        return party.model_copy(update={"tax_id": key}) if is_tax_id else party
