"""Notifications about purchases."""

from uuid import UUID

from ciranda.modules.cards.models import CardPurchase
from ciranda.modules.notifications.alerts import send_notification_by_sms
from ciranda.modules.notifications.models import Notification, SubjectType
from ciranda.modules.notifications.service import notify_user


def notify_purchase(
    purchase: CardPurchase, kind: str, amount_cents: int, transaction_id: UUID | None = None
) -> Notification:
    """The notification opens the receipt of `transaction_id`, or else the card."""
    subject_type = SubjectType.CARD if transaction_id is None else SubjectType.TRANSACTION
    return notify_user(
        purchase.card.owner_id,
        kind,
        subject_type,
        transaction_id or purchase.card_id,
        amount_cents=amount_cents,
        merchant_name=purchase.merchant_name,
    )


def notify_decline(purchase: CardPurchase) -> None:
    kind = f"card_declined_{purchase.decline_reason}"
    send_notification_by_sms(notify_purchase(purchase, kind, purchase.amount_cents))
