import json
from uuid import UUID

import httpx
import pytest

from ciranda.partners.bill_service import BillOrder, HttpBillService
from ciranda.partners.errors import PartnerRejectedError, PartnerUnavailableError
from tests.support.partner_client import create_recording_client

BILL_BODY = {"billId": "B1", "status": "payable", "payeeName": "Escola", "validUntil": "2027-01-12T00:00:00-03:00"}
ORDER = BillOrder(bill_id="B1", barcode="0339", amount_cents=5_000, payer_name="Marina", payer_cpf="52998224725")


def create_bill_service(response):
    client, requests = create_recording_client(response)
    return HttpBillService(client), requests


def test_look_up_bill_posts_the_barcode_and_reads_the_bill():
    bill_service, requests = create_bill_service(httpx.Response(200, json=BILL_BODY | {"amountCents": 5_000}))

    bill = bill_service.look_up_bill("0339")

    assert (requests[0].url.path, json.loads(requests[0].content)) == ("/lookups", {"barcode": "0339"})
    assert (bill.payee_name, bill.amount_cents, bill.fine_cents) == ("Escola", 5_000, 0)


def test_look_up_bill_refuses_a_discount_that_leaves_nothing_to_pay():
    body = BILL_BODY | {"amountCents": 5_000, "discountCents": 5_000}

    with pytest.raises(PartnerUnavailableError):
        create_bill_service(httpx.Response(200, json=body))[0].look_up_bill("0339")


def test_pay_bill_puts_the_order_under_the_transfer_id():
    bill_service, requests = create_bill_service(httpx.Response(200, json={"status": "pending"}))

    outcome = bill_service.pay_bill(UUID(int=7), ORDER)

    assert (requests[0].method, requests[0].url.path, outcome.status) == ("PUT", f"/payments/{UUID(int=7)}", "pending")


@pytest.mark.parametrize(
    ("status_code", "expected_error"), [(422, PartnerRejectedError), (409, PartnerUnavailableError)]
)
def test_pay_bill_treats_only_422_as_a_rejection(status_code, expected_error):
    bill_service, _ = create_bill_service(httpx.Response(status_code, json={"code": "expired"}))

    with pytest.raises(expected_error):
        bill_service.pay_bill(UUID(int=7), ORDER)
