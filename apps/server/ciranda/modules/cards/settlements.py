"""Settlements and refunds. The network has already moved this money, so neither can be refused."""

from uuid import UUID

from ciranda import ledger
from ciranda.database import db
from ciranda.ledger import SystemAccount
from ciranda.ledger.models import TransactionType
from ciranda.modules.cards.models import CardPurchase, CardRefund, PurchaseStatus
from ciranda.modules.cards.notifications import notify_purchase
from ciranda.modules.cards.purchases import (
    PurchaseEvent,
    apply_event,
    build_card_details,
    build_debit_instruction,
    build_receipt_details,
    link_debit,
    link_transfer,
    lock_purchase,
)


def settle_purchase(event: PurchaseEvent) -> None:
    """Debit what the card's account has available. The shortfall account pays the remainder."""
    purchase = lock_purchase(event)
    if purchase.status is PurchaseStatus.SETTLED:
        return

    hold_id = purchase.transfer_id if purchase.status is PurchaseStatus.AUTHORIZED else None
    held_cents = purchase.amount_cents if hold_id is not None else 0
    apply_event(purchase, event)
    account = ledger.lock_accounts([purchase.card.account_id])[purchase.card.account_id]
    debit_cents = min(purchase.amount_cents, account.available_cents + held_cents)

    if hold_id is not None:
        ledger.complete_hold(hold_id, amount_cents=debit_cents, details=build_receipt_details(purchase))
    else:
        debit_without_hold(purchase, debit_cents)
    if debit_cents < purchase.amount_cents:
        cover_shortfall(purchase, purchase.amount_cents - debit_cents)
    purchase.status = PurchaseStatus.SETTLED
    purchase.decline_reason = None


def debit_without_hold(purchase: CardPurchase, debit_cents: int) -> None:
    if debit_cents == 0:
        # An earlier, released hold is not this purchase's debit.
        purchase.transfer_id = purchase.transaction_id = None
        return
    link_debit(purchase, ledger.post_transfer(build_debit_instruction(purchase, debit_cents)))
    notify_purchase(purchase, "card_purchase_debited", debit_cents, purchase.transaction_id)


def cover_shortfall(purchase: CardPurchase, shortfall_cents: int) -> None:
    post_system_transfer(purchase, SystemAccount.CARD_SHORTFALL, SystemAccount.CARD_SETTLEMENT, shortfall_cents)
    purchase.shortfall_cents = shortfall_cents
    notify_purchase(purchase, "card_shortfall", shortfall_cents)


def refund_purchase(event: PurchaseEvent, refund_id: str, refund_cents: int) -> None:
    """Repay the purchase's shortfall first, and credit the remainder to the card's account."""
    purchase = lock_purchase(event)
    if db.session.get(CardRefund, (purchase.id, refund_id)) is not None:
        return

    db.session.add(CardRefund(purchase_id=purchase.id, issuer_refund_id=refund_id, amount_cents=refund_cents))
    purchase.refunded_cents += refund_cents
    repaid_cents = min(refund_cents, purchase.shortfall_cents)
    if repaid_cents > 0:
        post_system_transfer(purchase, SystemAccount.CARD_SETTLEMENT, SystemAccount.CARD_SHORTFALL, repaid_cents)
        purchase.shortfall_cents -= repaid_cents
        notify_purchase(purchase, "card_shortfall_refunded", repaid_cents)
    if refund_cents > repaid_cents:
        credit_refund(purchase, refund_id, refund_cents - repaid_cents)


def credit_refund(purchase: CardPurchase, refund_id: str, credit_cents: int) -> None:
    entry = ledger.StatementEntry(
        TransactionType.REFUND,
        purchase.merchant_name,
        external_ref=refund_id,
        details=build_card_details(purchase.card),
    )
    transfer = ledger.post_transfer(
        ledger.TransferInstruction(
            source_account_id=SystemAccount.CARD_SETTLEMENT.id,
            destination_account_id=purchase.card.account_id,
            amount_cents=credit_cents,
            credit_entry=entry,
            original_transfer_id=find_refunded_transfer_id(purchase, credit_cents),
        )
    )
    link_transfer(purchase, transfer)
    notify_purchase(purchase, "card_refund_received", credit_cents, transfer.credit_transaction_id)


def find_refunded_transfer_id(purchase: CardPurchase, credit_cents: int) -> UUID | None:
    """A refund has no original when it precedes the debit, or when a new exchange rate makes it larger."""
    if purchase.status is not PurchaseStatus.SETTLED or purchase.transfer_id is None:
        return None
    return purchase.transfer_id if credit_cents <= ledger.get_refundable_cents(purchase.transfer_id) else None


def post_system_transfer(
    purchase: CardPurchase, source: SystemAccount, destination: SystemAccount, amount_cents: int
) -> None:
    instruction = ledger.TransferInstruction(
        source_account_id=source.id, destination_account_id=destination.id, amount_cents=amount_cents
    )
    link_transfer(purchase, ledger.post_transfer(instruction))
