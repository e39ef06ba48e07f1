"""Runs random operations of every kind through HTTP, each request twice, against a model of plain integers."""

from collections import Counter
from uuid import uuid4

from flask import current_app
from hypothesis import Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, consumes, invariant, multiple, rule
from hypothesis.stateful import run_state_machine_as_test as run_state_machine

from ciranda import ledger
from ciranda.context import get_dependencies
from ciranda.database import db
from ciranda.modules.accounts.service import list_accounts
from ciranda.modules.merchants.payments import get_payment
from ciranda.modules.payments.tasks import resend_pending_payments
from ciranda.modules.withdrawals.models import WithdrawalCode
from dev.fakes.base import Fault
from dev.fakes.card_issuer import build_purchase, send_issuer_event
from dev.fakes.pix.network import deposit_salary, find_reusable_code, post_callback, settle_pix
from dev.fakes.registry import get_fake_partners
from tests.support.bills import build_bill_payment_body, issue_bill, look_up_bill
from tests.support.cards import create_card, create_sub_account
from tests.support.client import build_headers
from tests.support.merchants import create_merchant, get_merchant_balance_cents, refund_merchant_payment
from tests.support.peer_support import build_share_body, create_request
from tests.support.pix import create_pix_user
from tests.support.transfers import EXTERNAL_KEY, build_lookup_payment, build_p2p_body
from tests.support.users import PIN, create_approved_user, get_main_account, list_transactions
from tests.support.withdrawals import confirm_withdrawal

OPENING_BALANCE_CENTS = 20_000
amounts = st.integers(1_000, 12_000)
partner_faults = st.sampled_from([Fault.NONE, Fault.TIMEOUT, Fault.LOST_REPLY])


