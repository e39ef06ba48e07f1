from datetime import date, timedelta
from uuid import UUID

from werkzeug.test import TestResponse

from ciranda.clock import Clock, convert_to_business_date, get_start_of_day
from ciranda.formats.boleto import (
    FACTOR_CYCLE_DAYS,
    FACTOR_RESTART_DATE,
    FACTOR_RESTART_VALUE,
    BoletoKind,
    format_boleto_line,
    insert_general_check_digit,
    parse_boleto,
)
from ciranda.partners.bill_service import Bill, BillOrder, BillOutcome
from ciranda.partners.errors import PartnerRejectedError
from ciranda.random_digits import generate_digits
from dev.fakes.base import FakePartner
from dev.fakes.partner_calls import post_as_partner
from dev.fakes.store import FakeStore

FINE_PERCENT = 2
INTEREST_PERCENT_PER_30_DAYS = 1
DEFAULT_PAYEE_NAMES = {BoletoKind.BANK: "Escola Girassol", BoletoKind.UTILITY: "Companhia de Luz Aurora"}
PAYEE_CNPJ = "11222333000181"
UNREGISTERED_BANK_CODE = "000"


class FakeBillService(FakePartner):
    """Accepts any valid barcode, except those of bank 000, and reads the amount and the due date from it."""

    def __init__(self, store: FakeStore, clock: Clock) -> None:
        super().__init__(store, clock)
        self.orders = store.get_collection("bill_orders", BillOrder)
        self._payee_names = store.get_collection("bill_payee_names", str)
        self._statuses = store.get_collection("bill_statuses", str)

    def look_up_bill(self, barcode: str) -> Bill:
        with self.simulate_call(can_reject=False):
            if barcode.startswith(UNREGISTERED_BANK_CODE):
                raise PartnerRejectedError("not_registered")
            today = convert_to_business_date(self.clock.get_current_time())
            boleto = parse_boleto(barcode, today)
            overdue_day_count = max((today - (boleto.due_date or today)).days, 0)
            overdue_cents = (boleto.amount_cents or 0) if overdue_day_count else 0
            return Bill(
                bill_id=barcode,
                status=self._statuses.find(barcode) or "payable",
                payee_name=self._payee_names.find(barcode) or DEFAULT_PAYEE_NAMES[boleto.kind],
                payee_tax_id=PAYEE_CNPJ,
                due_date=boleto.due_date,
                amount_cents=boleto.amount_cents,
                fine_cents=overdue_cents * FINE_PERCENT // 100,
                interest_cents=overdue_cents * INTEREST_PERCENT_PER_30_DAYS * overdue_day_count // 3_000,
                valid_until=get_start_of_day(today + timedelta(days=1)),
            )

    def pay_bill(self, transfer_id: UUID, order: BillOrder) -> BillOutcome:
        with self.simulate_call(can_reject=self.orders.find(transfer_id) is None):
            self.orders.put_if_absent(transfer_id, order)
            self.set_status(order.barcode, "paid")
            return BillOutcome(status="completed", authentication_code=transfer_id.hex[-16:].upper())

    def set_status(self, barcode: str, status: str) -> None:
        self._statuses.put(barcode, status)

    def issue_bank_bill(self, payee_name: str, amount_cents: int | None, due_date: date | None) -> str:
        """Return the printed line of a new bill."""
        factor = (due_date - FACTOR_RESTART_DATE).days % FACTOR_CYCLE_DAYS + FACTOR_RESTART_VALUE if due_date else 0
        return self._issue_bill(payee_name, f"3419{factor:04}{amount_cents or 0:010}")

    def issue_utility_bill(self, payee_name: str, amount_cents: int | None) -> str:
        return self._issue_bill(payee_name, f"836{amount_cents or 0:011}0048")

    def report_outcome(self, transfer_id: UUID, outcome: BillOutcome) -> TestResponse:
        return post_as_partner("bill_service", f"/partners/bill-service/payments/{transfer_id}", outcome)

    def _issue_bill(self, payee_name: str, prefix: str) -> str:
        barcode = insert_general_check_digit(f"{prefix}{generate_digits(25)}")
        self._payee_names.put(barcode, payee_name)
        return format_boleto_line(barcode)
