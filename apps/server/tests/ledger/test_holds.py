import pytest

from ciranda import ledger
from ciranda.ledger.errors import InsufficientFundsError, TransferStatusError
from tests.support.ledger import SETTLEMENT_ACCOUNT_ID, build_instruction, create_hold
from tests.support.users import create_approved_user, get_main_account, list_transactions


def test_hold_lowers_the_available_amount_and_not_the_balance():
    account = get_main_account(create_approved_user(10_000))

    create_hold(account, 4_000)

    assert (account.balance_cents, account.available_cents) == (10_000, 6_000)


def test_held_funds_cannot_be_spent():
    account = get_main_account(create_approved_user(10_000))
    create_hold(account, 4_000)

    with pytest.raises(InsufficientFundsError):
        ledger.post_transfer(build_instruction(account.id, SETTLEMENT_ACCOUNT_ID, 6_001))


def test_complete_hold_debits_the_balance():
    account = get_main_account(create_approved_user(10_000))
    hold = create_hold(account, 4_000)

    ledger.complete_hold(hold.transfer_id)

    assert (account.balance_cents, account.held_cents) == (6_000, 0)


def test_complete_hold_with_another_amount_updates_the_statement_row():
    user = create_approved_user(10_000)
    hold = create_hold(get_main_account(user), 4_000)

    ledger.complete_hold(hold.transfer_id, amount_cents=4_500)

    assert list_transactions(user)[-1].amount_cents == 4_500


def test_release_hold_restores_the_available_amount():
    account = get_main_account(create_approved_user(10_000))
    hold = create_hold(account, 4_000)

    ledger.release_hold(hold.transfer_id)

    assert (account.balance_cents, account.available_cents) == (10_000, 10_000)


def test_released_hold_cannot_be_completed():
    hold = create_hold(get_main_account(create_approved_user(10_000)), 4_000)
    ledger.release_hold(hold.transfer_id)

    with pytest.raises(TransferStatusError):
        ledger.complete_hold(hold.transfer_id)