class BankMachine(RuleBasedStateMachine):
    card_purchases = Bundle("card_purchases")
    merchant_payments = Bundle("merchant_payments")
    received_payments = Bundle("received_payments")
    support_shares = Bundle("support_shares")

    def __init__(self):
        super().__init__()
        self.user = create_pix_user(OPENING_BALANCE_CENTS)
        self.friend = create_approved_user()
        self.sub_account = create_sub_account(self.user)
        self.card = create_card(self.user)
        self.merchant = create_merchant()
        self.partners = get_fake_partners()
        self.cents = Counter(main=OPENING_BALANCE_CENTS, partner=self.sum_partner_orders())

    def sum_partner_orders(self):
        orders = self.partners.pix.orders.list_all() + self.partners.bill_service.orders.list_all()
        return sum(order.amount_cents for order in orders)

    def post_with_replay(self, path, body=None, user=None):
        headers = build_headers(user or self.user)
        first, second = (current_app.test_client().post(path, json=body, headers=headers) for _ in range(2))
        assert second.json == first.json
        return first

    def can_spend(self, amount_cents):
        return amount_cents <= self.cents["main"] - self.cents["held"]

    def post_payment(self, path, body, amount_cents, destination):
        """Return the payment, or None when the model and the server agree that funds are short."""
        response = self.post_with_replay(path, body)
        if not self.can_spend(amount_cents):
            assert response.json["code"] == "insufficient_funds"
            return None
        assert response.status_code in (200, 202)
        self.move_cents("main", destination, amount_cents)
        return response.json

    def move_cents(self, source, destination, amount_cents):
        self.cents[source] -= amount_cents
        self.cents[destination] += amount_cents

    def pay_through_partner(self, partner, fault, path, body, amount_cents):
        partner.set_fault(fault)
        self.post_payment(path, body, amount_cents, "partner")
        partner.set_fault(Fault.NONE)
        get_dependencies().clock.advance(seconds=15)
        resend_pending_payments.delay()

    @rule(target=received_payments, amount_cents=amounts)
    def receive_pix(self, amount_cents):
        pix = settle_pix(find_reusable_code(self.user), amount_cents)
        post_callback([pix, pix])
        post_callback([pix])
        self.move_cents("outside", "main", amount_cents)
        return list_transactions(self.user)[-1].id, amount_cents

    @rule(payment=consumes(received_payments), fault=partner_faults)
    def refund_pix(self, payment, fault):
        transaction_id, amount_cents = payment
        path, body = f"/pix/payments/{transaction_id}/refunds", {"amountCents": amount_cents, "pin": PIN}
        self.pay_through_partner(self.partners.pix, fault, path, body, amount_cents)

    @rule(amount_cents=amounts)
    def receive_salary(self, amount_cents):
        event_id = uuid4().hex
        for _ in range(2):
            deposit_salary(self.user.id, amount_cents, event_id=event_id)
        self.move_cents("outside", "salary", amount_cents)

    @rule(amount_cents=amounts)
    def send_to_friend(self, amount_cents):
        self.post_payment("/p2p", build_p2p_body(self.friend, amount_cents), amount_cents, "friend")

    @rule(amount_cents=amounts, fault=partner_faults)
    def send_pix(self, amount_cents, fault):
        body = build_lookup_payment(self.user, amount_cents, text=EXTERNAL_KEY)
        self.pay_through_partner(self.partners.pix, fault, "/pix/transfers", body, amount_cents)

    @rule(amount_cents=amounts, fault=partner_faults)
    def pay_bill(self, amount_cents, fault):
        body = build_bill_payment_body(look_up_bill(self.user, issue_bill(amount_cents)).json)
        self.pay_through_partner(self.partners.bill_service, fault, "/bills/pay", body, amount_cents)

    @rule(amount_cents=amounts)
    def move_to_sub_account(self, amount_cents):
        body = {
            "sourceAccountId": get_main_account(self.user).id,
            "destinationAccountId": self.sub_account.id,
            "amountCents": amount_cents,
        }
        self.post_payment("/accounts/transfers", body, amount_cents, "sub_account")

    @rule(target=merchant_payments, amount_cents=amounts)
    def pay_merchant(self, amount_cents):
        body = {"amountCents": amount_cents, "pin": PIN, "isRepeatConfirmed": True}
        payment = self.post_payment(f"/merchants/{self.merchant.code}/pay", body, amount_cents, "merchant")
        return (payment["resourceId"], amount_cents) if payment else multiple()

    @rule(payment=consumes(merchant_payments))
    def refund_half_of_merchant_payment(self, payment):
        payment_id, amount_cents = payment
        refund_merchant_payment(get_payment(payment_id), amount_cents // 2)
        self.move_cents("merchant", "main", amount_cents // 2)

    @rule(is_confirmed=st.booleans())
    def withdraw_cash(self, is_confirmed):
        payment = self.post_payment("/withdrawals", {"amountCents": 2_000, "pin": PIN}, 2_000, "outside")
        if payment and is_confirmed:
            withdrawal_code = db.session.get_one(WithdrawalCode, payment["resourceId"])
            for _ in range(2):
                confirm_withdrawal(self.user, withdrawal_code, reference=payment["resourceId"])
        elif payment:
            self.post_with_replay(f"/withdrawals/{payment['resourceId']}/cancel")
            self.move_cents("outside", "main", 2_000)

    @rule(target=card_purchases, amount_cents=amounts)
    def authorize_card_purchase(self, amount_cents):
        purchase = build_purchase(self.card.issuer_reference, amount_cents)
        approvals = [send_issuer_event("authorizations", purchase).json["isApproved"] for _ in range(2)]
        assert approvals == [self.can_spend(amount_cents)] * 2
        if not approvals[0]:
            return multiple()
        self.cents["held"] += amount_cents
        return purchase

    @rule(purchase=consumes(card_purchases), event=st.sampled_from(["settlements", "reversals"]))
    def finish_card_purchase(self, purchase, event):
        for _ in range(2):
            send_issuer_event(event, purchase)
        self.cents["held"] -= purchase["amountCents"]
        if event == "settlements":
            self.move_cents("main", "outside", purchase["amountCents"])

    @rule(target=support_shares, amount_cents=amounts)
    def create_support_share(self, amount_cents):
        request = create_request()
        payment = self.post_payment("/support/shares", build_share_body(request, amount_cents), amount_cents, "escrow")
        return (request, amount_cents) if payment else multiple()

    @rule(share=consumes(support_shares))
    def cancel_supported_request(self, share):
        request, amount_cents = share
        self.post_with_replay(f"/support/requests/{request.id}/cancel", user=request.requester)
        self.move_cents("escrow", "main", amount_cents)

    @invariant()
    def check_balances(self):
        db.session.expire_all()
        main_account = get_main_account(self.user)
        actual_cents = {
            "main": main_account.balance_cents,
            "held": main_account.held_cents,
            "salary": sum(account.balance_cents for account in list_accounts(self.user.id) if account.kind == "salary"),
            "sub_account": self.sub_account.balance_cents,
            "friend": get_main_account(self.friend).balance_cents,
            "merchant": get_merchant_balance_cents(self.merchant),
            "partner": self.sum_partner_orders(),
        }
        assert actual_cents == {name: self.cents[name] for name in actual_cents}
        ledger.verify_ledger()


def test_server_agrees_with_the_model():
    # Shrinking a failure would replay it against the database for minutes.
    options = settings(
        max_examples=12, stateful_step_count=25, phases=[Phase.generate], derandomize=True, deadline=None, database=None
    )

    run_state_machine(BankMachine, settings=options)
