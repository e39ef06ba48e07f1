import pytest
from sqlalchemy import select, text

from ciranda.database import db, lock_rows
from ciranda.ledger.models import AccountKind
from ciranda.modules.accounts.service import open_account
from ciranda.modules.merchants.models import Merchant
from tests.support.concurrency import post_in_parallel
from tests.support.merchants import (
    build_payment_request,
    create_merchant,
    create_merchant_payment,
    create_pending_merchant,
    get_merchant_balance_cents,
    post_payment,
    refund_merchant_payment,
    suspend_merchant,
)
from tests.support.users import (
    WRONG_PIN,
    create_approved_user,
    create_pending_user,
    credit_account,
    get_main_account,
    list_transactions,
)


@pytest.fixture
def payer():
    return create_approved_user(balance_cents=10_000)


@pytest.fixture
def merchant():
    return create_merchant()


def test_payment_moves_amount_from_main_account_to_merchant(client, payer, merchant):
    response = post_payment(client, payer, merchant.code, 1_790)

    assert response.json["status"] == "completed"
    assert get_main_account(payer).balance_cents == 8_210
    assert get_merchant_balance_cents(merchant) == 1_790


def test_statement_row_names_merchant_and_order(client, payer, merchant):
    post_payment(client, payer, merchant.code, 1_790, orderReference="1042", note="Café")

    row = list_transactions(payer)[-1]
    assert (row.type, row.counterparty, row.fee_cents, row.note) == ("merchant", "Padaria Aurora", 0, "Café")
    assert (row.counterparty_tax_id, row.details["order_reference"]) == (merchant.formatted_cnpj, "1042")


def test_payment_accepts_code_as_typed(client, payer, merchant):
    assert post_payment(client, payer, merchant.formatted_code.lower(), 1_790).status_code == 200


def test_sub_account_pays_when_chosen(client, payer, merchant):
    sub_account = open_account(AccountKind.PERSONAL, owner_id=payer.id, parent_account_id=get_main_account(payer).id)
    credit_account(sub_account, 5_000)

    post_payment(client, payer, merchant.code, 1_790, accountId=sub_account.id)

    assert (sub_account.balance_cents, get_main_account(payer).balance_cents) == (3_210, 10_000)


def test_another_users_account_cannot_pay(client, payer, merchant):
    other_account = get_main_account(create_approved_user(balance_cents=10_000))

    assert post_payment(client, payer, merchant.code, 1_790, accountId=other_account.id).status_code == 404


@pytest.mark.parametrize(
    ("build_code", "expected_code"),
    [
        pytest.param(lambda: "A1R0R9", "merchant_not_found", id="unknown code"),
        pytest.param(lambda: "A1R0R8", "merchant_code_invalid", id="wrong check character"),
        pytest.param(lambda: create_pending_merchant().code, "merchant_not_accredited", id="not yet accredited"),
        pytest.param(lambda: suspend_merchant(create_merchant()).code, "merchant_suspended", id="suspended"),
    ],
)
def test_unpayable_merchant_is_refused_with_its_cause(client, payer, build_code, expected_code):
    response = post_payment(client, payer, build_code(), 1_790)

    assert response.json["code"] == expected_code
    assert get_main_account(payer).balance_cents == 10_000


def test_insufficient_funds_leave_order_unpaid(client, payer, merchant):
    refusal = post_payment(client, payer, merchant.code, 10_001, orderReference="1042")
    retry = post_payment(client, payer, merchant.code, 10_000, orderReference="1042")

    assert (refusal.json["code"], retry.status_code) == ("insufficient_funds", 200)


def test_wrong_pin_is_refused(client, payer, merchant):
    assert post_payment(client, payer, merchant.code, 1_790, pin=WRONG_PIN).json["code"] == "wrong_pin"


def test_pending_user_cannot_pay(client, merchant):
    assert post_payment(client, create_pending_user(), merchant.code, 1_790).status_code == 403


def test_repeated_key_pays_once(client, payer, merchant):
    path, body, headers = build_payment_request(payer, merchant.code, 1_790, orderReference="1042")

    responses = [client.post(path, json=body, headers=headers) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert get_merchant_balance_cents(merchant) == 1_790


def test_own_paid_order_is_refused_with_its_transaction(client, payer, merchant):
    payment = create_merchant_payment(merchant, 1_790, payer, order_reference="1042")

    response = post_payment(client, payer, merchant.code, 1_790, orderReference="1042", isRepeatConfirmed=True)

    assert (response.status_code, response.json["message"]) == (409, "O pedido 1042 já foi pago.")
    assert response.json["details"]["transactionId"] == str(payment.transaction_id)


def test_order_paid_by_another_user_is_refused_without_their_transaction(client, payer, merchant):
    create_merchant_payment(merchant, 1_790, order_reference="1042")

    response = post_payment(client, payer, merchant.code, 1_790, orderReference="1042")

    assert (response.json["code"], response.json["details"]["transactionId"]) == ("order_already_paid", None)


def test_refunded_order_stays_paid(client, payer, merchant):
    refund_merchant_payment(create_merchant_payment(merchant, 1_790, order_reference="1042"), 1_790)

    assert post_payment(client, payer, merchant.code, 1_790, orderReference="1042").json["code"] == "order_already_paid"


def test_order_references_are_scoped_to_merchant(client, payer, merchant):
    create_merchant_payment(create_merchant("Café Sabiá"), 1_790, order_reference="1042")

    assert post_payment(client, payer, merchant.code, 1_790, orderReference="1042").status_code == 200


def test_parallel_payers_pay_an_order_once(merchant):
    payers = [create_approved_user(balance_cents=10_000) for _ in range(6)]

    responses = post_in_parallel(
        [build_payment_request(payer, merchant.code, 1_790, orderReference="1042") for payer in payers]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409, 409]
    assert get_merchant_balance_cents(merchant) == 1_790


def test_same_amount_within_five_minutes_needs_confirmation(client, clock, payer, merchant):
    post_payment(client, payer, merchant.code, 1_790)
    clock.advance(minutes=4, seconds=59)

    response = post_payment(client, payer, merchant.code, 1_790)

    assert (response.status_code, response.json["code"]) == (409, "merchant_payment_repeated")


@pytest.mark.parametrize(
    ("elapsed_minutes", "amount_cents", "is_confirmed"),
    [
        pytest.param(0, 1_790, True, id="confirmed"),
        pytest.param(0, 1_791, False, id="another amount"),
        pytest.param(5, 1_790, False, id="five minutes later"),
    ],
)
def test_second_payment_is_accepted(client, clock, payer, merchant, elapsed_minutes, amount_cents, is_confirmed):
    post_payment(client, payer, merchant.code, 1_790)
    clock.advance(minutes=elapsed_minutes)

    assert post_payment(client, payer, merchant.code, amount_cents, isRepeatConfirmed=is_confirmed).status_code == 200


def test_parallel_unconfirmed_repeats_pay_once(payer, merchant):
    post_in_parallel([build_payment_request(payer, merchant.code, 1_790) for _ in range(4)])

    assert get_merchant_balance_cents(merchant) == 1_790


def test_payment_does_not_wait_for_merchant_lock(client, payer, merchant):
    path, body, headers = build_payment_request(payer, merchant.code, 1_790)
    with db.engine.begin() as connection:
        # If the payment waits, the server ends this transaction, and its commit fails the test.
        connection.execute(text("SET LOCAL idle_in_transaction_session_timeout = '30s'"))
        connection.execute(lock_rows(select(Merchant.id)))

        assert client.post(path, json=body, headers=headers).status_code == 200
