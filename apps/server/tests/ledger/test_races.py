from collections import Counter
from functools import partial
from itertools import permutations

from ciranda import ledger
from ciranda.database import db
from ciranda.errors import CodedError
from tests.support.concurrency import run_in_parallel
from tests.support.ledger import ENTRY, SETTLEMENT_ACCOUNT_ID, build_instruction, create_hold
from tests.support.users import create_approved_user, credit_account, get_main_account


def capture_error_code(function, *args, **kwargs):
    try:
        function(*args, **kwargs)
    except CodedError as error:
        db.session.rollback()
        return error.code
    return None


def test_parallel_debits_never_overdraw():
    account = get_main_account(create_approved_user(10_000))
    instruction = build_instruction(account.id, SETTLEMENT_ACCOUNT_ID, 3_000)

    error_codes = run_in_parallel([partial(capture_error_code, ledger.post_transfer, instruction)] * 10)

    assert Counter(error_codes) == {None: 3, "insufficient_funds": 7}
    assert account.balance_cents == 1_000


def test_opposite_multi_party_transfers_do_not_deadlock():
    accounts = [get_main_account(create_approved_user(10_000)) for _ in range(3)]
    batches = [
        [build_instruction(first.id, second.id, 100), build_instruction(second.id, third.id, 100)]
        for first, second, third in permutations(accounts)
    ]

    run_in_parallel([partial(ledger.post_transfers, batch) for batch in batches * 2])

    assert [account.balance_cents for account in accounts] == [10_000, 10_000, 10_000]


def test_hold_resolves_once_when_completion_races_release():
    hold = create_hold(get_main_account(create_approved_user(10_000)), 4_000)
    resolvers = [ledger.complete_hold, ledger.release_hold] * 4

    error_codes = run_in_parallel([partial(capture_error_code, resolver, hold.transfer_id) for resolver in resolvers])

    assert Counter(error_codes) == {None: 1, "transfer_status_changed": 7}


def test_parallel_refunds_never_exceed_the_original():
    account = get_main_account(create_approved_user(50_000))
    original = credit_account(account, 5_000)
    refund = partial(capture_error_code, ledger.reverse_transfer, original.transfer_id, 2_000, debit_entry=ENTRY)

    error_codes = run_in_parallel([refund] * 6)

    assert Counter(error_codes) == {None: 2, "refund_exceeds_original": 4}
