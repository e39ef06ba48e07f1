"""Runs random operations against the ledger and against a model that keeps plain integers."""

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, consumes, invariant, multiple, rule
from hypothesis.stateful import run_state_machine_as_test as run_state_machine

from ciranda import ledger
from ciranda.ledger.errors import InsufficientFundsError
from tests.support.ledger import build_instruction, create_hold
from tests.support.users import create_approved_user, get_main_account

OPENING_BALANCE_CENTS = 10_000
account_indexes = st.integers(0, 2)
amounts = st.integers(1, 15_000)


class LedgerMachine(RuleBasedStateMachine):
    holds = Bundle("holds")

    def __init__(self):
        super().__init__()
        self.accounts = [get_main_account(create_approved_user(OPENING_BALANCE_CENTS)) for _ in range(3)]
        self.balance_cents = [OPENING_BALANCE_CENTS] * 3
        self.held_cents = [0] * 3

    def can_spend(self, index, amount_cents):
        return amount_cents <= self.balance_cents[index] - self.held_cents[index]

    @rule(source_index=account_indexes, offset=st.integers(1, 2), amount_cents=amounts)
    def post_transfer(self, source_index, offset, amount_cents):
        destination_index = (source_index + offset) % 3
        source, destination = self.accounts[source_index], self.accounts[destination_index]
        instruction = build_instruction(source.id, destination.id, amount_cents)
        if not self.can_spend(source_index, amount_cents):
            with pytest.raises(InsufficientFundsError):
                ledger.post_transfer(instruction)
            return
        ledger.post_transfer(instruction)
        self.balance_cents[source_index] -= amount_cents
        self.balance_cents[destination_index] += amount_cents

    @rule(target=holds, index=account_indexes, amount_cents=amounts)
    def create_hold(self, index, amount_cents):
        if not self.can_spend(index, amount_cents):
            with pytest.raises(InsufficientFundsError):
                create_hold(self.accounts[index], amount_cents)
            return multiple()
        self.held_cents[index] += amount_cents
        return index, amount_cents, create_hold(self.accounts[index], amount_cents).transfer_id

    @rule(hold=consumes(holds))
    def complete_hold(self, hold):
        index, amount_cents, transfer_id = hold
        ledger.complete_hold(transfer_id)
        self.held_cents[index] -= amount_cents
        self.balance_cents[index] -= amount_cents

    @rule(hold=consumes(holds))
    def release_hold(self, hold):
        index, amount_cents, transfer_id = hold
        ledger.release_hold(transfer_id)
        self.held_cents[index] -= amount_cents

    @invariant()
    def check_balances(self):
        assert [account.balance_cents for account in self.accounts] == self.balance_cents
        assert [account.held_cents for account in self.accounts] == self.held_cents
        ledger.verify_ledger()


def test_ledger_agrees_with_the_model():
    options = settings(max_examples=15, stateful_step_count=25, derandomize=True, deadline=None, database=None)

    run_state_machine(LedgerMachine, settings=options)
