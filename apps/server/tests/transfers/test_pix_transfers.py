import pytest

from ciranda.database import db
from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.modules.pix.charge_cancellation import cancel_charge
from ciranda.modules.pix.keys import remove_keys
from ciranda.partners.pix.contract import PixStatus
from dev.fakes.base import Fault
from dev.fakes.pix.network import create_external_charge, decide_pending_orders
from tests.support.client import build_headers
from tests.support.concurrency import post_in_parallel
from tests.support.pix import create_charge, create_pix_user, get_default_key
from tests.support.transfers import (
    BANK_ACCOUNT,
    EXTERNAL_KEY,
    build_lookup_payment,
    list_contacts,
    post_lookup,
    post_pix,
)
from tests.support.users import (
    create_approved_user,
    get_balance_and_hold,
    get_main_account,
    list_notification_kinds,
    list_transactions,
)


@pytest.fixture
def sender():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def post_transfer(client, sender):
    return lambda body: client.post("/pix/transfers", json=body, headers=build_headers(sender))


@pytest.fixture
def send_with_fault(partners, sender, post_transfer):
    def send_transfer(fault):
        body = build_lookup_payment(sender, 3_000, text=EXTERNAL_KEY)
        partners.pix.set_fault(fault)
        return post_transfer(body)

    return send_transfer


def test_pix_to_a_key_debits_the_sender(sender):
    response = post_pix(sender, 3_000)

    assert (response.json["status"], get_balance_and_hold(sender)) == ("completed", (7_000, 0))


def test_statement_row_masks_the_key_and_has_the_end_to_end_id(sender):
    post_pix(sender, 3_000, "529.982.247-25")

    row = list_transactions(sender)[-1]
    assert (row.type, row.details["pix_key"], len(row.external_ref)) == ("pix_out", "***.982.247-**", 32)


def test_bank_account_reaches_the_partner_in_canonical_form(partners, sender, post_transfer):
    post_transfer(build_lookup_payment(sender, 3_000, bankAccount=BANK_ACCOUNT))

    account = partners.pix.orders.list_all()[0].pix.bank_account
    assert (account.branch, account.number, account.tax_id) == ("0123", "45678X", "52998224725")


def test_charge_is_paid_only_with_its_own_amount(sender):
    assert post_pix(sender, 100, create_external_charge(4_590)).json["code"] == "pix_charge_amount_mismatch"


def test_key_of_our_user_settles_without_the_partner(partners, sender):
    user = create_pix_user()

    post_pix(sender, 3_000, get_default_key(user).value)

    assert (get_main_account(user).balance_cents, partners.pix.orders.list_all()) == (3_000, [])


def test_paying_a_user_by_pix_adds_the_contact(sender):
    post_pix(sender, 3_000, get_default_key(create_pix_user(name="João Pereira")).value)

    assert [contact["displayName"] for contact in list_contacts(sender)] == ["João Pereira"]


def test_charge_of_our_user_turns_paid(sender):
    charge = create_charge(create_pix_user(), 2_500)

    post_pix(sender, 2_500, charge.br_code)

    assert charge.status == "paid"


def test_charge_paid_by_a_user_is_looked_up_as_paid(sender):
    charge = create_charge(create_pix_user(), 2_500)
    post_pix(sender, 2_500, charge.br_code)

    assert post_lookup(sender, text=charge.br_code).json["code"] == "pix_charge_paid"


def test_cancelled_charge_without_an_amount_is_refused_at_the_lookup(sender):
    charge = create_charge(create_pix_user())
    cancel_charge(charge.user_id, charge.id)
    db.session.commit()

    assert post_lookup(sender, text=charge.br_code).json["code"] == "pix_charge_cancelled"


def test_charge_of_our_user_is_paid_while_the_partner_is_down(partners, sender):
    charge = create_charge(create_pix_user(), 2_500)
    partners.pix.set_fault(Fault.TIMEOUT)

    assert post_pix(sender, 2_500, charge.br_code).json["status"] == "completed"


def test_key_deleted_after_the_lookup_is_not_paid(sender, post_transfer):
    user = create_pix_user()
    body = build_lookup_payment(sender, 3_000, text=get_default_key(user).value)
    remove_keys(user.id)
    db.session.commit()

    assert post_transfer(body).json["code"] == "recipient_expired"


def test_lookup_expires_after_thirty_minutes(clock, sender, post_transfer):
    body = build_lookup_payment(sender, 3_000, text=EXTERNAL_KEY)
    clock.advance(minutes=30)

    assert post_transfer(body).json["code"] == "recipient_expired"


def test_lookup_pays_once_under_parallel_keys(sender):
    body = build_lookup_payment(sender, 3_000, text=EXTERNAL_KEY)

    post_in_parallel([("/pix/transfers", body, build_headers(sender)) for _ in range(3)])

    assert get_balance_and_hold(sender) == (7_000, 0)


def test_lookup_of_another_user_is_not_found(post_transfer):
    assert post_transfer(build_lookup_payment(create_approved_user(), 3_000, text=EXTERNAL_KEY)).status_code == 404


def test_timeout_leaves_the_funds_held(sender, send_with_fault):
    response = send_with_fault(Fault.TIMEOUT)

    assert (response.status_code, get_balance_and_hold(sender)) == (202, (10_000, 3_000))


@pytest.mark.parametrize("fault", [Fault.TIMEOUT, Fault.LOST_REPLY])
def test_unanswered_pix_that_succeeds_later_debits_once(partners, clock, sender, send_with_fault, fault):
    send_with_fault(fault)
    partners.pix.set_fault(Fault.NONE)

    for _ in range(2):
        clock.advance(minutes=10)
        resend_pending_payments.delay()

    assert (get_balance_and_hold(sender), len(partners.pix.orders.list_all())) == ((7_000, 0), 1)
    assert list_notification_kinds(sender) == ["payment_completed"]


def test_unanswered_pix_that_is_rejected_later_debits_nothing(partners, clock, sender, send_with_fault):
    send_with_fault(Fault.TIMEOUT)
    partners.pix.set_fault(Fault.REJECT)
    clock.advance(minutes=1)

    resend_pending_payments.delay()

    assert get_balance_and_hold(sender) == (10_000, 0)
    assert list_notification_kinds(sender) == ["payment_failed"]


def test_webhook_resolves_a_pending_pix(partners, sender):
    partners.pix.set_settlement_deferred(True)
    post_pix(sender, 3_000)

    decide_pending_orders(PixStatus.COMPLETED)

    assert get_balance_and_hold(sender) == (7_000, 0)


def test_rejected_pix_can_be_sent_again_with_the_same_lookup(partners, sender, post_transfer):
    body = build_lookup_payment(sender, 3_000, text=EXTERNAL_KEY)
    partners.pix.set_fault(Fault.REJECT)
    post_transfer(body)
    partners.pix.set_fault(Fault.NONE)

    assert post_transfer(body).json["status"] == "completed"
