"""An operator blocks or unblocks a user. A blocked user keeps the statement and the chat, and nothing goes out."""

from uuid import UUID

from ciranda.database import db
from ciranda.live_events import Topic, publish_refetch
from ciranda.modules.notifications.alerts import send_notification_by_mail
from ciranda.modules.notifications.models import SubjectType
from ciranda.modules.notifications.service import notify_user
from ciranda.modules.peer_support.requests import cancel_open_request
from ciranda.modules.pix.charge_cancellation import cancel_open_charges
from ciranda.modules.transfers.money_requests import cancel_open_money_requests
from ciranda.modules.users.errors import UserStatusChangedError
from ciranda.modules.users.models import User, UserStatus
from ciranda.modules.users.service import lock_user
from ciranda.modules.withdrawals.service import cancel_active_codes


def block_user(user_id: UUID, reason: str) -> User:
    """Commit the status first, so that a slow or failed clean-up cannot leave the account open."""
    user = change_status(user_id, UserStatus.APPROVED, UserStatus.BLOCKED)
    user.block_reason = reason
    send_notification_by_mail(notify_user(user.id, "account_blocked", SubjectType.PROFILE, reason=reason))
    db.session.commit()

    # It locks the supporters' accounts, so it commits before any other account is locked.
    cancel_open_request(user.id)
    db.session.commit()

    cancel_open_charges(user.id)
    cancel_open_money_requests(user.id)
    cancel_active_codes(user.id)
    return user


def unblock_user(user_id: UUID) -> User:
    user = change_status(user_id, UserStatus.BLOCKED, UserStatus.APPROVED)
    user.block_reason = None
    send_notification_by_mail(notify_user(user.id, "account_unblocked", SubjectType.PROFILE))
    return user


def change_status(user_id: UUID, expected_status: UserStatus, status: UserStatus) -> User:
    user = lock_user(user_id)
    if user.status is not expected_status:
        raise UserStatusChangedError(user.id, user.status, expected_status)
    user.status = status
    publish_refetch(user.id, Topic.ME)
    return user
