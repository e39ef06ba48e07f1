import pytest
from sqlalchemy import update

from ciranda import ledger
from ciranda.context import get_current_time
from ciranda.database import db
from ciranda.ledger.balances import LedgerMismatchError
from ciranda.ledger.errors import AccountClosedError, InsufficientFundsError, RefundExceedsOriginalError
from ciranda.ledger.models import Account, AccountKind
from ciranda.modules.accounts.service import open_account
from tests.support.ledger import ENTRY, SETTLEMENT_ACCOUNT_ID, build_instruction, create_hold
from tests.support.users import create_approved_user, credit_account, get_main_account, list_transactions


def close_account(account):
    account.closed_at = get_current_time()
    db.session.commit()


def test_transfer_of_the_whole_balance_leaves_zero():
    source, destination = get_main_account(create_approved_user(5_000)), get_main_account(create_approved_user())

    ledger.post_transfer(build_instruction(source.id, destination.id, 5_000))

    assert (source.balance_cents, destination.balance_cents) == (0, 5_000)


def test_transfer_above_the_balance_is_refused():
    source, destination = get_main_account(create_approved_user(5_000)), get_main_account(create_approved_user())

    with pytest.raises(InsufficientFundsError, match="amount_cents=5001 exceeds available_cents=5000"):
        ledger.post_transfer(build_instruction(source.id, destination.id, 5_001))


def test_transfer_from_a_closed_account_is_refused():
    source, destination = get_main_account(create_approved_user(5_000)), get_main_account(create_approved_user())
    close_account(source)

    with pytest.raises(AccountClosedError):
        ledger.post_transfer(build_instruction(source.id, destination.id, 1_000))


def test_credit_to_a_closed_account_goes_to_its_parent():
    user = create_approved_user()
    sub_account = open_account(AccountKind.GOAL, owner_id=user.id, parent_account_id=get_main_account(user).id)
    close_account(sub_account)

    credit_account(sub_account, 2_000)

    assert get_main_account(user).balance_cents == 2_000


def test_credit_to_a_closed_main_account_goes_to_suspense():
    account = get_main_account(create_approved_user())
    close_account(account)

    credit_account(account, 2_000)

    assert ledger.compute_available_cents(ledger.SystemAccount.SUSPENSE.id) == 2_000


def test_merchant_balance_is_derived_and_not_stored():
    source, merchant_account = get_main_account(create_approved_user(5_000)), open_account(AccountKind.MERCHANT)

    ledger.post_transfer(build_instruction(source.id, merchant_account.id, 1_500))

    assert (merchant_account.balance_cents, ledger.compute_available_cents(merchant_account.id)) == (0, 1_500)


def test_transfer_publishes_a_refetch_to_both_owners(live_events):
    sender, recipient = create_approved_user(5_000), create_approved_user()

    ledger.post_transfer(build_instruction(get_main_account(sender).id, get_main_account(recipient).id, 1_000))
    db.session.commit()

    assert live_events.get_topics(recipient) == {"accounts", "transactions"}


def test_rolled_back_transfer_sends_no_event(live_events):
    sender, recipient = create_approved_user(5_000), create_approved_user()

    ledger.post_transfer(build_instruction(get_main_account(sender).id, get_main_account(recipient).id, 1_000))
    db.session.rollback()
    db.session.commit()

    assert live_events.get_topics(recipient) == set()


@pytest.mark.parametrize(
    ("refund_cents", "expected_status"),
    [pytest.param(4_999, "completed", id="partial"), pytest.param(5_000, "reversed", id="whole")],
)
def test_only_a_whole_refund_marks_the_original_as_reversed(refund_cents, expected_status):
    user = create_approved_user()
    original = credit_account(get_main_account(user), 5_000)

    ledger.reverse_transfer(original.transfer_id, refund_cents, debit_entry=ENTRY)

    assert list_transactions(user)[0].status == expected_status


def test_pending_refunds_count_against_the_original_amount():
    account = get_main_account(create_approved_user(10_000))
    original = credit_account(account, 5_000)
    create_hold(account, 3_000, original.transfer_id)

    with pytest.raises(RefundExceedsOriginalError, match="refundable_cents=2000"):
        ledger.reverse_transfer(original.transfer_id, 2_001, debit_entry=ENTRY)


def test_refunds_posted_together_count_against_the_original_amount():
    account = get_main_account(create_approved_user(10_000))
    original = credit_account(account, 5_000)
    refund = build_instruction(account.id, SETTLEMENT_ACCOUNT_ID, 3_000, original.transfer_id)

    with pytest.raises(RefundExceedsOriginalError):
        ledger.post_transfers([refund, refund])


def test_verify_ledger_reports_an_edited_balance():
    account = get_main_account(create_approved_user(5_000))
    db.session.execute(update(Account).where(Account.id == account.id).values(balance_cents=5_001))

    with pytest.raises(LedgerMismatchError, match=str(account.id)):
        ledger.verify_ledger()
