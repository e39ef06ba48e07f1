"""How a request appears to its requester and supporters. A supporter never sees more than the first name."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from ciranda.ledger import StatementEntry
from ciranda.ledger.models import TransactionType
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.models import Notification, SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.peer_support.models import SupportRequest


def build_requester_entry(transaction_type: TransactionType, request: SupportRequest, **details: int) -> StatementEntry:
    return StatementEntry(transaction_type, request.purpose, details=details)


def build_supporter_entry(transaction_type: TransactionType, request: SupportRequest, **details: int) -> StatementEntry:
    return StatementEntry(transaction_type, request.requester.first_name, note=request.purpose, details=details)


def notify_requester(request: SupportRequest, kind: str, **message_values: Any) -> Notification:
    publish_refetch(request.requester_id, Topic.SUPPORT)
    return notify_user(request.requester_id, kind, SubjectType.SUPPORT_REQUEST, request.id, **message_values)


def notify_supporters(request: SupportRequest, kind: str, cents_by_share_id: Mapping[UUID, int] | None = None) -> None:
    """Send one notification to each supporter. Its amount sums the supporter's shares, or their given parts."""
    for supporter_id in request.supporter_ids:
        shares = [share for share in request.shares if share.supporter_id == supporter_id]
        amounts_cents = (cents_by_share_id[share.id] if cents_by_share_id else share.amount_cents for share in shares)
        publish_refetch(supporter_id, Topic.SUPPORT)
        notify_user(
            supporter_id,
            kind,
            SubjectType.SUPPORT_SHARE,
            shares[0].id,
            requester_name=request.requester.first_name,
            amount_cents=sum(amounts_cents),
        )
