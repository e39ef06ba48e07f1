from datetime import date

import pytest

from ciranda.formats.boleto import insert_general_check_digit
from dev.fakes.base import Fault
from tests.support.bills import issue_bill, look_up_bill
from tests.support.users import create_approved_user, create_pending_user

LINE = "03399.12347 56700.000013 23456.701012 3 17020000018745"
BARCODE = "03393170200000187459123456700000012345670101"


@pytest.mark.parametrize("text", [pytest.param(LINE, id="line"), pytest.param(BARCODE, id="barcode")])
def test_lookup_returns_payee_due_date_and_amount(text):
    quote = look_up_bill(create_approved_user(), text).json

    assert quote == {
        "id": quote["id"],
        "line": LINE,
        "payeeName": "Escola Girassol",
        "payeeTaxId": "11.222.333/0001-81",
        "dueDate": "2027-01-25",
        "isOverdue": False,
        "amountCents": 18_745,
        "fineCents": 0,
        "interestCents": 0,
        "discountCents": 0,
        "totalCents": 18_745,
    }


def test_lookup_itemises_the_charges_of_an_overdue_bill():
    quote = look_up_bill(create_approved_user(), issue_bill(30_000, date(2027, 1, 1))).json

    charges = (quote["isOverdue"], quote["fineCents"], quote["interestCents"], quote["totalCents"])
    assert charges == (True, 600, 100, 30_700)


def test_lookup_of_a_bill_without_an_amount_has_no_total():
    assert look_up_bill(create_approved_user(), issue_bill(None, None)).json["totalCents"] is None


def test_wrong_check_digit_is_refused_without_asking_the_bill_service(partners):
    partners.bill_service.set_fault(Fault.TIMEOUT)

    response = look_up_bill(create_approved_user(), LINE.replace(" 3 ", " 4 "))

    assert (response.status_code, response.json["code"]) == (422, "boleto_invalid_check_digit")
    assert response.json["message"].startswith("Código inválido")


@pytest.mark.parametrize(("status", "expected_code"), [("paid", "bill_already_paid"), ("cancelled", "bill_cancelled")])
def test_lookup_refuses_a_bill_that_is_not_payable(partners, status, expected_code):
    partners.bill_service.set_status(BARCODE, status)

    assert look_up_bill(create_approved_user(), LINE).json["code"] == expected_code


def test_lookup_refuses_an_unregistered_bill():
    barcode = insert_general_check_digit("0009" + "1" * 39)

    assert look_up_bill(create_approved_user(), barcode).json["code"] == "bill_not_registered"


def test_lookup_reports_an_unavailable_bill_service(partners):
    partners.bill_service.set_fault(Fault.TIMEOUT)

    assert look_up_bill(create_approved_user(), LINE).status_code == 503


def test_pending_user_cannot_look_up_a_bill():
    assert look_up_bill(create_pending_user(), LINE).status_code == 403


def test_lookups_are_limited_per_user():
    user = create_approved_user()

    status_codes = [look_up_bill(user, LINE).status_code for _ in range(31)]

    assert status_codes[-2:] == [200, 429]
    assert look_up_bill(create_approved_user(), LINE).status_code == 200
